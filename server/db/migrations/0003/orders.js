import { sql } from 'kysely';
import { hashToken } from '../../../common/index.js';
import { extendSchema, INTEGER, TEXT } from '../../schema.js';

const flag = [INTEGER, (column) => column.notNull().defaultTo(0)];

const newColumns = {
  orders: {
    offerAt: INTEGER,
    // Set until the offer's opening has been logged.
    heldBack: flag,
    untakenLogged: flag,
    promisedAt: INTEGER,
    // When pay was first settled, which is the day that it counts on.
    settledAt: INTEGER,
    // A digest of a successor as it was issued, by which a repeated reissue is known.
    reissueHash: TEXT,
  },
  // Set on a report's events, so that erasing a guest finds the comments.
  orderLog: { reportId: TEXT },
};

const newIndexes = [
  ['ordersByCourierAndAge', 'orders', ['courierId', 'createdAt', 'id']],
  // Made again with the sort's columns. SQLite would otherwise read a courier's orders in hand by the one above.
  ['ordersByCourier', 'orders', ['courierId', 'endedAt', 'createdAt', 'id']],
  ['settledOrders', 'orders', ['courierId', 'settledAt'], sql`"settledAt" is not null`],
  ['heldBackOffers', 'orders', ['offerAt'], sql`status = 'available' and "heldBack" = 1`],
  ['watchedOffers', 'orders', ['offerAt'], sql`status = 'available' and "untakenLogged" = 0`],
  ['logByReport', 'orderLog', ['reportId'], sql`"reportId" is not null`],
];

async function fillTimes(db) {
  // Open offers stay open, and settled pay keeps the day of its cancellation.
  await sql`update orders set "offerAt" = "createdAt"`.execute(db);
  await sql`update orders set "settledAt" = "endedAt" where "settledPay" is not null`.execute(db);

  // Format 2 left these null on rows from format 1.
  await sql`update reports set "madeAt" = "createdAt" where "madeAt" is null`.execute(db);
  await sql`update "statusEvents" set "tappedAt" = at, clamped = 0, "byDispatch" = 0
    where "tappedAt" is null`.execute(db);
}

/** Format 2 kept no record of a reissue's overrides, so each successor counts as issued the way it is now. */
async function fillReissueHashes(db) {
  const successors = await db
    .selectFrom('orders')
    .selectAll()
    .where('replaces', 'is not', null)
    .where('guestErasedAt', 'is', null)
    .execute();
  for (const order of successors) {
    const { guestAddress, guestLat, guestLon, guestLabel, guestNote, guestPhone } = order;
    const guest = [guestAddress, guestLat, guestLon, guestLabel, guestNote, guestPhone];
    const items = JSON.parse(order.itemsJson).map(({ id, ...item }) => JSON.stringify(item));
    const content = hashToken(JSON.stringify([order.venueId, guest, items.sort(), order.payout]));
    const assignee = order.wasOffered ? null : order.courierId;
    const reissueHash = hashToken(JSON.stringify([content, order.readyAt, order.promisedAt, assignee]));
    await db.updateTable('orders').set({ reissueHash }).where('id', '=', order.id).execute();
  }
}

/** Ties a report's events to it, and blanks the comments that were logged about guests since erased. */
async function markReportEvents(db) {
  const entries = await db
    .selectFrom('orderLog')
    .selectAll()
    .where('eventJson', 'like', '{"type":"report"%')
    .execute();
  for (const { id, eventJson } of entries) {
    const event = JSON.parse(eventJson);
    const { guestErasedAt } = await db
      .selectFrom('orders')
      .select('guestErasedAt')
      .where('id', '=', event.orderId)
      .executeTakeFirstOrThrow();
    if (guestErasedAt !== null) event.report.comment = '';
    const columns = { reportId: event.report.id, eventJson: JSON.stringify(event) };
    await db.updateTable('orderLog').set(columns).where('id', '=', id).execute();
  }
}

/**
 * Removes what format 2's erasing left in those orders.
 * Their doors are gone, so other orders' steps there can't be found.
 */
async function finishErasing(db) {
  const erased = sql`(select id from orders where "guestErasedAt" is not null)`;
  await sql`update orders set "publishedHash" = 'erased' where "guestErasedAt" is not null`.execute(db);
  await sql`update reports set comment = '' where "orderId" in ${erased}`.execute(db);
  await sql`update "statusEvents" set lat = null, lon = null where "orderId" in ${erased}`.execute(db);
  await sql`update "deliveryTimes" set "rideMeters" = null, "rideMs" = null
    where "orderId" in ${erased}`.execute(db);
}

export async function up(db) {
  await db.schema.dropIndex('ordersByCourier').execute();
  await extendSchema(db, { newTables: {}, newColumns, newIndexes });
  await fillTimes(db);
  await fillReissueHashes(db);
  await markReportEvents(db);
  await finishErasing(db);
}
