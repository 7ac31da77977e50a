import { accountThunk } from '../runtime/accountThunk.js';
import { profileChanged } from '../state/session.js';

/** `stillCounts` is the race that a slow reply entered when it was asked for. A change made here wins at once. */
export const changeProfile = (change, stillCounts) =>
  accountThunk(async ({ account, dispatch, getState, services }) => {
    if (!(stillCounts ?? account.raceForProfile())()) return;
    dispatch(profileChanged(change));
    const { courier, presence, service } = getState().session;
    await account.records
      .put('profile', 'me', { courier, presence, service })
      .catch(services.crashReports.record);
  });

/** Resolves to whether the server answered. */
export const refreshProfile = () =>
  accountThunk(async ({ account, call, dispatch }) => {
    const stillCounts = account.raceForProfile();
    const reply = await call({ url: '/me' });
    if (reply.kind === 'ok') await dispatch(changeProfile(reply.data, stillCounts));
    return reply.kind === 'ok';
  });

export const sendPushToken = (pushToken) =>
  accountThunk(({ call }) => call({ method: 'patch', url: '/me', data: { pushToken } }));
