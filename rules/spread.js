import { withDefaults } from './pace.js';
import { readyAt } from './stops.js';

/** What remains of a ride varies a little more, for its length, than the whole: luck has less room to even out. */
const PART_EXPONENT = 0.8;

/**
 * How much sooner or later than planned the courier may reach `stop`: four arrivals in five fall between.
 * Rides and stops vary independently, so their spreads add as squares.
 */
export function spreadOf({ stops }, stop, { now, pace }) {
  const { rideSpread, waitSpread } = withDefaults(pace);
  let soonerMs = 0;
  let laterMs = 0;
  function add(sooner, later) {
    soonerMs = Math.hypot(soonerMs, sooner);
    laterMs = Math.hypot(laterMs, later);
  }

  for (const each of stops) {
    const varying = each.rideMs / each.legShare ** (1 - PART_EXPONENT);
    add(varying * (1 - rideSpread[0]), varying * (rideSpread[1] - 1));
    if (each === stop) break;
    // Time spent waiting for the kitchen takes up whatever came before.
    const idleMs = each.kind === 'pickup' ? readyAt(each.order) - each.arriveAt : -Infinity;
    soonerMs = Math.min(soonerMs, Math.max(0, -idleMs));
    laterMs = Math.max(0, laterMs - Math.max(0, idleMs));
    add(Math.min(each.stayMs * (1 - waitSpread[0]), each.doneAt - now), each.stayMs * (waitSpread[1] - 1));
  }
  return { soonerMs, laterMs };
}
