import {
  estimateRideMeters,
  guestPoint,
  hasReached,
  isActive,
  isOver,
  pairsAmong,
} from '../../rules/index.js';

/** Takes an order's view or its row. */
const stopsOf = (order) => [order.venue ?? { lat: order.venueLat, lon: order.venueLon }, guestPoint(order)];
const stopsAhead = (order) => stopsOf(order).slice(hasReached(order.status, 'picked_up') ? 1 : 0);

const toPair = (point) => point && [point.lat, point.lon];
const rideMetersOf = (ride) => ride && ride.rideMeters;
const lengthOf = (ride, [from, to]) => ride?.meters ?? Math.round(estimateRideMeters(from, to));

/**
 * The FIGURE_FIELDS for each of `asks`, which are `{order, position, inHand}`. They are measured together, so
 * many orders for one courier, or one order for many couriers, take a few searches. `options` go to `measure`.
 */
export async function measureFigures({ streets, learned }, asks, options) {
  const plans = asks.map(({ order, position = null, inHand }) => {
    const others = inHand.filter(({ id, status }) => id !== order.id && isActive(status)).map(stopsAhead);
    const points = [position].concat(stopsOf(order), ...others);
    return { order, position, points, pairs: pairsAmong(points) };
  });
  const all = await streets.measure([].concat(...plans.map(({ pairs }) => pairs)), options);

  let next = 0;
  return plans.map(({ order, position, points, pairs }) => {
    const rides = all.slice(next, (next += pairs.length));
    const [toGuest, toVenue] = rides;
    return {
      toVenueMeters: position && lengthOf(toVenue, pairs[1]),
      toGuestMeters: lengthOf(toGuest, pairs[0]),
      estimated: !toGuest || Boolean(position && (!toVenue || position.coarse)),
      venueWaitSeconds: learned.waitAt(order.venueId),
      legs: rides.some(Boolean) ? { points: points.map(toPair), meters: rides.map(rideMetersOf) } : {},
    };
  });
}

/**
 * The `views` with their figures, for a courier at `position` with the active ones of `inHand` (views or rows).
 * It waits for the map's thread, so it is never called inside a transaction. Calls that name the same `caller`
 * wait for each other, which is for large ones: a socket message must not wait behind a courier's lists.
 */
export async function withFigures(service, { position, inHand, caller }, views) {
  const asks = views.filter((view) => !isOver(view.status)).map((order) => ({ order, position, inHand }));
  const figures = await measureFigures(service, asks, { caller });
  let next = 0;
  return views.map((view) => (isOver(view.status) ? view : { ...view, ...figures[next++] }));
}
