import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Only a test that is failing waits this long. */
const PATIENCE_MS = 20_000;

/** Repeats `attempt` until it doesn't throw, and gives its result. */
export async function eventually(attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(10);
    }
  }
}

/** Collects what arrives. `next(matches)` waits for the first match that an earlier call hasn't passed. */
export function createInbox() {
  const received = [];
  let read = 0;
  const next = (matches = () => true) =>
    eventually(() => {
      const at = received.findIndex((item, index) => index >= read && matches(item));
      if (at < 0) throw new Error(`Nothing matched ${matches} in ${JSON.stringify(received.slice(read))}`);
      read = at + 1;
      return received[at];
    });
  return { received, next };
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}
