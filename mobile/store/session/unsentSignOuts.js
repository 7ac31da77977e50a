import { tidyRecords } from '../disk/tidy.js';
import { nextToSend } from '../outbox/entries.js';
import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { deviceChanged } from '../state/device.js';
import { selectWithheldSteps } from '../state/outbox.js';
import { selectSignedIn } from '../state/session.js';
import { refreshProfile } from '../sync/profile.js';
import { openAccount } from './openAccount.js';

// A sign-out is `{courierId, token, at}`, and stays in the keychain until the server has it. Meanwhile its
// session lives on in a store of its own, which no screen reads. So its token sends nothing else, and the next
// courier sees nothing of it. If the server ends that session first, the courier's next one passes it on.

/** They share one entry of the keychain, so changes are made one at a time. */
const changeStored = (change) => (_dispatch, _getState, runtime) =>
  runtime.keychainQueue(async () => {
    const { keychain } = runtime.services;
    await keychain.writeSignOuts(change(await keychain.readSignOuts()));
  });

const hasLostItsSession = ({ store }) => store.getState().session.status === 'signedOut';

const selectIsSignedInAs = (state, courierId) =>
  selectSignedIn(state) && state.session.courier.id === courierId;

/** The sign-outs that need only the network. The others wait for their courier to sign in. */
export const sendableSignOuts = () => (_dispatch, getState, runtime) =>
  [...runtime.signOuts.values()]
    .filter(
      (unsent) => !hasLostItsSession(unsent) || selectIsSignedInAs(getState(), unsent.signOut.courierId),
    )
    .map(({ signOut }) => signOut);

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

/** Sends the outbox first, since the hours depend on its steps. Resolves to whether the server then answered. */
const postAfterOutbox = (url, data) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    await dispatch(replayOutbox({ atOnce: true }));
    await dispatch(tidyRecords());
    if (selectHasMoreToSend(getState())) return false;
    const { kind } = await call({ method: 'post', url, data });
    return kind === 'ok' || kind === 'refused';
  });

const forgetSignOut = (signOut) => (dispatch, _getState, runtime) => {
  runtime.signOuts.delete(signOut.token);
  return dispatch(changeStored((stored) => stored.filter(({ token }) => token !== signOut.token)));
};

async function sendWithOwnSession({ signOut, store }) {
  if (store.getState().session.status === 'starting') await store.dispatch(openAccount(signOut));
  const isAnswered = await store.dispatch(postAfterOutbox('/auth/logout', { at: signOut.at }));
  if (isAnswered) await store.dispatch(closeAccount());
  return isAnswered;
}

const sendWithNextSession = (unsent) => async (dispatch, getState) => {
  const { courierId, token, at } = unsent.signOut;
  if (!hasLostItsSession(unsent) || !selectIsSignedInAs(getState(), courierId)) return false;
  const isAnswered = await dispatch(
    postAfterOutbox('/presence/stop', { signedOutAt: at, signedOutToken: token }),
  );
  if (isAnswered) dispatch(refreshProfile());
  return isAnswered;
};

/** The server must have a courier's sign-outs in order, to tell which of their sessions had the duty. */
const awaitEarlierOnes = (signOut) => async (dispatch, _getState, runtime) => {
  const ofCourier = [...runtime.signOuts.values()].filter(
    (each) => each.signOut.courierId === signOut.courierId,
  );
  const index = ofCourier.findIndex((each) => each.signOut === signOut);
  const earlier = ofCourier.slice(0, index);
  await Promise.all(earlier.map(({ sending }) => sending));
  const stillToSend = dispatch(sendableSignOuts());
  return earlier.every((each) => !stillToSend.includes(each.signOut));
};

const sendIfNext = (unsent) => async (dispatch) => {
  const isNext = await dispatch(awaitEarlierOnes(unsent.signOut));
  if (!isNext) return;
  const isAnswered = (await sendWithOwnSession(unsent)) || (await dispatch(sendWithNextSession(unsent)));
  if (isAnswered) await dispatch(forgetSignOut(unsent.signOut));
};

const sendSignOut = (unsent) => async (dispatch, _getState, runtime) => {
  try {
    await dispatch(sendIfNext(unsent));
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
