import { tidyRecords } from '../disk/tidy.js';
import { nextToSend } from '../outbox/entries.js';
import { replayOutbox } from '../outbox/replay.js';
import { accountThunk, closeAccount } from '../runtime/accountThunk.js';
import { deviceChanged, selectOffline } from '../state/device.js';
import { selectActiveOrders } from '../state/orderSelectors.js';
import { selectUnsent, selectWithheldSteps } from '../state/outbox.js';
import { selectPresenceOn } from '../state/session.js';
import { refreshProfile } from '../sync/profile.js';
import { openAccount } from './openAccount.js';

// Signing out must work in a basement too, so the server gets only a moment.
const PATIENCE_MS = 2000;

/** Sends the outbox and then the sign-out, with the time of its tap. */
const finishSignOut = (at) =>
  accountThunk(async ({ call, dispatch, getState }) => {
    await dispatch(replayOutbox({ atOnce: true }));
    await dispatch(tidyRecords());
    const { outbox, orders } = getState();
    const canSendMore = Object.entries(outbox.byOrder).some(([id, entries]) =>
      nextToSend(entries, orders.byId[id], {}),
    );
    if (canSendMore || selectWithheldSteps(getState()).length > 0) return;
    const { kind } = await call({ method: 'post', url: '/auth/logout', data: { at } });
    if (kind === 'ok' || kind === 'refused') await dispatch(closeAccount());
  });

/**
 * A session that is signed out lives on in a store of its own, which no screen reads, until the server has been
 * told. So its token sends nothing else, and the next courier sees nothing of it.
 */
export const noteSignOut = (signOut) => (dispatch, _getState, runtime) => {
  const { signOuts } = runtime;
  const { keychain } = runtime.services;
  async function forget() {
    signOuts.delete(signOut.token);
    dispatch(deviceChanged({ unsentSignOuts: signOuts.size > 0 }));
    if ((await keychain.read())?.token === signOut.token) await keychain.clear();
    const others = (await keychain.readSignOuts()).filter(({ token }) => token !== signOut.token);
    await keychain.writeSignOuts(others);
  }
  const store = runtime.createHiddenStore({ keychain: { read: async () => signOut, clear: forget } });
  let opening;
  let sending;
  async function send() {
    await (opening ??= store.dispatch(openAccount(signOut)));
    await store.dispatch(finishSignOut(signOut.at));
  }
  signOuts.set(signOut.token, () => (sending ??= send().finally(() => (sending = null))));
  dispatch(deviceChanged({ unsentSignOuts: true }));
};

export const sendSignOuts = () => (_dispatch, _getState, runtime) =>
  Promise.all([...runtime.signOuts.values()].map((send) => send()));

/** `confirm({steps, reportChanges, active, presenceOn})` is asked when signing out would leave something behind. */
export const signOut = (confirm) => async (storeDispatch) => {
  await storeDispatch(
    accountThunk(async ({ account, clock, dispatch, getState, services }) => {
      const { keychain, crashReports } = services;
      const catchingUp = Promise.all([dispatch(refreshProfile()), dispatch(replayOutbox({ atOnce: true }))]);
      const [reached] = selectOffline(getState())
        ? []
        : ((await Promise.race([catchingUp, services.clock.sleep(PATIENCE_MS)])) ?? []);
      const active = selectActiveOrders(getState()).length;
      const presenceOn = selectPresenceOn(getState()) && (active > 0 || !reached);
      const leftBehind = { ...selectUnsent(getState()), active, presenceOn };
      if (Object.values(leftBehind).some(Boolean) && !(await confirm(leftBehind))) return;

      const { courierId, token } = account;
      const noted = { courierId, token, at: new Date(clock.now()).toISOString() };
      await keychain
        .readSignOuts()
        .then((others) => keychain.writeSignOuts([...others, noted]))
        .catch(crashReports.record);
      dispatch(noteSignOut(noted));
      await dispatch(closeAccount());
    }),
  );
  storeDispatch(sendSignOuts());
};
