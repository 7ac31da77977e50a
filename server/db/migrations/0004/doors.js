import { sql } from 'kysely';
import { extendSchema, INTEGER, TEXT } from '../../schema.js';

const newColumns = {
  // When the duty phone's last report or tap was received.
  couriers: { heardAt: INTEGER },
  // See rules/doors.js.
  orders: { door: TEXT, doorAt: INTEGER, triedAt: INTEGER, firstTriedAt: INTEGER },
  // Set on a door's tap.
  statusEvents: { door: TEXT },
};

async function fillArrivals(db) {
  await sql`update orders set door = 'here', "doorAt" = step.at, "triedAt" = step.at, "firstTriedAt" = step.at
    from "statusEvents" as step
    where step."orderId" = orders.id and step.status = 'at_guest' and step.outcome = 'advance'`.execute(db);
}

/** Before format 3, a door counted as left once the courier had made a later step at another place. */
async function hasMovedOn(db, order) {
  const later = await db
    .selectFrom('orders')
    .innerJoin('statusEvents as step', 'step.orderId', 'orders.id')
    .select('step.id')
    .where('orders.courierId', '=', order.courierId)
    .where('orders.guestAddress', '!=', order.guestAddress)
    .where('step.outcome', '=', 'advance')
    .where('step.status', 'in', ['at_venue', 'at_guest'])
    .where('step.at', '>', order.triedAt)
    .executeTakeFirst();
  return Boolean(later);
}

/** Format 3 kept each door in its courier's course, with a fourth state for one that was still to be reached. */
function columnsOf({ door, reopenedAt }, order) {
  const doorAt = reopenedAt ?? order.doorAt;
  if (door === 'moved') return { door: 'returning', doorAt, triedAt: null, firstTriedAt: null };
  return { door, doorAt, triedAt: door === 'here' ? doorAt : order.triedAt };
}

async function moveDoorsToOrders(db) {
  const orders = await db
    .selectFrom('orders')
    .innerJoin('couriers', 'couriers.id', 'orders.courierId')
    .select(['orders.id', 'courierId', 'guestAddress', 'doorAt', 'triedAt', 'courseJson'])
    .where('status', '=', 'at_guest')
    .execute();
  for (const order of orders) {
    const stored = JSON.parse(order.courseJson)?.arrivals[order.id];
    const arrival = stored?.door ? stored : { door: (await hasMovedOn(db, order)) ? 'left' : 'here' };
    await db.updateTable('orders').set(columnsOf(arrival, order)).where('id', '=', order.id).execute();
  }
}

export async function up(db) {
  await extendSchema(db, { newTables: {}, newColumns, newIndexes: [] });
  await fillArrivals(db);
  await moveDoorsToOrders(db);
  await db.schema.alterTable('couriers').dropColumn('courseJson').execute();
  await sql`update couriers set "heardAt" = "positionAt" where "positionAt" > 0`.execute(db);
}
