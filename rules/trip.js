import { rideMetersAmong } from './distances.js';
import { rideSeconds, withDefaults } from './pace.js';
import { hasReached, isAtStop } from './statuses.js';
import { dueAt, readyAt, stageSince, stopsOf, takenAt } from './stops.js';
import { findWhereabouts } from './whereabouts.js';

const FURTHER_PICKUP_MS = 60_000;
/** A stop that isn't confirmed yet is taken to need this long still, which keeps estimates in the future. */
const LEAST_MS_AT_STOP = 45_000;
const OVERRUN_MS = { least: 3 * 60_000, most: 10 * 60_000 };
const NO_RIDE = { rideMs: 0, legShare: 1 };

const toMs = (seconds) => Math.round(seconds * 1000);

/** A wait that overruns is given another spell, so that its end holds still and doesn't creep with the clock. */
function endOfWait(usualEnd, usualMs, now) {
  const spell = Math.min(Math.max(usualMs, OVERRUN_MS.least), OVERRUN_MS.most);
  return usualEnd + Math.max(0, Math.ceil((now - usualEnd) / spell)) * spell;
}

/** The places to go to, each a list of stops: one for each counter, and one for each door. */
function visitsFor(toCollect, toHandOver) {
  const counters = [...new Set(toCollect.map(({ venue }) => venue.id))].map((venueId) =>
    toCollect
      .filter(({ venue }) => venue.id === venueId)
      .sort((a, b) => readyAt(a) - readyAt(b) || 0)
      .map((order) => stopsOf(order)[0]),
  );
  return [...counters, ...toHandOver.map((order) => [stopsOf(order)[1]])];
}

/** Gives `timeVisit(stops, previous)`, which times a visit that follows the stop `previous`, or comes first. */
function visitTimer({ now, pace, rideMeters }, { place, origin, standing }) {
  const usualMs = ({ kind, order }) =>
    toMs(kind === 'pickup' ? (order.venueWaitSeconds ?? pace.waitSeconds) : pace.handoverSeconds);

  function rideTo(point, previous) {
    const start = previous?.point ?? place;
    const meters = start ? rideMeters(start, point) : 0;
    const whole = !previous && origin ? Math.max(meters, rideMeters(origin, point)) : meters;
    return { rideMs: toMs(rideSeconds(meters, pace, whole)), legShare: meters ? meters / whole : 1 };
  }

  return function timeVisit(stops, previous) {
    const isHere = standing && !previous;
    const ride = isHere ? NO_RIDE : rideTo(stops[0].point, previous);
    const taken = Math.min(...stops.map(({ order }) => takenAt(order, now)));
    const arrivals = stops
      .filter(({ order }) => isAtStop(order.status))
      .map(({ order }) => stageSince(order));
    const last = isHere && stops[0].kind === 'pickup' ? origin.order : undefined;
    const pickedUpHere = last?.status === 'picked_up' && last.venue.id === stops[0].order.venue.id;
    const arriveAt = isHere
      ? Math.min(now, ...(pickedUpHere ? [origin.at] : arrivals))
      : Math.max(previous?.doneAt ?? Math.min(place?.at ?? now, now), taken) + ride.rideMs;

    let doneAt = null;
    return stops.map((stop, index) => {
      const stayMs = index > 0 || pickedUpHere ? FURTHER_PICKUP_MS : usualMs(stop);
      let end = (doneAt ?? arriveAt) + stayMs;
      if (stop.kind === 'pickup') {
        end = Math.max(end, readyAt(stop.order) + usualMs(stop));
        if (isHere && index === 0) end = endOfWait(end, stayMs, now);
      }
      doneAt = Math.max(end, now + LEAST_MS_AT_STOP);
      return { ...stop, ...(index === 0 ? ride : NO_RIDE), arriveAt, doneAt, stayMs };
    });
  };
}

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
  const timeVisit = visitTimer(trip, whereabouts);
  const deadlines = new Map(orders.map((order) => [order, dueAt(order, now)]));
  const lateness = ({ kind, order, doneAt }) =>
    kind === 'handover' ? Math.max(0, doneAt - deadlines.get(order)) : 0;
  let best = null;

  function choices(visits, isFirst) {
    const isBlocked = ([{ kind, order }]) =>
      kind === 'handover' && visits.flat().some((stop) => stop.kind === 'pickup' && stop.order === order);
    const possible = visits.filter((visit) => !isBlocked(visit));
    if (!isFirst) return possible;
    const likely = possible.filter((visit) =>
      visit.some((stop) => (standing ? stop.order === standing.order : isAhead(stop))),
    );
    return likely.length > 0 ? likely : possible;
  }

  function search(made, visits, lateMs) {
    const finishAt = made.at(-1)?.doneAt ?? now;
    // Lateness and time only grow, so a sequence that is already no better can be dropped.
    if (best && (lateMs > best.lateMs || (lateMs === best.lateMs && finishAt >= best.finishAt))) return;
    if (visits.length === 0) best = { stops: made, finishAt, lateMs };
    for (const visit of choices(visits, made.length === 0)) {
      const stops = timeVisit(visit, made.at(-1));
      const rest = visits.filter((other) => other !== visit);
      search([...made, ...stops], rest, lateMs + lateness(stops[0]));
    }
  }

  const toCollect = orders.filter(
    (order) => !hasReached(order.status, 'picked_up') && !untapped.includes(order),
  );
  const toHandOver = orders.filter((order) => !setAside.includes(order));
  search([], visitsFor(toCollect, toHandOver), 0);

  const inNoTime = (index) => (order) => ({
    ...stopsOf(order)[index],
    ...NO_RIDE,
    arriveAt: stageSince(order),
    doneAt: now,
    stayMs: 0,
    left: left.includes(order),
  });
  return { ...best, stops: [...untapped.map(inNoTime(0)), ...best.stops, ...setAside.map(inNoTime(1))] };
}

export const handoverOf = (plan, orderId) =>
  plan.stops.find((stop) => stop.kind === 'handover' && stop.order.id === orderId);

/** When a plan has the order in its guest's hands. */
export const handoverAt = (plan, orderId) => handoverOf(plan, orderId).doneAt;
