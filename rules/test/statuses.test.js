import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeStep, nextStatus, STATUSES, STEPS } from '../index.js';

const [GO, SAME, NO, OFF] = ['advance', 'reached', 'wrong_step', 'cancelled'];

test('every pair of status and step has its outcome', () => {
  const outcomes = Object.fromEntries(
    STATUSES.map((status) => [status, STEPS.map((step) => judgeStep(status, step))]),
  );
  assert.deepEqual(outcomes, {
    available: [NO, NO, NO, NO],
    assigned: [NO, NO, NO, NO],
    accepted: [GO, NO, NO, NO],
    at_venue: [SAME, GO, NO, NO],
    picked_up: [SAME, SAME, GO, NO],
    at_guest: [SAME, SAME, SAME, GO],
    delivered: [SAME, SAME, SAME, SAME],
    cancelled: [OFF, OFF, OFF, OFF],
  });
});

test('each status leads to one next status, until the order is over', () => {
  assert.deepEqual(STATUSES.map(nextStatus), [
    'accepted',
    'accepted',
    'at_venue',
    'picked_up',
    'at_guest',
    'delivered',
    null,
    null,
  ]);
});
