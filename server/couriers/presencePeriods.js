import { MAX_PRESENCE_MINUTES, metersBetween } from '../../rules/index.js';
import { MINUTE, toIso, wholeMinutes } from '../common/index.js';
import { around, circleAround } from '../db/nearby.js';
import { prepared } from '../db/prepared.js';
import { selectWhere } from '../db/rows.js';

export const MAX_PRESENCE_MS = MAX_PRESENCE_MINUTES * MINUTE;
const OF_FIX = ['positionAt', 'positionAccuracy'];

/**
 * The session on a courier's row, or null. One that has run past the limit reads as ended at the limit, so
 * nothing depends on the server having been up at that moment.
 */
export function currentPresenceOf(courier, now) {
  const { presenceId: id, presenceStartedAt: startedAt, presenceRenewedAt: renewedAt } = courier;
  const limit = startedAt + MAX_PRESENCE_MS;
  return id && { id, courierId: courier.id, startedAt, renewedAt, endedAt: now >= limit ? limit : null };
}

export function openPresenceOf(courier, now) {
  const presence = currentPresenceOf(courier, now);
  return presence?.endedAt === null ? presence : null;
}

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

const presentAround = prepared((db, { since, ...circle }, ...more) =>
  db
    .selectFrom('couriers')
    .select(['id', 'lat', 'lon', ...more])
    .where(around(circle, 'lat', 'lon').inBox)
    .where('presenceStartedAt', '>', since),
);

/** The couriers who have presence on within `meters` of `point`, with the columns that positionOf reads. */
export async function presentCouriersNear({ db, clock }, point, meters, more = OF_FIX) {
  const values = { ...circleAround(point, meters), since: clock.now() - MAX_PRESENCE_MS };
  const couriers = await presentAround(db, values, ...more).execute();
  return couriers.filter((courier) => metersBetween(courier, point) <= meters);
}

/** Reads the index alone. */
export const presentCourierIdsNear = async (service, point, meters) =>
  (await presentCouriersNear(service, point, meters, [])).map(({ id }) => id);
