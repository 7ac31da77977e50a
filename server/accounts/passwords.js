import { hash, verify } from '@node-rs/argon2';
import { z } from 'zod';
import { MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH } from '../../rules/index.js';
import { newToken } from '../common/tokens.js';
import { text } from '../http/fields.js';

/** Argon2id, at the library's default of 19 MiB and two passes unless `cost` says otherwise. */
export function createPasswords(cost) {
  const decoy = hash(newToken(), cost);
  return {
    hash: (password) => hash(password, cost),
    /** With no stored hash it checks a decoy, so that an unknown login takes as long as a known one. */
    matches: async (storedHash, password) => verify(storedHash ?? (await decoy), password),
  };
}

export const credentials = {
  login: text(MAX_LOGIN_LENGTH),
  password: z.string().min(1, 'must not be empty').max(MAX_PASSWORD_LENGTH),
};
