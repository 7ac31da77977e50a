import { max } from 'd3-array';
import { sql } from 'kysely';
import { lockCourier } from '../couriers/couriers.js';
import { disownLaterTaps, findDutyPhoneAt } from '../couriers/dutyPhone.js';
import { hasActiveOrder } from '../couriers/ordersInHand.js';
import { forgetPositionOffDuty } from '../couriers/position.js';
import { presenceBetween } from '../couriers/presencePeriods.js';
import { selectWhere, updateRow } from '../db/rows.js';
import { readActiveOrders, readEvents } from '../orders/queries.js';
import { closePresence, describeLastPresence } from './presence.js';

/** The orders that the courier took and held past the time `at`, and their own taps on them. */
async function readWorkAfter(db, courierId, at) {
  const active = await readActiveOrders(db, courierId);
  const ended = await selectWhere(db, 'orders', { courierId })
    .where('endedAt', '>', at)
    .where('acceptedAt', 'is not', null)
    .execute();
  const orders = [...active, ...ended];
  const steps = await readEvents(db, orders);
  const taps = steps
    .filter((step) => step.courierId === courierId && !step.byDispatch)
    // A step's `at` may have been moved up to the step before it, and then says nothing of the tap.
    .map((step) => ({ ...step, at: Math.min(step.tappedAt, step.receivedAt) }));
  return { orders, taps };
}

function workedOnAfter(presence, { taps }, at) {
  const presenceEnd = presence.endedAt ?? Infinity;
  return presence.renewedAt > at || taps.some((tap) => tap.at > at && tap.at <= presenceEnd);
}

/** When the last of the orders in hand at the time `at` was over for the courier. Infinity if one still isn't. */
function handsFreeAt({ orders, taps }, at) {
  function endOf(order) {
    const delivery = taps.find((tap) => tap.orderId === order.id && tap.status === 'delivered');
    return order.endedAt === null ? Infinity : Math.min(order.endedAt, delivery?.at ?? Infinity);
  }
  const inHand = orders.filter(({ acceptedAt }) => acceptedAt <= at);
  return max([at, ...inHand.map(endOf)]);
}

/**
 * What a sign-out at the time `at` does to the locked courier's presence. `isSignedOut(dutyPhone)` says whether it
 * was the duty phone's. One made offline arrives late, so a session that has been closed since is cut back.
 */
export async function leaveDuty(tx, courier, at, isSignedOut = () => true) {
  const dutyPhone = await findDutyPhoneAt(tx.db, courier, at);
  if (dutyPhone.tokenHash !== null && !isSignedOut(dutyPhone)) return;

  const sessions = await presenceBetween(tx.db, courier, { start: at, end: at, now: tx.now });
  const presence = sessions.find(({ endedAt }) => (endedAt ?? Infinity) > at);
  if (!presence) return;
  const work = await readWorkAfter(tx.db, courier.id, presence.startedAt);
  if (workedOnAfter(presence, work, at)) return;

  const leftAt = handsFreeAt(work, at);
  const wasReplacedFirst = dutyPhone.replacedAt !== null && dutyPhone.replacedAt <= leftAt;
  if (wasReplacedFirst) return;

  if (presence.id !== courier.presenceId) {
    await updateRow(tx.db, 'presenceSessions', presence.id, { endedAt: Math.min(leftAt, presence.endedAt) });
  } else if (leftAt === Infinity) {
    // endFinishedDuties takes it from here.
    const dutySignedOutAt = Math.min(at, courier.dutySignedOutAt ?? at);
    await updateRow(tx.db, 'couriers', courier.id, { dutySignedOutAt });
  } else {
    await closePresence(tx, courier, leftAt);
  }
}

/**
 * The same for the sign-out of an earlier session that can no longer send it. Without its `tokenHash`, it is
 * taken for the duty phone's unless that was heard from afterwards.
 */
export const leaveDutyLate = (service, courierId, { signedOutAt, tokenHash }) =>
  service.transactFor(courierId, async (tx) => {
    const at = Math.min(signedOutAt, tx.now);
    const isSignedOut = (phone) => (tokenHash ? phone.tokenHash === tokenHash : phone.heardAt <= at);
    const locked = await lockCourier(tx, courierId);
    const courier = tokenHash ? await disownLaterTaps(tx, locked, tokenHash, at) : locked;
    await leaveDuty(tx, courier, at, isSignedOut);
    return describeLastPresence(tx, courierId);
  });

// Written out as in the partial index finishingCouriers, so that a database can match it.
const IS_FINISHING = sql`("dutySignedOutAt" is not null or ("presenceId" is null and lat is not null))`;
const HAS_NO_ACTIVE_ORDER = sql`not exists (
  select 1 from orders where "courierId" = couriers.id and "endedAt" is null and "acceptedAt" is not null)`;

/**
 * Ends the duty of couriers whom only an order kept on it, once that is over: the presence of one who has
 * signed out, and the position of one with presence off.
 */
export async function endFinishedDuties(service) {
  const finished = await service.db
    .selectFrom('couriers')
    .select('id')
    .where(IS_FINISHING)
    .where(HAS_NO_ACTIVE_ORDER)
    .limit(500)
    .execute();
  for (const { id } of finished) await service.transactFor(id, (tx) => endFinishedDuty(tx, id));
}

async function endFinishedDuty(tx, courierId) {
  const courier = await lockCourier(tx, courierId);
  await forgetPositionOffDuty(tx, courier);
  if (courier.dutySignedOutAt === null || (await hasActiveOrder(tx.db, courierId))) return;
  await updateRow(tx.db, 'couriers', courierId, { dutySignedOutAt: null });
  await leaveDuty(tx, courier, courier.dutySignedOutAt);
}
