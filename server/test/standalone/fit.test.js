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
