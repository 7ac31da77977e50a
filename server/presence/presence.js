import { randomUUID } from 'node:crypto';
import { conflict } from '../common/index.js';
import { forgetPositionOffDuty, lockCourier, moveCourier, notActive } from '../couriers/couriers.js';
import {
  currentPresenceOf,
  MAX_PRESENCE_MS,
  openPresenceOf,
  toPresenceSession,
} from '../couriers/presencePeriods.js';
import { selectWhere, updateRow } from '../db/rows.js';
import { countActiveOrders } from '../orders/queries.js';

/** Closes the locked courier's session, if there is one, at the time `at`, and returns it. */
export async function closePresence(tx, courier, at = tx.now) {
  const current = currentPresenceOf(courier, at);
  if (!current) return null;
  const closed = { ...current, endedAt: current.endedAt ?? Math.max(at, current.startedAt) };
  await tx.db.insertInto('presenceSessions').values(closed).execute();
  await updateRow(tx.db, 'couriers', courier.id, { presenceId: null, presenceStartedAt: null });
  await forgetPositionOffDuty(tx, courier.id);
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
  return closed;
}

async function openPresence(tx, courier) {
  await closePresence(tx, courier);
  // The last duty may have ended with an order, and where that was says nothing about today.
  await forgetPositionOffDuty(tx, courier.id);
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
  const opened = { presenceId: randomUUID(), presenceStartedAt: tx.now, presenceRenewedAt: null };
  return updateRow(tx.db, 'couriers', courier.id, opened);
}

export const startPresence = (service, courierId, position) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    // Dispatch may have deactivated the courier since their token was checked.
    if (!courier.active) throw notActive();
    const present = openPresenceOf(courier, tx.now)
      ? await updateRow(tx.db, 'couriers', courierId, { presenceRenewedAt: tx.now })
      : await openPresence(tx, courier);
    if (position) await moveCourier(tx, courierId, position);
    return toPresenceSession(openPresenceOf(present, tx.now), tx.now);
  });

const lastClosedPresence = (db, courierId) =>
  selectWhere(db, 'presenceSessions', { courierId }).orderBy('startedAt', 'desc').limit(1).executeTakeFirst();

/** A repeat gives the last session again, and null if there has never been one. */
export const stopPresence = (service, courierId) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    if (openPresenceOf(courier, tx.now) && (await countActiveOrders(tx.db, courierId)) > 0) {
      throw conflict('active_orders');
    }
    const session = (await closePresence(tx, courier)) ?? (await lastClosedPresence(tx.db, courierId));
    return session ? toPresenceSession(session, tx.now) : null;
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
