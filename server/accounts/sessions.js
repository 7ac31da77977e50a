import { unauthorized } from '../common/errors.js';
import { DAY } from '../common/time.js';
import { hashToken, newToken } from '../common/tokens.js';
import { notActive } from '../couriers/couriers.js';
import { updateRow } from '../db/rows.js';
import { leaveDuty } from '../presence/leaveDuty.js';

export async function openSession({ db, now, settings }, courierId) {
  const token = newToken();
  const expiresAt = now + Math.round(settings.sessionDays * DAY);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), courierId, createdAt: now, expiresAt })
    .execute();
  return token;
}

export const findSession = ({ db, clock }, tokenHash) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.now())
    .where('endedAt', 'is', null)
    .executeTakeFirst();

/** Why a token opens no session. An ended session is kept until its expiry so that this can be told. */
export async function refusalOfToken({ db }, tokenHash) {
  const owner = await db
    .selectFrom('sessions')
    .innerJoin('couriers', 'couriers.id', 'sessions.courierId')
    .select('active')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return owner && !owner.active ? notActive() : unauthorized();
}

/**
 * Ends the locked courier's session with `tokenHash`, or all of theirs, as of the time `at`. A phone that is
 * signed out gets no pushes.
 */
export async function endSessions(tx, courier, { tokenHash, at = tx.now } = {}) {
  await leaveDuty(tx, courier, at);
  await tx.db
    .updateTable('sessions')
    .set({ endedAt: at })
    .where('courierId', '=', courier.id)
    .where('endedAt', 'is', null)
    .$if(Boolean(tokenHash), (query) => query.where('tokenHash', '=', tokenHash))
    .execute();
  if (!tokenHash || (courier.pushTokenOwner ?? tokenHash) === tokenHash) {
    await updateRow(tx.db, 'couriers', courier.id, { pushToken: null, pushTokenOwner: null });
  }
  tx.emit({ type: 'sessionsEnded', courierId: courier.id, tokenHash });
}

export const deleteExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
