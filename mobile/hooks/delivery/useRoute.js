import { estimateRideMeters, pointOf, rideSeconds } from '@courier-delivery/rules';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectPace } from '../../store/state/trip';
import { useRouteQuery, useStreetsQuery } from '../../store/sync/reads';
import { routeRemainder } from '../../utils/routeRemainder';

const CELLS_PER_DEGREE = 200;

/**
 * What remains from `from` of the last street route to `to`, or else a straight-line estimate. Null without both
 * ends. The route is asked for from `start`, which moves less often.
 */
export function useRoute(from, to, start = from) {
  const pace = useSelector(selectPace);
  const ends = from && to ? { from: pointOf(start), to: pointOf(to) } : null;
  const { currentData: route } = useRouteQuery(ends ?? skipToken);
  if (!ends) return null;
  const remainder = route && !route.estimated && routeRemainder(route, from);
  const meters = estimateRideMeters(from, to);
  return remainder || { meters, seconds: rideSeconds(meters, pace), line: [from, to], estimated: true };
}

/** The streets in a box, which is snapped outwards so that small moves ask for nothing new. */
export function useStreets(box) {
  const down = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const up = (degrees) => Math.ceil(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const snapped = box && [down(box.south), down(box.west), up(box.north), up(box.east)];
  return useStreetsQuery(snapped ?? skipToken).data;
}
