import { randomUUID } from 'node:crypto';
import { conflict } from '../common/index.js';
import { lockCourier, notActive } from '../couriers/couriers.js';
import { hasActiveOrder } from '../couriers/ordersInHand.js';
import { forgetPositionOffDuty } from '../couriers/position.js';
import {
  currentPresenceOf,
  MAX_PRESENCE_MS,
  openPresenceOf,
  toPresenceSession,
} from '../couriers/presencePeriods.js';
import { findRow, selectWhere, updateRow } from '../db/rows.js';
import { storeNews } from '../orders/phoneNews.js';

const NO_PRESENCE = { presenceId: null, presenceStartedAt: null, dutySignedOutAt: null };

/** Closes the locked courier's session, if there is one, at the time `at`. */
export async function closePresence(tx, courier, at = tx.now) {
  const current = currentPresenceOf(courier, at);
  if (!current) return;
  const closed = { ...current, endedAt: current.endedAt ?? Math.max(at, current.startedAt) };
  await tx.db.insertInto('presenceSessions').values(closed).execute();
  const absent = await updateRow(tx.db, 'couriers', courier.id, NO_PRESENCE);
  await forgetPositionOffDuty(tx, absent);
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
}

async function openPresence(tx, courier) {
  await closePresence(tx, courier);
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
  const opened = { presenceId: randomUUID(), presenceStartedAt: tx.now, presenceRenewedAt: null };
  return updateRow(tx.db, 'couriers', courier.id, opened);
}

export const startPresence = (service, session, position) =>
  service.transactFor(session.courierId, async (tx) => {
    const courier = await lockCourier(tx, session.courierId);
    // Dispatch may have deactivated the courier since their token was checked.
    if (!courier.active) throw notActive();
    const present = openPresenceOf(courier, tx.now)
      ? await updateRow(tx.db, 'couriers', courier.id, { presenceRenewedAt: tx.now })
      : await openPresence(tx, courier);
    await storeNews(tx, present, session, { isTap: true, position });
    return toPresenceSession(openPresenceOf(present, tx.now), tx.now);
  });

const lastClosedPresence = (db, courierId) =>
  selectWhere(db, 'presenceSessions', { courierId }).orderBy('startedAt', 'desc').limit(1).executeTakeFirst();

/** The courier's newest session, open or closed, or null if there has never been one. */
export async function describeLastPresence({ db, now }, courierId) {
  const courier = await findRow(db, 'couriers', courierId);
  const presence = currentPresenceOf(courier, now) ?? (await lastClosedPresence(db, courierId));
  return presence ? toPresenceSession(presence, now) : null;
}

/** A repeat gives the last session again. */
export const stopPresence = (service, courierId) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    if (openPresenceOf(courier, tx.now) && (await hasActiveOrder(tx.db, courierId))) {
      throw conflict('active_orders');
    }
    await closePresence(tx, courier);
    return describeLastPresence(tx, courierId);
  });

export async function closeOverlongPresence(service) {
  const overlong = await service.db
    .selectFrom('couriers')
    .select('id')
    .where('presenceStartedAt', '<=', service.clock.now() - MAX_PRESENCE_MS)
    .limit(500)
    .execute();
  for (const { id } of overlong) {
    await service.transactFor(id, async (tx) => {
      const courier = await lockCourier(tx, id);
      if (!openPresenceOf(courier, tx.now)) await closePresence(tx, courier);
    });
  }
}
