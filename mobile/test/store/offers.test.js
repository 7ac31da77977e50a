import assert from 'node:assert/strict';
import { test } from 'node:test';
import { north, orderAt } from '../../../e2e/support/fleet.js';
import { CENTRE } from '../../../server/test/support/testServer.js';
import { eventually } from '../../../server/test/support/waiting.js';
import { takeFix } from '../../store/device/position.js';
import { announceNews } from '../../store/live/announcements.js';
import { keepOffersCurrent } from '../../store/live/offers.js';
import { followServerEvents } from '../../store/live/serverEvents.js';
import { changeChoices, setOfferAside } from '../../store/orders/offerChoices.js';
import { takeOrder } from '../../store/orders/take.js';
import { deviceChanged } from '../../store/state/device.js';
import { selectSetback } from '../../store/state/noticeSelectors.js';
import { selectChoices, selectOffersOutdated, selectSort } from '../../store/state/offers.js';
import { selectChosenOffers } from '../../store/state/offerSelectors.js';
import { lookUpOrder, refreshAll, refreshOffers } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';
import { server } from '../support/sharedServer.js';

const MINUTE = 60_000;

async function courierChoosing(services) {
  const world = await createDeliveryWorld(server, [], { services });
  await world.run(deviceChanged({ inFront: true }));
  await world.run(takeFix(CENTRE));
  await world.run(refreshAll());
  return world;
}

/** The scopes of the lists that `act` led the app to fetch. */
async function listsAfter({ network }, act) {
  network.requests.length = 0;
  await act();
  await network.settle();
  return network.requests.filter(({ url }) => url === '/orders').map(({ query }) => query.scope);
}

test('the default sort is pay for the time, and only a chosen one is stored', async () => {
  const world = await courierChoosing();
  await world.run(setOfferAside('an offer', true));
  await world.restart();
  assert.equal(selectSort(world.state()), 'payPerTime');
  assert.equal(selectChoices(world.state()).sort, null);

  await world.run(changeChoices({ sort: 'nearest' }));
  await world.restart();
  assert.equal(selectSort(world.state()), 'nearest');
});

test('a precise fix after a coarse one refetches, and a ride measures an assigned order again', async (t) => {
  const world = await courierChoosing();
  await world.run(takeFix({ ...CENTRE, accuracy: 1500 }));
  t.after(keepOffersCurrent(world.app));
  await world.network.settle();
  const listsAfterFix = (point) => listsAfter(world, () => world.run(takeFix({ ...point, accuracy: 10 })));
  assert.deepEqual(await listsAfterFix(north(20)), ['available']);
  assert.deepEqual(await listsAfterFix(north(60)), []);

  const assigned = await orderAt(server, 1000, 2000, { courierId: world.courier.id });
  await world.run(refreshAll());
  world.passTime(MINUTE);
  assert.deepEqual(await listsAfterFix(north(900)), ['available', 'assigned']);
  assert.equal(world.shown(assigned).toVenueMeters, 140);
});

test('the list follows the courier, and refills past the nearest hundred', async (t) => {
  const distant = await orderAt(server, -7000, -7500);
  const world = await courierChoosing();
  t.after(keepOffersCurrent(world.app));
  const listed = () => selectChosenOffers(world.state()).map(({ id }) => id);
  world.passTime(10 * MINUTE);
  await world.run(takeFix(north(-6500)));
  assert.deepEqual(listed(), [distant.id]);

  const { venueId } = await orderAt(server, -7100, -7500);
  for (let count = 0; count < 100; count += 1) await server.createOrder({ venueId });
  await world.run(refreshOffers());
  assert.equal(listed().length, 100);
  await world.cancel(distant);
  await world.run(lookUpOrder(distant.id));
  assert.equal(listed().length, 99);
  await eventually(() => assert.equal(listed().length, 100));
});

test('a pay cut stands until the pay is back, and a take that crosses one is refused', async () => {
  const offer = await server.createOrder({ payout: '9.00' });
  const world = await courierChoosing();
  function payCut() {
    const setback = selectSetback(world.state(), offer.id);
    return setback && [setback.payBefore, setback.order.payout];
  }
  async function payCutAfter(payout) {
    await world.dispatch('PATCH', offer, '', { payout });
    await world.run(refreshOffers());
    return payCut();
  }
  assert.deepEqual(await payCutAfter('5.00'), [9, '5.00']);
  assert.deepEqual(await payCutAfter('4.00'), [9, '4.00']);
  assert.equal(await payCutAfter('9.00'), null);

  await world.dispatch('PATCH', offer, '', { payout: '3.00' });
  await world.run(takeOrder(offer.id));
  assert.equal(world.shown(offer).status, 'available');
  assert.deepEqual(payCut(), [9, '3.00']);

  await world.run(takeOrder(offer.id));
  assert.equal(world.shown(offer).status, 'accepted');
  assert.equal(payCut(), null);
});

test('an offer that was held back rings when it opens, though it was published long before', async (t) => {
  const offer = await server.createOrder({ readyAt: new Date(server.clock.now() + 30 * MINUTE) });
  server.clock.advance(5 * MINUTE);
  const world = await courierChoosing();
  const ring = t.mock.fn();
  const clock = { monotonic: () => performance.now(), wall: Date.now };
  t.after(announceNews(world.app, { clock, feedback: { ring }, notifications: { withdraw() {} } }));
  assert.equal(world.shown(offer), undefined);

  world.passTime(16 * MINUTE);
  await world.run(takeFix(CENTRE));
  await world.run(refreshOffers());
  assert.equal(world.shown(offer).status, 'available');
  assert.equal(ring.mock.callCount(), 1);
});

test('a list that the server is too busy to make is asked for again, and only then is the old one dimmed', async () => {
  const world = await courierChoosing();
  const offer = await server.createOrder();
  world.setNetwork('throttled');
  await world.run(refreshOffers());
  assert.equal(selectOffersOutdated(world.state()), false);
  world.setNetwork('fine');
  await world.network.release();
  assert.equal(world.shown(offer).status, 'available');

  world.setNetwork('throttled');
  await world.run(refreshOffers());
  await world.network.release();
  await world.network.release();
  assert.equal(selectOffersOutdated(world.state()), true);
});

test("a flood's resyncs fetch only the offers, one list at a time, and miss nothing", async (t) => {
  let socket;
  function connectSocket(handlers) {
    socket = handlers;
    return { close() {}, hurry() {} };
  }
  const world = await courierChoosing({ connectSocket });
  t.after(followServerEvents(world.app));
  const resync = () => socket.onEvent({ type: 'resync', scope: 'available' });

  world.setNetwork('lateReply');
  assert.deepEqual(await listsAfter(world, resync), ['available']);
  const missed = await server.createOrder();
  for (let count = 0; count < 5; count += 1) assert.deepEqual(await listsAfter(world, resync), []);
  world.setNetwork('fine');
  assert.deepEqual(await listsAfter(world, world.network.release), ['available']);
  assert.equal(world.shown(missed).status, 'available');

  const all = await listsAfter(world, () => socket.onEvent({ type: 'resync' }));
  assert.deepEqual(all.sort(), ['assigned', 'available']);
});
