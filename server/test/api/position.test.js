import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { HOUR, SECOND } from '../../common/time.js';
import { findRow } from '../../db/rows.js';
import { CENTRE, succeeding } from '../support/client.js';
import { offDuty, onDuty } from '../support/courier.js';
import { cancel, ids, iso, scene, serverFor } from '../support/setup.js';

const north = (meters) => offset(CENTRE, meters, 0);
const report = (courier, body) => succeeding(courier.call('POST', '/me/position', body));
const storedLat = async ({ service }, { id }) => (await findRow(service.db, 'couriers', id)).lat;
const listed = async (server) => (await server.dispatch('GET', '/dispatch/couriers'))[0];

test('off duty no call stores a position, even with an order assigned', async (t) => {
  const server = await serverFor(t);
  const courier = await offDuty(server);
  const order = await server.createOrder({ courierId: courier.id });

  await report(courier, CENTRE);
  await courier.get(`/orders?scope=available&lat=${CENTRE.lat}&lon=${CENTRE.lon}`);
  await courier.take(order, CENTRE);
  await courier.call('POST', '/presence/stop', CENTRE);
  assert.equal(await storedLat(server, courier), null);
});

test('turning presence off forgets the position', async (t) => {
  const { server, courier } = await scene(t);
  assert.equal(await storedLat(server, courier), CENTRE.lat);
  await courier.call('POST', '/presence/stop', CENTRE);
  assert.equal(await storedLat(server, courier), null);
});

test('an active order keeps the courier on duty after presence has ended, and no longer', async (t) => {
  const { server, courier, order } = await scene(t, 'at_guest');
  await server.createOrder();
  server.clock.advance(17 * HOUR);
  await report(courier, north(100));
  const { presence, position } = await listed(server);
  assert.deepEqual([presence, position.lat], [null, north(100).lat]);

  await courier.step(order, 'delivered');
  assert.equal((await listed(server)).position, null);
  await courier.call('POST', '/presence/start');
  assert.equal((await listed(server)).position, null);
  assert.deepEqual(await courier.get('/orders?scope=available'), []);
});

test('a coarse position lists offers', async (t) => {
  const server = await serverFor(t);
  const courier = await onDuty(server, { ...CENTRE, accuracy: 2000 });
  const order = await server.createOrder();
  assert.deepEqual(ids(await courier.get('/orders?scope=available')), [order.id]);
});

test('the newest position wins, but a precise one outranks a coarse one for 30 seconds', async (t) => {
  const { server, courier } = await scene(t);
  const start = server.clock.now();
  server.clock.advance(HOUR);
  const fixes = [
    [100, 10, 'kept'],
    [99, 10, 'dropped'],
    [129, 2000, 'dropped'],
    [130, 2000, 'kept'],
    [131, 2000, 'kept'],
    [130, 2000, 'dropped'],
    [110, null, 'kept'],
  ];
  for (const [index, [second, accuracy, expected]] of fixes.entries()) {
    const point = north(index + 1);
    await report(courier, { ...point, accuracy, at: iso(start + second * SECOND) });
    assert.equal(
      (await storedLat(server, courier)) === point.lat ? 'kept' : 'dropped',
      expected,
      `fix ${index}`,
    );
  }
});

const ENDINGS = {
  delivered: ({ courier, order }) => courier.step(order, 'delivered', CENTRE),
  cancelled: ({ server, order }) => cancel(server, order),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`no position is kept once the last order is ${ending}, after presence has ended`, async (t) => {
    const story = await scene(t, 'at_guest');
    const { server, courier } = story;
    server.clock.advance(17 * HOUR);
    await courier.call('POST', '/presence/stop');
    await end(story);
    const { lat, fixLat } = await findRow(server.service.db, 'couriers', courier.id);
    assert.deepEqual([lat, fixLat], [null, null]);
  });
}

test('a position keeps its own time, whichever call brings it', async (t) => {
  const { server, courier, order } = await scene(t);
  const calls = [
    (fix) => courier.call('GET', `/orders?scope=available&${new URLSearchParams(fix)}`),
    (fix) => courier.call('POST', '/presence/start', fix),
    (fix) => courier.take(order, fix),
    (fix) => courier.step(order, 'at_venue', fix),
    (fix) => courier.call('POST', '/me/position', fix),
  ];
  for (const send of calls) {
    server.clock.advance(HOUR);
    const takenAt = server.clock.now() - 100 * SECOND;
    await succeeding(send({ ...north(10), positionAt: iso(takenAt) }));
    await succeeding(send({ ...north(20), positionAt: iso(takenAt - SECOND) }));
    assert.deepEqual((await listed(server)).position, { ...north(10), at: iso(takenAt) });
  }
});

test("a late step at an erased guest's door doesn't become the courier's position", async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  await cancel(server, order);
  await server.dispatch('DELETE', `/dispatch/orders/${order.id}/guest`);
  await courier.step(order, 'at_guest', { lat: order.guestLat, lon: order.guestLon });
  assert.equal(await storedLat(server, courier), CENTRE.lat);
});
