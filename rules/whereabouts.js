import { guestPoint, metersBetween } from './geo.js';
import { hasReached, isActive, isAtStop } from './statuses.js';
import { isHeldUp, readyAt, remainingStops, stageSince, stopsOf, takenAt } from './stops.js';

/** A pin and a fix can each be some way out, so only a courier further than this from a stop has left it. */
const LEFT_METERS = 250;
const AT_DOOR_METERS = 100;
/** A step tapped within this of its pin shows where the entrance really is. One tapped further off was a slip. */
const MISPLACED_PIN_METERS = 500;

const newest = (places) => places.filter(Boolean).sort((a, b) => b.at - a.at)[0];

function lastStepOf(order) {
  const { lat, lon } = stopsOf(order)[order.status === 'at_guest' ? 1 : 0].point;
  const isSlip = order.tapPlace && metersBetween(order.tapPlace, { lat, lon }) > MISPLACED_PIN_METERS;
  return { lat, lon, at: stageSince(order), order, isSlip, entrance: !isSlip && order.tapPlace };
}

/**
 * What the newest position and steps say of where the courier is, and where they are going. An order may have
 * a `tapPlace`, where its last step was tapped.
 *
 * | Field     | Holds                                                                      |
 * | --------- | -------------------------------------------------------------------------- |
 * | place     | The newest position or step, with its time. Undefined if there is neither. |
 * | origin    | Where the present ride began, if that is known                             |
 * | standing  | The next stop of the order at whose counter or door they stand             |
 * | left      | Orders at a stop that they have been to and left                           |
 * | setAside  | Orders at a door that they are far from, or where nobody answers           |
 * | untapped  | Orders that they have evidently picked up, though no step says so          |
 * | isAhead   | Whether a stop can be the next one, given the way that they are going      |
 */
export function findWhereabouts({ from, setOut, now, orders, rideMeters }) {
  const steps = orders
    .filter((order) => hasReached(order.status, 'at_venue'))
    .map(lastStepOf)
    .sort((a, b) => b.at - a.at);
  const origin = newest([steps[0], setOut]);
  const fix = from && { ...from, at: from.at ?? Math.max(now, origin?.at ?? now) };
  const place = newest([fix, origin]);
  // A coarse fix is good enough to start a ride from, but not to say which stop the courier is at.
  const sure = fix?.coarse ? origin : place;
  const away = (point) => (sure && point ? metersBetween(sure, point) : Infinity);

  const next = orders.filter((order) => isActive(order.status)).map((order) => remainingStops(order)[0]);
  const atDoor = (order) => away(guestPoint(order)) <= AT_DOOR_METERS;
  const doors = orders.filter((order) => order.status === 'picked_up' && atDoor(order));
  const isFarFrom = (step) =>
    Math.min(away(step), away(step.entrance)) > (doors.length > 0 ? AT_DOOR_METERS : LEFT_METERS);
  // Without `setOut`, a delivery may have been made since the orders' last step, so the heading is unknown.
  const isUnderWay = setOut !== undefined && origin && isFarFrom(origin);
  const isNearer = (point) => isUnderWay && rideMeters(sure, point) < rideMeters(origin, point);

  const arrivals = steps.filter(({ order }) => isAtStop(order.status));
  const left = arrivals.filter((step) => !step.isSlip && isFarFrom(step)).map(({ order }) => order);
  const setAside = arrivals
    .filter((step) => step.order.status === 'at_guest' && (isHeldUp(step.order) || isFarFrom(step)))
    .map(({ order }) => order);
  const open = next.filter(({ order }) => !setAside.includes(order));
  const isStillToDo = (order) => (stop) =>
    order.status === 'at_guest'
      ? stop.order === order
      : stop.kind === 'pickup' && stop.order.venue.id === order.venue.id;
  const standing = steps
    .filter((step) => (arrivals.includes(step) || step === origin) && !isFarFrom(step))
    .map(({ order }) => open.find(isStillToDo(order)))
    .find(Boolean);

  const approached = open.filter(({ point }) => isNearer(point));
  const untapped = left.filter(
    (order) =>
      order.status === 'at_venue' &&
      !isHeldUp(order) &&
      readyAt(order) <= now &&
      (atDoor(order) || (approached.length === 0 && isNearer(guestPoint(order)))),
  );

  function isAhead({ order, point }) {
    if (doors.length > 0) return doors.includes(order);
    // An order taken on the way is a reason to turn round.
    return approached.length === 0 || takenAt(order, now) > origin.at || isNearer(point);
  }
  return { place, origin, standing, left, setAside, untapped, isAhead };
}
