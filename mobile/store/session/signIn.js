import { restoreDevice } from '../device/preferences.js';
import { loadRecords } from '../disk/load.js';
import { tidyRecords } from '../disk/tidy.js';
import { replayOutbox } from '../outbox/replay.js';
import { createAccount } from '../runtime/account.js';
import { callServer } from '../runtime/callServer.js';
import { selectWaitingCount } from '../state/outbox.js';
import { accountClosed, accountOpened, accountReady } from '../state/session.js';
import { changeProfile } from '../sync/profile.js';

const openAccount = (credentials, profile) => async (dispatch, getState, runtime) => {
  runtime.account = createAccount(credentials, runtime.services.storage);
  dispatch(accountOpened({ courierId: credentials.courierId, from: getState().session.status }));
  await dispatch(loadRecords());
  if (profile) await dispatch(changeProfile(profile));
  dispatch(accountReady());
  await dispatch(tidyRecords());
};

/** Opens what the phone stored, once, whether the screens or the background task ask first. */
export const restoreSession = () => (dispatch, _getState, runtime) => {
  const { keychain, crashReports } = runtime.services;
  runtime.restored ??= (async () => {
    await dispatch(restoreDevice()).catch(crashReports.record);
    const credentials = await keychain.read().catch(crashReports.record);
    await dispatch(credentials ? openAccount(credentials) : accountClosed({ expired: false }));
  })();
  return runtime.restored;
};

function whyNot(reply) {
  if (reply.kind === 'ok') return reply.data.token ? null : 'inactive';
  if (reply.kind === 'unreachable') return 'offline';
  if (reply.code === 'rate_limited') return 'throttled';
  return reply.kind === 'failing' ? 'failing' : 'incorrect';
}

/** Resolves to null, or to why the courier is still signed out. */
export const signIn = (form) => async (dispatch, _getState, runtime) => {
  const reply = await dispatch(callServer({ method: 'post', url: '/auth/login', data: form }));
  const problem = whyNot(reply);
  // A late reply must not replace a session that has opened meanwhile.
  if (problem || runtime.account) return problem;

  const { token, courier, presence, service } = reply.data;
  const credentials = { courierId: courier.id, token };
  await Promise.all([
    dispatch(openAccount(credentials, { courier, presence, service })),
    // Without the keychain the session still works until the app closes, and queued steps can go out.
    runtime.services.keychain.write(credentials).catch(runtime.services.crashReports.record),
  ]);
  return null;
};

/** For the background task, which may be all that runs. Resolves to whether the outbox is empty. */
export const replayInBackground = () => async (dispatch, getState) => {
  await dispatch(restoreSession());
  await dispatch(replayOutbox({ afresh: true }));
  await dispatch(tidyRecords());
  return selectWaitingCount(getState()) === 0;
};
