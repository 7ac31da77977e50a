import { assessOnce, useTripForOffers } from '../../hooks';
import { OfferFace } from './OfferFace';

/** An order that dispatch has assigned, judged like an offer until the courier confirms it. */
export function AssignmentCard({ order, onOpen }) {
  const trip = useTripForOffers();
  return <OfferFace assessment={assessOnce(order, trip)} onPress={() => onOpen(order.id)} />;
}
