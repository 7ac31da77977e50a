import { isTakeable } from '../../rules/index.js';
import { invalid } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { orNotFound } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { refusal } from './refusals.js';

export async function lockAssignee(tx, courierId) {
  const courier = orNotFound(await lockCourier(tx, courierId), 'courier');
  if (!courier.active) throw invalid('courierId', 'that courier is not active');
}

/** Gives an order to a courier, at any time until someone has accepted it. A repeat changes nothing. */
export const assignOrder = (service, orderId, { courierId }) =>
  service.transactFor(courierId, async (tx) => {
    await lockAssignee(tx, courierId);
    const order = await lockOrder(tx, orderId);
    if (order.status === 'cancelled') throw await refusal(tx, order, 'cancelled');
    if (order.courierId === courierId) return viewOrderAsDispatch(tx.db, order);
    if (!isTakeable(order.status)) {
      throw await refusal(tx, order, 'already_taken', 'Order already taken. Reissue it to move it');
    }
    if (order.courierId) {
      await tx.db.insertInto('formerAssignees').values({ orderId, courierId: order.courierId }).execute();
    }
    const assigned = await reviseOrder(tx, order, { status: 'assigned', courierId, untakenLogged: 0 });
    return viewOrderAsDispatch(tx.db, assigned);
  });
