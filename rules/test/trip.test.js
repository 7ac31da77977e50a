import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateRideMeters, handoverAt, judgeOffer, offerFigures, planTrip } from '../index.js';

// Worked by hand on a straight road where one unit of latitude is 250 m, a minute's ride.
// A pickup takes 3 minutes, a further one at the same counter 1, and a hand-over 2.
const MINUTE = 60_000;
const trip = { from: { lat: 0, lon: 0 }, now: 0, rideMeters: (a, b) => Math.abs(a.lat - b.lat) * 250 };
const iso = (minutes) => new Date(minutes * MINUTE).toISOString();

const offer = (id, venueAt, guestAt, allowanceMinutes) => ({
  id,
  code: id,
  status: 'available',
  venue: { id: `venue at ${venueAt}`, lat: venueAt, lon: 0 },
  guestLat: guestAt,
  guestLon: 0,
  allowanceMinutes,
  events: [],
});
const held = (id, status, venueAt, guestAt, dueIn, since = 0) => ({
  ...offer(id, venueAt, guestAt),
  status,
  deadlineAt: iso(dueIn),
  events: [{ at: iso(since) }],
});
const stopsOf = (orders) =>
  planTrip({ ...trip, orders }).stops.map(
    ({ kind, order, doneAt }) => `${kind} ${order.id} ${doneAt / MINUTE}`,
  );
const verdict = (candidate, ...inHand) => judgeOffer({ ...trip, offer: candidate, held: inHand });

test('one order takes both rides and both stops', () => {
  assert.deepEqual(stopsOf([offer('A', 2, 8, 19)]), ['pickup A 5', 'handover A 13']);
});

test('alone, an offer has time to spare, is tight, or is late', () => {
  assert.deepEqual(verdict(offer('A', 2, 8, 19)), { kind: 'spare', minutes: 6 });
  assert.deepEqual(verdict(offer('A', 2, 12, 19)), { kind: 'tight' });
  assert.deepEqual(verdict(offer('A', 2, 18, 19)), { kind: 'late', minutes: 4 });
});

test('a second order from the same counter adds a minute there, its ride and its hand-over', () => {
  const inHand = held('A', 'accepted', 2, 8, 19);
  assert.deepEqual(verdict(offer('B', 2, 9, 19), inHand), { kind: 'fits', minutes: 4 });
});

test('an offer in the other direction makes a held order late', () => {
  // B first: picked up at 4, handed over at 7, and A at 7 + 7 + 2 = 16. A first would leave B 7 minutes late.
  const inHand = held('K7Q2', 'picked_up', 0, 5, 11);
  assert.deepEqual(verdict(offer('B', -1, -2, 12), inHand), { kind: 'delays', code: 'K7Q2', minutes: 5 });
});

test('an offer that can wait its turn is itself the late one', () => {
  // A at 7, B picked up at 7 + 6 + 3 = 16 and handed over at 19.
  assert.deepEqual(verdict(offer('B', -1, -2, 17), held('A', 'picked_up', 0, 5, 11)), {
    kind: 'late',
    minutes: 2,
  });
});

test('an order that is late anyway is neither blamed on the offer nor called on time', () => {
  const inHand = held('A', 'picked_up', 0, 5, 1);
  assert.deepEqual(verdict(offer('B', 6, 7, 19), inHand), { kind: 'alreadyLate', code: 'A', minutes: 7 });
});

test('a nearer guest waits when the farther one is due first', () => {
  const orders = [held('near', 'picked_up', 0, -1, 30), held('far', 'picked_up', 0, 4, 6)];
  assert.deepEqual(stopsOf(orders), ['handover far 6', 'handover near 13']);
});

test('the stop where the courier stands comes first, needs no ride, and never ends in the past', () => {
  assert.deepEqual(stopsOf([held('A', 'at_venue', 9, 10, 19, -1)]), ['pickup A 2', 'handover A 5']);
  assert.deepEqual(stopsOf([held('A', 'at_guest', 9, 10, 19, -30)]), ['handover A 0.75']);
});

test('an arrival that a later step elsewhere has overtaken no longer says where the courier is', () => {
  const orders = [held('A', 'at_venue', 9, 10, 40, -10), held('B', 'picked_up', 0, 1, 40, -1)];
  assert.deepEqual(stopsOf(orders), ['handover B 3', 'pickup A 14', 'handover A 17']);
});

test('with no position, the trip starts at its first stop', () => {
  assert.equal(
    handoverAt(planTrip({ ...trip, from: null, orders: [offer('A', 2, 8, 19)] }), 'A'),
    11 * MINUTE,
  );
});

test('every plan makes each stop once, with each pickup before its hand-over', () => {
  const spot = fc.integer({ min: -20, max: 20 });
  const anyOrder = fc.tuple(fc.constantFrom('accepted', 'at_venue'), spot, spot, fc.nat(40));
  const property = fc.property(fc.array(anyOrder, { minLength: 1, maxLength: 3 }), (rows) => {
    const orders = rows.map((row, index) => held(`${index}`, ...row));
    const { stops } = planTrip({ ...trip, orders });
    for (const order of orders) {
      assert.deepEqual(
        stops.filter((stop) => stop.order === order).map(({ kind }) => kind),
        ['pickup', 'handover'],
      );
    }
  });
  fc.assert(property, { seed: 1 });
});

test('pay per km counts the ride to the venue too', () => {
  const figures = offerFigures({ ...offer('A', 2, 8, 19), payout: '6.50' }, trip.from, trip.rideMeters);
  assert.deepEqual(figures, { toVenueMeters: 500, toGuestMeters: 1500, pay: 6.5, payPerKm: 3.25 });
});

test('an unrouted ride is the straight line and a detour', () => {
  assert.equal(Math.round(estimateRideMeters({ lat: 60, lon: 25 }, { lat: 60.01, lon: 25 })), 1557);
});
