import { AT_STOP_METERS, isHeldUp, LEFT_METERS, metersFromStop } from './arrivals.js';
import { guestPoint, metersBetween } from './geo.js';
import { hasReached, isActive } from './statuses.js';
import { isPickedUp, readyAt, stageSince } from './stops.js';

/** The first wins a tie. */
const newest = (places) => places.filter(Boolean).sort((a, b) => b.at - a.at)[0];

/** Where and when the order's last step was made. A door that was reopened no longer says where that was. */
function lastStepOf(order, arrival) {
  if (!hasReached(order.status, 'at_venue') || arrival?.reopenedAt) return null;
  const { lat, lon } = order.status === 'at_guest' ? guestPoint(order) : order.venue;
  return { lat, lon, at: stageSince(order), order };
}

/**
 * Where the rest of a trip starts. Each field is `{lat, lon, at}`, or undefined if nothing says.
 *
 * - `lastStop` is where the present ride began. It has an `order` if a step of one in hand was made there.
 * - `place` is the position, unless the last stop is newer.
 * - `surePlace` leaves out a coarse position, which can start a ride but can't tell one stop from another.
 */
export function findStart({ orders, arrivals, from, setOut, now }) {
  const steps = orders.map((order) => lastStepOf(order, arrivals[order.id]));
  const lastStop = newest([...steps, setOut]);
  const position = from && { ...from, at: from.at ?? Math.max(now, lastStop?.at ?? now) };
  const place = newest([position, lastStop]);
  return { lastStop, place, surePlace: place?.coarse ? lastStop : place };
}

function metersFromCounter(order, { start, arrivals }) {
  return start.surePlace ? metersFromStop(start.surePlace, order.venue, arrivals[order.id]) : Infinity;
}

/** The order whose step was the courier's last, if that was made at this order's counter. */
export function lastServedAtCounter(order, { start }) {
  const served = start.lastStop?.order;
  return served && served.status !== 'at_guest' && served.venue.id === order.venue.id ? served : null;
}

/** Whether the courier has confirmed an arrival at the order's next stop, and is still there. */
export function standsAt(order, trip) {
  if (order.status === 'at_guest') return (trip.arrivals[order.id]?.door ?? 'here') === 'here';
  if (isPickedUp(order) || !isActive(order.status)) return false;
  const hasArrived = order.status === 'at_venue' || lastServedAtCounter(order, trip) !== null;
  return hasArrived && metersFromCounter(order, trip) <= LEFT_METERS;
}

/** The orders that it would be senseless to ride away from. A plan that is free to choose starts with one. */
export function ordersAtHand(trip) {
  const { orders, start, now } = trip;
  const atDoor = orders.filter((order) => order.status === 'at_guest' && standsAt(order, trip));
  if (atDoor.length > 0 || !start.surePlace) return atDoor;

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

/** Whether the courier has left the counter for this order's guest, so that only its "Picked up" is owed. */
export function owesPickupTap(order, trip) {
  if (order.status !== 'at_venue' || !lastServedAtCounter(order, trip) || standsAt(order, trip)) return false;
  const arrival = trip.arrivals[order.id];
  if (arrival?.isBagLeft || readyAt(order) > trip.now || isHeldUp(order)) return false;
  const door = guestPoint(order);
  return metersBetween(trip.start.surePlace, door) < metersBetween(arrival?.place ?? order.venue, door);
}
