import { contact } from '../contact.js';
import { deviceChanged } from '../device/slice.js';
import { replayOutbox } from '../outbox/replay.js';
import { refreshAll } from '../refreshAll.js';
import { selectSignedIn } from '../session/slice.js';
import { loadShelf } from '../storage/loadShelf.js';
import { runWhile, stopAll } from './jobs.js';

/** Finds out how things stand, in whichever way the session allows. */
export const catchUp = (options) => (dispatch, getState) => {
  if (!selectSignedIn(getState())) return dispatch(contact({ url: '/health' }));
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
      () => void dispatch(loadShelf()).then(() => dispatch(catchUp({ afresh: true }))),
    ),
  ]);
}
