import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onDuty } from '../support/courier.js';
import { assertRefused, assign, cancel, ids, scene, serverFor, times } from '../support/setup.js';

const item = (weightKg, overrides) => ({ name: 'Rice', quantity: 1, weightKg, ...overrides });

test('the server works out the allowance, in whole grams', async (t) => {
  const server = await serverFor(t);
  const allowance = async (...items) => (await server.createOrder({ items })).allowanceMinutes;
  assert.equal(await allowance(item(0.3), item(7.9), item(1.8)), 17);
  assert.equal(await allowance(item(1.667, { quantity: 6, fragile: true })), 29);
});

test('what people really type is understood', async (t) => {
  const server = await serverFor(t);
  for (const payout of ['6.5', 6.5, '6.50', ' 6.500 '])
    assert.equal((await server.createOrder({ payout })).payout, '6.50');
  assert.equal((await server.createOrder({ payout: 0.07 })).payout, '0.07');
  for (const payout of ['6,50', -1, '6.505', '', '1e3', null]) {
    await assert.rejects(server.createOrder({ payout }), /400.*payout: /);
  }
  const venue = await server.createVenue({ type: ' Restaurant', name: ' Luna ' });
  assert.deepEqual([venue.type, venue.name], ['restaurant', 'Luna']);
});

test('a repeated externalId gives the first order, even when the repeats race', async (t) => {
  const server = await serverFor(t);
  const venueId = (await server.createVenue()).id;
  const orders = await times(8, (index) =>
    server.createOrder({ venueId, externalId: 'shop-1', payout: index }),
  );

  orders.forEach((order) => assert.deepEqual(order, orders[0]));
  assert.equal((await server.dispatch('GET', '/dispatch/orders')).length, 1);
  assert.match(orders[0].code, /^[A-Z2-9]{4}$/);
});

test('an order needs a known venue, and an assignee who is known and active', async (t) => {
  const server = await serverFor(t);
  const inactive = await server.createCourier({ active: false });
  await assert.rejects(server.createOrder({ venueId: randomUUID() }), /404.*No such venue/);
  await assert.rejects(server.createOrder({ courierId: randomUUID() }), /404.*No such courier/);
  await assert.rejects(server.createOrder({ courierId: inactive.id }), /400.*not active/);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/orders'), []);
});

test('an order can be reassigned until it is confirmed', async (t) => {
  const { server, courier, order } = await scene(t);
  const other = await onDuty(server);
  await assign(server, order, other);
  const assigned = await assign(server, order, courier);

  assert.deepEqual(await assign(server, order, courier), assigned);
  assertRefused(await other.take(order), 409, 'already_taken');
  await courier.take(order);
  await assert.rejects(assign(server, order, other), /409.*already_taken/);
  await cancel(server, order);
  await assert.rejects(assign(server, order, other), /409.*"cancelled"/);
});

test('cancelling can be repeated, and is refused once the order is delivered', async (t) => {
  const { server, order } = await scene(t, 'delivered');
  await assert.rejects(cancel(server, order), /409.*wrong_step/);
  const cancelled = await cancel(server, await server.createOrder());
  assert.deepEqual(await cancel(server, cancelled), cancelled);
});

test('paging visits every entry once, even among those made in the same millisecond', async (t) => {
  const server = await serverFor(t, { clock: { now: () => 1_800_000_000_000 } });
  const made = {
    couriers: await times(7, () => server.createCourier()),
    orders: await times(7, () => server.createOrder()),
  };
  made.venues = made.orders.map(({ venue }) => venue);

  for (const [list, entries] of Object.entries(made)) {
    const seen = [];
    for (let after = ''; seen.length < entries.length; after = `&after=${seen.at(-1)}`) {
      const page = await server.dispatch('GET', `/dispatch/${list}?limit=3${after}`);
      assert.equal(page.length, Math.min(3, entries.length - seen.length));
      seen.push(...ids(page));
    }
    assert.deepEqual(seen.sort(), ids(entries).sort());
  }
  await assert.rejects(server.dispatch('GET', '/dispatch/venues?after=unknown'), /400.*after: /);
});

test('orders can be listed by status', async (t) => {
  const { server, order } = await scene(t, 'delivered');
  const open = await server.createOrder();
  const listed = async (status) =>
    ids(await server.dispatch('GET', `/dispatch/orders?status=${status}`)).sort();

  assert.deepEqual(await listed('delivered'), [order.id]);
  assert.deepEqual(await listed('available'), [open.id]);
  assert.deepEqual(await listed(''), ids([order, open]).sort());
  await assert.rejects(listed('lost'), /400.*status: must be one of/);
});
