import { LIMITS } from '../common/index.js';
import { lockCourier, positionOf } from '../couriers/couriers.js';
import { findRow, readWhere } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readActiveOrders } from './queries.js';
import { outlineOf, viewOrderAsCourier } from './views.js';
import { findVisibleOrder } from './visibility.js';

/** The view with its distances for this courier. It waits for the map, so it is never called in a transaction. */
export async function withOwnFigures(service, courierId, view) {
  const position = positionOf(await findRow(service.db, 'couriers', courierId));
  const inHand = (await readActiveOrders(service.db, courierId)).map(outlineOf);
  const [measured] = await withFigures(service, { position, inHand }, [view]);
  return measured;
}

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
export async function openOrder(service, courierId, orderId) {
  const order = await findVisibleOrder(service, courierId, orderId);
  const plain = await viewOrderAsCourier(service.db, order, courierId);
  const view = await withOwnFigures(service, courierId, plain);
  const named = order.status === 'available' && (await mayNameGuest(service, courierId, orderId));
  return named ? { ...view, guestLabel: order.guestLabel, guestNote: order.guestNote } : view;
}
