import { accountClosed } from '../state/session.js';
import { callServer } from './callServer.js';
import { noteInactive } from './noteInactive.js';

class AccountChanged extends Error {}

/**
 * A thunk that belongs to the courier who is signed in when it starts. Once that session is over, its next
 * touch of the store or the server ends it, and it resolves to undefined. That keeps one courier's late
 * replies off another's screen, and one courier's outbox away from another's token.
 */
export const accountThunk = (work) => async (storeDispatch, storeGetState, runtime) => {
  const { account, services, clock } = runtime;
  if (!account) return undefined;

  function checkSameAccount() {
    if (runtime.account !== account) throw new AccountChanged();
  }
  function guarded(action) {
    return (...args) => {
      checkSameAccount();
      return action(...args);
    };
  }
  const dispatch = guarded(storeDispatch);

  async function call(request) {
    const reply = await dispatch(callServer({ ...request, token: account.token }));
    if (reply.reason === 'inactive') await dispatch(noteInactive(account.courierId));
    if (reply.kind === 'unauthorized') await dispatch(closeAccount(reply.reason ?? 'expired'));
    checkSameAccount();
    return reply;
  }

  const inDiskQueue = (piece) => account.inDiskQueue(guarded(piece));
  try {
    return await work({
      account,
      services,
      clock,
      dispatch,
      getState: guarded(storeGetState),
      call,
      inDiskQueue,
    });
  } catch (error) {
    if (error instanceof AccountChanged) return undefined;
    throw error;
  }
};

async function forgetToken({ keychain, crashReports }, token) {
  try {
    // Another browser tab may have stored a newer session.
    if ((await keychain.read())?.token === token) await keychain.clear();
  } catch (error) {
    crashReports.record(error);
  }
}

/** Ends the session on this phone. The courier's records stay, for when they sign in again. */
export const closeAccount = (reason) => (dispatch, _getState, runtime) => {
  const { token } = runtime.account;
  runtime.account = null;
  runtime.closing = forgetToken(runtime.services, token).then(() => void dispatch(accountClosed(reason)));
  return runtime.closing;
};
