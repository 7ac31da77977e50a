import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CENTRE } from '../../../server/test/support/testServer.js';
import { createLocalPushGateway } from '../../services/pushGateway.js';
import { setPreference } from '../../store/device/preferences.js';
import { goLive, standBy } from '../../store/live/goLive.js';
import { startPresence } from '../../store/session/presence.js';
import { deviceChanged } from '../../store/state/device.js';
import { selectOffersState } from '../../store/state/offerSelectors.js';
import { selectActiveOrders } from '../../store/state/orderSelectors.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';
import { server } from '../support/sharedServer.js';
import { createStandInDevice } from '../support/standInDevice.js';

/** The app's live jobs on a stand-in phone whose timers, socket and place in front the test controls. */
async function goLiveHolding(t, ...holding) {
  const outside = { ring: t.mock.fn(), show: t.mock.fn() };
  const keep = (name) => (value) => {
    outside[name] = value;
    return () => delete outside[name];
  };
  const device = createStandInDevice();
  const services = {
    appState: { watchFront: keep('setFront') },
    network: { onChange: keep('changeNetwork') },
    location: { ...device.location, watch: keep('location') },
    connectSocket: (handlers) => ({ close: keep('socket')(handlers), hurry() {} }),
    createPushGateway: (options) => createLocalPushGateway({ ...options, newId: () => 'id' }),
    feedback: { confirm() {}, ring: outside.ring },
    notifications: {
      ...device.notifications,
      show: outside.show,
      setDeadlineWarnings: (warnings) => (outside.warnings = warnings),
    },
  };
  const world = await createDeliveryWorld(server, holding, { services });
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  t.after(world.app.dispatch(standBy(world.app)));
  t.after(world.app.dispatch(goLive(world.app)));

  /** Resolves to the requests that `act` led to. */
  async function requestsAfter(act) {
    world.network.requests.length = 0;
    await act();
    await world.network.settle();
    return world.network.requests.map(({ url }) => url);
  }
  await requestsAfter(() => outside.setFront(true));
  await requestsAfter(() => outside.location.onFix(CENTRE));
  await requestsAfter(outside.socket.onReady);
  return { world, outside, requestsAfter, wait: (ms) => requestsAfter(() => t.mock.timers.tick(ms)) };
}

test('the lists are polled every 30 seconds, and only while the socket is down', async (t) => {
  const { outside, wait, requestsAfter } = await goLiveHolding(t);
  assert.deepEqual(await wait(6 * 60_000), []);
  await requestsAfter(() => outside.socket.onDown({}));
  assert.deepEqual(await wait(29_000), []);
  assert.deepEqual((await wait(1000)).sort(), ['/me', '/orders', '/orders']);
});

test('the app does not stay offline on working Wi-Fi, though no event says that it works', async (t) => {
  const { world, wait } = await goLiveHolding(t, 'accepted');
  world.setNetwork('lostRequest');
  await world.confirm(world.order, 'at_venue');
  for (let round = 0; round < 10; round += 1) await wait(4000);
  assert.equal(world.state().device.offline, true);
  world.setNetwork('fine');
  await wait(4000);
  assert.equal(world.state().device.offline, false);
  assert.equal(world.shown(world.order).events.at(-1).pendingSync, false);
});

test('a step is saved and sent while the location service hangs', async (t) => {
  const { world, outside } = await goLiveHolding(t, 'accepted');
  world.phone.elapsedMs += 10 * 60_000;
  await world.confirm(world.order, 'at_venue');
  assert.ok(outside.location, 'the watch is running, and gives no fix');
  assert.equal((await world.onServer(world.order)).status, 'at_venue');
});

test('in front, the position is reported every 15 seconds with an order in hand', async (t) => {
  const { wait } = await goLiveHolding(t, 'accepted');
  assert.deepEqual(await wait(15_000), ['/me/position']);
});

test('out of sight, timers that do run stand in for fixes, until the position is too old to report', async (t) => {
  const { world, outside, wait } = await goLiveHolding(t);
  outside.setFront(false);
  assert.deepEqual([await wait(15_000), outside.location], [['/me/position'], undefined]);
  world.phone.elapsedMs += 10 * 60_000;
  assert.deepEqual(await wait(15_000), []);
});

