const KEY = 'session';
const SIGN_OUTS = 'sign-outs';

/** A browser has no keychain. */
export const keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
  readSignOuts: async () => JSON.parse(localStorage.getItem(SIGN_OUTS)) ?? [],
  writeSignOuts: async (signOuts) => localStorage.setItem(SIGN_OUTS, JSON.stringify(signOuts)),
};
