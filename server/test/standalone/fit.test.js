import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import { rideSeconds } from '../../../rules/index.js';
import { fitFigures, paceIn, waitIn } from '../../learning/fit.js';

const usualMs = (meters) => 450_000 * (meters / 1000) ** 0.54;
/** Evenly spread from 0 to 1, in no order. */
const scatter = (index, step) => (index * step) % 1;

function delivery(index, changes) {
  const rideMeters = 1000 * 20 ** scatter(index, Math.SQRT2);
  const luck = 4 ** (scatter(index, Math.PI - 0.52) - 0.5);
  const rideMs = usualMs(rideMeters) * luck;
  return {
    courierId: `c${index % 20}`,
    venueId: 'usual',
    rideMeters,
    rideMs,
    waitMs: 480_000,
    handoverMs: 60_000,
    ...changes,
  };
}
const fleet = range(2000).map((index) => delivery(index));
const assertNear = (actual, expected, share = 0.05) =>
  assert.ok(Math.abs(actual / expected - 1) < share, `${actual} is not near ${expected}`);

test('with nothing to learn from, the defaults stand', async () => {
  const figures = await fitFigures([
    delivery(0, { rideMeters: null, rideMs: null, waitMs: null, handoverMs: null }),
  ]);
  assert.deepEqual([paceIn(figures, 'c0'), waitIn(figures, 'usual')], [{}, 180]);
});

test('the curve and its spread are found, though one ride in 25 is wild', async () => {
  const pace = paceIn(
    await fitFigures(
      fleet.map((each, index) => (index % 50 < 2 ? { ...each, rideMs: index % 2 ? 40_000 : 9e7 } : each)),
    ),
    'new',
  );
  for (const meters of [1000, 5000, 20_000]) assertNear(rideSeconds(meters, pace) * 1000, usualMs(meters));
  assertNear(pace.rideSpread[0], 4 ** -0.4);
  assertNear(pace.rideSpread[1], 4 ** 0.4);
  assertNear(pace.handoverSeconds, 60);
});

test("a courier's or a venue's own figure leaves the fleet's as its samples grow", async () => {
  for (const [count, courier, venue] of [
    [1, 1.08, 1.19],
    [8, 1.41, 1.66],
    [200, 1.95, 1.98],
  ]) {
    const slow = {
      ...delivery(0),
      courierId: 'slow',
      venueId: 'slow',
      rideMs: 2 * usualMs(1000),
      waitMs: 960_000,
    };
    const figures = await fitFigures([...fleet, ...Array(count).fill(slow)]);
    assertNear(paceIn(figures, 'slow').kmSeconds / 450, courier, 0.08);
    assertNear(waitIn(figures, 'slow') / 480, venue, 0.08);
  }
});

test('rides of one length leave the shape of the curve alone', async () => {
  const pace = paceIn(
    await fitFigures(fleet.map((each) => ({ ...each, rideMeters: 2000, rideMs: 900_000 }))),
    'new',
  );
  assert.equal(pace.exponent, 1);
  assertNear(rideSeconds(2000, pace), 900);
});

test('any few deliveries give finite figures', async () => {
  for (const count of range(1, 12)) {
    const { fleet: figures } = await fitFigures(
      range(count).map((index) => delivery(index, { waitMs: 0, handoverMs: null })),
    );
    assert.ok(Object.values(figures).flat().every(Number.isFinite), JSON.stringify(figures));
  }
});

const withVariedWaits = fleet.map((each, index) => ({
  ...each,
  waitMs: each.waitMs * 3 ** (scatter(index, Math.E) - 0.5),
}));

test('three couriers of twenty who tap "Picked up" on arrival leave the fleet\'s figures alone', async () => {
  const tapsEarly = ({ courierId }) => ['c3', 'c8', 'c15'].includes(courierId);
  const tappedEarly = (each) => ({ ...each, waitMs: 4000, rideMs: each.rideMs + each.waitMs });
  const honest = await fitFigures(withVariedWaits);
  const mixed = await fitFigures(withVariedWaits.map((each) => (tapsEarly(each) ? tappedEarly(each) : each)));

  for (const end of [0, 1]) {
    assertNear(mixed.fleet.waitSpread[end], honest.fleet.waitSpread[end]);
    assertNear(mixed.fleet.rideSpread[end], honest.fleet.rideSpread[end]);
  }
  assertNear(waitIn(mixed, 'usual'), waitIn(honest, 'usual'), 0.02);
  assertNear(paceIn(mixed, 'c0').kmSeconds, paceIn(honest, 'c0').kmSeconds);
  assert.ok(paceIn(mixed, 'c3').kmSeconds > 1.3 * paceIn(honest, 'c3').kmSeconds);
});

test('when every courier has wild waits, the spread says so', async () => {
  const wild = fleet.map((each, index) => ({
    ...each,
    waitMs: 480_000 * 50 ** (scatter(index, Math.E) - 0.5),
  }));
  const { waitSpread } = (await fitFigures(wild)).fleet;
  assertNear(waitSpread[0], 50 ** -0.4);
  assertNear(waitSpread[1], 50 ** 0.4);
});

test("three couriers of twenty who tap the door's steps at home, with no position, are left out", async () => {
  const atHome = ['c3', 'c8', 'c15'];
  const tappedLate = (each) => ({ ...each, rideMs: each.rideMs + 3_600_000 });
  const honest = await fitFigures(fleet);
  const mixed = await fitFigures(
    fleet.map((each) => (atHome.includes(each.courierId) ? tappedLate(each) : each)),
  );
  assert.deepEqual([honest.erraticCouriers, mixed.erraticCouriers], [[], atHome]);
  assertNear(mixed.fleet.kmSeconds, honest.fleet.kmSeconds);
  assertNear(mixed.fleet.rideSpread[1], honest.fleet.rideSpread[1]);
});
