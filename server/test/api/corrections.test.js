import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { DAY, MINUTE } from '../../common/time.js';
import { CENTRE, succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import {
  assertInvalid,
  assertRefused,
  cancel,
  confirmFor,
  correct,
  iso,
  lookUp,
  readLog,
  scene,
  settle,
  times,
} from '../support/setup.js';
import { createTestClock } from '../support/testServer.js';

const changeVenue = (server, { venueId }, fields) =>
  server.dispatch('PATCH', `/dispatch/venues/${venueId}`, fields);

test("a correction reaches the holder's phone, and never moves the deadline", async (t) => {
  const { server, courier, order } = await scene(t, 'at_venue');
  const before = await lookUp(server, order);
  const socket = await connect(server, courier);
  const fields = {
    guestAddress: 'Harbour Road 9',
    guestPhone: '040 123 4567',
    readyAt: iso(server.clock.now() + 30 * MINUTE),
    payout: '8.00',
  };

  const after = await correct(server, order, fields);

  assert.deepEqual(after, { ...before, ...fields, version: before.version + 1 });
  const { order: told } = await socket.next('changed');
  assert.deepEqual(told, { ...told, ...fields, version: after.version });
  assert.ok(told.toGuestMeters > 0);
});

test('a corrected offer reaches those near it, with only their own reports and no name', async (t) => {
  const { server, courier, order } = await scene(t);
  const reporter = await connect(server, courier);
  const other = await connect(server, await onDuty(server));
  await courier.report(order);
  assert.equal((await reporter.next('changed')).order.reports.length, 1);
  await correct(server, order, { payout: '4.00' });

  const theirs = (await reporter.next('changed')).order;
  const others = (await other.next('changed')).order;
  assert.deepEqual([theirs.reports.length, others.reports.length, others.payout], [1, 0, '4.00']);
  assert.ok(!('guestLabel' in others));
});

test("a step or report from one of a courier's phones reaches the other", async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const otherPhone = await connect(server, await server.signIn(courier));
  await courier.step(order, 'at_venue');
  await courier.report(order);
  while ((await otherPhone.next('changed')).order.reports.length === 0);
  assert.equal(otherPhone.received.at(-1).order.status, 'at_venue');
});

test('pay can only rise once the order is taken, and an order that is over takes no correction', async (t) => {
  const { server, courier, order } = await scene(t);
  assert.equal((await correct(server, order, { payout: 5 })).payout, '5.00');
  await courier.take(order);
  await assert.rejects(correct(server, order, { payout: 0 }), /400.*payout: can only rise/);
  await courier.bringTo(order, 'delivered');
  await assert.rejects(correct(server, order, { payout: 9 }), /409.*wrong_step/);
  await assert.rejects(
    correct(server, await cancel(server, await server.createOrder()), { payout: 9 }),
    /409.*"cancelled"/,
  );
});

