import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catchUp } from '../../store/live/catchUp.js';
import { keepDraft } from '../../store/orders/drafts.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { startPresence, stopPresence } from '../../store/session/presence.js';
import { replayInBackground, signIn } from '../../store/session/signIn.js';
import { signOut } from '../../store/session/signOut.js';
import { sendSignOuts } from '../../store/session/unsentSignOuts.js';
import { readUnsentWork } from '../../store/session/unsentWork.js';
import { selectWaitingCount } from '../../store/state/outbox.js';
import { selectEndedAtLimit, selectIsDutyPhone } from '../../store/state/session.js';
import { sendPushToken } from '../../store/sync/profile.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';

test('an expired login returns to sign-in instead of showing no jobs, and queued steps follow', async () => {
  const world = await courierHolding('accepted');
  await world.endSessions();
  await world.confirm(world.order, 'at_venue');
  assert.deepEqual(
    [world.state().session.status, world.state().session.endedBecause],
    ['signedOut', 'expired'],
  );
  assert.equal(world.phone.credentials, null);

  await world.signIn();
  await world.run(replayOutbox());
  assert.equal((await world.onServer(world.order)).status, 'at_venue');
});

/** The phone of a courier who has turned presence on there. Otherwise the session that set the scene has the duty. */
async function dutyPhoneHolding(...statuses) {
  const world = await courierHolding(...statuses);
  await world.run(startPresence());
  return world;
}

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
  assert.deepEqual(warning, {
    steps: 1,
    reportChanges: 0,
    active: 1,
    assigned: 0,
    returns: 0,
    presence: 'endsLater',
  });

  world.setNetwork('fine');
  world.network.requests.length = 0;
  await world.signIn(await server.createCourier());
  await world.network.release();
  await world.run(replayOutbox());
  assert.deepEqual([world.state().orders.byId, selectWaitingCount(world.state())], [{}, 0]);
  const theirs = world.network.requests.filter(({ headers }) =>
    headers.Authorization?.endsWith(world.phone.credentials.token),
  );
  assert.ok(theirs.length > 0 && theirs.every(({ url }) => !url.includes(world.order.id)));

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
  await world.run(startPresence());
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

test('a sign-out made offline follows the outbox when the network returns, with the time of its tap', async () => {
  const world = await dutyPhoneHolding('at_guest');
  const { token } = world.phone.credentials;
  const { startedAt } = world.state().session.presence;
  world.passTime(10 * 60_000);
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  await world.run(signOut(() => true));
  assert.deepEqual([world.state().session.status, world.phone.credentials], ['signedOut', null]);

  world.passTime(20 * 3_600_000);
  world.app.kill();
  world.setNetwork('fine');
  assert.equal(await world.phone.start().dispatch(replayInBackground()), true);
  assert.equal((await world.onServer(world.order)).status, 'delivered');
  assert.equal((await server.callWith(token)('GET', '/me')).status, 401);
  const ended = (await world.call('POST', '/presence/stop', {})).body;
  assert.deepEqual([ended.startedAt, ended.minutes, world.phone.signOuts], [startedAt, 10, []]);
});

test("a sign-out whose session has ended waits, with its steps, for that courier's next one", async () => {
  const world = await dutyPhoneHolding('at_guest');
  const { id: courierId, displayName: name } = world.courier;
  world.passTime(60 * 60_000);
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  await world.run(signOut(() => true));
  const waiting = { courierId, name, counts: { steps: 1, reportChanges: 0 } };
  assert.deepEqual(await world.run(readUnsentWork()), [{ ...waiting, needs: 'network' }]);

  world.passTime(4 * 3_600_000);
  await world.endSessions();
  world.setNetwork('fine');
  await world.run(sendSignOuts());
  assert.deepEqual(await world.run(readUnsentWork()), [{ ...waiting, needs: 'signIn' }]);
  assert.equal(world.state().device.unsentSignOuts, false, 'there is nothing to retry meanwhile');

  await world.signIn(await server.createCourier());
  await world.run(sendSignOuts());
  assert.ok(world.network.requests.every(({ url }) => url !== '/presence/stop'));
  await world.run(signOut(() => true));

  await world.restart();
  await world.signIn();
  await world.run(catchUp());
  const { status, presence } = world.state().session;
  assert.deepEqual([status, presence, world.phone.signOuts], ['signedIn', null, []]);
  assert.deepEqual(await world.run(readUnsentWork()), []);
  const ended = await server.callWith(world.phone.credentials.token)('POST', '/presence/stop');
  assert.equal(ended.body.minutes, 60);
});

