import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAGES, STEPS } from '@courier-delivery/rules';
import { takeFix } from '../../store/device/position.js';
import { dismissCancellation } from '../../store/orders/dismiss.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { confirmStep, createReport, deleteReport, editReport } from '../../store/outbox/taps.js';
import { replayInBackground } from '../../store/session/signIn.js';
import { selectAtLimit, selectGate, selectUnseenCancellations } from '../../store/state/orderSelectors.js';
import { selectAllEntries, selectWaitingCount } from '../../store/state/outbox.js';
import { receiveOrder } from '../../store/sync/receive.js';
import { lookUpOrder, refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server, statusesOf } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const REPORT = { reason: 'missing_item', comment: 'No eggs' };
const isReportCall = ({ url }) => url.includes('reports');

async function reconnect(world) {
  world.setNetwork('fine');
  await world.run(replayOutbox({ afresh: true }));
}

test('two jobs finished offline each keep their own data', async () => {
  const world = await courierHolding('accepted', 'accepted');
  const [first, second] = world.orders;
  world.setNetwork('lostRequest');
  await world.run(takeFix({ lat: 10, lon: 11 }));
  await world.confirm(first, ...STEPS);
  await world.run(takeFix({ lat: 10.01, lon: 11 }));
  await world.run(createReport(second.id, REPORT));
  await world.confirm(second, ...STEPS);
  await reconnect(world);

  for (const [order, lat, reports] of [
    [first, 10, 0],
    [second, 10.01, 1],
  ]) {
    const stored = await world.onServer(order);
    assert.deepEqual(statusesOf(stored.events), STAGES);
    assert.equal(stored.events.at(-1).lat, lat);
    assert.equal(stored.reports.length, reports);
    assert.deepEqual(
      stored.pickupCheck.checkedItemIds,
      order.items.map(({ id }) => id),
    );
  }
  assert.deepEqual(
    [
      ...storedKeys(world.phone, 'entry'),
      ...storedKeys(world.phone, 'order'),
      ...storedKeys(world.phone, 'check'),
    ],
    [],
  );
});

test('a completion survives the app dying just after the tap, and the background task sends it', async () => {
  const world = await courierHolding('at_guest');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  world.app.kill();

  world.setNetwork('fine');
  assert.equal(await world.phone.start().dispatch(replayInBackground()), true);
  assert.equal((await world.onServer(world.order)).status, 'delivered');
});

test('a lost reply does not jam the queue', async () => {
  const world = await courierHolding('picked_up');
  world.setNetwork('lostReply');
  await world.confirm(world.order, 'at_guest', 'delivered');
  assert.equal(selectWaitingCount(world.state()), 2);
  await reconnect(world);
  assert.equal(selectWaitingCount(world.state()), 0);
  assert.deepEqual(statusesOf((await world.onServer(world.order)).events), STAGES);
});

for (const fate of ['lostRequest', 'serverError', 'throttled', 'portal', 'portalSignIn']) {
  test(`${fate} keeps the step, the cache and the session`, async () => {
    const world = await courierHolding('accepted');
    world.setNetwork(fate);
    await world.confirm(world.order, 'at_venue');
    await world.run(refreshAll());
    assert.equal(world.state().session.status, 'signedIn');
    assert.deepEqual(
      world.shown(world.order).events.map(({ pendingSync }) => pendingSync),
      [false, true],
    );
  });
}

test('a step takes no position rather than wait for one or use an old one', async () => {
  const world = await courierHolding('accepted');
  await world.run(takeFix({ lat: 10, lon: 11 }));
  world.phone.elapsedMs += 10 * 60_000;
  await world.confirm(world.order, 'at_venue');
  const { status, lat } = (await world.onServer(world.order)).events.at(-1);
  assert.deepEqual({ status, lat }, { status: 'at_venue', lat: null });
});

test('when the write fails, the courier is told and the screen stays', async () => {
  const world = await courierHolding('accepted');
  world.phone.storageFull = true;
  await world.confirm(world.order, 'at_venue');
  assert.equal(world.shown(world.order).status, 'accepted');
  assert.equal(world.state().notices.passing.kind, 'notSaved');
  assert.equal((await world.onServer(world.order)).status, 'accepted');
});

test('storage that fills up later does not stop queued steps from going out', async () => {
  const world = await courierHolding('picked_up');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'at_guest', 'delivered');
  world.phone.storageFull = true;
  await reconnect(world);
  assert.equal((await world.onServer(world.order)).status, 'delivered');
});

test('only the step that the button shows can be confirmed', async () => {
  for (const [index, status] of STAGES.slice(0, -1).entries()) {
    const world = await courierHolding(status);
    await world.completeCheck(world.order);
    for (const step of STEPS.filter((each) => each !== STEPS[index])) {
      assert.equal(await world.run(confirmStep(world.order.id, step)), false, `${status} to ${step}`);
    }
    assert.equal(await world.run(confirmStep(world.order.id, STEPS[index])), true);
  }
});

