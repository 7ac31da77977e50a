import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextStepOf } from '@courier-delivery/rules';
import { reportPosition } from '../../store/live/position.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { chooseNextStop, confirmStep, createReport, editReport } from '../../store/outbox/taps.js';
import { selectUnsent } from '../../store/state/outbox.js';
import { selectNextOrderId } from '../../store/state/trip.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { carryingTo, doorAt, rideTo, sentStops, shownNext, undo } from '../support/northRoad.js';
import { server } from '../support/sharedServer.js';

const UNREACHABLE = { reason: 'guest_unreachable', comment: '' };

const doorsShown = (world) => world.orders.map((order) => world.shown(order).door);
const doorsStored = (world) =>
  Promise.all(world.orders.map(async (order) => (await world.onServer(order)).door));
const situationOf = async ({ trackingToken }) =>
  (await server.app.inject(`/track/${trackingToken}`)).json().situation;

/** The courier has arrived at the first of the doors. */
async function atFirstOf(...doors) {
  const world = await carryingTo(...doors);
  await rideTo(world, doors[0]);
  await world.confirm(world.orders[0], 'at_guest');
  sentStops(world);
  return world;
}

async function reconnect(world) {
  world.setNetwork('fine');
  await world.run(replayOutbox({ afresh: true }));
  await world.run(reportPosition());
}

test('leaving a door and going back with no network is told to its guest as it happened', async () => {
  const world = await atFirstOf(500, 1500);
  const [order, other] = world.orders;
  await world.run(createReport(order.id, UNREACHABLE));
  world.setNetwork('lostRequest');
  await world.run(chooseNextStop(other.id));
  await rideTo(world, 720, { seconds: 180 });
  await world.run(chooseNextStop(order.id));
  await world.restart();
  await rideTo(world, 720);
  assert.deepEqual([nextStepOf(world.shown(order)), selectUnsent(world.state()).steps], ['at_guest', 2]);
  await reconnect(world);
  assert.equal(await situationOf(order), 'coming_back');

  world.setNetwork('lostRequest');
  await rideTo(world, 625, { seconds: 60, accuracy: 400 });
  assert.equal(await world.run(confirmStep(order.id, 'delivered')), false);
  await world.confirm(order, 'at_guest');
  await world.run(editReport(order.id, world.shown(order).reports[0].id, UNREACHABLE));
  await reconnect(world);
  assert.deepEqual(
    [nextStepOf(world.shown(order)), await situationOf(order)],
    ['delivered', 'guest_unreachable'],
  );
});

test('an arrival elsewhere leaves a door, and both share the wait and the Undo', async () => {
  const world = await atFirstOf(500, 1500);
  const [order, other] = world.orders;
  await world.run(confirmStep(other.id, 'at_guest'));
  assert.deepEqual(doorsShown(world), ['left', 'here']);
  await undo(world);
  assert.deepEqual([doorsShown(world), selectNextOrderId(world.state())], [['here', null], order.id]);
  assert.ok(sentStops(world).every(([call, orderId]) => call === 'position' && orderId === order.id));

  await world.confirm(other, 'at_guest');
  assert.deepEqual(await doorsStored(world), ['left', 'here']);
});

test('with only a left door in hand there is no next stop, and Delivered still works', async () => {
  const world = await atFirstOf(500, 1500);
  const [order, other] = world.orders;
  await rideTo(world, 1500);
  await world.confirm(other, 'at_guest', 'delivered');
  assert.deepEqual(sentStops(world).at(-1), ['status', null]);
  await world.confirm(order, 'delivered');
  assert.equal((await world.onServer(order)).status, 'delivered');
});

test('orders for one door leave it and go back together, and never leave each other', async () => {
  const world = await atFirstOf(500, 520, 1500);
  const [first, second, other] = world.orders;
  await world.run(chooseNextStop(second.id));
  assert.deepEqual([await doorsStored(world), shownNext(world)], [['here', 'here', null], second.id]);
  await world.run(chooseNextStop(other.id));
  assert.deepEqual(await doorsStored(world), ['left', 'left', null]);
  await world.run(chooseNextStop(first.id));
  assert.deepEqual(await doorsStored(world), ['returning', 'returning', null]);
  await world.confirm(second, 'at_guest');
  assert.deepEqual(await doorsStored(world), ['here', 'here', null]);
});

test('riding off shows the following stop and stores nothing, and "Go back" is then a tap like any other', async () => {
  const world = await atFirstOf(500, 1500);
  const [order, other] = world.orders;
  await rideTo(world, 800);
  assert.deepEqual([shownNext(world), doorsShown(world), sentStops(world)], [other.id, ['here', null], []]);
  await world.run(chooseNextStop(order.id));
  assert.deepEqual([shownNext(world), await doorsStored(world)], [order.id, ['returning', null]]);
});

test('a door that dispatch moved while the phone was offline is still a stop, whatever was tapped at the old one', async () => {
  const world = await carryingTo(500, 1500);
  const [order, other] = world.orders;
  world.setNetwork('lostRequest');
  await world.dispatch('PATCH', order, '', doorAt(-800));
  await rideTo(world, 500);
  await world.confirm(order, 'at_guest');
  await world.run(chooseNextStop(other.id));
  await reconnect(world);
  await world.run(refreshAll());
  await world.run(chooseNextStop(other.id));
  assert.deepEqual([doorsShown(world), await situationOf(order)], [['returning', null], 'coming_back']);
});
