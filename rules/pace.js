/**
 * A courier's pace before anything is learned: 15 km/h, 3 minutes at a counter and 2 at a door.
 *
 * A ride takes `kmSeconds × km ^ exponent`. Four rides in five take between the two multiples in `rideSpread`
 * of that, and `waitSpread` says the same of stops. `learnedShare` runs from 0 to 1 as deliveries come in.
 */
export const DEFAULT_PACE = {
  kmSeconds: 240,
  exponent: 1,
  waitSeconds: 180,
  handoverSeconds: 120,
  rideSpread: [0.7, 1.5],
  waitSpread: [0.4, 2.5],
  learnedShare: 0,
};

export const withDefaults = (pace) => ({ ...DEFAULT_PACE, ...pace });

/** A ride's time. Given the whole leg's length, it is the share of the leg's time that `meters` still need. */
export function rideSeconds(meters, pace, wholeMeters = meters) {
  const { kmSeconds = DEFAULT_PACE.kmSeconds, exponent = DEFAULT_PACE.exponent } = pace ?? DEFAULT_PACE;
  const whole = Math.max(meters, wholeMeters);
  return meters > 0 ? kmSeconds * (whole / 1000) ** exponent * (meters / whole) : 0;
}
