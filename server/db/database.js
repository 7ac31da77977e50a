import { EventEmitter } from 'node:events';
import { SetupError } from '../common/index.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';
import { createTransactions } from './transactions.js';

/** Earnings add up stored amounts, which only makes sense in one currency. */
async function checkCurrency(db, currency) {
  const order = await db.selectFrom('orders').select('currency').limit(1).executeTakeFirst();
  if (order && order.currency !== currency) {
    throw new SetupError(`CURRENCY is ${currency}, but this database holds orders in ${order.currency}.`);
  }
}

/**
 * Opens and migrates the database that the settings name. `committed` emits each transaction's events, under
 * their `type`, in every server process once the transaction has committed.
 */
export async function openDatabase(settings) {
  const { databaseUrl, dataDir, currency } = settings;
  const committed = new EventEmitter();
  const deliver = (event) => committed.emit(event.type, event);
  let engine;
  try {
    engine = databaseUrl ? await openPostgres(settings, deliver) : openSqlite(dataDir, deliver);
    await engine.migrate();
    await checkCurrency(engine.db, currency);
  } catch (error) {
    await engine?.close();
    if (error instanceof SetupError) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new SetupError(`Can't open the database ${place}: ${error.message || error.code}`);
  }
  const { db, transact } = createTransactions(engine);
  return { db, transact, committed, flushErased: engine.flushErased, close: engine.close };
}
