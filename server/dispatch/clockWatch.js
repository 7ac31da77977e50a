import { sql } from 'kysely';
import pLimit from 'p-limit';
import { LIMITS, repeat } from '../common/index.js';
import { lockOrder } from '../orders/changes.js';
import { checkAlarms } from './alarms.js';

/** Alarms read every order in hand, and a second's delay costs them nothing. */
const OFFER_CHECKS_PER_ALARM_CHECK = 5;

/** Logs the opening of each held-back order whose time has come. Locking it does that. */
export async function checkOffers(service) {
  const due = await service.db
    .selectFrom('orders')
    .select('id')
    // Literals, so that the partial index serves.
    .where('status', '=', sql.lit('available'))
    .where('heldBack', '=', sql.lit(1))
    .where('offerAt', '<=', service.clock.now())
    .orderBy('offerAt')
    .limit(LIMITS.ordersPerCheck)
    .execute();
  await pLimit(LIMITS.ordersChecking).map(due, ({ id }) => service.transact((tx) => lockOrder(tx, id)));
}

/** Logs the events that the clock alone brings. Every process does this. Gives `stop()`. */
export function watchClock(service) {
  let checks = 0;
  let failing = false;

  async function check() {
    checks += 1;
    await checkOffers(service);
    if (checks % OFFER_CHECKS_PER_ALARM_CHECK === 0) await checkAlarms(service);
    failing = false;
  }

  function warnOnce(err) {
    if (!failing) service.log.warn({ err }, 'offers and alarms could not be checked');
    failing = true;
  }

  return repeat(check, service.settings.offerCheckMs, warnOnce);
}
