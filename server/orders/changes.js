import { lockRow, orNotFound } from '../db/rows.js';
import { logEvent } from './log.js';
import { venuePoint } from './views.js';

export const lockOrder = async ({ db }, orderId) => orNotFound(await lockRow(db, 'orders', orderId), 'order');

/** Every change to what an order shows goes through here, which raises its version and logs `event`. */
export async function reviseOrder(tx, order, changes, event = { type: 'status' }) {
  const columns = {
    ...changes,
    version: order.version + 1,
    ...(changes.status && { statusChangedAt: tx.now }),
  };
  await tx.write(tx.db.updateTable('orders').set(columns).where('id', '=', order.id));
  const revised = { ...order, ...columns };
  await logEvent(tx, revised, event);
  return revised;
}

/** Tells the couriers around the venue that an offer has gone. Its new owner isn't told, nor those near `movedTo`. */
export const withdrawOffer = ({ emit }, order, reason, movedTo) =>
  emit({
    type: 'offerWithdrawn',
    orderId: order.id,
    version: order.version,
    reason,
    venue: venuePoint(order),
    movedTo,
    ownerId: order.courierId,
  });

/** Stores a step with its outcome, against the version of the order that it left, and returns the row. */
export async function recordEvent({ db, now, locate, write }, order, { position, pickupCheck, ...step }) {
  const place = position && order.guestErasedAt === null ? locate(position) : null;
  const event = {
    clamped: 0,
    byDispatch: 0,
    ...step,
    orderId: order.id,
    orderVersion: order.version,
    receivedAt: now,
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    pickupCheckJson: step.status === 'picked_up' && pickupCheck ? JSON.stringify(pickupCheck) : null,
  };
  await write(db.insertInto('statusEvents').values(event));
  return event;
}
