import { contact } from '../contact.js';
import { restoreDevice } from '../device/preferences.js';
import { loadShelf } from '../storage/loadShelf.js';
import { createShelf } from '../storage/shelf.js';
import { tidyShelf } from '../storage/tidyShelf.js';
import { changeProfile } from './profile.js';
import { accountClosed, accountOpened, accountReady } from './slice.js';

const openAccount =
  ({ courierId, token }, profile) =>
  async (dispatch, getState, runtime) => {
    runtime.account = {
      courierId,
      token,
      shelf: createShelf(runtime.services.storage, `courier/${courierId}`),
      turn: Promise.resolve(),
      lastSeq: 0,
      // Entries that the server has answered and that are still on disk.
      settled: new Map(),
      // Each order's running replay, and how often each entry has been sent.
      lanes: new Map(),
      attempts: new Map(),
      // Counters by which a reply can tell that it has been overtaken.
      profileChanges: 0,
      offerRequests: 0,
      offersAnswered: 0,
    };
    dispatch(accountOpened({ courierId, from: getState().session.status }));
    await dispatch(loadShelf());
    if (profile) await dispatch(changeProfile(profile));
    dispatch(accountReady());
    await dispatch(tidyShelf());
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
  const reply = await dispatch(contact({ method: 'post', url: '/auth/login', data: form }));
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
