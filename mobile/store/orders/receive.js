import { accountThunk } from '../accountThunk.js';
import { selectEntries } from '../outbox/slice.js';
import { selectPresenceOn } from '../session/slice.js';
import { removeOrder, storeOrder } from '../storage/orderCopies.js';
import { tidyShelf } from '../storage/tidyShelf.js';
import { isNews, orderReceived, orderRewound, orderWent } from './slice.js';

/** Notes that an order is no longer the courier's to see. */
export const loseOrder = (orderId, version, reason) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const wasStored = (getState().orders.byId[orderId]?.status ?? 'available') !== 'available';
    dispatch(orderWent({ orderId, version, reason, at: services.clock.monotonic() }));
    if (wasStored) await dispatch(tidyShelf());
  });

/** Takes in a copy from any source. The courier's own orders go to disk first; offers never do. */
export const receiveOrder = (order) =>
  accountThunk(async ({ account, dispatch, getState, inTurn, services }) => {
    if (order.status === 'available') {
      if (selectPresenceOn(getState())) dispatch(orderReceived(order));
    } else if (order.courierId !== account.courierId) {
      await dispatch(
        loseOrder(order.id, order.version, order.status === 'cancelled' ? 'cancelled' : 'taken'),
      );
    } else if (isNews(getState().orders, order)) {
      await inTurn(async () => {
        if (!isNews(getState().orders, order)) return;
        await storeOrder(account.shelf, order, selectEntries(getState(), order.id)).catch(
          services.crashReports.record,
        );
        dispatch(orderReceived(order));
      });
      dispatch(tidyShelf());
    }
  });

/** Takes in a copy whatever its version. */
export const rewindOrder = (order) =>
  accountThunk(({ account, dispatch, getState, inTurn, services }) =>
    inTurn(async () => {
      const entries = selectEntries(getState(), order.id);
      await removeOrder(account.shelf, order.id)
        .then(() => storeOrder(account.shelf, order, entries))
        .catch(services.crashReports.record);
      dispatch(orderRewound(order));
    }),
  );
