import {
  AT_STOP_METERS,
  isCoarse,
  LEFT_METERS,
  metersBetween,
  nextStopOf,
  stopsOf,
} from '@courier-delivery/rules';

const FRESH_FIX_MS = 15_000;

function canBeTrusted(fix, now) {
  if (!fix || fix.placed) return false;
  return now - fix.at < FRESH_FIX_MS && !isCoarse(fix.accuracy ?? Infinity);
}

/**
 * How far the courier is from the order's stop, if that makes a tap look like a slip: they are far from it,
 * or at another stop of the orders `held`.
 */
export function metersAstray({ order, held, fix, now }) {
  // A step that is redone was made at the stop, wherever the courier is now.
  if (order.missesStep || !canBeTrusted(fix, now)) return undefined;
  const meters = metersBetween(fix, nextStopOf(order).point);
  if (meters <= AT_STOP_METERS) return undefined;
  const isAtAnotherStop = held
    .flatMap(stopsOf)
    .some(({ point }) => metersBetween(fix, point) <= AT_STOP_METERS);
  return meters > LEFT_METERS || isAtAnotherStop ? Math.round(meters) : undefined;
}
