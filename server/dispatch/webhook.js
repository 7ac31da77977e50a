import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { Webhook } from 'standardwebhooks';
import { SECOND } from '../common/index.js';
import { listEvents } from './lookUp.js';

/** One process sends at a time. Its turn outlasts any attempt, and the others ask for it every POLL_MS. */
const TURN_MS = 9 * SECOND;
const ATTEMPT_MS = 8 * SECOND;
const POLL_MS = SECOND / 2;

/** Rejects unless the receiver accepts the event by `deadline`. */
async function post({ webhookUrl, webhookSecret }, event, deadline, signal) {
  const [body, now, url] = [JSON.stringify(event), new Date(), new URL(webhookUrl)];
  if (now >= deadline) throw new Error('the turn has run out');
  const headers = {
    'content-type': 'application/json',
    'webhook-id': event.id,
    'webhook-timestamp': Math.floor(now / SECOND),
    'webhook-signature': new Webhook(webhookSecret).sign(event.id, now, body),
  };
  // Unlike fetch, this takes a password in the address, and never quotes it in an error.
  const client = url.protocol === 'https:' ? https : http;
  const request = client.request(url, { method: 'POST', headers, signal });
  const timer = setTimeout(() => request.destroy(new Error('no answer in time')), deadline - now);
  // An error after the answer no longer matters.
  request.on('close', () => clearTimeout(timer)).on('error', () => {});
  const [reply] = await once(request.end(body), 'response', { signal });
  if (reply.resume().statusCode >= 300) throw new Error(`status ${reply.statusCode}`);
}

/** Posts the log's events to WEBHOOK_URL one by one, whenever it is this process's turn. Gives `stop()`. */
export async function startWebhook(service, log) {
  const { db, settings, committed } = service;
  const [me, stopping] = [randomUUID(), new AbortController()];
  const { signal } = stopping;
  const newest = db
    .selectFrom('orderLog')
    .select(({ fn, lit }) => fn.coalesce(fn.max('id'), lit(0)).as('id'));
  const first = db.insertInto('webhook').values({ id: 'only', sentUpTo: newest, heldUntil: 0 });
  await first.onConflict((row) => row.doNothing()).execute();

  const isMine = (eb) => eb('sender', '=', me);
  // On SQLite there is no other process, so a turn left there is a dead one's.
  const isFree = (eb) => isMine(eb).or('heldUntil', '<', settings.databaseUrl ? Date.now() : Infinity);
  const holdTurn = (condition, changes) =>
    service.transact((tx) => {
      const row = tx.db
        .updateTable('webhook')
        .set({ sender: me, heldUntil: Date.now() + TURN_MS, ...changes });
      return row.where(condition).returningAll().executeTakeFirst();
    });

  let hearNews;
  committed.on('orderChanged', () => hearNews?.());

  /** Sends the next event, if there is one or it comes soon, and gives the turn that follows. */
  async function sendNext({ sentUpTo, heldUntil }) {
    const news = new Promise((resolve) => (hearNews = resolve));
    const readNext = async () => (await listEvents(service, { after: sentUpTo, limit: 1 }))[0];
    const event = (await readNext()) ?? (await Promise.race([news, sleep(POLL_MS)]).then(readNext));
    if (!event) return null;
    await post(settings, event, heldUntil - (TURN_MS - ATTEMPT_MS), signal);
    // Saved each time, so that a crash repeats only the last event and the order never goes back.
    return holdTurn(isMine, { sentUpTo: Number(event.id) });
  }

  async function keepSending() {
    for (let turn, retryMs = POLL_MS; !signal.aborted;) {
      const startedAt = performance.now();
      try {
        turn ??= await holdTurn(isFree);
        turn = await (turn ? sendNext(turn) : sleep(POLL_MS));
        retryMs = POLL_MS;
      } catch (error) {
        if (signal.aborted) return;
        const problem = error.code ?? error.message;
        log.warn({ after: turn?.sentUpTo, problem }, 'the webhook will try again');
        await sleep(Math.max(0, startedAt + retryMs - performance.now()), null, { signal }).catch(() => {});
        [turn, retryMs] = [null, Math.min(2 * retryMs, ATTEMPT_MS)];
      }
    }
  }

  const sending = keepSending();
  return async () => {
    stopping.abort();
    await sending;
    await holdTurn(isMine, { heldUntil: 0 }).catch((err) =>
      log.warn({ err }, "the webhook's turn will lapse"),
    );
  };
}
