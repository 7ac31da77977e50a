import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  handoverAt,
  judgeOffer,
  metersBetween,
  offerFigures,
  planTrip,
  remainingStops,
  rideSeconds,
  spreadOf,
} from '../index.js';

// Worked by hand on a straight road where one unit is 250 m, a minute's ride.
// A pickup takes 3 minutes, a further one at the same counter 1, and a hand-over 2.
const MINUTE = 60_000;
const UNIT_DEGREES = 250 / metersBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
const spot = (units) => ({ lat: units * UNIT_DEGREES, lon: 0 });
const trip = { from: spot(0), now: 0, rideMeters: (a, b) => Math.round(metersBetween(a, b)) };
const iso = (minutes) => new Date(minutes * MINUTE).toISOString();

const offer = (id, venueAt, guestAt, allowanceMinutes) => ({
  id,
  code: id,
  status: 'available',
  venue: { id: `venue at ${venueAt}`, ...spot(venueAt) },
  guestLat: spot(guestAt).lat,
  guestLon: 0,
  allowanceMinutes,
  events: [],
});
const held = (id, status, venueAt, guestAt, dueIn, since = 0) => ({
  ...offer(id, venueAt, guestAt),
  status,
  acceptedAt: iso(-60),
  deadlineAt: iso(dueIn),
  events: [{ at: iso(since) }],
});
const stopsOf = (orders, changes) =>
  planTrip({ ...trip, orders, ...changes }).stops.map(
    ({ kind, order, doneAt }) => `${kind} ${order.id} ${doneAt / MINUTE}`,
  );
const judge = (candidate, inHand, changes) =>
  judgeOffer({ ...trip, offer: candidate, held: inHand, ...changes });
function verdict(candidate, ...inHand) {
  const { addedMs, ...rest } = judge(candidate, inHand);
  return rest;
}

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
  assert.deepEqual(verdict(offer('B', 2, 9, 21), inHand), { kind: 'fits', minutes: 4 });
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
  assert.deepEqual(stopsOf([held('A', 'at_venue', 0, 1, 19, -1)]), ['pickup A 2', 'handover A 5']);
  assert.deepEqual(stopsOf([held('A', 'at_guest', 9, 0, 19, -30)]), ['handover A 0.75']);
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

