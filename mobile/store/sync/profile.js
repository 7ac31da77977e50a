import { accountThunk } from '../runtime/accountThunk.js';
import { profileChanged } from '../state/session.js';

async function keepProfile({ account, dispatch, getState, services }, change) {
  dispatch(profileChanged(change));
  const { courier, presence, presenceEndedBy, isDutyPhone, service } = getState().session;
  const profile = { courier, presence, presenceEndedBy, isDutyPhone, service };
  await account.records.put('profile', 'me', profile).catch(services.crashReports.record);
}

/** A change made on this phone overtakes any reply that is still on its way. */
export const changeProfile = (change) =>
  accountThunk((scope) => {
    const { profileRequests } = scope.account;
    const request = profileRequests.start();
    profileRequests.noteAnswer(request);
    return keepProfile(scope, change);
  });

/** Resolves to whether the server answered. */
export const refreshProfile = () =>
  accountThunk(async (scope) => {
    const { profileRequests } = scope.account;
    const request = profileRequests.start();
    const reply = await scope.call({ url: '/me' });
    if (reply.kind !== 'ok') return false;
    profileRequests.noteAnswer(request);
    if (!profileRequests.isOvertaken(request)) await keepProfile(scope, reply.data);
    return true;
  });

export const sendPushToken = (pushToken) =>
  accountThunk(({ call }) => call({ method: 'patch', url: '/me', data: { pushToken } }));
