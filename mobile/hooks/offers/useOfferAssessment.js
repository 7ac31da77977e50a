import { hasReached, judgeOffer, MAX_ACTIVE_ORDERS, offerFigures } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/device/slice';
import { selectActiveOrders } from '../../store/orders/selectors';
import { useCoarseNow } from '../common/useServerTime';

/** Is it worth it, can I make it, and what does it do to the orders I hold? `verdict` is null at the limit. */
export function useOfferAssessment(offer, rideMeters) {
  const from = useSelector(selectPosition) ?? offer.venue;
  const held = useSelector(selectActiveOrders);
  const now = useCoarseNow();
  return {
    ...offerFigures(offer, from, rideMeters),
    verdict: held.length < MAX_ACTIVE_ORDERS ? judgeOffer({ offer, held, from, now, rideMeters }) : null,
    sameVenue: held.some(
      (order) => order.venue.id === offer.venue.id && !hasReached(order.status, 'picked_up'),
    ),
  };
}
