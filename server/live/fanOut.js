import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createKeyedQueue, LIMITS } from '../common/index.js';
import { CLOSE_CODES } from './connections.js';
import { isOfferNews, sendOfferNews } from './offerNews.js';
import { couriersConcerned, sendOwnNews } from './ownNews.js';
import { createSkippedOffers } from './skippedOffers.js';

/**
 * Passes orders' committed changes on to sockets, and returns `stop`.
 *
 * Messages keep their order within one order only. A courier's own news goes at once. News of an offer costs as
 * much as its audience is large, so it waits for one of a few slots, and a flood of it becomes a `resync`.
 */
export function fanOut(service, connections) {
  const enqueue = createKeyedQueue();
  const offerSlots = pLimit(LIMITS.offersComposing);
  const skippedOffers = createSkippedOffers(service, connections);
  /** The changes whose offer news has no slot yet, oldest first. */
  const waiting = new Set();

  const warn = (err) => service.log.warn({ err }, 'an event could not be passed on');

  async function startOfferNews(change) {
    const wasWaiting = waiting.delete(change);
    if (!wasWaiting) return;
    try {
      await enqueue(change.orderId, () => sendOfferNews(service, connections, change));
    } catch (error) {
      warn(error);
      skippedOffers.add(change);
    }
  }

  function queueOfferNews(change) {
    if (waiting.size >= LIMITS.offersWaiting || skippedOffers.covers(change)) {
      skippedOffers.add(change);
      return;
    }
    waiting.add(change);
    offerSlots(async () => {
      // SQLite's reads never yield, so a run of offers would keep every request waiting.
      await setImmediate();
      await startOfferNews(change);
    });
  }

  async function startOwnNews(change, courierId) {
    // This order's earlier messages must go first, so they stop waiting for a slot.
    for (const earlier of waiting) {
      if (earlier.orderId === change.orderId) startOfferNews(earlier);
    }
    try {
      await enqueue(change.orderId, () => sendOwnNews(service, connections, change, courierId));
    } catch (error) {
      warn(error);
      // A phone whose socket has closed keeps trying until it has refetched.
      for (const { socket } of connections.of(courierId)) socket.close(CLOSE_CODES.tryLater);
    }
  }

  service.committed.on('orderChanged', (change) => {
    if (connections.isEmpty()) return;
    for (const courierId of couriersConcerned(change)) {
      if (connections.isListening(courierId)) startOwnNews(change, courierId);
    }
    if (isOfferNews(change)) queueOfferNews(change);
  });

  return () => {
    waiting.clear();
    skippedOffers.stop();
  };
}
