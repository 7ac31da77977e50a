import { restoreSession } from '../session/signIn.js';
import { announceNews, followTaps } from './announcements.js';
import { followDevice } from './device.js';
import { followDuty } from './duty.js';
import { stopAll } from './jobs.js';
import { keepOffersCurrent } from './offers.js';
import { keepUpOutOfSight } from './outOfSight.js';
import { followPermissions } from './permissions.js';
import { followPosition, reportNewStops } from './position.js';
import { receivePushes } from './push.js';
import { retryWhatFailed } from './retries.js';
import { followServerEvents } from './serverEvents.js';
import { refreshOnNewStops } from './stopsInHand.js';

const JOBS_WITH_SCREENS = [
  followDevice,
  refreshOnNewStops,
  followServerEvents,
  retryWhatFailed,
  followPermissions,
  followPosition,
  keepOffersCurrent,
  followTaps,
  receivePushes,
];
const JOBS_WITHOUT_SCREENS = [followDuty, keepUpOutOfSight, reportNewStops, announceNews];

/** Starts everything that runs by itself while the screens are mounted. Returns the function that stops it. */
export const goLive = (store) => (dispatch, _getState, runtime) => {
  dispatch(restoreSession());
  return stopAll(JOBS_WITH_SCREENS.map((job) => job(store, runtime.services)));
};

/**
 * Starts what must run with no screens too: on Android the duty task outlives them when the app is swiped
 * away, and may be all that the system starts. Returns the function that stops it.
 */
export const standBy = (store) => (_dispatch, _getState, runtime) =>
  stopAll(JOBS_WITHOUT_SCREENS.map((job) => job(store, runtime.services)));
