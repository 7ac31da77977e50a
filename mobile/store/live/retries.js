import { WAITS } from '../../constants/waits.js';
import { replayOutbox } from '../outbox/replay.js';
import { sendSignOuts } from '../session/unsentSignOuts.js';
import { selectOffersOutdated } from '../state/offers.js';
import { isDue, selectWaitingCount, selectWithheldSteps } from '../state/outbox.js';
import { selectSignedIn } from '../state/session.js';
import { refreshAll } from '../sync/refresh.js';
import { catchUp } from './catchUp.js';
import { every, runWhile, stopAll, withBackoff } from './jobs.js';

const DUE_CHECK_MS = 100;

/** While the socket is down, its own reconnecting and the poll find the way back instead. */
function needsCatchingUp(state) {
  const { device, session, orders } = state;
  if (session.status === 'signedOut') return device.offline;
  const listIsOld = selectOffersOutdated(state) && session.presence && device.position && !device.offline;
  return Boolean(listIsOld) || (device.socketUp && (device.offline || orders.syncStatus === 'failed'));
}

/** The timers that make sure nothing depends on a connectivity event. */
export function retryWhatFailed(store) {
  const { dispatch } = store;
  const isAnyDue = () => selectWithheldSteps(store.getState()).some((step) => isDue(step, store.serverNow()));
  return stopAll([
    runWhile(
      store,
      (state) => selectSignedIn(state) && selectWaitingCount(state) > 0,
      () => withBackoff(() => dispatch(replayOutbox())),
    ),
    runWhile(
      store,
      (state) => selectWithheldSteps(state).length > 0,
      () => every(DUE_CHECK_MS, () => isAnyDue() && dispatch(replayOutbox())),
    ),
    runWhile(
      store,
      ({ device }) => device.unsentSignOuts,
      () => withBackoff(() => dispatch(sendSignOuts())),
    ),
    runWhile(
      store,
      (state) => state.device.inFront && needsCatchingUp(state),
      () => withBackoff(() => dispatch(catchUp())),
    ),
    runWhile(
      store,
      (state) => selectSignedIn(state) && !state.device.socketUp,
      () => every(WAITS.pollMs, () => dispatch(refreshAll())),
    ),
  ]);
}
