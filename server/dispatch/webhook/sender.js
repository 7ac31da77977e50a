import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../common/index.js';
import { listEvents } from '../lookUp.js';
import { createLagLog } from './lag.js';
import { openLease } from './lease.js';
import { postEvent } from './post.js';

const POLL_MS = SECOND / 2;
const LONGEST_RETRY_MS = 8 * SECOND;
/** An attempt ends this long before its lease does, so that two processes never send at once. */
const LEASE_MARGIN_MS = SECOND;

/** Posts the log's events to WEBHOOK_URL one by one, while this process holds the lease. Gives `stop()`. */
export async function startWebhook(service, log) {
  const lease = await openLease(service);
  const noteLag = createLagLog(service.clock, log);
  const stopping = new AbortController();
  const { signal } = stopping;

  /** Ends early when the webhook stops. */
  const pause = (ms) => sleep(Math.max(0, ms), null, { signal }).catch(() => {});

  let onLogged = () => {};
  service.committed.on('orderChanged', () => onLogged());

  async function readAfter(id) {
    const [event] = await listEvents(service, { after: id, limit: 1 });
    return event;
  }

  /** The event after `id`, if there is one or it comes soon. */
  async function waitForEvent(id) {
    const logged = new Promise((resolve) => {
      onLogged = resolve;
    });
    const waiting = await readAfter(id);
    if (waiting) return waiting;
    await Promise.race([logged, sleep(POLL_MS)]);
    return readAfter(id);
  }

  /** Sends the next event, and gives the renewed lease. Gives nothing if there was none to send. */
  async function sendNext({ sentUpTo, heldUntil }) {
    const event = await waitForEvent(sentUpTo);
    noteLag(event);
    if (!event) return null;
    await postEvent(service.settings, event, { deadline: heldUntil - LEASE_MARGIN_MS, signal });
    // Saved each time, so that a crash repeats only the last event and the order never goes back.
    return lease.markSent(event);
  }

  async function keepSending() {
    let held = null;
    let retryMs = POLL_MS;
    while (!signal.aborted) {
      const startedAt = performance.now();
      try {
        held ??= await lease.acquire();
        if (held) held = await sendNext(held);
        else await pause(POLL_MS);
        retryMs = POLL_MS;
      } catch (error) {
        if (signal.aborted) return;
        const problem = error.code ?? error.message;
        log.warn({ after: held?.sentUpTo, problem }, 'the webhook will try again');
        await pause(startedAt + retryMs - performance.now());
        held = null;
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
      }
    }
  }

  const sending = keepSending();
  return async function stop() {
    stopping.abort();
    await sending;
    await lease.release().catch((err) => log.warn({ err }, "the webhook's lease will lapse"));
  };
}
