import { isAtOrderLimit, isTakeable } from '../../rules/index.js';
import { conflict, notFound } from '../common/index.js';
import { lockCourier, positionOf } from '../couriers/couriers.js';
import { openPresenceOf } from '../couriers/presencePeriods.js';
import { lockOrder } from './changes.js';
import { withOwnFigures } from './open.js';
import { countActiveOrders } from './queries.js';
import { storeStep } from './steps.js';
import { viewOrderAsCourier } from './views.js';
import { isNear, viewIfVisible } from './visibility.js';

async function refusalOfTake(tx, courier, order) {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.courierId !== null && order.courierId !== courier.id) return 'already_taken';
  // The winner is repeating a call whose reply was lost.
  if (!isTakeable(order.status)) return null;
  if (!openPresenceOf(courier, tx.now)) return 'presence_off';
  if (order.status === 'available' && positionOf(courier) && !isNear(tx.settings, courier, order)) {
    throw notFound('order');
  }
  return isAtOrderLimit(await countActiveOrders(tx.db, courier.id)) ? 'order_limit' : null;
}

/** Takes an available order, or confirms an assigned one. */
export async function takeOrder(service, courierId, orderId, position) {
  const view = await service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId, position);
    const order = await lockOrder(tx, orderId);
    const refusal = await refusalOfTake(tx, courier, order);
    if (refusal) throw conflict(refusal, { order: await viewIfVisible(tx, courier, order) });
    const acceptance = { status: 'accepted', outcome: 'advance', courierId, position };
    const held = isTakeable(order.status) ? await storeStep(tx, order, [], acceptance) : order;
    return viewOrderAsCourier(tx.db, held, courierId);
  });
  return withOwnFigures(service, courierId, view);
}
