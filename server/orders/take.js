import { confirmableAt, guestPoint, isAtOrderLimit, isPinMoved, isTakeable } from '../../rules/index.js';
import { conflict, notFound, toIso, toMinorUnits } from '../common/index.js';
import { lockCourier, positionOf } from '../couriers/couriers.js';
import { openPresenceOf } from '../couriers/presencePeriods.js';
import { lockOrder } from './changes.js';
import { withOwnFigures } from './open.js';
import { placedByPhone, storeNews } from './phoneNews.js';
import { countActiveOrders } from './queries.js';
import { storeStep } from './steps.js';
import { viewOrderAsCourier } from './views.js';
import { isNear, isOffered, viewIfVisible } from './visibility.js';

async function refusalOfTake(tx, courier, order, seen) {
  if (order.status === 'available' && !isOffered(order, tx.now)) throw notFound('order');
  if (order.status === 'cancelled') return 'cancelled';
  if (order.courierId !== null && order.courierId !== courier.id) return 'already_taken';
  // The winner is repeating a call whose reply was lost.
  if (!isTakeable(order.status)) return null;
  if (order.status === 'assigned' && tx.now < confirmableAt({ readyAt: toIso(order.readyAt) }))
    return 'too_early';
  if (!openPresenceOf(courier, tx.now)) return 'presence_off';
  if (order.status === 'available' && positionOf(courier) && !isNear(tx.settings, courier, order)) {
    throw notFound('order');
  }
  if (seen.payout && order.payout < toMinorUnits(seen.payout, order.currency, 'payout')) return 'pay_cut';
  if (seen.pin && isPinMoved(seen.pin, guestPoint(order))) return 'door_moved';
  return isAtOrderLimit(await countActiveOrders(tx.db, courier.id)) ? 'order_limit' : null;
}

/** Takes an available order, or confirms an assigned one. `payout` and `pin` are what the courier saw. */
export async function takeOrder(service, session, orderId, { position, nextOrderId, payout, pin }) {
  const { courierId } = session;
  const view = await service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const order = await lockOrder(tx, orderId);
    const caller = placedByPhone(tx, courier, session, position);
    const refusal = await refusalOfTake(tx, caller, order, { payout, pin });
    if (refusal) throw conflict(refusal, { order: await viewIfVisible(tx, caller, order) });

    const isRepeat = !isTakeable(order.status);
    const acceptance = { status: 'accepted', outcome: 'advance', courierId, position };
    const held = isRepeat ? order : await storeStep(tx, order, [], acceptance);
    await storeNews(tx, courier, session, isRepeat ? { position } : { isTap: true, position, nextOrderId });
    return viewOrderAsCourier(tx.db, held, courierId);
  });
  return withOwnFigures(service, courierId, view);
}
