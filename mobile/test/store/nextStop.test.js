import assert from 'node:assert/strict';
import { test } from 'node:test';
import { north } from '../../../e2e/support/fleet.js';
import { chooseNextStop } from '../../store/device/course.js';
import { takeFix } from '../../store/device/position.js';
import { reportNewStops, reportPosition } from '../../store/live/position.js';
import { takeOrder } from '../../store/orders/take.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { confirmStep } from '../../store/outbox/taps.js';
import { undoTap } from '../../store/outbox/undo.js';
import { signOut } from '../../store/session/signOut.js';
import { selectUndoable } from '../../store/state/orderSelectors.js';
import { selectNextOrderId } from '../../store/state/trip.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';
import { server } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const doorAt = (meters) => ({ guestLat: north(meters).lat, guestLon: north(meters).lon });
const nextOf = (world) => selectNextOrderId(world.state());
const undo = (world) => world.run(undoTap(selectUndoable(world.state())[0].undoId));

function rideTo(world, meters) {
  world.passTime(1000);
  return world.run(takeFix({ ...north(meters), accuracy: 10 }));
}

/** A courier who has just left a counter with a bag for each of the doors, so many metres north of it. */
async function carryingTo(...doors) {
  const world = await createDeliveryWorld(server, [], { onStart: reportNewStops });
  const venue = await server.createVenue(north(0));
  for (const meters of doors) {
    world.orders.push(await world.hold('picked_up', { venueId: venue.id, ...doorAt(meters) }));
  }
  await rideTo(world, 0);
  await world.run(refreshAll());
  world.network.requests.length = 0;
  return world;
}

/** The next stops that have been sent since the last look, each with the kind of call that carried it. */
function sentStops({ network }) {
  const requests = network.requests.splice(0).filter(({ payload }) => payload?.includes('nextOrderId'));
  return requests.map(({ url, payload }) => [url.split('/').at(-1), JSON.parse(payload).nextOrderId]);
}

test("a choice is reported at once, with no position too, outlives a restart, and is only that courier's", async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  assert.equal(nextOf(world), near.id);
  world.passTime(3 * 60_000);
  await world.run(chooseNextStop(far.id));
  assert.deepEqual(Object.keys(JSON.parse(world.network.requests[0].payload)), ['at', 'nextOrderId']);
  assert.deepEqual(sentStops(world), [['position', far.id]]);

  await world.restart();
  assert.equal(nextOf(world), far.id);
  await world.run(signOut(() => true));
  await world.signIn(await server.createCourier());
  assert.equal(nextOf(world), null);
});

test('a choice made offline is reported when the link is back', async () => {
  const world = await carryingTo(500, -1500);
  const [, far] = world.orders;
  world.setNetwork('lostRequest');
  await world.run(chooseNextStop(far.id));
  assert.equal(nextOf(world), far.id);

  sentStops(world);
  world.setNetwork('fine');
  await world.run(refreshAll());
  assert.deepEqual(sentStops(world), [['position', far.id]]);
});

test('riding to another door changes the next stop and reports it, with no screen and no timer', async () => {
  const world = await carryingTo(500, -1500);
  const [, far] = world.orders;
  await rideTo(world, -400);
  assert.deepEqual(sentStops(world), [['position', far.id]]);
});

test('the stop after a waiting step goes out with that step, and never before it', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  await rideTo(world, 500);
  await world.confirm(near, 'at_guest');
  assert.deepEqual(sentStops(world), [['status', near.id]]);

  await world.run(confirmStep(near.id, 'delivered'));
  await world.restart();
  await rideTo(world, 480);
  await world.run(reportPosition());
  assert.equal(nextOf(world), far.id);
  assert.deepEqual(sentStops(world), []);

  world.passTime(5000);
  await world.run(replayOutbox());
  assert.deepEqual(sentStops(world), [['status', far.id]]);
});

