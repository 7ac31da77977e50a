import { afterFix, afterGoingBack, afterGoingElsewhere } from './arrivals.js';
import { evidentOrder } from './elsewhere.js';
import { guestPoint, metersBetween, pointOf } from './geo.js';
import { nextStopOf, shareNextStop, stageSince } from './stops.js';
import { planTrip } from './trip.js';
import { choiceAfterChanges, hasTripChanged, noteChanges } from './tripChanges.js';
import { findStart } from './tripStart.js';

/** A course is a trip's next stop, with all that must be remembered to keep it true. It is plain JSON. */
export const NO_COURSE = {
  /** The order whose stop is next. Null if there is none, as when the only door has been left. */
  nextOrderId: null,
  /** Whether the courier chose that stop, rather than the plan. */
  isChosen: false,
  /** For each order at its counter or door, by id. See arrivals.js. */
  arrivals: {},
  /** Where and when the trip began, or the courier last left a door that no order in hand shows. */
  setOut: null,
  /** The nearest that they have been to the next stop. Riding away is measured from here. */
  mark: null,
  /** For each order, by id, the pins that dispatch has moved its door from. */
  formerDoors: {},
  /** The orders as they were last seen, by id, to tell what has changed. */
  seen: {},
};

/** The mark moves in strides, so that a course isn't stored again at every fix. */
const STRIDE_METERS = 100;

/**
 * The course after whatever has happened to `trip`, which is `{orders, from, now, pace}` as for planTrip, with
 * the active orders. If nothing has changed, it is the same object.
 */
export function steer(course, trip) {
  if (trip.orders.length === 0) return NO_COURSE;
  const planned = hasTripChanged(course, trip.orders) ? afterTripChanged(course, trip) : course;
  const fix = sureFix(planned, trip);
  return fix ? afterRiding(planned, fix, trip) : planned;
}

/** The course once the courier has chosen the order's stop. If it is a door that they left, they are going back. */
export function chooseNext(course, orderId, trip) {
  const current = steer(course, trip);
  const chosen = trip.orders.find(({ id }) => id === orderId);
  if (!chosen) return current;
  return steer(choose(current, chosen, trip), trip);
}

/**
 * The server's course for a phone whose next stop was `orderId`, or none if that is null, at the time `at`.
 * The report stands until the courier arrives somewhere, or leaves the door that it names.
 */
export function followReport(course, { orderId, at }, trip) {
  const current = steer(course, trip);
  const { arrivals } = current;
  const arrivedSince = (order) =>
    order.id in arrivals && (arrivals[order.id].reopenedAt ?? stageSince(order)) > at;
  if (trip.orders.length === 0 || trip.orders.some(arrivedSince)) return current;
  if (orderId === null) return headFor(changeArrivals(current, trip, afterGoingElsewhere), trip);

  const reported = trip.orders.find(({ id }) => id === orderId);
  const isFollowed = current.nextOrderId === orderId && current.isChosen;
  const { surePlace } = findStart({ ...trip, ...current });
  const leftSince = arrivals[orderId]?.door === 'left' && surePlace?.at > at;
  return !reported || isFollowed || leftSince ? current : choose(current, reported, { ...trip, now: at });
}

/** What a plan must keep of a course when the trip changes, as it would if an offer were taken. */
export const commitmentsOf = ({ nextOrderId, isChosen, arrivals, setOut }) => ({
  nextOrderId: isChosen ? nextOrderId : undefined,
  arrivals,
  setOut,
});

function choose(course, chosen, trip) {
  const isGoingBack = course.arrivals[chosen.id]?.door === 'left';
  const reopened = changeArrivals(course, trip, (arrival, order) =>
    isGoingBack && shareNextStop(order, chosen) ? afterGoingBack(arrival, trip.now) : arrival,
  );
  return headFor(reopened, trip, { orderId: chosen.id, isChosen: true });
}

/** Makes the order's stop the next one, or with no order lets the plan choose. Any other door is thereby left. */
function headFor(course, trip, { orderId, isChosen = false } = {}) {
  const { arrivals, setOut } = course;
  const [first] = planTrip({ ...trip, arrivals, setOut, nextOrderId: orderId }).stops;
  if (first.left) return { ...course, nextOrderId: null, isChosen: false, mark: null };

  const { surePlace } = findStart({ ...trip, arrivals, setOut });
  const headed = { ...course, nextOrderId: first.order.id, isChosen, mark: pointOf(surePlace) };
  return changeArrivals(headed, trip, (arrival, order) =>
    shareNextStop(order, first.order) ? arrival : afterGoingElsewhere(arrival),
  );
}

function afterTripChanged(course, trip) {
  const chosen = choiceAfterChanges(course, trip);
  return headFor(noteChanges(course, trip), trip, { orderId: chosen?.id, isChosen: Boolean(chosen) });
}

/** The position, if it is precise and no step is newer. */
function sureFix({ arrivals, setOut }, trip) {
  const { surePlace, lastStop } = findStart({ ...trip, arrivals, setOut });
  return surePlace === lastStop ? undefined : surePlace;
}

function afterRiding(before, fix, trip) {
  const next = trip.orders.find(({ id }) => id === before.nextOrderId);
  if (!next) return before;
  // Only the next stop can be reached or left. Any other door is merely passed.
  const course = changeArrivals(before, trip, (arrival, order) =>
    shareNextStop(order, next) ? afterFix(arrival, guestPoint(order), fix) : arrival,
  );
  const { nextOrderId, isChosen, arrivals } = course;
  // A stop that the plan chose with no position is chosen again at the first.
  if (!course.mark) return headFor(course, trip, isChosen ? { orderId: nextOrderId, isChosen } : {});

  const elsewhere = evidentOrder({ ...trip, arrivals, next, isFirm: isChosen, mark: course.mark, fix });
  if (elsewhere) return afterRiding(headFor(course, trip, { orderId: elsewhere.id }), fix, trip);
  if (arrivals[nextOrderId]?.door === 'left') return headFor(course, trip);

  const { point } = nextStopOf(next);
  const isStrideNearer = metersBetween(course.mark, point) - metersBetween(fix, point) >= STRIDE_METERS;
  return isStrideNearer ? { ...course, mark: pointOf(fix) } : course;
}

/** Applies `change(arrival, order)` to each arrival. The course stays the same object if they all do. */
function changeArrivals(course, { orders }, change) {
  let { arrivals } = course;
  for (const order of orders.filter(({ id }) => id in course.arrivals)) {
    const changed = change(arrivals[order.id], order);
    if (changed !== arrivals[order.id]) arrivals = { ...arrivals, [order.id]: changed };
  }
  return arrivals === course.arrivals ? course : { ...course, arrivals };
}
