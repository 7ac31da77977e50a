import { group } from 'd3-array';
import { guestPoint, rideSeconds } from '../../rules/index.js';
import { HOUR, MINUTE, SECOND } from '../common/index.js';
import { venuePoint } from '../orders/views.js';
import { measureRides, MEMORY_MS, selectStepsAtStops } from './deliveries.js';
import { paceIn, waitIn } from './fit.js';
import { isTrueTap } from './timings.js';

/** A large fleet's newest offers are all seconds old, so the last hour is read in slices. */
const SLICE_MS = 10 * MINUTE;
const OFFERS_PER_SLICE = 40;
const EARLIER_OFFERS = 300;
/** Under a long offer lead, couriers rightly pass over an order that is far from ready. */
const LONGEST_USEFUL_LEAD_MS = 30 * MINUTE;
/** Time beyond this multiple of the usual ride is put down to other orders' stops. */
const SLOWEST_RIDE_FACTOR = 1.5;

/** When an order starts to need a courier. */
export const wantedAt = ({ offerAt, readyAt }) => Math.max(offerAt, (readyAt ?? 0) - LONGEST_USEFUL_LEAD_MS);

/**
 * What has become of recent offers so far, as outcomes.js needs it. It reads a fixed number of rows, however
 * long the history. `figures` are the usual times to compare them with.
 */
export async function readRecentOffers({ db, streets }, figures, now) {
  const orders = await readOrders(db, now);
  if (orders.length === 0) return [];
  const offers = await withTrueTaps(db, orders, figures);

  const finished = offers.filter(({ order, taps }) => hasReachedDoor(taps) && order.guestErasedAt === null);
  const ends = finished.map(({ order }) => [venuePoint(order), guestPoint(order)]);
  const meters = await measureRides(streets, ends);
  const deliveries = new Map(
    finished.map((offer, index) => [offer, deliveryOf(offer, meters[index], figures)]),
  );

  return offers.map((offer) => ({ ...collectionOf(offer, now), delivery: deliveries.get(offer) ?? null }));
}

async function readOrders(db, now) {
  const orders = [];
  for (let until = now; until > now - HOUR; until -= SLICE_MS) {
    orders.push(...(await readNewest(db, OFFERS_PER_SLICE, { after: until - SLICE_MS, until })));
  }
  orders.push(...(await readNewest(db, EARLIER_OFFERS, { after: now - MEMORY_MS, until: now - HOUR })));
  return orders.filter((order) => wantedAt(order) <= now);
}

const readNewest = (db, count, { after, until }) =>
  db
    .selectFrom('orders')
    .select(['id', 'courierId', 'offerAt', 'readyAt', 'acceptedAt', 'endedAt'])
    .select(['venueId', 'venueLat', 'venueLon', 'guestLat', 'guestLon', 'guestErasedAt'])
    .where('offerAt', '>', after)
    .where('offerAt', '<=', until)
    .orderBy('offerAt', 'desc')
    .orderBy('id', 'desc')
    .limit(count)
    .execute();

/** Each order with the times of the `taps` that can be believed, by status. */
async function withTrueTaps(db, orders, { erraticCouriers }) {
  const ids = orders.map(({ id }) => id);
  const steps = await selectStepsAtStops(db).where('orders.id', 'in', ids).execute();
  const stepsByOrder = group(steps, (step) => step.orderId);
  const erratic = new Set(erraticCouriers);

  return orders.map((order) => {
    const own = stepsByOrder.get(order.id) ?? [];
    const believed = erratic.has(order.courierId) ? [] : own.filter(isTrueTap);
    const taps = Object.fromEntries(believed.map((step) => [step.status, step.at]));
    return { order, taps, hasSteps: own.length > 0 };
  });
}

const hasReachedDoor = (taps) => ['at_venue', 'picked_up', 'at_guest'].every((status) => status in taps);

function collectionOf({ order, taps, hasSteps }, now) {
  // If the arrival can't be believed, all that is known is that it came after the take.
  const unreachedAt = hasSteps ? order.acceptedAt : (order.endedAt ?? now);
  return {
    ageMs: now - wantedAt(order),
    isReached: 'at_venue' in taps,
    reachMs: Math.max(0, (taps.at_venue ?? unreachedAt) - wantedAt(order)),
  };
}

function deliveryOf({ order, taps }, rideMeters, figures) {
  const waitedFrom = Math.max(taps.at_venue, order.readyAt ?? 0);
  const leftAt = Math.max(taps.picked_up, waitedFrom);
  const carriedMs = Math.max(0, taps.at_guest - leftAt);
  const usualRideMs = rideSeconds(rideMeters, paceIn(figures)) * SECOND;
  const rideMs = Math.min(carriedMs, usualRideMs * SLOWEST_RIDE_FACTOR);
  return {
    waitFactor: (leftAt - waitedFrom) / (waitIn(figures, order.venueId) * SECOND),
    rideFactor: usualRideMs > 0 ? rideMs / usualRideMs : 1,
    detourMs: carriedMs - rideMs,
  };
}
