import { boundsOf } from '@courier-delivery/rules';
import { colors } from '../../constants/theme';

const MARGIN_DEGREES = 0.0005;

/** `south,west,north,east` as text, so that the same box is the same value and refits nothing. */
function frameAround(points) {
  const { south, west, north, east } = boundsOf(points);
  const widen = (degrees, way) => (degrees + way * MARGIN_DEGREES).toFixed(4);
  return [widen(south, -1), widen(west, -1), widen(north, 1), widen(east, 1)].join();
}

const COLORS = { pickup: colors.ink, handover: colors.brand };
const samePlace = (a, b) => a.point.lat === b.point.lat && a.point.lon === b.point.lon;

/** One pin for each place. Stops in a row at one place are one visit, and a second visit adds its number. */
function numberedPins(stops) {
  const visits = stops.filter((stop, at) => at === 0 || !samePlace(stop, stops[at - 1]));
  return visits
    .filter((visit) => visit === visits.find((other) => samePlace(other, visit)))
    .map((visit) => ({
      key: `${visit.kind} ${visit.order.id}`,
      point: visit.point,
      color: COLORS[visit.kind],
      label: visits.flatMap((other, at) => (samePlace(other, visit) ? at + 1 : [])).join('·'),
    }));
}

/** What both maps draw for a trip, and the frame that holds it. */
export function mapShapes({ courier, stop, stops, toStop, onward }) {
  const pins = [
    ...(courier ? [{ key: 'courier', point: courier, color: colors.you }] : []),
    ...numberedPins(stops),
  ];
  const routes = [
    { key: 'onward', route: onward, color: COLORS.handover },
    { key: 'toStop', route: toStop, color: COLORS[stop.kind] },
  ].filter(({ route }) => route);
  const points = [stop, ...pins].map(({ point }) => point);
  return { pins, routes, frame: frameAround([...points, ...routes.flatMap(({ route }) => route.line)]) };
}

export function frameCorners(frame) {
  const [south, west, north, east] = frame.split(',').map(Number);
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
