import { isOver, isPickedUp, isTakeable } from '@courier-delivery/rules';
import { createSelector } from '@reduxjs/toolkit';
import { listSelector } from './listSelector.js';
import { returnKey } from './orders.js';
import {
  goodsOf,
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

const isEarlierIssue = (old, order) =>
  Boolean(order.replaces) && old.code === order.code && old.version < order.version;

/** Where a cancelled order's goods are. A reissue has those that were picked up for the order that it replaced. */
function goodsAfterReissues(order, ownOrders, goodsInHand) {
  const earlier = (orders) =>
    orders.filter((old) => isEarlierIssue(old, order) && old.venue.id === order.venue.id);
  const own = goodsOf(order);
  if (own === 'handedOver' || own === 'inHand') return own;
  if (earlier(goodsInHand).length > 0) return 'inHand';
  return earlier(ownOrders).some((old) => goodsOf(old) === 'handedOver') ? 'handedOver' : own;
}

/**
 * The cancelled orders that are really over for this courier, each once. Each also has its `goods`, and the
 * `issueIds` that its notice stands for.
 */
export const selectCancellations = createSelector(
  [selectUnseenCancellations, selectOwnOrders, selectGoodsInHand],
  (cancelled, orders, goodsInHand) =>
    cancelled
      .filter((old) => !orders.some((order) => isReissueOf(order, old)))
      .filter((old) => !cancelled.some((order) => isEarlierIssue(old, order)))
      .map((order) => ({
        ...order,
        goods: goodsAfterReissues(order, orders, goodsInHand),
        issueIds: [...cancelled.filter((old) => isEarlierIssue(old, order)), order].map(({ id }) => id),
      })),
);

/** The orders that dispatch has reissued to the same courier, who has yet to confirm them. */
export const selectReissues = listSelector(
  [selectAssignedOrders, selectUnseenCancellations, selectGoodsInHand],
  (assigned, cancelled, withGoods) =>
    assigned
      .map((order) => {
        const replaced = cancelled.filter((old) => isReissueOf(order, old));
        return {
          orderId: order.id,
          code: order.code,
          replacedIds: replaced.map(({ id }) => id),
          keepsGoods: withGoods.some((old) => inheritsGoods(order, old)),
          wasHandedOver: replaced.some((old) => goodsOf(old) === 'handedOver'),
        };
      })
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

/** `{order, payBefore, isPayCut, isDoorMoved}` while an order that is still to be taken is worse than it was. */
export const selectSetback = createSelector(
  [(state, orderId) => state.orders.byId[orderId], (state, orderId) => state.notices.setbacks[orderId]],
  (order, setback) => {
    if (!setback || !isTakeable(order?.status)) return null;
    const isPayCut = Number(order.payout) < setback.payBefore;
    return isPayCut || setback.isDoorMoved ? { ...setback, order, isPayCut } : null;
  },
);
