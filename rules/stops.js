import { guestPoint, metersBetween } from './geo.js';
import { hasReached } from './statuses.js';

const SAME_DOOR_METERS = 30;

/** A pin and a fix can each be some way out, so reaching a stop and leaving it have a margin between them. */
export const AT_STOP_METERS = 100;
export const LEFT_METERS = 250;

export const pickupStop = (order) => ({
  order,
  kind: 'pickup',
  point: order.venue,
  name: order.venue.name,
  address: order.venue.address,
});

export const handoverStop = (order) => ({
  order,
  kind: 'handover',
  point: guestPoint(order),
  name: order.guestLabel,
  address: order.guestAddress,
});

export const isPickedUp = (order) => hasReached(order.status, 'picked_up');

export const stopsOf = (order) => [pickupStop(order), handoverStop(order)];

/** The stops that an order still needs, in the order that they must be made. */
export const remainingStops = (order) => (isPickedUp(order) ? [handoverStop(order)] : stopsOf(order));

export const nextStopOf = (order) => (isPickedUp(order) ? handoverStop(order) : pickupStop(order));

/** A smaller correction still means the same entrance. */
export const isPinMoved = (before, after) => metersBetween(before, after) > AT_STOP_METERS;

/** How far a position is from the order's next stop: from its pin, or from where the arrival was tapped. */
export function metersFromStop(position, order) {
  const fromPin = metersBetween(position, nextStopOf(order).point);
  return order.arrivalPlace ? Math.min(fromPin, metersBetween(position, order.arrivalPlace)) : fromPin;
}

/** Whether the courier has confirmed an arrival at the order's next stop, and not said that they have left. */
export const hasArrived = (order) => order.status === 'at_venue' || order.door === 'here';

export const shareDoor = (a, b) =>
  a.guestAddress === b.guestAddress && metersBetween(guestPoint(a), guestPoint(b)) <= SAME_DOOR_METERS;

/** Whether two orders need the courier at the same counter, or at the same door. */
export function shareNextStop(a, b) {
  if (isPickedUp(a) !== isPickedUp(b)) return false;
  return isPickedUp(a) ? shareDoor(a, b) : a.venue.id === b.venue.id;
}

/** When the order entered its present stage. */
export const stageSince = (order) => Date.parse(order.events.at(-1).at);

/** When the courier's present stay at the order's counter or door began. */
export const arrivedAt = (order) => (order.triedAt ? Date.parse(order.triedAt) : stageSince(order));

/** An order not yet taken gets the deadline that it would have if it were taken now. */
export const dueAt = (order, now) =>
  order.deadlineAt ? Date.parse(order.deadlineAt) : now + order.allowanceMinutes * 60_000;

export const takenAt = (order, now) => (order.acceptedAt ? Math.min(Date.parse(order.acceptedAt), now) : now);

export const readyAt = (order) => (order.readyAt ? Date.parse(order.readyAt) : -Infinity);

const CONFIRM_AHEAD_MS = 60 * 60_000;

/** Confirming an assignment starts its timer, so it can't be done long before the order is ready. */
export const confirmableAt = (order) => readyAt(order) - CONFIRM_AHEAD_MS;

export const promisedAt = (order) => (order.promisedAt ? Date.parse(order.promisedAt) : Infinity);
