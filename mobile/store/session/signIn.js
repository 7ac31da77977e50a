import { WAITS } from '../../constants/waits.js';
import { restoreDevice } from '../device/preferences.js';
import { tidyRecords } from '../disk/tidy.js';
import { replayOutbox } from '../outbox/replay.js';
import { callServer } from '../runtime/callServer.js';
import { noteInactive } from '../runtime/noteInactive.js';
import { selectWaitingCount, selectWithheldSteps } from '../state/outbox.js';
import { accountClosed } from '../state/session.js';
import { openAccount } from './openAccount.js';
import { passOnSignOut, queueSignOut, sendSignOuts } from './unsentSignOuts.js';

const openStored = () => async (dispatch, _getState, runtime) => {
  const { keychain, crashReports } = runtime.services;
  await dispatch(restoreDevice()).catch(crashReports.record);
  const credentials = await keychain.read().catch(crashReports.record);
  const signOuts = await keychain.readSignOuts().catch(crashReports.record);
  signOuts?.forEach((signOut) => dispatch(queueSignOut(signOut)));
  // The app may have died between storing a sign-out and forgetting its session.
  const isOpen = credentials && !runtime.signOuts.has(credentials.token);
  await dispatch(isOpen ? openAccount(credentials) : accountClosed());
};

/** Opens what the phone stored, once, whether the screens or the background task ask first. */
export const restoreSession = () => (dispatch, _getState, runtime) => {
  runtime.restored ??= dispatch(openStored());
  return runtime.restored;
};

function whyNot(reply) {
  if (reply.kind === 'ok') return reply.data.token ? null : 'inactive';
  if (reply.kind === 'unreachable') return 'unanswered';
  if (reply.code === 'rate_limited') return 'throttled';
  return reply.kind === 'failing' ? 'failing' : 'incorrect';
}

/** A random id by which the server knows this phone's sessions from a spare's. */
async function readPhoneId({ deviceRecords, services }) {
  const stored = await deviceRecords.get('phone', 'id').catch(services.crashReports.record);
  if (stored) return stored;
  const phoneId = services.newId();
  await deviceRecords.put('phone', 'id', phoneId).catch(services.crashReports.record);
  return phoneId;
}

const startSession =
  ({ token, ...profile }) =>
  async (dispatch, _getState, runtime) => {
    const credentials = { courierId: profile.courier.id, token };
    const hasHoursToEnd = profile.presence !== null || profile.presenceEndedBy !== null;
    const passedOn = hasHoursToEnd ? await dispatch(passOnSignOut(credentials)) : null;
    if (passedOn && passedOn.kind !== 'ok') return passedOn.kind === 'unreachable' ? 'unanswered' : 'failing';
    // The end of the last session would otherwise empty this one's store.
    await runtime.closing;
    // A late reply must not replace a session that has opened meanwhile.
    if (runtime.account) return null;

    const change = passedOn?.data.endedAt ? { presence: null, presenceEndedBy: null } : {};
    await Promise.all([
      dispatch(openAccount(credentials, { ...profile, ...change })),
      // Without the keychain the session still works until the app closes, and queued steps can go out.
      runtime.services.keychain.write(credentials).catch(runtime.services.crashReports.record),
    ]);
    return null;
  };

/** Resolves to null, or to why the courier is still signed out. */
export const signIn = (form) => async (dispatch, _getState, runtime) => {
  const data = { ...form, phoneId: await readPhoneId(runtime) };
  const reply = await dispatch(callServer({ method: 'post', url: '/auth/login', data }));
  const problem = whyNot(reply);
  if (problem === 'inactive') {
    await dispatch(noteInactive(reply.data.courier.id));
    if (!runtime.account) dispatch(accountClosed('inactive'));
  }
  return problem ?? dispatch(startSession(reply.data));
};

/** For the background task, which may be all that runs. Resolves to whether all is sent. */
export const replayInBackground = () => async (dispatch, getState, runtime) => {
  await dispatch(restoreSession());
  if (selectWithheldSteps(getState()).length > 0) await runtime.services.clock.sleep(WAITS.undoMs);
  await Promise.all([dispatch(replayOutbox({ afresh: true })), dispatch(sendSignOuts())]);
  await dispatch(tidyRecords());
  return selectWaitingCount(getState()) === 0 && !getState().device.unsentSignOuts;
};
