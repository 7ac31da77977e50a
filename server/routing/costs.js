import { MODES } from './graph.js';

// A cost is one whole number: centimetres of riding in its high bits, and those on foot in its low bits. Sums are
// exact, so a ride has the same length whichever end its search began from, and whatever else it looked for.

/** Walking with a bicycle is about 5 km/h, to riding's 15. */
const RIDDEN_PER_PUSHED = 3;
export const RIDDEN_CM = 2 ** 24;

/** The cost of a centimetre, by mode. */
export const CM_COSTS = Float64Array.of(Infinity, RIDDEN_CM, RIDDEN_PER_PUSHED * RIDDEN_CM + 1);

export const costOf = (mode, cm) => (cm === 0 ? 0 : CM_COSTS[mode] * cm);
export const walking = (cm) => costOf(MODES.push, cm);

/** A cost as `{meters, rideMeters}`: see rules/distances.js. Null for a ride that the map doesn't cover. */
export function toRide(cost) {
  if (cost === Infinity) return null;
  const riding = Math.floor(cost / RIDDEN_CM);
  const length = riding - (RIDDEN_PER_PUSHED - 1) * (cost - riding * RIDDEN_CM);
  return { meters: Math.round(length / 100), rideMeters: Math.round(riding / 100) };
}
