import { accountThunk } from '../accountThunk.js';
import { profileChanged } from './slice.js';

export const changeProfile = (change) =>
  accountThunk(async ({ account, dispatch, getState, services }) => {
    account.profileChanges += 1;
    dispatch(profileChanged(change));
    const { courier, presence, service } = getState().session;
    await account.shelf
      .put('profile', 'me', { courier, presence, service })
      .catch(services.crashReports.record);
  });

/** Resolves to whether the server answered. */
export const refreshProfile = () =>
  accountThunk(async ({ account, call, dispatch }) => {
    const changesBefore = account.profileChanges;
    const reply = await call({ url: '/me' });
    if (reply.kind !== 'ok') return false;
    if (account.profileChanges === changesBefore) {
      const { courier, presence, service } = reply.data;
      await dispatch(changeProfile({ courier, presence, service }));
    }
    return true;
  });

export const sendPushToken = (pushToken) =>
  accountThunk(({ call }) => call({ method: 'patch', url: '/me', data: { pushToken } }));
