import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metersBetween } from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { CENTRE } from '../support/client.js';
import { offDuty, onDuty } from '../support/courier.js';
import { assertRefused, cancel, ids, iso, scene, serverFor, times } from '../support/setup.js';

const AVAILABLE = '/orders?scope=available';
const availableAt = ({ lat, lon }) => `${AVAILABLE}&lat=${lat}&lon=${lon}`;

const orderAt = async (server, point) =>
  server.createOrder({ venueId: (await server.createVenue(point)).id });

test('the list holds the offers within the radius, nearest first', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server);
  const [far, near, outside, middle] = await Promise.all(
    [4990, 100, 5010, 2000].map((meters) => orderAt(server, offset(CENTRE, meters, 0))),
  );
  await server.createOrder({ courierId: (await offDuty(server)).id });

  assert.deepEqual(ids(await courier.get(AVAILABLE)), ids([near, middle, far]));
  assertRefused(await courier.call('GET', `/orders/${outside.id}`), 404, 'not_found');
  assertRefused(await courier.take(outside), 404, 'not_found');
});

test('with presence off or no position, an offer and its guest are hidden', async (t) => {
  const server = await serverFor(t);
  const order = await server.createOrder();
  const absent = await offDuty(server);
  const unplaced = await onDuty(server, {});

  assert.deepEqual(await absent.get(availableAt(CENTRE)), []);
  assert.deepEqual(await unplaced.get(AVAILABLE), []);
  for (const courier of [absent, unplaced]) {
    assertRefused(await courier.call('GET', `/orders/${order.id}`), 404, 'not_found');
  }
  assert.equal((await unplaced.get(availableAt(CENTRE)))[0].guestAddress, order.guestAddress);
});

test('the newest position wins, whichever call brought it', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const offer = await server.createOrder();
  const elsewhere = offset(CENTRE, 20_000, 0);
  const earlier = iso(server.clock.now() - MINUTE);

  await courier.call('POST', '/me/position', { ...elsewhere, at: earlier });
  await courier.step(order, 'at_venue', { ...elsewhere, at: earlier });
  assert.deepEqual(ids(await courier.get(AVAILABLE)), [offer.id]);

  // A phone whose clock is ahead must not pin the courier in place.
  await courier.call('POST', '/me/position', { ...elsewhere, at: iso(server.clock.now() + HOUR) });
  assert.deepEqual(await courier.get(AVAILABLE), []);
  assert.deepEqual(ids(await courier.get(availableAt(CENTRE))), [offer.id]);
});

test('from anywhere in a busy city, the list is the nearest 100', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server);
  const within = (meters) => {
    const distance = fc.noBias(fc.integer({ min: -meters, max: meters }));
    return fc.tuple(distance, distance).map(([north, east]) => offset(CENTRE, north, east));
  };
  const venues = [400, 5000].flatMap((meters) => fc.sample(within(meters), { seed: 1, numRuns: 130 }));
  for (const venue of venues) await orderAt(server, venue);

  const property = fc.asyncProperty(fc.oneof(within(300), within(8000)), async (position) => {
    const distance = (point) => metersBetween(position, point);
    const expected = venues
      .map(distance)
      .filter((meters) => meters <= 5000)
      .sort((a, b) => a - b)
      .slice(0, 100);
    const listed = (await courier.get(availableAt(position))).map(({ venue }) => distance(venue));
    assert.equal(listed.length, expected.length);
    // The hundredth place is settled on flat ground, which can swap venues that are a few metres apart.
    listed.forEach((meters, at) => assert.ok(Math.abs(meters - expected[at]) < 3));
  });
  await fc.assert(property, { seed: 2, numRuns: 25 });
});

test('the nearest 100 are those that pass the venue filter', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server);
  const shop = await server.createVenue();
  await times(100, () => server.createOrder({ venueId: shop.id }));
  const darkStore = await server.createVenue({ type: 'dark_store', ...offset(CENTRE, 1000, 0) });
  const further = await server.createOrder({ venueId: darkStore.id });

  assert.ok(!ids(await courier.get(AVAILABLE)).includes(further.id));
  assert.deepEqual(ids(await courier.get(`${AVAILABLE}&venueTypes=restaurant,dark_store`)), [further.id]);
});

test('offers are found across the date line', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server, { lat: -16.8, lon: 179.995 });
  const order = await orderAt(server, { lat: -16.8, lon: -179.995 });
  assert.deepEqual(ids(await courier.get(AVAILABLE)), [order.id]);
});

test('"assigned" lists assigned and active orders, and none that is over', async (t) => {
  const { server, courier } = await scene(t, 'delivered');
  const [assigned, cancelled, active] = await times(3, () => server.createOrder({ courierId: courier.id }));
  await cancel(server, cancelled);
  await courier.take(active);

  assert.deepEqual(ids(await courier.get('/orders?scope=assigned')).sort(), ids([assigned, active]).sort());
  assert.equal((await courier.get(`/orders/${cancelled.id}`)).status, 'cancelled');
});
