import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onDuty } from '../../../e2e/support/fleet.js';
import { CENTRE } from '../../../server/test/support/testServer.js';
import { takeFix } from '../../store/device/position.js';
import {
  dismissCancellation,
  dismissCancellations,
  dismissCorrection,
  dismissReissue,
  dismissReturn,
} from '../../store/orders/dismiss.js';
import { takeOrder } from '../../store/orders/take.js';
import { replayOutbox } from '../../store/outbox/replay.js';
import {
  selectCancellations,
  selectCorrections,
  selectReissues,
  selectSetback,
} from '../../store/state/noticeSelectors.js';
import { selectReturns } from '../../store/state/orderSelectors.js';
import { lookUpOrder, refreshAll } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';
import { storedKeys } from '../support/standInPhone.js';

const correct = (order, fields) => server.dispatch('PATCH', `/dispatch/orders/${order.id}`, fields);
const assign = (order, { id }) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/assign`, { courierId: id });
const corrected = (world) => selectCorrections(world.state()).map(({ fields }) => fields);
const ownership = (world) =>
  Object.values(world.state().notices.ownership).map(({ code, kind }) => `${code} ${kind}`);

/** What the courier is told of cancelled orders. */
const told = (world) => ({
  cancelled: selectCancellations(world.state()).length,
  toReturn: selectReturns(world.state()).length,
  reissued: selectReissues(world.state()).length,
});
const NOTHING = { cancelled: 0, toReturn: 0, reissued: 0 };

async function reissueToHolder(world, order, overrides) {
  const successor = await world.dispatch('POST', order, '/reissue', {
    courierId: world.courier.id,
    ...overrides,
  });
  await world.run(refreshAll());
  return successor;
}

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

test('a moved pin is named, a ready time goes at the pickup, and the rest with the order', async () => {
  const world = await courierHolding('at_venue');
  const { lat, lon } = CENTRE;
  await correct(world.order, { guestLat: lat, guestLon: lon, readyAt: new Date(server.clock.now()) });
  await world.run(refreshAll());
  assert.deepEqual(corrected(world), [['pin', 'readyAt']]);
  await world.confirm(world.order, 'picked_up');
  assert.deepEqual(corrected(world), [['pin']]);

  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'at_guest', 'delivered');
  assert.deepEqual(corrected(world), []);
  world.setNetwork('fine');
  await world.run(replayOutbox());
  await world.restart();
  assert.deepEqual(corrected(world), []);
  assert.deepEqual(storedKeys(world.phone, 'correction'), []);
});

test('a correction goes when its order is cancelled or given away, and does not come back with it', async () => {
  const world = await courierHolding('accepted');
  const assigned = await server.createOrder({ courierId: world.courier.id });
  await world.run(refreshAll());
  for (const order of [world.order, assigned]) await correct(order, { guestNote: 'Ring twice, please' });
  await world.run(refreshAll());
  assert.deepEqual(corrected(world), [['note'], ['note']]);

  await world.cancel(world.order);
  await assign(assigned, await server.createCourier());
  await world.run(refreshAll());
  assert.deepEqual(corrected(world), []);
  await assign(assigned, world.courier);
  await world.run(refreshAll());
  await world.restart();
  assert.deepEqual(corrected(world), []);
});

test('returning the goods ends the cancellation that asked for it', async () => {
  const world = await courierHolding('picked_up');
  await world.cancel(world.order);
  await world.run(refreshAll());
  assert.deepEqual(told(world), { ...NOTHING, cancelled: 1, toReturn: 1 });
  await world.run(dismissReturn(world.order.id));
  assert.deepEqual(told(world), NOTHING);
});

test('a reissue to the same courier is a change to confirm, and never reads as a cancellation', async () => {
  const world = await courierHolding('picked_up');
  const missed = await world.dispatch('POST', world.order, '/reissue', { courierId: world.courier.id });
  const successor = await reissueToHolder(world, missed);
  await world.restart();
  assert.deepEqual(told(world), { ...NOTHING, reissued: 1 });
  assert.equal(selectReissues(world.state())[0].keepsGoods, true);

  await world.run(takeOrder(successor.id));
  assert.deepEqual(told(world), NOTHING);
  await world.confirm(successor, 'at_venue', 'picked_up', 'at_guest', 'delivered');
  await world.restart();
  await world.run(lookUpOrder(world.order.id));
  assert.deepEqual(told(world), NOTHING);
});

test('if the reissued order goes to someone else after all, the goods have to go back', async () => {
  const world = await courierHolding('picked_up');
  const successor = await reissueToHolder(world, world.order);
  await world.run(dismissReissue(selectReissues(world.state())[0]));
  assert.deepEqual([told(world), ownership(world)], [NOTHING, []]);

  await world.restart();
  await assign(successor, await server.createCourier());
  await world.run(refreshAll());
  assert.deepEqual(told(world), { ...NOTHING, toReturn: 1 });
  assert.deepEqual(ownership(world), [`${successor.code} reassigned`]);
});

test('goods go back to their venue if the reissue is from another', async () => {
  const world = await courierHolding('picked_up');
  const venue = await server.createVenue();
  await reissueToHolder(world, world.order, { venueId: venue.id });
  assert.deepEqual(told(world), { cancelled: 0, toReturn: 1, reissued: 1 });
  assert.equal(selectReissues(world.state())[0].keepsGoods, false);
});

test('a reissue as an offer is a cancellation, until the same courier takes it', async () => {
  const world = await courierHolding('at_venue');
  const successor = await world.dispatch('POST', world.order, '/reissue', {});
  await world.run(takeFix(CENTRE));
  await world.run(refreshAll());
  assert.deepEqual(told(world), { ...NOTHING, cancelled: 1 });
  await world.run(takeOrder(successor.id));
  assert.deepEqual(told(world), NOTHING);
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

const goodsTold = (world) => selectCancellations(world.state()).map(({ goods }) => goods);

test('a delivery that a reissue overtook is said not to count, also once the reissue is cancelled', async () => {
  const world = await courierHolding('at_guest');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'delivered');
  world.setNetwork('fine');
  const successor = await reissueToHolder(world, world.order);
  await world.run(replayOutbox());
  assert.equal(selectReissues(world.state())[0].wasHandedOver, true);

  await world.cancel(successor);
  await world.run(refreshAll());
  assert.deepEqual(goodsTold(world), ['handedOver']);
  await world.run(dismissCancellations(selectCancellations(world.state())[0].issueIds));
  assert.deepEqual(told(world), NOTHING);
});

test("a reissue's cancellation says to return the goods that were picked up before it", async () => {
  const world = await courierHolding('picked_up');
  const successor = await reissueToHolder(world, world.order);
  await world.run(takeOrder(successor.id));
  await world.confirm(successor, 'at_venue');
  await world.cancel(successor);
  await world.run(refreshAll());
  assert.deepEqual([goodsTold(world), told(world).toReturn], [['inHand'], 1]);
});

function setbackOf(world, order) {
  const setback = selectSetback(world.state(), order.id);
  return setback && [setback.isPayCut && setback.payBefore, setback.isDoorMoved];
}

test('lower pay and a moved door are announced, by reissue as by patch, and a rise is not', async () => {
  const world = await courierHolding('accepted');
  const farther = { guestLat: world.order.guestLat + 0.002 };
  await correct(world.order, { payout: '9.00' });
  await world.run(refreshAll());
  const cut = await reissueToHolder(world, world.order, { payout: '3.00', ...farther });
  assert.deepEqual(setbackOf(world, cut), [9, true]);

  const offer = await server.createOrder({ payout: '9.00' });
  await world.run(takeFix(CENTRE));
  await world.run(refreshAll());
  await correct(offer, { payout: '9.50', guestLat: offer.guestLat + 0.0005 });
  await world.run(refreshAll());
  assert.equal(setbackOf(world, offer), null);
  const reissued = await world.dispatch('POST', offer, '/reissue', { payout: '3.00' });
  await world.run(refreshAll());
  assert.deepEqual(setbackOf(world, reissued), [9.5, false]);
});

test('a take of an order whose door has moved unseen is refused, and says why', async () => {
  const world = await courierHolding();
  const offer = await server.createOrder();
  await world.run(takeFix(CENTRE));
  await world.run(refreshAll());
  await correct(offer, { guestLat: offer.guestLat + 0.05 });
  await world.run(takeOrder(offer.id));
  assert.deepEqual([world.shown(offer).status, setbackOf(world, offer)], ['available', [false, true]]);
  await world.run(takeOrder(offer.id));
  assert.equal(world.shown(offer).status, 'accepted');
});
