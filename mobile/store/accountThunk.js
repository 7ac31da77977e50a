import { contact } from './contact.js';
import { closeAccount } from './session/closeAccount.js';

class AccountChanged extends Error {}

/**
 * A thunk that belongs to the courier who is signed in when it starts. Once that session is over, its next
 * touch of the store or the server ends it, and it resolves to undefined. That keeps one courier's late
 * replies off another's screen, and one courier's outbox away from another's token.
 */
export const accountThunk = (work) => async (storeDispatch, storeGetState, runtime) => {
  const { account, services, clock } = runtime;
  if (!account) return undefined;

  const guarded =
    (action) =>
    (...args) => {
      if (runtime.account !== account) throw new AccountChanged();
      return action(...args);
    };
  const dispatch = guarded(storeDispatch);

  async function call(request) {
    const reply = await dispatch(contact({ ...request, token: account.token }));
    if (reply.kind === 'unauthorized') await dispatch(closeAccount({ expired: true }));
    return guarded(() => reply)();
  }

  /** Runs storage work one piece at a time, so that each sees the disk and the store agree. */
  function inTurn(piece) {
    const result = account.turn.then(guarded(piece));
    account.turn = result.catch(() => {});
    return result;
  }

  try {
    return await work({ account, services, clock, dispatch, getState: guarded(storeGetState), call, inTurn });
  } catch (error) {
    if (error instanceof AccountChanged) return undefined;
    throw error;
  }
};

/** One GET, for data that a screen shows and nothing else depends on. */
export const readFromServer = (url) => accountThunk(({ call }) => call({ url }));
