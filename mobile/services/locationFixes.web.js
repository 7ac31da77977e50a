import { getCurrentPositionAsync } from 'expo-location';

const INTERVAL_MS = 3000;

/** Asks repeatedly: expo-location's web watcher falls silent after its first restart. */
export function watchFixes(onFix) {
  const ask = () =>
    getCurrentPositionAsync({ maximumAge: 0, timeout: 4 * INTERVAL_MS }).then(onFix, () => {});
  const timer = setInterval(ask, INTERVAL_MS);
  ask();
  return { remove: () => clearInterval(timer) };
}
