import { sql } from 'kysely';
import { toIso } from '../common/index.js';
import { prepared } from '../db/prepared.js';
import { lockRow, orNotFound, updating } from '../db/rows.js';
import { lineageOf, venuePoint } from './views.js';

export const lockOrder = async ({ db }, orderId) => orNotFound(await lockRow(db, 'orders', orderId), 'order');

/**
 * Ids rise in commit order, so a reader that follows them misses nothing. They start from the clock, so that
 * a database restored from a backup doesn't use an id again.
 */
const logEntry = prepared((db, { least, eventJson }) => {
  const id = sql`(select coalesce(max(id) + 1, ${least}) from "orderLog" where id >= ${least})`;
  return db.insertInto('orderLog').values({ id, eventJson });
});

/** What sockets need to know of a version of an order, even once a later one has replaced it. */
const glimpse = (order) => ({ status: order.status, courierId: order.courierId, venue: venuePoint(order) });

/** Adds an event to the log, and announces the change from `before` once it has committed. */
export function logEvent({ db, now, append }, order, { type, at = now, ...details }, before = order) {
  const { id: orderId, version, status, courierId } = order;
  const event = { type, at: toIso(at), orderId, version, status, courierId, ...lineageOf(order), ...details };
  const entry = logEntry(db, { least: now * 1000, eventJson: JSON.stringify(event) });
  const change = { orderId, version, cause: type, reporterId: details.report?.courierId };
  return append(entry, { type: 'orderChanged', ...change, ...glimpse(order), before: glimpse(before) });
}

/** Every change to what an order shows goes through here, which raises its version and logs `event`. */
export async function reviseOrder(tx, order, changes, event = { type: 'status' }) {
  const columns = { ...changes, version: order.version + 1 };
  if (changes.status) columns.statusChangedAt = tx.now;
  await tx.write(updating(tx.db, { ...columns, id: order.id }, 'orders'));
  const revised = { ...order, ...columns };
  await logEvent(tx, revised, event, order);
  return revised;
}
