import { replayOutbox } from '../outbox/replay.js';
import { callServer } from '../runtime/callServer.js';
import { sendSignOuts } from '../session/unsentSignOuts.js';
import { selectSignedIn } from '../state/session.js';
import { refreshAll } from '../sync/refresh.js';

/** Finds out how things stand, in whichever way the session allows. */
export const catchUp = (options) => (dispatch, getState) => {
  dispatch(sendSignOuts());
  if (!selectSignedIn(getState())) return dispatch(callServer({ url: '/health' }));
  return Promise.all([dispatch(replayOutbox(options)), dispatch(refreshAll())]);
};
