import { sql } from 'kysely';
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
  ['settledOrders', 'orders', ['courierId', 'settledAt'], sql`"settledAt" is not null`],
  ['heldBackOffers', 'orders', ['offerAt'], sql`status = 'available' and "heldBack" = 1`],
  ['watchedOffers', 'orders', ['offerAt'], sql`status = 'available' and "untakenLogged" = 0`],
  ['logByReport', 'orderLog', ['reportId'], sql`"reportId" is not null`],
];

export async function up(db) {
  await extendSchema(db, { newTables: {}, newColumns, newIndexes });

  // Open offers stay open, and settled pay keeps the day of its cancellation.
  await sql`update orders set "offerAt" = "createdAt"`.execute(db);
  await sql`update orders set "settledAt" = "endedAt" where "settledPay" is not null`.execute(db);

  // Format 2 left these null on rows from format 1.
  await sql`update reports set "madeAt" = "createdAt" where "madeAt" is null`.execute(db);
  await sql`update "statusEvents" set "tappedAt" = at, clamped = 0, "byDispatch" = 0
    where "tappedAt" is null`.execute(db);
}
