import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { watchFixes } from './locationFixes';
import { permissionAccess } from './permissionAccess';

const RETRY_MS = 5000;

/** One of expo-location's positions, as the store takes it. */
export const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  // iOS marks a position that it doesn't vouch for with a negative accuracy.
  accuracy: coords.accuracy < 0 ? 10_000 : (coords.accuracy ?? undefined),
  takenAt: timestamp,
});

export const location = {
  readPermission: () => permissionAccess(getForegroundPermissionsAsync()),
  requestPermission: () => permissionAccess(requestForegroundPermissionsAsync()),

  /** Frequent fixes, in front only. `mayAsk` lets Android offer to switch location on. Returns its stop. */
  watch({ onFix, mayAsk }) {
    let stopped = false;
    let subscription;
    let retryTimer;

    function report(position) {
      if (!stopped) onFix(toFix(position));
    }

    async function start(options) {
      try {
        subscription = await watchFixes(report, options);
        if (stopped) subscription.remove();
      } catch {
        // Location is switched off, and can be switched on without the app leaving the front.
        if (!stopped) retryTimer = setTimeout(() => start({ mayAsk: false }), RETRY_MS);
      }
    }

    start({ mayAsk });
    return () => {
      stopped = true;
      clearTimeout(retryTimer);
      subscription?.remove();
    };
  },
};
