import { pointOf } from './geo.js';
import { hasArrived, isPinMoved, nextStopOf, shareNextStop } from './stops.js';
import { planTrip } from './trip.js';
import { findStart } from './tripStart.js';

// The phone decides a trip's next stop, and only two things change it:
//
//   chooseNext  the courier chooses a stop, or confirms an arrival at one;
//   steer       the trip changes, and the plan chooses, unless the courier's choice still stands.
//
// Riding changes nothing. A position can only lend the button to a stop for a while (nearbyStop.js).

/** A course is the next stop, with what must be remembered to keep it. It is plain JSON. */
export const NO_COURSE = {
  /** The order whose stop is next. Null if there is none, as when the only door has been left. */
  nextOrderId: null,
  /** That stop, as `{kind, lat, lon, hasArrived}`. */
  nextStop: null,
  /** Whether the courier chose that stop, rather than the plan. */
  isChosen: false,
  /** Where they stood when they chose it, until they have been away from there. */
  chosenFrom: null,
  /** Where and when the trip began, or the courier last left a door that no order in hand shows. */
  setOut: null,
  /** The trip for which the stop was decided. */
  basis: '',
};

/** It differs after a take, a step, a door's tap, an Undo, a cancellation, or a moved pin or ready time. */
function basisOf(orders) {
  const describe = ({ id, status, door, readyAt, venue, guestLat, guestLon }) =>
    [id, status, door, readyAt, venue.lat, venue.lon, guestLat, guestLon].join();
  return orders.map(describe).sort().join(' ');
}

/**
 * The course after whatever has happened to `trip`, which is `{orders, from, now, pace}` as for planTrip, with
 * the active orders. If nothing has, it is the same object.
 */
export function steer(course, trip) {
  if (trip.orders.length === 0) return NO_COURSE;
  if (basisOf(trip.orders) === course.basis) return course;
  const unfinished = unfinishedOrder(course, trip);
  const setOut = unfinished ? course.setOut : setOutAfter(course, trip);
  const choiceStands = course.isChosen && unfinished && unfinished.door !== 'left';
  return headFor({ ...course, setOut }, trip, choiceStands ? unfinished : null);
}

/** The course once the courier has chosen the order's stop. `trip` has the door taps that go with that. */
export function chooseNext(course, orderId, trip) {
  const chosen = trip.orders.find(({ id }) => id === orderId);
  if (!chosen) return steer(course, trip);
  const { surePlace } = findStart({ ...trip, setOut: course.setOut });
  return headFor({ ...course, chosenFrom: pointOf(surePlace) }, trip, chosen);
}

/** What a plan must keep of a course when the trip changes, as it would if an offer were taken. */
export const commitmentsOf = ({ nextOrderId, isChosen, setOut }) => ({
  nextOrderId: isChosen ? nextOrderId : undefined,
  setOut,
});

/** The next stop's order, unless that stop has since been done, cancelled or moved, or its arrival undone. */
function unfinishedOrder({ nextOrderId, nextStop }, { orders }) {
  const order = orders.find(({ id }) => id === nextOrderId);
  if (!order) return undefined;
  const { kind, point } = nextStopOf(order);
  const isUndone = nextStop.hasArrived && !hasArrived(order) && !order.door;
  return kind !== nextStop.kind || isPinMoved(nextStop, point) || isUndone ? undefined : order;
}

function setOutAfter({ basis, nextOrderId, nextStop, setOut }, { orders, from, now }) {
  const fix = from && !from.coarse ? from : null;
  const isNewTrip = basis === '';
  if (isNewTrip) return fix && { ...pointOf(fix), at: fix.at ?? now };
  const isUndone = orders.some(({ id, door }) => id === nextOrderId && !door);
  const wasAtDoor = nextStop?.kind === 'handover' && nextStop.hasArrived && !isUndone;
  return wasAtDoor ? { ...pointOf(fix ?? nextStop), at: now } : setOut;
}

/** Of the orders at the chosen stop, the plan says whose turn it is. With no choice, it says which stop too. */
function firstOrder(course, trip, chosen) {
  const [first] = planTrip({ ...trip, setOut: course.setOut, nextOrderId: chosen?.id }).stops;
  const isAnotherStop = chosen && !shareNextStop(first.order, chosen);
  return first.left || isAnotherStop ? chosen : first.order;
}

function describeStop(order) {
  const { kind, point } = nextStopOf(order);
  return { kind, ...pointOf(point), hasArrived: hasArrived(order) };
}

function headFor(course, trip, chosen) {
  const next = firstOrder(course, trip, chosen);
  return {
    ...course,
    nextOrderId: next?.id ?? null,
    nextStop: next && describeStop(next),
    isChosen: Boolean(chosen),
    chosenFrom: chosen ? course.chosenFrom : null,
    basis: basisOf(trip.orders),
  };
}
