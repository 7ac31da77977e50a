import { setTimeout as sleep } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getAllGenericPasswordServices, resetGenericPassword } from 'react-native-keychain';
import { onDuty } from '../../../e2e/support/fleet';
import { createClient } from '../../../server/test/support/client';
import { App } from '../../App';
import { services } from '../../services';
import { createStore } from '../../store/createStore';
import { standBy } from '../../store/live/goLive';
import { gps } from './standIns/location';
import { tray } from './standIns/notifications';
import { system } from './standIns/system';

export { gps, system, tray };
export const server = createClient(process.env.TEST_API_URL, process.env.TEST_DISPATCH_KEY);
export const onServer = (order) => server.dispatch('GET', `/dispatch/orders/${order.id}`);

let stopProcess;

beforeEach(async () => {
  // The app runs against a real server and real timers, so its updates come outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  for (const service of await getAllGenericPasswordServices()) await resetGenericPassword({ service });
  [system, gps, tray].forEach((part) => part.reset());
});

afterEach(() => {
  system.timersFrozen = false;
  stopProcess?.();
});

/** Repeats `check` until it doesn't throw, whether or not the app's timers are frozen. */
export async function until(check) {
  const giveUpAt = Date.now() + 30_000;
  for (;;) {
    await sleep(25);
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
    }
  }
}
export const sees = (text) => until(() => screen.getAllByText(text));

export async function tap(testID) {
  await until(() => expect(screen.getByTestId(testID)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testID));
}

/** Starts the app as index.js does, in place of any earlier start, but mounts no screens. Returns its store. */
export function startProcess(overrides) {
  stopProcess?.();
  const store = createStore({
    ...services,
    api: async (request) => (system.online ? services.api(request) : { kind: 'unreachable' }),
    clock: {
      ...services.clock,
      wall: () => Date.now() + system.skippedMs,
      monotonic: () => performance.now() + system.skippedMs,
    },
    ...overrides,
  });
  stopProcess = store.dispatch(standBy(store));
  return store;
}

export function launch(overrides) {
  const store = startProcess(overrides);
  render(<App store={store} />);
  return store;
}

export async function signIn({ login, password }) {
  await until(() => screen.getByTestId('login'));
  fireEvent.changeText(screen.getByTestId('login'), login);
  fireEvent.changeText(screen.getByTestId('password'), password);
  await tap('sign-in');
  await until(() => screen.getByTestId('tab-orders'));
}

/** Launches in the session that the test itself works with, which makes this the courier's duty phone. */
export async function launchAs({ id, token }, overrides) {
  await services.keychain.write({ courierId: id, token });
  const store = launch(overrides);
  await until(() => screen.getByTestId('tab-orders'));
  return store;
}

export async function openHeld(order) {
  await tap('tab-assigned');
  await tap(`order-${order.id}`);
}

/** A courier with presence on, signed in and connected, who holds an order in `status` if one is given. */
export async function startShift(status, overrides) {
  const worker = await onDuty(server);
  const order = status && (await worker.hold(status));
  const store = await launchAs(worker.courier, overrides);
  await until(() =>
    expect(store.getState()).toMatchObject({ device: { socketUp: true }, orders: { syncStatus: 'ready' } }),
  );
  return { ...worker, order, store };
}
