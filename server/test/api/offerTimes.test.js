import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../common/time.js';
import { checkOffers } from '../../dispatch/clockWatch.js';
import { send } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { connect } from '../support/listeners.js';
import {
  assertRefused,
  assign,
  cancel,
  correct,
  ids,
  iso,
  lastingDatabase,
  lookUp,
  readLog,
  reissue,
  serverFor,
  times,
} from '../support/setup.js';

/** The test calls `checkOffers` itself. */
const NO_TIMER = { offerCheckMs: HOUR };
const QUICK_TIMER = { offerCheckMs: 50 };

const inMinutes = (server, minutes) => iso(server.clock.now() + minutes * MINUTE);
const listed = async (courier) => ids(await courier.get('/orders?scope=available'));
const track = async (server, order) => (await send(server.url, 'GET', `/track/${order.trackingToken}`)).body;

async function loggedTypes(server, order) {
  const log = await readLog(server);
  return log.filter(({ orderId }) => orderId === order.id).map(({ type }) => type);
}

/** A courier on duty, and an order that is ready in 30 minutes. */
async function cooking(t, settings = QUICK_TIMER) {
  const server = await serverFor(t, { settings });
  const courier = await onDuty(server);
  const socket = await connect(server, courier);
  const order = await server.createOrder({ readyAt: inMinutes(server, 30) });
  return { server, courier, socket, order };
}

test('an order is hidden from couriers until 10 minutes before it is ready, and then offered', async (t) => {
  const { server, courier, socket, order } = await cooking(t);
  assert.equal(Date.parse(order.offerAt), Date.parse(order.readyAt) - 10 * MINUTE);

  server.clock.advance(19 * MINUTE);
  await correct(server, order, { payout: '7.00' });
  assert.deepEqual(await listed(courier), []);
  assertRefused(await courier.call('GET', `/orders/${order.id}`), 404, 'not_found');
  assertRefused(await courier.take(order), 404, 'not_found');
  assertRefused(await courier.report(order), 404, 'not_found');
  assert.equal((await track(server, order)).status, 'available');

  server.clock.advance(MINUTE);
  const offered = await socket.next('offered');
  assert.deepEqual([offered.version, offered.order.offerAt], [3, order.offerAt]);
  assert.deepEqual(
    socket.received.filter(({ orderId }) => orderId === order.id),
    [offered],
  );
  assert.deepEqual(await listed(courier), [order.id]);
  assert.deepEqual(await loggedTypes(server, order), ['status', 'changed', 'offered']);
});

test('an offer opens by the clock, and a take that beats the timer is logged after the opening', async (t) => {
  const { server, courier, order } = await cooking(t, NO_TIMER);
  server.clock.advance(20 * MINUTE);

  assert.deepEqual(await listed(courier), [order.id]);
  assert.equal((await courier.get(`/orders/${order.id}`)).guestLabel, 'Maria');
  await courier.bringTo(order, 'accepted');
  await checkOffers(server.service);
  assert.deepEqual(await loggedTypes(server, order), ['status', 'offered', 'status']);
});

test('an offer follows a corrected readyAt: opened at once, withdrawn, and opened again', async (t) => {
  const { server, courier, socket, order } = await cooking(t);
  server.clock.advance(5 * MINUTE);
  const opened = await correct(server, order, { readyAt: null });
  assert.equal((await socket.next('offered')).version, opened.version);
  assert.ok(Date.parse(opened.offerAt) >= Date.parse(order.createdAt) + 5 * MINUTE);

  server.clock.advance(3 * MINUTE);
  const stillOpen = await correct(server, order, { readyAt: inMinutes(server, 9) });
  assert.equal(stillOpen.offerAt, opened.offerAt);

  const putOff = await correct(server, order, { readyAt: inMinutes(server, 15) });
  assert.equal((await socket.next('withdrawn')).reason, 'moved');
  assert.deepEqual(await listed(courier), []);

  server.clock.advance(5 * MINUTE);
  assert.equal((await socket.next('offered')).version, putOff.version + 1);

  await courier.bringTo(order, 'accepted');
  const taken = await correct(server, order, { readyAt: inMinutes(server, 60) });
  assert.equal(taken.offerAt, putOff.offerAt);
  assert.deepEqual(ids(await courier.get('/orders?scope=assigned')), [order.id]);
});

