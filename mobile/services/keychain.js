import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

// The background task must be able to read them while the phone is locked.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
const SESSION = 'courier-session';
const SIGN_OUTS = 'courier-sign-outs';

/** The courier's id is kept with the token, so that the two can never be mismatched. */
export const keychain = {
  async read() {
    const stored = await getGenericPassword({ service: SESSION });
    return stored ? { courierId: stored.username, token: stored.password } : null;
  },
  write: ({ courierId, token }) => setGenericPassword(courierId, token, { service: SESSION, accessible }),
  clear: () => resetGenericPassword({ service: SESSION }),

  async readSignOuts() {
    const stored = await getGenericPassword({ service: SIGN_OUTS });
    return stored ? JSON.parse(stored.password) : [];
  },
  writeSignOuts: (signOuts) =>
    setGenericPassword('unsent', JSON.stringify(signOuts), { service: SIGN_OUTS, accessible }),
};
