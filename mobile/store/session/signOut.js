import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { selectOffline } from '../state/device.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectWaitingCount } from '../state/outbox.js';
import { selectPresenceOn } from '../state/session.js';
import { stopPresence } from './presence.js';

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
