import { findWhere } from '../db/rows.js';
import { isInFuture } from './position.js';

async function holds(db, courier, orderId) {
  const order = await findWhere(db, 'orders', { id: orderId, courierId: courier.id, endedAt: null });
  return Boolean(order?.acceptedAt);
}

/** The columns to change for a next stop reported at the time `at`: none, if the report doesn't count. */
export async function nextStopChanges({ db, now }, courier, { nextOrderId, at }) {
  if (nextOrderId === undefined) return {};
  const isOvertaken = courier.nextOrderAt > at && !isInFuture(courier.nextOrderAt, now);
  if (isOvertaken) return {};
  const needsNoCheck = nextOrderId === null || nextOrderId === courier.nextOrderId;
  return needsNoCheck || (await holds(db, courier, nextOrderId)) ? { nextOrderId, nextOrderAt: at } : {};
}
