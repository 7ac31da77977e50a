import { loadRecords } from '../disk/load.js';
import { replayOutbox } from '../outbox/replay.js';
import { callServer } from '../runtime/callServer.js';
import { deviceChanged } from '../state/device.js';
import { selectWaitingCount } from '../state/outbox.js';
import { selectSignedIn } from '../state/session.js';
import { refreshReads } from '../sync/reads.js';
import { refreshAll } from '../sync/refresh.js';
import { every, runWhile, stopAll, withBackoff } from './jobs.js';

/** Finds out how things stand, in whichever way the session allows. */
export const catchUp = (options) => (dispatch, getState) => {
  if (!selectSignedIn(getState())) return dispatch(callServer({ url: '/health' }));
  return Promise.all([dispatch(replayOutbox(options)), dispatch(refreshAll())]);
};

/** Catches up on coming to the front, on signing in or out, and whenever the network changes. */
export function followDevice(store, { appState, network }) {
  const { dispatch } = store;
  return stopAll([
    appState.watchFront((inFront) => dispatch(deviceChanged({ inFront }))),
    network.onChange(() => dispatch(catchUp({ afresh: true }))),
    runWhile(
      store,
      ({ device, session }) => device.inFront && session.status !== 'starting' && session.status,
      () => void dispatch(loadRecords()).then(() => dispatch(catchUp({ afresh: true }))),
    ),
    runWhile(
      store,
      // A delivery counts in Earnings once its last step has left the outbox.
      (state) =>
        state.device.inFront && !state.device.offline && { allSent: selectWaitingCount(state) === 0 },
      () => void dispatch(refreshReads()),
    ),
  ]);
}

const POLL_MS = 30_000;

/** While the socket is down, its own reconnecting and the poll find the way back instead. */
function needsCatchingUp({ device, session, orders, offers }) {
  if (session.status === 'signedOut') return device.offline;
  return device.socketUp && (device.offline || orders.syncStatus === 'failed' || offers.status === 'failed');
}

/** The timers that make sure nothing depends on a connectivity event. */
export function retryWhatFailed(store) {
  const { dispatch } = store;
  return stopAll([
    runWhile(
      store,
      (state) => selectSignedIn(state) && selectWaitingCount(state) > 0,
      () => withBackoff(() => dispatch(replayOutbox())),
    ),
    runWhile(
      store,
      (state) => state.device.inFront && needsCatchingUp(state),
      () => withBackoff(() => dispatch(catchUp())),
    ),
    runWhile(
      store,
      (state) => selectSignedIn(state) && !state.device.socketUp,
      () => every(POLL_MS, () => dispatch(refreshAll())),
    ),
  ]);
}
