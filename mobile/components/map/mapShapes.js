import { boundsOf } from '@courier-delivery/rules';
import { colors } from '../../constants/theme';

const MARGIN_DEGREES = 0.0005;

/** `south,west,north,east` as text, so that the same box is the same value and refits nothing. */
function frameAround(points) {
  const { south, west, north, east } = boundsOf(points);
  const edges = [
    south - MARGIN_DEGREES,
    west - MARGIN_DEGREES,
    north + MARGIN_DEGREES,
    east + MARGIN_DEGREES,
  ];
  return edges.map((degrees) => degrees.toFixed(4)).join();
}

/** What both maps draw for a trip, and the frame that holds its remaining rides. */
export function mapShapes({ courier, venue, guest, toVenue, toGuest }) {
  const pins = [
    { key: 'courier', point: courier, color: colors.you },
    { key: 'venue', point: venue, color: colors.ink },
    { key: 'guest', point: guest, color: colors.brand },
  ].filter(({ point }) => point);
  const routes = [
    { key: 'toGuest', route: toGuest, color: colors.brand },
    { key: 'toVenue', route: toVenue, color: colors.ink },
  ].filter(({ route }) => route);
  const inView =
    routes.length > 0 ? routes.flatMap(({ route }) => route.line) : pins.map(({ point }) => point);
  return { pins, routes, frame: frameAround(inView) };
}

export function frameCorners(frame) {
  const [south, west, north, east] = frame.split(',').map(Number);
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
}
