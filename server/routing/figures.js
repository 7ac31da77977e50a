import {
  estimateRideMeters,
  isActive,
  isOver,
  pairsAmong,
  remainingStops,
  stopsOf,
} from '../../rules/index.js';

const toPair = (point) => point && [point.lat, point.lon];
const rideMetersOf = (ride) => ride && ride.rideMeters;
const lengthOf = (ride, [from, to]) => ride?.meters ?? Math.round(estimateRideMeters(from, to));

/** The rides to measure, among the courier, the order's stops and those left of the other active orders. */
function planRides({ order, position = null, inHand }) {
  const others = inHand.filter(({ id, status }) => id !== order.id && isActive(status));
  const stops = [...stopsOf(order), ...others.flatMap(remainingStops)];
  const points = [position, ...stops.map((stop) => stop.point)];
  return { order, position, points, pairs: pairsAmong(points) };
}

function figuresOf({ order, position, points, pairs }, rides, learned) {
  const [toGuest, toVenue] = rides;
  const [guestPair, venuePair] = pairs;
  return {
    toVenueMeters: position && lengthOf(toVenue, venuePair),
    toGuestMeters: lengthOf(toGuest, guestPair),
    estimated: !toGuest || Boolean(position && (!toVenue || position.coarse)),
    venueWaitSeconds: learned.waitAt(order.venueId),
    legs: rides.some(Boolean) ? { points: points.map(toPair), meters: rides.map(rideMetersOf) } : {},
  };
}

/**
 * The FIGURE_FIELDS for each of `requests`, which are `{order, position, inHand}`. They are measured together,
 * so many orders for one courier, or one order for many couriers, take a few searches. `options` go to `measure`.
 */
export async function measureFigures({ streets, learned }, requests, options) {
  const plans = requests.map(planRides);
  const allPairs = plans.flatMap((plan) => plan.pairs);
  const allRides = await streets.measure(allPairs, options);

  let start = 0;
  return plans.map((plan) => {
    const rides = allRides.slice(start, start + plan.pairs.length);
    start += plan.pairs.length;
    return figuresOf(plan, rides, learned);
  });
}

/**
 * The `views` with their figures, for a courier at `position` with the active ones of `inHand`.
 * It waits for the map's thread, so it is never called inside a transaction. Calls that name the same `caller`
 * wait for each other, which is for large ones: a socket message must not wait behind a courier's lists.
 */
export async function withFigures(service, { position, inHand, caller }, views) {
  const live = views.filter((view) => !isOver(view.status));
  const requests = live.map((order) => ({ order, position, inHand }));
  const figures = await measureFigures(service, requests, { caller });
  return views.map((view) => ({ ...view, ...figures[live.indexOf(view)] }));
}
