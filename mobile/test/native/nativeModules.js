// Stand-ins for the native side of each library, so that the app's own phone code runs unchanged.
import 'react-native-gesture-handler/jestSetup';
import { SHORT_WAITS } from '../support/shortWaits';
import './standIns/system';

// The other waits stay real: these tests show what happens with no timer's help.
globalThis.TEST_WAITS = { buttonRestMs: SHORT_WAITS.buttonRestMs };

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
      hasAndroidMapsKey: true,
      hasIosMapsKey: true,
      hasFirebase: true,
    },
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'UTC' }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.requireActual('./standIns/system').networkStates.listen,
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name, task) => jest.requireActual('./standIns/system').system.tasks.set(name, task),
}));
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

jest.mock('expo-location', () => jest.requireActual('./standIns/location').expoLocation);
jest.mock('expo-notifications', () => jest.requireActual('./standIns/notifications').expoNotifications);
jest.mock('react-native-maps', () => jest.requireActual('./standIns/maps').reactNativeMaps);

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