test('an order that is held back can be assigned, cancelled or reissued, and is then never offered', async (t) => {
  const { server, courier, order: assigned } = await cooking(t, NO_TIMER);
  const [cancelled, replaced] = await times(2, () => server.createOrder({ readyAt: assigned.readyAt }));
  await assign(server, assigned, courier);
  await courier.bringTo(assigned, 'accepted');
  await cancel(server, cancelled);
  const successor = await reissue(server, replaced);
  assert.deepEqual(await listed(courier), []);

  server.clock.advance(20 * MINUTE);
  await checkOffers(server.service);
  const openings = (await readLog(server)).filter(({ type }) => type === 'offered');
  assert.deepEqual(
    openings.map(({ orderId }) => orderId),
    [successor.id],
  );
});

test('a copy with no version and a new ready time can be sent twice, but offerAt is not patched', async (t) => {
  const { server, order } = await cooking(t);
  const copy = { ...order, version: undefined, readyAt: inMinutes(server, 50) };
  const corrected = await correct(server, order, copy);
  assert.deepEqual(await correct(server, order, copy), corrected);
  await assert.rejects(correct(server, order, { offerAt: order.offerAt }), /400.*offerAt: /);
});

test('the extra allowance goes to orders published from then on', async (t) => {
  const database = await lastingDatabase();
  const before = await serverFor(t, { settings: database });
  const earlier = await before.createOrder();
  await before.close();

  const server = await serverFor(t, { settings: { ...database, extraAllowanceMinutes: 10 } });
  const courier = await onDuty(server);
  const later = await courier.bringTo(await server.createOrder(), 'accepted');
  assert.equal((await lookUp(server, earlier)).allowanceMinutes, 19);
  assert.equal(later.allowanceMinutes, 29);
  assert.equal(Date.parse(later.deadlineAt) - Date.parse(later.acceptedAt), 29 * MINUTE);
});

test("the promise is the end of the guest's first window, and nothing moves it unasked", async (t) => {
  const { server, courier, order } = await cooking(t);
  const { etaTo } = await track(server, order);
  assert.ok(Math.abs(Date.parse(etaTo) - Date.parse(order.promisedAt)) < 30 * SECOND);
  assert.ok(order.promisedAt > order.readyAt);

  await correct(server, order, { readyAt: inMinutes(server, 90) });
  server.clock.advance(2 * HOUR);
  await courier.bringTo(order, 'at_venue');
  assert.equal((await reissue(server, order)).promisedAt, order.promisedAt);
});

test('dispatch sets the promise on publishing, patching and reissuing', async (t) => {
  const server = await serverFor(t);
  const [first, second, third] = [100, 110, 120].map((minutes) => inMinutes(server, minutes));
  const order = await server.createOrder({ promisedAt: first });
  assert.equal(order.promisedAt, first);

  await assert.rejects(correct(server, order, { promisedAt: '2172-01-06T10:00Z' }), /400.*promisedAt: /);
  assert.equal((await correct(server, order, { promisedAt: second })).promisedAt, second);
  assert.deepEqual((await readLog(server)).at(-1).fields, ['promisedAt']);
  assert.equal((await correct(server, order, { promisedAt: null })).promisedAt, null);

  const successor = await reissue(server, order, { promisedAt: third });
  assert.equal(successor.promisedAt, third);

  const afresh = await reissue(server, successor, { promisedAt: null });
  assert.ok(afresh.promisedAt > afresh.createdAt && afresh.promisedAt < first);
  assert.deepEqual(await reissue(server, successor, { promisedAt: null }), afresh);
});
