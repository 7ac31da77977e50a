import { rideSeconds } from './pace.js';
import { isAtStop } from './statuses.js';
import { arrivedAt, stageSince } from './stops.js';
import { isBagLeft, lastServedAtCounter, standsAt } from './tripStart.js';

// A visit is one stay at a site (sites.js), with the ride that leads to it.

const FURTHER_BAG_MS = 60_000;
/** A stop that isn't confirmed yet is taken to need this long still, which keeps estimates in the future. */
const LEAST_MS_AT_STOP = 45_000;
const OVERRUN_MS = { least: 3 * 60_000, most: 10 * 60_000 };
const NO_RIDE = { rideMs: 0, legShare: 1 };

const toMs = (seconds) => Math.round(seconds * 1000);

/** The ride under way takes its share of the whole leg's time. */
function firstRide(site, { start, pace, rideMeters }) {
  const meters = start.place ? rideMeters(start.place, site.point) : 0;
  if (meters === 0) return NO_RIDE;
  const wholeMeters = start.lastStop ? Math.max(meters, rideMeters(start.lastStop, site.point)) : meters;
  return { rideMs: toMs(rideSeconds(meters, pace, wholeMeters)), legShare: meters / wholeMeters };
}

/** Many sequences share a ride, so each is worked out once. */
function rideBetween(from, to, { pace, rideMeters }) {
  if (!to.ridesFrom.has(from)) {
    const rideMs = toMs(rideSeconds(rideMeters(from.point, to.point), pace));
    to.ridesFrom.set(from, { rideMs, legShare: 1 });
  }
  return to.ridesFrom.get(from);
}

/** Where the courier stands, the stay runs from their arrival, or from the pickup that they have just made. */
function presentStay(site, tasks, trip) {
  const [{ order, stop }] = tasks;
  const stay = { ride: NO_RIDE, isReached: true };
  if (stop.kind === 'pickup' && lastServedAtCounter(order, trip)?.status === 'picked_up') {
    return { ...stay, arriveAt: Math.min(trip.now, trip.start.lastStop.at), firstStayMs: FURTHER_BAG_MS };
  }
  const arrived = tasks.map((task) => task.order).filter(({ status }) => isAtStop(status));
  return { ...stay, arriveAt: Math.min(trip.now, ...arrived.map(arrivedAt)), firstStayMs: site.usualMs };
}

function reach(site, tasks, previous, trip) {
  if (!previous && tasks.some(({ order }) => standsAt(order, trip))) return presentStay(site, tasks, trip);
  const ride = previous ? rideBetween(previous.site, site, trip) : firstRide(site, trip);
  const setOffAt = previous ? previous.doneAt : firstSetOffAt(tasks, trip);
  return { ride, isReached: false, arriveAt: setOffAt + ride.rideMs, firstStayMs: site.usualMs };
}

/** With no news the ride counts down from the last that is known, but not from before it had a reason. */
function firstSetOffAt(tasks, { start, now }) {
  const wantedSince = tasks.map(({ order, takenAt }) => (order.doorAt ? Date.parse(order.doorAt) : takenAt));
  return Math.min(now, Math.max(start.place?.at ?? now, Math.min(...wantedSince)));
}

/** A wait that overruns is given another spell, so that its end holds still and doesn't creep with the clock. */
function endOfWait(usualEnd, usualMs, now) {
  const spell = Math.min(Math.max(usualMs, OVERRUN_MS.least), OVERRUN_MS.most);
  const spellsOver = Math.max(0, Math.ceil((now - usualEnd) / spell));
  return usualEnd + spellsOver * spell;
}

/** Times a visit that does `tasks` at `site`, after the visit `previous` or else first. */
export function timeVisit(site, tasks, previous, trip) {
  const { ride, isReached, arriveAt, firstStayMs } = reach(site, tasks, previous, trip);
  const isWaiting = isReached && tasks[0].stop.kind === 'pickup';
  const doneAts = [];
  let doneAt = arriveAt;
  let lateMsSoFar = previous?.lateMsSoFar ?? 0;
  for (const task of tasks) {
    const isFirst = task === tasks[0];
    doneAt = Math.max(doneAt + (isFirst ? firstStayMs : FURTHER_BAG_MS), task.readyAt + site.usualMs);
    if (isFirst && isWaiting) doneAt = endOfWait(doneAt, firstStayMs, trip.now);
    doneAt = Math.max(doneAt, trip.now + LEAST_MS_AT_STOP);
    doneAts.push(doneAt);
    lateMsSoFar += Math.max(0, doneAt - task.dueAt);
  }
  return { site, tasks, previous, ride, isReached, arriveAt, firstStayMs, doneAts, doneAt, lateMsSoFar };
}

function isReturn({ kind, order }, visit, trip) {
  if (visit.isReached) return false;
  if (kind === 'handover') return order.door === 'returning';
  return visit.previous ? order.status === 'at_venue' : isBagLeft(order, trip);
}

/** A visit's stops with their times. The ride and the usual stay belong to the first. */
export function timedStops(visit, number, trip) {
  return visit.tasks.map(({ stop }, index) => ({
    ...stop,
    ...(index === 0 ? visit.ride : NO_RIDE),
    number,
    isReached: visit.isReached,
    isReturn: isReturn(stop, visit, trip),
    arriveAt: visit.arriveAt,
    doneAt: visit.doneAts[index],
    stayMs: index === 0 ? visit.firstStayMs : FURTHER_BAG_MS,
  }));
}

/** A stop that the courier has been to and gone from, which takes none of the trip's time. */
export function passedStop(stop, now) {
  return {
    ...stop,
    ...NO_RIDE,
    isReached: false,
    isReturn: false,
    arriveAt: stageSince(stop.order),
    doneAt: now,
    stayMs: 0,
  };
}
