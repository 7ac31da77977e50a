import { accountClosed } from './slice.js';

/** Ends the session on this phone. The courier's shelf stays, for when they sign in again. */
export const closeAccount =
  ({ expired }) =>
  async (dispatch, _getState, runtime) => {
    const { keychain, crashReports } = runtime.services;
    const { token } = runtime.account;
    runtime.account = null;
    try {
      // Another browser tab may have stored a newer session.
      if ((await keychain.read())?.token === token) await keychain.clear();
    } catch (error) {
      crashReports.record(error);
    }
    dispatch(accountClosed({ expired }));
  };
