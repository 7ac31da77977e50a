import { setTimeout as sleep } from 'node:timers/promises';

const GATHER_MS = 10;
const TRICKLE = { fewest: 2, most: 12 };
const BUSY = { atFirst: 0.6, least: 0.35, weight: 0.1, restMs: 2000 };

/**
 * A fleet's trickle of writes would have the disk take a fifth of the thread. Returns `gather(waiting, last)`, which
 * lets more join the next batch, given the `size` and `endedAt` of the last.
 */
export function createGatherer() {
  let [busy, restUntil] = [BUSY.atFirst, 0];
  return async (waiting, { size, endedAt }) => {
    const now = performance.now();
    const isTrickle = size >= TRICKLE.fewest && Math.max(size, waiting) < TRICKLE.most;
    if (!isTrickle || now >= endedAt + GATHER_MS || now < restUntil) return;
    const before = performance.eventLoopUtilization();
    await sleep(endedAt + GATHER_MS - now);
    busy += BUSY.weight * (performance.eventLoopUtilization(before).utilization - busy);
    // A thread that idles through its waits serves a few clients who each await an answer, and only delays them.
    if (busy < BUSY.least) [busy, restUntil] = [BUSY.atFirst, now + BUSY.restMs];
  };
}
