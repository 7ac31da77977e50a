import Flatbush from 'flatbush';
import { metersBetween } from '../../rules/index.js';

// The street graph is plain typed arrays. Only junctions are searched, and an edge is the stretch between two.
// Edge e is two arcs: 2e runs the way that the street was drawn, and 2e + 1 runs back.
//
//   lat, lon, along                    for each point: its place, and the centimetres from its way's start
//   cm                                 for each edge: its length
//   arcTo, arcEnd, arcMode, nextArc    for each arc: its last junction and point, its mode, and its next sibling
//   xs, ys, firstArc, part             for each junction: its place, its first arc out, and its connected part
//   doors, drawn                       indexes of the edges that a trip may end on, and of the ways of each kind

/** Coordinates are whole ten-millionths of a degree, as in OpenStreetMap. */
export const UNITS_PER_DEGREE = 1e7;
export const MODES = { closed: 0, ride: 1, push: 2 };
/** `arc ^ direction` is the arc that a courier takes, for a search from their start or from their end. */
export const OUTWARD = 0;
export const INWARD = 1;
export const NO_ARC = -1;

export const reverseOf = (arc) => arc ^ 1;
export const edgeOf = (arc) => arc >> 1;

export const toPoint = (lat, lon) => ({ lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE });
export const cmBetween = (from, to) => Math.ceil(metersBetween(from, to) * 100);
export const openIndex = (bytes) => Flatbush.from(bytes.buffer, bytes.byteOffset);

// A cost is one whole number: centimetres of riding in its high bits, and those on foot in its low bits. Sums are
// exact, so a ride has the same length whichever end its search began from, and whatever else it looked for.

/** Walking with a bicycle is about 5 km/h, to riding's 15. */
const RIDDEN_PER_PUSHED = 3;
export const RIDDEN_CM = 2 ** 24;
const CM_COST_BY_MODE = Float64Array.of(Infinity, RIDDEN_CM, RIDDEN_PER_PUSHED * RIDDEN_CM + 1);

export const costOf = (mode, cm) => (cm === 0 ? 0 : CM_COST_BY_MODE[mode] * cm);

/** A cost as `{meters, rideMeters}`: see rules/distances.js. Null for a ride that the map doesn't cover. */
export function toRide(cost = Infinity) {
  if (cost === Infinity) return null;
  const riding = Math.floor(cost / RIDDEN_CM);
  const pushed = cost - riding * RIDDEN_CM;
  const length = riding - (RIDDEN_PER_PUSHED - 1) * pushed;
  return { meters: Math.round(length / 100), rideMeters: Math.round(riding / 100) };
}
