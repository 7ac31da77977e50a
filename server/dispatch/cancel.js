import { lockOrder, reviseOrder } from '../orders/changes.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { refusalAsOver } from './refusals.js';

/** Cancels an order at any point before it is delivered. A repeat changes nothing. */
export const cancelOrder = (service, orderId) =>
  service.transact(async (tx) => {
    let order = await lockOrder(tx, orderId);
    if (order.replacedBy || order.status === 'delivered') throw await refusalAsOver(tx, order, 'cancelled');
    if (order.endedAt === null)
      order = await reviseOrder(tx, order, { status: 'cancelled', endedAt: tx.now });
    return viewOrderAsDispatch(tx.db, order);
  });