test('a sign-in opens no session until it has passed the waiting sign-out on', async () => {
  const world = await dutyPhoneHolding('accepted');
  world.passTime(30 * 60_000);
  world.network.fateOf = ({ url }) =>
    ['/auth/logout', '/presence/stop'].includes(url) ? 'lostRequest' : 'fine';
  await world.run(signOut(() => true));
  world.passTime(30 * 60_000);
  const { login, password } = world.courier;
  assert.equal(await world.run(signIn({ login, password })), 'unanswered');

  world.network.fateOf = ({ url }) => (url === '/auth/logout' ? 'lostRequest' : 'fine');
  assert.equal(await world.run(signIn({ login, password })), null);
  assert.deepEqual([world.state().session.presence, selectIsDutyPhone(world.state())], [null, true]);
  assert.equal((await world.call('POST', '/presence/stop')).body.minutes, 30);
});

test('a courier who has never had presence on can sign in again after signing out offline', async () => {
  const world = await courierHolding();
  const newcomer = await server.createCourier();
  await world.run(signOut(() => true));
  await world.signIn(newcomer);
  world.network.fateOf = ({ url }) => (url === '/auth/logout' ? 'lostRequest' : 'fine');
  await world.run(signOut(() => true));
  await world.signIn(newcomer);
  assert.equal(world.state().session.status, 'signedIn');
});

test("a spare knows that it isn't on duty, across a restart too, and says that presence stays on", async () => {
  const world = await courierHolding();
  await world.restart();
  assert.equal(selectIsDutyPhone(world.state()), false);
  let warning;
  await world.run(signOut((leftBehind) => (warning = leftBehind)));
  assert.equal(warning.presence, 'staysOn');
  assert.notEqual((await world.call('GET', '/me')).body.presence, null);
});

test("a spare's sign-out is dropped with its session, and never passed on", async () => {
  const world = await courierHolding();
  world.setNetwork('lostRequest');
  await world.run(signOut(() => true));
  await world.endSessions();
  world.setNetwork('fine');
  await world.run(sendSignOuts());
  assert.deepEqual(world.phone.signOuts, []);
});

test('a sign-out with an order in hand says that presence ends, and ends it', async () => {
  const world = await dutyPhoneHolding('picked_up');
  let warning;
  await world.run(signOut((leftBehind) => (warning = leftBehind)));
  assert.deepEqual([warning.active, warning.presence], [1, 'endsNow']);
  assert.equal((await world.call('GET', '/me')).body.presence, null);
});

test('the word that presence ran to its limit lasts until it is turned on again', async () => {
  const world = await dutyPhoneHolding();
  world.passTime(17 * 3_600_000);
  await world.run(refreshAll());
  await world.restart();
  assert.equal(selectEndedAtLimit(world.state()), true);
  await world.run(startPresence());
  await world.run(stopPresence());
  assert.equal(selectEndedAtLimit(world.state()), false);
});

