import { WAITS } from '../../constants/waits.js';
import { recentCoordinates, recentFix, takeFix } from '../device/position.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { deviceChanged, selectMayLocate } from '../state/device.js';
import { selectDelivering, selectOnDuty } from '../state/orderSelectors.js';
import { selectIsDutyPhone, selectSignedIn } from '../state/session.js';
import { nextStopReported, selectAwaitsStep, selectNextOrderId, selectOwesReport } from '../state/trip.js';
import { every, runWhile, stopAll } from './jobs.js';

const isDeliveringInFront = (state) => state.device.inFront && selectDelivering(state);

/** A change of the next stop has the time at which it was made, however late it is sent. */
const timeOfReport =
  () =>
  (_dispatch, getState, { clock, services, nextStopChangedAt }) => {
    const ageMs = getState().trip.isNews ? services.clock.monotonic() - nextStopChangedAt : 0;
    return new Date(Math.ceil(clock.now() - ageMs)).toISOString();
  };

/**
 * Tells the server where the courier is and where they are going, as far as either can be said. With no fix, the
 * next stop alone shows that the phone is still there.
 */
export const reportPosition = () =>
  accountThunk(async ({ call, dispatch, getState }) => {
    const mayNameStop = selectDelivering(getState()) && !selectAwaitsStep(getState());
    if (!dispatch(recentFix()) && !mayNameStop) return;
    const nextOrderId = selectNextOrderId(getState());
    const data = { ...dispatch(recentCoordinates()), at: dispatch(timeOfReport()) };
    if (mayNameStop) data.nextOrderId = nextOrderId;
    const reply = await call({ method: 'post', url: '/me/position', data });
    if (mayNameStop && reply.kind === 'ok' && selectIsDutyPhone(getState()))
      dispatch(nextStopReported(nextOrderId));
  });

/** Reports a new next stop at once. One that fails goes again when the link is back, or with the next position. */
export function reportNewStops(store) {
  function selectUnreported(state) {
    // Android may start the app afresh for every fix. There, a stop that was only restored goes with the position.
    const isUrgent = state.trip.hasChanged || state.device.inFront;
    if (!isUrgent || !selectSignedIn(state) || !selectOwesReport(state)) return null;
    return { nextOrderId: selectNextOrderId(state), offline: state.device.offline };
  }
  return runWhile(store, selectUnreported, () => {
    store.dispatch(reportPosition());
  });
}

function watchLocation(store, location) {
  // Android's offer to switch location on pauses the app, and so restarts the watch. Once is enough.
  let mayAsk = true;
  return runWhile(
    store,
    // A change of permission restarts the watch.
    (state) =>
      state.device.inFront && selectOnDuty(state) && selectMayLocate(state) && state.device.locationAccess,
    () => {
      // After a while with no fix, the courier may be anywhere.
      if (!store.dispatch(recentFix())) store.dispatch(deviceChanged({ position: null }));
      const stop = location.watch({ onFix: (fix) => store.dispatch(takeFix(fix)), mayAsk });
      mayAsk = false;
      return stop;
    },
  );
}

/** The position in front. For the rest of the duty, see outOfSight.js. */
export function followPosition(store, { location }) {
  const keepReporting = () => every(WAITS.positionReportMs, () => store.dispatch(reportPosition()));
  return stopAll([watchLocation(store, location), runWhile(store, isDeliveringInFront, keepReporting)]);
}
