import { sql } from 'kysely';
import { toIso } from '../common/time.js';
import { lineageOf } from './views.js';

/**
 * Ids rise in commit order, so a reader that follows them misses nothing. They start from the clock, so that
 * a database restored from a backup doesn't use an id again.
 */
function nextId(now) {
  const least = now * 1000;
  return sql`(select coalesce(max(id) + 1, ${least}) from "orderLog" where id >= ${least})`;
}

/** Adds an event to the log, and announces the change once it has committed. The order is locked. */
export function logEvent({ db, now, append }, order, { type, at = now, ...details }) {
  const { id: orderId, version, status, courierId } = order;
  const event = { type, at: toIso(at), orderId, version, status, courierId, ...lineageOf(order), ...details };
  return append(db.insertInto('orderLog').values({ id: nextId(now), eventJson: JSON.stringify(event) }), {
    type: 'orderChanged',
    orderId,
    courierId,
    status,
    cause: type,
    reporterId: details.report?.courierId,
  });
}

export async function listEvents({ db }, { after = 0, limit }) {
  const rows = await db
    .selectFrom('orderLog')
    .selectAll()
    .where('id', '>', after)
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(({ id, eventJson }) => ({ id: String(id), ...JSON.parse(eventJson) }));
}
