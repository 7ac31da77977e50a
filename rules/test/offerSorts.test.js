import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessOffer, sortOffers } from '../index.js';
import { held, iso, offer, trip } from './road.js';

const paying = (payout, ...route) => ({ ...offer(...route), payout });
const CRATE = { quantity: 1, weightKg: 18 };

function assess(candidate, inHand = []) {
  const loaded = inHand.map((order) => ({ ...order, items: [CRATE] }));
  return assessOffer(candidate, { ...trip, held: loaded });
}

function sorted(offers, sort, inHand) {
  const assessed = offers.map((each) => assess(each, inHand));
  return sortOffers(assessed, sort).map((each) => each.offer.id);
}

test('each sort goes by its own figure, and the default by pay for the time, waiting included', () => {
  const offers = [
    paying('9.00', 'far', 4, 20, 30),
    paying('3.00', 'near', 1, 6, 30),
    { ...paying('6.00', 'cooking', 2, 3, 30), readyAt: iso(30) },
    paying('5.00', 'quick', 3, 5, 30),
  ];
  assert.deepEqual(sorted(offers, 'nearest'), ['near', 'cooking', 'quick', 'far']);
  assert.deepEqual(sorted(offers, 'pay'), ['far', 'cooking', 'quick', 'near']);
  assert.deepEqual(sorted(offers, 'payPerKm'), ['cooking', 'quick', 'near', 'far']);
  assert.deepEqual(sorted(offers, 'payPerTime'), ['quick', 'far', 'near', 'cooking']);
  assert.deepEqual(sorted(offers), sorted(offers, 'payPerTime'));
});

test('of two offers that are as good, the nearer comes first', () => {
  const offers = [paying('5.00', 'far', 4, 6, 30), paying('5.00', 'near', 2, 6, 30)];
  assert.deepEqual(sorted(offers, 'pay'), ['near', 'far']);
  assert.deepEqual(sorted(offers, 'payPerTime'), ['near', 'far']);
});

test('an offer that makes an order in hand late comes after all that do not, however well it pays', () => {
  const inHand = [held('A', 'accepted', 2, 8, 13)];
  const harmful = paying('20.00', 'harmful', 2, 9, 17);
  const offers = [harmful, paying('3.00', 'late itself', 9, 20, 17), paying('3.00', 'onward', 9, 10, 30)];
  assert.deepEqual(sorted(offers, 'payPerTime', inHand), ['onward', 'late itself', 'harmful']);
});

test('the venue is the same only while a bag of the trip is still to be collected there', () => {
  const alongside = paying('5.00', 'B', 2, 9, 30);
  assert.equal(assess(alongside, [held('A', 'accepted', 2, 8, 30)]).sameVenue, true);
  assert.equal(assess(alongside, [held('A', 'picked_up', 2, 8, 30)]).sameVenue, false);
});

test('an offer comes on top of the weight of every order in hand', () => {
  const inHand = [held('A', 'accepted', 2, 8, 30), held('B', 'picked_up', 2, 9, 30)];
  assert.equal(assess(paying('5.00', 'C', 2, 9, 30), inHand).gramsInHand, 36_000);
});

test('a missed promise changes no sort', () => {
  const overdue = { ...paying('6.00', 'overdue', 2, 6, 30), promisedAt: iso(-20) };
  assert.deepEqual(sorted([paying('5.00', 'fresh', 2, 6, 30), overdue]), ['overdue', 'fresh']);
  assert.deepEqual(sorted([paying('7.00', 'fresh', 2, 6, 30), overdue]), ['fresh', 'overdue']);
});

test('at the order limit an offer is judged as a trip of its own', () => {
  const inHand = ['A', 'B', 'C'].map((id, index) => held(id, 'accepted', 2, 8 + index, 15));
  const candidate = paying('5.00', 'D', 2, 9, 30);
  assert.deepEqual(assess(candidate, inHand), assess(candidate));
});
