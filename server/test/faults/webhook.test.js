import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES } from '../../../rules/index.js';
import { MINUTE } from '../../common/time.js';
import { onDuty, through } from '../support/courier.js';
import { environmentFor, programFor } from '../support/program.js';
import { receiverFor, WEBHOOK_SECRET, withoutRepeats } from '../support/receiver.js';
import { ids, lastingDatabase, readLog, scene, serverFor, statuses, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

async function caughtUp(receiver, server, after) {
  const log = await readLog(server, after);
  await eventually(() => assert.deepEqual(withoutRepeats(receiver.received), log));
}

test('a receiver that is down, then failing, while the server is killed, gets every stage in order', async (t) => {
  const receiver = await receiverFor(t, { down: true });
  const env = { ...environmentFor(await lastingDatabase()), ...receiver.env };
  let server = await programFor(t, env);
  const couriers = await times(4, () => onDuty(server));
  const orders = await times(4, () => server.createOrder());
  const bringAllTo = (stage) => times(4, (at) => through(server, couriers[at]).bringTo(orders[at], stage));
  await bringAllTo('at_venue');

  // It refuses three times, takes a few, and then has the server killed before it can hear the answer.
  receiver.answer = async () => {
    if (receiver.attempts.length === 8) await server.stop('SIGKILL');
    return [500, 302, 410][receiver.attempts.length - 1] ?? 200;
  };
  await bringAllTo('picked_up');
  await receiver.listen();
  await server.ended;
  server = await programFor(t, env);
  await bringAllTo('delivered');

  await caughtUp(receiver, server);
  for (const { id } of orders) {
    const own = withoutRepeats(receiver.received).filter(({ orderId }) => orderId === id);
    assert.deepEqual(statuses(own), ['available', ...STAGES]);
  }
});

test('the webhook starts where it was switched on, and misses nothing that happens while it is off', async (t) => {
  const receiver = await receiverFor(t);
  const database = await lastingDatabase();
  const publishWith = async (settings) => {
    const server = await serverFor(t, { settings: { ...database, ...settings } });
    await server.createOrder();
    return server;
  };
  for (const settings of [{}, receiver.settings, {}]) await (await publishWith(settings)).close();
  const server = await publishWith(receiver.settings);

  await caughtUp(receiver, server, (await readLog(server))[0].id);
});

test('a receiver that never answers holds up neither a courier nor a shutdown', async (t) => {
  const receiver = await receiverFor(t);
  receiver.answer = () => new Promise(() => {});
  const { server, courier, order } = await scene(t, null, { settings: receiver.settings });
  await eventually(() => assert.ok(receiver.attempts.length > 0));

  assert.equal((await courier.bringTo(order, 'delivered')).status, 'delivered');
  await server.close();
  assert.equal(new Set(ids(receiver.attempts)).size, 1);
});

test("failures are logged without the secret or the address's password", async (t) => {
  const receiver = await receiverFor(t, { down: true });
  const webhookUrl = `${receiver.settings.webhookUrl.replace('//', '//shop:hunter2@')}?key=hunter2`;
  let log = '';
  await scene(t, null, {
    logStream: { write: (line) => (log += line) },
    settings: { ...receiver.settings, webhookUrl, logLevel: 'debug' },
  });
  await eventually(() => assert.match(log, /ECONNREFUSED/));
  receiver.answer = (event, { headers }) =>
    headers.authorization === `Basic ${btoa('shop:hunter2')}` ? 503 : 401;
  await receiver.listen();

  await eventually(() => assert.match(log, /status 503/));
  assert.doesNotMatch(log, new RegExp(`hunter2|${WEBHOOK_SECRET.slice(6)}`));
});

test('a webhook that falls behind without failing logs its lag once, and then that it has caught up', async (t) => {
  const receiver = await receiverFor(t);
  let answerAll;
  const answer = new Promise((resolve) => (answerAll = () => resolve(204)));
  receiver.answer = () => answer;
  const lines = [];
  const server = await serverFor(t, {
    logStream: { write: (line) => lines.push(JSON.parse(line)) },
    settings: { ...receiver.settings, logLevel: 'info' },
  });
  await times(4, () => server.createOrder());
  server.clock.advance(5 * MINUTE);
  answerAll();

  await eventually(() => assert.ok(lines.some(({ msg }) => msg === 'the webhook has caught up')));
  const warnings = lines.filter(({ msg }) => msg === 'the webhook is behind');
  assert.deepEqual(
    warnings.map(({ lagSeconds }) => Math.floor(lagSeconds / 60)),
    [5],
  );
});
