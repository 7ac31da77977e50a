import { boundsOf, centreOf } from '@courier-delivery/rules';
import { colors } from '../../constants/theme';

const MARGIN_DEGREES = 0.0005;

/** `south,west,north,east` as text, so that the same box is the same value and refits nothing. */
function frameAround(points) {
  const { south, west, north, east } = boundsOf(points);
  const widen = (degrees, way) => (degrees + way * MARGIN_DEGREES).toFixed(4);
  return [widen(south, -1), widen(west, -1), widen(north, 1), widen(east, 1)].join();
}

const COLORS = { pickup: colors.ink, handover: colors.brand };

/** Where an offer joins a trip, its own stops get a plus and keep their colours, and the others are grey. */
function lookOf({ kind, number, isOffered }, joinsTrip) {
  if (!joinsTrip) return { color: COLORS[kind], label: number };
  return isOffered ? { color: COLORS[kind], label: `+${number}` } : { color: colors.muted, label: number };
}

/** One pin for each place. A second visit adds its number. */
function pinsOf({ visits, joinsTrip }) {
  const pins = new Map();
  for (const visit of visits) {
    const { kind, point } = visit;
    const key = `${kind} ${point.lat} ${point.lon}`;
    const earlier = pins.get(key);
    const { color, label } = lookOf(visit, joinsTrip);
    pins.set(key, {
      key,
      point,
      color: earlier && !visit.isOffered ? earlier.color : color,
      label: [earlier?.label, label].filter(Boolean).join('·'),
    });
  }
  return [...pins.values()];
}

function routesOf({ courier, stop, visits, joinsTrip, toStop, onward }, { onlyRide }) {
  const ride = { key: 'toStop', route: toStop, color: COLORS[stop.kind] };
  if (onlyRide) return [ride];
  if (!joinsTrip) return [{ key: 'onward', route: onward, color: COLORS.handover }, ride];
  const line = [courier, ...visits.map(({ point }) => point)].filter(Boolean);
  return [{ key: 'trip', route: { line, estimated: true }, color: colors.muted }];
}

/** What both maps draw for a trip, and the frame that holds it, or holds `onlyRide` to its stop. */
export function mapShapes(trip, { onlyRide }) {
  const { courier, stop } = trip;
  const [firstPin, ...laterPins] = pinsOf(trip);
  const courierPin = courier && { key: 'courier', point: courier, color: colors.you };
  // Where pins crowd, the earlier ones keep their places.
  const pins = [firstPin, courierPin, ...laterPins].filter(Boolean);
  const routes = routesOf(trip, { onlyRide }).filter(({ route }) => route);
  const places = onlyRide ? [stop] : pins;
  const points = [...places.map(({ point }) => point), ...routes.flatMap(({ route }) => route.line)];
  return { pins, routes, frame: frameAround(points) };
}

export function frameCorners(frame) {
  const [south, west, north, east] = frame.split(',').map(Number);
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}

/** The part of a map of this size that is left inside its padding, when it is fitted to `frame`. */
export const roomOn = ({ width, height }, padding, frame) => ({
  point: centreOf(boundsOf(frameCorners(frame))),
  width: width - padding.left - padding.right,
  height: height - padding.top - padding.bottom,
});
