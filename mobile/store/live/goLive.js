import { restoreSession } from '../session/signIn.js';
import { announceNews, followTaps } from './announcements.js';
import { followDevice, retryWhatFailed } from './catchUp.js';
import { followDuty } from './duty.js';
import { stopAll } from './jobs.js';
import { keepUpOutOfSight } from './outOfSight.js';
import { followPermissions } from './permissions.js';
import { followPosition } from './position.js';
import { receivePushes } from './push.js';
import { followServerEvents } from './serverEvents.js';

const JOBS = [
  followDevice,
  followServerEvents,
  retryWhatFailed,
  followPermissions,
  followPosition,
  followTaps,
  receivePushes,
];

/** Starts everything that runs by itself while the screens are mounted. Returns the function that stops it. */
export const goLive = (store) => (dispatch, _getState, runtime) => {
  dispatch(restoreSession());
  return stopAll(JOBS.map((job) => job(store, runtime.services)));
};

/**
 * Starts what must run with no screens too: on Android the duty task outlives them when the app is swiped
 * away, and may be all that the system starts. Returns the function that stops it.
 */
export const standBy = (store) => (_dispatch, _getState, runtime) =>
  stopAll([followDuty, keepUpOutOfSight, announceNews].map((job) => job(store, runtime.services)));
