import { getCurrentPositionAsync } from 'expo-location';

const INTERVAL_MS = 3000;

/** Asks repeatedly: expo-location's web watcher falls silent after its first restart. */
export function watchFixes(onFix) {
  function ask() {
    const askedAt = Date.now();
    // No cached position is accepted, but Chromium stamps an unchanged one with the time of its last change.
    getCurrentPositionAsync({ maximumAge: 0, timeout: 4 * INTERVAL_MS }).then(
      ({ coords, timestamp }) => onFix({ coords, timestamp: Math.max(timestamp, askedAt) }),
      () => {},
    );
  }
  const timer = setInterval(ask, INTERVAL_MS);
  ask();
  return { remove: () => clearInterval(timer) };
}
