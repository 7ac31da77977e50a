import { WAITS } from '../constants/waits.js';

const FIRST_MS = 500;

/** Doubles up to a cap. The jitter keeps a fleet from returning in step after an outage. */
export function backoffMs(attempt) {
  const longestMs = Math.min(WAITS.longestRetryMs, FIRST_MS * 2 ** attempt);
  return longestMs * (0.5 + Math.random() / 2);
}
