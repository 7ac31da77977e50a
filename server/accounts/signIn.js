import { clampTime, unauthorized } from '../common/index.js';
import { findCourierByLogin, lockCourier, toCourier } from '../couriers/couriers.js';
import { disownLaterTaps } from '../couriers/dutyPhone.js';
import { describeMe } from './me.js';
import { endSessions, openSession } from './sessions.js';

const wrongCredentials = () => unauthorized('Login or password incorrect');

/** `startAttempt(passwordHash)` gives the throttle's record of this try, which throws after too many failures. */
export async function signIn(service, { login, password }, startAttempt) {
  const found = await findCourierByLogin(service.db, login);
  const attempt = startAttempt(found?.passwordHash);
  await attempt.check();
  if (!(await service.passwords.matches(found?.passwordHash, password, attempt.check))) {
    await attempt.countFailure();
    throw wrongCredentials();
  }
  // Guesses sent together all pass the first check, so the right one among them must pass another.
  await attempt.check();

  return service.transactFor(found.id, async (tx) => {
    const courier = await lockCourier(tx, found.id);
    if (courier.passwordHash !== found.passwordHash) throw wrongCredentials();
    if (!courier.active) return { token: null, courier: toCourier(courier) };
    return { token: await openSession(tx, courier.id), ...describeMe(service, courier) };
  });
}

/** `at` is the time of the tap, which is kept between the sign-in and now. */
export const signOut = (service, { courierId, tokenHash, createdAt }, at) =>
  service.transactFor(courierId, async (tx) => {
    const time = Math.min(clampTime(at, createdAt, tx.now), tx.now);
    const locked = await lockCourier(tx, courierId);
    const courier = await disownLaterTaps(tx, locked, tokenHash, time);
    await endSessions(tx, courier, { tokenHash, at: time });
  });
