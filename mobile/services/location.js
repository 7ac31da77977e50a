import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { toFix } from './fix';
import { watchFixes } from './locationFixes';
import { permissionAccess } from './permissionAccess';

const RETRY_MS = 5000;

export const location = {
  readPermission: () => permissionAccess(getForegroundPermissionsAsync()),
  requestPermission: () => permissionAccess(requestForegroundPermissionsAsync()),

  /** Frequent fixes, in front only. `mayAsk` lets Android offer to switch location on. Returns its stop. */
  watch({ onFix, mayAsk }) {
    let stopped = false;
    let subscription;
    let retryTimer;

    async function start(options) {
      try {
        subscription = await watchFixes((found) => stopped || onFix(toFix(found)), options);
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
