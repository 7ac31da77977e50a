import { rideMetersAmong } from './distances.js';
import { withDefaults } from './pace.js';
import { hasReached } from './statuses.js';
import { stageSince, stopsOf } from './stops.js';
import { createCaller, NO_RIDE, stopsUpTo, visitsFor } from './visits.js';
import { findWhereabouts } from './whereabouts.js';

/**
 * The best sequence of all remaining stops: least lateness in all, then earliest finish.
 *
 * `orders` are shaped as the API gives them. `from` is the courier's position, `{lat, lon, at?, coarse?}`. With
 * no position and no step, the trip starts at its first stop. A caller that knows the courier's history gives
 * `setOut`, the `{lat, lon, at}` of their last delivery or of taking the first of these orders, or else null. The
 * sequence then also follows the way that the courier has gone since.
 *
 * Returns `{stops, finishAt, lateMs}`, with times in epoch milliseconds. Each stop also has `arriveAt`, which is
 * past if the courier is there or overdue, `doneAt`, the `rideMs` and `stayMs` that it was allowed, and the
 * `legShare` of its ride that remains. A door that the courier has `left`, or where nobody answers, is listed last
 * and takes none of the trip's time.
 */
export function planTrip({ from, setOut, now, pace, orders: given, rideMeters = rideMetersAmong(given) }) {
  // The first of two equal sequences wins, so the orders' own order must not depend on the caller or the clock.
  const orders = [...given].sort((a, b) => (a.id < b.id ? -1 : 1));
  const trip = { from, setOut, now, orders, rideMeters, pace: withDefaults(pace) };
  const whereabouts = findWhereabouts(trip);
  const { standing, left, setAside, untapped, isAhead } = whereabouts;
  const call = createCaller(trip, whereabouts);
  const isLikelyFirst = ({ stops }) =>
    stops.some((stop) => (standing ? stop.order === standing.order : isAhead(stop)));
  let best = null;

  function search(last, visits, lateMs) {
    const finishAt = last ? last.doneAts.at(-1) : now;
    // Lateness and time only grow, so a sequence that is already no better can be dropped.
    if (best && (lateMs > best.lateMs || (lateMs === best.lateMs && finishAt >= best.finishAt))) return;
    if (visits.length === 0) best = { last, finishAt, lateMs };
    const possible = visits.filter(({ after }) => !visits.includes(after));
    for (const visit of !last && possible.some(isLikelyFirst) ? possible.filter(isLikelyFirst) : possible) {
      const next = call(visit, last);
      const rest = visits.filter((other) => other !== visit);
      search(next, rest, lateMs + Math.max(0, next.doneAts[0] - visit.dueAt));
    }
  }

  const toCollect = orders.filter(
    (order) => !hasReached(order.status, 'picked_up') && !untapped.includes(order),
  );
  const toHandOver = orders.filter((order) => !setAside.includes(order));
  search(null, visitsFor(toCollect, toHandOver, trip), 0);

  const inNoTime = (index) => (order) => ({
    ...stopsOf(order)[index],
    ...NO_RIDE,
    arriveAt: stageSince(order),
    doneAt: now,
    stayMs: 0,
    left: left.includes(order),
  });
  const stops = [...untapped.map(inNoTime(0)), ...stopsUpTo(best.last), ...setAside.map(inNoTime(1))];
  return { stops, finishAt: best.finishAt, lateMs: best.lateMs };
}

export const handoverOf = (plan, orderId) =>
  plan.stops.find((stop) => stop.kind === 'handover' && stop.order.id === orderId);

/** When a plan has the order in its guest's hands. */
export const handoverAt = (plan, orderId) => handoverOf(plan, orderId).doneAt;
