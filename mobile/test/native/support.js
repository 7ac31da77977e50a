import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';
import { getAllGenericPasswordServices, resetGenericPassword } from 'react-native-keychain';
import { CENTRE, createClient } from '../../../server/test/support/client';
import { App } from '../../App';
import { services } from '../../services';
import { createStore } from '../../store/createStore';

export const server = createClient(process.env.TEST_API_URL, process.env.TEST_DISPATCH_KEY);
export const onServer = (order) => server.dispatch('GET', `/dispatch/orders/${order.id}`);

beforeEach(async () => {
  // The app runs against a real server and real timers, so its updates come outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  for (const service of await getAllGenericPasswordServices()) await resetGenericPassword({ service });
  watchPositionAsync.mockImplementation(async (_options, onFix) => {
    onFix({ coords: { latitude: CENTRE.lat, longitude: CENTRE.lon } });
    return { remove() {} };
  });
});

export const until = (check) => waitFor(check, { timeout: 30_000 });
export const sees = (text) => until(() => screen.getAllByText(text));

export async function tap(testID) {
  await until(() => expect(screen.getByTestId(testID)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testID));
}

export const launch = (overrides) => render(<App store={createStore({ ...services, ...overrides })} />);

export async function signIn({ login, password }) {
  await until(() => screen.getByTestId('login'));
  fireEvent.changeText(screen.getByTestId('login'), login);
  fireEvent.changeText(screen.getByTestId('password'), password);
  await tap('sign-in');
  await until(() => screen.getByTestId('tab-orders'));
}

export async function openHeld(order) {
  await tap('tab-assigned');
  await tap(`order-${order.id}`);
}
