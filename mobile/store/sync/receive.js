import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { orderCorrected, ownershipNoted, ownershipSeen } from '../state/notices.js';
import {
  goneReasonOf,
  isNews,
  orderReceived,
  orderRewound,
  orderWent,
  withKnownFigures,
} from '../state/orders.js';
import { selectCompanions } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { removeOrder, storeOrder } from '../storage/orderCopies.js';
import { correctionBetween } from './corrections.js';

/** Notes that an order is no longer the courier's to see. */
export const loseOrder = (orderId, version, cause) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const { status = 'available', code } = getState().orders.byId[orderId] ?? {};
    // An assignee can always read an order that is still theirs, cancelled or not.
    const reason = goneReasonOf(status === 'assigned' ? 'reassigned' : cause);
    dispatch(orderWent({ orderId, version, reason, at: services.clock.monotonic() }));
    if (status === 'available' || getState().orders.byId[orderId]) return;
    dispatch(ownershipNoted({ orderId, code, kind: reason }));
    await dispatch(tidyRecords());
  });

async function keepOwnCopy({ account, dispatch, getState, services }, copy) {
  const known = getState().orders.byId[copy.id];
  const order = withKnownFigures(copy, known);
  const { entries, correction: standing } = selectCompanions(getState(), order.id);
  const correction = known && correctionBetween(known, order, standing);
  const companions = { entries, correction: correction ?? standing };
  await storeOrder(account.records, order, companions).catch(services.crashReports.record);
  dispatch(orderReceived(order));
  if (correction) dispatch(orderCorrected(correction));
  if (order.status !== 'assigned') dispatch(ownershipSeen(order.id));
  else if (known?.status !== 'assigned')
    dispatch(ownershipNoted({ orderId: order.id, code: order.code, kind: 'assigned' }));
}

/** Takes in a copy from any source. The courier's own orders go to disk first; offers never do. */
export const receiveOrder = (order) =>
  accountThunk(async (scope) => {
    const { account, dispatch, getState, inTurn } = scope;
    const isNew = () => isNews(getState().orders, order);
    if (order.status === 'available') {
      if (selectPresenceOn(getState())) dispatch(orderReceived(order));
    } else if (order.courierId !== account.courierId) {
      await dispatch(loseOrder(order.id, order.version, order.status));
    } else if (isNew()) {
      await inTurn(() => (isNew() ? keepOwnCopy(scope, order) : dispatch(orderReceived(order))));
      dispatch(tidyRecords());
    } else {
      // It may still bring newer distances.
      dispatch(orderReceived(order));
    }
  });

/** Takes in a copy whatever its version. */
export const rewindOrder = (order) =>
  accountThunk(({ account, dispatch, getState, inTurn, services }) =>
    inTurn(async () => {
      const companions = selectCompanions(getState(), order.id);
      await removeOrder(account.records, order.id)
        .then(() => storeOrder(account.records, order, companions))
        .catch(services.crashReports.record);
      dispatch(orderRewound(order));
    }),
  );
