import { estimateRideMeters, guestPoint, hasReached, isOver } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { useRoute } from './useRoute';

const samePlace = (a, b) => a?.lat === b.lat && a?.lon === b.lon;

/** The rides that an order still needs: `toVenue` until the pickup, and `toGuest`. Either may be null. */
export function useTrip(order) {
  const position = useSelector(selectPosition);
  const start = useSelector(({ device }) => device.routeStart);
  const { guestLat, guestLon, status, venue } = order;
  const guest = isOver(status) ? null : guestPoint({ guestLat, guestLon });
  const carrying = hasReached(status, 'picked_up');
  const toVenue = useRoute(start, guest && !carrying ? venue : null);
  const toGuest = useRoute(carrying ? start : venue, guest);

  /** For the estimator: routed where a route is known. */
  function rideMeters(from, to) {
    if (toGuest && samePlace(venue, from) && samePlace(guest, to)) return toGuest.meters;
    const fromHere = samePlace(venue, to) && samePlace(position, from);
    return toVenue && fromHere ? toVenue.meters : estimateRideMeters(from, to);
  }

  return { courier: position, venue, guest, toVenue, toGuest, rideMeters };
}
