import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES } from '../../../rules/index.js';
import { DAY, HOUR } from '../../common/time.js';
import { send } from '../support/client.js';
import { dumpDatabase } from '../support/everyRoute.js';
import { receiverFor } from '../support/receiver.js';
import { cancel, correct, lookUp, readLog, reissue, serverFor, settle, statuses } from '../support/setup.js';
import { databaseIn, execute, reopen, savedWith } from '../support/storedFormats.js';
import { eventually } from '../support/waiting.js';

const FIRST = savedWith(1);

test("a database in the first release's format opens, and its work can be carried on", async (t) => {
  const { credentials, deliveredId, activeId, stepId } = FIRST;
  const { server, courier } = await reopen(t, await databaseIn(1), FIRST);

  assert.ok((await server.signIn(credentials)).token);
  assert.equal((await courier.get('/shifts?month=2027-01')).length, 1);
  const delivered = await lookUp(server, { id: deliveredId });
  assert.deepEqual([statuses(delivered.events), delivered.pickupCheck.packageIntact], [STAGES, true]);
  assert.equal((await send(server.url, 'GET', `/track/${delivered.trackingToken}`)).body.status, 'delivered');

  const [active] = await courier.get('/orders?scope=assigned');
  assert.deepEqual([active.id, active.reports[0].comment, active.items.length], [activeId, 'Edited', 2]);
  assert.equal((await courier.step(active, 'at_venue', { id: stepId })).body.version, active.version);
  await courier.bringTo(active, 'delivered');
  const [day] = await courier.get('/earnings?from=2027-01-04&to=2027-01-04');
  assert.deepEqual([day.deliveries, day.amount, day.presenceMinutes], [2, '13.00', 45]);
});

test("the first release's orders and reports can be repeated, changed, corrected and reissued", async (t) => {
  const { server, courier } = await reopen(t, await databaseIn(1), FIRST);
  const delivered = await lookUp(server, { id: FIRST.deliveredId });
  assert.deepEqual(
    await server.dispatch('POST', '/dispatch/orders', { ...delivered, courierId: null }),
    delivered,
  );

  const active = await correct(server, { id: FIRST.activeId }, { guestNote: 'Side door' });
  const edited = await courier.call('PATCH', `/reports/${active.reports[0].id}`, {
    comment: 'Again',
    at: FIRST.savedAt,
  });
  assert.deepEqual([edited.body.comment, edited.body.createdAt], ['Again', active.reports[0].createdAt]);
  assert.equal((await courier.bringTo(await reissue(server, active), 'accepted')).guestNote, 'Side door');
  assert.deepEqual(statuses(await readLog(server)), [
    'at_venue',
    'at_venue',
    'cancelled',
    'available',
    'accepted',
  ]);
});

/** What `actual` has under the keys of `saved`, since later releases may add fields. */
function asIn(saved, actual) {
  if (Array.isArray(saved)) return saved.map((entry, index) => asIn(entry, actual?.[index]));
  if (saved === null || typeof saved !== 'object') return actual;
  return Object.fromEntries(Object.entries(saved).map(([key, value]) => [key, asIn(value, actual?.[key])]));
}

for (const format of [2, 3, 4]) {
  test(`a database in format ${format} opens whole, and its webhook carries on`, async (t) => {
    const settings = await databaseIn(format);
    const receiver = await receiverFor(t);
    const saved = savedWith(format, settings);
    const { server, courier } = await reopen(t, { ...settings, ...receiver.settings }, saved);

    assert.deepEqual(asIn(saved.orders, await server.dispatch('GET', '/dispatch/orders')), saved.orders);
    assert.deepEqual(asIn(saved.events, await readLog(server)), saved.events);
    const active = await server.createOrder(saved.published);
    assert.equal(active.id, saved.activeId);
    await courier.bringTo(active, 'delivered');
    const [day] = await courier.get('/earnings?from=2027-01-04&to=2027-01-04');
    assert.deepEqual([day.deliveries, day.amount], [2, '16.00']);
    const log = await readLog(server);
    await eventually(() => assert.deepEqual(receiver.received, log));
  });
}

