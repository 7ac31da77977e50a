import { estimateRideMeters, guestPoint } from '../../rules/index.js';
import { SECOND } from '../common/index.js';
import { venuePoint } from '../orders/views.js';

/** Doors closer than this are one building, with no ride between them. */
const SHORTEST_RIDE_METERS = 100;
const SHORTEST_RIDE_MS = 30 * SECOND;
const TOP_METERS_PER_SECOND = 35;
/** A phone whose clock is a moment fast has every step clamped, by too little to matter. */
const CLOCK_SLACK_MS = 2 * SECOND;

const isAtVenue = ({ status }) => status === 'at_venue' || status === 'picked_up';
const placeOf = (step) => (isAtVenue(step) ? venuePoint(step) : step.guestErasedAt ? null : guestPoint(step));
const isTrueTap = ({ byDispatch, clamped, at, tappedAt }) =>
  !byDispatch && (!clamped || Math.abs(tappedAt - at) <= CLOCK_SLACK_MS);
const between = (start, end) => (start && isTrueTap(start) && isTrueTap(end) ? end.at - start.at : null);

/** From the later of arrival and `readyAt`. Only the first pickup of a visit has a wait. */
function waitBefore(steps, index) {
  const pickup = steps[index];
  let first = index;
  while (first > 0 && isAtVenue(steps[first - 1]) && steps[first - 1].venueId === pickup.venueId) first -= 1;
  const visit = steps.slice(first, index);
  // An earlier order's steps at this counter may belong to an earlier visit, which a cancellation cut short.
  const ownArrival = visit.find(({ orderId }) => orderId === pickup.orderId);
  const since = visit.filter(({ endedAt }) => endedAt === null || endedAt > ownArrival?.at);
  if (!ownArrival || since.some(({ status }) => status === 'picked_up')) return null;
  const waited = between(since[0], pickup);
  return waited && Math.max(0, Math.min(waited, pickup.at - (pickup.readyAt ?? 0)));
}

/** The ride to a door starts at the courier's step before it, whichever order that was for. */
function rideBefore(steps, index) {
  const [start, end] = [steps[index - 1], steps[index]];
  const ends = ['picked_up', 'delivered'].includes(start?.status) ? [placeOf(start), placeOf(end)] : [null];
  const rideMs = between(start, end);
  if (rideMs === null || ends.includes(null)) return {};
  const meters = estimateRideMeters(...ends);
  if (meters < SHORTEST_RIDE_METERS) return {};
  const tappedTogether = rideMs < Math.max(SHORTEST_RIDE_MS, (meters / TOP_METERS_PER_SECOND) * SECOND);
  return tappedTogether ? { tappedTogether } : { ends, rideMs };
}

/**
 * What one courier's steps at stops, oldest first and each with its order's columns, say of each delivery.
 * Returns a Map from order id to `{ends, rideMs, waitMs, handoverMs}`, without what the taps don't tell.
 */
export function timeDeliveries(steps) {
  const timings = new Map();
  steps.forEach((step, index) => {
    const timing = timings.get(step.orderId) ?? {};
    timings.set(step.orderId, timing);
    if (step.status === 'picked_up') timing.waitMs = waitBefore(steps, index);
    if (step.status === 'at_guest') Object.assign(timing, rideBefore(steps, index));
    if (step.status === 'delivered' && steps[index - 1]?.orderId === step.orderId) {
      timing.handoverMs = between(steps[index - 1], step);
    }
    // Steps tapped together hide the ride inside the stop before or after it.
    if (timing.tappedTogether) timing.waitMs = timing.handoverMs = null;
  });
  return timings;
}
