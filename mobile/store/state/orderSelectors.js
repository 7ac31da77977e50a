import { hasReached, isActive, isAtOrderLimit, pickupGate } from '@courier-delivery/rules';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { listSelector } from './listSelector.js';
import { returnKey } from './orders.js';
import { selectEntries, selectWithheldSteps } from './outbox.js';
import { overlay } from './overlay.js';
import { selectPresenceOn, selectSignedIn } from './session.js';

const shown = weakMapMemoize(overlay);

/** The one way in which screens read an order. */
export function selectOrder(state, orderId) {
  const order = state.orders.byId[orderId];
  return order && shown(order, selectEntries(state, orderId));
}

/** The server's copies of the courier's own orders. */
export const selectOwnCopies = listSelector([(state) => state.orders.byId], (byId) =>
  Object.values(byId).filter((order) => order.status !== 'available'),
);

export const selectOwnOrders = listSelector([selectOwnCopies, (state) => state.outbox], (copies, outbox) =>
  copies.map((order) => shown(order, selectEntries({ outbox }, order.id))),
);

export const selectActiveOrders = listSelector([selectOwnOrders], (orders) =>
  orders.filter((order) => isActive(order.status)),
);

export const selectAssignedOrders = listSelector([selectOwnOrders], (orders) =>
  orders.filter((order) => order.status === 'assigned'),
);

const selectDismissed = (state) => state.orders.dismissed;

const selectCancelledOrders = listSelector([selectOwnOrders], (orders) =>
  orders.filter((order) => order.status === 'cancelled'),
);

/** Whoever has returned an order's goods has seen that it is cancelled. */
export const selectUnseenCancellations = listSelector(
  [selectCancelledOrders, selectDismissed],
  (orders, dismissed) => orders.filter(({ id }) => !dismissed[id] && !dismissed[returnKey(id)]),
);

/** Where a cancelled order's goods are, as far as the courier has said. */
export function goodsOf({ tapped }) {
  if (tapped.includes('delivered')) return 'handedOver';
  if (tapped.includes('picked_up')) return 'inHand';
  return tapped.includes('at_venue') ? 'atCounter' : null;
}

/** By its code, since the phone may have missed the orders in between when one is reissued more than once. */
export const isReissueOf = (order, cancelled) =>
  Boolean(order.replaces) && order.code === cancelled.code && order.status !== 'cancelled';

export const inheritsGoods = (order, cancelled) =>
  isReissueOf(order, cancelled) && order.venue.id === cancelled.venue.id;

/** The cancelled orders whose goods the courier still has. */
export const selectGoodsInHand = listSelector([selectCancelledOrders, selectDismissed], (orders, dismissed) =>
  orders.filter((order) => goodsOf(order) === 'inHand' && !dismissed[returnKey(order.id)]),
);

/** The cancelled orders whose goods have to go back to the venue, since no reissue needs them. */
export const selectReturns = listSelector([selectGoodsInHand, selectOwnOrders], (withGoods, orders) =>
  withGoods.filter((cancelled) => !orders.some((order) => inheritsGoods(order, cancelled))),
);

/** What has to be on disk before a copy of the order is. */
export const selectStoredFirst = (state, orderId) => ({
  entries: selectEntries(state, orderId),
  correction: state.notices.corrections[orderId],
});

/** The steps of the latest tap that can still be undone. */
export const selectUndoable = listSelector(
  [(state) => state.outbox, (state) => state.orders.byId],
  (outbox, byId) => {
    const steps = selectWithheldSteps({ outbox }).sort((a, b) => b.seq - a.seq);
    const latest = steps.filter(({ undoId }) => undoId === steps[0].undoId);
    // A kill may have ended the wait of only some of a shared arrival's steps.
    const isOpen = ({ kind, orderId, status, stepCount }) =>
      stepCount === latest.length &&
      byId[orderId] &&
      (kind === 'door' || !hasReached(byId[orderId].status, status));
    return latest.every(isOpen) ? latest : [];
  },
);

/** By the server's count, so an order whose Delivered is still queued keeps its place. */
export const selectAtLimit = createSelector([selectOwnCopies], (copies) =>
  isAtOrderLimit(copies.filter((order) => isActive(order.status)).length),
);

const UNTOUCHED_CHECK = { checkedItemIds: [], packageIntact: false };
export const selectCheck = (state, orderId) => state.orders.checks[orderId] ?? UNTOUCHED_CHECK;

export const selectGate = createSelector(
  [selectOrder, selectCheck],
  (order, check) => order && pickupGate({ items: order.items, check, hasReport: order.reports.length > 0 }),
);

/** Why Take order is disabled, or null. */
export function selectTakeObstacle(state) {
  if (state.session.presence === null) return 'presenceOff';
  if (isAtOrderLimit(selectActiveOrders(state).length)) return 'limit';
  if (state.device.offline) return 'offline';
  return selectAtLimit(state) ? 'limitUnsent' : null;
}

export const selectDelivering = (state) => selectActiveOrders(state).length > 0;

/** The only time at which the courier's position is used. */
export const selectOnDuty = (state) =>
  selectSignedIn(state) && (selectPresenceOn(state) || selectDelivering(state));
