import { tidyRecords } from '../disk/tidy.js';
import { nextToSend } from '../outbox/entries.js';
import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { callServer } from '../runtime/callServer.js';
import { deviceChanged } from '../state/device.js';
import { selectWithheldSteps } from '../state/outbox.js';
import { openAccount } from './openAccount.js';

// A sign-out is `{courierId, token, at, leavesPresence}`, and stays in the keychain until the server has it.
// Meanwhile its session lives on in a store of its own, which no screen reads. So its token sends nothing else,
// and the next courier sees nothing of it. If the courier signs in again first, their new session passes it on.
// `leavesPresence` is set if another phone had the duty, or once it has been passed on.

/** They share one entry of the keychain, so changes are made one at a time. */
const changeStored = (change) => (_dispatch, _getState, runtime) =>
  runtime.keychainQueue(async () => {
    const { keychain } = runtime.services;
    await keychain.writeSignOuts(change(await keychain.readSignOuts()));
  });

const hasLostItsSession = ({ store }) => store.getState().session.status === 'signedOut';

/** The sign-outs that need only the network. The others wait for their courier to sign in. */
export const sendableSignOuts = () => (_dispatch, _getState, runtime) =>
  [...runtime.signOuts.values()].filter((unsent) => !hasLostItsSession(unsent)).map(({ signOut }) => signOut);

const noteWhetherToRetry = () => (dispatch) =>
  dispatch(deviceChanged({ unsentSignOuts: dispatch(sendableSignOuts()).length > 0 }));

export const queueSignOut = (signOut) => (dispatch, _getState, runtime) => {
  runtime.signOuts.set(signOut.token, { signOut, store: runtime.createHiddenStore(), sending: null });
  dispatch(noteWhetherToRetry());
};

export const addSignOut = (signOut) => async (dispatch, _getState, runtime) => {
  await dispatch(changeStored((stored) => [...stored, signOut])).catch(runtime.services.crashReports.record);
  dispatch(queueSignOut(signOut));
};

function selectHasMoreToSend(state) {
  const canSend = ([orderId, entries]) => nextToSend(entries, state.orders.byId[orderId], {});
  return Object.entries(state.outbox.byOrder).some(canSend) || selectWithheldSteps(state).length > 0;
}

/** Sends the outbox first, since the token ends with the sign-out. Resolves to whether the server then answered. */
const postAfterOutbox = ({ at }) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    await dispatch(replayOutbox({ atOnce: true }));
    await dispatch(tidyRecords());
    if (selectHasMoreToSend(getState())) return false;
    const { kind } = await call({ method: 'post', url: '/auth/logout', data: { at } });
    return kind === 'ok' || kind === 'refused';
  });

const forgetSignOut = (signOut) => (dispatch, _getState, runtime) => {
  runtime.signOuts.delete(signOut.token);
  return dispatch(changeStored((stored) => stored.filter(({ token }) => token !== signOut.token)));
};

async function sendWithOwnSession({ signOut, store }) {
  if (store.getState().session.status === 'starting') await store.dispatch(openAccount(signOut));
  const isAnswered = await store.dispatch(postAfterOutbox(signOut));
  if (isAnswered) await store.dispatch(closeAccount());
  return isAnswered;
}

const sendSignOut = (unsent) => async (dispatch, _getState, runtime) => {
  try {
    const isAnswered = await sendWithOwnSession(unsent);
    const hasNothingToEnd = unsent.signOut.leavesPresence && hasLostItsSession(unsent);
    if (isAnswered || hasNothingToEnd) await dispatch(forgetSignOut(unsent.signOut));
  } catch (error) {
    runtime.services.crashReports.record(error);
  }
  unsent.sending = null;
  dispatch(noteWhetherToRetry());
};

export const sendSignOuts = () => (dispatch, _getState, runtime) => {
  const queued = [...runtime.signOuts.values()];
  for (const unsent of queued) unsent.sending ??= dispatch(sendSignOut(unsent));
  return Promise.all(queued.map(({ sending }) => sending));
};

const notePassedOn = (unsent) => (dispatch, _getState, runtime) => {
  const signOut = { ...unsent.signOut, leavesPresence: true };
  unsent.signOut = signOut;
  const replace = (stored) => stored.map((each) => (each.token === signOut.token ? signOut : each));
  return dispatch(changeStored(replace)).catch(runtime.services.crashReports.record);
};

/**
 * Ends the courier's earlier hours with their new session, before a tap in it can keep them running.
 * Resolves to the server's reply, or to null if no sign-out of theirs is waiting.
 */
export const passOnSignOut = (credentials) => async (dispatch, _getState, runtime) => {
  const isOwed = ({ signOut }) => signOut.courierId === credentials.courierId && !signOut.leavesPresence;
  let reply = null;
  for (const unsent of [...runtime.signOuts.values()].filter(isOwed)) {
    const data = { signedOutAt: unsent.signOut.at, signedOutToken: unsent.signOut.token };
    reply = await dispatch(
      callServer({ method: 'post', url: '/presence/stop', token: credentials.token, data }),
    );
    if (reply.kind !== 'ok') break;
    await dispatch(notePassedOn(unsent));
  }
  return reply;
};
