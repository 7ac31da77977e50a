import { hash, verify } from '@node-rs/argon2';
import { newToken } from './tokens.js';

/** Argon2id, at the library's default of 19 MiB and two passes unless `cost` says otherwise. */
export function createPasswords(cost) {
  const decoy = hash(newToken(), cost);
  return {
    hash: (password) => hash(password, cost),
    /** With no stored hash it checks a decoy, so that an unknown login takes as long as a known one. */
    matches: async (storedHash, password) => verify(storedHash ?? (await decoy), password),
  };
}
