import { stopsOf } from '@courier-delivery/rules';
import { createSelector } from '@reduxjs/toolkit';
import { loadRecords } from '../disk/load.js';
import { replayOutbox } from '../outbox/replay.js';
import { callServer } from '../runtime/callServer.js';
import { sendSignOuts } from '../session/signOut.js';
import { deviceChanged } from '../state/device.js';
import { selectOffersOutdated } from '../state/offers.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { isDue, selectWaitingCount, selectWithheldSteps } from '../state/outbox.js';
import { selectSignedIn } from '../state/session.js';
import { refreshReads } from '../sync/reads.js';
import { refreshAll } from '../sync/refresh.js';
import { every, runWhile, stopAll, withBackoff } from './jobs.js';

const POLL_MS = 30_000;
const DUE_CHECK_MS = 100;

const selectStopsInHand = createSelector([selectActiveOrders], (orders) =>
  orders.flatMap(stopsOf).map(({ order, point }) => `${order.id} ${point.lat} ${point.lon}`),
);

/** Finds out how things stand, in whichever way the session allows. */
export const catchUp = (options) => (dispatch, getState) => {
  dispatch(sendSignOuts());
  if (!selectSignedIn(getState())) return dispatch(callServer({ url: '/health' }));
  return Promise.all([dispatch(replayOutbox(options)), dispatch(refreshAll())]);
};

/** The server measures each order's rides to the stops in hand, so a new or moved stop needs them all again. */
function refreshOnNewStops(store) {
  let known;
  const selectStops = (state) => selectSignedIn(state) && selectStopsInHand(state);
  return runWhile(store, selectStops, (stops) => {
    if (known && stops.some((stop) => !known.includes(stop))) store.dispatch(refreshAll());
    known = stops;
  });
}

/** Catches up on coming to the front, on signing in or out, and whenever the network changes. */
export function followDevice(store, { appState, network }) {
  const { dispatch } = store;
  return stopAll([
    appState.watchFront((inFront) => {
      const leaves = !inFront && store.getState().device.inFront;
      dispatch(deviceChanged({ inFront }));
      // Nobody can tap Undo out of sight, and timers may stop there.
      if (leaves) dispatch(replayOutbox({ atOnce: true }));
    }),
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
    refreshOnNewStops(store),
  ]);
}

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
      () => every(POLL_MS, () => dispatch(refreshAll())),
    ),
  ]);
}
