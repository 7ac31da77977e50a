import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { z } from 'zod';
import { MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH } from '../../rules/index.js';
import { ApiError, newToken } from '../common/index.js';
import { text } from '../http/index.js';

// Hashes share Node's four worker threads with compression and file reads, and must leave them and a core free.
const HASHES_AT_ONCE = availableParallelism() > 2 ? 2 : 1;
export const MOST_WAITING_SIGN_INS = 1000;

/** Argon2id, at the library's default of 19 MiB and two passes unless `cost` says otherwise. */
export function createPasswords(cost) {
  const inTurn = pLimit(HASHES_AT_ONCE);
  const decoy = hash(newToken(), cost);
  return {
    hash: (password) => inTurn(hash, password, cost),
    /**
     * With no stored hash it checks a decoy, so that an unknown login takes as long as a known one.
     * `checkStillDue` runs when its turn comes, and throws to give the turn up.
     */
    async matches(storedHash, password, checkStillDue) {
      if (inTurn.pendingCount >= MOST_WAITING_SIGN_INS) {
        throw new ApiError(503, 'unavailable', 'Too many are signing in. Try again', { retryAfter: 5 });
      }
      return inTurn(async () => {
        await checkStillDue();
        return verify(storedHash ?? (await decoy), password);
      });
    },
  };
}

export const credentials = {
  login: text(MAX_LOGIN_LENGTH),
  password: z.string().min(1, 'must not be empty').max(MAX_PASSWORD_LENGTH),
};

/** Only a password that is being set has a least length. A shorter one from before still signs in. */
export const newPassword = credentials.password.refine(
  (password) => [...password].length >= 8,
  'must have at least 8 characters',
);
