import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replayOutbox } from '../../store/outbox/replay.js';
import { stopPresence } from '../../store/session/presence.js';
import { signIn } from '../../store/session/signIn.js';
import { signOut } from '../../store/session/signOut.js';
import { selectWaitingCount } from '../../store/state/outbox.js';
import { sendPushToken } from '../../store/sync/profile.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';

test('an expired login returns to sign-in instead of showing no jobs, and queued steps follow', async () => {
  const world = await courierHolding('accepted');
  await world.endSessions();
  await world.confirm(world.order, 'at_venue');
  assert.deepEqual([world.state().session.status, world.state().session.expired], ['signedOut', true]);
  assert.equal(world.phone.credentials, null);

  await world.signIn();
  await world.run(replayOutbox());
  assert.equal((await world.onServer(world.order)).status, 'at_venue');
});

test('a late 401 for an old token does not end a newer session', async () => {
  const world = await courierHolding('accepted');
  await world.endSessions();
  world.setNetwork('lateReply');
  await world.run(refreshAll());
  world.setNetwork('fine');
  await world.run(refreshAll());
  await world.signIn();
  await world.network.release();
  assert.equal(world.state().session.status, 'signedIn');
  assert.notEqual(world.phone.credentials, null);
});

test('a late sign-in reply does not replace the session that opened meanwhile', async () => {
  const world = await courierHolding();
  const { login, password } = await server.createCourier();
  await world.run(signOut(() => true));
  world.setNetwork('lateReply');
  await world.run(signIn({ login, password }));
  world.setNetwork('fine');
  await world.signIn();
  await world.network.release();
  assert.equal(world.state().session.courier.id, world.courier.id);
  assert.equal(world.phone.credentials.courierId, world.courier.id);
});

test("the next courier neither sees nor sends the previous one's stops", async () => {
  const world = await courierHolding('accepted');
  world.setNetwork('lateReply');
  await world.run(refreshAll());
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'at_venue');
  let warning;
  await world.run(signOut((leftBehind) => (warning = leftBehind)));
  assert.deepEqual(warning, { unsent: 1, active: 1, presenceOn: true });

  world.setNetwork('fine');
  world.network.requests.length = 0;
  await world.signIn(await server.createCourier());
  await world.network.release();
  await world.run(replayOutbox());
  assert.deepEqual([world.state().orders.byId, selectWaitingCount(world.state())], [{}, 0]);
  assert.ok(world.network.requests.every(({ url }) => !url.includes(world.order.id)));

  await world.run(signOut(() => true));
  await world.signIn();
  await world.run(replayOutbox());
  assert.equal((await world.onServer(world.order)).status, 'at_venue');
});

test('declining the warning keeps the courier signed in', async () => {
  const world = await courierHolding('accepted');
  await world.run(signOut(() => false));
  assert.equal(world.state().session.status, 'signedIn');
});

test('signing out with nothing in hand asks nothing, and ends presence, push and the session', async () => {
  const world = await courierHolding();
  const { token } = world.phone.credentials;
  await world.run(sendPushToken('local-1'));
  await world.run(signOut(() => assert.fail('there is nothing to warn of')));
  const { courier, presence } = (await world.call('GET', '/me')).body;
  assert.deepEqual([courier.pushToken, presence], [null, null]);
  assert.equal((await server.callWith(token)('GET', '/me')).status, 401);
});

test('turning presence off first sends the outbox', async () => {
  const world = await courierHolding('at_guest');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  assert.equal(await world.run(stopPresence()), 'offline');
  world.setNetwork('fine');
  assert.equal(await world.run(stopPresence()), null);
  assert.equal((await world.onServer(world.order)).status, 'delivered');
});
