import { isInFuture } from './position.js';

/**
 * The order whose stop the courier's phone has reported as next, or null if it has reported that there is none.
 * Undefined if no report stands on the trip that the rows of their `activeOrders` make.
 */
export function reportedNextOrderId({ nextOrderId, nextOrderAt }, activeOrders) {
  if (nextOrderAt === null) return undefined;
  if (nextOrderId !== null) return activeOrders.find(({ id }) => id === nextOrderId)?.id;
  const isOfThisTrip = activeOrders.some(({ acceptedAt }) => acceptedAt <= nextOrderAt);
  return isOfThisTrip ? null : undefined;
}

/** The columns to change for a next stop reported at the time `at`: none, if the report doesn't count. */
export function nextStopChanges({ now }, courier, activeOrders, { nextOrderId, at }) {
  if (nextOrderId === undefined) return {};
  const isOvertaken = courier.nextOrderAt > at && !isInFuture(courier.nextOrderAt, now);
  if (isOvertaken) return {};
  const isPossible = nextOrderId === null || activeOrders.some(({ id }) => id === nextOrderId);
  return isPossible ? { nextOrderId, nextOrderAt: at } : {};
}
