import { dequal } from 'dequal';
import { backoffMs } from '../../utils/backoff.js';
import { reportError } from '../device/links.js';

/**
 * Runs a job while `selectKey(state)` is truthy, and restarts it when the key's value changes.
 * `start(key)` may return the function that stops the job. Returns the function that ends all this.
 */
export function runWhile(store, selectKey, start) {
  let key;
  let stop;
  let busy = false;
  let ended = false;

  function attempt(work) {
    try {
      return work();
    } catch (error) {
      store.dispatch(reportError(error));
    }
  }

  const readKey = () => attempt(() => selectKey(store.getState()));

  function follow() {
    // Starting or stopping may dispatch, and Redux may call a listener once more after it has unsubscribed.
    if (busy || ended) return;
    busy = true;
    let nextKey = readKey();
    while (!dequal(nextKey, key)) {
      key = nextKey;
      if (stop) attempt(stop);
      stop = key ? attempt(() => start(key)) : undefined;
      nextKey = readKey();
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
