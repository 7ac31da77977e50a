import { handoverStop, nextStopOf } from '@courier-delivery/rules';
import { findVisit, usePlaceInTrip, useTexts, useVisits } from '../../hooks';
import { Card, CardFooter, Fill, Label, Row, Text } from '../common';
import { Countdown } from '../delivery/Countdown';
import { MissedPromise } from '../delivery/MissedPromise';
import { StopNumber } from '../delivery/StopNumber';
import { StopTime } from '../delivery/StopTime';
import { LoadMarks } from './LoadMarks';
import { StatusChip } from './StatusChip';
import { StopDot } from './StopDot';
import { VenueHeading } from './VenueHeading';

/** The stop that the order needs next, with its number and time in the trip. */
function NextNeed({ order }) {
  const { t } = useTexts();
  const stop = nextStopOf(order);
  const visits = useVisits();
  const visit = findVisit(visits, stop);
  const handover = findVisit(visits, handoverStop(order));
  const { isNext, door } = usePlaceInTrip(order.id);
  const label = isNext ? `orders.next.${stop.kind}` : `detail.${stop.kind}`;
  return (
    <Row>
      {visit ? <StopNumber visit={visit} /> : <StopDot kind={stop.kind} />}
      <Fill>
        <Label>{t(door === 'left' ? 'trip.doorLeft' : label)}</Label>
        <Text variant="strong">{stop.address}</Text>
        {handover && <MissedPromise visit={{ ...handover, orders: [order] }} />}
      </Fill>
      {visit && <StopTime visit={visit} />}
    </Row>
  );
}

export function HeldOrderCard({ order, onOpen }) {
  return (
    <Card testID={`order-${order.id}`} onPress={() => onOpen(order.id)}>
      <VenueHeading venue={order.venue} code={order.code}>
        <Countdown order={order} variant="figure" />
      </VenueHeading>
      <NextNeed order={order} />
      <CardFooter>
        <StatusChip order={order} />
        <LoadMarks items={order.items} />
      </CardFooter>
    </Card>
  );
}
