import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/**
 * Returns `pace()`, which lets one caller go on in each pass of the event loop. SQLite's queries never yield, so
 * a backlog of work that can wait would otherwise run in one piece, ahead of work that can't.
 */
export function createPacer() {
  const oneAtATime = pLimit(1);
  return () => oneAtATime(() => setImmediate());
}
