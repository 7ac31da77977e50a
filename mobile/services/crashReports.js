import { HAS_FIREBASE } from '../constants/config';

function startCrashlytics() {
  // Without Firebase files the native modules are not linked, and loading them would throw.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

const send = HAS_FIREBASE ? startCrashlytics() : () => {};

/** Keeps the error's name and stack frames. Its message and fields could quote a guest or a token. */
function stripped(error) {
  const clean = new Error(error?.name ?? 'Error');
  const frames = String(error?.stack)
    .replace(error?.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  clean.stack = [clean.message, ...frames].join('\n');
  return clean;
}

export const crashReports = { record: (error) => void send(stripped(error)) };
