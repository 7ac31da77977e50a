import { rateLimited } from '../common/errors.js';
import { MINUTE } from '../common/time.js';
import { loginKey } from '../couriers/couriers.js';

const login = (request) => loginKey(request.body.login);

/**
 * Only failures count, and always against a login, real or not. So a depot behind one address is never
 * locked out as a whole, and the answers say nothing about which logins exist.
 */
const BUDGETS = [
  { max: 10, timeWindow: 5 * MINUTE, keyGenerator: (request) => `${request.ip} ${login(request)}` },
  { max: 100, timeWindow: 15 * MINUTE, keyGenerator: login },
];

/** Returns a function that gives the `attempt` that signIn needs for a request. */
export function createSignInThrottle(app) {
  const limiters = BUDGETS.map((budget) => app.createRateLimit({ ...budget, cache: 50_000 }));

  async function consult(request, increment) {
    for (const limiter of limiters) {
      const { isExceeded, ttlInSeconds } = await limiter(request, { increment });
      if (isExceeded) throw rateLimited(ttlInSeconds);
    }
  }

  return (request) => ({ check: () => consult(request, false), countFailure: () => consult(request, true) });
}
