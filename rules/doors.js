import { guestPoint, metersBetween } from './geo.js';
import { isOver } from './statuses.js';
import { isPinMoved, LEFT_METERS, metersFromStop, shareNextStop } from './stops.js';

// A status never goes back, so an order at its guest also says how things stand at its door:
//
//   door          here       "Arrived at guest", which begins a try
//                 left       the courier has chosen another stop, or arrived at one. It is no longer a stop.
//                 returning  they have tapped "Go back", or the right door is still to be reached
//   doorAt        when that last changed
//   triedAt       when the latest try at the right door began, or null if there has been none
//   firstTriedAt  when the first did, which is what a promise is about

export const DOOR_STATES = ['here', 'left', 'returning'];

/** A courier may phone from the street, and report, before they confirm the arrival. */
const REPORT_LEAD_MS = 2 * 60_000;

const stillToReach = (at) => ({ door: 'returning', doorAt: at, triedAt: null, firstTriedAt: null });

/** A tap changes no status, so to an order in `status` it is like a step to a stage that has been reached. */
export const judgeDoorTap = (status) => (status === 'at_guest' || isOver(status) ? 'reached' : 'wrong_step');

/**
 * The fields that a tap changes, or null. `pin` is the guest's pin as the phone showed it, which may be from before
 * a correction. The times may be numbers or ISO texts, since both compare alike.
 */
export function afterDoorTap(order, { door, at, pin }) {
  if (order.doorAt && at < order.doorAt) return null;
  const isWrongDoor = Boolean(pin) && isPinMoved(pin, guestPoint(order));
  if (door !== 'here') return isWrongDoor ? null : { door, doorAt: at };
  if (isWrongDoor) return stillToReach(at);
  return { door, doorAt: at, triedAt: at, firstTriedAt: order.firstTriedAt ?? at };
}

/** The fields that change when dispatch's correction shows that the earlier tries were at a wrong door, or null. */
export function afterCorrection(order, corrected, at) {
  if (order.status !== 'at_guest') return null;
  const isChanged = ['guestAddress', 'guestLat', 'guestLon'].some(
    (field) => order[field] !== corrected[field],
  );
  const isMoved = isPinMoved(guestPoint(order), guestPoint(corrected));
  return isMoved || (isChanged && order.door === 'left') ? stillToReach(at) : null;
}

/** The door as it reads for a courier at `from`: one who has plainly ridden off has left it, tap or no tap. */
export function doorOf(order, from) {
  if (order.door !== 'here' || !from || from.coarse || from.at <= Date.parse(order.triedAt))
    return order.door;
  const pin = guestPoint(order);
  const isAway = metersFromStop(from, order) > LEFT_METERS;
  // One who has tapped early is riding towards the pin.
  const isFurther = metersBetween(from, pin) > metersBetween(order.arrivalPlace ?? pin, pin);
  return isAway && isFurther ? 'left' : 'here';
}

/** What choosing the `target` order's stop, or arriving at it, says of the doors: `{order, door}` for each tap. */
export function doorTapsFor(target, { orders, from }, { isArrival }) {
  function tapOn(order) {
    // A door that hasn't been tried can't be left.
    if (!shareNextStop(order, target)) return order.triedAt && order.door !== 'left' ? 'left' : null;
    const door = doorOf(order, from);
    if (isArrival) return door === 'here' ? null : 'here';
    return door === 'left' ? 'returning' : null;
  }
  return orders
    .filter(({ status }) => status === 'at_guest')
    .map((order) => ({ order, door: tapOn(order) }))
    .filter(({ door }) => door !== null);
}

/** Whether a report holds the order up at its stop. At a door it must belong to the latest try. */
export function isHeldUp({ status, triedAt, reports = [] }) {
  if (status === 'at_venue') return reports.some(({ reason }) => reason === 'venue_delay');
  if (status !== 'at_guest' || !triedAt) return false;
  const since = Date.parse(triedAt) - REPORT_LEAD_MS;
  return reports.some(
    ({ reason, updatedAt }) => reason === 'guest_unreachable' && Date.parse(updatedAt) >= since,
  );
}
