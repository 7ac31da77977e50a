import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onDuty } from '../support/courier.js';
import { guests, MIN } from '../support/guestScene.js';
import { cancel, correct, times } from '../support/setup.js';

/** The courier is at the first of the `doors`, and has reported that nobody answers. */
async function unanswered(t, doors) {
  const scene = await guests(t);
  const orders = await scene.carrying(...doors);
  await scene.tap(4, orders[0], 'at_guest', scene.spot(doors[0]));
  await scene.courier.report(orders[0], { reason: 'guest_unreachable' });
  assert.equal(await scene.situation(orders[0]), 'guest_unreachable');
  scene.after(1);
  return { ...scene, orders };
}

test('an order has a time while it is prepared and offered, and none once no courier came in time', async (t) => {
  const { server, courier, after, track, inMinutes } = await guests(t);
  const order = await server.createOrder({ readyAt: inMinutes(15), promisedAt: inMinutes(60) });
  async function toldAfter(minutes) {
    after(minutes);
    const { situation, etaAt, late } = await track(order);
    return [situation, etaAt && etaAt > order.readyAt, late];
  }
  assert.deepEqual(await toldAfter(0), ['being_prepared', true, false]);
  assert.deepEqual(await toldAfter(59), ['no_courier_yet', null, false]);
  assert.deepEqual(await toldAfter(2), ['no_courier_yet', null, true]);
  await courier.bringTo(order, 'accepted');
  assert.deepEqual(await toldAfter(0), [null, true, true]);
});

test('until the food is due, only the kitchen can make an untaken order late', async (t) => {
  const { server, after, track, inMinutes } = await guests(t);
  const [order] = await times(2, () => server.createOrder({ readyAt: inMinutes(25) }));
  after(23);
  const { situation, etaAt, late } = await track(order);
  assert.deepEqual([situation, etaAt > order.promisedAt, late], ['being_prepared', true, false]);

  await correct(server, order, { readyAt: order.promisedAt });
  assert.equal((await track(order)).late, true);
});

test('"no courier yet" holds from the moment that an order is stranded, however other offers go', async (t) => {
  const { server, courier, after, situation, inMinutes } = await guests(t);
  const order = await server.createOrder({ promisedAt: inMinutes(120) });
  after(9.9);
  assert.equal(await situation(order), null);
  after(0.1);
  for (let round = 0; round < 5; round++) {
    assert.equal(await situation(order), 'no_courier_yet');
    await courier.bringTo(await server.createOrder(), 'delivered');
    after(2);
  }
});

test('food that is not ready is the reason from acceptance on, and only news ends it', async (t) => {
  const { taken, tap, headFor, after, situation, inMinutes } = await guests(t);
  const [ready, cooking] = [await taken(5 * MIN), await taken(6 * MIN, { readyAt: inMinutes(3) })];
  const told = async () => [await situation(ready), await situation(cooking)];
  assert.equal(await situation(cooking), 'waiting_for_venue');
  await tap(1, ready, 'at_venue');
  await tap(0, cooking, 'at_venue');
  after(3);
  assert.deepEqual(await told(), ['other_pickup', 'waiting_for_venue']);
  await headFor(ready);
  assert.deepEqual(await told(), [null, null]);
});

test('a silence of 10 minutes is always told, and a phone that reports with no fix is not silent', async (t) => {
  const { server, courier, taken, tap, headFor, after, track, situation, inMinutes } = await guests(t);
  const order = await taken(5 * MIN);
  await correct(server, order, { readyAt: inMinutes(40) });
  await tap(1, order, 'at_venue');
  for (let report = 0; report < 3; report++) {
    after(9);
    assert.equal(await situation(order), 'waiting_for_venue');
    await headFor(order);
  }
  after(10);
  assert.equal(await situation(order), 'no_news');

  await courier.bringTo(order, 'at_guest');
  await courier.call('POST', `/orders/${order.id}/door`, { door: 'left' });
  after(9);
  assert.equal(await situation(order), 'courier_left');
  after(1);
  assert.deepEqual([await situation(order), (await track(order)).courierLeft], ['no_news', true]);
});

test("a venue's delay gives no time sooner than the ride, and after 10 minutes none at all", async (t) => {
  const { courier, taken, tap, move, after, track, eta, minutesTo, inMinutes } = await guests(t);
  const order = await taken(12 * MIN, { promisedAt: inMinutes(30) });
  const other = await taken(14 * MIN);
  await tap(1, order, 'at_venue');
  await courier.report(order, { reason: 'venue_delay' });
  async function waited(minutes) {
    after(minutes);
    await move(0);
    return track(order);
  }
  for (let minute = 1; minute < 10; minute++) assert.ok(minutesTo((await waited(1)).etaFrom) > 12);

  const { situation, etaAt, late } = await waited(1);
  assert.deepEqual([situation, etaAt, late], ['waiting_for_venue', null, false]);
  const behind = await track(other);
  assert.deepEqual([behind.situation, behind.etaAt], ['other_pickup', null]);
  assert.equal((await waited(8)).late, true);

  for (const status of ['at_venue', 'picked_up']) await tap(0, other, status);
  await tap(0, order, 'picked_up');
  assert.equal(await eta(order), 12);
});

