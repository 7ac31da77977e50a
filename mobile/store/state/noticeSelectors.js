import { isOver, isPickedUp, isTakeable } from '@courier-delivery/rules';
import { createSelector } from '@reduxjs/toolkit';
import { listSelector } from './listSelector.js';
import { returnKey } from './orders.js';
import {
  inheritsGoods,
  isReissueOf,
  selectAssignedOrders,
  selectGoodsInHand,
  selectOwnOrders,
  selectUnseenCancellations,
} from './orderSelectors.js';

/** What no longer matters once the goods are picked up. */
const PICKUP_FIELDS = ['readyAt', 'venue', 'venuePin'];

function fieldsThatMatter({ fields }, order) {
  if (isOver(order.status)) return [];
  return isPickedUp(order) ? fields.filter((field) => !PICKUP_FIELDS.includes(field)) : fields;
}

/** What dispatch has changed in the courier's live orders, as far as it still matters. Each has its `order`. */
export const selectCorrections = listSelector(
  [selectOwnOrders, (state) => state.notices.corrections],
  (orders, corrections) =>
    orders
      .filter(({ id }) => id in corrections)
      .map((order) => {
        const correction = corrections[order.id];
        return { ...correction, order, fields: fieldsThatMatter(correction, order) };
      })
      .filter(({ fields }) => fields.length > 0),
);

/** The cancelled orders that are really over for this courier. */
export const selectCancellations = listSelector(
  [selectUnseenCancellations, selectOwnOrders],
  (cancelled, orders) => cancelled.filter((old) => !orders.some((order) => isReissueOf(order, old))),
);

/** The orders that dispatch has reissued to the same courier, who has yet to confirm them. */
export const selectReissues = listSelector(
  [selectAssignedOrders, selectUnseenCancellations, selectGoodsInHand],
  (assigned, cancelled, withGoods) =>
    assigned
      .map((order) => ({
        orderId: order.id,
        code: order.code,
        replacedIds: cancelled.filter((old) => isReissueOf(order, old)).map(({ id }) => id),
        keepsGoods: withGoods.some((old) => inheritsGoods(order, old)),
      }))
      .filter(({ replacedIds }) => replacedIds.length > 0),
);

/**
 * The keys to dismiss because a successor has taken their place for good: a cancellation's once the successor is
 * taken, and its goods' once they have been picked up again.
 */
export const selectSupersededKeys = createSelector(
  [selectUnseenCancellations, selectGoodsInHand, selectOwnOrders],
  (cancelled, withGoods, orders) => {
    const isTakenAgain = (old) =>
      orders.some((order) => isReissueOf(order, old) && !isTakeable(order.status));
    const isPickedUpAgain = (old) => orders.some((order) => inheritsGoods(order, old) && isPickedUp(order));
    return [
      ...cancelled.filter(isTakenAgain).map(({ id }) => id),
      ...withGoods.filter(isPickedUpAgain).map(({ id }) => returnKey(id)),
    ];
  },
);

/** `{was, now, currency}` while an order that is still to be taken pays less than it did, and else null. */
export const selectPayCut = createSelector(
  [(state, orderId) => state.orders.byId[orderId], (state, orderId) => state.notices.payBeforeCut[orderId]],
  (order, was) => {
    const isCut = order && isTakeable(order.status) && Number(order.payout) < was;
    return isCut ? { was, now: Number(order.payout), currency: order.currency } : null;
  },
);
