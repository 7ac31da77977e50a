import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestPoint } from '../../../rules/index.js';
import { succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { guests, MIN } from '../support/guestScene.js';
import { assertInvalid, cancel, correct, lookUp, readLog } from '../support/setup.js';

/** The courier has arrived at the first of the `doors` a minute ago, and has reported that nobody answers. */
async function unanswered(t, ...doors) {
  const scene = await guests(t);
  const { server, courier, track } = scene;
  const orders = await scene.carrying(...doors);
  const [order] = orders;
  await scene.tap(4, order, 'at_guest', scene.spot(doors[0]));
  const report = await succeeding(courier.report(order, { reason: 'guest_unreachable' }));
  scene.after(1);
  return {
    ...scene,
    orders,
    order,
    report,
    tapDoor: (door, fields) => succeeding(courier.door(order, door, fields)),
    door: async () => (await lookUp(server, order)).door,
    visits: async () => (await track(order)).history.filter(({ status }) => status === 'at_guest'),
  };
}

test('a door is left, gone back to and tried again by taps, and the guest and the log follow', async (t) => {
  const { server, order, tapDoor, after, spot, eta, situation, visits, inMinutes } = await unanswered(
    t,
    4 * MIN,
  );
  assert.equal(await situation(order), 'guest_unreachable');
  assert.equal((await tapDoor('left')).door, 'left');
  assert.equal(await situation(order), 'courier_left');

  after(3);
  await tapDoor('returning', spot(7 * MIN));
  assert.deepEqual([await situation(order), await eta(order)], ['coming_back', 3]);

  after(3);
  await tapDoor('here');
  assert.equal(await situation(order), null);
  assert.deepEqual(await visits(), [{ status: 'at_guest', at: inMinutes(0) }]);
  const logged = (await readLog(server)).filter(({ type }) => type === 'door').map(({ door }) => door);
  assert.deepEqual(logged, ['left', 'returning', 'here']);
});

test('the newest tap wins by its own time, and a repeat changes nothing', async (t) => {
  const { tapDoor, after, inMinutes } = await unanswered(t, 4 * MIN);
  after(10);
  await tapDoor('returning', { at: inMinutes(-2) });
  assert.equal((await tapDoor('left', { at: inMinutes(-5) })).door, 'returning');

  const withNoId = { id: undefined, at: inMinutes(-1) };
  const arrived = await tapDoor('here', withNoId);
  assert.equal((await tapDoor('here', withNoId)).version, arrived.version);
  assert.equal((await tapDoor('here', { id: undefined, pin: guestPoint(arrived) })).version, arrived.version);

  await tapDoor('here', { id: 'arrival' });
  const { version } = await tapDoor('left', { id: undefined });
  after(1);
  assert.equal((await tapDoor('left', { id: undefined })).version, version);
  assert.equal((await tapDoor('here', { id: 'arrival' })).version, version);
});

test('a tap is refused before the arrival and from a stranger, and changes nothing once the order is over', async (t) => {
  const { server, courier, order, orders, tapDoor } = await unanswered(t, 4 * MIN, 9 * MIN);
  const early = await courier.door(orders[1], 'left');
  assert.deepEqual([early.status, early.body.code, early.body.order.door], [409, 'wrong_step', null]);
  assert.equal((await (await onDuty(server)).door(order, 'left')).status, 404);
  assertInvalid(await courier.door(order, 'open'), 'door');

  const { version } = await cancel(server, order);
  const late = await tapDoor('returning');
  assert.deepEqual(
    [late.status, late.door, late.version, late.refusedEvents],
    ['cancelled', null, version, []],
  );
});

test('Delivered is accepted at a door in any state', async (t) => {
  for (const door of ['left', 'returning']) {
    const { courier, order, tapDoor } = await unanswered(t, 4 * MIN);
    await tapDoor(door);
    assert.equal((await courier.step(order, 'delivered')).body.status, 'delivered');
  }
});

test('a report counts for a try if it was made or edited during it, or just before', async (t) => {
  const { courier, order, report, tapDoor, after, situation } = await unanswered(t, 4 * MIN);
  async function tryAgain(minutes) {
    await tapDoor('left');
    after(minutes);
    await tapDoor('here');
    return situation(order);
  }
  const edit = () => succeeding(courier.call('PATCH', `/reports/${report.id}`, { comment: 'Again' }));

  assert.equal(await tryAgain(4), null);
  await edit();
  assert.equal(await situation(order), 'guest_unreachable');
  assert.equal(await tryAgain(1.9), 'guest_unreachable');
});

test('a position changes no door, though a plain departure reads as one while it lasts', async (t) => {
  const { order, orders, door, move, after, eta, situation } = await unanswered(t, 4 * MIN, 12 * MIN);
  await move(7 * MIN, { nextOrderId: order.id });
  assert.deepEqual([await door(), await situation(order), await eta(orders[1])], ['here', 'courier_left', 5]);
  after(1);
  await move(4 * MIN, { nextOrderId: orders[1].id });
  assert.deepEqual([await door(), await situation(order)], ['here', 'guest_unreachable']);
});

test('neither a gate far from the pin nor an early tap reads as having left', async (t) => {
  const { carrying, tap, move, spot, after, track } = await guests(t);
  const [order] = await carrying(10 * MIN);
  await tap(4, order, 'at_guest', spot(4 * MIN));
  for (const minutes of [3, 7, 10]) {
    after(1);
    await move(minutes * MIN);
    assert.equal((await track(order)).courierLeft, false);
  }
});

test('a moved pin sets the earlier try aside: its report, its place in the history and its punctuality', async (t) => {
  const story = await unanswered(t, 4 * MIN);
  const { server, order, door, visits, tapDoor, movePin, after, track, eta, inMinutes } = story;
  await correct(server, order, { promisedAt: inMinutes(1) });
  await movePin(order, 4 * MIN + 90);
  assert.equal(await door(), 'here');

  await movePin(order, 12 * MIN);
  after(1);
  const { situation, late } = await track(order);
  assert.deepEqual([situation, await eta(order), late, await visits()], ['coming_back', 7, true, []]);

  after(7);
  await tapDoor('here');
  const arrived = await track(order);
  assert.deepEqual([arrived.situation, arrived.late, (await visits()).length], [null, true, 1]);
});

test('a first arrival in time is not made late by a second try', async (t) => {
  const { server, order, tapDoor, after, track, inMinutes } = await unanswered(t, 4 * MIN);
  await correct(server, order, { promisedAt: inMinutes(1) });
  await tapDoor('left');
  after(20);
  await tapDoor('here');
  assert.equal((await track(order)).late, false);
});

test('a new address reopens a door that was left, and only that', async (t) => {
  const { server, order, door, tapDoor } = await unanswered(t, 4 * MIN);
  await correct(server, order, { guestAddress: 'Flat 2' });
  assert.equal(await door(), 'here');
  await tapDoor('left');
  await correct(server, order, { guestNote: 'Ring twice' });
  assert.equal(await door(), 'left');
  assert.equal((await correct(server, order, { guestAddress: 'Flat 3' })).door, 'returning');
});

test('taps at the old pin, by a phone that has not heard of the correction, leave the right door to be reached', async (t) => {
  const { courier, carrying, movePin, after, track } = await guests(t);
  const [order] = await carrying(4 * MIN);
  const pin = guestPoint(order);
  await movePin(order, 12 * MIN);
  after(4);
  assert.equal((await courier.step(order, 'at_guest', { pin })).body.door, 'returning');
  for (const door of ['left', 'here']) {
    after(1);
    assert.equal((await courier.door(order, door, { pin })).body.door, 'returning');
  }
  const { situation, history } = await track(order);
  assert.deepEqual([situation, history.at(-1).status], ['coming_back', 'picked_up']);
});
