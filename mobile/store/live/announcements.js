import { createSelector } from '@reduxjs/toolkit';
import { atMostEvery } from '../../utils/stopwatch.js';
import { deviceChanged } from '../state/device.js';
import { selectCancellations, selectCorrections, selectReissues } from '../state/noticeSelectors.js';
import { selectChosenOffers } from '../state/offerSelectors.js';
import { selectAssignedOrders, selectAtLimit } from '../state/orderSelectors.js';
import { selectSignedIn } from '../state/session.js';
import { runWhile, stopAll } from './jobs.js';

/** A burst of offers rings once. */
const QUIET_IN_FRONT_MS = 3000;
const QUIET_OUT_OF_SIGHT_MS = 60_000;
/** All offers share one notification. */
const OFFER_NOTICE = 'offered';

const noticeOf = (kind, { id, orderId = id, code }) => ({ id: `${kind}-${id}`, kind, orderId, code });

/** A reissue is an assignment under other words, so dismissing its banner doesn't make it news again. */
function assignmentNotice(order, reissues) {
  const notice = noticeOf('assigned', order);
  const reissue = reissues.find(({ orderId }) => orderId === order.id);
  if (!reissue) return notice;
  return { ...notice, kind: reissue.wasHandedOver ? 'cancelled' : 'reissued' };
}

const selectOwnNews = createSelector(
  [selectAssignedOrders, selectReissues, selectCorrections, selectCancellations],
  (assigned, reissues, corrections, cancelled) => [
    ...assigned.map((order) => assignmentNotice(order, reissues)),
    ...corrections.map((correction) => noticeOf('corrected', correction)),
    ...cancelled.map((order) => noticeOf('cancelled', order)),
  ],
);

/** Alerts once to each piece of news, whether by socket, poll or refetch, and withdraws it when it ends. */
function watchOwnNews(store, { alert, withdraw }) {
  let knownIds = selectOwnNews(store.getState()).map(({ id }) => id);

  function follow(news) {
    const ids = news.map(({ id }) => id);
    for (const id of knownIds) {
      if (!ids.includes(id)) withdraw(id);
    }
    for (const notice of news) {
      if (!knownIds.includes(notice.id)) alert(notice);
    }
    knownIds = ids;
  }
  return stopAll([runWhile(store, selectOwnNews, follow), () => follow([])]);
}

/** Alerts to fresh offers only, not to old ones that a filter or a move has brought into view. */
function watchFreshOffers(store, { alert, withdraw }, clock) {
  const mayRing = atMostEvery(QUIET_IN_FRONT_MS, clock);
  const mayNotify = atMostEvery(QUIET_OUT_OF_SIGHT_MS, clock);
  const openedAt = (offer) => Date.parse(offer.offerAt);
  let freshAfter = store.serverNow();
  let notifiedId;

  function withdrawOffer() {
    if (notifiedId) withdraw(OFFER_NOTICE);
    notifiedId = undefined;
  }

  function follow({ offers, inFront }) {
    if (inFront || !offers.some(({ id }) => id === notifiedId)) withdrawOffer();
    const fresh = offers.filter((offer) => openedAt(offer) > freshAfter);
    // Out of sight the list isn't there to be seen, so an offer in the quiet time waits for a later wake-up.
    if (fresh.length === 0 || !(inFront || mayNotify())) return;
    freshAfter = Math.max(...fresh.map(openedAt));
    if (selectAtLimit(store.getState()) || (inFront && !mayRing())) return;

    const [{ id: orderId, venue }] = fresh;
    if (!inFront) notifiedId = orderId;
    alert({ id: OFFER_NOTICE, kind: 'offered', orderId, venue: venue.name });
  }

  const selectKey = (state) => {
    const { inFront, wakeUps } = state.device;
    return { offers: selectChosenOffers(state), inFront, wakeUps };
  };
  return stopAll([runWhile(store, selectKey, follow), withdrawOffer]);
}

/** A chime in front, and a notification out of sight. */
export function announceNews(store, { clock, feedback, notifications }) {
  const announcer = {
    withdraw: notifications.withdraw,
    alert(notice) {
      const { device } = store.getState();
      if (!device.notifications) return;
      if (device.inFront) feedback.ring();
      else notifications.show({ ...notice, language: device.language });
    },
  };

  return stopAll([
    runWhile(store, selectSignedIn, () => watchOwnNews(store, announcer)),
    runWhile(
      store,
      (state) => state.offers.status !== 'loading',
      () => watchFreshOffers(store, announcer, clock),
    ),
  ]);
}

export const followTaps = (store, { notifications }) =>
  runWhile(store, selectSignedIn, () =>
    notifications.onTap((tappedOrderId) => store.dispatch(deviceChanged({ tappedOrderId }))),
  );
