import { isCoarse, metersBetween } from '../../rules/index.js';
import { SECOND } from '../common/index.js';
import { updateRow } from '../db/rows.js';
import { lockCourier } from './couriers.js';
import { hasActiveOrder } from './ordersInHand.js';
import { openPresenceOf } from './presencePeriods.js';

/** How far apart the clocks of two server processes may be. */
const CLOCK_SLACK_MS = 10 * SECOND;
/** A coarse fix counts as this much older than it is, so a precise one outranks it for that long. */
const COARSE_HANDICAP_MS = 30 * SECOND;
/** A position this close to a door gives the door away. */
const NEAR_METERS = 250;

const NOWHERE = { lat: null, lon: null, positionAt: 0, fixLat: null, fixLon: null, fixAt: null };

/** Such a stored time means that the server's clock was set back. It must not block the present. */
export const isInFuture = (storedAt, now) => storedAt > now + CLOCK_SLACK_MS;

export const isOnDuty = async ({ db, now }, courier) =>
  openPresenceOf(courier, now) !== null || hasActiveOrder(db, courier.id);

/** The courier's columns for a position of `{lat, lon, accuracy?, at?}`. */
export function positionColumns({ now, locate }, position) {
  const { lat, lon } = locate(position);
  const positionAt = Math.min(position.at ?? now, now);
  const columns = { lat, lon, positionAt, positionAccuracy: position.accuracy ?? null };
  // Guests' times rest on the last precise fix, however many coarse ones follow it.
  return isCoarse(position.accuracy) ? columns : { ...columns, fixLat: lat, fixLon: lon, fixAt: positionAt };
}

const rankOf = ({ positionAt, positionAccuracy }) =>
  isCoarse(positionAccuracy) ? positionAt - COARSE_HANDICAP_MS : positionAt;

export const outranksStored = (columns, courier, now) =>
  rankOf(columns) >= rankOf(courier) || isInFuture(courier.positionAt, now);

/** Forgets where the locked courier is, unless they are on duty. */
export async function forgetPositionOffDuty(tx, courier) {
  if (await isOnDuty(tx, courier)) return;
  await updateRow(tx.db, 'couriers', courier.id, NOWHERE);
}

/** Locks the courier, and forgets where they are if that is near `point`. */
export async function forgetPositionNear(tx, courierId, point) {
  const courier = await lockCourier(tx, courierId);
  const lastFix = { lat: courier.fixLat, lon: courier.fixLon };
  const isNear = (place) => place.lat !== null && metersBetween(place, point) <= NEAR_METERS;
  if (isNear(courier) || isNear(lastFix)) await updateRow(tx.db, 'couriers', courierId, NOWHERE);
}
