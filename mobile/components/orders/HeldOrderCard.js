import { remainingStops } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card, CardFooter, Chip, Label, Text } from '../common';
import { Countdown } from '../delivery/Countdown';
import { LoadMarks } from './LoadMarks';
import { StatusChip } from './StatusChip';
import { StopDot } from './StopDot';
import { VenueHeading } from './VenueHeading';

export function HeldOrderCard({ order, onOpen }) {
  const { t, format } = useTexts();
  const [{ kind, address }] = remainingStops(order);
  const assigned = order.status === 'assigned';
  return (
    <Card testID={`order-${order.id}`} onPress={() => onOpen(order.id)}>
      <VenueHeading venue={order.venue} code={order.code}>
        {assigned ? (
          <Text variant="figure">{format.money(order.payout, order.currency)}</Text>
        ) : (
          <Countdown order={order} variant="figure" />
        )}
      </VenueHeading>
      <View style={styles.stop}>
        <StopDot kind={kind} />
        <View style={layout.fill}>
          <Label>{t(`orders.next.${kind}`)}</Label>
          <Text variant="strong">{address}</Text>
        </View>
      </View>
      <CardFooter>
        {assigned ? (
          <Chip tone="warn" icon="hand-right" label={t('orders.confirmHint')} />
        ) : (
          <StatusChip status={order.status} />
        )}
        <LoadMarks items={order.items} />
      </CardFooter>
    </Card>
  );
}

const styles = StyleSheet.create({ stop: { ...layout.row, gap: 10 } });
