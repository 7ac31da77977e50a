import { sql } from 'kysely';
import { extendSchema, INTEGER } from '../../schema.js';

const timeOrZero = [INTEGER, (column) => column.notNull().defaultTo(0)];

const newColumns = {
  orders: {
    // The courier's `heardAt` when `no_news` was last logged.
    silenceLoggedFor: timeOrZero,
    // The `promisedAt` for which `overdue` was last logged.
    overdueLoggedFor: timeOrZero,
  },
};

const newIndexes = [
  ['ordersByCode', 'orders', ['code', 'createdAt', 'id']],
  ['watchedAssignments', 'orders', ['statusChangedAt'], sql`status = 'assigned' and "untakenLogged" = 0`],
  [
    'watchedPromises',
    'orders',
    ['promisedAt'],
    sql`"endedAt" is null and "promisedAt" != "overdueLoggedFor"`,
  ],
  [
    'activeOrders',
    'orders',
    ['acceptedAt', 'courierId', 'silenceLoggedFor', 'id'],
    sql`"endedAt" is null and "acceptedAt" is not null`,
  ],
];

/** Format 3 logged `untaken` once for an order, and only for an offer. */
async function watchAgain(db) {
  await sql`update orders set "untakenLogged" = 0
    where "endedAt" is null and (status = 'assigned' or "heldBack" = 1)`.execute(db);
}

/** A courier's newest step is news of them too, and some have sent no position. */
async function fillHeardAt(db) {
  const newestStepAt = sql`(select max("statusChangedAt") from orders
    where "courierId" = couriers.id and "endedAt" is null and "acceptedAt" is not null)`;
  await sql`update couriers set "heardAt" = ${newestStepAt}
    where ${newestStepAt} > coalesce("heardAt", 0)`.execute(db);
}

export async function up(db) {
  await extendSchema(db, { newTables: {}, newColumns, newIndexes });
  await watchAgain(db);
  await fillHeardAt(db);
}
