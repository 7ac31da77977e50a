import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

// Several looks a second, so that digits turn over on time whatever fraction a deadline ends in.
const TICK_MS = 200;
const ESTIMATE_STEP_MS = 15_000;
const listeners = new Set();
let ticker;

function subscribe(listener) {
  if (listeners.size === 0) ticker = setInterval(() => listeners.forEach((each) => each()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** `read(serverNow)`, kept current by the app's one ticker. The caller redraws only when the result changes. */
export function useServerTime(read) {
  const { serverNow } = useStore();
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}

/** The present, in steps coarse enough for estimates given in minutes. */
export const useCoarseNow = () =>
  useServerTime((now) => Math.round(now / ESTIMATE_STEP_MS) * ESTIMATE_STEP_MS);
