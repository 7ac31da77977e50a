import { restoreSession } from '../session/signIn.js';
import { followTaps } from './announcements.js';
import { followDevice, retryWhatFailed } from './catchUp.js';
import { stopAll } from './jobs.js';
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
