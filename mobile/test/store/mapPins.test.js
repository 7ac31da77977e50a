import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { pinSize, spreadPins } from '../../utils/mapPins.js';

const pinAt = (lat, lon, label) => ({ point: { lat, lon }, label });

/** Web Mercator, as the maps have it. */
function onScreen({ lat, lon }, zoom) {
  const pixelsPerRadian = (256 * 2 ** zoom) / (2 * Math.PI);
  const radians = (degrees) => (degrees * Math.PI) / 180;
  return { x: radians(lon) * pixelsPerRadian, y: Math.asinh(Math.tan(radians(lat))) * pixelsPerRadian };
}

test('at any zoom no pin covers more than the border of another, and the first stays in its place', () => {
  const nearby = fc.integer({ min: 0, max: 30 }).map((steps) => steps / 10_000);
  const pin = fc
    .tuple(nearby, nearby, fc.constantFrom(undefined, '2', '1·3'))
    .map(([north, east, label]) => pinAt(60 + north, 25 + east, label));
  const trips = fc.array(pin, { minLength: 2, maxLength: 7 });
  fc.assert(
    fc.property(trips, fc.integer({ min: 10, max: 18 }), (pins, zoom) => {
      const spread = spreadPins(pins, zoom);
      assert.equal(spread[0], pins[0]);
      const boxes = spread.map((each) => ({ ...onScreen(each.point, zoom), ...pinSize(each) }));
      for (const [index, a] of boxes.entries()) {
        for (const b of boxes.slice(0, index)) {
          const coveredX = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
          const coveredY = (a.height + b.height) / 2 - Math.abs(a.y - b.y);
          assert.ok(Math.min(coveredX, coveredY) <= 3);
        }
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('pins that are clear of each other are not moved', () => {
  const pins = [pinAt(60, 25, '1'), pinAt(60.001, 25, '2')];
  assert.deepEqual(spreadPins(pins, 15), pins);
});

test('a pin at the edge of the room is moved along it, and not out of it', () => {
  const pins = [pinAt(60, 25, '1'), pinAt(59.9999, 25)];
  const room = { point: { lat: 60, lon: 25 }, width: 200, height: 10 };
  const [, courier] = spreadPins(pins, 14, room);
  assert.equal(courier.point.lat.toFixed(4), '59.9999');
  assert.notEqual(courier.point.lon, 25);
});
