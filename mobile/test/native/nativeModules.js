// Stand-ins for the native side of each library, so that the app's own phone code runs unchanged.
import 'react-native-gesture-handler/jestSetup';
import { WebSocket } from 'ws';

globalThis.WebSocket = WebSocket;

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      apiUrl: process.env.TEST_API_URL,
      joinUrl: 'https://example.com/join',
      hasMapsKey: true,
      hasFirebase: true,
    },
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(async () => {}),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

jest.mock('expo-audio', () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  watchPositionAsync: jest.fn(),
}));

jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissNotificationAsync: jest.fn(),
  };
});

jest.mock('react-native-keychain', () => {
  const stored = new Map();
  return {
    ACCESSIBLE: jest.requireActual('../../../node_modules/react-native-keychain/src/enums').ACCESSIBLE,
    getGenericPassword: async ({ service } = {}) => stored.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service } = {}) =>
      stored.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service } = {}) => stored.delete(service),
    getAllGenericPasswordServices: async () => [...stored.keys()],
  };
});

jest.mock('react-native-maps', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const viewNamed = (testID) => jest.fn((props) => createElement(View, { ...props, testID }));
  const fitToCoordinates = jest.fn();
  function MapView({ ref, onMapReady, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates }));
    useEffect(() => void onMapReady(), [onMapReady]);
    return createElement(View, { ...props, testID: 'map' });
  }
  return {
    __esModule: true,
    default: Object.assign(jest.fn(MapView), { fitToCoordinates }),
    Marker: viewNamed('pin'),
    Polyline: viewNamed('route'),
    PROVIDER_GOOGLE: 'google',
  };
});
