import { selectChosenOffers } from '../state/offerSelectors.js';
import { selectAssignedOrders, selectAtLimit, selectUnseenCancellations } from '../state/orderSelectors.js';
import { selectSignedIn } from '../state/session.js';
import { runWhile, stopAll } from './jobs.js';

/** A burst of offers rings once. */
const QUIET_AFTER_OFFER_MS = 3000;

/** Calls `onNew` once for each order that joins a list, whether by socket, poll or refetch. */
function watchArrivals(store, selectList, onNew) {
  const seen = new Set(selectList(store.getState()).map((order) => order.id));
  return runWhile(store, selectList, (orders) => {
    for (const order of orders.filter(({ id }) => !seen.has(id))) {
      seen.add(order.id);
      onNew(order);
    }
  });
}

/** Rings for fresh orders only, not for old ones that a filter or a move has brought into view. */
function watchFreshOffers(store, clock, onFresh) {
  let freshAfter = store.serverNow();
  let rangAt = -Infinity;
  return runWhile(store, selectChosenOffers, (offers) => {
    const newest = Math.max(...offers.map((offer) => Date.parse(offer.createdAt)));
    if (newest <= freshAfter) return;
    freshAfter = newest;
    if (selectAtLimit(store.getState()) || clock.monotonic() - rangAt < QUIET_AFTER_OFFER_MS) return;
    rangAt = clock.monotonic();
    onFresh();
  });
}

export function announceNewOrders(store, { clock, feedback, notifications }) {
  function alert(kind, code) {
    const { device } = store.getState();
    if (!device.notifications) return;
    if (device.inFront) feedback.ring();
    else notifications.show({ kind, code, language: device.language });
  }

  return stopAll([
    runWhile(store, selectSignedIn, () =>
      stopAll([
        watchArrivals(store, selectAssignedOrders, ({ code }) => alert('assigned', code)),
        watchArrivals(store, selectUnseenCancellations, ({ code }) => alert('cancelled', code)),
      ]),
    ),
    runWhile(
      store,
      (state) => state.offers.status !== 'loading',
      () => watchFreshOffers(store, clock, () => alert('offered')),
    ),
  ]);
}
