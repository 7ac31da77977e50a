import { estimateRideMeters, pointOf, rideSeconds } from '@courier-delivery/rules';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectPace } from '../../store/state/trip';
import { useRouteQuery } from '../../store/sync/reads';
import { routeRemainder } from '../../utils/routeRemainder';

/**
 * What remains from `from` of the last street route to `to`, or else a straight-line estimate. Null without both
 * ends. The route is asked for from `start`, which moves less often.
 */
export function useStreetRoute(from, to, start = from) {
  const pace = useSelector(selectPace);
  const ends = from && to ? { from: pointOf(start), to: pointOf(to) } : null;
  const { currentData: route } = useRouteQuery(ends ?? skipToken);
  if (!ends) return null;
  const remainder = route && !route.estimated && routeRemainder(route, from);
  const meters = estimateRideMeters(from, to);
  return remainder || { meters, seconds: rideSeconds(meters, pace), line: [from, to], estimated: true };
}
