import { isCoarse } from '../../rules/index.js';
import { ApiError } from '../common/index.js';
import { findWhere, lockRow } from '../db/rows.js';

export function toCourier({ id, login, displayName, zoneId, active, pushToken }) {
  return { id, login, displayName, zoneId, active: Boolean(active), pushToken };
}

export const positionOf = ({ lat, lon, positionAt, positionAccuracy }) =>
  lat === null ? undefined : { lat, lon, at: positionAt, coarse: isCoarse(positionAccuracy) };

export const notActive = () =>
  new ApiError(401, 'unauthorized', 'Account not active', { reason: 'inactive' });

export const loginKey = (login) => login.normalize('NFC').toLowerCase();

export const findCourierByLogin = (db, login) => findWhere(db, 'couriers', { loginKey: loginKey(login) });

/** Reads a courier and makes their other transactions wait, which keeps the order limit and repeated steps safe. */
export const lockCourier = (tx, courierId) => lockRow(tx.db, 'couriers', courierId);
