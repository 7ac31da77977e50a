import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { createInbox, freePort } from './waiting.js';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('a secret for tests only!').toString('base64')}`;

/**
 * A webhook receiver, down until `listen()`. It answers with the status from `answer(event)`, which a test may
 * replace. `attempts` has every event that came with a sound signature, and `received` those answered with 2xx.
 */
export async function createReceiver() {
  const port = await freePort();
  const receiver = { ...createInbox(), attempts: [], answer: () => 204 };
  const server = createServer(async (request, reply) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const event = new Webhook(WEBHOOK_SECRET).verify(body, request.headers);
    receiver.attempts.push(event);
    const status = await receiver.answer(event, request);
    if (status < 300) receiver.received.push(event);
    reply.writeHead(status, { location: '/elsewhere' }).end();
  });
  const webhookUrl = `http://127.0.0.1:${port}/hook`;
  return Object.assign(receiver, {
    settings: { webhookUrl, webhookSecret: WEBHOOK_SECRET },
    env: { WEBHOOK_URL: webhookUrl, WEBHOOK_SECRET },
    listen: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    close: () => server.close().closeAllConnections(),
  });
}

export async function receiverFor(t, { down } = {}) {
  const receiver = await createReceiver();
  t.after(receiver.close);
  if (!down) await receiver.listen();
  return receiver;
}

/** A crash may repeat the event that was last sent, and no other. */
export const withoutRepeats = (events) => events.filter(({ id }, at) => id !== events[at - 1]?.id);
