import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../common/time.js';
import { CENTRE } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import {
  assertRefused,
  assign,
  cancel,
  correct,
  ids,
  iso,
  reissue,
  scene,
  serverFor,
  times,
} from '../support/setup.js';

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
  const pasted = await server.createOrder({ guestPhone: '\u202a+1 (555) 010\u20119999\u202c' });
  assert.equal(pasted.guestPhone, '+1 (555) 010-9999');
  for (const guestPhone of ['555-0123 x9', '040 555 0123 / 050 555 0199', 'ring the bell']) {
    assert.equal((await server.createOrder({ guestPhone })).guestPhone, guestPhone);
  }
  const venue = await server.createVenue({ type: ' Restaurant', name: ' Luna ' });
  assert.deepEqual([venue.type, venue.name], ['restaurant', 'Luna']);
});

test('a repeated externalId gives the first order, even when the repeats race', async (t) => {
  const server = await serverFor(t);
  const venueId = (await server.createVenue()).id;
  const orders = await times(8, (index) =>
    server.createOrder({ venueId, externalId: 'shop-1', payout: index % 2 ? 6.5 : '6.50' }),
  );

  orders.forEach((order) => assert.deepEqual(order, orders[0]));
  assert.equal((await server.dispatch('GET', '/dispatch/orders')).length, 1);
  assert.match(orders[0].code, /^[A-Z2-9]{4}$/);
});

test('an externalId repeated with another order is refused, and a true repeat outlives a correction', async (t) => {
  const server = await serverFor(t);
  const first = { externalId: 'shop-1', venueId: (await server.createVenue()).id };
  const order = await correct(server, await server.createOrder(first), { guestLabel: 'Mary', payout: 8 });

  const otherVenue = { venueId: (await server.createVenue()).id };
  for (const other of [
    otherVenue,
    { guestLabel: 'Mary' },
    { guestNote: null },
    { items: [item(1)] },
    { payout: 8 },
  ]) {
    await assert.rejects(
      server.createOrder({ ...first, ...other }),
      /409: {"code":"duplicate","message":"[^"]+"}$/,
    );
  }
  assert.deepEqual(await server.createOrder({ ...first, readyAt: order.createdAt }), order);

  const race = await Promise.allSettled(
    [1, 2, 3, 4].map((payout) => server.createOrder({ externalId: 2, payout })),
  );
  assert.equal(race.filter(({ value }) => value).length, 1);
});

test('a trip or a time that must be a mistake is refused with its likely cause', async (t) => {
  const server = await serverFor(t);
  const publish = (guestLat, guestLon) => server.createOrder({ guestLat, guestLon });
  await assert.rejects(server.createOrder({ readyAt: '2172-01-06T10:00Z' }), /400.*readyAt: is over a day/);
  for (const field of ['readyAt', 'promisedAt']) {
    const hoursAgo = (hours) => ({ [field]: iso(server.clock.now() - hours * HOUR) });
    const refusal = new RegExp(`400.*${field}: is over a day in the past`);
    const order = await server.createOrder(hoursAgo(23));
    await assert.rejects(server.createOrder(hoursAgo(25)), refusal);
    await assert.rejects(correct(server, order, hoursAgo(25)), refusal);
    await assert.rejects(reissue(server, order, hoursAgo(25)), refusal);
  }
  await assert.rejects(publish(0, 0), /400.*guestLat: the guest is \d+ km.*0,0/);
  await assert.rejects(publish(CENTRE.lon, CENTRE.lat), /400.*swapped/);
  await assert.rejects(publish(CENTRE.lat + 0.46, CENTRE.lon), /400.*52 km.*MAX_TRIP_KM is 50/);
  assert.equal((await publish(CENTRE.lat + 0.44, CENTRE.lon)).status, 'available');
});

test('on creating, an optional field that is null or empty counts as left out', async (t) => {
  const server = await serverFor(t);
  for (const blank of [null, '', ' ']) {
    const fields = {
      guestNote: blank,
      guestPhone: blank,
      readyAt: blank,
      courierId: blank,
      externalId: blank,
    };
    const venueId = (await server.createVenue({ phone: blank })).id;
    const order = await server.createOrder({ ...fields, venueId, items: [item(1, { fragile: blank })] });
    Object.keys(fields).forEach((field) => assert.equal(order[field], null));
    assert.deepEqual([order.venue.phone, order.items[0].fragile], [null, false]);
  }
});

test('an order needs a known venue, and an assignee who is known and active', async (t) => {
  const server = await serverFor(t);
  const inactive = await server.createCourier({ active: false });
  await assert.rejects(server.createOrder({ venueId: randomUUID() }), /404.*No such venue/);
  await assert.rejects(server.createOrder({ courierId: randomUUID() }), /404.*No such courier/);
  await assert.rejects(server.createOrder({ courierId: inactive.id }), /400.*not active/);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/orders'), []);
});

test('orders are found by their code as it is typed, reissued and finished ones too', async (t) => {
  const { server, order } = await scene(t, 'accepted');
  await server.createOrder();
  const successor = await reissue(server, order);
  const found = async (query) => ids(await server.dispatch('GET', `/dispatch/orders?${query}`));

  assert.deepEqual(
    (await found(`code=%20${order.code.toLowerCase()}`)).sort(),
    ids([order, successor]).sort(),
  );
  assert.deepEqual(await found(`code=${order.code}&status=available`), [successor.id]);
  assert.deepEqual(await found('code=0000'), []);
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

test('orders can be listed by courier and externalId, and no list takes an unknown filter', async (t) => {
  const { server, courier, order } = await scene(t, 'delivered');
  const assigned = await server.createOrder({ courierId: courier.id });
  const external = await server.createOrder({ externalId: 1001 });
  const listed = async (query) => ids(await server.dispatch('GET', `/dispatch/orders?${query}`));

  assert.deepEqual(await listed(`courierId=${courier.id}`), ids([order, assigned]));
  assert.deepEqual(await listed(`courierId=${courier.id}&status=assigned`), [assigned.id]);
  assert.deepEqual([await listed('externalId=1001'), await listed('externalId=1002')], [[external.id], []]);
  for (const list of ['orders', 'venues', 'reports', 'events']) {
    await assert.rejects(
      server.dispatch('GET', `/dispatch/${list}?colour=red`),
      /400.*colour: is not one of limit/,
    );
  }
});
