import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offset } from '../../../server/common/geo.js';
import { routeRemainder } from '../../utils/routeRemainder.js';

const at = (north, east) => offset({ lat: 60, lon: 25 }, north, east);
const route = { line: [at(0, 0), at(300, 0), at(300, 100)], meters: 400, seconds: 100, estimated: false };

test('what remains of a route shrinks to nothing at the door, and is gone for a courier who has left it', () => {
  const left = (north, east) => routeRemainder(route, at(north, east));
  const figures = [left(0, 0), left(200, 0), left(300, 80), left(300, 100)].map(({ meters, seconds }) =>
    [meters, seconds].map(Math.round),
  );
  assert.deepEqual(figures, [
    [400, 100],
    [200, 50],
    [20, 5],
    [0, 0],
  ]);
  assert.equal(left(0, 400), null);
});
