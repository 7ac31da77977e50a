import { rideMetersAmong } from './distances.js';
import { withDefaults } from './pace.js';
import { handoverStop, isPickedUp, pickupStop, shareNextStop, stageSince } from './stops.js';
import { findStart, ordersAtHand, owesPickupTap } from './tripStart.js';
import { NO_RIDE, sitesFor, stopsUpTo, timeVisit } from './visits.js';

/**
 * The best sequence of all remaining stops: least lateness in all, then earliest finish.
 *
 * `orders` are shaped as the API gives them. `from` is the courier's position, `{lat, lon, at?, coarse?}`. With
 * no position and no step, the trip starts at its first stop. `nextOrderId`, `arrivals` and `setOut` are a
 * course's (course.js). The trip starts at the stop of `nextOrderId`, and without one the plan chooses.
 *
 * Returns `{stops, finishAt, lateMs}`, with times in epoch milliseconds. Each stop also has:
 *
 * - `number`, from 1, which the stops of one visit share;
 * - `arriveAt`, which is past if the courier is there or overdue, and `doneAt`;
 * - the `rideMs` and `stayMs` that it was allowed, and the `legShare` of its ride that remains.
 *
 * A door that the courier has `left` is listed last, has no number and takes none of the trip's time.
 */
export function planTrip({ orders: given, from, now, pace, nextOrderId, arrivals = {}, setOut, rideMeters }) {
  const orders = inSteadyOrder(given, nextOrderId);
  const trip = {
    orders,
    arrivals,
    now,
    pace: withDefaults(pace),
    rideMeters: rideMeters ?? rideMetersAmong(orders),
    start: findStart({ orders, arrivals, from, setOut, now }),
  };

  const left = orders.filter((order) => arrivals[order.id]?.door === 'left');
  const toHandOver = orders.filter((order) => !left.includes(order));
  const next = toHandOver.find((order) => order.id === nextOrderId);
  const first = next ? toHandOver.filter((order) => shareNextStop(order, next)) : ordersAtHand(trip);
  const untapped = first.filter((order) => owesPickupTap(order, trip));
  const toCollect = toHandOver.filter((order) => !isPickedUp(order) && !untapped.includes(order));

  const lastVisit = bestSequence(sitesFor({ toCollect, toHandOver }, trip), first, trip);

  const inNoTime = (stop) => ({
    ...stop,
    ...NO_RIDE,
    arriveAt: stageSince(stop.order),
    doneAt: now,
    stayMs: 0,
  });
  const owedTaps = untapped.map((order) => ({ ...inNoTime(pickupStop(order)), number: 1 }));
  const leftDoors = left.map((order) => ({ ...inNoTime(handoverStop(order)), number: null, left: true }));
  return {
    stops: [...stopsUpTo(lastVisit, owedTaps), ...leftDoors],
    finishAt: lastVisit?.doneAt ?? now,
    lateMs: lastVisit?.lateMsSoFar ?? 0,
  };
}

/** The first of two equal sequences wins, so the orders' own order must not depend on the caller or the clock. */
function inSteadyOrder(orders, nextOrderId) {
  const sortKey = (order) => (order.id === nextOrderId ? '' : order.id);
  return [...orders].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

function isBetter(visit, other) {
  if (visit.lateMsSoFar !== other.lateMsSoFar) return visit.lateMsSoFar < other.lateMsSoFar;
  return visit.doneAt < other.doneAt;
}

/** Tries every sequence that starts with one of the orders `first`, if any. Returns the best one's last visit. */
function bestSequence(sites, first, trip) {
  let best = null;

  function tryAfter(previous, tasksLeft) {
    // Lateness and time only grow, so a sequence that is already no better can be dropped.
    if (best && !isBetter(previous, best)) return;
    if (tasksLeft.length === 0) {
      best = previous;
      return;
    }
    for (const site of sites) {
      const tasks = site.tasks.filter((task) => tasksLeft.includes(task) && !tasksLeft.includes(task.after));
      const isAllowed = previous || first.length === 0 || tasks.some(({ order }) => first.includes(order));
      if (tasks.length === 0 || !isAllowed) continue;
      for (const visit of possibleVisits(site, tasks, previous, trip)) {
        const rest = tasksLeft.filter((task) => !visit.tasks.includes(task));
        tryAfter(visit, rest);
      }
    }
  }

  const allTasks = sites.flatMap((site) => site.tasks);
  tryAfter(null, allTasks);
  return best;
}

/** A visit does all that it can, or leaves before a bag that isn't ready and comes back after another site. */
function possibleVisits(site, tasks, previous, trip) {
  if (site === previous?.site) return [];
  const whole = timeVisit(site, tasks, previous, trip);
  const visits = [whole];
  for (let count = tasks.length - 1; count > 0; count--) {
    const wouldWait = tasks[count].readyAt > whole.doneAts[count - 1];
    if (wouldWait) visits.push(timeVisit(site, tasks.slice(0, count), previous, trip));
  }
  return visits;
}

/** A plan's numbered stops, each with the `orders` that it serves. */
export function visitsOf(plan) {
  const visits = [];
  for (const { number, kind, point, name, address, order, arriveAt, doneAt, left } of plan.stops) {
    if (left) continue;
    const visit = visits.at(-1);
    if (visit?.number === number) {
      visit.orders.push(order);
      visit.doneAt = doneAt;
    } else {
      visits.push({ number, kind, point, name, address, orders: [order], arriveAt, doneAt });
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
