import { allowLocation, recentCoordinates } from '../device/position.js';
import { allowNotifications } from '../device/preferences.js';
import { replayOutbox } from '../outbox/replay.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { changeProfile, refreshProfile } from '../sync/profile.js';
import { refreshOwnOrders } from '../sync/refresh.js';

const whyNot = (reply) => (reply.kind === 'unreachable' ? 'offline' : 'failing');

/** Also makes this the duty phone. Resolves to null, or to why it failed. */
export const startPresence = () =>
  accountThunk(async ({ call, dispatch, getState }) => {
    if (!(await dispatch(allowLocation()))) return 'locationNeeded';
    const reply = await call({ method: 'post', url: '/presence/start', data: dispatch(recentCoordinates()) });
    if (reply.kind !== 'ok') return whyNot(reply);
    await dispatch(changeProfile({ presence: reply.data, presenceEndedBy: null, isDutyPhone: true }));
    if (getState().device.notifications) dispatch(allowNotifications());
    return null;
  });

/** Resolves to null, or to why presence is still on. */
export const stopPresence = () =>
  accountThunk(async ({ call, dispatch, getState }) => {
    if (selectActiveOrders(getState()).length > 0) return 'activeOrders';
    await dispatch(replayOutbox({ atOnce: true }));
    const reply = await call({ method: 'post', url: '/presence/stop', data: dispatch(recentCoordinates()) });
    if (reply.kind === 'ok') {
      await dispatch(changeProfile({ presence: null }));
      return null;
    }
    if (reply.kind !== 'refused') return whyNot(reply);

    // The server knows something that the phone doesn't.
    await Promise.all([dispatch(refreshProfile()), dispatch(refreshOwnOrders())]);
    if (reply.code === 'active_orders') return 'activeOrders';
    return selectPresenceOn(getState()) ? 'failing' : null;
  });