test('every plan makes each remaining stop once, in order, with finite times and none done in the past', () => {
  const units = fc.integer({ min: -12, max: 12 }).map((halves) => halves / 2);
  const ago = fc.integer({ min: -30, max: 0 });
  const place = fc
    .tuple(units, ago, fc.boolean())
    .map(([at, minute, coarse]) => ({ ...spot(at), at: minute * MINUTE, coarse }));
  const stage = fc.tuple(
    fc.constantFrom('accepted', 'at_venue', 'picked_up', 'at_guest'),
    units,
    units,
    fc.nat(40),
    ago,
  );
  const extras = fc.record({
    readyAt: fc.option(fc.nat(20).map(iso)),
    tapPlace: fc.option(place),
    reports: fc.subarray([{ reason: 'venue_delay' }, { reason: 'guest_unreachable' }]),
  });
  const rows = fc.array(fc.tuple(stage, extras), { minLength: 1, maxLength: 3 });
  const property = fc.property(rows, fc.option(place), fc.option(place), (all, from, setOut) => {
    const orders = all.map(([row, extra], index) => ({ ...held(`${index}`, ...row), ...extra }));
    const plan = planTrip({ ...trip, orders, from, setOut });
    const kinds = (stops) => stops.map(({ kind }) => kind);
    for (const order of orders) {
      assert.deepEqual(
        kinds(plan.stops.filter((stop) => stop.order === order)),
        kinds(remainingStops(order)),
      );
    }
    for (const stop of plan.stops) {
      assert.ok(stop.doneAt >= Math.max(0, stop.arriveAt));
      assert.ok(Object.values(spreadOf(plan, stop, trip)).every(Number.isFinite));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("an offer's figures are the server's, and pay per km counts the ride to the venue too", () => {
  const routed = { ...offer('A', 2, 8, 19), payout: '6.50', toGuestMeters: 1500, estimated: false };
  const figures = { toVenueMeters: 500, toGuestMeters: 1500, estimated: false, pay: 6.5, payPerKm: 3.25 };
  assert.deepEqual(offerFigures({ ...routed, toVenueMeters: 500 }), figures);
  assert.deepEqual(offerFigures({ ...routed, toVenueMeters: null }), {
    ...figures,
    toVenueMeters: null,
    payPerKm: null,
  });
});

test('with no position there is no verdict', () => {
  assert.equal(judge(offer('A', 2, 8, 19), [], { from: null }), null);
});

test("a pickup waits for the kitchen and then for the venue's usual wait, and both count as added time", () => {
  const cooking = { ...offer('A', 2, 8, 19), readyAt: iso(9), venueWaitSeconds: 300 };
  assert.deepEqual(stopsOf([cooking]), ['pickup A 14', 'handover A 22']);
  assert.deepEqual(judge(cooking, []), { kind: 'late', minutes: 3, addedMs: 22 * MINUTE });
});

test('an offer that is late itself and makes another late says both', () => {
  const inHand = held('K7Q2', 'accepted', 2, 8, 13);
  assert.deepEqual(verdict(offer('B', 2, 30, 19), inHand), {
    kind: 'bothLate',
    code: 'K7Q2',
    minutes: 1,
    ownMinutes: 19,
  });
});

test('with orders in hand, a thin margin on any of them is tight', () => {
  assert.deepEqual(verdict(offer('B', 2, 9, 17.25), held('A', 'accepted', 2, 8, 40)), { kind: 'tight' });
  assert.deepEqual(verdict(offer('B', 2, 9, 40), held('A', 'accepted', 2, 8, 14.25)), { kind: 'tight' });
});

test('a fleet whose times are known to vary needs a wider margin for green', () => {
  const pace = { learnedShare: 1, rideSpread: [0.6, 2], waitSpread: [0.3, 3] };
  assert.equal(judge(offer('A', 2, 8, 19), [], { pace }).kind, 'tight');
  assert.equal(judge(offer('A', 2, 8, 26), [], { pace }).kind, 'spare');
});

test('a ride follows the learned curve, and under way takes its share of the whole leg', () => {
  const pace = { kmSeconds: 300, exponent: 0.5 };
  assert.deepEqual(
    [rideSeconds(4000, pace), rideSeconds(1000, pace, 4000), rideSeconds(0, pace)],
    [600, 150, 0],
  );
  assert.deepEqual(stopsOf([held('A', 'picked_up', -12, 4, 30, -8)], { pace }), ['handover A 4.5']);
});

test('a counter is finished before it is left, however late another order is', () => {
  const orders = [held('A', 'picked_up', 0, 9, 1), held('B', 'accepted', 0, -3, 60)];
  for (const from of [spot(0), null, { ...spot(6), coarse: true }]) {
    assert.equal(stopsOf(orders, { from })[0], 'pickup B 1');
  }
});

test('pickups at one counter stay together, the readier first', () => {
  const orders = [{ ...held('A', 'accepted', 2, 8, 60), readyAt: iso(10) }, held('B', 'accepted', 2, 3, 8)];
  assert.deepEqual(stopsOf(orders).slice(0, 2), ['pickup B 5', 'pickup A 13']);
});

test('equal sequences keep their order as the clock ticks, however the orders are listed', () => {
  const orders = [held('A', 'at_venue', 0, 7, 15, -1), held('B', 'at_venue', 0, -7, 15, -0.5)];
  const sequences = Array.from({ length: 600 }, (_, tick) =>
    planTrip({ ...trip, now: tick * 3001, orders: tick % 2 ? orders : orders.toReversed() })
      .stops.map(({ order }) => order.id)
      .join(''),
  );
  assert.deepEqual([...new Set(sequences)], ['ABAB']);
});

test('the end of a wait holds still, and moves only in spells once the wait overruns', () => {
  const waiting = { ...held('A', 'at_venue', 0, 4, 60), venueWaitSeconds: 480 };
  const ends = [0, 4, 7, 9, 15, 17].map((minute) => stopsOf([waiting], { now: minute * MINUTE })[0]);
  assert.deepEqual(
    ends,
    [8, 8, 8, 16, 16, 24].map((minute) => `pickup A ${minute}`),
  );
});

test('with no news, the trip counts down from the newest position or step', () => {
  const riding = [held('A', 'picked_up', 0, 10, 30)];
  const at = (units, minute) => ({ from: { ...spot(units), at: minute * MINUTE }, now: 6 * MINUTE });
  assert.deepEqual(stopsOf(riding, at(-20, -5)), ['handover A 12']);
  assert.deepEqual(stopsOf(riding, at(2, 4)), ['handover A 14']);
});

test('a door that was left, or where nobody answers, goes last and holds nobody up', () => {
  const carried = held('B', 'picked_up', 0, 10, 60, -9);
  const atDoor = held('A', 'at_guest', 0, 0, -5, -1);
  const unreachable = { ...atDoor, reports: [{ reason: 'guest_unreachable' }] };
  assert.deepEqual(stopsOf([atDoor, carried]), ['handover A 1', 'handover B 13']);
  assert.deepEqual(stopsOf([atDoor, carried], { from: spot(4) }), ['handover B 8', 'handover A 0']);
  assert.deepEqual(stopsOf([unreachable, carried]), ['handover B 12', 'handover A 0']);
});

test("a courier at a guest's door goes there first, though a counter that they left is overdue", () => {
  const orders = [held('A', 'at_venue', 0, -2, 1, -9), held('B', 'picked_up', 0, 10, 60, -12)];
  assert.deepEqual(stopsOf(orders, { from: spot(9.8) }), [
    'handover B 2.2',
    'pickup A 15.2',
    'handover A 19.2',
  ]);
});

test('given where the courier set out, the sequence follows the way that they have gone', () => {
  const orders = [held('due', 'picked_up', 0, -6, 5, -3), held('other', 'picked_up', 0, 9, 60, -3)];
  assert.match(stopsOf(orders, { from: spot(3) })[0], /due/);
  assert.match(stopsOf(orders, { from: spot(3), setOut: null })[0], /other/);
});

test('a courier who rides from the counter towards its guest has the order, tapped or not', () => {
  const forgotten = held('A', 'at_venue', 0, 10, 30, -9);
  const changes = { from: spot(6), setOut: null };
  assert.deepEqual(stopsOf([forgotten], changes), ['pickup A 0', 'handover A 6']);
  assert.deepEqual(stopsOf([{ ...forgotten, readyAt: iso(5) }], changes), ['pickup A 9', 'handover A 21']);
});

test('the spread narrows as the trip shortens', () => {
  const spreads = [
    [held('A', 'accepted', 2, 10, 30), 0],
    [held('A', 'picked_up', 2, 10, 30), 2],
    [held('A', 'picked_up', 2, 10, 30), 8],
  ].map(([order, units]) => {
    const plan = planTrip({ ...trip, from: spot(units), orders: [order] });
    const { soonerMs, laterMs } = spreadOf(plan, plan.stops.at(-1), trip);
    return Math.round((soonerMs + laterMs) / 1000);
  });
  assert.deepEqual(spreads, [550, 384, 127]);
});

test('a wait for the kitchen takes up the spread of the ride to it', () => {
  const [near, far] = [0, -8].map((units) => {
    const orders = [{ ...held('A', 'accepted', 0, 10, 60), readyAt: iso(20) }];
    const plan = planTrip({ ...trip, from: spot(units), orders });
    return spreadOf(plan, plan.stops.at(-1), trip);
  });
  assert.deepEqual(far, near);
});
