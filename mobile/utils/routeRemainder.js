import { metersBetween } from '@courier-delivery/rules';

/** A courier further than this from a route is on another. */
const ON_ROUTE_METERS = 150;

const lengthOf = (line) => line.slice(1).reduce((sum, point, at) => sum + metersBetween(line[at], point), 0);

/** The point between `a` and `b` that is nearest to `point`. */
function nearestOn(a, b, point) {
  const length = metersBetween(a, b);
  if (length === 0) return a;
  const toA = metersBetween(point, a);
  const toB = metersBetween(point, b);
  // By the law of cosines.
  const metersAlong = (toA ** 2 - toB ** 2 + length ** 2) / (2 * length);
  const share = Math.min(Math.max(metersAlong / length, 0), 1);
  return { lat: a.lat + (b.lat - a.lat) * share, lon: a.lon + (b.lon - a.lon) * share };
}

/** What remains of a street route for a courier at `position`, or null if they have left it. */
export function routeRemainder(route, position) {
  const { line } = route;
  const joins = line.slice(1).map((end, at) => {
    const point = nearestOn(line[at], end, position);
    return { point, at, meters: metersBetween(position, point) };
  });
  const join = joins.reduce((a, b) => (b.meters < a.meters ? b : a));
  if (join.meters > ON_ROUTE_METERS) return null;
  const rest = [position, join.point, ...line.slice(join.at + 1)];
  const share = lengthOf(rest) / (lengthOf(line) || 1);
  return { ...route, line: rest, meters: route.meters * share, seconds: route.seconds * share };
}
