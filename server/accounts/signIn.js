import { clampTime, unauthorized } from '../common/index.js';
import { findCourierByLogin, lockCourier, toCourier } from '../couriers/couriers.js';
import { takeDutyIfFree } from '../couriers/dutyPhone.js';
import { describeMe } from './me.js';
import { endSession, openSession } from './sessions.js';

const wrongCredentials = () => unauthorized('Login or password incorrect');

/** `startAttempt(passwordHash)` gives the throttle's record of this try, which throws after too many failures. */
export async function signIn(service, { login, password, phoneId }, startAttempt) {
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
    const { token, session } = await openSession(tx, courier.id, phoneId);
    const signedIn = await takeDutyIfFree(tx, courier, session);
    return { token, ...(await describeMe({ ...service, db: tx.db }, signedIn, session.phoneId)) };
  });
}

/** `at` is the time of the tap, which is kept between the sign-in and now. */
export const signOut = (service, session, at) =>
  service.transactFor(session.courierId, async (tx) => {
    const time = Math.min(clampTime(at, session.createdAt, tx.now), tx.now);
    await endSession(tx, await lockCourier(tx, session.courierId), session, time);
  });
