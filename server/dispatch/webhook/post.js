import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { Webhook } from 'standardwebhooks';
import { SECOND } from '../../common/index.js';

function signedHeaders(secret, id, body) {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now / SECOND),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

/** Rejects unless the receiver accepts the event by `deadline`. */
export async function postEvent({ webhookUrl, webhookSecret }, event, { deadline, signal }) {
  const timeLeft = deadline - Date.now();
  if (timeLeft <= 0) throw new Error('the lease has run out');

  const body = JSON.stringify(event);
  const headers = signedHeaders(webhookSecret, event.id, body);
  const url = new URL(webhookUrl);
  // Unlike fetch, this takes a password in the address, and never quotes it in an error.
  const client = url.protocol === 'https:' ? https : http;
  const request = client.request(url, { method: 'POST', headers, signal });
  const timer = setTimeout(() => request.destroy(new Error('no answer in time')), timeLeft);
  request.on('close', () => clearTimeout(timer));
  // An error after the answer no longer matters.
  request.on('error', () => {});
  request.end(body);

  const [reply] = await once(request, 'response', { signal });
  reply.resume();
  if (reply.statusCode >= 300) throw new Error(`status ${reply.statusCode}`);
}
