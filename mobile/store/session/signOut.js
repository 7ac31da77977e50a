import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { selectOffline } from '../state/device.js';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../state/orderSelectors.js';
import { selectUnsent } from '../state/outbox.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshProfile } from '../sync/profile.js';
import { addSignOut, sendSignOuts } from './unsentSignOuts.js';

// Signing out must work in a basement too, so the server gets only a moment.
const PATIENCE_MS = 2000;

/** Sends the outbox and reads presence. Resolves to whether the server answered in time. */
async function catchUpBriefly({ dispatch, getState, services }) {
  const calls = [dispatch(refreshProfile()), dispatch(replayOutbox({ atOnce: true }))];
  if (selectOffline(getState())) return false;
  const answering = Promise.all(calls).then(([isAnswered]) => isAnswered);
  const givingUp = services.clock.sleep(PATIENCE_MS).then(() => false);
  return Promise.race([answering, givingUp]);
}

function selectLeftBehind(state, isOnline) {
  const active = selectActiveOrders(state).length;
  return {
    ...selectUnsent(state),
    active,
    assigned: selectAssignedOrders(state).length,
    returns: selectReturns(state).length,
    presenceOn: selectPresenceOn(state) && (active > 0 || !isOnline),
  };
}

const signOutOnPhone = (confirm) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState } = scope;
    const isOnline = await catchUpBriefly(scope);
    const leftBehind = selectLeftBehind(getState(), isOnline);
    const needsWarning = Object.values(leftBehind).some(Boolean);
    if (needsWarning && !(await confirm(leftBehind))) return;

    const tapped = {
      courierId: account.courierId,
      token: account.token,
      at: new Date(clock.now()).toISOString(),
    };
    await dispatch(addSignOut(tapped));
    await dispatch(closeAccount());
  });

/** `confirm(leftBehind)` is asked when signing out would leave something behind. See selectLeftBehind. */
export const signOut = (confirm) => async (dispatch) => {
  await dispatch(signOutOnPhone(confirm));
  dispatch(sendSignOuts());
};
