import { DAY } from '../common/time.js';
import { hashToken, newToken } from '../common/tokens.js';

export async function openSession({ db, now, settings }, courierId) {
  const token = newToken();
  const expiresAt = now + Math.round(settings.sessionDays * DAY);
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), courierId, expiresAt })
    .execute();
  return token;
}

export const findSession = ({ db, clock }, tokenHash) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();

/** Ends the session with `tokenHash`, or all of the courier's. A phone that is signed out gets no pushes. */
export async function endSessions({ db, emit }, courierId, tokenHash) {
  await db
    .deleteFrom('sessions')
    .where('courierId', '=', courierId)
    .$if(Boolean(tokenHash), (query) => query.where('tokenHash', '=', tokenHash))
    .execute();
  await db.updateTable('couriers').set({ pushToken: null }).where('id', '=', courierId).execute();
  emit({ type: 'sessionsEnded', courierId, tokenHash });
}

export const deleteExpiredSessions = ({ db, clock }) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
