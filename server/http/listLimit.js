import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createKeyedQueue, LIMITS, rateLimited, SECOND } from '../common/index.js';
import { createPacer } from './pacer.js';

/** A reply holds memory until it has left, so it keeps its slot, but a slow reader only for this long. */
const SENDING_MS = SECOND;
/** A reply that nobody reads would count against its courier for ever. */
const STALLED_MS = 30 * SECOND;

/**
 * Bounds the lists in progress. Returns `sendList(courierId, reply, makeList)`, whose result a handler returns.
 * A few lists are made at once, and only one for each courier, so nobody waits behind another's many.
 */
export function createListLimit() {
  const slots = pLimit(LIMITS.listsComposing);
  const pace = createPacer();
  const enqueue = createKeyedQueue();
  const countByCourier = new Map();
  const countOf = (courierId) => countByCourier.get(courierId) ?? 0;

  function count(courierId, change) {
    countByCourier.set(courierId, countOf(courierId) + change);
    if (countOf(courierId) === 0) countByCourier.delete(courierId);
  }

  return async (courierId, reply, makeList) => {
    const isFull = countOf(courierId) >= LIMITS.listsPerCourier || slots.pendingCount >= LIMITS.listsWaiting;
    if (isFull) throw rateLimited(2);
    // A caller who hangs up ends the reply too.
    const ended = finished(reply.raw).catch(() => {});

    async function send() {
      const isAwaited = await pace(reply);
      if (!isAwaited) return;
      const list = await makeList();
      reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
      reply.send(list);
      await Promise.race([ended, sleep(SENDING_MS, null, { ref: false })]);
    }

    count(courierId, 1);
    try {
      await enqueue(courierId, () => slots(send));
      await ended;
    } finally {
      count(courierId, -1);
    }
    return reply;
  };
}
