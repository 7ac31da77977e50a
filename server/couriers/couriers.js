import { group } from 'd3-array';
import { sql } from 'kysely';
import { COARSE_METERS, isCoarse } from '../../rules/index.js';
import { ApiError } from '../common/index.js';
import { lockRow } from '../db/rows.js';
import { MAX_PRESENCE_MS } from './presencePeriods.js';

/** How far apart the clocks of two server processes may be. */
const CLOCK_SLACK_MS = 10_000;
/** A coarse fix counts as this much older than it is, so a precise one outranks it for that long. */
const COARSE_HANDICAP_MS = 30_000;

export const toCourier = ({ id, login, displayName, zoneId, active, pushToken }) => ({
  id,
  login,
  displayName,
  zoneId,
  active: Boolean(active),
  pushToken,
});

export const notActive = () =>
  new ApiError(401, 'unauthorized', 'Account not active', { reason: 'inactive' });

export const loginKey = (login) => login.normalize('NFC').toLowerCase();

export const findCourierByLogin = (db, login) =>
  db.selectFrom('couriers').selectAll().where('loginKey', '=', loginKey(login)).executeTakeFirst();

export const positionOf = ({ lat, lon, positionAt, positionAccuracy }) =>
  lat === null ? undefined : { lat, lon, at: positionAt, coarse: isCoarse(positionAccuracy) };

/** With presence on or an active order. Neither is ever null, so this can be negated. */
const isOnDuty = (now) => sql`(coalesce("presenceStartedAt", 0) > ${now - MAX_PRESENCE_MS} or exists (
  select 1 from orders where "courierId" = couriers.id and "endedAt" is null and "acceptedAt" is not null))`;

const STORED_WORTH = sql`"positionAt" - case when "positionAccuracy" > ${sql.lit(COARSE_METERS)}
  then ${sql.lit(COARSE_HANDICAP_MS)} else 0 end`;

/** Stores a position of a courier on duty, unless a better one is known. Gives their row if it was stored. */
export async function moveCourier({ db, now, locate, emit }, courierId, position) {
  const { lat, lon } = locate(position);
  const positionAt = Math.min(position.at ?? now, now);
  const coarse = isCoarse(position.accuracy);
  const worth = positionAt - (coarse ? COARSE_HANDICAP_MS : 0);
  const moved = await db
    .updateTable('couriers')
    .set({
      lat,
      lon,
      positionAt,
      positionAccuracy: position.accuracy ?? null,
      // Guests' times rest on the last precise fix, however many coarse ones follow it.
      ...(!coarse && { fixLat: lat, fixLon: lon, fixAt: positionAt }),
    })
    .where('id', '=', courierId)
    .where(isOnDuty(now))
    // A stored time in the future means that the server's clock was set back. It must not block the present.
    .where((eb) => eb(STORED_WORTH, '<=', worth).or('positionAt', '>', now + CLOCK_SLACK_MS))
    .returningAll()
    .executeTakeFirst();
  if (moved) emit({ type: 'courierMoved', courierId });
  return moved;
}

const NOWHERE = { lat: null, lon: null, positionAt: 0, fixLat: null, fixLon: null, fixAt: null };

export function forgetPositionOffDuty({ db, now }, courierId) {
  const isOffDuty = sql`not ${isOnDuty(now)}`;
  return db.updateTable('couriers').set(NOWHERE).where('id', '=', courierId).where(isOffDuty).execute();
}

/** The assigned and active orders of many couriers, oldest first, as a Map from courier id. */
export async function readOrdersInHandOf(db, couriers) {
  const ids = couriers.map(({ id }) => id);
  if (ids.length === 0) return new Map();
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'courierId', 'status', 'venueLat', 'venueLon', 'guestLat', 'guestLon'])
    .where('courierId', 'in', ids)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return group(orders, ({ courierId }) => courierId);
}

/**
 * Reads a courier and makes their other transactions wait, which is what keeps the order limit and repeated
 * steps safe. A `position` of `{lat, lon, accuracy?, at?}` goes to moveCourier on the way.
 */
export const lockCourier = async (tx, courierId, position) =>
  (position && (await moveCourier(tx, courierId, position))) ?? lockRow(tx.db, 'couriers', courierId);

export const reportPosition = (service, courierId, position) =>
  service.transactFor(courierId, (tx) => lockCourier(tx, courierId, position));
