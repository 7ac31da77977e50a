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

/** One pin for each place. A second visit adds its number. */
function pinsOf(visits) {
  const pins = new Map();
  for (const { kind, point, number } of visits) {
    const key = `${kind} ${point.lat} ${point.lon}`;
    const label = [pins.get(key)?.label, number].filter(Boolean).join('·');
    pins.set(key, { key, point, color: COLORS[kind], label });
  }
  return [...pins.values()];
}

/** What both maps draw for a trip, and the frame that holds it, or holds `onlyRide` to its stop. */
export function mapShapes({ courier, stop, visits, toStop, onward }, { onlyRide }) {
  const [firstPin, ...laterPins] = pinsOf(visits);
  const courierPin = courier && { key: 'courier', point: courier, color: colors.you };
  // Where pins crowd, the earlier ones keep their places.
  const pins = [firstPin, courierPin, ...laterPins].filter(Boolean);
  const routes = [
    { key: 'onward', route: onlyRide ? null : onward, color: COLORS.handover },
    { key: 'toStop', route: toStop, color: COLORS[stop.kind] },
  ].filter(({ route }) => route);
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