test('steps keep their tap times, and the pay falls on the day of the tap', async () => {
  const world = await courierHolding('at_guest');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  const tappedAt = world.shown(world.order).events.at(-1).at;
  server.clock.advance(24 * 3_600_000 - 5000);
  await reconnect(world);

  const guest = (await server.app.inject(`/track/${world.order.trackingToken}`)).json();
  const day = tappedAt.slice(0, 10);
  const [earned] = (await world.call('GET', `/earnings?from=${day}&to=${day}`)).body;
  assert.equal(earned.amount, '6.50');
  assert.equal(guest.history.at(-1).at, tappedAt);
});

test("one order's trouble does not hold up another's", async () => {
  const world = await courierHolding('accepted', 'accepted');
  const [stuck, other] = world.orders;
  world.network.fateOf = ({ url }) => (url.includes(stuck.id) ? 'lateReply' : 'fine');
  await world.confirm(stuck, 'at_venue');
  await world.confirm(other, ...STEPS);
  assert.equal((await world.onServer(other)).status, 'delivered');
});

test('a report that keeps failing holds up only the step that needs it', async () => {
  const world = await courierHolding('accepted');
  world.network.fateOf = (request) => (isReportCall(request) ? 'serverError' : 'fine');
  await world.run(createReport(world.order.id, REPORT));
  await world.run(confirmStep(world.order.id, 'at_venue'));
  await world.run(confirmStep(world.order.id, 'picked_up'));
  await world.run(replayOutbox());
  assert.equal((await world.onServer(world.order)).status, 'at_venue');
  await reconnect(world);
  assert.equal((await world.onServer(world.order)).status, 'picked_up');
});

test('offline, a report opens the gate and deleting it closes it; ticks survive a restart', async () => {
  const world = await courierHolding('at_venue');
  const isOpen = () => selectGate(world.state(), world.order.id).open;
  world.setNetwork('lostRequest');
  await world.run(createReport(world.order.id, REPORT));
  assert.equal(isOpen(), true);
  await world.run(deleteReport(world.order.id, world.shown(world.order).reports[0].id));
  assert.equal(isOpen(), false);
  await world.completeCheck(world.order);
  await world.restart();
  assert.equal(isOpen(), true);
});

test("a refused report's text is kept, across a restart too", async () => {
  const world = await courierHolding('at_guest');
  await world.run(createReport(world.order.id, REPORT));
  world.setNetwork('lostRequest');
  await world.call('POST', `/orders/${world.order.id}/status`, { status: 'delivered' });
  world.phone.elapsedMs += 60_000;
  await world.run(
    editReport(world.order.id, world.shown(world.order).reports[0].id, { ...REPORT, comment: 'No milk' }),
  );
  await reconnect(world);
  await world.restart();
  assert.deepEqual(
    Object.values(world.state().notices.refusedReports).map(({ comment, why }) => [comment, why]),
    [['No milk', 'report_closed']],
  );
});

test('a cancelled job never looks live, even against a Delivered tapped earlier', async () => {
  const world = await courierHolding('picked_up');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'at_guest', 'delivered');
  await world.cancel(world.order);
  await reconnect(world);
  assert.deepEqual(statusesOf((await world.onServer(world.order)).refusedEvents), ['at_guest', 'delivered']);

  await world.restart();
  const [cancelled] = selectUnseenCancellations(world.state());
  assert.equal(cancelled.status, 'cancelled');
  assert.doesNotMatch([...world.phone.disk.values()].join(), /Garden Street/);
  await world.run(dismissCancellation(cancelled.id));
  assert.deepEqual(storedKeys(world.phone, 'order'), []);
});

test('an order whose Delivered is queued keeps its place in the limit', async () => {
  const world = await courierHolding('at_guest', 'accepted', 'accepted');
  world.setNetwork('serverError');
  await world.confirm(world.order, 'delivered');
  assert.equal(selectAtLimit(world.state()), true);
  await reconnect(world);
  assert.equal(selectAtLimit(world.state()), false);
});

