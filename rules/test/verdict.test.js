import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chooseNext, colourOf, handoverAt, judgeOffer, NO_COURSE, planTrip } from '../index.js';
import { held, iso, MINUTE, offer, trip } from './road.js';

const judge = (candidate, inHand, changes) =>
  judgeOffer({ ...trip, offer: { payout: '6.00', ...candidate }, held: inHand, ...changes });

/** What the verdict says, without its rate. */
function verdict(candidate, ...inHand) {
  const { addedMinutes, fillsWait, payPerHour, visits, delayed, lateGuests, ...outcome } = judge(
    candidate,
    inHand,
  );
  return delayed.length > 0 ? { ...outcome, delayed } : outcome;
}

function rate(candidate, ...inHand) {
  const { addedMinutes, payPerHour } = judge(candidate, inHand);
  return { addedMinutes, payPerHour };
}

test('alone, an offer has time to spare, is tight, or is late', () => {
  assert.deepEqual(verdict(offer('A', 2, 8, 19)), { kind: 'spare', minutes: 6 });
  assert.deepEqual(verdict(offer('A', 2, 12, 19)), { kind: 'tight' });
  assert.deepEqual(verdict(offer('A', 2, 18, 19)), { kind: 'late', minutes: 4 });
});

test('with no position there is no verdict', () => {
  assert.equal(judge(offer('A', 2, 8, 19), [], { from: null }), null);
});

test('a late offer has a rate like any other', () => {
  assert.deepEqual(rate(offer('A', 2, 19, 19)), { addedMinutes: 24, payPerHour: 15 });
});

test("a pickup waits for the kitchen and then for the venue's usual wait, and both count as added time", () => {
  const cooking = { ...offer('A', 2, 8, 19), payout: '11.00', readyAt: iso(9), venueWaitSeconds: 300 };
  assert.deepEqual(verdict(cooking), { kind: 'late', minutes: 3 });
  assert.deepEqual(rate(cooking), { addedMinutes: 22, payPerHour: 30 });
  assert.deepEqual(
    judge(cooking, []).visits.map(({ kind, rideMinutes, stayMinutes }) => [kind, rideMinutes, stayMinutes]),
    [
      ['pickup', 2, 12],
      ['handover', 6, 2],
    ],
  );
});

test('a second order from the same counter adds a minute there, its ride and its hand-over', () => {
  const inHand = held('A', 'accepted', 2, 8, 19);
  assert.deepEqual(verdict(offer('B', 2, 9, 21), inHand), { kind: 'fits' });
  assert.deepEqual(rate(offer('B', 2, 9, 21), inHand), { addedMinutes: 4, payPerHour: 90 });
});

test('time that the courier has already spent at a counter is no part of an offer', () => {
  const waiting = { ...held('A', 'at_venue', 0, 4, 40, -10), readyAt: iso(2) };
  assert.deepEqual(rate(offer('B', 4, 6, 40), waiting), {
    addedMinutes: 7,
    payPerHour: 360 / 7,
  });
  assert.equal(judge(offer('B', 4, 6, 40), [waiting]).visits[0].stayMinutes, 5);
});

test('an offer that fits into a long wait is rated by the riding and the stops that it adds', () => {
  const cooking = { ...held('A', 'accepted', 2, 8, 60), readyAt: iso(40) };
  // Out to -2 and back is 4 minutes more riding, and the two stops take 5.
  assert.deepEqual(rate(offer('B', -1, -2, 19), cooking), { addedMinutes: 9, payPerHour: 40 });
  assert.deepEqual(rate(offer('B', -1, -5, 19), cooking), { addedMinutes: 15, payPerHour: 24 });
  assert.equal(judge(offer('B', -1, -2, 19), [cooking]).fillsWait, true);
});

