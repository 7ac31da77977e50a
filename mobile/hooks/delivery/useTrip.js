import { isActive, isTakeable, remainingStops, stopsOf } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { useStopsAhead } from './usePlan';
import { useRoute } from './useRoute';

/**
 * What a map shows for an order: the `courier`, the order's next `stop`, the ride `toStop`, the ride `onward` from
 * the venue to the guest, and the `stops` to number. Those are the whole trip's, for an order in hand.
 * A cancelled order's one stop is the venue that its goods go back to.
 */
export function useTrip(order) {
  const courier = useSelector(selectPosition);
  const start = useSelector(({ device }) => device.routeStart);
  const planned = useStopsAhead();
  const own =
    isActive(order.status) || isTakeable(order.status) ? remainingStops(order) : stopsOf(order).slice(0, 1);
  const [stop, following] = own;
  return {
    courier,
    stop,
    stops: isActive(order.status) ? planned : own,
    toStop: useRoute(courier, stop.point, start),
    onward: useRoute(stop.point, following?.point),
  };
}

export const useLocationDenied = () => useSelector(({ device }) => device.locationDenied);
