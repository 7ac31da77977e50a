import { replayOutbox } from '../outbox/replay.js';
import { selectWaitingCount } from '../outbox/slice.js';
import { refreshAll } from '../refreshAll.js';
import { selectSignedIn } from '../session/slice.js';
import { catchUp } from './deviceEvents.js';
import { every, runWhile, stopAll, withBackoff } from './jobs.js';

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
