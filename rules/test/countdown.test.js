import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countdownUrgency, formatCountdown, secondsLeft } from '../index.js';

const order = { deadlineAt: '2027-01-06T12:00:00.000Z', allowanceMinutes: 19 };

for (const [msLeft, digits, urgency] of [
  [19 * 60_000 + 5000, '19:00', 'normal'],
  [19 * 60_000 - 999, '19:00', 'normal'],
  [300_000, '05:00', 'normal'],
  [299_001, '05:00', 'normal'],
  [299_000, '04:59', 'soon'],
  [0, '00:00', 'soon'],
  [-999, '00:00', 'soon'],
  [-1000, '−00:01', 'overdue'],
  [-75 * 60_000, '−75:00', 'overdue'],
]) {
  test(`${msLeft} ms before the deadline reads ${digits} and is ${urgency}`, () => {
    const seconds = secondsLeft(order, Date.parse(order.deadlineAt) - msLeft);
    assert.deepEqual([formatCountdown(seconds), countdownUrgency(seconds)], [digits, urgency]);
  });
}
