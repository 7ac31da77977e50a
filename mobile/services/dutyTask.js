import {
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  LocationAccuracy,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { colors } from '../constants/theme';
import { textsFor } from '../locales';
import { crashReports } from './crashReports';
import { toFix } from './fix';

const TASK = 'on-duty';

function optionsFor({ delivering, language }) {
  const { t } = textsFor(language);
  return {
    // A block is near enough for choosing offers. A guest's estimate needs the street.
    accuracy: delivering ? LocationAccuracy.High : LocationAccuracy.Balanced,
    // Fixes are the app's pulse, so they must keep coming while the courier stands still.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    timeInterval: 15_000,
    // iOS has no `timeInterval`. Android obeys both, and an equal value would drop each fix that is a bit early.
    deferredUpdatesInterval: 12_000,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('duty.title'),
      notificationBody: t('duty.body'),
      notificationColor: colors.brand,
    },
  };
}

async function start(needs) {
  // With location switched off, Android would report success and request nothing.
  if (!(await hasServicesEnabledAsync())) return 'failed';
  await startLocationUpdatesAsync(TASK, optionsFor(needs));
  return 'running';
}

async function stop() {
  if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
}

const inTurn = pLimit(1);

/** Location updates that keep the app alive out of sight, under the foreground permission alone. */
export const dutyTask = {
  /** Call at module scope: the system may start the app for this alone. An error comes as a missing fix. */
  onFix: (work) =>
    defineTask(TASK, ({ data }) => {
      const newest = data?.locations?.at(-1);
      return work(newest && toFix(newest)).catch(crashReports.record);
    }),
  /** Starts the task or changes it, which Android allows only in front. Resolves to running or failed. */
  start: (needs) => inTurn(() => start(needs)).catch(() => 'failed'),
  stop: () => inTurn(stop).catch(crashReports.record),
};