test("format 2's offers stay open, its settled pay keeps its day, and its reissues can be repeated", async (t) => {
  const settings = await databaseIn(2);
  const saved = savedWith(2, settings);
  const readyAt = Date.parse(saved.savedAt) + HOUR;
  await execute(settings, `update orders set "readyAt" = ${readyAt} where status = 'available'`);
  const { server, courier } = await reopen(t, settings, saved);

  const [offer] = await courier.get('/orders?scope=available');
  assert.deepEqual([offer.offerAt, (await lookUp(server, offer)).promisedAt], [offer.createdAt, null]);

  const replaced = saved.orders.find((order) => order.replacedBy);
  const asItIs = { courierId: replaced.courierId, guestAddress: 'Harbour Road 9' };
  assert.equal((await reissue(server, replaced, asItIs)).id, saved.activeId);
  await assert.rejects(reissue(server, replaced, { payout: 1 }), /409.*"replaced"/);

  server.clock.advance(DAY);
  await settle(server, replaced, 4);
  const days = await courier.get('/earnings?from=2027-01-04&to=2027-01-05');
  assert.deepEqual(
    days.map(({ settled }) => settled),
    ['4.00', '0.00'],
  );
});

test('a comment logged by format 2 goes with its guest, whichever release erased them', async (t) => {
  const erasedLater = await databaseIn(2);
  const saved = savedWith(2, erasedLater);
  const { server } = await reopen(t, erasedLater, saved);
  await cancel(server, { id: saved.activeId });
  await server.dispatch('DELETE', `/dispatch/orders/${saved.activeId}/guest`);
  assert.doesNotMatch((await dumpDatabase(server)).join(), /Wet bag|Edited/);

  const erasedBefore = await databaseIn(2);
  await execute(
    erasedBefore,
    `update orders set status = 'cancelled', "endedAt" = "acceptedAt", "guestErasedAt" = "acceptedAt",
      "publishedHash" = 'a-digest' where id = '${saved.activeId}';
    update "statusEvents" set lat = 12.3456, lon = 12.3456 where "orderId" = '${saved.activeId}'`,
  );
  const upgraded = await reopen(t, erasedBefore, saved);
  assert.doesNotMatch((await dumpDatabase(upgraded.server)).join(), /Wet bag|Edited|a-digest|12\.3456/);
});

test("format 3's held-back offer opens on time, and its reissue can be repeated", async (t) => {
  const settings = await databaseIn(3);
  const saved = savedWith(3, settings);
  const { server, courier } = await reopen(t, settings, saved);

  const replaced = saved.orders.find((order) => order.replacedBy);
  assert.equal((await reissue(server, replaced, { courierId: replaced.courierId })).id, saved.activeId);

  const heldBack = saved.orders.find((order) => order.offerAt > saved.savedAt);
  assert.equal((await courier.take(heldBack)).status, 404);
  server.clock.set(Date.parse(heldBack.offerAt));
  assert.equal((await courier.take(heldBack)).status, 200);
});

const DOORS_IN_FORMAT_3 = {
  here: ['here', null],
  left: ['left', 'courier_left'],
  returning: ['returning', 'coming_back'],
  moved: ['returning', 'coming_back'],
};

for (const [stored, expected] of Object.entries(DOORS_IN_FORMAT_3)) {
  test(`a door that format 3 had as ${stored} stays so`, async (t) => {
    const settings = await databaseIn(3);
    const saved = savedWith(3, settings);
    const course = { arrivals: { [saved.activeId]: { place: null, door: stored, reopenedAt: null } } };
    await execute(
      settings,
      `update orders set status = 'at_guest' where id = '${saved.activeId}';
      update "statusEvents" set status = 'at_guest' where "orderId" = '${saved.activeId}' and status = 'at_venue';
      update couriers set "courseJson" = '${JSON.stringify(course)}'`,
    );
    const { server } = await reopen(t, settings, saved);
    const { door, trackingToken } = await lookUp(server, { id: saved.activeId });
    const { situation } = (await send(server.url, 'GET', `/track/${trackingToken}`)).body;
    assert.deepEqual([door, situation], expected);
  });
}

test('a database from a later version, or in another currency, is refused', async (t) => {
  const settings = await databaseIn(1);
  await assert.rejects(serverFor(t, { settings: { ...settings, currency: 'USD' } }), /holds orders in EUR/);
  await execute(settings, "insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')");
  await assert.rejects(serverFor(t, { settings }), /written by a newer version/);
});
