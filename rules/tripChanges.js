import { AT_STOP_METERS, isPinMoved, stillToReach } from './arrivals.js';
import { guestPoint, metersBetween, pointOf } from './geo.js';
import { hasReached, isAtStop } from './statuses.js';
import { isPickedUp, nextStopOf, stageSince } from './stops.js';

// What a take, a step, a cancellation, or a moved pin or ready time means for a course (course.js). They are
// found by comparing the orders with those last seen, so it doesn't matter how the news came, or how late.

/** A fix further than this from a tap's time doesn't say where the tap was made. */
const TAP_FIX_MS = 2 * 60_000;

const snapshotOf = (order) => ({
  status: order.status,
  readyAt: order.readyAt ?? null,
  counter: pointOf(order.venue),
  door: guestPoint(order),
});

export function hasTripChanged({ seen }, orders) {
  const isAsSeen = (order) => JSON.stringify(snapshotOf(order)) === JSON.stringify(seen[order.id]);
  return orders.length !== Object.keys(seen).length || !orders.every(isAsSeen);
}

const byId = (orders, valueOf) => Object.fromEntries(orders.map((order) => [order.id, valueOf(order)]));

/** The course with all that it remembers brought up to date, except for its next stop. */
export function noteChanges(course, trip) {
  const atStops = trip.orders.filter((order) => isAtStop(order.status));
  return {
    ...course,
    arrivals: byId(atStops, (order) => arrivalOf(order, course, trip)),
    formerDoors: byId(trip.orders, (order) => formerDoorsOf(order, course)),
    setOut: setOutOf(course, trip),
    seen: byId(trip.orders, snapshotOf),
  };
}

/** The order at whose stop the courier has just arrived, or else their earlier choice if it stands. */
export function choiceAfterChanges(course, trip) {
  const isNew = (order) => order.status !== course.seen[order.id]?.status;
  const arrived = trip.orders.filter(
    (order) => isAtStop(order.status) && isNew(order) && isNewestStep(order, trip),
  );
  return arrived.find(({ id }) => id === course.nextOrderId) ?? arrived[0] ?? standingChoice(course, trip);
}

function isNewestStep(order, { orders }) {
  return orders.every((other) => other.status === 'accepted' || stageSince(other) <= stageSince(order));
}

/** The order that the courier chose, unless its stop has since been done, cancelled or moved, or a step undone. */
function standingChoice({ nextOrderId, isChosen, seen }, { orders }) {
  const order = orders.find(({ id }) => id === nextOrderId);
  if (!isChosen || !order) return undefined;
  const snapshot = seen[order.id];
  const isDone = isPickedUp(order) && !isPickedUp(snapshot);
  const isUndone = !hasReached(order.status, snapshot.status);
  return isDone || isUndone || hasStopMoved(order, snapshot) ? undefined : order;
}

function hasStopMoved(order, snapshot) {
  return isPinMoved(isPickedUp(order) ? snapshot.door : snapshot.counter, nextStopOf(order).point);
}

/** Where the order's last step was tapped: by the step itself if it says, and else by a fix of about its time. */
function tapPlaceOf(order, { from, now }) {
  const step = order.events.at(-1);
  if (step.lat !== undefined) return step.lat === null ? null : pointOf(step);
  const isAboutThen = from && !from.coarse && Math.abs((from.at ?? now) - stageSince(order)) <= TAP_FIX_MS;
  return isAboutThen ? pointOf(from) : null;
}

function formerDoorsOf(order, { formerDoors, seen }) {
  const known = formerDoors[order.id] ?? [];
  const lastSeen = seen[order.id]?.door;
  return lastSeen && isPinMoved(lastSeen, guestPoint(order)) ? [...known, lastSeen] : known;
}

function arrivalOf(order, course, trip) {
  const snapshot = course.seen[order.id];
  const isAtDoor = order.status === 'at_guest';
  if (order.status === snapshot?.status) {
    return isAtDoor && hasStopMoved(order, snapshot) ? stillToReach(trip.now) : course.arrivals[order.id];
  }
  const place = tapPlaceOf(order, trip);
  if (!isAtDoor) return { place, door: null, reopenedAt: null };
  // A phone with no link hasn't heard of a correction, and confirms its arrival at the old address.
  const isTappedAt = (pin) => place !== null && metersBetween(place, pin) <= AT_STOP_METERS;
  const isWrongDoor = !isTappedAt(guestPoint(order)) && formerDoorsOf(order, course).some(isTappedAt);
  return isWrongDoor ? stillToReach(trip.now) : { place, door: 'here', reopenedAt: null };
}

function setOutOf({ arrivals, seen, setOut }, { orders, from, now }) {
  const isNewTrip = Object.keys(seen).length === 0;
  if (isNewTrip) {
    const isAtStart = from && !from.coarse && orders.every(({ status }) => status === 'accepted');
    return isAtStart ? { ...pointOf(from), at: from.at ?? now } : null;
  }
  // They set out from the door at which they stood, if its order has ended or its pin has gone elsewhere.
  for (const [orderId, { door }] of Object.entries(arrivals)) {
    const order = orders.find(({ id }) => id === orderId);
    const isGone = !order || hasStopMoved(order, seen[orderId]);
    if (door === 'here' && isGone) return { ...(arrivals[orderId].place ?? seen[orderId].door), at: now };
  }
  return setOut;
}
