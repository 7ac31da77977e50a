import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { watchFixes } from './locationFixes';

const RETRY_MS = 5000;

const isGranted = (asking) =>
  asking.then(
    ({ status }) => status === PermissionStatus.GRANTED,
    () => false,
  );

export const location = {
  requestPermission: () => isGranted(requestForegroundPermissionsAsync()),

  /** Reports the permission, then fixes for as long as it holds. Returns the function that stops it. */
  watch({ onFix, onPermission }) {
    let stopped = false;
    let subscription;
    let retryTimer;

    async function start({ mayAsk }) {
      const granted = await isGranted(getForegroundPermissionsAsync());
      if (!stopped) onPermission(granted);
      if (stopped || !granted) return;
      try {
        subscription = await watchFixes(
          ({ coords, timestamp }) =>
            stopped ||
            onFix({
              lat: coords.latitude,
              lon: coords.longitude,
              accuracy: coords.accuracy ?? undefined,
              takenAt: timestamp,
            }),
          { mayAsk },
        );
        if (stopped) subscription.remove();
      } catch {
        // Location is switched off, and can be switched on without the app leaving the front.
        if (!stopped) retryTimer = setTimeout(() => start({ mayAsk: false }), RETRY_MS);
      }
    }

    start({ mayAsk: true });
    return () => {
      stopped = true;
      clearTimeout(retryTimer);
      subscription?.remove();
    };
  },
};
