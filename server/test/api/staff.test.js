import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../common/time.js';
import { CENTRE } from '../support/client.js';
import { offDuty, onDuty } from '../support/courier.js';
import { assertInvalid, cancel, scene, serverFor } from '../support/setup.js';

const office = (server) => server.callWith(server.dispatchKey);

function sceneAt(t, time) {
  let now = Date.parse(time);
  const clock = { now: () => now, advance: (ms) => (now += ms) };
  return scene(t, null, { clock, settings: { timeZone: 'Europe/Helsinki' } });
}

test('the roster says who is on duty, where, and with which orders', async (t) => {
  const { server, courier, order } = await sceneAt(t, '2027-01-04T12:00:00Z');
  await courier.bringTo(await server.createOrder(), 'delivered');
  await courier.bringTo(order, 'picked_up');
  server.clock.advance(HOUR);
  const resting = await offDuty(server);
  const assigned = await server.createOrder({ courierId: resting.id });

  const [busyMe, restingMe] = [await courier.get('/me'), await resting.get('/me')];
  assert.deepEqual(await server.dispatch('GET', '/dispatch/couriers'), [
    {
      ...busyMe.courier,
      presence: busyMe.presence,
      position: { ...CENTRE, at: '2027-01-04T12:00:00.000Z' },
      heldOrderIds: [order.id],
    },
    { ...restingMe.courier, presence: null, position: null, heldOrderIds: [assigned.id] },
  ]);
  assert.deepEqual(await server.dispatch('GET', `/dispatch/couriers?after=${resting.id}`), []);
});

test("settled pay counts on the day of its first settling, and payroll adds up each courier's days", async (t) => {
  const { server, courier, order } = await sceneAt(t, '2027-01-04T23:00:00+02:00');
  await cancel(server, await courier.bringTo(order, 'picked_up'));
  server.clock.advance(2 * HOUR);
  await courier.bringTo(await server.createOrder({ payout: '4.35' }), 'delivered');
  const colleague = await onDuty(server);
  await courier.call('POST', '/presence/stop');
  for (const amount of ['6.50', '3.10']) {
    await server.dispatch('POST', `/dispatch/orders/${order.id}/settle`, { amount });
    server.clock.advance(DAY);
  }

  const totals = (deliveries, presenceMinutes, amount, settled) => ({
    deliveries,
    presenceMinutes,
    amount,
    settled,
    currency: 'EUR',
  });
  assert.deepEqual(await courier.get('/earnings?from=2027-01-04&to=2027-01-06'), [
    { date: '2027-01-04', ...totals(0, 60, '0.00', '0.00') },
    { date: '2027-01-05', ...totals(1, 60, '7.45', '3.10') },
    { date: '2027-01-06', ...totals(0, 0, '0.00', '0.00') },
  ]);
  const named = ({ id, login, displayName }) => ({ courierId: id, login, displayName });
  assert.deepEqual(await server.dispatch('GET', '/dispatch/earnings?from=2027-01-01&to=2027-01-31'), [
    { ...named(courier), ...totals(1, 120, '7.45', '3.10'), unconfirmedMinutes: 0 },
    { ...named(colleague), ...totals(0, 960, '0.00', '0.00'), unconfirmedMinutes: 960 },
  ]);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/earnings?from=2027-01-04&to=2027-01-04'), [
    { ...named(courier), ...totals(0, 60, '0.00', '0.00'), unconfirmedMinutes: 0 },
    { ...named(colleague), ...totals(0, 0, '0.00', '0.00'), unconfirmedMinutes: 0 },
  ]);
});

test("dispatch lists everybody's shifts in a month, or one courier's", async (t) => {
  const { server, courier } = await sceneAt(t, '2027-01-04T12:00:00Z');
  const colleague = await server.createCourier();
  const publish = ({ id }, startAt, endAt) =>
    server.dispatch('POST', '/dispatch/shifts', { courierId: id, startAt, endAt, zoneId: 'centre' });
  const later = await publish(courier, '2027-02-10T08:00Z', '2027-02-10T16:00Z');
  const overnight = await publish(colleague, '2027-01-31T20:00Z', '2027-01-31T23:00Z');
  await publish(courier, '2027-01-31T20:00Z', '2027-01-31T22:00Z');

  const list = (courierId) => server.dispatch('GET', `/dispatch/shifts?month=2027-02&courierId=${courierId}`);
  assert.deepEqual(await list(''), [overnight, later]);
  assert.deepEqual(await list(courier.id), [later]);
});

test('an unknown field or filter is refused, and a patch may carry the record as it was read', async (t) => {
  const { server, courier } = await scene(t);
  const [call, path] = [office(server), `/dispatch/couriers/${courier.id}`];
  assertInvalid(await call('PATCH', path, { isActive: false }), 'isActive');
  assertInvalid(await call('PATCH', path, { active: null }), 'active');
  assertInvalid(await call('PATCH', path, { displayName: '' }), 'displayName');
  for (const list of ['couriers?', 'shifts?month=2027-01&', 'earnings?from=2027-01-04&to=2027-01-04&']) {
    assertInvalid(await call('GET', `/dispatch/${list}colour=red`), 'colour');
  }

  const [read] = await server.dispatch('GET', '/dispatch/couriers');
  const patched = await server.dispatch('PATCH', path, { ...read, zoneId: 'north', pushToken: 'not theirs' });
  assert.deepEqual(
    [patched.zoneId, patched.pushToken, patched.presence.id],
    ['north', null, read.presence.id],
  );
  for (const active of [null, '']) assert.equal((await server.createCourier({ active })).active, true);
});

test('a new password needs 8 characters, and a shorter one from before still signs in', async (t) => {
  const server = await serverFor(t);
  await assert.rejects(server.createCourier({ password: '7 chars' }), /password: must have at least 8/);
  const { id, login } = await server.createCourier({ password: '8 chars!' });
  assertInvalid(
    await office(server)('PATCH', `/dispatch/couriers/${id}`, { password: '🔑🔑🔑🔑' }),
    'password',
  );

  const { db, passwords } = server.service;
  await db
    .updateTable('couriers')
    .set({ passwordHash: await passwords.hash('old') })
    .execute();
  assert.ok((await server.signIn({ login, password: 'old' })).token);
});
