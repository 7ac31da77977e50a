import { presenceBetween } from '../couriers/presencePeriods.js';
import { findWhere } from '../db/rows.js';

async function wasPresentWhileOffered({ db, now }, order, courier) {
  if (!order.wasOffered) return false;
  const end = order.acceptedAt ?? order.endedAt ?? now;
  return (await presenceBetween(db, courier, { start: order.createdAt, end, now })).length > 0;
}

/** A queued report may arrive after its order has gone, so it is enough that the courier could once open it. */
export const mayReportOn = async (tx, courier, order) =>
  order.courierId === courier.id ||
  Boolean(await findWhere(tx.db, 'formerAssignees', { orderId: order.id, courierId: courier.id })) ||
  wasPresentWhileOffered(tx, order, courier);