test("a step at a neighbour's door waits, and its Undo restores the stop that the courier had chosen", async () => {
  const world = await carryingTo(500, 660, 2000);
  const [, neighbour, chosen] = world.orders;
  await world.run(chooseNextStop(chosen.id));
  await rideTo(world, 500);
  await world.run(confirmStep(neighbour.id, 'at_guest'));
  assert.equal(selectUndoable(world.state())[0].farMeters, 160);
  assert.equal(nextOf(world), neighbour.id);

  await undo(world);
  await world.restart();
  assert.equal(nextOf(world), chosen.id);
  assert.ok(sentStops(world).every(([, orderId]) => orderId === chosen.id));
});

test('an undone arrival chooses no stop, even if the app dies before it has stored the earlier one', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  await world.run(confirmStep(far.id, 'at_guest'));
  assert.equal(nextOf(world), far.id);

  world.phone.writesUntilKill = 1;
  await undo(world);
  world.phone.writesUntilKill = Infinity;
  await world.restart();
  assert.deepEqual([world.shown(far).status, nextOf(world)], ['picked_up', near.id]);
});

test('an Undo keeps a choice of stop that was made after the tap', async () => {
  const world = await carryingTo(500, 1000, -1500);
  const [, slipped, chosen] = world.orders;
  await world.run(confirmStep(slipped.id, 'at_guest'));
  await world.run(chooseNextStop(chosen.id));
  await undo(world);
  assert.deepEqual([world.shown(slipped).status, nextOf(world)], ['picked_up', chosen.id]);
});

test('two orders for one door share an arrival, each has its own Delivered, and the trip leaves nothing on disk', async () => {
  const world = await carryingTo(500, 520);
  const [first, second] = world.orders;
  await world.confirm(first, 'at_guest', 'delivered');
  assert.equal((await world.onServer(second)).status, 'at_guest');
  assert.equal(nextOf(world), second.id);
  assert.equal(storedKeys(world.phone, 'course').length, 1);

  await world.confirm(second, 'delivered');
  assert.deepEqual(storedKeys(world.phone, 'course'), []);
});

test('leaving the only door reports no next stop, until the courier goes back', async () => {
  const world = await carryingTo(500);
  const [order] = world.orders;
  await rideTo(world, 500);
  await world.confirm(order, 'at_guest');
  await rideTo(world, 800);
  await world.run(chooseNextStop(order.id));
  assert.deepEqual(sentStops(world), [
    ['status', order.id],
    ['position', null],
    ['position', order.id],
  ]);
});

test("a take names the stop that will be next, and a list, a take and a step give the position's own time", async () => {
  const world = await carryingTo(3000);
  const onTheWay = await server.createOrder({
    venueId: (await server.createVenue(north(150))).id,
    ...doorAt(400),
  });
  world.passTime(60_000);
  await world.run(refreshAll());
  await world.run(takeOrder(onTheWay.id));
  await world.confirm(onTheWay, 'at_venue');

  const { requests } = world.network;
  const bodyOf = (call) => JSON.parse(requests.find(({ url }) => url.endsWith(call)).payload);
  const list = requests.find(({ query }) => query?.scope === 'available').query;
  assert.equal(bodyOf('/take').nextOrderId, onTheWay.id);
  for (const { positionAt } of [list, bodyOf('/take'), bodyOf('/status')]) {
    assert.equal(Math.round((server.clock.now() - Date.parse(positionAt)) / 60_000), 1);
  }
});

test("a cancelled order's timeline keeps the taps that reached dispatch too late", async () => {
  const world = await carryingTo(500);
  const [order] = world.orders;
  world.setNetwork('lostRequest');
  await world.confirm(order, 'at_guest', 'delivered');
  world.passTime(1000);
  await world.cancel(order);
  world.setNetwork('fine');
  const lastTaps = () =>
    world.shown(order).timeline.filter(({ status }) => ['at_guest', 'delivered'].includes(status));

  await world.run(refreshAll());
  assert.deepEqual(
    lastTaps().map((tap) => tap.pendingSync),
    [true, true],
  );
  await world.run(replayOutbox());
  assert.deepEqual(
    lastTaps().map((tap) => tap.pendingSync),
    [false, false],
  );
});
