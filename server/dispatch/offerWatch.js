import { sql } from 'kysely';
import pLimit from 'p-limit';
import { MINUTE, repeat } from '../common/index.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';

const UNTAKEN_AFTER_MS = 10 * MINUTE;
// A rush of offers must leave room for couriers' calls.
const ORDERS_PER_CHECK = 200;
const ORDERS_AT_ONCE = 4;

// Literals, so that the partial indexes serve.
const selectAvailable = (db) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', sql.lit('available'))
    .orderBy('offerAt')
    .limit(ORDERS_PER_CHECK);

const readDue = (db, now) =>
  selectAvailable(db).where('heldBack', '=', sql.lit(1)).where('offerAt', '<=', now).execute();

const readUntaken = (db, now) =>
  selectAvailable(db)
    .where('untakenLogged', '=', sql.lit(0))
    .where('offerAt', '<=', now - UNTAKEN_AFTER_MS)
    .where((eb) => eb('readyAt', 'is', null).or('readyAt', '<=', now))
    .execute();

/** Locking logs the opening. The row is judged again under the lock, since another process may be quicker. */
async function logWhatIsDue(tx, orderId) {
  const order = await lockOrder(tx, orderId);
  if (order.status !== 'available' || order.untakenLogged) return;
  const untakenAt = Math.max(order.offerAt + UNTAKEN_AFTER_MS, order.readyAt ?? 0);
  if (untakenAt > tx.now) return;
  await reviseOrder(tx, order, { untakenLogged: 1 }, { type: 'untaken', at: untakenAt });
}

export async function checkOffers(service) {
  const now = service.clock.now();
  const due = await readDue(service.db, now);
  const untaken = await readUntaken(service.db, now);
  const limit = pLimit(ORDERS_AT_ONCE);
  await limit.map([...due, ...untaken], ({ id }) => service.transact((tx) => logWhatIsDue(tx, id)));
}

/** Logs `offered` and `untaken` as they fall due. Every process does this. Gives `stop()`. */
export function watchOffers(service, log) {
  let failing = false;

  async function check() {
    await checkOffers(service);
    failing = false;
  }

  function warnOnce(err) {
    if (!failing) log.warn({ err }, 'offers could not be checked');
    failing = true;
  }

  return repeat(check, service.settings.offerCheckMs, warnOnce);
}
