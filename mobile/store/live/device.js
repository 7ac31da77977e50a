import { loadRecords } from '../disk/load.js';
import { replayOutbox } from '../outbox/replay.js';
import { deviceChanged } from '../state/device.js';
import { selectWaitingCount } from '../state/outbox.js';
import { refreshReads } from '../sync/reads.js';
import { catchUp } from './catchUp.js';
import { runWhile, stopAll } from './jobs.js';

function selectSessionInFront({ device, session }) {
  return device.inFront && session.status !== 'starting' && session.status;
}

/** A delivery counts in Earnings once its last step has left the outbox. */
function selectOutboxWhileOnline(state) {
  const { inFront, offline } = state.device;
  return inFront && !offline && { allSent: selectWaitingCount(state) === 0 };
}

/** Catches up on coming to the front, on signing in or out, and whenever the network changes. */
export function followDevice(store, { appState, network }) {
  const { dispatch } = store;

  function noteFront(inFront) {
    const isLeaving = !inFront && store.getState().device.inFront;
    dispatch(deviceChanged({ inFront }));
    // Nobody can tap Undo out of sight, and timers may stop there.
    if (isLeaving) dispatch(replayOutbox({ atOnce: true }));
  }

  async function reloadAndCatchUp() {
    await dispatch(loadRecords());
    await dispatch(catchUp({ afresh: true }));
  }

  return stopAll([
    appState.watchFront(noteFront),
    network.onChange(() => dispatch(catchUp({ afresh: true }))),
    runWhile(store, selectSessionInFront, () => void reloadAndCatchUp()),
    runWhile(store, selectOutboxWhileOnline, () => void dispatch(refreshReads())),
  ]);
}
