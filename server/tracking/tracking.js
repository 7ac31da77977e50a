import { handoverAt, isActive, planTrip } from '../../rules/index.js';
import { notFound } from '../common/errors.js';
import { DAY, toIso } from '../common/time.js';
import { positionOf } from '../couriers/couriers.js';
import { findRow } from '../db/rows.js';
import { readActiveOrders, readEvents } from '../orders/queries.js';
import { advancesOf, deadlineOf, toCourierOrder } from '../orders/views.js';

/** The order that a guest's token opens, until a day after it ends. */
export async function findTrackedOrder({ db, clock }, token) {
  const order = await db
    .selectFrom('orders')
    .selectAll()
    .where('trackingToken', '=', token)
    .executeTakeFirst();
  if (!order || (order.endedAt !== null && clock.now() >= order.endedAt + DAY))
    throw notFound('tracking link');
  return order;
}

async function readProgress({ db, clock }, order) {
  if (!isActive(order.status)) {
    return { events: await readEvents(db, [order]), etaAt: null, updatedAt: order.statusChangedAt };
  }
  const courier = await findRow(db, 'couriers', order.courierId);
  const others = (await readActiveOrders(db, courier.id)).filter(({ id }) => id !== order.id);
  // Every guest of one courier must be given the same plan, so ties are broken alike.
  const held = [order, ...others].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  const events = await readEvents(db, held);
  const orders = held.map((each) => toCourierOrder(each, { events }));
  const plan = planTrip({ from: positionOf(courier), now: clock.now(), orders });
  return {
    events,
    etaAt: handoverAt(plan, order.id),
    updatedAt: Math.max(order.statusChangedAt, courier.positionAt),
  };
}

/** What a guest may know: no address, note, pay or courier position. */
export async function describeTracking(service, order) {
  const { events, etaAt, updatedAt } = await readProgress(service, order);
  const cancellation = order.status === 'cancelled' ? [{ status: 'cancelled', at: order.endedAt }] : [];
  return {
    code: order.code,
    status: order.status,
    version: order.version,
    venueName: order.venueName,
    etaAt: toIso(etaAt),
    late: etaAt !== null && etaAt > deadlineOf(order),
    updatedAt: toIso(updatedAt),
    history: [...advancesOf(order, events), ...cancellation].map(({ status, at }) => ({
      status,
      at: toIso(at),
    })),
  };
}

export const readTracking = async (service, token) =>
  describeTracking(service, await findTrackedOrder(service, token));
