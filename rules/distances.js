import { guestPoint, metersBetween } from './geo.js';

// "Ride metres" are what times are worked out from. They are street metres, with each metre on foot counted as
// the several that could be ridden meanwhile. `toVenueMeters` and `toGuestMeters` are plain lengths.

/** An order's fields that depend on who asks and from where. They have no version: the latest copy stands. */
export const FIGURE_FIELDS = ['toVenueMeters', 'toGuestMeters', 'estimated', 'venueWaitSeconds', 'legs'];

/** How much longer a ride along streets is than the straight line. */
const DETOUR_FACTOR = 1.4;

export const estimateRideMeters = (from, to) => metersBetween(from, to) * DETOUR_FACTOR;

/**
 * The `[from, to]` pairs that an order's `legs` measure. `legs` is `{points, meters}`: `points` is this
 * function's argument, each as `[lat, lon]`, and `meters` has each pair's ride metres, or null off the map.
 * `courier` is null with no position, and `stops` are those of the other orders in hand. With no map it is `{}`.
 */
export function pairsAmong([courier, venue, guest, ...stops]) {
  const pairs = [[venue, guest]];
  if (courier) pairs.push([courier, venue], [courier, guest]);
  for (const stop of stops) pairs.push([stop, venue], [venue, stop], [stop, guest], [guest, stop]);
  return pairs;
}

/**
 * A ride from near where an `approach` was measured. The streets' difference from the estimate is taken to lie
 * evenly along the way, so it can't grow however far the courier has strayed.
 */
export function fromNearby(from, to, approach) {
  const left = metersBetween(from, to);
  const share = left / (left + metersBetween(approach.from, from));
  const difference = approach.meters - estimateRideMeters(approach.from, to);
  return Math.max(left, estimateRideMeters(from, to) + difference * share);
}

/** Returns `rideMeters(from, to)`: by streets where the orders' `legs` know the ride, and else the estimate. */
export function rideMetersAmong(orders) {
  // Equal coordinates get one and the same place.
  const places = [];
  function placeAt(lat, lon) {
    const known = places.find((place) => place.lat === lat && place.lon === lon);
    if (known) return known;
    const place = { lat, lon, onward: new Map(), approaches: [], isStop: false };
    places.push(place);
    return place;
  }
  const placeOf = ({ lat, lon }) => placeAt(lat, lon);

  for (const order of orders) {
    for (const stop of [order.venue, guestPoint(order)]) placeOf(stop).isStop = true;
    if (!order.legs?.points) continue;
    const ends = order.legs.points.map((point) => point && placeAt(...point));
    pairsAmong(ends).forEach(([from, to], index) => {
      const meters = order.legs.meters[index];
      if (meters === null) return;
      from.onward.set(to, meters);
      // A courier who has just left a stop is nearer to it than to where they were measured.
      to.approaches.push({ from, meters });
    });
  }

  function workOut(from, to) {
    if (from === to) return 0;
    if (from.isStop || to.approaches.length === 0) return estimateRideMeters(from, to);
    const moved = (approach) => metersBetween(approach.from, from);
    const nearest = to.approaches.reduce((a, b) => (moved(b) < moved(a) ? b : a));
    return fromNearby(from, to, nearest);
  }

  return (start, end) => {
    const from = placeOf(start);
    const to = placeOf(end);
    if (!from.onward.has(to)) from.onward.set(to, workOut(from, to));
    return from.onward.get(to);
  };
}
