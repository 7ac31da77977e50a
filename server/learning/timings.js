import { estimateRideMeters, guestPoint, metersBetween } from '../../rules/index.js';
import { SECOND } from '../common/index.js';
import { venuePoint } from '../orders/views.js';

// A step here is a row of statusEvents, together with its order's venue, guest, `readyAt` and `endedAt`.

/** Doors closer than this are one building, with no ride between them. */
const SHORTEST_RIDE_METERS = 100;
const SHORTEST_RIDE_MS = 30 * SECOND;
const TOP_METERS_PER_SECOND = 35;
const FAR_FROM_STOP_METERS = 250;
/** A phone whose clock is a moment fast has every step clamped, by too little to matter. */
const CLOCK_SLACK_MS = 2 * SECOND;

const isAtVenue = (step) => step.status === 'at_venue' || step.status === 'picked_up';

/** Null for the door of a guest who has been erased. */
function stopOf(step) {
  if (isAtVenue(step)) return venuePoint(step);
  return step.guestErasedAt === null ? guestPoint(step) : null;
}

function isFarFromStop(step) {
  const stop = stopOf(step);
  return step.lat !== null && stop !== null && metersBetween(step, stop) > FAR_FROM_STOP_METERS;
}

/** Whether the step's time is when the courier was really there. One with no position is believed. */
export function isTrueTap(step) {
  if (step.byDispatch || isFarFromStop(step)) return false;
  return !step.clamped || Math.abs(step.tappedAt - step.at) <= CLOCK_SLACK_MS;
}

const msBetween = (start, end) => (isTrueTap(start) && isTrueTap(end) ? end.at - start.at : null);

/** The steps that the courier made at this counter since they were last anywhere else. */
function earlierAtCounter(steps, index) {
  const isAtThisCounter = (step) => isAtVenue(step) && step.venueId === steps[index].venueId;
  let first = index;
  while (first > 0 && isAtThisCounter(steps[first - 1])) first -= 1;
  return steps.slice(first, index);
}

/** From the later of arrival and `readyAt`. Only the first pickup of a visit has a wait. */
function waitBefore(steps, index) {
  const pickup = steps[index];
  const earlier = earlierAtCounter(steps, index);
  const ownArrival = earlier.find((step) => step.orderId === pickup.orderId);
  if (!ownArrival) return null;

  // An order that had ended by then belongs to an earlier visit, which a cancellation cut short.
  const visit = earlier.filter((step) => step.endedAt === null || step.endedAt > ownArrival.at);
  if (visit.length === 0 || visit.some((step) => step.status === 'picked_up')) return null;

  const sinceArrival = msBetween(visit[0], pickup);
  if (sinceArrival === null) return null;
  const sinceReady = pickup.at - (pickup.readyAt ?? 0);
  return Math.max(0, Math.min(sinceArrival, sinceReady));
}

/** The ride to a door starts at the courier's step before it, whichever order that was for. */
function rideBetween(start, end) {
  if (start?.status !== 'picked_up' && start?.status !== 'delivered') return null;
  const from = stopOf(start);
  const to = stopOf(end);
  const ms = msBetween(start, end);
  if (!from || !to || ms === null) return null;
  return estimateRideMeters(from, to) < SHORTEST_RIDE_METERS ? null : { from, to, ms };
}

function isImpossiblyQuick({ from, to, ms }) {
  const atTopSpeedMs = (estimateRideMeters(from, to) / TOP_METERS_PER_SECOND) * SECOND;
  return ms < Math.max(SHORTEST_RIDE_MS, atTopSpeedMs);
}

/**
 * What one courier's steps at stops, oldest first, say of each delivery. Returns a Map from order id to
 * `{waitMs, ride: {from, to, ms}, handoverMs}`. Each of the three is null where the taps don't tell it.
 */
export function timeDeliveries(steps) {
  const timings = new Map();
  for (const [index, step] of steps.entries()) {
    const previous = steps[index - 1];
    const timing = timings.get(step.orderId) ?? { waitMs: null, ride: null, handoverMs: null };
    timings.set(step.orderId, timing);

    if (step.status === 'picked_up') timing.waitMs = waitBefore(steps, index);
    if (step.status === 'at_guest') timing.ride = rideBetween(previous, step);
    if (step.status === 'delivered' && previous?.orderId === step.orderId) {
      timing.handoverMs = msBetween(previous, step);
    }
  }

  // Steps tapped together hide the ride inside the stop before or after it.
  for (const [orderId, { ride }] of timings) {
    if (ride && isImpossiblyQuick(ride)) timings.delete(orderId);
  }
  return timings;
}
