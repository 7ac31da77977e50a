import { sql } from 'kysely';
import { toIso } from '../common/index.js';
import { lockRow, orNotFound } from '../db/rows.js';
import { lineageOf, venuePoint } from './views.js';
import { isOffered } from './visibility.js';

const LOG_IDS_PER_MS = 1000;

/**
 * Ids rise in commit order, so a reader that follows them misses nothing. They start from the clock, so that
 * a database restored from a backup doesn't use an id again.
 */
function nextLogId(now) {
  const least = now * LOG_IDS_PER_MS;
  return sql`(select coalesce(max(id) + 1, ${least}) from "orderLog" where id >= ${least})`;
}

/** When an event was logged. Its `at` may be a tap made long before. */
export const loggedAt = (event) => Number(event.id) / LOG_IDS_PER_MS;

/** What sockets need to know of a version of an order, even once a later one has replaced it. */
const summaryOf = (order) => ({
  status: order.status,
  offered: order.status === 'available' && !order.heldBack,
  courierId: order.courierId,
  venue: venuePoint(order),
});

/** Adds an event to the log, and announces the change from `before` once it has committed. */
export function logEvent(tx, order, { type, at = tx.now, ...details }, before = order) {
  const { id: orderId, version, status, courierId } = order;
  const event = { type, at: toIso(at), orderId, version, status, courierId, ...lineageOf(order), ...details };
  const insertion = tx.db.insertInto('orderLog').values({
    id: nextLogId(tx.now),
    eventJson: JSON.stringify(event),
    reportId: details.report?.id ?? null,
  });
  return tx.append(insertion, {
    type: 'orderChanged',
    orderId,
    version,
    cause: type,
    reporterId: details.report?.courierId,
    ...summaryOf(order),
    before: summaryOf(before),
  });
}

/** Every change to what an order shows goes through here, which raises its version and logs `event`. */
export async function reviseOrder(tx, order, changes, event = { type: 'status' }) {
  const columns = { ...changes, version: order.version + 1 };
  if (changes.status) columns.statusChangedAt = tx.now;
  await tx.db.updateTable('orders').set(columns).where('id', '=', order.id).execute();
  const revised = { ...order, ...columns };
  await logEvent(tx, revised, event, order);
  return revised;
}

/** Logs the opening of a locked order that was held back, if its time has come. */
export async function openIfDue(tx, order) {
  if (!order.heldBack || !isOffered(order, tx.now)) return order;
  return reviseOrder(tx, order, { heldBack: 0, wasOffered: 1 }, { type: 'offered', at: order.offerAt });
}

/** Locks an order. An opening that is due is logged first, so that it never follows what it allowed. */
export async function lockOrder(tx, orderId) {
  const order = orNotFound(await lockRow(tx.db, 'orders', orderId), 'order');
  return openIfDue(tx, order);
}
