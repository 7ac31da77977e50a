import {
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { watchFixes } from './locationFixes';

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
    const starting = isGranted(getForegroundPermissionsAsync())
      .then((granted) => {
        if (!stopped) onPermission(granted);
        if (stopped || !granted) return undefined;
        return watchFixes(({ coords }) => stopped || onFix({ lat: coords.latitude, lon: coords.longitude }));
      })
      // Location services are off. The list goes on saying that it has no position.
      .catch(() => undefined);

    return () => {
      stopped = true;
      starting.then((subscription) => subscription?.remove());
    };
  },
};
