import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../common/time.js';
import { succeeding } from '../support/client.js';
import { offDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import { assertRefused, ids, lastingDatabase, outcome, scene, serverFor, times } from '../support/setup.js';

test('starting twice opens one session, and stopping rounds its minutes down', async (t) => {
  const server = await serverFor(t);
  const courier = await offDuty(server);
  const started = await times(5, () => succeeding(courier.call('POST', '/presence/start')));
  assert.equal(new Set(ids(started)).size, 1);
  assert.equal((await courier.get('/me')).presence.endedAt, null);

  server.clock.advance(90 * MINUTE + 30 * SECOND);
  const stopped = await courier.call('POST', '/presence/stop');

  assert.deepEqual([stopped.body.id, stopped.body.minutes], [started[0].id, 90]);
  assert.deepEqual(await courier.call('POST', '/presence/stop'), stopped);
  assert.equal((await courier.get('/me')).presence, null);
});

test('an active order keeps presence on, and one that is only assigned does not', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  await server.createOrder({ courierId: courier.id });
  assertRefused(await courier.call('POST', '/presence/stop'), 409, 'active_orders');

  await courier.bringTo(order, 'delivered');
  assert.equal(outcome(await courier.call('POST', '/presence/stop')), 'ok');
});

test('after 16 hours offers stop, the app is told, and active orders can still be finished', async (t) => {
  const { server, courier, order } = await scene(t, 'at_guest');
  const offer = await server.createOrder();
  const socket = await connect(server, courier);
  server.clock.advance(16 * HOUR);

  assert.deepEqual(await courier.get('/orders?scope=available'), []);
  assertRefused(await courier.take(offer), 409, 'presence_off');
  await socket.next('resync');
  assert.equal((await courier.step(order, 'delivered')).body.status, 'delivered');
});

test('the 16-hour close records 960 minutes even if the server was down', async (t) => {
  const settings = await lastingDatabase();
  const { server, courier } = await scene(t, null, { settings });
  await server.close();
  server.clock.advance(40 * HOUR);

  const call = (await serverFor(t, { settings, clock: server.clock })).callWith(courier.token);
  assert.equal((await call('GET', '/me')).body.presence, null);
  const { body } = await call('POST', '/presence/stop');
  assert.equal(body.minutes, 960);
  assert.equal(Date.parse(body.endedAt) - Date.parse(body.startedAt), 16 * HOUR);
  assert.notEqual((await call('POST', '/presence/start')).body.id, body.id);
});
