import { forgetPosition } from '../device/position.js';
import { deviceChanged, selectMayLocate } from '../state/device.js';
import { selectDelivering, selectOnDuty } from '../state/orderSelectors.js';
import { every, runWhile, stopAll } from './jobs.js';

const RETRY_MS = 5000;

/** Runs the location task for as long as the courier is on duty, and keeps no position beyond that. */
export function followDuty(store, { dutyTask }) {
  const { dispatch, getState } = store;

  async function start(needs) {
    const outcome = await dutyTask.start(needs);
    // A system dialog can take the front at any moment. Then the next return to it tries again.
    const counts = outcome !== 'failed' || getState().device.inFront;
    if (counts && selectOnDuty(getState())) dispatch(deviceChanged({ dutyTask: outcome }));
  }

  return stopAll([
    runWhile(
      store,
      (state) =>
        selectOnDuty(state) &&
        state.device.inFront &&
        selectMayLocate(state) && { delivering: selectDelivering(state), language: state.device.language },
      (needs) => {
        start(needs);
        return every(RETRY_MS, () => getState().device.dutyTask === 'failed' && start(needs));
      },
    ),
    runWhile(
      store,
      // The system keeps the task across launches, so this also stops one that an earlier launch left.
      (state) => state.session.status !== 'starting' && !selectOnDuty(state),
      () => {
        dutyTask.stop();
        dispatch(forgetPosition());
        dispatch(deviceChanged({ dutyTask: 'stopped' }));
      },
    ),
  ]);
}
