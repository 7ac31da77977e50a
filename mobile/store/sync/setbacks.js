import { guestPoint, isPinMoved, isTakeable } from '@courier-delivery/rules';
import { setbackNoted, termsEnded } from '../state/notices.js';
import { isNews } from '../state/orders.js';

// Whatever call dispatch uses, a courier is told when an order that they may take gets worse than they saw it.

/** An order that is over no longer says where its guest is. */
export const termsOf = (order) => ({
  payout: order.payout,
  pin: order.guestLat === undefined ? undefined : guestPoint(order),
});

/** Call it before the order's cancellation is taken in. */
export const rememberTerms = (orderId) => (dispatch, getState, runtime) => {
  const order = getState().orders.byId[orderId];
  if (!order || order.status === 'cancelled') return;
  dispatch(termsEnded({ code: order.code, ...termsOf(order), at: runtime.services.clock.monotonic() }));
};

/** A reissue has the code of the order that it replaces. */
function termsBefore({ orders, notices }, copy) {
  const known = orders.byId[copy.id];
  if (known) return termsOf(known);
  if (!copy.replaces) return undefined;
  const replaced = Object.values(orders.byId).filter(({ code }) => code === copy.code);
  const live = replaced.find(({ status }) => status !== 'cancelled');
  if (live) return termsOf(live);
  return notices.formerTerms[copy.code] ?? replaced.map(termsOf).at(-1);
}

/** Call it before the copy is taken in. */
export const noteSetback = (copy) => (dispatch, getState) => {
  if (!isTakeable(copy.status) || !isNews(getState().orders, copy)) return;
  const before = termsBefore(getState(), copy);
  if (!before) return;
  const payBefore = Number(before.payout);
  const isDoorMoved = Boolean(before.pin) && isPinMoved(before.pin, guestPoint(copy));
  if (Number(copy.payout) < payBefore || isDoorMoved)
    dispatch(setbackNoted({ orderId: copy.id, payBefore, isDoorMoved }));
};
