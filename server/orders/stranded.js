import { isTakeable } from '../../rules/index.js';
import { MINUTE } from '../common/index.js';

export const STRANDED_AFTER_MS = 10 * MINUTE;

/** When an untaken order is both ready and long offered or assigned. Each assignment starts the wait afresh. */
export function strandedAt({ status, offerAt, statusChangedAt, readyAt }) {
  const waitingSince = status === 'assigned' ? statusChangedAt : offerAt;
  return Math.max(waitingSince + STRANDED_AFTER_MS, readyAt ?? 0);
}

export const isStranded = (order, now) => isTakeable(order.status) && strandedAt(order) <= now;
