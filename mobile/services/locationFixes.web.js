import { getCurrentPositionAsync } from 'expo-location';
import { WAITS } from '../constants/waits';

/** Asks repeatedly: expo-location's web watcher falls silent after its first restart. */
export function watchFixes(onFix) {
  function ask() {
    const askedAt = Date.now();
    // No cached position is accepted, but Chromium stamps an unchanged one with the time of its last change.
    getCurrentPositionAsync({ maximumAge: 0, timeout: 4 * WAITS.browserFixMs }).then(
      ({ coords, timestamp }) => onFix({ coords, timestamp: Math.max(timestamp, askedAt) }),
      () => {},
    );
  }
  const timer = setInterval(ask, WAITS.browserFixMs);
  ask();
  return { remove: () => clearInterval(timer) };
}
