import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { correctionDismissed, orderCorrected, ownershipNoted, ownershipSeen } from '../state/notices.js';
import { selectSupersededKeys } from '../state/noticeSelectors.js';
import {
  cancellationDismissed,
  goneReasonOf,
  isNews,
  orderReceived,
  orderRewound,
  orderWent,
  withKnownFigures,
} from '../state/orders.js';
import { selectStoredFirst } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { removeOrder, storeOrder } from '../storage/orderCopies.js';
import { correctionBetween } from './corrections.js';
import { noteSetback, rememberTerms } from './setbacks.js';

/** Notes that an order is no longer the courier's to see. */
export const loseOrder = (orderId, version, cause) =>
  accountThunk(async ({ dispatch, getState, services }) => {
    const { status = 'available', code } = getState().orders.byId[orderId] ?? {};
    // An assignee can always read an order that is still theirs, cancelled or not.
    const reason = goneReasonOf(status === 'assigned' ? 'reassigned' : cause);
    const isOutOfReach = cause === 'not_found';
    if (reason === 'cancelled') dispatch(rememberTerms(orderId));
    dispatch(orderWent({ orderId, version, reason, isOutOfReach, at: services.clock.monotonic() }));
    if (status === 'available' || getState().orders.byId[orderId]) return;
    dispatch(ownershipNoted({ orderId, code, kind: reason }));
    dispatch(correctionDismissed(orderId));
    await dispatch(tidyRecords());
  });

/** Stored, so that later news of a replaced order, such as its settled pay, brings no notice back. */
async function dismissSuperseded({ account, clock, dispatch, getState, services }) {
  for (const key of selectSupersededKeys(getState())) {
    dispatch(cancellationDismissed(key));
    await account.records.put('dismissed', key, clock.now()).catch(services.crashReports.record);
  }
}

async function keepOwnCopy(scope, copy) {
  const { account, dispatch, getState, services } = scope;
  const known = getState().orders.byId[copy.id];
  const order = withKnownFigures(copy, known);
  const { entries, correction: standing } = selectStoredFirst(getState(), order.id);
  const correction = known && correctionBetween(known, order, standing);
  const storedFirst = { entries, correction: correction ?? standing };
  await storeOrder(account.records, order, storedFirst).catch(services.crashReports.record);

  dispatch(orderReceived(order));
  if (correction) dispatch(orderCorrected(correction));
  if (order.status !== 'assigned') {
    dispatch(ownershipSeen(order.id));
  } else if (known?.status !== 'assigned') {
    dispatch(ownershipNoted({ orderId: order.id, code: order.code, kind: 'assigned' }));
  }
  await dismissSuperseded(scope);
}

function receiveOffer({ dispatch, getState }, offer) {
  if (!selectPresenceOn(getState())) return;
  dispatch(orderReceived(offer));
  // An offer that has opened again is no longer "no longer available".
  const { orders, notices } = getState();
  if (orders.byId[offer.id]?.status === 'available' && notices.ownership[offer.id]?.kind === 'unavailable') {
    dispatch(ownershipSeen(offer.id));
  }
}

/** Takes in a copy from any source. The courier's own orders go to disk first; offers never do. */
export const receiveOrder = (order) =>
  accountThunk(async (scope) => {
    const { account, dispatch, getState, inDiskQueue } = scope;
    const isNew = () => isNews(getState().orders, order);
    dispatch(noteSetback(order));
    if (order.replacedBy) dispatch(rememberTerms(order.id));
    if (order.status === 'available') {
      receiveOffer(scope, order);
    } else if (order.courierId !== account.courierId) {
      await dispatch(loseOrder(order.id, order.version, order.status));
    } else if (isNew()) {
      await inDiskQueue(() => (isNew() ? keepOwnCopy(scope, order) : dispatch(orderReceived(order))));
      dispatch(tidyRecords());
    } else {
      // It may still bring newer distances.
      dispatch(orderReceived(order));
    }
  });

/** Takes in a copy whatever its version. */
export const rewindOrder = (order) =>
  accountThunk(({ account, dispatch, getState, inDiskQueue, services }) =>
    inDiskQueue(async () => {
      const storedFirst = selectStoredFirst(getState(), order.id);
      await removeOrder(account.records, order.id)
        .then(() => storeOrder(account.records, order, storedFirst))
        .catch(services.crashReports.record);
      dispatch(orderRewound(order));
    }),
  );
