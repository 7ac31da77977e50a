import { MAX_PRESENCE_MINUTES, metersBetween } from '../../rules/index.js';
import { MINUTE, toIso, wholeMinutes } from '../common/index.js';
import { around, circleAround } from '../db/nearby.js';
import { selectWhere } from '../db/rows.js';

export const MAX_PRESENCE_MS = MAX_PRESENCE_MINUTES * MINUTE;

/** A session that has run past the limit reads as ended there, so nothing depends on the server having been up. */
export function endAtLimit(presence, now) {
  const limit = presence.startedAt + MAX_PRESENCE_MS;
  const isOverlong = presence.endedAt === null && now >= limit;
  return isOverlong ? { ...presence, endedAt: limit, endedBy: 'limit' } : presence;
}

/** The session on a courier's row, or null. */
export function currentPresenceOf(courier, now) {
  const { presenceId: id, presenceStartedAt: startedAt, dutyPhoneId, dutyClaimedAt } = courier;
  const open = {
    id,
    courierId: courier.id,
    startedAt,
    endedAt: null,
    endedBy: null,
    dutyPhoneId,
    dutyClaimedAt,
  };
  return id && endAtLimit(open, now);
}

export function openPresenceOf(courier, now) {
  const presence = currentPresenceOf(courier, now);
  return presence?.endedAt === null ? presence : null;
}

/** The courier's newest session, open or closed, if there has ever been one. */
export const findLastPresence = async (db, courier, now) =>
  currentPresenceOf(courier, now) ??
  selectWhere(db, 'presenceSessions', { courierId: courier.id })
    .orderBy('startedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

/** The courier's sessions that touch the time from `start` to `end`, the current one included. */
export async function presenceBetween(db, courier, { start, end, now }) {
  const closed = await selectWhere(db, 'presenceSessions', { courierId: courier.id })
    .where('startedAt', '>=', start - MAX_PRESENCE_MS)
    .where('startedAt', '<=', end)
    .execute();
  const current = currentPresenceOf(courier, now);
  // The current session may have been closed since the courier's row was read.
  const all = current && !closed.some(({ id }) => id === current.id) ? [...closed, current] : closed;
  return all.filter(({ startedAt, endedAt }) => startedAt <= end && (endedAt ?? now) >= start);
}

export const toPresenceSession = ({ id, courierId, startedAt, endedAt }, now) => ({
  id,
  courierId,
  startedAt: toIso(startedAt),
  endedAt: toIso(endedAt),
  minutes: wholeMinutes((endedAt ?? now) - startedAt),
});

async function readPresentNear({ db, clock }, point, meters, columns) {
  const inBox = await db
    .selectFrom('couriers')
    .select(['id', 'lat', 'lon', ...columns])
    .where(around(circleAround(point, meters), 'lat', 'lon').inBox)
    .where('presenceStartedAt', '>', clock.now() - MAX_PRESENCE_MS)
    .execute();
  return inBox.filter((courier) => metersBetween(courier, point) <= meters);
}

/** The couriers who have presence on within `meters` of `point`, with the columns that positionOf reads. */
export const presentCouriersNear = (service, point, meters) =>
  readPresentNear(service, point, meters, ['positionAt', 'positionAccuracy']);

/** Reads the index alone. */
export async function presentCourierIdsNear(service, point, meters) {
  const couriers = await readPresentNear(service, point, meters, []);
  return couriers.map(({ id }) => id);
}
