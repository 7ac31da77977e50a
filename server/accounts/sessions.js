import { DAY, hashToken, newToken, unauthorized } from '../common/index.js';
import { notActive } from '../couriers/couriers.js';
import { findRow, findWhere, updateRow } from '../db/rows.js';
import { leaveDuty } from '../presence/leaveDuty.js';

export async function openSession({ db, now, settings }, courierId) {
  const token = newToken();
  const expiresAt = now + Math.round(settings.sessionDays * DAY);
  const session = { tokenHash: hashToken(token), courierId, createdAt: now, expiresAt };
  await db.insertInto('sessions').values(session).execute();
  return token;
}

/** An ended session is kept until its expiry, so that a deactivated courier can be told why. */
async function readSession({ db, clock }, tokenHash) {
  const session = await findWhere(db, 'sessions', { tokenHash });
  return session?.expiresAt > clock.now() ? session : undefined;
}

export const findSession = (service, tokenHash) =>
  readSession(service, tokenHash).then((session) => (session?.endedAt === null ? session : undefined));

export async function requireSession(service, tokenHash) {
  const session = await readSession(service, tokenHash);
  if (session?.endedAt === null) return session;
  const owner = session && (await findRow(service.db, 'couriers', session.courierId));
  throw owner?.active === 0 ? notActive() : unauthorized();
}

/**
 * Ends the locked courier's session with `tokenHash`, or all of theirs, as of the time `at`. A phone that is
 * signed out gets no pushes.
 */
export async function endSessions(tx, courier, { tokenHash, at = tx.now } = {}) {
  const isEnded = (someHash) => !tokenHash || someHash === tokenHash;
  await leaveDuty(tx, courier, at, (dutyPhone) => isEnded(dutyPhone.tokenHash));
  await tx.db
    .updateTable('sessions')
    .set({ endedAt: at })
    .where('courierId', '=', courier.id)
    .where('endedAt', 'is', null)
    .$if(Boolean(tokenHash), (query) => query.where('tokenHash', '=', tokenHash))
    .execute();
  if (isEnded(courier.pushTokenOwner)) {
    await updateRow(tx.db, 'couriers', courier.id, { pushToken: null, pushTokenOwner: null });
  }
  tx.emit({ type: 'sessionsEnded', courierId: courier.id, tokenHash });
}

export const deleteExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
