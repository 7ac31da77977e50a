import { doorOf } from './doors.js';
import { metersBetween, pointOf } from './geo.js';
import { AT_STOP_METERS, metersFromStop, nextStopOf, readyAt, shareNextStop } from './stops.js';

// A courier who stands at another stop than the next is lent that stop's button. The course stays as it is, and
// the server hears nothing until they tap.

const NEARBY_METERS = 60;
/** More than a fix wanders. */
const CLEARLY_NEARER_METERS = 40;
/** Less than even a slow rider covers while they would have to stand. */
const STANDING_METERS = 20;
const STANDING_MS = 10_000;

const metersTo = (order, position) => metersBetween(position, nextStopOf(order).point);

function hasWork(order, { from, now }) {
  if (nextStopOf(order).kind === 'pickup') return readyAt(order) <= now;
  return doorOf(order, from) !== 'left';
}

/** The course, less the place of its choice once the courier has been away from there. */
export function afterRiding(course, { from }) {
  if (!course.chosenFrom || !from || from.coarse) return course;
  return metersBetween(from, course.chosenFrom) > AT_STOP_METERS ? { ...course, chosenFrom: null } : course;
}

/**
 * The other stop at which the courier is, as `{orderId, kind, place, since, isLent}`, or null. `before` is the last
 * answer. `place` and `since` say where and for how long they have stood still.
 */
export function findNearbyStop(before, course, trip) {
  const { orders, from } = trip;
  const next = orders.find(({ id }) => id === course.nextOrderId);
  if (!next || !from) return null;
  const isPassedOver = (order) => course.chosenFrom && metersTo(order, course.chosenFrom) <= AT_STOP_METERS;
  const others = orders.filter(
    (order) => !shareNextStop(order, next) && hasWork(order, trip) && !isPassedOver(order),
  );
  const lent = before?.isLent && others.find(({ id }) => id === before.orderId);
  if (from.coarse) return lent && nextStopOf(lent).kind === before.kind ? before : null;

  const metersNearer = (order) => metersFromStop(from, next) - metersTo(order, from);
  const isKept =
    lent && metersTo(lent, from) <= AT_STOP_METERS && metersNearer(lent) > -CLEARLY_NEARER_METERS;
  if (isKept) return before;

  const [nearest] = others
    .filter((order) => metersTo(order, from) <= NEARBY_METERS && metersNearer(order) >= CLEARLY_NEARER_METERS)
    .sort((a, b) => metersTo(a, from) - metersTo(b, from));
  if (!nearest) return null;
  const hasStood = before?.orderId === nearest.id && metersBetween(before.place, from) <= STANDING_METERS;
  const { place, since } = hasStood ? before : { place: pointOf(from), since: from.at };
  const isLent = !course.isChosen || from.at - since >= STANDING_MS;
  return { orderId: nearest.id, kind: nextStopOf(nearest).kind, place, since, isLent };
}