test('a promise is about reaching the door, and counts for the orders in hand too', () => {
  const promised = (order, minutes) => ({ ...order, promisedAt: iso(minutes) });
  // The door is reached at 11, and the bag handed over at 13.
  const alone = offer('A', 2, 8, 19);
  assert.deepEqual(judge(promised(alone, 11), []).lateGuests, []);
  assert.deepEqual(judge(promised(alone, 7), []).lateGuests, [
    { code: 'A', minutes: 4, isLateAnyway: false },
  ]);

  const second = offer('B', 2, 9, 30);
  const riding = promised(held('A', 'accepted', 2, 8, 30), 11);
  assert.deepEqual(judge(second, [riding]).lateGuests, [{ code: 'A', minutes: 1, isLateAnyway: false }]);
  const overdue = promised(held('A', 'picked_up', 0, 1, 30), -5);
  assert.deepEqual(judge(second, [overdue]).lateGuests, [{ code: 'A', minutes: 6, isLateAnyway: true }]);
  const atDoor = { ...promised(held('A', 'at_guest', 2, 0, 30), -5), firstTriedAt: iso(0) };
  assert.deepEqual(judge(second, [atDoor]).lateGuests, []);
});

test('red is for harm to an order in hand, green for no risk at all, and the rest is amber', () => {
  const colour = (candidate, ...inHand) => colourOf(judge(candidate, inHand));
  assert.equal(colour(offer('A', 2, 8, 19)), 'green');
  assert.equal(colour(offer('B', 2, 9, 21), held('A', 'accepted', 2, 8, 19)), 'green');

  assert.equal(colour(offer('A', 2, 12, 19)), 'amber');
  assert.equal(colour(offer('A', 2, 30, 19)), 'amber');
  assert.equal(colour({ ...offer('A', 2, 8, 19), promisedAt: iso(7) }), 'amber');
  assert.equal(colour(offer('B', 6, 7, 19), held('A', 'picked_up', 0, 5, 1)), 'amber');

  assert.equal(colour(offer('B', 2, 9, 40), held('A', 'accepted', 2, 8, 13)), 'red');
  assert.equal(colour(offer('B', 2, 30, 19), held('A', 'accepted', 2, 8, 13)), 'red');
});

test('an offer in the other direction makes a held order late', () => {
  // B first: picked up at 4, handed over at 7, and A at 7 + 7 + 2 = 16. A first would leave B 7 minutes late.
  assert.deepEqual(verdict(offer('B', -1, -2, 12), held('K7Q2', 'picked_up', 0, 5, 11)), {
    kind: 'delays',
    delayed: [{ code: 'K7Q2', minutes: 5 }],
  });
});

test('a stop that the courier has chosen stays first, whatever it costs the offer', () => {
  const orders = [held('K7Q2', 'picked_up', 0, 5, 11)];
  const course = chooseNext(NO_COURSE, 'K7Q2', { ...trip, orders });
  const { kind, minutes } = judge(offer('B', -1, -2, 12), orders, { course });
  assert.deepEqual({ kind, minutes }, { kind: 'late', minutes: 7 });
});

test('a verdict names every order that it makes late or later, the latest first', () => {
  // Without the offer A is handed over at 14, just in time, and B at 17, two minutes late.
  const inHand = [held('A', 'accepted', 2, 8, 14), held('B', 'accepted', 2, 9, 15)];
  assert.deepEqual(verdict(offer('C', 2, 10, 30), ...inHand), {
    kind: 'delays',
    delayed: [
      { code: 'B', minutes: 3 },
      { code: 'A', minutes: 1 },
    ],
  });
});

test('an order that is made only seconds late is named too', () => {
  assert.deepEqual(verdict(offer('B', 2, 9, 40), held('A', 'accepted', 2, 8, 13.75)), {
    kind: 'delays',
    delayed: [{ code: 'A', minutes: 1 }],
  });
});

test('an offer that can wait its turn is itself the late one', () => {
  // A at 7, B picked up at 7 + 6 + 3 = 16 and handed over at 19.
  assert.deepEqual(verdict(offer('B', -1, -2, 17), held('A', 'picked_up', 0, 5, 11)), {
    kind: 'late',
    minutes: 2,
  });
});

