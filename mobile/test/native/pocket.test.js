// Out of sight, with the app's timers paused between fixes: whatever happens here, a fix or the socket has driven.
import { setTimeout as sleep } from 'node:timers/promises';
import { fireEvent, screen } from '@testing-library/react-native';
import { LocationAccuracy } from 'expo-location';
import { north, onDuty, orderAt } from '../../../e2e/support/fleet';
import { services } from '../../services';
import { isAndroid } from './standIns/system';
import {
  gps,
  launch,
  onServer,
  openHeld,
  sees,
  server,
  signIn,
  startProcess,
  startShift,
  system,
  tap,
  tray,
  until,
} from './support';

const cancel = (order) => server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
const cancelled = ({ code }) => `Order ${code} was cancelled by dispatch`;
const trayShows = (title) => until(() => expect(tray.titles()).toContain(title));
const socketIs = (store, up) => until(() => expect(store.getState().device.socketUp).toBe(up));

const statusIs = (order, status) => until(async () => expect((await onServer(order)).status).toBe(status));
const callsTo = (api, url) =>
  api.mock.calls.map(([request]) => request).filter((request) => request.url === url);

async function pocketWith(status, overrides) {
  const shift = await startShift(status, overrides);
  await until(() => expect(gps.task).not.toBeNull());
  system.leaveFront();
  return shift;
}

test('the task follows the duty, asks for precision only with an order, and fixes come at rest too', async () => {
  const { order } = await startShift('accepted');
  await until(() => expect(gps.task.options.accuracy).toBe(LocationAccuracy.High));
  expect(gps.task.options).toMatchObject({
    timeInterval: 15_000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'On duty' },
  });
  await cancel(order);
  await until(() => expect(gps.task.options.accuracy).toBe(LocationAccuracy.Balanced));

  await tap('tab-settings');
  await sees('On duty, your position is used with the screen off too.');
  await tap('presence-switch');
  await until(() => expect([gps.task, gps.watchers.size]).toEqual([null, 0]));
});

test('a fix sends the steps that were queued, and brings the socket back', async () => {
  const { store, order } = await startShift('picked_up');
  await openHeld(order);
  system.loseNetwork();
  await tap('step-button');
  await sees(/^Offline\. 1 step/);
  system.leaveFront();
  await gps.fix();

  system.online = true;
  expect((await onServer(order)).status).toBe('picked_up');
  await gps.fix();
  await statusIs(order, 'at_guest');
  await socketIs(store, true);
  await cancel(order);
  await trayShows(cancelled(order));
});

test('fixes find a socket that has gone deaf, and what it missed', async () => {
  const { store, order } = await pocketWith('accepted');
  system.loseNetwork({ silently: true });
  system.online = true;
  await cancel(order);
  await gps.fix();
  await gps.fix();
  await trayShows(cancelled(order));
  await socketIs(store, true);
});

test("fixes move the guest's estimate", async () => {
  const { order } = await pocketWith('picked_up');
  const { trackingToken } = await onServer(order);
  const minutesLeft = async () => {
    const { body } = await server.callWith()('GET', `/track/${trackingToken}`);
    return (Date.parse(body.etaAt) - Date.now()) / 60_000;
  };
  const door = { lat: order.guestLat, lon: order.guestLon };
  // Each comes late enough for a courier to have ridden that far.
  await gps.fix(north(3000), 3 * 60_000);
  await until(async () => expect(await minutesLeft()).toBeGreaterThan(10));
  await gps.fix(door, 3 * 60_000);
  await until(async () => expect(await minutesLeft()).toBeLessThan(2));
});

test('own news vibrates on its own channel, names no guest, and a tap opens the order', async () => {
  tray.channels.set('orders', { name: 'Orders' });
  const { courier } = await pocketWith();
  const order = await server.createOrder({ courierId: courier.id });
  const title = `Order ${order.code} is assigned to you`;
  await trayShows(title);

  const { trigger } = tray.shown.get(`assigned-${order.id}`);
  expect(tray.channels.get(trigger.channelId)).toMatchObject({ name: 'My orders', enableVibrate: true });
  expect([...tray.channels.keys()]).toEqual(['offers', 'ownOrders']);
  expect(JSON.stringify([...tray.shown.values()])).not.toMatch(/Maria|Garden|Ring twice/);
  tray.tap(title);
  await sees('Ring twice');
  await sees('Take order');
});

test('a correction is notified without the new details, and the next one takes its place', async () => {
  const { order } = await pocketWith('accepted');
  const title = `Dispatch changed order ${order.code}`;
  for (const [count, guestNote] of ['Door code 1234', 'Door code 4321'].entries()) {
    await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestNote });
    await until(() => expect(tray.heard.filter((heard) => heard === title)).toHaveLength(count + 1));
  }
  expect(tray.titles().filter((shown) => shown === title)).toHaveLength(1);
  expect(JSON.stringify([...tray.shown.values()])).not.toContain('Door code');
});

test('with no socket to be had, fixes poll', async () => {
  const { courier, hold } = await onDuty(server);
  const order = await hold('accepted');
  launch({ connectSocket: () => ({ close() {}, hurry() {} }) });
  await signIn(courier);
  await openHeld(order);
  await until(() => expect(gps.task).not.toBeNull());
  system.leaveFront();
  await gps.fix();
  await cancel(order);
  await gps.fix();
  await gps.fix();
  await trayShows(cancelled(order));
});

