import { unauthorized } from '../common/errors.js';
import { findCourierByLogin, lockCourier, toCourier } from '../couriers/couriers.js';
import { countActiveOrders } from '../orders/queries.js';
import { closePresence } from '../presence/presence.js';
import { describeMe } from './me.js';
import { endSessions, openSession } from './sessions.js';

const wrongCredentials = () => unauthorized('Login or password incorrect');

/** `attempt` is the throttle's record of this try. It throws when there have been too many failures. */
export async function signIn(service, { login, password }, attempt) {
  await attempt.check();
  const found = await findCourierByLogin(service.db, login);
  if (!(await service.passwords.matches(found?.passwordHash, password))) {
    await attempt.countFailure();
    throw wrongCredentials();
  }
  // Guesses sent together all pass the first check, so the right one among them must pass another.
  await attempt.check();

  return service.transact(async (tx) => {
    const courier = await lockCourier(tx, found.id);
    if (courier.passwordHash !== found.passwordHash) throw wrongCredentials();
    if (!courier.active) return { token: null, courier: toCourier(courier) };
    return { token: await openSession(tx, courier.id), ...describeMe(service, courier) };
  });
}

export const signOut = (service, { courierId, tokenHash }) =>
  service.transact(async (tx) => {
    const courier = await lockCourier(tx, courierId);
    if ((await countActiveOrders(tx.db, courierId)) === 0) await closePresence(tx, courier);
    await endSessions(tx, courierId, tokenHash);
  });
