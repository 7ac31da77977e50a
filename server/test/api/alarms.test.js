import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { checkAlarms } from '../../dispatch/alarms.js';
import { onDuty } from '../support/courier.js';
import { guests } from '../support/guestScene.js';
import { assign, cancel, confirmFor, correct, iso, readLog, reissue, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

/** `heardAfter(minutes)` moves the clock, and gives the orders of the events of that `type` that are new. */
async function listeningFor(t, type, options) {
  const scene = await guests(t, options);
  let lastId;
  async function heardAfter(minutes) {
    scene.after(minutes);
    await checkAlarms(scene.server.service);
    const events = await readLog(scene.server, lastId);
    lastId = events.at(-1)?.id ?? lastId;
    return events.filter((event) => event.type === type).map(({ orderId }) => orderId);
  }
  return { ...scene, heardAfter };
}

test('untaken comes once an order is ready and has been offered for 10 minutes', async (t) => {
  const settings = { offerLeadMinutes: 1440 };
  const { server, taken, inMinutes, heardAfter } = await listeningFor(t, 'untaken', { settings });
  const slow = await server.createOrder({ readyAt: inMinutes(30) });
  const ready = await server.createOrder();
  await taken();

  assert.deepEqual(await heardAfter(9), []);
  assert.deepEqual(await heardAfter(1), [ready.id]);
  assert.deepEqual(await heardAfter(20), [slow.id]);
  await correct(server, ready, { payout: '9.00', readyAt: inMinutes(-1) });
  assert.deepEqual(await heardAfter(60), []);
});

test('untaken comes for each assignment that nobody confirms, and the guest is told just as long', async (t) => {
  const { server, courier, situation, heardAfter } = await listeningFor(t, 'untaken');
  const order = await server.createOrder({ courierId: courier.id });
  const other = await onDuty(server);
  const toldAfter = async (minutes) => [await heardAfter(minutes), await situation(order)];

  assert.deepEqual(await toldAfter(10), [[order.id], 'no_courier_yet']);
  await assign(server, order, courier);
  assert.deepEqual(await toldAfter(10), [[], 'no_courier_yet']);
  await assign(server, order, other);
  assert.deepEqual(await toldAfter(9), [[], null]);
  assert.deepEqual(await toldAfter(1), [[order.id], 'no_courier_yet']);
});

test('untaken comes again after an order has been put off, whether its offer closed or not', async (t) => {
  const { server, inMinutes, heardAfter } = await listeningFor(t, 'untaken');
  const order = await server.createOrder();
  assert.deepEqual(await heardAfter(10), [order.id]);

  for (const minutes of [30, 5]) {
    await correct(server, order, { readyAt: inMinutes(minutes) });
    assert.deepEqual(await heardAfter(minutes - 1), []);
    assert.deepEqual(await heardAfter(1), [order.id]);
  }
});

test('no_news comes for each order in hand, once for each silence of 10 minutes', async (t) => {
  const { server, courier, taken, tap, headFor, heardAfter } = await listeningFor(t, 'no_news');
  const [first, second] = [await taken(), await taken()];
  await server.createOrder({ courierId: courier.id });

  assert.deepEqual(await heardAfter(9), []);
  assert.deepEqual((await heardAfter(1)).sort(), [first.id, second.id].sort());
  await confirmFor(server, first, 'at_venue');
  assert.deepEqual(await heardAfter(30), []);

  await cancel(server, second);
  await tap(0, first, 'picked_up', { at: iso(server.clock.now() - 20 * MINUTE) });
  // A step counts from its receipt, and a phone at rest reports with no position.
  for (let report = 0; report < 3; report++) {
    assert.deepEqual(await heardAfter(9), []);
    await headFor(first);
  }
  assert.deepEqual(await heardAfter(10), [first.id]);
});

test('overdue comes once for each promise that passes, taken or not, and a reissue keeps the promise', async (t) => {
  const { server, taken, inMinutes, heardAfter } = await listeningFor(t, 'overdue');
  const untaken = await server.createOrder({ promisedAt: inMinutes(20) });
  const held = await taken(900, { promisedAt: inMinutes(30) });

  assert.deepEqual(await heardAfter(20), []);
  assert.deepEqual(await heardAfter(1), [untaken.id]);
  assert.deepEqual(await heardAfter(10), [held.id]);
  const successor = await reissue(server, held);
  assert.deepEqual(await heardAfter(10), []);

  const { promisedAt } = await correct(server, successor, { promisedAt: inMinutes(5) });
  assert.deepEqual(await heardAfter(6), [successor.id]);
  assert.equal((await readLog(server)).at(-1).at, promisedAt);
});

test('overdue does not come for an order that is over or has no promise, or after an arrival at the right door', async (t) => {
  const { server, courier, taken, movePin, heardAfter } = await listeningFor(t, 'overdue');
  await cancel(server, await taken());
  await correct(server, await server.createOrder(), { promisedAt: null });
  await courier.bringTo(await taken(), 'delivered');
  const atDoor = await courier.bringTo(await taken(900), 'at_guest');
  assert.deepEqual(await heardAfter(90), []);

  await movePin(atDoor, 1500);
  assert.deepEqual(await heardAfter(0), [atDoor.id]);
});

test('the timer logs what has fallen due, once, however many look at the same moment', async (t) => {
  const { server, taken, after, inMinutes } = await guests(t, { settings: { offerCheckMs: 10 } });
  const held = await taken();
  const offer = await server.createOrder({ readyAt: inMinutes(30) });
  const { id: lastId } = (await readLog(server)).at(-1);
  async function assertLoggedOnce() {
    const log = await readLog(server, lastId);
    const typesOf = ({ id }) => log.filter(({ orderId }) => orderId === id).map(({ type }) => type);
    assert.deepEqual(typesOf(held).sort(), ['no_news', 'overdue']);
    assert.deepEqual(typesOf(offer).sort(), ['offered', 'overdue', 'untaken']);
  }

  after(120);
  await eventually(assertLoggedOnce);
  await correct(server, offer, { promisedAt: inMinutes(-1) });
  await times(4, () => checkAlarms(server.service));
  assert.deepEqual(
    (await readLog(server, lastId)).slice(5).map(({ type }) => type),
    ['changed', 'overdue'],
  );
});
