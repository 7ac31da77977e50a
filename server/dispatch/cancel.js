import { isOver } from '../../rules/index.js';
import { lockOrder, reviseOrder, withdrawOffer } from '../orders/changes.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { refusalAsOver } from './refusals.js';

/** Cancels a locked order that isn't over, and makes `changes` in the same version. */
export async function cancel(tx, order, changes) {
  const cancelled = await reviseOrder(tx, order, { ...changes, status: 'cancelled', endedAt: tx.now });
  if (order.status === 'available') withdrawOffer(tx, cancelled, 'cancelled');
  return cancelled;
}

/** Cancels an order at any point before it is delivered. A repeat changes nothing. */
export const cancelOrder = (service, orderId) =>
  service.transact(async (tx) => {
    const found = await lockOrder(tx, orderId);
    if (found.replacedBy || found.status === 'delivered') throw await refusalAsOver(tx, found, 'cancelled');
    return viewOrderAsDispatch(tx.db, isOver(found.status) ? found : await cancel(tx, found));
  });
