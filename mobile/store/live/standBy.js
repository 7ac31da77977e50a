import { announceNews } from './announcements.js';
import { followDuty } from './duty.js';
import { stopAll } from './jobs.js';
import { keepUpOutOfSight } from './outOfSight.js';

const JOBS = [followDuty, keepUpOutOfSight, announceNews];

/**
 * Starts what must run with no screens too: on Android the duty task outlives them when the app is swiped
 * away, and may be all that the system starts. Returns the function that stops it.
 */
export const standBy = (store) => (_dispatch, _getState, runtime) =>
  stopAll(JOBS.map((job) => job(store, runtime.services)));
