import { guestPoint, hasReached, isOver, metersBetween } from '../../rules/index.js';
import { DAY } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { forgetPositionNear } from '../couriers/position.js';
import { findRow, orNotFound, updateRow } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readEvents } from '../orders/queries.js';
import { GUEST_FIELDS, NO_GUEST } from '../orders/views.js';
import { eraseComments } from '../reports/eraseComments.js';
import { ERASED_HASH } from './digests.js';
import { lookUpOrder } from './lookUp.js';
import { refusal } from './refusals.js';

/** A position this near a door gives it away. */
const DOOR_METERS = 100;

/** Four of the guest's columns can't be null. */
const BLANK_GUEST = { ...NO_GUEST, guestLabel: '', guestAddress: '', guestLat: 0, guestLon: 0 };
const NO_DIGESTS = { publishedHash: ERASED_HASH, reissueHash: null };
const NO_POSITION = { lat: null, lon: null };

/** The pin, and wherever the courier tapped the door's steps, since a pin can be wrong. */
async function readDoorPlaces(db, order) {
  const steps = await readEvents(db, [order]);
  const atDoor = steps.filter((step) => step.lat !== null && hasReached(step.status, 'at_guest'));
  return [guestPoint(order), ...atDoor];
}

/** The holder's steps on the orders that they carried with this one, or took in the day after it. */
const readStepsAround = (db, order) =>
  db
    .selectFrom('orders')
    .innerJoin('statusEvents as step', 'step.orderId', 'orders.id')
    .select(['step.id', 'step.lat', 'step.lon'])
    .where('orders.courierId', '=', order.courierId)
    .where('orders.acceptedAt', '<=', order.endedAt + DAY)
    .where((eb) => eb('orders.endedAt', 'is', null).or('orders.endedAt', '>=', order.acceptedAt))
    .where('step.lat', 'is not', null)
    .execute();

/** A courier at the door may also have taken another order there, or not have moved since. */
async function erasePositions(tx, order) {
  const { db } = tx;
  const doors = await readDoorPlaces(db, order);
  const isAtDoor = (place) => doors.some((door) => metersBetween(door, place) <= DOOR_METERS);

  await db.updateTable('statusEvents').set(NO_POSITION).where('orderId', '=', order.id).execute();
  for (const step of await readStepsAround(db, order)) {
    if (isAtDoor(step)) await updateRow(db, 'statusEvents', step.id, NO_POSITION);
  }
  for (const door of doors) await forgetPositionNear(tx, order.courierId, door);
}

/** The length of the ride would confirm a guess at the door. */
const eraseRide = (db, order) =>
  db
    .updateTable('deliveryTimes')
    .set({ rideMeters: null, rideMs: null })
    .where('orderId', '=', order.id)
    .execute();

async function eraseFromOrder(tx, { id, courierId }) {
  if (courierId) await lockCourier(tx, courierId);
  const order = await lockOrder(tx, id);
  if (order.guestErasedAt !== null) return order;

  if (order.acceptedAt !== null) await erasePositions(tx, order);
  await eraseRide(tx.db, order);
  await eraseComments(tx.db, order);
  const changes = { ...BLANK_GUEST, ...NO_DIGESTS, guestErasedAt: tx.now };
  return reviseOrder(tx, order, changes, { type: 'changed', fields: GUEST_FIELDS });
}

/** A live order still needs its guest, but not the digests that it has from the orders that it replaced. */
const eraseDigests = (tx, order) => updateRow(tx.db, 'orders', order.id, NO_DIGESTS);

async function findFirstIssue(db, order) {
  let first = order;
  while (first.replaces) first = await findRow(db, 'orders', first.replaces);
  return first;
}

/**
 * Erases the guest from an order that is over, and from its earlier and later issues that are. Each has its own
 * holder to lock, and so its own transaction. A repeat finishes whatever a failure left.
 */
export async function eraseGuest(service, orderId) {
  const named = orNotFound(await findRow(service.db, 'orders', orderId), 'order');
  if (!isOver(named.status)) throw await refusal(service, named, 'wrong_step', "The order isn't over yet");

  let order = await findFirstIssue(service.db, named);
  while (order) {
    const erase = isOver(order.status) ? eraseFromOrder : eraseDigests;
    // It may have been reissued since it was read.
    const { replacedBy } = await service.transactFor(order.courierId, (tx) => erase(tx, order));
    order = replacedBy && (await findRow(service.db, 'orders', replacedBy));
  }
  await service.flushErased();
  return lookUpOrder(service, orderId);
}
