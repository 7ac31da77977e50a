import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createPasswords, MOST_WAITING_SIGN_INS } from '../../accounts/passwords.js';

const CHEAP = { memoryCost: 8, timeCost: 1 };

test('a rush of sign-ins is checked two at a time at most, and past the queue is told to come back', async () => {
  const passwords = createPasswords(CHEAP);
  const stored = await passwords.hash('correct horse');
  let started = 0;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const rush = Array.from({ length: MOST_WAITING_SIGN_INS + 10 }, () =>
    passwords.matches(stored, 'correct horse', () => ++started && held),
  );
  const outcomes = Promise.allSettled(rush);

  await assert.rejects(rush.at(-1), { status: 503, extra: { retryAfter: 5 } });
  await nextTurn();
  const atOnce = started;
  release();
  const admitted = (await outcomes).filter(({ value }) => value === true);
  assert.ok([1, 2].includes(atOnce), `${atOnce} at once`);
  assert.equal(admitted.length, MOST_WAITING_SIGN_INS + atOnce);
});
