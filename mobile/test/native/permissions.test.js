import { screen } from '@testing-library/react-native';
import { north } from '../../../e2e/support/fleet';
import { services } from '../../services';
import { recentFix } from '../../store/device/position';
import { isAndroid, networkStates } from './standIns/system';
import {
  gps,
  launch,
  onServer,
  openHeld,
  sees,
  server,
  signIn,
  startShift,
  system,
  tap,
  until,
} from './support';

const isGone = (text) => until(() => expect(screen.queryByText(text)).toBeNull());

/** Leaves the app and comes back, then gives it the time of a call to react. */
async function visitSystemSettings(change) {
  system.leaveFront();
  Object.assign(system.permissions, change);
  system.comeToFront();
  await server.callWith()('GET', '/health');
}

test('off duty, nothing is asked for and nothing is tracked', async () => {
  system.permissions.notifications = 'undetermined';
  launch();
  await signIn(await server.createCourier());
  await sees('Turn on presence to see orders');
  await visitSystemSettings();
  expect([system.dialogs, gps.task, gps.watchers.size]).toEqual([[], null, 0]);
});

test('a new phone with presence already on asks for both permissions, and again when "Allow once" lapses', async () => {
  system.permissions = { location: 'undetermined', notifications: 'undetermined' };
  await startShift();
  await until(() => expect(system.dialogs).toEqual(['location', 'notifications']));
  await until(() => expect(gps.task).not.toBeNull());
  await visitSystemSettings({ location: 'undetermined' });
  await until(() => expect(system.dialogs).toEqual(['location', 'notifications', 'location']));
});

test('a refusal is not asked again, shows in Settings, and ends when the system settings allow it', async () => {
  system.permissions = { location: 'undetermined', notifications: 'undetermined' };
  system.answers = { location: 'denied', notifications: 'denied' };
  await startShift();
  await tap('tab-settings');
  await sees('The system blocks notifications for this app');
  await sees(/^Without it you see no offers/);
  expect(screen.getByTestId('notifications-switch')).not.toBeChecked();
  await visitSystemSettings();
  expect(system.dialogs).toEqual(['location', 'notifications']);

  await visitSystemSettings({ location: 'granted', notifications: 'granted' });
  await until(() => expect(screen.getByTestId('notifications-switch')).toBeChecked());
  await isGone('Location needed');
  await until(() => expect(gps.task).not.toBeNull());
});

test('with location off, "No thanks" is final, steps still go, and Settings says what is lost', async () => {
  gps.switchedOn = false;
  const { order } = await startShift('accepted');
  await openHeld(order);
  await tap('step-button');
  await until(async () => expect((await onServer(order)).status).toBe('at_venue'));
  await visitSystemSettings();
  expect(system.dialogs).toEqual(isAndroid ? ['switchLocationOn'] : []);
  await tap('tab-settings');
  await sees(/With the screen off you hear of no orders/);

  gps.switchedOn = true;
  await visitSystemSettings();
  await sees('On duty, your position is used with the screen off too.');
});

test('approximate location allows presence and lists offers from a fix of some age, and is named', async () => {
  system.permissions.location = 'approximate';
  Object.assign(gps.at, { accuracy: 2000, ageMs: 8 * 60_000 });
  const order = await server.createOrder();
  const store = launch();
  await signIn(await server.createCourier());
  await tap('tab-settings');
  await tap('presence-switch');
  await sees('Precise location needed');
  await until(() => expect(store.getState().orders.byId[order.id]).toBeDefined());
  expect(store.getState().device.position.coarse).toBe(true);
});

test("a fix from the system's cache keeps its age, and an old one is not used", async () => {
  gps.at.ageMs = 10 * 60_000;
  const { store } = await startShift();
  await until(() => expect(gps.watchers.size).toBe(1));
  await sees('Finding your position');
  await gps.fix({ ageMs: 40_000 }, 0);
  await gps.fix({ ...north(500), ageMs: 90_000 }, 0);
  const fix = store.dispatch(recentFix());
  expect(store.serverNow() - fix.at).toBeGreaterThanOrEqual(39_000);
  expect(fix.lat).toBeCloseTo(north(0).lat, 6);
});

test('a network state that is only repeated fetches nothing', async () => {
  const api = jest.fn(services.api);
  await startShift(null, { api });
  const profileReads = () => api.mock.calls.filter(([{ url }]) => url === '/me').length;
  async function readsAfter(...types) {
    const before = profileReads();
    for (const type of types) networkStates.emit({ type, isConnected: true, isInternetReachable: true });
    await Promise.resolve();
    return profileReads() - before;
  }
  await readsAfter('CELLULAR');
  expect([await readsAfter('CELLULAR', 'CELLULAR'), await readsAfter('WIFI')]).toEqual([0, 1]);
});

test('the reason for a refused presence switch goes with its cause', async () => {
  const { order } = await startShift('accepted');
  await tap('tab-settings');
  await tap('presence-switch');
  await sees('Finish active deliveries first');
  await server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`, {});
  await isGone('Finish active deliveries first');

  system.loseNetwork();
  await tap('presence-switch');
  await sees('Changing presence needs the network');
  system.online = true;
  await isGone('Changing presence needs the network');

  await tap('presence-switch');
  await until(() => expect(screen.getByTestId('presence-switch')).not.toBeChecked());
  system.permissions.location = 'blocked';
  await tap('presence-switch');
  await sees('Location needed');
  await visitSystemSettings({ location: 'granted' });
  await isGone('Location needed');
});
