import { isTakeable } from '../../rules/index.js';
import { conflict, invalid } from '../common/errors.js';
import { lockCourier } from '../couriers/couriers.js';
import { orNotFound } from '../db/rows.js';
import { lockOrder, reviseOrder, withdrawOffer } from '../orders/changes.js';
import { viewOrderAsDispatch } from '../orders/views.js';

export async function lockAssignee(tx, courierId) {
  const courier = orNotFound(await lockCourier(tx, courierId), 'courier');
  if (!courier.active) throw invalid('courierId', 'that courier is not active');
}

async function handOver(tx, order, courierId) {
  const assigned = await reviseOrder(tx, order, { status: 'assigned', courierId });
  if (order.status === 'available') {
    withdrawOffer(tx, assigned, 'assigned');
  } else {
    const former = { orderId: order.id, courierId: order.courierId };
    await tx.db.insertInto('formerAssignees').values(former).execute();
    tx.emit({ type: 'orderReassigned', ...former, version: assigned.version });
  }
  return assigned;
}

/** Gives an order to a courier, at any time until someone has accepted it. A repeat changes nothing. */
export const assignOrder = (service, orderId, { courierId }) =>
  service.transactFor(courierId, async (tx) => {
    await lockAssignee(tx, courierId);
    const order = await lockOrder(tx, orderId);
    const present = await viewOrderAsDispatch(tx.db, order);
    if (order.status === 'cancelled') throw conflict('cancelled', { order: present });
    if (order.courierId === courierId) return present;
    if (!isTakeable(order.status)) {
      throw conflict('already_taken', {
        message: 'Order already taken. Reissue it to give it to another courier',
        order: present,
      });
    }
    return viewOrderAsDispatch(tx.db, await handOver(tx, order, courierId));
  });
