import { randomUUID } from 'node:crypto';
import { conflict } from '../common/index.js';
import { lockCourier, notActive } from '../couriers/couriers.js';
import { hasActiveOrder } from '../couriers/ordersInHand.js';
import { forgetPositionOffDuty } from '../couriers/position.js';
import {
  currentPresenceOf,
  findLastPresence,
  MAX_PRESENCE_MS,
  openPresenceOf,
  toPresenceSession,
} from '../couriers/presencePeriods.js';
import { findRow, updateRow } from '../db/rows.js';
import { storeNews } from '../orders/phoneNews.js';

const NO_PRESENCE = { presenceId: null, presenceStartedAt: null };

/** Closes the locked courier's session, if there is one: now and `endedBy` this, unless the limit came first. */
export async function closePresence(tx, courier, endedBy) {
  const current = currentPresenceOf(courier, tx.now);
  if (!current) return;
  const isOpen = current.endedAt === null;
  const closed = isOpen ? { ...current, endedAt: Math.max(tx.now, current.startedAt), endedBy } : current;
  await tx.db.insertInto('presenceSessions').values(closed).execute();
  const absent = await updateRow(tx.db, 'couriers', courier.id, NO_PRESENCE);
  await forgetPositionOffDuty(tx, absent);
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
}

async function openPresence(tx, courier) {
  await closePresence(tx, courier, 'limit');
  tx.emit({ type: 'presenceChanged', courierId: courier.id });
  return updateRow(tx.db, 'couriers', courier.id, { presenceId: randomUUID(), presenceStartedAt: tx.now });
}

export const startPresence = (service, session, position) =>
  service.transactFor(session.courierId, async (tx) => {
    const courier = await lockCourier(tx, session.courierId);
    // Dispatch may have deactivated the courier since their token was checked.
    if (!courier.active) throw notActive();
    const present = openPresenceOf(courier, tx.now) ? courier : await openPresence(tx, courier);
    await storeNews(tx, present, session, { isTap: true, position });
    return toPresenceSession(openPresenceOf(present, tx.now), tx.now);
  });

export async function describeLastPresence({ db, now }, courierId) {
  const presence = await findLastPresence(db, await findRow(db, 'couriers', courierId), now);
  return presence ? toPresenceSession(presence, now) : null;
}

/** A repeat gives the last session again. */
export const stopPresence = (service, courierId) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    if (openPresenceOf(courier, tx.now) && (await hasActiveOrder(tx.db, courierId))) {
      throw conflict('active_orders');
    }
    await closePresence(tx, courier, 'courier');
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
      if (!openPresenceOf(courier, tx.now)) await closePresence(tx, courier, 'limit');
    });
  }
}