test('an unreadable entry is set aside and reported, and later ones wait until it is redone', async () => {
  const world = await courierHolding('accepted', 'accepted');
  const [damaged, other] = world.orders;
  world.setNetwork('lostRequest');
  await world.confirm(damaged, 'at_venue');
  const [key] = storedKeys(world.phone, 'entry');
  await world.confirm(damaged, 'picked_up', 'at_guest');
  await world.confirm(other, 'at_venue');
  world.phone.disk.set(key, '{"format":1,"val');

  await world.restart();
  await reconnect(world);
  assert.equal(world.phone.disk.get(`unreadable/${key}`), '{"format":1,"val');
  assert.equal(world.state().notices.unreadableEntries, true);
  assert.equal(world.phone.reportedErrors.length, 1);
  assert.equal((await world.onServer(other)).status, 'at_venue');
  assert.deepEqual([world.shown(damaged).status, world.shown(damaged).missesStep], ['accepted', true]);

  const tappedAt = selectAllEntries(world.state())
    .filter(({ status }) => status)
    .map(({ at }) => at);
  world.passTime(60_000);
  await world.confirm(damaged, 'at_venue');
  const { status, events } = await world.onServer(damaged);
  assert.deepEqual([status, events.slice(-2).map(({ at }) => at)], ['at_guest', tappedAt]);
});

test('when the server is restored to an earlier stage, the courier is asked to redo the steps it lost', async () => {
  const world = await courierHolding('picked_up');
  const { db } = server.service;
  const { id, version } = world.shown(world.order);
  await world.confirm(world.order, 'at_guest');
  await db.updateTable('orders').set({ status: 'picked_up', version }).where('id', '=', id).execute();
  await db.deleteFrom('statusEvents').where('orderId', '=', id).where('orderVersion', '>', version).execute();

  await world.confirm(world.order, 'delivered');
  assert.equal(world.state().notices.passing.kind, 'stepRefused');
  const [{ at: tappedAt }] = selectAllEntries(world.state());
  await world.restart();
  world.passTime(60_000);
  await world.confirm(world.order, 'at_guest');
  const { status, endedAt } = await world.onServer(world.order);
  assert.deepEqual([status, endedAt], ['delivered', tappedAt]);
});

for (const [name, change, left] of [
  ['edit', (order, id) => editReport(order.id, id, { ...REPORT, comment: 'No milk' }), ['No milk']],
  ['deletion', (order, id) => deleteReport(order.id, id), []],
]) {
  test(`a report's ${name} that Delivered overtakes still counts, and the report keeps its time`, async () => {
    const world = await courierHolding('at_guest');
    world.setNetwork('lostRequest');
    await world.run(createReport(world.order.id, REPORT));
    const [{ id, createdAt }] = world.shown(world.order).reports;
    await world.run(change(world.order, id));
    await world.confirm(world.order, 'delivered');
    world.passTime(60_000);
    world.network.fateOf = (request) => (isReportCall(request) ? 'lostRequest' : 'fine');
    await world.run(replayOutbox());
    assert.equal((await world.onServer(world.order)).status, 'delivered');

    await reconnect(world);
    const { reports } = await world.onServer(world.order);
    assert.deepEqual(
      reports.map(({ comment }) => comment),
      left,
    );
    assert.ok(reports.every((report) => report.createdAt === createdAt));
    assert.deepEqual(world.state().notices.refusedReports, {});
  });
}

test('a dismissed cancellation stays dismissed through a later report, a restart and its settling', async () => {
  const world = await courierHolding('accepted');
  await world.cancel(world.order);
  await world.run(refreshAll());
  await world.run(dismissCancellation(world.order.id));
  world.setNetwork('lostRequest');
  await world.run(createReport(world.order.id, REPORT));
  await world.restart();
  assert.deepEqual(selectUnseenCancellations(world.state()), []);

  await reconnect(world);
  await world.restart();
  await server.dispatch('POST', `/dispatch/orders/${world.order.id}/settle`, { amount: '2.00' });
  await world.run(lookUpOrder(world.order.id));
  assert.deepEqual(
    [world.shown(world.order).settledPay, selectUnseenCancellations(world.state())],
    ['2.00', []],
  );
});

test('on a link slower than the timeout, an entry that the socket has confirmed holds up nothing', async () => {
  const world = await courierHolding('picked_up');
  const { order } = world;
  world.setNetwork('lostRequest');
  await world.run(createReport(order.id, REPORT));
  await world.run(createReport(order.id, REPORT));
  const [kept, deleted] = world.shown(order).reports;
  await world.run(editReport(order.id, kept.id, { ...REPORT, comment: 'No milk' }));
  await world.run(deleteReport(order.id, deleted.id));
  await world.confirm(order, 'at_guest', 'delivered');

  world.setNetwork('lostReply');
  for (let waiting = 6; waiting > 0; waiting--) {
    await world.run(replayOutbox());
    assert.ok(selectWaitingCount(world.state()) <= waiting);
    await world.run(receiveOrder(await world.courier.get(`/orders/${order.id}`)));
  }
  await world.run(replayOutbox());

  const stored = await world.onServer(order);
  assert.deepEqual(statusesOf(stored.events), STAGES);
  assert.deepEqual(
    stored.reports.map(({ comment }) => comment),
    ['No milk'],
  );
  assert.deepEqual(storedKeys(world.phone, 'entry'), []);
});
