// Calls are injected, so that a whole backlog arrives in one pass of the event loop.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createPacer } from '../../http/pacer.js';
import { CENTRE } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { scene, times } from '../support/setup.js';

const BACKLOG = 200;

test("a list or an order that brings a position doesn't wait behind the fleet's positions", async (t) => {
  const { server, courier, order } = await scene(t);
  const other = await onDuty(server);
  const callAs = ({ token }, call) =>
    server.app.inject({ ...call, headers: { authorization: `Bearer ${token}` } });
  let storedCount = 0;
  const positions = times(BACKLOG, async () => {
    await callAs(other, { method: 'POST', url: '/me/position', body: CENTRE });
    storedCount += 1;
  });
  await setImmediate();

  const list = await callAs(courier, { url: '/orders', query: { scope: 'available', ...CENTRE } });
  const opened = await callAs(courier, { url: `/orders/${order.id}`, query: CENTRE });
  assert.deepEqual([list.json()[0].id, opened.json().id], [order.id, order.id]);
  assert.ok(storedCount < BACKLOG / 2, `${storedCount} positions went first`);
  await positions;
});

test('callers who have given up take no turn from one who is still waiting', async () => {
  const pace = createPacer();
  const replyOf = ({ hasHungUp }) => ({ raw: { destroyed: hasHungUp } });
  const gone = times(BACKLOG, () => pace(replyOf({ hasHungUp: true })));
  const waiting = pace(replyOf({ hasHungUp: false }));
  const afterTwoPasses = setImmediate().then(() => setImmediate('still waiting'));

  assert.equal(await Promise.race([waiting, afterTwoPasses]), true);
  assert.deepEqual(await gone, Array(BACKLOG).fill(false));
});
