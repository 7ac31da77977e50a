import { LIMITS } from '../common/index.js';
import { lockCourier, positionOf } from '../couriers/couriers.js';
import { findRow, readWhere } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readActiveOrders } from './queries.js';
import { outlineOf, viewOrderAsCourier } from './views.js';
import { findVisibleOrder } from './visibility.js';

/** The view with its distances for this courier. It waits for the map, so it is never called in a transaction. */
async function withFiguresFor(service, courier, view) {
  const inHand = (await readActiveOrders(service.db, courier.id)).map(outlineOf);
  const [measured] = await withFigures(service, { position: positionOf(courier), inHand }, [view]);
  return measured;
}

/** The same, from the courier's stored position. */
export const withOwnFigures = async (service, courierId, view) =>
  withFiguresFor(service, await findRow(service.db, 'couriers', courierId), view);

/** Counts the offer against the courier's allowance. It is kept in the database, for every process. */
const mayNameGuest = (service, courierId, orderId) =>
  service.transactFor(courierId, async (tx) => {
    const { db, now } = tx;
    await lockCourier(tx, courierId);
    await db
      .deleteFrom('openedOffers')
      .where('courierId', '=', courierId)
      .where('at', '<=', now - LIMITS.openedOffersMs)
      .execute();
    const opened = await readWhere(db, 'openedOffers', { courierId });
    if (opened.some((offer) => offer.orderId === orderId)) return true;
    if (opened.length >= LIMITS.openedOffers) return false;
    await db.insertInto('openedOffers').values({ courierId, orderId, at: now }).execute();
    return true;
  });

/** One order. This is the only call that gives an offer's guest's name and note. */
export async function openOrder(service, courier, orderId) {
  const order = await findVisibleOrder(service, courier, orderId);
  const plain = await viewOrderAsCourier(service.db, order, courier.id);
  const view = await withFiguresFor(service, courier, plain);
  const named = order.status === 'available' && (await mayNameGuest(service, courier.id, orderId));
  return named ? { ...view, guestLabel: order.guestLabel, guestNote: order.guestNote } : view;
}
