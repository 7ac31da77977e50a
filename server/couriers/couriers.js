import { isCoarse } from '../../rules/index.js';
import { ApiError } from '../common/errors.js';
import { lockRow } from '../db/rows.js';

/** How far apart the clocks of two server processes may be. */
const CLOCK_SLACK_MS = 10_000;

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

async function moveCourier({ db, now, locate, emit }, courierId, position) {
  const { lat, lon } = locate(position);
  const positionAt = Math.min(position.at ?? now, now);
  const moved = await db
    .updateTable('couriers')
    .set({ lat, lon, positionAt, positionAccuracy: position.accuracy ?? null })
    .where('id', '=', courierId)
    // A stored time in the future means that the server's clock was set back. It must not block the present.
    .where((eb) => eb('positionAt', '<=', positionAt).or('positionAt', '>', now + CLOCK_SLACK_MS))
    .returningAll()
    .executeTakeFirst();
  if (moved) emit({ type: 'courierMoved', courierId });
  return moved;
}

/**
 * Reads a courier and makes their other transactions wait, which is what keeps the order limit and repeated
 * steps safe. A `position` of `{lat, lon, at?}` is stored on the way, unless a newer one is known.
 */
export const lockCourier = async (tx, courierId, position) =>
  (position && (await moveCourier(tx, courierId, position))) ?? lockRow(tx.db, 'couriers', courierId);

export const reportPosition = (service, courierId, position) =>
  service.transact((tx) => lockCourier(tx, courierId, position));
