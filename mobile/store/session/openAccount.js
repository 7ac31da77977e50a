import { loadRecords } from '../disk/load.js';
import { tidyRecords } from '../disk/tidy.js';
import { createAccount } from '../runtime/account.js';
import { accountOpened, accountReady } from '../state/session.js';
import { changeProfile } from '../sync/profile.js';

/** Starts a session from what the courier has stored, and from `profile` if the server has just given one. */
export const openAccount = (credentials, profile) => async (dispatch, getState, runtime) => {
  runtime.account = createAccount(credentials, runtime.services.storage);
  dispatch(accountOpened({ courierId: credentials.courierId, from: getState().session.status }));
  await dispatch(loadRecords());
  if (profile) await dispatch(changeProfile(profile));
  dispatch(accountReady());
  await dispatch(tidyRecords());
};
