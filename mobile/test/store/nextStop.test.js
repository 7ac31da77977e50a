import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metersBetween, nextStopOf } from '@courier-delivery/rules';
import { north } from '../../../e2e/support/fleet.js';
import { takeFix } from '../../store/device/position.js';
import { reportPosition } from '../../store/live/position.js';
import { takeOrder } from '../../store/orders/take.js';
import { openStopInMaps } from '../../store/outbox/maps.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { chooseNextStop, confirmStep } from '../../store/outbox/taps.js';
import { startPresence } from '../../store/session/presence.js';
import { signOut } from '../../store/session/signOut.js';
import { selectUndoable } from '../../store/state/orderSelectors.js';
import { selectNextOrderId } from '../../store/state/trip.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { carryingTo, doorAt, rideTo, sentStops, shownNext, undo } from '../support/northRoad.js';
import { server } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const nextOf = (world) => selectNextOrderId(world.state());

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

test('a choice made offline is reported when the link is back, with the time at which it was made', async () => {
  const world = await carryingTo(500, -1500);
  const [, far] = world.orders;
  world.setNetwork('lostRequest');
  await world.run(chooseNextStop(far.id));
  assert.equal(nextOf(world), far.id);

  sentStops(world);
  world.passTime(5 * 60_000);
  world.setNetwork('fine');
  await world.run(refreshAll());
  const { at } = JSON.parse(world.network.requests.find(({ url }) => url === '/me/position').payload);
  assert.equal(Math.round((server.clock.now() - Date.parse(at)) / 60_000), 5);
  assert.deepEqual(sentStops(world), [['position', far.id]]);
});

test('riding changes nothing, and a stop that is reached is only lent the button, until 100 m on', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  const shownAt = async (meters, fix) => {
    await rideTo(world, meters, fix);
    return shownNext(world);
  };
  assert.equal(await shownAt(-1430), near.id);
  assert.equal(await shownAt(-1500, { accuracy: 300 }), near.id);
  assert.equal(await shownAt(-1450), far.id);
  assert.equal(await shownAt(-1590), far.id);
  await world.run(reportPosition());
  assert.equal(await shownAt(-1610), near.id);
  assert.deepEqual(sentStops(world), [['position', near.id]]);
});

test("the courier's own choice gives way only where they stand still, and not where they made it", async () => {
  const world = await carryingTo(500, 1500);
  const [near, far] = world.orders;
  await rideTo(world, 500);
  await world.run(chooseNextStop(far.id));
  await rideTo(world, 500, { seconds: 60 });
  await rideTo(world, 500, { seconds: 60 });
  assert.equal(shownNext(world), far.id);

  for (let meters = 640; meters >= 500; meters -= 20) {
    await rideTo(world, meters, { seconds: 5 });
    assert.equal(shownNext(world), far.id);
  }
  await rideTo(world, 500, { seconds: 11 });
  assert.deepEqual([shownNext(world), nextOf(world)], [near.id, far.id]);
});

test("a neighbour's door is not lent the button unless it is clearly the nearer", async () => {
  const world = await carryingTo(500, 570);
  const [first, neighbour] = world.orders;
  await rideTo(world, 545);
  assert.equal(shownNext(world), first.id);
  await rideTo(world, 570);
  assert.equal(shownNext(world), neighbour.id);
  await rideTo(world, 500);
  assert.equal(shownNext(world), first.id);
});

test('opening maps chooses a stop, but not while the courier is at a door', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  const openMaps = (order) => world.run(openStopInMaps(nextStopOf(world.shown(order))));
  await openMaps(far);
  assert.equal(nextOf(world), far.id);

  await rideTo(world, 500);
  await world.confirm(near, 'at_guest');
  await openMaps(far);
  assert.deepEqual([nextOf(world), (await world.onServer(near)).door], [near.id, 'here']);
});

test('a choice outlasts a take, and ends when its pin moves', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  await world.run(chooseNextStop(far.id));
  const taken = await world.hold('accepted');
  await world.run(refreshAll());
  assert.equal(nextOf(world), far.id);
  await world.cancel(taken);
  await world.dispatch('PATCH', far, '', doorAt(-1700));
  await world.run(refreshAll());
  assert.equal(nextOf(world), near.id);
});

test('a fix at 0,0 is ignored, and a jump counts only once the next fix agrees with it', async () => {
  const world = await carryingTo(500);
  const metersNorth = () => Math.round(metersBetween(north(0), world.state().device.position));
  await world.run(takeFix({ lat: 0, lon: 0, accuracy: 5 }));
  await rideTo(world, 10_000);
  await rideTo(world, 100);
  await rideTo(world, 10_000);
  assert.equal(metersNorth(), 100);
  await rideTo(world, 10_020);
  assert.equal(metersNorth(), 10_020);
  await rideTo(world, 13_000, { seconds: 100 });
  assert.equal(metersNorth(), 13_000);
});

test('with an order in hand and no fix, the phone still reports', async () => {
  const world = await carryingTo(500);
  world.passTime(10 * 60_000);
  await world.run(reportPosition());
  assert.deepEqual(sentStops(world), [['position', world.orders[0].id]]);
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
  const [slipped, , chosen] = world.orders;
  await rideTo(world, 500);
  await world.confirm(slipped, 'at_guest');
  await world.run(confirmStep(slipped.id, 'delivered'));
  await world.run(chooseNextStop(chosen.id));
  await undo(world);
  assert.deepEqual([world.shown(slipped).status, nextOf(world)], ['at_guest', chosen.id]);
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

test('a phone that takes the duty back reports its next stop at once', async () => {
  const world = await carryingTo(500, -1500);
  const [near, far] = world.orders;
  await world.call('POST', '/presence/start');
  await world.call('POST', '/me/position', { nextOrderId: far.id });
  await world.run(refreshAll());
  await world.run(reportPosition());
  sentStops(world);
  await world.run(startPresence());
  assert.deepEqual(sentStops(world), [['position', near.id]]);
});
