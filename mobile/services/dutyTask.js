import {
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  LocationAccuracy,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';
import { textsFor } from '../locales';
import { clock } from './clock';
import { crashReports } from './crashReports';
import { toFix } from './location';

const TASK = 'on-duty';
/**
 * On Android each fix is a job. From Android 16 an app's jobs get about 30 minutes a day, and then fixes stop
 * coming. At this length, the fixes of a 16-hour shift take 19 minutes.
 */
const USUAL_JOB_MS = 300;
/** The job's wake lock ends with it, and a sleeping phone may not finish a request. Unsent steps are worth more. */
const EXTRA_SENDING_MS = 2700;

function optionsFor({ delivering, language }) {
  const { t } = textsFor(language);
  return {
    // A block is near enough for choosing offers. A guest's estimate needs the street.
    accuracy: delivering ? LocationAccuracy.High : LocationAccuracy.Balanced,
    // Fixes are what wakes the app, so they must keep coming while the courier stands still.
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

async function waitOutJob(hasUnsent) {
  await clock.sleep(USUAL_JOB_MS);
  if (await hasUnsent()) await clock.sleep(EXTRA_SENDING_MS);
}

/** Requests that are under way go on after the job has ended, for as long as the phone stays awake. */
function runJob({ work, hasUnsent }, locations) {
  const newest = locations?.at(-1);
  const working = work(newest && toFix(newest)).catch(crashReports.record);
  return Promise.race([working, waitOutJob(hasUnsent)]);
}

const oneAtATime = pLimit(1);

/** Location updates that keep the app alive out of sight, under the foreground permission alone. */
export const dutyTask = {
  pausesTimers: Platform.OS === 'android',
  /** Call at module scope: the system may start the app for this alone. An error comes as a missing fix. */
  onFix: (job) => defineTask(TASK, ({ data }) => runJob(job, data?.locations)),
  /** Starts the task or changes it, which Android allows only in front. Resolves to running or failed. */
  start: (needs) => oneAtATime(() => start(needs)).catch(() => 'failed'),
  stop: () => oneAtATime(stop).catch(crashReports.record),
};
