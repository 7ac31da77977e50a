import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onDuty } from '../../../e2e/support/fleet.js';
import { CENTRE } from '../../../server/test/support/testServer.js';
import { takeFix } from '../../store/device/position.js';
import { dismissCancellation, dismissCorrection, dismissReturn } from '../../store/orders/dismiss.js';
import { takeOrder } from '../../store/orders/take.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import { selectCorrections, selectReturns } from '../../store/state/orderSelectors.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const correct = (order, fields) => server.dispatch('PATCH', `/dispatch/orders/${order.id}`, fields);
const assign = (order, { id }) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/assign`, { courierId: id });
const corrected = (world) => selectCorrections(world.state()).map(({ fields }) => fields);
const ownership = (world) =>
  Object.values(world.state().notices.ownership).map(({ code, kind }) => `${code} ${kind}`);

test('corrections found on reconnecting add up in one notice, which stays until it is dismissed', async () => {
  const world = await courierHolding('picked_up');
  await correct(world.order, { guestAddress: 'Garden Street 9' });
  await world.restart();
  await world.run(refreshAll());
  await correct(world.order, { guestNote: null, payout: '8.00' });
  await world.confirm(world.order, 'at_guest');
  await world.restart();
  assert.deepEqual(corrected(world), [['address', 'note', 'pay']]);

  await world.run(dismissCorrection(world.order.id));
  await world.restart();
  await world.confirm(world.order, 'delivered');
  assert.deepEqual(corrected(world), []);
});

test('every change of assignment is said once, by code', async () => {
  const world = await courierHolding();
  const [first, second] = [
    await server.createOrder({ courierId: world.courier.id }),
    await server.createOrder({ courierId: world.courier.id }),
  ];
  await world.run(refreshAll());
  assert.deepEqual(ownership(world), [`${first.code} assigned`, `${second.code} assigned`]);

  await assign(first, await server.createCourier());
  await world.restart();
  await world.run(refreshAll());
  assert.deepEqual(ownership(world), [`${first.code} reassigned`]);

  await assign(first, world.courier);
  await world.run(refreshAll());
  assert.deepEqual(ownership(world), [`${first.code} assigned`]);
  await world.cancel(first);
  await world.run(refreshAll());
  assert.deepEqual(ownership(world), []);
});

test('a courier who loses a slow take is told, whatever screen they are on', async () => {
  const world = await courierHolding();
  const offer = await server.createOrder();
  await world.run(takeFix(CENTRE));
  await world.run(refreshAll());
  world.setNetwork('slowRequest');
  await world.run(takeOrder(offer.id));
  await (await onDuty(server)).take(offer);
  await world.network.release();
  assert.deepEqual(ownership(world), [`${offer.code} taken`]);
});

test('goods in hand stay to be returned after the cancellation is dismissed, across a restart', async () => {
  const world = await courierHolding('picked_up');
  await world.cancel(world.order);
  await world.run(refreshAll());
  await world.run(dismissCancellation(world.order.id));
  await world.restart();
  assert.deepEqual(
    selectReturns(world.state()).map(({ venue }) => venue.address),
    ['Market Street 12'],
  );
  await world.run(dismissReturn(world.order.id));
  assert.deepEqual([selectReturns(world.state()), storedKeys(world.phone, 'order')], [[], []]);
});

test("steps queued behind dispatch's own are harmless, and a reissue keeps them as refused", async () => {
  const world = await courierHolding('picked_up', 'picked_up');
  const [confirmed, reissued] = world.orders;
  world.setNetwork('lostRequest');
  for (const order of world.orders) await world.confirm(order, 'at_guest');
  await server.dispatch('POST', `/dispatch/orders/${confirmed.id}/status`, { status: 'at_guest' });
  await server.dispatch('POST', `/dispatch/orders/${reissued.id}/reissue`, {});
  world.setNetwork('fine');
  await world.run(replayOutbox());
  assert.deepEqual(
    world.orders.map((order) => world.shown(order).status),
    ['at_guest', 'cancelled'],
  );
  const refused = await Promise.all(
    world.orders.map(async (order) => (await world.onServer(order)).refusedEvents.length),
  );
  assert.deepEqual([refused, world.state().notices.passing], [[0, 1], null]);
});
