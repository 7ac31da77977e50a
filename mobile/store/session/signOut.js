import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { selectOffline } from '../state/device.js';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../state/orderSelectors.js';
import { selectUnsent } from '../state/outbox.js';
import { selectIsDutyPhone, selectPresenceOn } from '../state/session.js';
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

/** Unsent steps go out before the sign-out, and take the duty. */
const selectHasDuty = (state) => selectIsDutyPhone(state) || selectUnsent(state).steps > 0;

/** What the sign-out does to presence: endsNow, endsLater or staysOn. Null if it is off. */
function selectPresenceFate(state, isOnline) {
  if (!selectPresenceOn(state)) return null;
  if (!selectHasDuty(state)) return 'staysOn';
  return isOnline ? 'endsNow' : 'endsLater';
}

const selectLeftBehind = (state) => ({
  ...selectUnsent(state),
  active: selectActiveOrders(state).length,
  assigned: selectAssignedOrders(state).length,
  returns: selectReturns(state).length,
});

const signOutOnPhone = (confirm) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState } = scope;
    const isOnline = await catchUpBriefly(scope);
    const leftBehind = selectLeftBehind(getState());
    const presence = selectPresenceFate(getState(), isOnline);
    const needsWarning =
      Object.values(leftBehind).some(Boolean) || ['staysOn', 'endsLater'].includes(presence);
    if (needsWarning && !(await confirm({ ...leftBehind, presence }))) return;

    const tapped = {
      courierId: account.courierId,
      token: account.token,
      at: new Date(clock.now()).toISOString(),
      leavesPresence: !selectHasDuty(getState()),
    };
    await dispatch(addSignOut(tapped));
    await dispatch(closeAccount());
  });

/** `confirm({...leftBehind, presence})` is asked when signing out would leave something behind, presence included. */
export const signOut = (confirm) => async (dispatch) => {
  await dispatch(signOutOnPhone(confirm));
  dispatch(sendSignOuts());
};
