import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../common/time.js';
import { CENTRE, succeeding } from '../support/client.js';
import { connect } from '../support/listeners.js';
import { assertRefused, cancel, confirmFor } from '../support/setup.js';
import { after, minute, twoPhones } from '../support/twoPhones.js';
import { eventually } from '../support/waiting.js';

/** Waits for the housekeeping that stores the close at 16 hours. */
const stored16Hours = ({ service: { db } }) =>
  eventually(() => db.selectFrom('presenceSessions').select('id').executeTakeFirstOrThrow());

test('a late sign-out ends the token, and presence at the time of the tap', async (t) => {
  const { clock, courier, signOut, duty } = await twoPhones(t);
  clock.advance(3 * HOUR);
  await signOut(after(20));

  assertRefused(await courier.call('GET', '/me'), 401, 'unauthorized');
  assert.deepEqual(await duty(), ['off', 20]);
});

test('it cuts back a session that has since been closed at 16 hours', async (t) => {
  const { server, clock, signOut, duty } = await twoPhones(t);
  clock.advance(20 * HOUR);
  await stored16Hours(server);
  await signOut(after(20));
  assert.deepEqual(await duty(), ['off', 20]);
});

test("it leaves the next day's session alone, and still cuts back its own", async (t) => {
  const { clock, other, order, signOut, duty } = await twoPhones(t);
  clock.advance(24 * HOUR);
  await other.call('POST', '/presence/start');
  await other.bringTo(order, 'at_venue');
  clock.advance(HOUR);
  await signOut(after(20));
  assert.deepEqual(await duty(), ['on', 20 + 60]);
});

test('a tap made with presence off changes no session before or after it', async (t) => {
  const { clock, other, signOut, duty } = await twoPhones(t);
  for (const change of ['stop', 'start']) {
    clock.advance(HOUR);
    await other.call('POST', `/presence/${change}`);
  }
  await signOut(after(90));
  assert.deepEqual(await duty(), ['on', 60]);
});

const WORK_SINCE = {
  'switched presence on': ({ other }) => succeeding(other.call('POST', '/presence/start')),
  'taken an order': async ({ server, other, order }) =>
    cancel(server, await other.bringTo(order, 'accepted')),
  'delivered an order': ({ other, order }) => other.bringTo(order, 'delivered'),
};
for (const [what, work] of Object.entries(WORK_SINCE)) {
  for (const [hours, expected] of [
    [1, ['on', 120]],
    [20, ['off', 960]],
  ]) {
    test(`it leaves presence alone if the courier has ${what} since, ${hours} h ago`, async (t) => {
      const story = await twoPhones(t);
      story.clock.advance(HOUR);
      await work(story);
      story.clock.advance(hours * HOUR);
      if (hours > 16) await stored16Hours(story.server);
      await story.signOut(after(20));
      assert.deepEqual(await story.duty(), expected);
    });
  }
}

for (const [tappedAt, expected] of [
  [15, ['off', 20]],
  [25, ['on', 180]],
]) {
  test(`a step replayed just before it counts by its own time: minute ${tappedAt}`, async (t) => {
    const { clock, courier, order, signOut, duty } = await twoPhones(t, 'at_guest');
    clock.advance(3 * HOUR);
    await succeeding(courier.step(order, 'delivered', after(tappedAt)));
    await signOut(after(20));
    assert.deepEqual(await duty(), expected);
  });
}

test("dispatch's steps, and a replayed one that is moved up behind them, aren't the courier's taps", async (t) => {
  const { server, clock, courier, order, signOut, duty } = await twoPhones(t, 'picked_up');
  clock.advance(HOUR);
  await server.dispatch('POST', `/dispatch/orders/${order.id}/status`, { status: 'at_guest' });
  clock.advance(HOUR);
  await succeeding(courier.step(order, 'delivered', after(15)));
  await signOut(after(20));
  assert.deepEqual(await duty(), ['off', 20]);
});

test('its time is kept between the sign-in and now', async (t) => {
  const { server, clock, courier, signOut, duty } = await twoPhones(t);
  clock.advance(HOUR);
  await signOut(after(600));
  assert.deepEqual(await duty(), ['off', 60]);

  const later = await server.signIn(courier);
  await later.call('POST', '/presence/start');
  clock.advance(HOUR);
  await later.call('POST', '/auth/logout', after(5));
  assert.deepEqual(await duty(), ['off', 60]);
});

test("it leaves the push token of the same phone's newer session", async (t) => {
  const { signIn } = await twoPhones(t);
  const [older, newer] = [await signIn('own'), await signIn('own')];
  await older.call('POST', '/presence/start');
  for (const session of [older, newer]) await session.call('PATCH', '/me', { pushToken: 'same phone' });
  await older.call('POST', '/auth/logout');
  assert.equal((await newer.get('/me')).courier.pushToken, 'same phone');
});

test("a spare's offline steps give it the duty of a session that has since been closed", async (t) => {
  const { server, clock, other, order, duty } = await twoPhones(t, 'at_guest');
  clock.advance(20 * HOUR);
  await stored16Hours(server);
  await succeeding(other.step(order, 'delivered', after(50)));
  await succeeding(other.call('POST', '/auth/logout', after(60)));
  assert.deepEqual(await duty(), ['off', 60]);
});

