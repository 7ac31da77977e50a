import { ApiError, DAY, hashToken, newToken, unauthorized } from '../common/index.js';
import { notActive } from '../couriers/couriers.js';
import { findDutySession, isDutyPhone } from '../couriers/dutyPhone.js';
import { findRow, findWhere, updateRow } from '../db/rows.js';
import { leaveDuty } from '../presence/leaveDuty.js';
import { closePresence } from '../presence/presence.js';

/** Gives `{token, session}`. A sign-in that names no phone counts as a phone of its own. */
export async function openSession({ db, now, settings }, courierId, phoneId) {
  const token = newToken();
  const tokenHash = hashToken(token);
  const session = {
    tokenHash,
    courierId,
    phoneId: phoneId ?? tokenHash,
    createdAt: now,
    expiresAt: now + Math.round(settings.sessionDays * DAY),
  };
  await db.insertInto('sessions').values(session).execute();
  return { token, session };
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

/** Ends the locked courier's session with `tokenHash`, or all of theirs. A phone's next call is told the `reason`. */
async function endSessions(tx, courier, { tokenHash, reason = null }) {
  await tx.db
    .updateTable('sessions')
    .set({ endedAt: tx.now, endedBecause: reason, pushToken: null })
    .where('courierId', '=', courier.id)
    .where('endedAt', 'is', null)
    .$if(Boolean(tokenHash), (query) => query.where('tokenHash', '=', tokenHash))
    .execute();
  const dutySession = await findDutySession(tx, courier);
  await updateRow(tx.db, 'couriers', courier.id, { pushToken: dutySession?.pushToken ?? null });
  tx.emit({ type: 'sessionsEnded', courierId: courier.id, tokenHash });
}

/** Signs one of the locked courier's phones out, as of the time `at`. */
export async function endSession(tx, courier, session, at) {
  await leaveDuty(tx, courier, at, (presence) => isDutyPhone(presence, session));
  await endSessions(tx, courier, { tokenHash: session.tokenHash });
}

export async function endAllSessions(tx, courier, reason) {
  await closePresence(tx, courier, 'sign_out');
  await endSessions(tx, courier, { reason });
}

export const deleteExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
