import { metersBetween, planTrip } from '../index.js';

// Worked by hand on a straight road where one unit is 250 m, a minute's ride.
// A pickup takes 3 minutes, a further one at the same counter 1, and a hand-over 2.
export const MINUTE = 60_000;
const UNIT_DEGREES = 250 / metersBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
export const spot = (units) => ({ lat: units * UNIT_DEGREES, lon: 0 });
export const trip = { from: spot(0), now: 0, rideMeters: (a, b) => Math.round(metersBetween(a, b)) };
export const iso = (minutes) => new Date(minutes * MINUTE).toISOString();

export const offer = (id, venueAt, guestAt, allowanceMinutes) => ({
  id,
  code: id,
  status: 'available',
  venue: { id: `venue at ${venueAt}`, ...spot(venueAt) },
  guestLat: spot(guestAt).lat,
  guestLon: 0,
  allowanceMinutes,
  events: [],
});
export const held = (id, status, venueAt, guestAt, dueIn, since = 0) => ({
  ...offer(id, venueAt, guestAt),
  status,
  acceptedAt: iso(-60),
  deadlineAt: iso(dueIn),
  events: [{ at: iso(since) }],
  ...(status === 'at_guest' && { door: 'here', doorAt: iso(since), triedAt: iso(since) }),
});
export const stopsOf = (orders, changes) =>
  planTrip({ ...trip, orders, ...changes }).stops.map(
    ({ kind, order, doneAt }) => `${kind} ${order.id} ${doneAt / MINUTE}`,
  );
