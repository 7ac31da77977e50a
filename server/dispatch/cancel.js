import { isOver } from '../../rules/index.js';
import { conflict } from '../common/errors.js';
import { lockOrder, reviseOrder, withdrawOffer } from '../orders/changes.js';
import { viewOrderAsDispatch } from '../orders/views.js';

async function cancel(tx, order) {
  const cancelled = await reviseOrder(tx, order, { status: 'cancelled', endedAt: tx.now });
  if (order.status === 'available') withdrawOffer(tx, cancelled, 'cancelled');
  else tx.emit({ type: 'orderCancelled', orderId: order.id, courierId: order.courierId });
  return cancelled;
}

/** Cancels an order at any point before it is delivered. A repeat changes nothing. */
export const cancelOrder = (service, orderId) =>
  service.transact(async (tx) => {
    const found = await lockOrder(tx, orderId);
    const order = await viewOrderAsDispatch(tx.db, isOver(found.status) ? found : await cancel(tx, found));
    if (order.status === 'delivered') {
      throw conflict('wrong_step', { message: "A delivered order can't be cancelled", order });
    }
    return order;
  });
