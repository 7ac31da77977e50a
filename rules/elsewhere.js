import { AT_STOP_METERS, LEFT_METERS, metersFromStop } from './arrivals.js';
import { nextStopOf, readyAt, shareNextStop } from './stops.js';

/** More than a fix wanders while the courier stands still. */
const WANDER_METERS = 50;
/** A little over AT_STOP_METERS, so that the change has been made by the time that they are at the stop. */
const REACHING_METERS = 110;

/**
 * The order whose stop the courier is evidently going to instead of `next`'s, if any. They have moved from
 * `mark` to `fix`, and have either reached that stop, or ridden well away from the next one and towards it.
 * A stop that `isFirm`, because they chose it or arrived at it, isn't given up for one that they pass on the way.
 */
export function evidentOrder({ orders, arrivals, next, isFirm, mark, fix, now }) {
  const metersTo = (order, position) => metersFromStop(position, nextStopOf(order).point, arrivals[order.id]);
  const metersGained = (order) => metersTo(order, mark) - metersTo(order, fix);
  if (metersTo(next, fix) <= AT_STOP_METERS) return undefined;
  const metersLost = -metersGained(next);

  function hasReached(order) {
    const meters = metersTo(order, fix);
    if (meters > REACHING_METERS || meters >= metersTo(next, fix) || metersGained(order) <= 0) return false;
    if (metersLost > WANDER_METERS) return true;
    const hasWorkThere = nextStopOf(order).kind === 'handover' || readyAt(order) <= now;
    return !isFirm && hasWorkThere && metersTo(order, mark) > AT_STOP_METERS;
  }
  const hasTurnedTo = (order) => metersLost > LEFT_METERS && metersGained(order) > LEFT_METERS;

  return orders
    .filter((order) => arrivals[order.id]?.door !== 'left' && !shareNextStop(order, next))
    .filter((order) => hasReached(order) || hasTurnedTo(order))
    .sort((a, b) => metersTo(a, fix) - metersTo(b, fix))[0];
}
