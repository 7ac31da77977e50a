import { EventEmitter } from 'node:events';
import { SetupError } from '../common/index.js';
import { migrate } from './migrate.js';
import { openSqlite } from './sqlite.js';

// Its driver takes a tenth of the start to load.
const openPostgres = async (...call) => (await import('./postgres.js')).openPostgres(...call);

/** Earnings add up stored amounts, which only makes sense in one currency. */
async function checkCurrency(db, currency) {
  const order = await db.selectFrom('orders').select('currency').limit(1).executeTakeFirst();
  if (order && order.currency !== currency) {
    throw new SetupError(`CURRENCY is ${currency}, but this database holds orders in ${order.currency}.`);
  }
}

/**
 * Opens and migrates the database that the settings name.
 *
 * `transact((trx, events) => …)` runs a transaction. Whatever it pushes onto `events` is emitted by
 * `committed`, under its `type`, in every server process once the transaction has committed.
 */
export async function openDatabase({ databaseUrl, dataDir, currency }) {
  const committed = new EventEmitter();
  const deliver = (event) => committed.emit(event.type, event);
  let database;
  try {
    database = databaseUrl ? await openPostgres(databaseUrl, deliver) : openSqlite(dataDir, deliver);
    await migrate(database.db);
    await checkCurrency(database.db, currency);
    return { ...database, committed };
  } catch (error) {
    await database?.close();
    if (error instanceof SetupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new SetupError(`Can't open the database ${place}: ${error.message || error.code}`);
  }
}