test('two sign-outs that go out together are both forgotten', async () => {
  const world = await courierHolding();
  world.network.fateOf = ({ url }) => (url === '/auth/logout' ? 'lostRequest' : 'fine');
  await world.run(signOut(() => true));
  await world.signIn(await server.createCourier());
  await world.run(signOut(() => true));
  assert.equal(world.phone.signOuts.length, 2);
  world.setNetwork('lateReply');
  await world.run(sendSignOuts());
  await world.network.release();
  assert.deepEqual(world.phone.signOuts, []);
});

test('sign-out warns of an unconfirmed assignment and of goods to return', async () => {
  const world = await courierHolding('picked_up');
  await server.createOrder({ courierId: world.courier.id });
  await world.cancel(world.order);
  await world.run(refreshAll());
  let warning;
  await world.run(signOut((leftBehind) => (warning = leftBehind)));
  assert.deepEqual([warning.active, warning.assigned, warning.returns], [0, 1, 1]);
});

test('a hung server holds a sign-out up only for a moment', async () => {
  const world = await dutyPhoneHolding();
  world.setNetwork('hang');
  let warning;
  await world.run(signOut((leftBehind) => (warning = leftBehind)));
  await world.network.release();
  assert.deepEqual([world.state().session.status, warning.presence], ['signedOut', 'endsLater']);
});

test('an app that dies half-way through signing out starts signed out, and finishes it', async () => {
  const world = await dutyPhoneHolding();
  const { token } = world.phone.credentials;
  await world.run(signOut(() => assert.fail('there is nothing to warn of')));
  await world.signIn();
  const second = world.phone.credentials;
  world.phone.signOuts = [{ ...second, at: new Date(server.clock.now()).toISOString() }];
  await world.restart();
  assert.equal(world.state().session.status, 'signedOut');
  await world.run(sendSignOuts());
  assert.deepEqual([world.phone.credentials, world.phone.signOuts], [null, []]);
  for (const each of [token, second.token])
    assert.equal((await server.callWith(each)('GET', '/me')).status, 401);
});

test('a deactivated courier is told so, and not that their session expired', async () => {
  const world = await courierHolding();
  await server.dispatch('PATCH', `/dispatch/couriers/${world.courier.id}`, { active: false });
  await world.run(refreshAll());
  assert.equal(world.state().session.endedBecause, 'inactive');
});

for (const [how, findOut] of Object.entries({
  'a call': (world) => world.run(refreshAll()),
  'an unsent sign-out': async (world) => {
    world.setNetwork('lostRequest');
    await world.run(signOut(() => true));
    world.setNetwork('fine');
    await world.run(sendSignOuts());
  },
  'a sign-in': async (world) => {
    world.phone.credentials = null;
    await world.restart();
    await world.signIn();
  },
})) {
  test(`unsent steps are a matter for dispatch once ${how} finds the account not active`, async () => {
    const world = await courierHolding('accepted');
    world.setNetwork('lostRequest');
    await world.confirm(world.order, 'at_venue');
    await server.dispatch('PATCH', `/dispatch/couriers/${world.courier.id}`, { active: false });
    world.setNetwork('fine');
    await findOut(world);
    await world.restart();
    const [{ needs }] = await world.run(readUnsentWork());
    assert.equal(needs, 'dispatch');
  });
}

test('a courier whose password was changed is told so', async () => {
  const world = await courierHolding();
  await server.dispatch('PATCH', `/dispatch/couriers/${world.courier.id}`, { password: 'a new one' });
  await world.run(refreshAll());
  assert.equal(world.state().session.endedBecause, 'password_changed');
});

test('a typed comment outlives the session, and only its author gets it back', async () => {
  const world = await courierHolding('accepted');
  const draft = { orderId: world.order.id, reportId: null, reason: '', comment: 'The lift is bro' };
  await world.run(keepDraft(draft));
  await world.endSessions();
  await world.run(refreshAll());
  await world.signIn(await server.createCourier());
  assert.deepEqual(world.state().drafts, {});
  await world.run(signOut(() => true));
  await world.signIn();
  assert.deepEqual(world.state().drafts[world.order.id], draft);
});
