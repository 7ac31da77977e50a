import { isOver } from '@courier-delivery/rules';
import { accountThunk } from '../accountThunk.js';
import { loseOrder, receiveOrder } from './receive.js';
import { selectOwnCopies } from './selectors.js';

/** Asks what became of one order. Resolves to whether the server answered. */
export const lookUpOrder = (orderId) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    const versionBefore = getState().orders.byId[orderId]?.version ?? -1;
    const reply = await call({ url: `/orders/${orderId}` });
    if (reply.kind === 'ok') await dispatch(receiveOrder(reply.data));
    else if (reply.code === 'not_found') await dispatch(loseOrder(orderId, versionBefore, 'unavailable'));
    else return false;
    return true;
  });

/** Resolves to whether the server answered everything. A held order that isn't listed is looked up. */
export const refreshHeldOrders = () =>
  accountThunk(async ({ call, dispatch, getState }) => {
    const reply = await call({ url: '/orders', params: { scope: 'assigned' } });
    if (reply.kind !== 'ok') return false;
    await Promise.all(reply.data.map((order) => dispatch(receiveOrder(order))));

    const missing = selectOwnCopies(getState()).filter(
      (order) => !isOver(order.status) && !reply.data.some((listed) => listed.id === order.id),
    );
    const answers = await Promise.all(missing.map((order) => dispatch(lookUpOrder(order.id))));
    return answers.every(Boolean);
  });