test("late follows the promise and not the courier's timer, and from the door on it follows the arrival", async (t) => {
  const { server, courier, taken, tap, track, inMinutes } = await guests(t);
  const isLate = async (order) => (await track(order)).late;
  const promise = ({ id }, minutes) =>
    server.dispatch('PATCH', `/dispatch/orders/${id}`, { promisedAt: inMinutes(minutes) });
  const order = await taken(25 * MIN, { promisedAt: inMinutes(26) });
  await courier.bringTo(order, 'picked_up');
  assert.equal(await isLate(order), false);
  await promise(order, 24);
  assert.equal(await isLate(order), true);
  await tap(23, order, 'at_guest');
  await tap(10, order, 'delivered');
  assert.equal(await isLate(order), false);

  const slow = await taken(25 * MIN, { promisedAt: inMinutes(1) });
  const dropped = await taken(25 * MIN, { promisedAt: inMinutes(1) });
  await tap(2, slow, 'at_venue');
  await courier.bringTo(slow, 'delivered');
  await cancel(server, dropped);
  assert.deepEqual([await isLate(slow), await isLate(dropped)], [true, false]);
});

test('silence outranks a report, at the door and at the counter', async (t) => {
  const { courier, orders, taken, tap, move, after, situation } = await unanswered(t, [4 * MIN]);
  after(16);
  assert.equal(await situation(orders[0]), 'no_news');
  await move(4 * MIN);
  assert.equal(await situation(orders[0]), 'guest_unreachable');
  await tap(0, orders[0], 'delivered');

  const order = await taken();
  await tap(4, order, 'at_venue');
  await courier.report(order, { reason: 'venue_delay' });
  after(16);
  assert.equal(await situation(order), 'no_news');
  await move(0);
  assert.equal(await situation(order), 'waiting_for_venue');
});

test('a report is itself news of a courier who sends no positions', async (t) => {
  const { courier, taken, tap, after, situation } = await guests(t);
  const order = await taken();
  await tap(1, order, 'at_venue');
  after(8);
  await courier.report(order, { reason: 'venue_delay' });
  assert.equal(await situation(order), 'waiting_for_venue');
  after(5);
  assert.equal(await situation(order), 'no_news');
});

test("a wait has its reason: the guest's own food, or a pickup for somebody else", async (t) => {
  const { taken, tap, situation, inMinutes } = await guests(t);
  const ready = await taken(5 * MIN);
  const cooking = await taken(6 * MIN, { readyAt: inMinutes(4) });
  const told = async () => [await situation(ready), await situation(cooking)];
  await tap(1, ready, 'at_venue');
  await tap(0, cooking, 'at_venue');
  assert.deepEqual(await told(), ['other_pickup', 'waiting_for_venue']);
  await tap(1, ready, 'picked_up');
  assert.deepEqual(await told(), ['other_pickup', 'waiting_for_venue']);
  await tap(3, cooking, 'picked_up');
  assert.deepEqual(await told(), [null, null]);
});

test('a bag that is far from ready holds up no other guest, and the courier comes back for it', async (t) => {
  const { server, taken, tap, spot, eta, situation, inMinutes } = await guests(t);
  const ready = await taken(11 * MIN);
  const cooking = await taken(12 * MIN);
  await server.dispatch('PATCH', `/dispatch/orders/${cooking.id}`, { readyAt: inMinutes(40) });
  await tap(1, ready, 'at_venue');
  await tap(0, cooking, 'at_venue');
  await tap(1, ready, 'picked_up');
  assert.deepEqual([await situation(ready), await eta(ready)], [null, 11]);
  assert.equal(await situation(cooking), 'waiting_for_venue');

  await tap(40, ready, 'at_guest', spot(11 * MIN));
  await tap(1, ready, 'delivered', spot(11 * MIN));
  assert.deepEqual([await situation(cooking), await eta(cooking)], ['to_be_collected', 26]);
});

test('a new courier is being found only if there was one, and it is to be another', async (t) => {
  const { server, courier, taken, situation } = await guests(t);
  const reissue = ({ id }, body = {}) => server.dispatch('POST', `/dispatch/orders/${id}/reissue`, body);
  const other = await onDuty(server);
  assert.equal(await situation(await reissue(await server.createOrder())), null);
  assert.equal(await situation(await reissue(await taken(), { courierId: courier.id })), null);
  assert.equal(await situation(await reissue(await taken(), { courierId: other.id })), 'finding_new_courier');
  assert.equal(await situation(await reissue(await reissue(await taken()))), 'finding_new_courier');
});