test("a clock set forward is corrected by the socket's time, with no call", async (t) => {
  const { world, outside } = await goLiveHolding(t, 'accepted');
  const minutesOut = () => Math.round((world.app.serverNow() - server.clock.now()) / 60_000) + 0;
  world.phone.wallSkewMs = 3_600_000;
  assert.equal(minutesOut(), 60);
  outside.socket.onTime(server.clock.now(), 50);
  assert.equal(minutesOut(), 0);
});

test("a fix that bears the satellites' time is fresh on a phone whose clock is hours out", async (t) => {
  const { world, outside } = await goLiveHolding(t);
  world.phone.wallSkewMs = 2 * 3_600_000;
  await world.run(refreshAll());
  outside.location.onFix({ ...CENTRE, accuracy: 500, takenAt: server.clock.now() });
  assert.equal(world.state().device.position.coarse, true);
});

test('the list is fetched again once the courier has moved 100 metres', async (t) => {
  const { outside, requestsAfter } = await goLiveHolding(t);
  const moveTo = (degrees) =>
    requestsAfter(() => outside.location.onFix({ ...CENTRE, lat: CENTRE.lat + degrees }));
  assert.deepEqual([await moveTo(0.0005), await moveTo(0.001)], [[], ['/orders']]);
});

test('riding with an order in hand on the screen fetches no list, and leaving that screen fetches both', async (t) => {
  const { world, outside, requestsAfter } = await goLiveHolding(t, 'picked_up');
  const show = (shownOrderId) => requestsAfter(() => world.run(deviceChanged({ shownOrderId })));
  await show(selectActiveOrders(world.state())[0].id);
  const onMoving = await requestsAfter(() => outside.location.onFix({ ...CENTRE, lat: CENTRE.lat + 0.002 }));
  assert.deepEqual([onMoving, await show(null)], [[], ['/orders', '/orders']]);
});

test('back in front after a ride, the app looks for its position instead of sending the old one', async (t) => {
  const { world, outside, requestsAfter } = await goLiveHolding(t, 'picked_up');
  outside.setFront(false);
  world.phone.elapsedMs += 10 * 60_000;
  await requestsAfter(() => outside.setFront(true));
  assert.equal(selectOffersState(world.state()), 'locating');
  assert.ok(world.network.requests.every(({ query }) => query?.lat === undefined));
});

test('an assignment alerts once, however many ways it arrives, and not with notifications off', async (t) => {
  const { world, outside, requestsAfter } = await goLiveHolding(t);
  async function assign() {
    const { id } = await server.createOrder({ courierId: world.courier.id });
    const order = (await world.call('GET', `/orders/${id}`)).body;
    await requestsAfter(() => outside.socket.onEvent({ type: 'assigned', order }));
    await world.run(refreshAll());
  }
  await assign();
  assert.equal(outside.ring.mock.callCount(), 1);
  await world.run(setPreference('notifications', false));
  await assign();
  assert.equal(outside.ring.mock.callCount(), 1);
});

test('a burst of new offers rings once', async (t) => {
  const { world, outside } = await goLiveHolding(t);
  for (let count = 0; count < 3; count += 1) {
    server.clock.advance(1000);
    await server.createOrder();
    await world.run(refreshAll());
  }
  assert.equal(outside.ring.mock.callCount(), 1);
});

test('the notification toggle governs the push token and the 5-minute warning', async (t) => {
  const { world, outside } = await goLiveHolding(t, 'accepted');
  await world.run(startPresence());
  const pushToken = async () => (await world.call('GET', '/me')).body.courier.pushToken;
  assert.deepEqual(
    [await pushToken(), outside.warnings.map(({ code }) => code)],
    ['local-id', [world.order.code]],
  );
  await world.run(setPreference('notifications', false));
  assert.deepEqual([await pushToken(), outside.warnings], [null, []]);
});

test('only a gateway that is asked to emits test messages', (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const heard = [];
  for (const testMessages of [true, false]) {
    createLocalPushGateway({ testMessages, newId: () => 'id' }).onMessage((message) =>
      heard.push([testMessages, message]),
    );
  }
  t.mock.timers.tick(5 * 60_000);
  assert.deepEqual(heard, [[true, { type: 'test' }]]);
});
