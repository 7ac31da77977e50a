import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { impactAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import MapView from 'react-native-maps';
import { north, onDuty } from '../../../e2e/support/fleet';
import { services } from '../../services';
import { launch, launchAs, onServer, openHeld, sees, server, signIn, system, tap, until } from './support';

/** A courier with one order in `status`, open on a phone whose network the test can cut. */
async function openOrderIn(status) {
  const { courier, hold } = await onDuty(server);
  const order = await hold(status);
  const network = { up: true };
  const api = async (request) => (network.up ? services.api(request) : { kind: 'unreachable' });
  launch({ api });
  await signIn(courier);
  await openHeld(order);
  return { order, network, api };
}

/** TalkBack speaks a live region only if it is a View that isn't flattened away. */
function expectAnnounced(text) {
  let element = screen.getByText(text);
  while (element && !(element.type === 'View' && element.props['aria-live'])) element = element.parent;
  expect(element?.props.collapsable).toBe(false);
}

test('a courier signs in, turns presence on, takes an order, checks it and delivers it', async () => {
  const courier = await server.createCourier();
  const order = await server.createOrder();
  launch();
  await signIn(courier);
  const { password: token } = await getGenericPassword({ service: 'courier-session' });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);

  await sees('Turn on presence to see orders');
  await tap('tab-settings');
  await tap('presence-switch');
  await until(() => expect(screen.getByTestId('presence-switch')).toBeChecked());
  await tap('tab-orders');
  await tap(`order-${order.id}`);
  await tap('step-button');
  await sees('Arrived at venue');
  expect(screen.getByTestId('map').props.provider).toBe('google');
  await until(() => expect(MapView.fitToCoordinates).toHaveBeenCalled());
  expect(screen.getByTestId('map').props.mapPadding).toBeDefined();

  await until(async () => expect(await getAllScheduledNotificationsAsync()).toHaveLength(1));
  const [{ content, trigger }] = await getAllScheduledNotificationsAsync();
  expect(content.title).toMatch(`Order ${order.code} is due at `);
  expect(Math.round(trigger.seconds / 60)).toBe(14);

  await tap('step-button');
  await sees('Check the order');
  await tap('step-button');
  for (const item of order.items) await tap(`check-item-${item.id}`);
  await sees('Confirm that the package is intact');
  expectAnnounced('Confirm that the package is intact');
  await tap('package-intact');
  await tap('step-button');
  await sees('Arrived at guest');
  await tap('step-button');
  await until(() => screen.getByTestId('stage-at_guest'));
  await tap('step-button');
  await sees('Delivered. You earned');

  await until(async () => expect((await onServer(order)).status).toBe('delivered'));
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
  expect(impactAsync).toHaveBeenCalledTimes(5);
});

test('a take leads to the next stop, the courier can choose another, and Undo names its order', async () => {
  const { courier, hold } = await onDuty(server);
  const carried = await hold('picked_up');
  const venue = await server.createVenue({ name: 'Far Pantry', ...north(1500) });
  const taken = await server.createOrder({
    venueId: venue.id,
    guestAddress: 'Mill Lane 3',
    guestLat: north(1700).lat,
  });
  await launchAs(courier);
  await tap('tab-available');
  await tap(`order-${taken.id}`);
  await tap('step-button');
  await sees(`${taken.code} is yours`);
  expectAnnounced(`${taken.code} is yours`);
  await sees(`${carried.code} · ${carried.guestAddress}`);

  await tap('stop-2');
  await sees(`Next stop: ${carried.code}`);
  await tap('do-first');
  await until(() => expect(screen.getByTestId('stop-1')).toHaveTextContent(/Far Pantry/));
  await tap('stop-3');
  await tap('next-stop');
  await sees(`${taken.code} · Far Pantry`);

  await tap('stop-3');
  await sees('Arrived at guest');
  await tap('step-button');
  await sees('Delivered');
  await tap('step-button');
  await sees(`${carried.code} · Delivered`);
  expectAnnounced(`${carried.code} · Delivered`);
  await tap('undo');
  await until(() => screen.getByTestId('stage-at_guest'));
  expect((await onServer(carried)).status).not.toBe('delivered');
});

test('a cold start with no network shows the order and its countdown, and takes steps', async () => {
  const { order, network, api } = await openOrderIn('picked_up');
  network.up = false;
  screen.unmount();
  launch({ api });
  await openHeld(order);
  await sees('Ring twice');
  expect(screen.getByTestId('countdown')).toHaveTextContent(/^1[89]:\d\d$/);
  await tap('step-button');
  await sees('Offline. 1 step waits to be sent.');
});

test('the background task sends a queued step with no views mounted', async () => {
  const { order, network } = await openOrderIn('picked_up');
  network.up = false;
  await tap('step-button');
  await sees('Saved on this phone');
  screen.unmount();

  jest.requireActual('../../index');
  expect(registerTaskAsync).toHaveBeenCalledWith('replay-outbox', { minimumInterval: 15 });
  expect(await system.runTask('replay-outbox')).toBe(1);
  expect((await onServer(order)).status).toBe('at_guest');
});

test('a map that crashes does not block the delivery', async () => {
  const drawMap = MapView.getMockImplementation();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  MapView.mockImplementation(() => {
    throw new Error('No Google Play services');
  });
  await openOrderIn('accepted');
  await tap('step-button');
  await sees('Check the order');
  expect(screen.queryByTestId('map')).toBeNull();
  MapView.mockImplementation(drawMap);
  logged.mockRestore();
});

test('"Open in maps" passes exact coordinates in the form that the platform opens', async () => {
  const { order } = await openOrderIn('picked_up');
  fireEvent.press((await sees('Route'))[0]);
  fireEvent.press((await sees('Open in maps'))[0]);
  const point = `${order.guestLat},${order.guestLon}`;
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
  );
});

test('the join link opens its page, and a denied location leads to system settings', async () => {
  launch();
  fireEvent.press((await sees('Join the team'))[0]);
  expect(openURL).toHaveBeenLastCalledWith('https://example.com/join');

  await signIn(await server.createCourier());
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await tap('tab-settings');
  await tap('presence-switch');
  fireEvent.press((await sees('Open system settings'))[0]);
  expect(openSettings).toHaveBeenCalled();
});

test('after a crash on screen, retrying finds the queued step still there', async () => {
  const { order, network } = await openOrderIn('picked_up');
  network.up = false;
  await tap('step-button');
  await sees('Saved on this phone');

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Unsupported time zone');
  });
  await tap('tab-schedule');
  await sees('Something went wrong');
  broken.mockRestore();
  logged.mockRestore();

  fireEvent.press(screen.getByText('Try again'));
  await openHeld(order);
  await sees('Saved on this phone');
});
