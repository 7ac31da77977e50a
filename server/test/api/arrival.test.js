import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint } from '../../../rules/index.js';
import { MINUTE } from '../../common/time.js';
import { succeeding } from '../support/client.js';
import { guests, MIN } from '../support/guestScene.js';
import { iso } from '../support/setup.js';

test('with the phone silent the time counts down, and once overdue there is no news', async (t) => {
  const { carrying, after, eta, track, move, server } = await guests(t);
  const [order] = await carrying(10 * MIN);
  const pickedUpAt = iso(server.clock.now());
  const told = [];
  for (const minutes of [0, 4, 4, 3]) {
    after(minutes);
    told.push([await eta(order), (await track(order)).situation]);
  }
  assert.deepEqual(told, [
    [10, null],
    [6, null],
    [2, null],
    [0.5, 'no_news'],
  ]);
  assert.equal((await track(order)).updatedAt, pickedUpAt);

  await move(8 * MIN);
  after(4);
  assert.equal((await track(order)).situation, null);
  after(1);
  assert.equal((await track(order)).situation, 'no_news');
});

test('the window holds the estimate, and narrows as the courier nears', async (t) => {
  const { carrying, move, after, track, minutesTo } = await guests(t);
  const [order] = await carrying(10 * MIN);
  const windows = [];
  for (const done of [0, 6, 10]) {
    after(1);
    await move(done * MIN);
    const { etaFrom, etaAt, etaTo } = await track(order);
    windows.push([etaFrom, etaAt, etaTo].map(minutesTo));
  }
  assert.deepEqual(windows, [
    [7, 10, 15],
    [2.6, 4, 6.4],
    [0.5, 0.5, 1.5],
  ]);
});

test('a coarse position is news of the courier, and changes nothing else', async (t) => {
  const { carrying, move, after, track, inMinutes } = await guests(t);
  const [order] = await carrying(10 * MIN);
  after(1);
  await move(5 * MIN, { accuracy: 20 });
  const before = await track(order);
  after(1);
  await move(-9 * MIN, { accuracy: 2000 });
  assert.deepEqual(await track(order), { ...before, updatedAt: inMinutes(0) });
});

test('the next guest counts from the last door, though no step had a position, and after its guest is erased', async (t) => {
  const { server, carrying, tap, eta, track } = await guests(t);
  const [first, second] = await carrying(4 * MIN, 7 * MIN);
  assert.deepEqual(
    [(await track(first)).stopsBefore, (await track(second)).stopsBefore, await eta(second)],
    [0, 1, 9],
  );
  await tap(20, first, 'at_guest');
  await tap(2, first, 'delivered');
  assert.deepEqual([(await track(second)).stopsBefore, await eta(second)], [0, 3]);

  await server.dispatch('DELETE', `/dispatch/orders/${first.id}/guest`);
  assert.equal((await track(first)).status, 'delivered');
  assert.ok((await eta(second)) <= 7);
});

test('an order left at a stop does not pin the courier there', async (t) => {
  const { carrying, taken, tap, move, after, eta, track } = await guests(t);
  const [left, near] = await carrying(-4 * MIN, 10 * MIN);
  const waiting = await taken(-2 * MIN);
  await tap(0, waiting, 'at_venue');
  await tap(4, left, 'at_guest');
  assert.equal((await track(left)).courierLeft, false);
  after(14);
  await move(10 * MIN - 55);
  assert.deepEqual([await eta(near), (await track(near)).stopsBefore], [0.5, 0]);
  assert.deepEqual([await eta(waiting), (await track(waiting)).stopsBefore], [17.3, 1]);
  assert.equal((await track(left)).courierLeft, true);
});

test('a pin that is some way out, or a step tapped early, does not make a courier leave', async (t) => {
  const { taken, tap, spot, move, after, eta, track } = await guests(t);
  const order = await taken(10 * MIN);
  await tap(0, order, 'at_venue', spot(2 * MIN));
  after(1);
  await move(2 * MIN);
  assert.equal(await eta(order), 12);
  await tap(0, order, 'picked_up');
  await tap(1, order, 'at_guest', spot(3 * MIN));
  after(2);
  await move(6 * MIN);
  assert.equal((await track(order)).courierLeft, false);
});

test("a position from before the server's clock was set back is not the newest news", async (t) => {
  const { carrying, move, after, eta } = await guests(t);
  after(90);
  await move(-20 * MIN);
  after(-90);
  const [order] = await carrying(10 * MIN);
  assert.equal(await eta(order), 10);
});

test('the sequence follows a courier who names the farther guest as next', async (t) => {
  const { carrying, move, after, eta, track } = await guests(t);
  const [near, far] = await carrying(-3 * MIN, 12 * MIN);
  assert.equal((await track(far)).stopsBefore, 1);
  after(3);
  await move(3 * MIN, { nextOrderId: far.id });
  assert.deepEqual([await eta(far), await eta(near), (await track(near)).stopsBefore], [9, 26, 1]);
});

