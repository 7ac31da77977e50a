import { readyAt } from '@courier-delivery/rules';
import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { useItemTick, usePickupCheck, usePlaceInTrip, useServerTime, useTexts } from '../../hooks';
import { Banner, Card, ChoiceRow, Label, Row, Steady, SwitchRow, Text } from '../common';
import { ItemLine } from './Contents';
import { OrderCode } from './OrderCode';
import { NextStopButton } from './WayOn';

function CheckItem({ orderId, item }) {
  const { t } = useTexts();
  const { ticked, toggle } = useItemTick(orderId, item.id);
  const label = `${item.quantity}× ${item.name}${item.fragile ? `, ${t('offers.fragile')}` : ''}`;
  return (
    <ChoiceRow
      role="checkbox"
      testID={`check-item-${item.id}`}
      label={label}
      checked={ticked}
      onPress={toggle}
      style={styles.row}
    >
      <ItemLine item={item} style={layout.fill} />
    </ChoiceRow>
  );
}

function useMinutesUntilReady(order) {
  const readyTime = order ? readyAt(order) : -Infinity;
  return useServerTime((now) => Math.max(0, Math.ceil((readyTime - now) / 60_000)));
}

/** Says that the bag isn't ready yet, and offers the stop that the trip has first. */
function NotReady({ orderId }) {
  const { t, format } = useTexts();
  const { held, next } = usePlaceInTrip(orderId);
  const minutes = useMinutesUntilReady(held);
  if (minutes === 0) return null;
  const when = { time: format.duration(minutes), clock: format.time(held.readyAt) };
  return (
    <>
      <Banner icon="hourglass" title={t('pickup.notReady')} lines={[t('pickup.readyIn', when)]} />
      {next && next.id !== orderId && <NextStopButton next={next} />}
    </>
  );
}

function Heading({ orderId, code, total }) {
  const { t } = useTexts();
  const { gate } = usePickupCheck(orderId);
  return (
    <View style={styles.heading}>
      <OrderCode code={code} />
      <NotReady orderId={orderId} />
      <Row>
        <Label fill onGrey>
          {t('detail.contents')}
        </Label>
        <Text variant="heading">{t('pickup.progress', { done: total - gate.unticked, total })}</Text>
      </Row>
    </View>
  );
}

function PackageSwitch({ orderId }) {
  const { t } = useTexts();
  const { gate, togglePackageIntact } = usePickupCheck(orderId);
  return (
    <Card style={styles.package}>
      <SwitchRow
        testID="package-intact"
        label={t('pickup.intact')}
        on={gate.intact}
        onPress={togglePackageIntact}
      />
    </Card>
  );
}

export const PickupList = memo(function PickupList({ orderId, code, items }) {
  const { held } = usePlaceInTrip(orderId);
  const isReady = useMinutesUntilReady(held) === 0;
  // The rows move when the "not ready" banner comes or goes.
  return (
    <Steady place={isReady} atMount={false} style={layout.fill}>
      <FlatList
        data={items}
        renderItem={({ item }) => <CheckItem orderId={orderId} item={item} />}
        ListHeaderComponent={<Heading orderId={orderId} code={code} total={items.length} />}
        ListFooterComponent={<PackageSwitch orderId={orderId} />}
        contentContainerStyle={styles.content}
      />
    </Steady>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, marginBottom: 6, backgroundColor: colors.card },
  content: { padding: sizes.gutter },
  heading: { gap: 12, marginBottom: 8 },
  package: { marginTop: 6, paddingVertical: 8 },
});
