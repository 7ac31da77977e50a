import { accountThunk } from '../accountThunk.js';
import { selectOffline } from '../device/slice.js';
import { selectActiveOrders } from '../orders/selectors.js';
import { replayOutbox } from '../outbox/replay.js';
import { selectWaitingCount } from '../outbox/slice.js';
import { closeAccount } from './closeAccount.js';
import { stopPresence } from './presence.js';
import { selectPresenceOn } from './slice.js';

// Signing out must work in a basement too, so the server gets only a moment.
const LOGOUT_TIMEOUT_MS = 3000;

/** `confirm({unsent, active, presenceOn})` is asked when signing out would leave something behind. */
export const signOut = (confirm) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    if (!selectOffline(getState())) {
      await dispatch(replayOutbox());
      if (selectPresenceOn(getState())) await dispatch(stopPresence());
    }
    const leftBehind = {
      unsent: selectWaitingCount(getState()),
      active: selectActiveOrders(getState()).length,
      presenceOn: selectPresenceOn(getState()),
    };
    if (Object.values(leftBehind).some(Boolean) && !(await confirm(leftBehind))) return;

    // This also clears the push token.
    await call({ method: 'post', url: '/auth/logout', data: {}, timeout: LOGOUT_TIMEOUT_MS });
    await dispatch(closeAccount({ expired: false }));
  });
