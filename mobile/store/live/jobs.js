import { backoffMs } from '../../utils/backoff.js';

/**
 * Runs a job while `selectKey(state)` is truthy, and restarts it when the key changes.
 * `start(key)` may return the function that stops the job. Returns the function that ends all this.
 */
export function runWhile(store, selectKey, start) {
  let key;
  let stop;
  let busy = false;
  let ended = false;

  function follow() {
    // Starting or stopping may dispatch, and Redux may call a listener once more after it has unsubscribed.
    if (busy || ended) return;
    busy = true;
    while (selectKey(store.getState()) !== key) {
      key = selectKey(store.getState());
      stop?.();
      stop = key ? start(key) : undefined;
    }
    busy = false;
  }

  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    ended = true;
    unsubscribe();
    stop?.();
  };
}

export function every(intervalMs, work) {
  const timer = setInterval(work, intervalMs);
  return () => clearInterval(timer);
}

export function withBackoff(work) {
  let timer;
  function schedule(attempt) {
    timer = setTimeout(() => {
      schedule(attempt + 1);
      work();
    }, backoffMs(attempt));
  }
  schedule(0);
  return () => clearTimeout(timer);
}

export const stopAll = (stops) => () => stops.forEach((stop) => stop());
