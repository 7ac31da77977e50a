import { MINUTE, rateLimited, unauthorized } from '../common/index.js';
import { loginKey } from '../couriers/couriers.js';

/**
 * Only failures count, and always against a login, real or not. So a depot behind one address is never
 * locked out as a whole, and the answers say nothing about which logins exist.
 */
const BUDGETS = [
  { max: 10, timeWindow: 5 * MINUTE, keyGenerator: (request) => `${request.ip} ${request.signInTarget}` },
  { max: 100, timeWindow: 15 * MINUTE, keyGenerator: (request) => request.signInTarget },
];

/** Returns a function that starts a request's attempt at the password whose hash is given, if there is one. */
export function createSignInThrottle(app) {
  app.decorateRequest('signInTarget', '');
  const limiters = BUDGETS.map((budget) => app.createRateLimit({ ...budget, cache: 50_000 }));

  async function consult(request, increment) {
    for (const limiter of limiters) {
      const { isExceeded, ttlInSeconds } = await limiter(request, { increment });
      if (isExceeded) throw rateLimited(ttlInSeconds);
    }
  }

  return function startAttempt(request, passwordHash = '') {
    // Guesses at an old password don't count against a new one, so a reset lifts a lockout in every process.
    request.signInTarget = `${passwordHash} ${loginKey(request.body.login)}`;
    return {
      async check() {
        // Nobody would get the answer, so it is worth neither a hash nor a session.
        if (request.socket.destroyed) throw unauthorized();
        await consult(request, false);
      },
      countFailure: () => consult(request, true),
    };
  };
}

export const WRONG_KEYS_PER_MINUTE = 100;

/**
 * Returns a function that counts a wrong dispatch key, and throws past the budget. The right key never comes
 * here, so nobody can lock the back office out. An address gets at most two lines of the log a minute.
 */
export function createKeyThrottle(app) {
  const limiter = app.createRateLimit({ max: WRONG_KEYS_PER_MINUTE, timeWindow: MINUTE });
  return async (request) => {
    const { isExceeded, remaining, ttlInSeconds } = await limiter(request);
    if (isExceeded) throw rateLimited(ttlInSeconds);
    if (remaining === WRONG_KEYS_PER_MINUTE - 1) request.log.warn({ req: request }, 'wrong dispatch key');
    if (remaining === 0) request.log.warn({ req: request }, 'too many wrong dispatch keys');
  };
}
