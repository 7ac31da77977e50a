import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'd3-array';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { likelyOutcomes } from '../../learning/outcomes.js';

const DIRECT = { waitFactor: 1, rideFactor: 1, detourMs: 0 };

const reached = (ageMs, minutes, delivery = DIRECT) => ({
  ageMs,
  isReached: true,
  reachMs: minutes * MINUTE,
  delivery,
});
const waiting = (ageMs) => ({ ageMs, isReached: false, reachMs: ageMs, delivery: null });

/** Evenly from 2 to 12 minutes. */
const lastWeek = range(300).map((index) => reached(7 * DAY, 2 + index / 30));

/** The minutes within which a tenth, half and nine tenths of offers are reached. */
function reachMinutes(offers) {
  const outcomes = likelyOutcomes(offers);
  return [10, 50, 90].map((index) => Math.round(outcomes[index].reachMs / MINUTE));
}

test('a morning starts from earlier days, and a dozen slow offers in the last hour outweigh them', () => {
  assert.deepEqual(reachMinutes(lastWeek), [3, 7, 11]);
  const tonight = range(12).map((index) => reached((30 + 2 * index) * MINUTE, 25));
  assert.deepEqual(reachMinutes([...lastWeek, ...tonight]).slice(1), [25, 25]);

  const nextMorning = tonight.map((offer) => ({ ...offer, ageMs: DAY / 2 }));
  assert.deepEqual(reachMinutes([...lastWeek, ...nextMorning]), [3, 7, 11]);
});

test('offers still waiting count once they have waited unusually long, unless they are forgotten', () => {
  const twentyAged = (ageMs) => [...lastWeek, ...range(20).map(() => waiting(ageMs))];
  assert.deepEqual(reachMinutes(twentyAged(MINUTE)), [3, 7, 11]);
  assert.deepEqual(reachMinutes(twentyAged(20 * MINUTE)).slice(1), [28, 38]);
  assert.deepEqual(reachMinutes(twentyAged(2 * DAY)), [3, 7, 12]);
});

test('orders that were forgotten for days at each stage give no promise of days', () => {
  const forgotten = reached(9 * DAY, 3 * 24 * 60, { waitFactor: 1440, rideFactor: 1.5, detourMs: 3 * DAY });
  const slowest = likelyOutcomes(Array(100).fill(forgotten)).at(-1);
  assert.deepEqual(slowest, { reachMs: HOUR, waitFactor: 10, rideFactor: 1.5, detourMs: HOUR });
});

test('detours keep their share, even among offers that were all reached as soon', () => {
  const stacked = { ...DIRECT, detourMs: 8 * MINUTE };
  const offers = range(200).map((index) => reached(DAY, 5, index % 4 === 0 ? stacked : DIRECT));
  const detours = likelyOutcomes(offers).filter(({ detourMs }) => detourMs > 0);
  assert.ok(Math.abs(detours.length - 25) <= 2, `${detours.length} of 100`);
});

test('any offers give a hundred finite outcomes, the soonest first', () => {
  const offer = fc
    .tuple(fc.nat(2 * DAY), fc.nat(90), fc.constantFrom('waiting', DIRECT, null))
    .map(([ageMs, minutes, state]) =>
      state === 'waiting' ? waiting(ageMs) : reached(ageMs, minutes, state),
    );
  const property = fc.property(fc.array(offer, { maxLength: 40 }), (offers) => {
    const outcomes = likelyOutcomes(offers);
    assert.equal(outcomes.flatMap(Object.values).filter(Number.isFinite).length, 400);
    assert.deepEqual(
      outcomes,
      outcomes.toSorted((a, b) => a.reachMs - b.reachMs),
    );
  });
  fc.assert(property, { seed: 22 });
});
