import { hasReached, isAtOrderLimit, judgeOffer, offerFigures } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { useCoarseNow } from '../common/useServerTime';

/** Is it worth it, can I make it, and what does it do to the orders I hold? `verdict` is null at the limit. */
export function useOfferAssessment(offer, rideMeters) {
  const from = useSelector(selectPosition) ?? offer.venue;
  const held = useSelector(selectActiveOrders);
  const now = useCoarseNow();
  return {
    ...offerFigures(offer, from, rideMeters),
    verdict: isAtOrderLimit(held.length) ? null : judgeOffer({ offer, held, from, now, rideMeters }),
    sameVenue: held.some(
      (order) => order.venue.id === offer.venue.id && !hasReached(order.status, 'picked_up'),
    ),
  };
}
