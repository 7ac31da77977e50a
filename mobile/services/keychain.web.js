const KEY = 'session';

/** A browser has no keychain. */
export const keychain = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
