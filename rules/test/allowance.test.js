import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowanceMinutes, summariseItems } from '../index.js';

const item = (quantity, weightKg, fragile = false) => ({ quantity, weightKg, fragile });

test('each started five units add two minutes', () => {
  assert.deepEqual(
    [1, 5, 6, 10, 11].map((units) => allowanceMinutes([item(units, 0.1)])),
    [17, 17, 19, 19, 21],
  );
});

test('anything fragile adds five minutes, and so does a load over 10 kg', () => {
  assert.equal(allowanceMinutes([item(1, 1, true), item(1, 1, true)]), 22);
  assert.equal(allowanceMinutes([item(2, 5.001)]), 22);
  assert.equal(allowanceMinutes([item(2, 6, true)]), 27);
});

test('weights are summed in grams, so exactly 10 kg is not heavy', () => {
  const items = [item(1, 0.3), item(1, 7.9), item(1, 1.8)];
  assert.deepEqual(summariseItems(items), { units: 3, grams: 10_000, fragile: false, heavy: false });
});
