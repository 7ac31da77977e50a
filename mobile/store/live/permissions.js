import { readPermission, requestPermission } from '../device/permissions.js';
import { selectOnDuty } from '../state/orderSelectors.js';
import { selectSignedIn } from '../state/session.js';
import { runWhile } from './jobs.js';

/**
 * Reads both permissions on coming to the front, since the system's settings or a lapsed "Allow once" may have
 * changed them. On duty it asks for what is missing: presence may have been turned on from another phone.
 */
export function followPermissions(store) {
  const { dispatch, getState } = store;

  async function check(name, wanted) {
    const access = await dispatch(readPermission(name));
    const mayAsk = wanted && getState().device.inFront && selectOnDuty(getState());
    if (access === 'askable' && mayAsk) await dispatch(requestPermission(name));
  }

  async function checkBoth() {
    await check('location', true);
    await check('notifications', getState().device.notifications);
  }

  return runWhile(
    store,
    (state) => state.device.inFront && selectSignedIn(state) && { onDuty: selectOnDuty(state) },
    () => void checkBoth(),
  );
}
