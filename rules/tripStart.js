import { doorOf, isHeldUp } from './doors.js';
import { guestPoint, metersBetween, pointOf } from './geo.js';
import { hasReached, isActive } from './statuses.js';
import {
  arrivedAt,
  AT_STOP_METERS,
  isPickedUp,
  LEFT_METERS,
  metersFromStop,
  readyAt,
  shareDoor,
  stageSince,
} from './stops.js';

/** The first wins a tie. */
const newest = (places) => places.filter(Boolean).sort((a, b) => b.at - a.at)[0];

/** Where and when the courier was last at one of the order's stops. Nothing says where a wrong door was. */
function lastStepOf(order) {
  if (!hasReached(order.status, 'at_venue')) return null;
  if (order.status !== 'at_guest') return { ...pointOf(order.venue), at: stageSince(order), order };
  if (!order.triedAt) return { ...pointOf(order.venue), at: Date.parse(order.events.at(-2).at), order };
  const at = Date.parse(order.door === 'left' ? order.doorAt : order.triedAt);
  return { ...guestPoint(order), at, order };
}

/**
 * Where the rest of a trip starts. Each field is `{lat, lon, at}`, or undefined if nothing says.
 *
 * - `lastStop` is where the present ride began. It has an `order` if a step of one in hand was made there.
 * - `place` is the position, unless the last stop is newer.
 * - `surePlace` leaves out a coarse position, which can start a ride but can't tell one stop from another.
 */
export function findStart({ orders, from, setOut, now }) {
  const steps = orders.map(lastStepOf);
  const lastStop = newest([...steps, setOut]);
  const position = from && { ...from, at: from.at ?? Math.max(now, lastStop?.at ?? now) };
  const place = newest([position, lastStop]);
  return { lastStop, place, surePlace: place?.coarse ? lastStop : place };
}

function metersFromCounter(order, { start }) {
  return start.surePlace ? metersFromStop(start.surePlace, order) : Infinity;
}

/** The order whose step was the courier's last, if that was made at this order's counter. */
export function lastServedAtCounter(order, { start }) {
  const served = start.lastStop?.order;
  return served && served.status !== 'at_guest' && served.venue.id === order.venue.id ? served : null;
}

/** Whether the courier has confirmed an arrival at the order's next stop, and is still there. */
export function standsAt(order, trip) {
  if (order.status === 'at_guest') return doorOf(order, trip.from) === 'here';
  if (isPickedUp(order) || !isActive(order.status)) return false;
  const hasArrived = order.status === 'at_venue' || lastServedAtCounter(order, trip) !== null;
  return hasArrived && metersFromCounter(order, trip) <= LEFT_METERS;
}

/** The orders that it would be senseless to ride away from. A plan that is free to choose starts with one. */
export function ordersAtHand(trip) {
  const { orders, start, now } = trip;
  const atDoors = orders.filter((order) => order.status === 'at_guest' && standsAt(order, trip));
  const [latest] = atDoors.sort((a, b) => arrivedAt(b) - arrivedAt(a));
  if (latest) return atDoors.filter((order) => shareDoor(order, latest));
  if (!start.surePlace) return [];

  const atCounter = orders.filter((order) => {
    const served = lastServedAtCounter(order, trip);
    if (!served || !standsAt(order, trip)) return false;
    // Once one bag is collected, another that isn't ready may be worth coming back for.
    return served.status === 'at_venue' || readyAt(order) <= now;
  });
  const nearDoor = orders.filter(
    (order) =>
      order.status === 'picked_up' && metersBetween(start.surePlace, guestPoint(order)) <= AT_STOP_METERS,
  );
  const isNearCounter = atCounter.some((order) => metersFromCounter(order, trip) <= AT_STOP_METERS);
  return isNearCounter || nearDoor.length === 0 ? atCounter : nearDoor;
}

/** Whether the courier has been at the order's counter, and went on from there without its bag. */
export function isBagLeft(order, trip) {
  if (order.status !== 'at_venue') return false;
  const served = lastServedAtCounter(order, trip);
  return !served || (served.status === 'picked_up' && readyAt(order) > stageSince(served));
}

/** Whether the courier has left the counter for this order's guest, so that only its "Picked up" is owed. */
export function owesPickupTap(order, trip) {
  if (order.status !== 'at_venue' || isBagLeft(order, trip) || standsAt(order, trip)) return false;
  if (readyAt(order) > trip.now || isHeldUp(order)) return false;
  const door = guestPoint(order);
  return metersBetween(trip.start.surePlace, door) < metersBetween(order.arrivalPlace ?? order.venue, door);
}