const ENDINGS = {
  'signing out': ({ signOut }) => signOut(),
  'a new password': ({ server, courier }) =>
    server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: 'a new one' }),
  "dispatch's sign-out": ({ server, courier }) =>
    server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`),
  deactivation: ({ server, courier }) =>
    server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { active: false }),
};
for (const [cause, end] of Object.entries(ENDINGS)) {
  test(`${cause} ends presence with Delivered untapped, which dispatch confirms next morning`, async (t) => {
    const story = await twoPhones(t, 'at_guest');
    story.clock.advance(HOUR);
    await end(story);
    assert.deepEqual(await story.duty(), ['off', 60]);

    story.clock.advance(20 * HOUR);
    await confirmFor(story.server, story.order, 'delivered');
    const [{ minutes, endedBy }] = await story.sessions();
    assert.deepEqual([minutes, endedBy], [60, 'sign_out']);
  });
}

test('a new password during an offline delivery ends the hours, whenever the steps arrive', async (t) => {
  const { server, clock, courier, order, signIn, duty } = await twoPhones(t, 'picked_up');
  clock.advance(HOUR);
  await server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: courier.password });
  clock.advance(20 * HOUR);

  const next = await signIn();
  await succeeding(next.step(order, 'at_guest', after(65)));
  await succeeding(next.step(order, 'delivered', after(70)));
  assert.deepEqual(await duty(), ['off', 60]);
});

const passOn = (phone, body) => succeeding(phone.call('POST', '/presence/stop', body));

for (const hours of [5, 20]) {
  test(`the next session passes on a sign-out whose token has expired, ${hours} h on`, async (t) => {
    const { clock, courier, order, signIn, duty } = await twoPhones(t, 'at_guest', { sessionDays: 0.1 });
    clock.advance(hours * HOUR);
    assertRefused(await courier.call('POST', '/auth/logout', after(60)), 401, 'unauthorized');

    const next = await signIn();
    await succeeding(next.step(order, 'delivered', after(55)));
    await next.call('POST', '/me/position', CENTRE);
    const ended = await passOn(next, { signedOutAt: minute(60) });
    assert.equal(ended.endedAt, minute(60));
    assert.deepEqual(await passOn(next, { signedOutAt: minute(60) }), ended);
    assert.deepEqual(await duty(), ['off', 60]);
  });
}

test("a sign-out that is passed on comes before dispatch's, and yields to later work", async (t) => {
  const { server, clock, courier, signIn, duty } = await twoPhones(t, 'accepted');
  clock.advance(HOUR);
  await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
  const next = await signIn();
  await passOn(next, { signedOutAt: minute(20), signedOutToken: courier.token });
  assert.deepEqual(await duty(), ['off', 20]);

  await next.call('POST', '/presence/start');
  clock.advance(HOUR);
  await next.bringTo(await server.createOrder(), 'delivered');
  await passOn(next, { signedOutAt: minute(90) });
  assert.deepEqual(await duty(), ['on', 80]);
});

const PROPER_ENDS = {
  'turned off': ({ courier }) => courier.call('POST', '/presence/stop'),
  'signed out of': ({ signOut }) => signOut(),
  corrected: async ({ server, sessions }) => {
    const [{ id }] = await sessions();
    await server.dispatch('PATCH', `/dispatch/presence/${id}`, { endedAt: minute(480) });
  },
};
for (const [how, end] of Object.entries(PROPER_ENDS)) {
  test(`no late sign-out shortens a session that was ${how}`, async (t) => {
    const story = await twoPhones(t);
    story.clock.advance(8 * HOUR);
    await end(story);
    await story.courier.call('POST', '/auth/logout', after(5));
    story.clock.advance(40 * DAY);
    const next = await story.signIn();
    await passOn(next, { signedOutAt: minute(5) });
    await passOn(next, { signedOutAt: minute(5), signedOutToken: story.courier.token });
    assert.deepEqual(await story.duty(), ['off', 480]);
  });
}

test("a spare phone's sign-out changes nothing when it is passed on", async (t) => {
  const { clock, courier, other, signIn, duty } = await twoPhones(t);
  clock.advance(HOUR);
  const next = await signIn();
  for (const caller of [next, courier])
    await passOn(caller, { signedOutAt: minute(20), signedOutToken: other.token });
  assert.deepEqual(await duty(), ['on', 60]);

  await courier.call('POST', '/me/position', CENTRE);
  await passOn(next, { signedOutAt: minute(20) });
  assert.deepEqual(await duty(), ['on', 60]);
});

test('another phone hears at once of each change of presence', async (t) => {
  const { server, courier, other } = await twoPhones(t);
  const socket = await connect(server, other);
  for (const [path, on] of [
    ['/presence/stop', false],
    ['/presence/start', true],
    ['/auth/logout', false],
  ]) {
    await courier.call('POST', path);
    await socket.next('resync');
    assert.equal((await other.get('/me')).presence !== null, on);
  }
});
