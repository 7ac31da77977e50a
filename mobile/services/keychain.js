import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'courier-session';

/** The courier's id is kept with the token, so that the two can never be mismatched. */
export const keychain = {
  async read() {
    const stored = await getGenericPassword({ service });
    return stored ? { courierId: stored.username, token: stored.password } : null;
  },
  write: ({ courierId, token }) =>
    // The background task must be able to read it while the phone is locked.
    setGenericPassword(courierId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => resetGenericPassword({ service }),
};
