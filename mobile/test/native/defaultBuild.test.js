import { screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import { onDuty } from '../../../e2e/support/fleet';
import { services } from '../../services';
import { launch, onServer, openHeld, sees, server, signIn, tap, until } from './support';

jest.mock('expo-constants', () => {
  const { OS } = jest.requireActual('react-native').Platform;
  const otherSystemsKey = { hasAndroidMapsKey: OS === 'ios', hasIosMapsKey: OS === 'android' };
  return {
    expoConfig: { extra: { apiUrl: process.env.TEST_API_URL, ...otherSystemsKey, hasFirebase: false } },
  };
});
jest.mock('@react-native-firebase/crashlytics', () => {
  throw new Error('Firebase is not linked into this build');
});

test('with no Maps key of its own and no Firebase, an order opens with no map and takes steps', async () => {
  const { courier, hold } = await onDuty(server);
  const order = await hold('picked_up');
  launch();
  await signIn(courier);
  await openHeld(order);
  await sees('Garden Street 7');
  await tap('step-button');
  await until(async () => expect((await onServer(order)).status).toBe('at_guest'));
  expect(() => services.crashReports.record(new Error('kept on the phone'))).not.toThrow();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(MapView).not.toHaveBeenCalled();
});
