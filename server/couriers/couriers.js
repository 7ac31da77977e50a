import { group } from 'd3-array';
import { sql } from 'kysely';
import { COARSE_METERS, isCoarse } from '../../rules/index.js';
import { ApiError } from '../common/index.js';
import { prepared } from '../db/prepared.js';
import { findWhere, lockRow } from '../db/rows.js';
import { MAX_PRESENCE_MS } from './presencePeriods.js';

/** How far apart the clocks of two server processes may be. */
const CLOCK_SLACK_MS = 10_000;
/** A coarse fix counts as this much older than it is, so a precise one outranks it for that long. */
const COARSE_HANDICAP_MS = 30_000;

export function toCourier({ id, login, displayName, zoneId, active, pushToken }) {
  return { id, login, displayName, zoneId, active: Boolean(active), pushToken };
}

export const notActive = () =>
  new ApiError(401, 'unauthorized', 'Account not active', { reason: 'inactive' });

export const loginKey = (login) => login.normalize('NFC').toLowerCase();

export const findCourierByLogin = (db, login) => findWhere(db, 'couriers', { loginKey: loginKey(login) });

export const positionOf = ({ lat, lon, positionAt, positionAccuracy }) =>
  lat === null ? undefined : { lat, lon, at: positionAt, coarse: isCoarse(positionAccuracy) };

/** With presence begun after `since`, or an active order. Neither is ever null, so this can be negated. */
const isOnDuty = (since) => sql`(coalesce("presenceStartedAt", 0) > ${since} or exists (
  select 1 from orders where "courierId" = couriers.id and "endedAt" is null and "acceptedAt" is not null))`;

const STORED_WORTH = sql`"positionAt" - case when "positionAccuracy" > ${sql.lit(COARSE_METERS)}
  then ${sql.lit(COARSE_HANDICAP_MS)} else 0 end`;

const moving = prepared((db, { id, since, worth, future, ...columns }) =>
  db
    .updateTable('couriers')
    .set(columns)
    .where('id', '=', id)
    .where(isOnDuty(since))
    // A stored time in the future means that the server's clock was set back. It must not block the present.
    .where((eb) => eb(STORED_WORTH, '<=', worth).or('positionAt', '>', future))
    .returningAll(),
);

/** Stores a position of a courier on duty, unless a better one is known. Gives their row if it was stored. */
export async function moveCourier({ db, now, locate, emit }, courierId, position) {
  const { lat, lon } = locate(position);
  const positionAt = Math.min(position.at ?? now, now);
  const coarse = isCoarse(position.accuracy);
  const moved = await moving(db, {
    id: courierId,
    since: now - MAX_PRESENCE_MS,
    worth: positionAt - (coarse ? COARSE_HANDICAP_MS : 0),
    future: now + CLOCK_SLACK_MS,
    lat,
    lon,
    positionAt,
    positionAccuracy: position.accuracy ?? null,
    // Guests' times rest on the last precise fix, however many coarse ones follow it.
    ...(!coarse && { fixLat: lat, fixLon: lon, fixAt: positionAt }),
  }).executeTakeFirst();
  if (moved) emit({ type: 'courierMoved', courierId });
  return moved;
}

const NOWHERE = { lat: null, lon: null, positionAt: 0, fixLat: null, fixLon: null, fixAt: null };

export function forgetPositionOffDuty({ db, now }, courierId) {
  const isOffDuty = sql`not ${isOnDuty(now - MAX_PRESENCE_MS)}`;
  return db.updateTable('couriers').set(NOWHERE).where('id', '=', courierId).where(isOffDuty).execute();
}

const inHandOf = prepared((db, { ids }) =>
  db
    .selectFrom('orders')
    .select(['id', 'courierId', 'status', 'venueLat', 'venueLon', 'guestLat', 'guestLon'])
    .where('courierId', 'in', ids)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id'),
);

/** The assigned and active orders of many couriers, oldest first, as a Map from courier id. */
export async function readOrdersInHandOf(db, couriers) {
  const ids = couriers.map(({ id }) => id);
  return group(ids.length > 0 ? await inHandOf(db, { ids }).execute() : [], ({ courierId }) => courierId);
}

/**
 * Reads a courier and makes their other transactions wait, which is what keeps the order limit and repeated
 * steps safe. A `position` of `{lat, lon, accuracy?, at?}` goes to moveCourier on the way.
 */
export const lockCourier = async (tx, courierId, position) =>
  (position && (await moveCourier(tx, courierId, position))) ?? lockRow(tx.db, 'couriers', courierId);

/** A position is expendable, since the next one soon replaces it. */
export const reportPosition = (service, courierId, position) =>
  service.transactFor(courierId, (tx) => lockCourier(tx, courierId, position), { expendable: true });
