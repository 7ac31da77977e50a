import { isActive } from '../../rules/index.js';
import { presenceBetween } from '../couriers/presencePeriods.js';
import { updateRow } from '../db/rows.js';
import { closePresence } from './presence.js';

/** A time that was moved up to the step before it says nothing of when the courier tapped. */
const isOwnTap = ({ byDispatch, clamped, at, receivedAt }) => !byDispatch && !(clamped && at < receivedAt);

/** Whether the courier went on working in a presence session after the time `at`, or has yet to finish. */
async function workedOn(db, { courierId, startedAt, renewedAt, endedAt }, at) {
  const stepsOfOrders = (...ending) =>
    db
      .selectFrom('orders')
      .innerJoin('statusEvents', 'statusEvents.orderId', 'orders.id')
      .selectAll('statusEvents')
      .select('orders.status as orderStatus')
      .where('orders.courierId', '=', courierId)
      .where('orders.endedAt', ...ending)
      .execute();
  if (renewedAt > at) return true;
  return [...(await stepsOfOrders('is', null)), ...(await stepsOfOrders('>=', startedAt))]
    .filter((step) => step.courierId === courierId && step.at <= (endedAt ?? Infinity))
    .some((step) => isActive(step.orderStatus) || (step.at > at && isOwnTap(step)));
}

/**
 * What signing out at the time `at` does to the locked courier's presence. A sign-out made offline arrives
 * late, so the session that it ends may have been closed since, and is then cut back.
 */
export async function leaveDuty(tx, courier, at) {
  const sessions = await presenceBetween(tx.db, courier, { start: at, end: at, now: tx.now });
  const session = sessions.find(({ endedAt }) => (endedAt ?? Infinity) > at);
  if (!session || (await workedOn(tx.db, session, at))) return;
  if (session.id === courier.presenceId) await closePresence(tx, courier, at);
  else await updateRow(tx.db, 'presenceSessions', session.id, { endedAt: at });
}
