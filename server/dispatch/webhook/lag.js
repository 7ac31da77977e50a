import { MINUTE, SECOND } from '../../common/index.js';
import { loggedAt } from '../../orders/changes.js';

const BEHIND_MS = 10 * SECOND;
const WARN_EVERY_MS = MINUTE;

/** Gives `noteLag(event)`, to be called with the oldest unsent event, or with nothing if all are sent. */
export function createLagLog(clock, log) {
  let warnedAt = null;

  return function noteLag(event) {
    const now = clock.now();
    const lagMs = event ? now - loggedAt(event) : 0;
    if (lagMs < BEHIND_MS) {
      if (warnedAt !== null) log.info('the webhook has caught up');
      warnedAt = null;
    } else if (warnedAt === null || now - warnedAt >= WARN_EVERY_MS) {
      log.warn({ lagSeconds: Math.round(lagMs / SECOND), eventId: event.id }, 'the webhook is behind');
      warnedAt = now;
    }
  };
}
