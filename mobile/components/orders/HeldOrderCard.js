import { remainingStops } from '@courier-delivery/rules';
import { useTexts } from '../../hooks';
import { Card, CardFooter, Chip, Fill, Label, Row, Text } from '../common';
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
      <Row>
        <StopDot kind={kind} />
        <Fill>
          <Label>{t(`orders.next.${kind}`)}</Label>
          <Text variant="strong">{address}</Text>
        </Fill>
      </Row>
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
