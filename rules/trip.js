import { rideMetersAmong } from './distances.js';
import { doorOf } from './doors.js';
import { withDefaults } from './pace.js';
import { bestSequence } from './sequence.js';
import { sitesFor } from './sites.js';
import { handoverStop, isPickedUp, pickupStop, shareNextStop } from './stops.js';
import { findStart, ordersAtHand, owesPickupTap } from './tripStart.js';
import { passedStop, timedStops } from './visits.js';

/**
 * The best sequence of all remaining stops: least lateness in all, then earliest finish.
 *
 * `orders` are shaped as the API gives them. `from` is the courier's position, `{lat, lon, at?, coarse?}`. With
 * no position and no step, the trip starts at its first stop. `nextOrderId` and `setOut` are a
 * course's (course.js). The trip starts at the stop of `nextOrderId`, and without one the plan chooses.
 *
 * Returns `{stops, finishAt, lateMs}`, with times in epoch milliseconds. Each stop also has:
 *
 * - `number`, from 1, which the stops of one visit share;
 * - `isReached`, if the courier has arrived there and not left;
 * - `isReturn`, if they are going back to it: for a bag that they left, or to a door;
 * - `arriveAt`, which is past if the courier is there or overdue, and `doneAt`;
 * - the `rideMs` and `stayMs` that it was allowed, and the `legShare` of its ride that remains.
 *
 * A door that the courier has `left` is listed last, has no number and takes none of the trip's time.
 */
export function planTrip({ orders: given, from, now, pace, nextOrderId, setOut, rideMeters }) {
  const orders = inSteadyOrder(given, nextOrderId);
  const trip = {
    orders,
    from,
    now,
    pace: withDefaults(pace),
    rideMeters: rideMeters ?? rideMetersAmong(orders),
    start: findStart({ orders, from, setOut, now }),
  };

  // Where the trip must start.
  const left = orders.filter((order) => doorOf(order, from) === 'left');
  const toHandOver = orders.filter((order) => !left.includes(order));
  const next = toHandOver.find((order) => order.id === nextOrderId);
  const first = next ? toHandOver.filter((order) => shareNextStop(order, next)) : ordersAtHand(trip);

  // What remains to be done, and the best way round it.
  const untapped = first.filter((order) => owesPickupTap(order, trip));
  const toCollect = toHandOver.filter((order) => !isPickedUp(order) && !untapped.includes(order));
  const visits = bestSequence(sitesFor({ toCollect, toHandOver }, trip), first, trip);

  // A "Picked up" that is still owed is stop 1, since it is what the button confirms.
  const firstNumber = untapped.length > 0 ? 2 : 1;
  const stops = [
    ...untapped.map((order) => ({ ...passedStop(pickupStop(order), now), number: 1 })),
    ...visits.flatMap((visit, index) => timedStops(visit, firstNumber + index, trip)),
    ...left.map((order) => ({ ...passedStop(handoverStop(order), now), number: null, left: true })),
  ];
  const lastVisit = visits.at(-1);
  return { stops, finishAt: lastVisit?.doneAt ?? now, lateMs: lastVisit?.lateMsSoFar ?? 0 };
}

/** The first of two equal sequences wins, so the orders' own order must not depend on the caller or the clock. */
function inSteadyOrder(orders, nextOrderId) {
  const sortKey = (order) => (order.id === nextOrderId ? '' : order.id);
  return [...orders].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

/** A plan's numbered stops, each with the `orders` that it serves. */
export function visitsOf(plan) {
  const visits = [];
  for (const stop of plan.stops.filter(({ left }) => !left)) {
    const { number, kind, point, name, address, order, isReturn, arriveAt, doneAt } = stop;
    const visit = visits.at(-1);
    if (visit?.number === number) {
      visit.orders.push(order);
      visit.doneAt = doneAt;
    } else {
      visits.push({ number, kind, point, name, address, orders: [order], isReturn, arriveAt, doneAt });
    }
  }
  return visits;
}

export const handoverOf = (plan, orderId) =>
  plan.stops.find((stop) => stop.kind === 'handover' && stop.order.id === orderId);

/** When a plan has the order in its guest's hands. */
export const handoverAt = (plan, orderId) => handoverOf(plan, orderId).doneAt;

/** How many other guests' doors come before this order's. */
export function doorsBefore(plan, orderId) {
  const { number, left } = handoverOf(plan, orderId);
  if (left) return 0;
  return visitsOf(plan).filter((visit) => visit.kind === 'handover' && visit.number < number).length;
}
