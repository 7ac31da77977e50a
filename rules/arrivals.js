import { metersBetween } from './geo.js';

// An arrival is what is known of an order at its counter or door, beyond its status:
//
//   place       where the arrival was tapped, or null. The entrance may be some way from the pin.
//   door        for an order at its guest, since a status never goes back:
//                 here       the courier is at the door
//                 left       they have moved on, and the door is no longer a stop
//                 returning  they have chosen to go back
//                 moved      the right door is still to be reached: dispatch has moved the pin, or the tap was early
//   reopenedAt  when the door last became a stop again, or null
//   isBagLeft   for an order at its counter, whether the courier has since made for another stop without it

/** A pin and a fix can each be some way out, so reaching a stop and leaving it have a margin between them. */
export const AT_STOP_METERS = 100;
export const LEFT_METERS = 250;
/** Most of LEFT_METERS, since no street leads straight to the pin. */
const EARLY_TAP_METERS = 200;

export const isComingBack = (arrival) => arrival?.door === 'returning' || arrival?.door === 'moved';

/** A smaller correction still means the same entrance. */
export const isPinMoved = (before, after) => metersBetween(before, after) > AT_STOP_METERS;

/** How far a position is from a stop: from its pin, or from where the arrival was tapped if that is nearer. */
export function metersFromStop(position, pin, arrival) {
  const fromPin = metersBetween(position, pin);
  return arrival?.place ? Math.min(fromPin, metersBetween(position, arrival.place)) : fromPin;
}

export const stillToReach = (now) => ({ place: null, door: 'moved', reopenedAt: now });

export function afterGoingBack(arrival, now) {
  return arrival.door === 'left' ? { ...arrival, door: 'returning', reopenedAt: now } : arrival;
}

/** A moved door hasn't been tried yet, so it stays a stop while the courier goes to another first. */
export function afterGoingElsewhere(arrival) {
  if (arrival.door === 'here' || arrival.door === 'returning') return { ...arrival, door: 'left' };
  const isCounter = arrival.door === null;
  return isCounter && !arrival.isBagLeft ? { ...arrival, isBagLeft: true } : arrival;
}

export function afterFix(arrival, pin, fix) {
  const meters = metersFromStop(fix, pin, arrival);
  if (isComingBack(arrival) && meters <= AT_STOP_METERS) return { ...arrival, door: 'here' };
  if (arrival.door !== 'here' || meters <= LEFT_METERS) return arrival;

  // One who rides on towards the pin has tapped early, and can't have left a door that they haven't seen.
  const metersGained = metersBetween(arrival.place ?? pin, pin) - metersBetween(fix, pin);
  return metersGained > EARLY_TAP_METERS ? stillToReach(fix.at) : { ...arrival, door: 'left' };
}

const HOLD_UPS = { at_venue: 'venue_delay', at_guest: 'guest_unreachable' };

/** Whether a report holds the order up at its stop. One about an earlier try at the door doesn't. */
export function isHeldUp({ status, reports = [] }, arrival) {
  const isCurrent = (report) => !arrival?.reopenedAt || Date.parse(report.createdAt) > arrival.reopenedAt;
  return reports.some((report) => report.reason === HOLD_UPS[status] && isCurrent(report));
}
