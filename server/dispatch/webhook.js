import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { repeat } from '../common/repeat.js';
import { SECOND } from '../common/time.js';
import { listEvents } from '../orders/log.js';
import { openLease } from './webhookLease.js';

/** Neither an attempt nor the wait from its start to the next one's is longer. */
const ATTEMPT_MS = 9 * SECOND;
const FIRST_RETRY_MS = 250;

/** Resolves to what went wrong, if anything. It never quotes the address, which may hold a password. */
function post({ webhookUrl, webhookSecret }, event, signal) {
  const [body, now] = [JSON.stringify(event), new Date()];
  const headers = {
    'content-type': 'application/json',
    'webhook-id': event.id,
    'webhook-timestamp': Math.floor(now / SECOND),
    'webhook-signature': new Webhook(webhookSecret).sign(event.id, now, body),
  };
  const url = new URL(webhookUrl);
  return new Promise((resolve) => {
    const request = (url.protocol === 'https:' ? https : http).request(url, {
      method: 'POST',
      headers,
      signal,
    });
    const timer = setTimeout(() => request.destroy(new Error('no answer in time')), ATTEMPT_MS);
    request
      .on('response', (reply) =>
        resolve(reply.resume().statusCode < 300 ? null : `status ${reply.statusCode}`),
      )
      .on('error', (error) => resolve(error.code ?? error.message))
      .on('close', () => {
        clearTimeout(timer);
        resolve('connection closed');
      })
      .end(body);
  });
}

async function deliver(settings, event, signal, log) {
  for (let wait = FIRST_RETRY_MS; ; wait = Math.min(2 * wait, ATTEMPT_MS)) {
    const retryAt = performance.now() + wait;
    const problem = await post(settings, event, signal);
    if (!problem) return;
    signal.throwIfAborted();
    log.warn({ eventId: event.id, problem }, 'the webhook failed, and will be tried again');
    await sleep(Math.max(0, retryAt - performance.now()), null, { signal });
  }
}

/** Posts the log's events to WEBHOOK_URL one by one, while this process holds the lease. Gives `stop()`. */
export async function startWebhook(service, log) {
  const { settings } = service;
  const lease = await openLease(service);
  const onError = (err) => log.warn({ err }, 'the webhook is waiting for the database');
  const bell = new EventEmitter();
  let rings = 0;
  const ring = () => bell.emit('ring', ++rings);
  service.committed.on('orderChanged', ring);

  async function follow({ sentUpTo, signal }) {
    try {
      for (let after = sentUpTo; !signal.aborted;) {
        const ringsBefore = rings;
        const events = await listEvents(service, { after, limit: 100 });
        for (const event of events) {
          await deliver(settings, event, signal, log);
          // Saved each time, so that a crash repeats only the last event and the order never goes back.
          await lease.markSent((after = Number(event.id)));
        }
        if (events.length === 0 && rings === ringsBefore) await once(bell, 'ring', { signal });
      }
    } catch (error) {
      if (signal.aborted) return;
      onError(error);
      lease.stepDown();
    }
  }

  let following;
  async function beat() {
    const term = await lease.renew();
    if (term) following = follow(term);
    // In case a notification was lost.
    ring();
  }
  const stopBeating = repeat(beat, settings.webhookBeatMs, onError);

  return async () => {
    await stopBeating();
    lease.stepDown();
    await following;
    await lease.release().catch(onError);
  };
}
