import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onDuty } from '../../../e2e/support/fleet.js';
import { CENTRE } from '../../../server/test/support/testServer.js';
import { takeFix } from '../../store/device/position.js';
import { takeOrder } from '../../store/orders/take.js';
import { loseOrder, receiveOrder } from '../../store/sync/receive.js';
import { lookUpOrder, refreshAll, refreshOffers } from '../../store/sync/refresh.js';
import { courierHolding, server } from '../support/sharedServer.js';

const isTake = ({ url }) => url.endsWith('/take');

async function lookingAtOffer(...holding) {
  const world = await courierHolding(...holding);
  const offer = await server.createOrder();
  await world.run(takeFix(CENTRE));
  await world.run(refreshOffers());
  const takes = () => world.network.requests.filter(isTake).length;
  return { world, offer, takes, phase: () => world.state().orders.taking[offer.id] };
}

test('a double tap takes once', async () => {
  const { world, offer, takes } = await lookingAtOffer();
  world.app.dispatch(takeOrder(offer.id));
  await world.run(takeOrder(offer.id));
  assert.deepEqual([takes(), world.shown(offer).status], [1, 'accepted']);
});

test('after a dropped reply the app checks, and the winner keeps the first deadline', async () => {
  const { world, offer, phase } = await lookingAtOffer();
  world.setNetwork('lostReply');
  await world.run(takeOrder(offer.id));
  const { deadlineAt } = await world.onServer(offer);
  assert.equal(phase(), 'checking');

  world.setNetwork('fine');
  await world.run(refreshOffers());
  assert.equal(world.shown(offer).status, 'available', 'leaving the list does not count as losing it');
  await world.network.release();
  assert.deepEqual([phase(), world.shown(offer).deadlineAt], [undefined, deadlineAt]);
});

test('after 30 seconds the app only reads the order', async () => {
  const { world, offer, takes, phase } = await lookingAtOffer();
  world.setNetwork('lostRequest');
  await world.run(takeOrder(offer.id));
  world.phone.elapsedMs += 30_000;
  world.setNetwork('fine');
  await world.network.release();
  assert.deepEqual([takes(), phase(), world.state().notices.passing.kind], [1, undefined, 'notTaken']);
  assert.equal((await world.onServer(offer)).status, 'available');
});

for (const [fate, status] of [
  ['lostRequest', undefined],
  ['lostReply', 'accepted'],
]) {
  test(`a restart after a take's ${fate} never takes, and shows what is true`, async () => {
    const { world, offer, takes } = await lookingAtOffer();
    world.setNetwork(fate);
    await world.run(takeOrder(offer.id));
    world.setNetwork('fine');
    await world.restart();
    await world.run(refreshAll());
    await world.network.release();
    assert.deepEqual([takes(), world.shown(offer)?.status], [1, status]);
  });
}

for (const [words, spoil] of Object.entries({
  taken: async ({ offer }) => (await onDuty(server)).take(offer),
  cancelled: ({ world, offer }) => world.cancel(offer),
  presenceOff: ({ world }) => world.call('POST', '/presence/stop', {}),
  async orderLimit({ world }) {
    for (let held = 0; held < 3; held += 1) await world.hold('accepted');
  },
})) {
  test(`a refused take has its own words: ${words}`, async () => {
    const scene = await lookingAtOffer();
    await spoil(scene);
    await scene.world.run(takeOrder(scene.offer.id));
    const { orders, notices } = scene.world.state();
    assert.equal(orders.gone[scene.offer.id]?.reason ?? notices.passing.kind, words);
  });
}

test('a slow list neither revives an offer that has gone nor drops one that came meanwhile', async () => {
  const { world, offer } = await lookingAtOffer();
  world.setNetwork('lateReply');
  await world.run(refreshOffers());
  const fresh = (await world.call('GET', `/orders/${(await server.createOrder()).id}`)).body;
  await world.run(receiveOrder(fresh));
  await world.run(loseOrder(offer.id, offer.version + 1, 'taken'));
  await world.network.release();
  assert.deepEqual([world.shown(offer), world.shown(fresh).status], [undefined, 'available']);
});

test('a slow list does not revive an offer that was put off, and its next opening does', async () => {
  const { world, offer } = await lookingAtOffer();
  world.setNetwork('lateReply');
  await world.run(refreshOffers());
  await world.dispatch('PATCH', offer, '', { readyAt: new Date(server.clock.now() + 3_600_000) });
  await world.run(loseOrder(offer.id, offer.version, 'moved'));
  await world.network.release();
  assert.equal(world.shown(offer), undefined);

  await world.dispatch('PATCH', offer, '', { readyAt: null });
  world.setNetwork('fine');
  await world.run(refreshOffers());
  assert.equal(world.shown(offer).status, 'available');
});

test('a courier who has left the screen is told of a take that a pay cut undid', async () => {
  const { world, offer } = await lookingAtOffer();
  world.setNetwork('slowRequest');
  await world.run(takeOrder(offer.id));
  await world.dispatch('PATCH', offer, '', { payout: '1.00' });
  await world.network.release();
  const { passing } = world.state().notices;
  assert.deepEqual([passing?.kind, passing?.code], ['notTaken', offer.code]);
});

test('a take that won unheard, and was then cancelled, does not ask for another try', async () => {
  const { world, offer } = await lookingAtOffer();
  world.setNetwork('lostReply');
  await world.run(takeOrder(offer.id));
  await world.cancel(offer);
  world.passTime(30_000);
  world.setNetwork('fine');
  await world.network.release();
  assert.deepEqual([world.shown(offer).status, world.state().notices.passing], ['cancelled', null]);
});

test('offers are never stored on the phone', async () => {
  const { world, offer } = await lookingAtOffer();
  await world.run(lookUpOrder(offer.id));
  await world.run(refreshOffers());
  assert.equal(world.shown(offer).guestLabel, 'Maria');
  assert.doesNotMatch([...world.phone.disk].join(), /Maria/);
});

test('a held order that is missing from the list is looked up, and dropped only if it is no longer ours', async () => {
  const world = await courierHolding('accepted');
  const assigned = await server.createOrder({ courierId: world.courier.id });
  await world.run(refreshAll());
  await world.cancel(world.order);
  await server.dispatch('POST', `/dispatch/orders/${assigned.id}/assign`, {
    courierId: (await server.createCourier()).id,
  });
  await world.run(refreshAll());
  await world.restart();
  assert.deepEqual([world.shown(world.order).status, world.shown(assigned)], ['cancelled', undefined]);
});
