import { lockRow, orNotFound } from '../db/rows.js';
import { venuePoint } from './views.js';

export const lockOrder = async ({ db }, orderId) => orNotFound(await lockRow(db, 'orders', orderId), 'order');

/** Every change to what an order shows goes through here, and so raises its version. The order is locked. */
export async function reviseOrder({ db, now, emit }, order, changes = {}) {
  const columns = { ...changes, version: order.version + 1, ...(changes.status && { statusChangedAt: now }) };
  await db.updateTable('orders').set(columns).where('id', '=', order.id).execute();
  const revised = { ...order, ...columns };
  emit({ type: 'orderChanged', orderId: order.id, courierId: revised.courierId });
  return revised;
}

/** Tells the couriers around the venue that an offer has gone. Its new owner isn't told. */
export const withdrawOffer = ({ emit }, order, reason) =>
  emit({
    type: 'offerWithdrawn',
    orderId: order.id,
    version: order.version,
    reason,
    venue: venuePoint(order),
    ownerId: order.courierId,
  });

/** Stores a step with its outcome, against the version of the order that it left, and returns the row. */
export async function recordEvent({ db, now, locate }, order, { position, pickupCheck, ...step }) {
  const place = position && locate(position);
  const event = {
    ...step,
    orderId: order.id,
    orderVersion: order.version,
    receivedAt: now,
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    pickupCheckJson: step.status === 'picked_up' && pickupCheck ? JSON.stringify(pickupCheck) : null,
  };
  await db.insertInto('statusEvents').values(event).execute();
  return event;
}
