import { rideSeconds } from './pace.js';
import { isAtStop } from './statuses.js';
import { dueAt, readyAt, stageSince, stopsOf, takenAt } from './stops.js';

const FURTHER_PICKUP_MS = 60_000;
/** A stop that isn't confirmed yet is taken to need this long still, which keeps estimates in the future. */
const LEAST_MS_AT_STOP = 45_000;
const OVERRUN_MS = { least: 3 * 60_000, most: 10 * 60_000 };
export const NO_RIDE = { rideMs: 0, legShare: 1 };

const toMs = (seconds) => Math.round(seconds * 1000);

/** A wait that overruns is given another spell, so that its end holds still and doesn't creep with the clock. */
function endOfWait(usualEnd, usualMs, now) {
  const spell = Math.min(Math.max(usualMs, OVERRUN_MS.least), OVERRUN_MS.most);
  return usualEnd + Math.max(0, Math.ceil((now - usualEnd) / spell)) * spell;
}

/** The places to go to: each counter with all its pickups, and each door, which must come `after` its counter. */
export function visitsFor(toCollect, toHandOver, { now, pace }) {
  const toVisit = (orders, index, fields) => ({
    stops: orders.map((order) => stopsOf(order)[index]),
    takenAt: Math.min(...orders.map((order) => takenAt(order, now))),
    ridesFrom: new Map(),
    ...fields,
  });
  const counters = new Map();
  for (const { venue, venueWaitSeconds } of toCollect) {
    const orders = toCollect
      .filter((order) => order.venue.id === venue.id)
      .sort((a, b) => readyAt(a) - readyAt(b) || 0);
    const usualMs = toMs(venueWaitSeconds ?? pace.waitSeconds);
    counters.set(venue.id, toVisit(orders, 0, { usualMs, readyAts: orders.map(readyAt), dueAt: Infinity }));
  }
  const doors = toHandOver.map((order) =>
    toVisit([order], 1, {
      usualMs: toMs(pace.handoverSeconds),
      readyAts: [-Infinity],
      dueAt: dueAt(order, now),
      after: toCollect.includes(order) ? counters.get(order.venue.id) : undefined,
    }),
  );
  return [...counters.values(), ...doors];
}

/**
 * Gives `call(visit, previous)`, which times a visit that follows the call `previous`, or comes first. A call is
 * `{visit, previous, ride, arriveAt, firstStayMs, doneAts}`. A list of offers makes thousands, so they are lean.
 */
export function createCaller({ now, pace, rideMeters }, { place, origin, standing }) {
  function rideTo({ stops: [{ point }], ridesFrom }, previous) {
    if (!ridesFrom.has(previous)) {
      const start = previous?.stops[0].point ?? place;
      const meters = start ? rideMeters(start, point) : 0;
      const whole = !previous && origin ? Math.max(meters, rideMeters(origin, point)) : meters;
      const legShare = meters ? meters / whole : 1;
      ridesFrom.set(previous, { rideMs: toMs(rideSeconds(meters, pace, whole)), legShare });
    }
    return ridesFrom.get(previous);
  }

  /** Where the courier stands, the wait runs from their arrival, or from the pickup that they have just made. */
  function presentWait({ stops, usualMs }) {
    const [{ kind, order }] = stops;
    const pickedUpAt = origin.order?.status === 'picked_up' && origin.order.venue.id;
    if (kind === 'pickup' && pickedUpAt === order.venue.id) {
      return { arriveAt: Math.min(now, origin.at), firstStayMs: FURTHER_PICKUP_MS };
    }
    const arrived = stops.map((stop) => stop.order).filter(({ status }) => isAtStop(status));
    return { arriveAt: Math.min(now, ...arrived.map(stageSince)), firstStayMs: usualMs };
  }

  return function call(visit, previous) {
    const here = standing && !previous ? presentWait(visit) : null;
    const ride = here ? NO_RIDE : rideTo(visit, previous?.visit);
    const setOffAt = previous ? previous.doneAts.at(-1) : Math.min(place?.at ?? now, now);
    const arriveAt = here ? here.arriveAt : Math.max(setOffAt, visit.takenAt) + ride.rideMs;
    const firstStayMs = here ? here.firstStayMs : visit.usualMs;

    let time = arriveAt;
    const doneAts = visit.readyAts.map((ready, index) => {
      time = Math.max(time + (index > 0 ? FURTHER_PICKUP_MS : firstStayMs), ready + visit.usualMs);
      if (here && index === 0 && standing.kind === 'pickup') time = endOfWait(time, firstStayMs, now);
      return (time = Math.max(time, now + LEAST_MS_AT_STOP));
    });
    return { visit, previous, ride, arriveAt, firstStayMs, doneAts };
  };
}

/** The timed stops of a call and of all those before it. */
export function stopsUpTo(call) {
  if (!call) return [];
  const { visit, previous, ride, arriveAt, firstStayMs, doneAts } = call;
  const own = visit.stops.map((stop, index) =>
    Object.assign(stop, index > 0 ? NO_RIDE : ride, {
      arriveAt,
      doneAt: doneAts[index],
      stayMs: index > 0 ? FURTHER_PICKUP_MS : firstStayMs,
    }),
  );
  return [...stopsUpTo(previous), ...own];
}
