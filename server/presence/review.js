import { sql } from 'kysely';
import { HOUR, invalid, toIso } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import {
  endAtLimit,
  MAX_PRESENCE_MS,
  presenceBetween,
  toPresenceSession,
} from '../couriers/presencePeriods.js';
import { orNotFound, updateRow } from '../db/rows.js';
import { closePresence } from './presence.js';

// Nobody but a person can know when a forgotten session really ended, so dispatch lists and corrects them.

const toReviewed = (presence, now) => ({ ...toPresenceSession(presence, now), endedBy: presence.endedBy });

/** The closed sessions, and those that are still on their couriers' rows. */
function selectSessions(db) {
  const closed = db
    .selectFrom('presenceSessions')
    .select(['id', 'courierId', 'startedAt', 'endedAt', 'endedBy']);
  const current = db
    .selectFrom('couriers')
    .select(['presenceId as id', 'id as courierId', 'presenceStartedAt as startedAt'])
    .select([sql`null`.as('endedAt'), sql`null`.as('endedBy')])
    .where('presenceStartedAt', 'is not', null);
  return db.selectFrom(closed.unionAll(current).as('presence')).selectAll();
}

async function findPresence({ db, clock }, id) {
  const presence = await selectSessions(db).where('id', '=', id).executeTakeFirst();
  return presence && endAtLimit(presence, clock.now());
}

/** One page of the sessions that overlap the time from `start` to `end`, earliest first. */
export async function listPresence(service, { start, end, now }, { courierId, limit, after }) {
  const last = after && (await findPresence(service, after));
  if (after && !last) throw invalid('after', 'must be the id of an entry in this list');
  if (start > now) return [];

  const sessions = await selectSessions(service.db)
    .where('startedAt', '>', start - MAX_PRESENCE_MS)
    .where('startedAt', '<', end)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', start).or('startedAt', '>=', start))
    .$if(Boolean(courierId), (query) => query.where('courierId', '=', courierId))
    .$if(Boolean(last), (query) => query.where(sql`("startedAt", id) > (${last.startedAt}, ${last.id})`))
    .orderBy('startedAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  return sessions.map((presence) => toReviewed(endAtLimit(presence, now), now));
}

async function checkTimes({ db, now }, courier, { id, startedAt, endedAt }, given) {
  const field = given.endedAt === undefined ? 'startedAt' : 'endedAt';
  if (endedAt === null) throw invalid('endedAt', 'is required, since the session is still open');
  if (endedAt > now) throw invalid('endedAt', 'must not be in the future');
  if (endedAt < startedAt) throw invalid(field, 'the session must not end before it starts');
  if (endedAt - startedAt > MAX_PRESENCE_MS) {
    throw invalid(field, `the session must be at most ${MAX_PRESENCE_MS / HOUR} hours long`);
  }

  const touching = await presenceBetween(db, courier, { start: startedAt, end: endedAt, now });
  const overlaps = (other) => Math.max(other.startedAt, startedAt) < Math.min(other.endedAt ?? now, endedAt);
  const other = touching.find((each) => each.id !== id && overlaps(each));
  if (other) {
    const blamed = other.startedAt <= startedAt ? 'startedAt' : field;
    throw invalid(blamed, `the session must not overlap the one that began at ${toIso(other.startedAt)}`);
  }
}

/** With no `times`, it confirms the session as it is. */
export async function correctPresence(service, id, times) {
  const { courierId } = orNotFound(await findPresence(service, id), 'presence session');
  return service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const stored = await findPresence(tx, id);
    const startedAt = times.startedAt ?? stored.startedAt;
    const endedAt = times.endedAt ?? stored.endedAt;
    await checkTimes(tx, courier, { id, startedAt, endedAt }, times);

    if (id === courier.presenceId) await closePresence(tx, courier, 'dispatch');
    else tx.emit({ type: 'presenceChanged', courierId });
    const corrected = await updateRow(tx.db, 'presenceSessions', id, {
      startedAt,
      endedAt,
      endedBy: 'dispatch',
    });
    return toReviewed(corrected, tx.now);
  });
}
