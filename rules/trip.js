import { guestPoint, metersBetween } from './geo.js';
import { hasReached, isAtStop } from './statuses.js';

const RIDING_METERS_PER_SECOND = 15_000 / 3600;
/** How much longer a ride along streets is than the straight line. */
const DETOUR_FACTOR = 1.4;
const STOP_SECONDS = { pickup: 180, handover: 120 };
const FURTHER_PICKUP_SECONDS = 60;
/** A stop that overruns is still taken to need this long, which keeps estimates in the future. */
const LEAST_SECONDS_AT_STOP = 45;

export const estimateRideMeters = (from, to) => metersBetween(from, to) * DETOUR_FACTOR;
export const rideSeconds = (meters) => meters / RIDING_METERS_PER_SECOND;

/** An order's two stops, each `{order, kind, point, name, address}`. */
export const stopsOf = (order) => [
  { order, kind: 'pickup', point: order.venue, name: order.venue.name, address: order.venue.address },
  { order, kind: 'handover', point: guestPoint(order), name: order.guestLabel, address: order.guestAddress },
];

/** The stops that an order still needs, in the order that they must be made. */
export const remainingStops = (order) => stopsOf(order).slice(hasReached(order.status, 'picked_up') ? 1 : 0);

/** When the order entered its present stage. */
const stageSince = (order) => Date.parse(order.events.at(-1).at);

/** The order at whose stop the courier stands: the latest arrival, unless another step came after it. */
function standingAt(orders) {
  const latest = orders
    .filter((order) => hasReached(order.status, 'at_venue'))
    .sort((a, b) => stageSince(b) - stageSince(a));
  const waiting = latest.find((order) => isAtStop(order.status));
  const stillThere = waiting === latest[0] || waiting?.venue.id === latest[0].venue.id;
  return stillThere ? waiting : undefined;
}

function secondsAt(stop, previous) {
  const sameCounter =
    stop.kind === 'pickup' && previous?.kind === 'pickup' && previous.order.venue.id === stop.order.venue.id;
  return sameCounter ? FURTHER_PICKUP_SECONDS : STOP_SECONDS[stop.kind];
}

/** An order not yet taken gets the deadline that it would have if it were taken now. */
export const dueAt = (order, now) =>
  order.deadlineAt ? Date.parse(order.deadlineAt) : now + order.allowanceMinutes * 60_000;

/**
 * The best sequence of all remaining stops: least lateness in all, then earliest finish.
 *
 * `orders` are shaped as the API gives them. `from` is the courier's position; without one the trip starts
 * at its first stop. `rideMeters(from, to)` lets a caller supply routed distances.
 * Returns `{stops: [{order, kind, point, doneAt}], finishAt, lateMs}`, with times in epoch milliseconds.
 */
export function planTrip({ from, now, orders, rideMeters = estimateRideMeters }) {
  const queues = orders.map(remainingStops);
  const deadlines = orders.map((order) => dueAt(order, now));
  const standing = standingAt(orders);
  const made = [];
  let best = null;

  function finishTime(stop, time) {
    const previous = made.at(-1);
    if (!previous && stop.order === standing) {
      const plannedEnd = Math.min(stageSince(standing), now) + STOP_SECONDS[stop.kind] * 1000;
      return Math.max(plannedEnd, now + LEAST_SECONDS_AT_STOP * 1000);
    }
    const start = previous?.point ?? from;
    const riding = start ? rideSeconds(rideMeters(start, stop.point)) : 0;
    return time + Math.round((riding + secondsAt(stop, previous)) * 1000);
  }

  function search(time, lateMs) {
    // Lateness and time only grow, so a sequence that is already no better can be dropped.
    if (best && (lateMs > best.lateMs || (lateMs === best.lateMs && time >= best.finishAt))) return;
    if (queues.every((queue) => queue.length === 0)) {
      best = { stops: [...made], finishAt: time, lateMs };
      return;
    }
    queues.forEach((queue, index) => {
      const [stop] = queue;
      if (!stop || (standing && made.length === 0 && stop.order !== standing)) return;
      const doneAt = finishTime(stop, time);
      made.push({ ...queue.shift(), doneAt });
      search(doneAt, lateMs + (stop.kind === 'handover' ? Math.max(0, doneAt - deadlines[index]) : 0));
      made.pop();
      queue.unshift(stop);
    });
  }

  search(now, 0);
  return best;
}

/** When a plan has the order in its guest's hands. */
export const handoverAt = (plan, orderId) =>
  plan.stops.find((stop) => stop.kind === 'handover' && stop.order.id === orderId).doneAt;
