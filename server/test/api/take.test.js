import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../common/geo.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { CENTRE } from '../support/client.js';
import { offDuty, onDuty } from '../support/courier.js';
import {
  assertRefused,
  cancel,
  correct,
  lookUp,
  outcome,
  scene,
  serverFor,
  statuses,
  times,
} from '../support/setup.js';

const count = (replies, wanted) => replies.filter((reply) => outcome(reply) === wanted).length;

test('taking starts the timer, and the winner can repeat the call for the same deadline', async (t) => {
  const { server, courier, order } = await scene(t);
  const { body } = await courier.take(order);

  assert.deepEqual([body.status, body.courierId, body.allowanceMinutes], ['accepted', courier.id, 19]);
  assert.equal(Date.parse(body.deadlineAt) - Date.parse(body.acceptedAt), 19 * MINUTE);
  assert.deepEqual(statuses(body.events), ['accepted']);

  await times(2, async () => courier.take(await server.createOrder()));
  server.clock.advance(17 * HOUR);
  assert.deepEqual(await courier.take(order), { status: 200, body });
});

test('50 couriers racing for one order give one winner', async (t) => {
  const server = await serverFor(t);
  const couriers = await times(50, () => onDuty(server));
  const order = await server.createOrder();

  const replies = await Promise.all(couriers.map((courier) => courier.take(order)));

  assert.deepEqual([count(replies, 'ok'), count(replies, 'already_taken')], [1, 49]);
  assert.ok(replies.every(({ body }) => body.order === undefined));
  const { courierId, events } = await lookUp(server, order);
  assert.equal(courierId, couriers[statuses(replies).indexOf(200)].id);
  assert.equal(events.length, 1);
});

test('one courier taking 10 at once holds 3, and a delivery frees a place', async (t) => {
  const { server, courier } = await scene(t);
  const orders = await times(10, () => server.createOrder());

  const replies = await Promise.all(orders.map((order) => courier.take(order)));

  assert.deepEqual([count(replies, 'ok'), count(replies, 'order_limit')], [3, 7]);
  const held = await courier.get('/orders?scope=assigned');
  assert.equal(held.length, 3);
  await courier.bringTo(held[0], 'delivered');
  assert.equal(outcome(await courier.take(orders[statuses(replies).indexOf(409)])), 'ok');
});

test('each refusal has its own code, and shows no order to one who may not see it', async (t) => {
  const { server, courier, order } = await scene(t);
  const absent = await offDuty(server);
  const refusals = {
    presence_off: await absent.take(order),
    already_taken: await courier.take(await server.createOrder({ courierId: absent.id })),
    cancelled: await courier.take(await cancel(server, order)),
  };
  for (const [code, reply] of Object.entries(refusals)) {
    assertRefused(reply, 409, code);
    assert.equal(reply.body.order, undefined);
  }
});

test('an assigned order is confirmed from any distance, with presence on and a free place', async (t) => {
  const server = await serverFor(t);
  const courier = await offDuty(server);
  const orders = await times(4, () => server.createOrder({ courierId: courier.id }));
  assertRefused(await courier.take(orders[0]), 409, 'presence_off');

  await courier.call('POST', '/presence/start', offset(CENTRE, 30_000, 0));
  for (const order of orders.slice(1)) assert.equal((await courier.take(order)).body.status, 'accepted');
  const refused = await courier.take(orders[0]);
  assertRefused(refused, 409, 'order_limit');
  assert.equal(refused.body.order.status, 'assigned');
});

test('a take racing with turning presence off never leaves an active order with presence off', async (t) => {
  const server = await serverFor(t);
  await times(10, async () => {
    const [courier, order] = [await onDuty(server), await server.createOrder()];
    const replies = await Promise.all([courier.take(order), courier.call('POST', '/presence/stop')]);
    assert.equal(count(replies, 'ok'), 1);
  });
});

test('a take at a pay that has since been cut is refused, and a rise is no obstacle', async (t) => {
  const { server, courier, order } = await scene(t);
  await correct(server, order, { payout: '3.00' });
  const refused = await courier.take(order, { payout: '9.00' });
  assertRefused(refused, 409, 'pay_cut');
  assert.deepEqual([refused.body.order.status, refused.body.order.payout], ['available', '3.00']);

  assert.equal(outcome(await courier.take(order, { payout: '2.50' })), 'ok');
  assert.equal(outcome(await courier.take(order, { payout: '9.00' })), 'ok', "the winner's repeat");
});

test('an assignment can be confirmed from an hour before it is ready', async (t) => {
  const { server, courier } = await scene(t);
  const readyAt = new Date(server.clock.now() + 2 * HOUR).toISOString();
  const order = await server.createOrder({ courierId: courier.id, readyAt });
  server.clock.advance(59 * MINUTE);
  assert.equal((await courier.take(order)).body.code, 'too_early');
  server.clock.advance(MINUTE);
  assert.equal((await courier.take(order)).body.status, 'accepted');
});

test("a take is refused if the guest's pin is now over 100 m from the one that the courier saw", async (t) => {
  const { courier, order } = await scene(t);
  const door = { lat: order.guestLat, lon: order.guestLon };
  const refused = await courier.take(order, { pin: offset(door, 110, 0) });
  assert.deepEqual(
    [refused.status, refused.body.code, refused.body.order.status],
    [409, 'door_moved', 'available'],
  );
  assert.equal((await courier.take(order, { pin: offset(door, 90, 0) })).status, 200);
});
