import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteExpiredSessions } from '../../accounts/sessions.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { findWhere } from '../../db/rows.js';
import { CENTRE, succeeding } from '../support/client.js';
import { connect } from '../support/listeners.js';
import { assertRefused, cancel, confirmFor, reissue } from '../support/setup.js';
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

test("it leaves a newer session's push token", async (t) => {
  const { courier, other, signOut } = await twoPhones(t);
  for (const session of [courier, other]) await session.call('PATCH', '/me', { pushToken: 'same phone' });
  await signOut(after(0));
  assert.equal((await other.get('/me')).courier.pushToken, 'same phone');
});

const ENDINGS = {
  'signing out': ({ signOut }) => signOut(),
  'a new password': ({ server, courier }) =>
    server.dispatch('PATCH', `/dispatch/couriers/${courier.id}`, { password: 'a new one' }),
  "dispatch's sign-out": ({ server, courier }) =>
    server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`),
};
for (const [cause, end] of Object.entries(ENDINGS)) {
  test(`${cause} turns presence off, unless an order is active`, async (t) => {
    for (const [stage, expected] of [
      [null, ['off', 60]],
      ['accepted', ['on', 120]],
    ]) {
      const story = await twoPhones(t, stage);
      story.clock.advance(HOUR);
      await end(story);
      story.clock.advance(HOUR);
      assert.deepEqual(await story.duty(), expected);
    }
  });
}

const ORDER_ENDINGS = {
  cancels: cancel,
  reissues: reissue,
  delivers: (server, order) => confirmFor(server, order, 'delivered'),
};
for (const [does, endOrder] of Object.entries(ORDER_ENDINGS)) {
  test(`after any sign-out, presence ends when dispatch ${does} the last order`, async (t) => {
    for (const end of Object.values(ENDINGS)) {
      const story = await twoPhones(t, 'at_guest');
      const { server, clock, courier, order, duty } = story;
      const last = await courier.bringTo(await server.createOrder(), 'at_guest');
      await end(story);
      for (const each of [order, last]) {
        clock.advance(10 * MINUTE);
        await endOrder(server, each);
      }
      assert.deepEqual(await duty(), ['off', 20]);
    }
  });
}

test('a late sign-out with an order in hand gives the hours that a prompt one would', async (t) => {
  const { server, clock, order, signOut, duty } = await twoPhones(t, 'picked_up');
  clock.advance(30 * MINUTE);
  await cancel(server, order);
  clock.advance(20 * HOUR);
  await stored16Hours(server);
  await signOut(after(20));
  assert.deepEqual(await duty(), ['off', 30]);
});

for (const arrives of ['at once', 'late']) {
  test(`presence outlasts the order if another phone took over after a sign-out sent ${arrives}`, async (t) => {
    const { server, clock, order, signIn, signOut, duty } = await twoPhones(t, 'picked_up');
    if (arrives === 'at once') await signOut();
    clock.advance(10 * MINUTE);
    const next = await signIn();
    await next.call('POST', '/me/position', CENTRE);
    if (arrives === 'late') await signOut(after(0));
    await cancel(server, order);
    assert.deepEqual(await duty(), ['on', 10]);
  });
}

for (const hours of [5, 20]) {
  test(`dispatch's sign-out ends the hours once an earlier Delivered comes, ${hours} h on`, async (t) => {
    const { server, clock, courier, order, signIn, duty } = await twoPhones(t, 'picked_up');
    clock.advance(HOUR);
    await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
    clock.advance(hours * HOUR);
    if (hours > 16) await stored16Hours(server);

    const next = await signIn();
    await succeeding(next.step(order, 'at_guest', after(14)));
    await succeeding(next.step(order, 'delivered', after(15)));
    await eventually(async () => assert.deepEqual(await duty(), ['off', 60]));
  });
}

for (const [name, { tapsOn, days }] of Object.entries({
  'the next day': { days: 1 },
  'after a newer tap': { days: 1, tapsOn: true },
  "after its session's expiry": { days: 30 },
})) {
  test(`a Delivered that comes ${name} cuts back the hours that ran on until a cancellation`, async (t) => {
    const { server, clock, courier, order, signIn, duty } = await twoPhones(t, 'at_guest');
    clock.advance(HOUR);
    if (tapsOn) await succeeding(courier.call('POST', '/presence/start', {}));
    await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
    clock.advance(HOUR);
    await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
    assert.deepEqual(await duty(), ['off', 120]);
    clock.advance(days * 24 * HOUR - 1.5 * HOUR);
    await deleteExpiredSessions(server.service);

    const next = await signIn();
    await next.step(order, 'delivered', after(15));
    await eventually(async () => {
      const hours = await findWhere(server.service.db, 'presenceSessions', { courierId: courier.id });
      assert.equal(Math.round((hours.endedAt - hours.startedAt) / HOUR), 1);
    });
  });
}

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

test('a sign-out that is passed on waits for an active order, and yields to later work', async (t) => {
  const { server, clock, other, order, duty } = await twoPhones(t, 'accepted');
  clock.advance(HOUR);
  assert.equal((await passOn(other, { signedOutAt: minute(20) })).endedAt, null);
  await cancel(server, order);
  assert.deepEqual(await duty(), ['off', 60]);

  await other.call('POST', '/presence/start');
  clock.advance(HOUR);
  await other.bringTo(await server.createOrder(), 'delivered');
  await passOn(other, { signedOutAt: minute(90) });
  assert.deepEqual(await duty(), ['on', 120]);
});

test("a spare phone's sign-out changes nothing when it is passed on", async (t) => {
  const { clock, courier, other, signIn, duty } = await twoPhones(t);
  clock.advance(HOUR);
  const next = await signIn();
  await passOn(next, { signedOutAt: minute(20), signedOutToken: other.token });
  assert.deepEqual(await duty(), ['on', 60]);

  await courier.call('POST', '/me/position', CENTRE);
  await passOn(next, { signedOutAt: minute(20) });
  assert.deepEqual(await duty(), ['on', 60]);
});

test("a signed-out session that sends a later one's step doesn't keep that one from ending presence", async (t) => {
  const { clock, courier, order, signIn, signOut, duty } = await twoPhones(t, 'at_guest');
  clock.advance(20 * MINUTE);
  const next = await signIn();
  clock.advance(5 * HOUR);
  await succeeding(courier.step(order, 'delivered', after(25)));
  await signOut(after(10));
  await next.call('POST', '/auth/logout', after(30));
  assert.deepEqual(await duty(), ['off', 30]);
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