test('at the door the time is that of the arrival, and a report says only that the guest is unreachable', async (t) => {
  const { courier, carrying, tap, move, after, track } = await guests(t);
  const [order, next] = await carrying(4 * MIN, 9 * MIN);
  const report = (await courier.report(order, { reason: 'guest_unreachable', comment: 'Rude' })).body;
  assert.equal((await track(order)).situation, null);
  await tap(1, order, 'at_guest');
  after(30);
  await move(4 * MIN);
  const told = await track(order);
  const arrival = told.history.at(-1).at;
  assert.deepEqual(
    [told.etaAt, told.etaFrom, told.etaTo, told.late, told.situation],
    [arrival, arrival, arrival, false, 'guest_unreachable'],
  );
  assert.doesNotMatch(JSON.stringify([told, await track(next)]), /Rude/);

  await succeeding(courier.call('DELETE', `/reports/${report.id}`));
  assert.equal((await track(order)).situation, null);
});

test('a wait for the kitchen holds the time still, and is called a wait for the venue', async (t) => {
  const { server, courier, taken, tap, move, after, eta, track } = await guests(t);
  const order = await taken(5 * MIN, { readyAt: iso(server.clock.now() + 10 * MINUTE) });
  await tap(0, order, 'at_venue');
  const told = [];
  for (const minutes of [0, 5, 6]) {
    after(minutes);
    await move(10);
    told.push([await eta(order), (await track(order)).situation]);
  }
  assert.deepEqual(told, [
    [18, 'waiting_for_venue'],
    [13, 'waiting_for_venue'],
    [7, null],
  ]);

  await courier.report(order, { reason: 'venue_delay' });
  assert.equal((await track(order)).situation, 'waiting_for_venue');
  await tap(1, order, 'picked_up');
  assert.equal((await track(order)).situation, null);
});

test("with a map, the time is the route's, and follows a corrected address", async (t) => {
  const { server, courier, carrying, spot, track } = await guests(t, { streets: true });
  const [order] = await carrying(-600);
  for (const door of [guestPoint(order), spot(400)]) {
    await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, {
      guestLat: door.lat,
      guestLon: door.lon,
    });
    const route = await courier.get(
      `/route?from=${order.venue.lat},${order.venue.lon}&to=${door.lat},${door.lon}`,
    );
    assert.equal(route.estimated, false);
    assert.ok(
      Math.abs(Date.parse((await track(order)).etaAt) - server.clock.now() - route.seconds * 1000) < 1000,
    );
  }
});

test('every time is planned from the reported next stop, which stands until another is reported', async (t) => {
  const { carrying, headFor, move, after, eta, track } = await guests(t);
  const [near, far] = await carrying(3 * MIN, 12 * MIN);
  const told = async () => [await eta(near), (await track(near)).stopsBefore, await eta(far)];
  assert.deepEqual(await told(), [3, 0, 14]);
  await headFor(far);
  assert.deepEqual(await told(), [23, 1, 12]);
  after(3);
  await move(3 * MIN);
  assert.deepEqual(await told(), [20, 1, 9]);
  await headFor(near);
  assert.deepEqual(await told(), [0.5, 0, 11]);
});

test('with no next stop reported, a corrected address is planned for as the phone would', async (t) => {
  const { carrying, move, movePin, after, eta, track } = await guests(t);
  const [first, corrected] = await carrying(10 * MIN, 14 * MIN);
  after(3);
  await move(3 * MIN);
  await movePin(corrected, 1 * MIN);
  after(1);
  await move(2 * MIN);
  assert.deepEqual([await eta(corrected), (await track(first)).stopsBefore], [1, 1]);
});

test("the next guest's time counts down from a delivery that dispatch confirmed", async (t) => {
  const { server, carrying, after, eta } = await guests(t);
  const [first, second] = await carrying(4 * MIN, 10 * MIN);
  after(20);
  for (const status of ['at_guest', 'delivered']) {
    await server.dispatch('POST', `/dispatch/orders/${first.id}/status`, { status });
  }
  after(2);
  assert.equal(await eta(second), 4);
});

test("a Delivered that is sent late starts the next guest's ride at its tap", async (t) => {
  const { server, carrying, tap, eta } = await guests(t);
  const [first, second] = await carrying(4 * MIN, 10 * MIN);
  await tap(4, first, 'at_guest');
  await tap(4, first, 'delivered', { at: iso(server.clock.now()) });
  assert.equal(await eta(second), 2);
});

test('a position at 0,0 or beyond the longest trip gives the guest no other time', async (t) => {
  const { carrying, move, after, eta } = await guests(t);
  const [order] = await carrying(10 * MIN);
  after(1);
  await move(0, { lat: 0, lon: 0 });
  assert.equal(await eta(order), 9);
  await move(80_000);
  assert.equal(await eta(order), 9);
});