test('an offer that is late itself and makes another late says both', () => {
  assert.deepEqual(verdict(offer('B', 2, 30, 19), held('K7Q2', 'accepted', 2, 8, 13)), {
    kind: 'bothLate',
    minutes: 19,
    delayed: [{ code: 'K7Q2', minutes: 1 }],
  });
});

test('an order that is late anyway is neither blamed on the offer nor called on time', () => {
  const inHand = held('A', 'picked_up', 0, 5, 1);
  assert.deepEqual(verdict(offer('B', 6, 7, 19), inHand), { kind: 'alreadyLate', codes: ['A'] });
  assert.equal(rate(offer('B', 6, 7, 19), inHand).addedMinutes, 7);
});

test('an unanswered door that the courier has left counts for nothing', () => {
  const unanswered = { ...held('A', 'at_guest', 9, 5, -10, -15), door: 'left' };
  const { kind, addedMinutes } = judge(offer('B', 2, 8, 19), [unanswered]);
  assert.deepEqual({ kind, addedMinutes }, { kind: 'spare', addedMinutes: 13 });
});

test('with orders in hand, a thin margin on any of them is tight', () => {
  assert.deepEqual(verdict(offer('B', 2, 9, 17.25), held('A', 'accepted', 2, 8, 40)), { kind: 'tight' });
  assert.deepEqual(verdict(offer('B', 2, 9, 40), held('A', 'accepted', 2, 8, 14.25)), { kind: 'tight' });
});

test('a fleet whose times are known to vary needs a wider margin for green', () => {
  const pace = { learnedShare: 1, rideSpread: [0.6, 2], waitSpread: [0.3, 3] };
  assert.equal(judge(offer('A', 2, 8, 19), [], { pace }).kind, 'tight');
  assert.equal(judge(offer('A', 2, 8, 26), [], { pace }).kind, 'spare');
});

test("on any trip the stops' minutes add up, and exactly the orders made late or later are named", () => {
  const place = fc.integer({ min: -40, max: 40 }).map((fifths) => fifths / 5);
  const readyAt = fc.option(fc.nat(20).map(iso));
  const status = fc.constantFrom('accepted', 'at_venue', 'picked_up');
  const order = fc.record({ status, venueAt: place, guestAt: place, dueIn: fc.nat(40), readyAt });

  const property = fc.property(order, fc.array(order, { maxLength: 2 }), (first, others) => {
    const candidate = { ...offer('new', first.venueAt, first.guestAt, 19), readyAt: first.readyAt };
    const inHand = others.map((each, index) => ({
      ...held(`held ${index}`, each.status, each.venueAt, each.guestAt, each.dueIn, -index),
      readyAt: each.readyAt,
    }));
    const withOffer = planTrip({ ...trip, orders: [...inHand, candidate] });
    const without = planTrip({ ...trip, orders: inHand });
    const { visits, addedMinutes, fillsWait, delayed } = judge(candidate, inHand);

    const parts = visits.flatMap(({ rideMinutes, stayMinutes }) => [rideMinutes, stayMinutes]);
    const total = parts.reduce((sum, minutes) => sum + minutes);
    assert.ok(parts.every((minutes) => minutes >= 0));
    assert.equal(total, Math.round(withOffer.finishAt / MINUTE));
    const laterMinutes = Math.round((withOffer.finishAt - without.finishAt) / MINUTE);
    assert.ok(fillsWait ? addedMinutes > laterMinutes : addedMinutes === laterMinutes);

    const isHarmed = ({ id, deadlineAt }) =>
      handoverAt(withOffer, id) > Math.max(Date.parse(deadlineAt), handoverAt(without, id));
    const codesOf = (orders) => orders.map(({ code }) => code).sort();
    assert.deepEqual(codesOf(delayed), codesOf(inHand.filter(isHarmed)));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