test('a tap that launches the app opens the order, and news that is over is withdrawn', async () => {
  const { courier } = await pocketWith();
  const [kept, lost] = [
    await server.createOrder({ courierId: courier.id, guestNote: 'Blue door' }),
    await server.createOrder({ courierId: courier.id }),
  ];
  await trayShows(`Order ${lost.code} is assigned to you`);
  await cancel(lost);
  await trayShows(cancelled(lost));
  await until(() => expect(tray.titles()).not.toContain(`Order ${lost.code} is assigned to you`));

  screen.unmount();
  tray.tap(`Order ${kept.code} is assigned to you`);
  launch();
  await sees('Blue door');
});

test('offers share one notification, sound at most once a minute, and go when they are taken away', async () => {
  // Far from the orders of the tests that run alongside.
  const here = isAndroid ? 100_000 : 200_000;
  Object.assign(gps.at, north(here));
  const { store } = await startShift();
  await sees('No orders right now');
  system.leaveFront();
  const offerAt = (name) => orderAt(server, here + 300, here + 900, { venue: { name } });

  const first = await offerAt('Bakery');
  await trayShows('A new order is available at Bakery');
  expect(tray.shown.get('offered').trigger.channelId).toBe('offers');
  const second = await offerAt('Florist');
  await until(() => expect(store.getState().orders.byId[second.id]).toBeDefined());
  await cancel(first);
  await until(() => expect(tray.titles()).toEqual([]));
  await gps.fix();
  expect(tray.heard).toHaveLength(1);

  await gps.fix({}, 60_000);
  await trayShows('A new order is available at Florist');
  await cancel(second);
});

test('with no screens, a fix alone loads the session and turns a cancellation into a notification', async () => {
  const { order } = await pocketWith('accepted');
  screen.unmount();
  await cancel(order);
  startProcess();
  await gps.fix();
  await trayShows(cancelled(order));
});

/** Timers fire in order of their due times, however busy the machine is. */
const endsWithin = (job, ms) => Promise.race([job.then(() => true), sleep(ms, false)]);

test('while the network hangs, a job ends within half a second, or a few with steps to send', async () => {
  let link = Promise.resolve();
  const api = (request) => link.then(() => (system.online ? services.api(request) : { kind: 'unreachable' }));
  function hang() {
    let answer;
    link = new Promise((resolve) => (answer = resolve));
    return answer;
  }
  const { store, order } = await startShift('picked_up', { api });
  await openHeld(order);
  system.loseNetwork();
  await tap('step-button');
  await sees(/^Offline\. 1 step/);
  await tap('step-button');
  system.leaveFront();
  await sees(/^Offline\. 2 steps/);
  await gps.fix();

  const answer = hang();
  system.online = true;
  const sending = gps.fix();
  expect(await endsWithin(sending, 2500)).toBe(false);
  expect(await endsWithin(sending, 5000)).toBe(true);
  expect((await onServer(order)).status).toBe('picked_up');

  answer();
  await statusIs(order, 'delivered');
  await until(() => expect(store.getState().outbox.byOrder).toEqual({}));
  hang();
  expect(await endsWithin(gps.fix(), 500)).toBe(true);
});

test('fixes every 2 seconds, each in a new process, report and poll no more often than in one', async () => {
  await pocketWith('accepted');
  screen.unmount();
  const api = jest.fn(async () => ({ kind: 'unreachable' }));
  const startedAt = Date.now();
  const clock = { ...services.clock, wall: () => startedAt + system.skippedMs };
  for (let fixes = 0; fixes < 30; fixes++) {
    startProcess({ api, clock });
    await gps.fix({}, 2000);
  }
  expect(callsTo(api, '/me/position')).toHaveLength(6);
  expect(callsTo(api, '/me')).toHaveLength(2);
});

test('fixes that stopped on duty are told of at the next opening, even if they came back', async () => {
  const { store } = await pocketWith();
  for (let fixes = 0; fixes < 3; fixes++) await gps.fix({}, 4 * 60_000);
  system.comeToFront();
  await tap('tab-settings');
  await sees('On duty, your position is used with the screen off too.');
  expect(store.getState().notices.locationGapMinutes).toBeNull();

  system.leaveFront();
  await gps.fix();
  await gps.fix({}, 40 * 60_000);
  await gps.fix();
  system.comeToFront();
  await sees(/Location stopped for .?40.min/);

  await tap('presence-switch');
  await until(() => expect(screen.queryAllByText(/Location stopped/)).toHaveLength(0));
});

test('so is a kill or a reboot on duty', async () => {
  await pocketWith('accepted');
  await gps.fix();
  screen.unmount();
  system.skippedMs += 12 * 60_000;
  system.comeToFront();
  launch();
  await sees(/Location stopped for .?12.min/);
});

test('a duty that dispatch ends stops the task, out of sight too', async () => {
  const { courier } = await pocketWith();
  await server.dispatch('DELETE', `/dispatch/couriers/${courier.id}/sessions`);
  await until(() => expect(gps.task).toBeNull());
});

test('a sign-out with no network and an order in hand stops the task at once, and forgets the position', async () => {
  const { store } = await startShift('accepted');
  await until(() => expect(gps.task).not.toBeNull());
  system.loseNetwork();
  await tap('tab-settings');
  await tap('sign-out');
  fireEvent.press((await sees('Sign out anyway'))[0]);
  await until(() => screen.getByTestId('login'));
  expect([gps.task, gps.watchers.size, store.getState().device.position]).toEqual([null, 0, null]);
});

test('a task that wakes with no account stops itself and sends nothing', async () => {
  const api = jest.fn();
  system.leaveFront();
  gps.task = { name: 'on-duty' };
  const store = startProcess({ api });
  await gps.fix();
  expect([gps.task, api.mock.calls, store.getState().device.position]).toEqual([null, [], null]);
});
