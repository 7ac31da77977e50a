import { sum } from 'd3-array';
import { isHeldUp, readyAt, spreadOf } from '../../rules/index.js';
import { MINUTE, SECOND } from '../common/index.js';

/** Longer than a listening guest waits for the next estimate, so that none is in the past by then. */
const SOONEST_MS = 30 * SECOND;
/** No bag is handed over at once, and the page holds a time for a minute after it has moved. */
const LEAST_DELAY_MS = 90 * SECOND;
/** After this much of a venue's delay, its usual wait says nothing about the end. */
const GUESSED_DELAY_MS = 10 * MINUTE;

function windowAfter(soonest, plan, door, trip) {
  const { soonerMs, laterMs } = spreadOf(plan, door, trip);
  const etaAt = Math.max(door.arriveAt, soonest);
  return {
    etaAt,
    etaFrom: Math.max(etaAt - Math.round(soonerMs), soonest),
    etaTo: etaAt + Math.max(Math.round(laterMs), MINUTE),
    expectedAt: etaAt,
  };
}

function delayedSince({ order }) {
  const delays = order.reports.filter(({ reason }) => reason === 'venue_delay');
  return Math.max(readyAt(order), ...delays.map(({ createdAt }) => Date.parse(createdAt)));
}

/**
 * When a `plan` reaches a `door`: `{etaAt, etaFrom, etaTo}` in epoch milliseconds, which a long delay at a venue
 * leaves out. `expectedAt` is the time that is held against the promise.
 */
export function forecastTaken(plan, door, trip) {
  const way = plan.stops.slice(0, plan.stops.indexOf(door) + 1);
  const delayed = way.filter(
    ({ kind, order, isReached }) => kind === 'pickup' && isReached && isHeldUp(order),
  );
  if (delayed.length === 0) return windowAfter(trip.now + SOONEST_MS, plan, door, trip);

  const soonest = trip.now + LEAST_DELAY_MS + sum(way, (stop) => stop.rideMs);
  const isOpenEnded = delayed.some((stop) => trip.now - delayedSince(stop) >= GUESSED_DELAY_MS);
  return isOpenEnded ? { expectedAt: soonest } : windowAfter(soonest, plan, door, trip);
}
