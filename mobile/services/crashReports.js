import { HAS_FIREBASE } from '../constants/config';

function startCrashlytics() {
  // Without Firebase files the native modules are not linked, and loading them would throw.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // Crashlytics listens to a Promise library that Hermes doesn't use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_id, error) {
      crashReports.record(error);
      // This takes the place of React Native's own tracker, which shows them in development.
      if (__DEV__) console.error(error);
    },
  });
  return (error) => recordError(crashlytics, error);
}

const send = HAS_FIREBASE ? startCrashlytics() : () => {};

/** Keeps the error's name and stack frames. Its message and fields could quote a guest or a token. */
function stripped(error) {
  const clean = new Error(error instanceof Error ? error.name : 'Error');
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  clean.stack = [clean.message, ...frames].join('\n');
  return clean;
}

export const crashReports = {
  record(error) {
    send(stripped(error));
  },
};
