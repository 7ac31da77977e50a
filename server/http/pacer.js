import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

/**
 * Returns `pace(reply)`, which lets one call go on in each pass of the event loop. SQLite's queries never yield,
 * so a backlog of work that can wait would otherwise run in one piece, ahead of work that can't.
 *
 * It resolves to whether the caller is still there. One who has given up takes no turn, or a server that had once
 * fallen behind would spend all its time on answers that nobody hears.
 */
export function createPacer() {
  const oneAtATime = pLimit(1);
  return (reply) =>
    oneAtATime(async () => {
      if (!reply.raw.destroyed) await setImmediate();
      return !reply.raw.destroyed;
    });
}
