import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { offset } from '../../common/geo.js';
import { LIMITS } from '../../common/limits.js';
import { DAY, HOUR } from '../../common/time.js';
import { CENTRE } from '../support/client.js';
import { offDuty, onDuty } from '../support/courier.js';
import { connect, openSocket, socketUrl } from '../support/listeners.js';
import { assign, cancel, ids, scene, serverFor, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const summary = ({ received }) =>
  received.slice(1).map(({ type, reason }) => (reason ? `${type} ${reason}` : type));

async function listening(server, pendingCourier) {
  const courier = await pendingCourier;
  return { ...courier, ...(await connect(server, courier)) };
}

/** The pong comes after whatever else has been sent by then. */
async function assertHeard(phone, expected) {
  await eventually(() => assert.deepEqual(summary(phone), expected));
  phone.say({ type: 'ping' });
  await phone.next('pong');
  assert.deepEqual(summary(phone), [...expected, 'pong']);
}

test('a ping is answered, and other messages are ignored', async (t) => {
  const { server, courier } = await scene(t);
  const { socket, say, next, received } = await connect(server, courier);
  ['{', 'null', '{"type":"other"}'].forEach((message) => socket.send(message));
  say({ type: 'ping' });
  await next('pong');
  assert.deepEqual(
    received.map(({ type }) => type),
    ['ready', 'pong'],
  );
});

test('an offer goes to those near with presence on, and is withdrawn from all but the winner', async (t) => {
  const server = await serverFor(t);
  const [winner, loser, far, absent] = await Promise.all(
    [onDuty(server), onDuty(server), onDuty(server, offset(CENTRE, 9000, 0)), offDuty(server)].map(
      (courier) => listening(server, courier),
    ),
  );
  await absent.call('POST', '/me/position', CENTRE);
  const order = await server.createOrder();

  const offered = await loser.next('offered');
  assert.deepEqual(offered, {
    type: 'offered',
    orderId: order.id,
    version: 1,
    order: (await loser.get('/orders?scope=available'))[0],
  });
  await winner.take(order);

  assert.deepEqual(await loser.next('withdrawn'), {
    type: 'withdrawn',
    orderId: order.id,
    version: 2,
    reason: 'taken',
  });
  await assertHeard(winner, ['offered', 'changed']);
  await assertHeard(far, []);
  await assertHeard(absent, []);
});

test('presence and a position count for offers as soon as they are acknowledged', async (t) => {
  const server = await serverFor(t);
  const courier = await listening(server, offDuty(server));
  await courier.call('POST', '/presence/start', offset(CENTRE, 9000, 0));
  await courier.call('POST', '/me/position', CENTRE);
  const order = await server.createOrder();
  assert.equal((await courier.next('offered')).orderId, order.id);
});

test('assigning, reassigning and cancelling each tell the right couriers', async (t) => {
  const server = await serverFor(t);
  const [first, second] = await times(2, () => listening(server, onDuty(server)));
  const order = await server.createOrder();
  await first.next('offered');

  await assign(server, order, first);
  assert.equal((await first.next('assigned')).order.status, 'assigned');
  await assign(server, order, second);
  await second.next('assigned');
  await cancel(server, order);
  assert.equal((await second.next('cancelled')).order.status, 'cancelled');

  const offer = await server.createOrder();
  await first.next('offered');
  await cancel(server, offer);

  const last = ['offered', 'withdrawn cancelled'];
  await assertHeard(first, ['offered', 'assigned', 'withdrawn reassigned', ...last]);
  await assertHeard(second, ['offered', 'withdrawn assigned', 'assigned', 'cancelled', ...last]);
});

test('no offer falls between "ready" and the fetch that follows it', async (t) => {
  const { server, courier, order } = await scene(t);
  const publishing = times(30, () => server.createOrder({ venueId: order.venueId }));
  const { received } = await connect(server, courier);
  const fetched = ids(await courier.get('/orders?scope=available'));
  const published = ids(await publishing);

  await eventually(() => {
    const known = [...fetched, ...received.map(({ orderId }) => orderId)];
    assert.deepEqual(
      published.filter((id) => !known.includes(id)),
      [],
    );
  });
});

const ENDINGS = {
  'signing out': (server, courier) => courier.call('POST', '/auth/logout'),
  'a lost phone': (server, { id }) => server.dispatch('DELETE', `/dispatch/couriers/${id}/sessions`),
  deactivation: (server, { id }) => server.dispatch('PATCH', `/dispatch/couriers/${id}`, { active: false }),
  expiry: (server) => server.clock.advance(31 * DAY),
};
for (const [cause, end] of Object.entries(ENDINGS)) {
  test(`${cause} closes the socket with 4401`, async (t) => {
    const { server, courier } = await scene(t);
    const { closed } = await connect(server, courier);
    await end(server, courier);
    assert.equal(await closed, 4401);
  });
}

test("signing out on one phone leaves another's socket open", async (t) => {
  const { server, courier } = await scene(t);
  const otherPhone = { ...courier, ...(await connect(server, await server.signIn(courier))) };
  await courier.call('POST', '/auth/logout');
  await assertHeard(otherPhone, ['resync']);
});

test('a socket with a wrong token, or no token, is closed', async (t) => {
  const server = await serverFor(t);
  for (const [greeting, code] of [
    [{ token: server.dispatchKey }, 4401],
    [{ type: 'ping' }, 4408],
  ]) {
    const { say, closed, received } = await openSocket(server);
    say(greeting);
    assert.deepEqual([await closed, received], [code, []]);
  }
  const impatient = await serverFor(t, { settings: { socketGreetingMs: 20 } });
  assert.equal(await (await openSocket(impatient)).closed, 4408);
});

test('a peer that has gone silent is dropped', async (t) => {
  const server = await serverFor(t, { settings: { socketSilenceMs: 100, socketGreetingMs: HOUR } });
  const { socket, closed } = await openSocket(server, { autoPong: false });
  await once(socket, 'ping');
  assert.equal(await closed, 1006);
});

test('a message that is too long, or a flood of them, closes the socket', async (t) => {
  const { server, courier } = await scene(t);
  const [wordy, flooding] = await times(2, () => connect(server, courier));
  wordy.say({ type: 'ping', padding: 'x'.repeat(LIMITS.socketMessageBytes) });
  await times(10 * LIMITS.socketMessagesPerSecond, () => flooding.say({ type: 'ping' }));

  assert.ok([1006, 1009].includes(await wordy.closed));
  assert.equal(await flooding.closed, 1006);
});

test('a reader that falls far behind is dropped', async (t) => {
  const { server, courier, order } = await scene(t);
  const { socket, closed, received } = await connect(server, courier);
  socket.pause();
  t.after(() => socket.terminate());
  const items = Array(LIMITS.itemLines).fill({
    name: '語'.repeat(LIMITS.nameLength),
    quantity: 1,
    weightKg: 1,
  });

  // The operating system's buffers take the first few megabytes.
  for (let sent = 0; sent < 150; sent++) await server.createOrder({ venueId: order.venueId, items });
  socket.resume();
  assert.equal(await closed, 1006);
  assert.ok(received.length < 150);
});

test('an upgrade to any other address is turned away', async (t) => {
  const { url } = await serverFor(t);
  const [error] = await once(new WebSocket(socketUrl(url).replace('/ws', '/health')), 'error');
  assert.match(error.message, /404/);
});

test("an offer reaches each of a courier's sockets with that courier's own figures and reports", async (t) => {
  const { server, courier, order } = await scene(t);
  const further = await listening(server, onDuty(server, offset(CENTRE, 2000, 0)));
  const phones = await times(2, () => connect(server, courier));
  await courier.call('POST', `/orders/${order.id}/reports`, { reason: 'other', comment: 'No such door' });
  await Promise.all(phones.map((phone) => phone.next('changed')));
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { payout: '99' });

  for (const [phone, owner] of [...phones.map((each) => [each, courier]), [further, further]]) {
    const [listed] = await owner.get('/orders?scope=available');
    assert.equal(listed.reports.length, owner === courier ? 1 : 0);
    assert.deepEqual((await phone.next('changed')).order, listed);
  }
});

test('sockets that open together while the server is busy all have their greeting heard', async (t) => {
  const server = await serverFor(t);
  const couriers = await times(6, () => onDuty(server));
  const { id: venueId } = await server.createVenue();
  const busy = times(100, () => server.createOrder({ venueId }));
  const sockets = await Promise.all(couriers.map((courier) => times(8, () => connect(server, courier))));
  await busy;
  assert.deepEqual(new Set(sockets.flat().map(({ received }) => received[0].type)), new Set(['ready']));
});
