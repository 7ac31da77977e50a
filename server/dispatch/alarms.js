// The events that tell dispatch of trouble. Each is found among the unfinished orders by a partial index, which
// is why the queries use literals. It is then judged again under the order's lock, since another process may be
// quicker, and marked on the order in the transaction that logs it.
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { isActive, isOver } from '../../rules/index.js';
import { LIMITS, LONG_SILENCE_MS } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { isStranded, STRANDED_AFTER_MS, strandedAt } from '../orders/stranded.js';

const selectOrders = (db) =>
  db.selectFrom('orders').select(['orders.id', 'orders.courierId']).limit(LIMITS.ordersPerCheck);

const findStranded = (status, waitingSince) => (db, now) =>
  selectOrders(db)
    .where('status', '=', sql.lit(status))
    .where('untakenLogged', '=', sql.lit(0))
    .where(waitingSince, '<=', now - STRANDED_AFTER_MS)
    .where((eb) => eb('readyAt', 'is', null).or('readyAt', '<=', now))
    .orderBy(waitingSince);

async function logUntaken(tx, { id }) {
  const order = await lockOrder(tx, id);
  if (order.untakenLogged || !isStranded(order, tx.now)) return;
  await reviseOrder(tx, order, { untakenLogged: 1 }, { type: 'untaken', at: strandedAt(order) });
}

const findSilent = (db, now) =>
  selectOrders(db)
    .innerJoin('couriers', 'couriers.id', 'orders.courierId')
    .where('endedAt', 'is', null)
    // Taking an order is news, so one taken since can't be silent.
    .where('acceptedAt', '<=', now - LONG_SILENCE_MS)
    .where('heardAt', '<=', now - LONG_SILENCE_MS)
    .whereRef('heardAt', '!=', 'silenceLoggedFor')
    .orderBy('acceptedAt');

async function logNoNews(tx, { id, courierId }) {
  const { heardAt } = await lockCourier(tx, courierId);
  const order = await lockOrder(tx, id);
  const at = heardAt + LONG_SILENCE_MS;
  if (!isActive(order.status) || at > tx.now || order.silenceLoggedFor === heardAt) return;
  await reviseOrder(tx, order, { silenceLoggedFor: heardAt }, { type: 'no_news', at });
}

const findOverdue = (db, now) =>
  selectOrders(db)
    .where('endedAt', 'is', null)
    .whereRef('promisedAt', '!=', 'overdueLoggedFor')
    .where('promisedAt', '<', now)
    .where((eb) => eb('firstTriedAt', 'is', null).or('firstTriedAt', '>', eb.ref('promisedAt')))
    .orderBy('promisedAt');

async function logOverdue(tx, { id }) {
  const order = await lockOrder(tx, id);
  const { promisedAt, firstTriedAt } = order;
  const isMissed = promisedAt !== null && (firstTriedAt ?? tx.now) > promisedAt;
  if (isOver(order.status) || !isMissed || order.overdueLoggedFor === promisedAt) return;
  await reviseOrder(tx, order, { overdueLoggedFor: promisedAt }, { type: 'overdue', at: promisedAt });
}

/** `find(db, now)` is the query for the orders that are due, and `log(tx, order)` logs one. */
const ALARMS = [
  { find: findStranded('available', 'offerAt'), log: logUntaken },
  { find: findStranded('assigned', 'statusChangedAt'), log: logUntaken },
  { find: findSilent, log: logNoNews },
  { find: findOverdue, log: logOverdue },
];

export async function checkAlarms(service) {
  const limit = pLimit(LIMITS.ordersChecking);
  for (const { find, log } of ALARMS) {
    const due = await find(service.db, service.clock.now()).execute();
    await limit.map(due, (order) => service.transactFor(order.courierId, (tx) => log(tx, order)));
  }
}
