import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  doorsBefore,
  handoverAt,
  planTrip,
  remainingStops,
  rideSeconds,
  spreadOf,
  visitsOf,
} from '../index.js';
import { held, iso, MINUTE, offer, spot, stopsOf, trip } from './road.js';

test('one order takes both rides and both stops', () => {
  assert.deepEqual(stopsOf([offer('A', 2, 8, 19)]), ['pickup A 5', 'handover A 13']);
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
    arrivalPlace: fc.option(place),
    door: fc.constantFrom('here', 'left', 'returning'),
    reports: fc.subarray([{ reason: 'venue_delay' }, { reason: 'guest_unreachable' }]),
  });
  const rows = fc.array(fc.tuple(stage, extras), { minLength: 1, maxLength: 3 });
  const property = fc.property(
    rows,
    fc.option(place),
    fc.option(place),
    fc.nat(3),
    (all, from, setOut, next) => {
      const orders = all.map(([row, { door, ...extra }], index) => {
        const order = { ...held(`${index}`, ...row), ...extra };
        return order.status === 'at_guest' ? { ...order, door } : order;
      });
      const plan = planTrip({ ...trip, orders, from, setOut, nextOrderId: `${next}` });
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
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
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

test('pickups at one counter are one visit, the readier first', () => {
  const orders = [{ ...held('A', 'accepted', 2, 8, 60), readyAt: iso(6) }, held('B', 'accepted', 2, 7, 60)];
  assert.deepEqual(stopsOf(orders), ['pickup B 5', 'pickup A 9', 'handover B 16', 'handover A 19']);
  assert.equal(visitsOf(planTrip({ ...trip, orders })).length, 3);
});

test('a counter is visited twice when a bag that is far from ready would hold up a ready one', () => {
  const orders = [{ ...held('A', 'accepted', 2, 8, 19), readyAt: iso(40) }, held('B', 'accepted', 2, 7, 19)];
  assert.deepEqual(stopsOf(orders), ['pickup B 5', 'handover B 12', 'pickup A 43', 'handover A 51']);
});

test('two orders for one door are one stop, but a neighbour at the same pin is another', () => {
  const orders = [
    held('A', 'picked_up', 0, 4, 60),
    held('B', 'picked_up', 0, 4.1, 60),
    { ...held('C', 'picked_up', 0, 4, 60), guestAddress: 'Next door' },
  ];
  const plan = planTrip({ ...trip, orders });
  assert.deepEqual(
    orders.map(({ id }) => doorsBefore(plan, id)),
    [0, 0, 1],
  );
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

test('a door that was left goes last and holds nobody up, but a report alone leaves none', () => {
  const unreachable = { ...held('A', 'at_guest', 0, 0, -5, -1), reports: [{ reason: 'guest_unreachable' }] };
  const orders = [unreachable, held('B', 'picked_up', 0, 10, 60, -9)];
  assert.deepEqual(stopsOf(orders), ['handover A 1', 'handover B 13']);
  assert.deepEqual(stopsOf([{ ...unreachable, door: 'left' }, orders[1]]), ['handover B 12', 'handover A 0']);
});

test("a courier at a guest's door goes there first, though a counter that they left is overdue", () => {
  const orders = [held('A', 'at_venue', 0, -2, 1, -9), held('B', 'picked_up', 0, 10, 60, -12)];
  assert.deepEqual(stopsOf(orders, { from: spot(9.8) }), [
    'handover B 2.2',
    'pickup A 15.2',
    'handover A 19.2',
  ]);
});

test('the trip starts at the next stop, whatever the plan would choose', () => {
  const orders = [held('due', 'picked_up', 0, -6, 5, -3), held('other', 'picked_up', 0, 9, 60, -3)];
  assert.match(stopsOf(orders, { from: spot(3) })[0], /due/);
  assert.match(stopsOf(orders, { from: spot(3), nextOrderId: 'other' })[0], /other/);
});

test('a courier who rides from the counter towards its guest has the order, tapped or not', () => {
  const forgotten = held('A', 'at_venue', 0, 10, 30, -9);
  const changes = { from: spot(6), nextOrderId: 'A' };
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
