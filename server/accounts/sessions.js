import { ApiError, DAY, hashToken, newToken, unauthorized } from '../common/index.js';
import { notActive } from '../couriers/couriers.js';
import { findRow, findWhere, updateRow } from '../db/rows.js';
import { leaveDuty } from '../presence/leaveDuty.js';

/** A Delivered that arrives late needs the time of the sign-out, even if that session has expired since. */
const KEEP_SIGN_OUT_MS = 30 * DAY;

export async function openSession({ db, now, settings }, courierId) {
  const token = newToken();
  const expiresAt = now + Math.round(settings.sessionDays * DAY);
  const session = { tokenHash: hashToken(token), courierId, createdAt: now, expiresAt };
  await db.insertInto('sessions').values(session).execute();
  return token;
}

/** An ended session is found until its expiry, so that its phone can be told why it ended. */
async function readSession({ db, clock }, tokenHash) {
  const session = await findWhere(db, 'sessions', { tokenHash });
  return session?.expiresAt > clock.now() ? session : undefined;
}

export async function findSession(service, tokenHash) {
  const session = await readSession(service, tokenHash);
  return session?.endedAt === null ? session : undefined;
}

export async function requireSession(service, tokenHash) {
  const session = await readSession(service, tokenHash);
  if (!session) throw unauthorized();
  if (session.endedAt === null) return session;

  const owner = await findRow(service.db, 'couriers', session.courierId);
  if (!owner.active) throw notActive();
  if (!session.endedBecause) throw unauthorized();
  throw new ApiError(401, 'unauthorized', 'Sign in again', { endedBecause: session.endedBecause });
}

/**
 * Ends the locked courier's session with `tokenHash`, or all of theirs, as of the time `at`. A phone that is
 * signed out gets no pushes, and its next call is told the `reason`.
 */
export async function endSessions(tx, courier, { tokenHash, at = tx.now, reason = null } = {}) {
  const isEnded = (someHash) => !tokenHash || someHash === tokenHash;
  await leaveDuty(tx, courier, at, (dutyPhone) => isEnded(dutyPhone.tokenHash));
  await tx.db
    .updateTable('sessions')
    .set({ endedAt: at, endedBecause: reason })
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
  db
    .deleteFrom('sessions')
    .where('expiresAt', '<=', clock.now())
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '<=', clock.now() - KEEP_SIGN_OUT_MS))
    .execute();
