import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { CENTRE, succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { dumpDatabase } from '../support/everyRoute.js';
import { cancel, ids, lookUp, readLog, reissue, scene, serverFor } from '../support/setup.js';

const erase = (server, { id }) => server.dispatch('DELETE', `/dispatch/orders/${id}/guest`);
const doorOf = (order) => ({ lat: order.guestLat, lon: order.guestLon });

async function assertNowhere(server, texts) {
  const rows = await dumpDatabase(server);
  assert.deepEqual(
    rows.filter((row) => texts.some((text) => row.includes(text))),
    [],
  );
}

async function storedDigests({ service }) {
  const rows = await service.db.selectFrom('orders').select(['publishedHash', 'reissueHash']).execute();
  return rows.flatMap(Object.values).filter(Boolean);
}

test('erasing leaves nothing of the guest, in the order or in those that it replaced', async (t) => {
  const { server, courier, order: first } = await scene(t, 'picked_up');
  const door = doorOf(first);
  await courier.step(first, 'at_guest', door);
  const order = await reissue(server, first, { guestPhone: '040 765 4321' });
  await assert.rejects(erase(server, order), /409.*wrong_step/);
  await courier.take(order, door);
  await courier.bringTo(order, 'at_guest');
  await courier.step(order, 'delivered', door);
  const traces = ['Maria', 'Garden', 'Ring twice', '765 4321', door.lat, ...(await storedDigests(server))];

  const erased = await erase(server, order);

  assert.deepEqual([erased.guestLabel, erased.guestLat, erased.events.length], [null, null, 5]);
  await assertNowhere(server, traces);
  assert.deepEqual(await erase(server, order), erased);

  await courier.step(first, 'delivered', door);
  await courier.call('POST', '/me/position', CENTRE);
  await assertNowhere(server, traces);
});

test("the door goes from other orders' steps too, even where the pin was wrong", async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  const door = offset(doorOf(order), -300, 0);
  const next = await server.createOrder({ guestLabel: 'Leo', guestLat: CENTRE.lat + 0.01 });
  await courier.step(order, 'at_guest', door);
  await courier.step(order, 'delivered', door);
  await courier.take(next, offset(door, 5, 5));
  await courier.step(next, 'at_venue', CENTRE);

  await erase(server, order);

  const { events, guestLabel } = await lookUp(server, next);
  assert.deepEqual(
    events.map(({ lat }) => lat),
    [null, CENTRE.lat],
  );
  assert.equal(guestLabel, 'Leo');
  const [{ position }] = await server.dispatch('GET', '/dispatch/couriers');
  assert.equal(position.lat, CENTRE.lat);
  await assertNowhere(server, [door.lat]);
});

test("the door goes from the course too, where another order's arrival was tapped at it", async (t) => {
  const { server, courier, order } = await scene(t, 'at_guest');
  const next = await server.createOrder({ guestLabel: 'Leo', guestLat: CENTRE.lat + 0.01 });
  await courier.take(next);
  await courier.step(order, 'delivered', doorOf(order));
  await courier.step(next, 'at_venue', doorOf(order));

  await erase(server, order);
  await assertNowhere(server, [order.guestLat]);
});

test("reports' comments go, edited, deleted and late ones too, and the log keeps its events", async (t) => {
  const { server, courier, order } = await scene(t, 'at_guest');
  const other = await server.createOrder({ guestLabel: 'Leo' });
  await courier.report(other, { comment: 'Kept' });
  const edited = await succeeding(courier.report(order, { comment: 'Maria is out' }));
  const edit = (comment) => succeeding(courier.call('PATCH', `/reports/${edited.id}`, { comment }));
  await edit('Maria is in');
  const deleted = await succeeding(courier.report(order, { comment: 'Maria again' }));
  await courier.call('DELETE', `/reports/${deleted.id}`);
  await cancel(server, order);
  const logBefore = await readLog(server);

  await erase(server, order);

  assert.deepEqual(ids(await readLog(server)).slice(0, -1), ids(logBefore));
  await edit('Maria left');
  await succeeding(courier.report(order, { comment: 'Maria, queued offline' }));
  await assertNowhere(server, ['Maria']);
  assert.equal((await lookUp(server, other)).reports[0].comment, 'Kept');
});

test('no repeat tells a right guess at an erased guest from a wrong one', async (t) => {
  const server = await serverFor(t);
  const fields = { externalId: 'shop-1', venueId: (await server.createVenue()).id };
  const first = await server.createOrder(fields);
  const order = await reissue(server, first, { guestLabel: 'Maria' });
  await (await onDuty(server)).bringTo(order, 'delivered');
  const erased = await erase(server, order);

  for (const guestLabel of ['Maria', 'Leo']) {
    assert.deepEqual(await server.createOrder({ ...fields, guestLabel }), erased);
    await assert.rejects(reissue(server, first, { guestLabel }), /409.*"replaced"/);
  }
  await assert.rejects(reissue(server, first, { promisedAt: null }), /409.*"replaced"/);
});

test('naming any issue of a reissued order erases the guest from all that are over', async (t) => {
  const { server, courier, order } = await scene(t);
  const second = await reissue(server, order);
  await courier.bringTo(await reissue(server, second), 'delivered');
  const digests = await storedDigests(server);

  assert.equal((await erase(server, second)).id, second.id);
  await assertNowhere(server, ['Maria', 'Garden', order.guestLat, ...digests]);
});

test("erasing a replaced order keeps a live successor's guest, but not the digest of its own", async (t) => {
  const { server, order } = await scene(t);
  const successor = await reissue(server, order, { guestLabel: 'Leo' });
  const digests = await storedDigests(server);

  await erase(server, order);

  assert.deepEqual(await lookUp(server, successor), successor);
  await assertNowhere(server, ['Maria', ...digests]);
});

test('an order whose guest has been erased is reissued only with a guest', async (t) => {
  const { server, order } = await scene(t);
  await erase(server, await cancel(server, order));
  await assert.rejects(reissue(server, order), /400.*guestLabel: is required/);
  const { guestLabel, guestAddress, guestLat, guestLon } = order;
  const successor = await reissue(server, order, { guestLabel, guestAddress, guestLat, guestLon });
  assert.equal(successor.guestNote, null);
});
