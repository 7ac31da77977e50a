import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { goneReasonOf, isNews, orderReceived, orderRewound, orderWent } from '../state/orders.js';
import { selectEntries } from '../state/outbox.js';
import { selectPresenceOn } from '../state/session.js';
import { removeOrder, storeOrder } from '../storage/orderCopies.js';

/** Notes that an order is no longer the courier's to see. */
export const loseOrder = (orderId, version, cause) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const wasStored = (getState().orders.byId[orderId]?.status ?? 'available') !== 'available';
    dispatch(orderWent({ orderId, version, reason: goneReasonOf(cause), at: services.clock.monotonic() }));
    if (wasStored) await dispatch(tidyRecords());
  });

/** Takes in a copy from any source. The courier's own orders go to disk first; offers never do. */
export const receiveOrder = (order) =>
  accountThunk(async ({ account, dispatch, getState, inTurn, services }) => {
    if (order.status === 'available') {
      if (selectPresenceOn(getState())) dispatch(orderReceived(order));
    } else if (order.courierId !== account.courierId) {
      await dispatch(loseOrder(order.id, order.version, order.status));
    } else if (isNews(getState().orders, order)) {
      await inTurn(async () => {
        if (!isNews(getState().orders, order)) return;
        await storeOrder(account.records, order, selectEntries(getState(), order.id)).catch(
          services.crashReports.record,
        );
        dispatch(orderReceived(order));
      });
      dispatch(tidyRecords());
    }
  });

/** Takes in a copy whatever its version. */
export const rewindOrder = (order) =>
  accountThunk(({ account, dispatch, getState, inTurn, services }) =>
    inTurn(async () => {
      const entries = selectEntries(getState(), order.id);
      await removeOrder(account.records, order.id)
        .then(() => storeOrder(account.records, order, entries))
        .catch(services.crashReports.record);
      dispatch(orderRewound(order));
    }),
  );