test('a patch refuses what it would not do, takes a copy of its record, and clears with a blank', async (t) => {
  const { server, courier, order } = await scene(t);
  await assert.rejects(correct(server, order, { address: 'x' }), /400.*address: is not one of guestLabel/);
  await assert.rejects(correct(server, order, { status: 'cancelled' }), /400.*status: can't be patched/);
  await assert.rejects(correct(server, order, { ...order, items: [] }), /400.*items: .*reissue/);
  await assert.rejects(
    correct(server, order, { allowanceMinutes: 90 }),
    /400.*allowanceMinutes: can't be patched/,
  );
  await assert.rejects(correct(server, order, { readyAt: '2172-01-06T10:00Z' }), /400.*readyAt: /);
  await assert.rejects(correct(server, order, { guestLabel: null }), /400.*guestLabel: /);
  await assert.rejects(correct(server, order, { guestLat: 0, guestLon: 0 }), /400.*guestLat: .*0,0/);
  await assert.rejects(changeVenue(server, order, { colour: 'red' }), /400.*colour: /);
  assert.deepEqual(await correct(server, order, order), order);
  assert.deepEqual(await changeVenue(server, order, order.venue), order.venue);

  await courier.take(order);
  await correct(server, order, {
    ...(await lookUp(server, order)),
    readyAt: order.createdAt,
    guestPhone: '112',
  });
  const cleared = await correct(server, order, { guestNote: ' ', readyAt: null, guestPhone: '' });
  assert.deepEqual(
    [cleared.status, cleared.guestNote, cleared.readyAt, cleared.guestPhone],
    ['accepted', null, null, null],
  );
});

test("an old copy can't undo somebody else's correction", async (t) => {
  const { server, order: copy } = await scene(t);
  const patch = (body) => server.callWith(server.dispatchKey)('PATCH', `/dispatch/orders/${copy.id}`, body);
  const corrected = await correct(server, copy, { guestAddress: 'Harbour Road 9' });

  for (const body of [{ ...copy, payout: '9.00' }, copy, { version: 99, payout: '9.00' }]) {
    const reply = await patch(body);
    assertRefused(reply, 409, 'stale');
    assert.deepEqual(reply.body.order, corrected);
  }
  assertInvalid(await patch({ version: 'two', payout: '9.00' }), 'version');

  const edit = { ...corrected, payout: '9.00' };
  const raised = await succeeding(patch(edit));
  assert.deepEqual([raised.guestAddress, raised.payout], ['Harbour Road 9', '9.00']);
  // A repeat carries an old version, but would change nothing.
  assert.deepEqual(await succeeding(patch(edit)), raised);
});

test("a venue's change reaches all its unfinished orders, and no finished one", async (t) => {
  const { server, courier, order: finished } = await scene(t, 'delivered');
  const { venueId } = finished;
  const held = await courier.bringTo(await server.createOrder({ venueId }), 'accepted');
  // More than one notification can hold.
  await times(60, () => server.createOrder({ venueId }));
  const publishing = times(10, () => server.createOrder({ venueId }));
  const socket = await connect(server, courier);

  const venue = await changeVenue(server, finished, { address: 'Back door', phone: '09 123 456' });

  await publishing;
  for (const order of await server.dispatch('GET', '/dispatch/orders')) {
    assert.deepEqual(order.venue, order.id === finished.id ? finished.venue : venue);
  }
  while ((await socket.next('changed')).orderId !== held.id);
});

test('a venue that moves takes its offers along, unless the move is a mistake', async (t) => {
  const { server, courier, order } = await scene(t);
  const north = offset(CENTRE, 9000, 0);
  const left = await connect(server, courier);
  const joined = await connect(server, await onDuty(server, north));
  await assert.rejects(
    changeVenue(server, order, { lat: CENTRE.lon, lon: CENTRE.lat }),
    /400.*lat: .*swapped/,
  );
  assert.deepEqual(await server.dispatch('GET', '/dispatch/venues'), [order.venue]);

  await changeVenue(server, order, north);

  assert.equal((await left.next('withdrawn')).reason, 'moved');
  assert.equal((await joined.next('changed')).order.venue.lat, north.lat);
});

test("dispatch confirms steps for a holder, and the phone's later replay is harmless", async (t) => {
  const { server, courier, order } = await scene(t, 'at_venue');
  const socket = await connect(server, courier);
  await assert.rejects(confirmFor(server, order, 'delivered'), /409.*wrong_step/);
  await assert.rejects(
    confirmFor(server, await server.createOrder({ courierId: courier.id }), 'accepted'),
    /409.*wrong_step/,
  );
  const confirmed = await confirmFor(server, order, 'picked_up');

  assert.equal((await socket.next('changed')).order.status, 'picked_up');
  assert.deepEqual(
    confirmed.events.map(({ byDispatch }) => byDispatch),
    [false, false, true],
  );
  assert.equal((await readLog(server)).at(-1).byDispatch, true);
  await succeeding(courier.step(order, 'picked_up'));
  assert.deepEqual(await confirmFor(server, order, 'picked_up'), confirmed);
  assert.deepEqual((await courier.bringTo(order, 'delivered')).refusedEvents, []);
});

test('settling sets what the holder of a cancelled order is paid, and settling again replaces it', async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  await assert.rejects(settle(server, order, 3), /409.*wrong_step/);
  const neverTaken = await cancel(server, await server.createOrder({ courierId: courier.id }));
  await assert.rejects(settle(server, neverTaken, 3), /409.*wrong_step/);
  assert.equal((await cancel(server, order)).settledPay, null);
  const socket = await connect(server, courier);

  const settled = await settle(server, order, 3);
  assert.equal((await socket.next('changed')).order.settledPay, '3.00');
  assert.deepEqual(await settle(server, order, '3.0'), settled);
  assert.equal((await settle(server, order, 0)).settledPay, '0.00');
});

test('pay counts on the day on which it is first settled, however often it is settled again', async (t) => {
  const clock = createTestClock();
  clock.set(Date.parse('2027-01-04T12:00:00Z'));
  const { server, order } = await scene(t, 'picked_up', { clock });
  await cancel(server, order);
  for (const amount of [3, 4]) {
    clock.advance(DAY);
    await settle(server, order, amount);
  }

  const paid = [];
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06']) {
    const [day] = await server.dispatch('GET', `/dispatch/earnings?from=${date}&to=${date}`);
    assert.deepEqual([day.deliveries, day.settled], [0, day.amount]);
    paid.push(day.amount);
  }
  assert.deepEqual(paid, ['0.00', '4.00', '0.00']);
});
