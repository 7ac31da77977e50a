import { FlatList, StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useItemTick, usePickupCheck } from '../../hooks/delivery/useOrderActions';
import { Card } from '../common/Card';
import { ChoiceRow } from '../common/ChoiceRow';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { ItemLine } from './ItemLine';
import { OrderCode } from './OrderCode';
import { perOrder } from './perOrder';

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

function Heading({ order }) {
  const { t } = useTexts();
  const { gate } = usePickupCheck(order.id);
  const total = order.items.length;
  return (
    <View style={styles.heading}>
      <OrderCode code={order.code} />
      <View style={layout.row}>
        <Text role="heading" variant="label" color={colors.mutedOnGrey} style={layout.fill}>
          {t('detail.contents')}
        </Text>
        <Text variant="heading">{t('pickup.progress', { done: total - gate.unticked, total })}</Text>
      </View>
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

export const PickupList = perOrder(function PickupList({ order }) {
  return (
    <FlatList
      data={order.items}
      renderItem={({ item }) => <CheckItem orderId={order.id} item={item} />}
      ListHeaderComponent={<Heading order={order} />}
      ListFooterComponent={<PackageSwitch orderId={order.id} />}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, marginBottom: 6, backgroundColor: colors.card },
  content: { padding: sizes.gutter },
  heading: { gap: 12, marginBottom: 8 },
  package: { marginTop: 6, paddingVertical: 8 },
});
