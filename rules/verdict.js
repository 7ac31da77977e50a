import { commitmentsOf, NO_COURSE } from './course.js';
import { rideMetersAmong } from './distances.js';
import { rateOf } from './offerRate.js';
import { withDefaults } from './pace.js';
import { spreadOf } from './spread.js';
import { dueAt, promisedAt } from './stops.js';
import { handoverAt, handoverOf, planTrip } from './trip.js';

const MINUTE = 60_000;
const TIGHT_UNDER_MS = 3 * MINUTE;
/** Estimates are not good to the second, so less lateness than this reads as "tight". */
const LATE_FROM_MS = MINUTE / 2;
/** The spread leaves one arrival in ten late, and the hand-over varies too. Green has to do better. */
const CAUTION = 1.35;

const toMinutes = (ms) => Math.max(1, Math.round(ms / MINUTE));

const latenessMs = (plan, order, { now }) => handoverAt(plan, order.id) - dueAt(order, now);

/** The margin that makes an order safe: 3 minutes, or more where this fleet's times are known to vary more. */
function safeMarginMs(plan, order, trip) {
  const { laterMs } = spreadOf(plan, handoverOf(plan, order.id), trip);
  return Math.max(TIGHT_UNDER_MS, CAUTION * laterMs * withDefaults(trip.pace).learnedShare);
}

/** The orders that the offer makes late, or later, the latest first. */
function delayedOrders(orders, { withOffer, without }, trip) {
  const delayed = [];
  for (const order of orders) {
    const before = Math.max(0, latenessMs(without, order, trip));
    const after = latenessMs(withOffer, order, trip);
    if (after > before) delayed.push({ code: order.code, minutes: toMinutes(after) });
  }
  return delayed.sort((a, b) => b.minutes - a.minutes);
}

/** The guests whose doors the trip reaches after their promise, the latest first. */
function lateGuestsOf(orders, { withOffer, without }) {
  const lateGuests = [];
  for (const order of orders) {
    const { arriveAt } = handoverOf(withOffer, order.id);
    // Once the courier has been at the right door, its promise is no longer at stake.
    if (arriveAt <= promisedAt(order) || order.firstTriedAt) continue;
    const isLateAnyway = handoverOf(without, order.id)?.arriveAt >= arriveAt;
    lateGuests.push({ code: order.code, minutes: toMinutes(arriveAt - promisedAt(order)), isLateAnyway });
  }
  return lateGuests.sort((a, b) => b.minutes - a.minutes);
}

function outcomeOf({ offer, others, delayed }, plan, trip) {
  const isLate = (order) => latenessMs(plan, order, trip) >= LATE_FROM_MS;
  const isTight = (order) => -latenessMs(plan, order, trip) < safeMarginMs(plan, order, trip);
  const ownLatenessMs = latenessMs(plan, offer, trip);

  if (isLate(offer)) {
    return { kind: delayed.length > 0 ? 'bothLate' : 'late', minutes: toMinutes(ownLatenessMs) };
  }
  if (delayed.length > 0) return { kind: 'delays' };
  if (others.some(isLate))
    return { kind: 'alreadyLate', codes: others.filter(isLate).map(({ code }) => code) };
  if (isTight(offer) || others.some(isTight)) return { kind: 'tight' };
  if (others.length > 0) return { kind: 'fits' };
  return { kind: 'spare', minutes: Math.floor(-ownLatenessMs / MINUTE) };
}

/**
 * Can the courier make `offer` on top of the `held` orders, and is it worth it? Null with no position.
 * `course` is the trip's (course.js), and the other arguments are planTrip's. The `kind` goes by timers alone:
 *
 * | kind        | means                                                  |
 * | ----------- | ------------------------------------------------------ |
 * | spare       | alone, with `minutes` to spare                         |
 * | fits        | all are safely on time                                 |
 * | tight       | all are in time, but one only just                     |
 * | late        | the offer itself would be `minutes` late               |
 * | delays      | it makes held orders late, or later                    |
 * | bothLate    | the same, and the offer itself would be `minutes` late |
 * | alreadyLate | the held orders `codes` are as late either way         |
 *
 * Every verdict also has:
 *
 * - `delayed`, each order that it makes late or later, as `{code, minutes}` past its deadline;
 * - `lateGuests`, each order whose promise the trip misses, the offer included, as `{code, minutes}` past it,
 *   with whether it `isLateAnyway`, and no later for the offer;
 * - the `addedMinutes`, `fillsWait` and `payPerHour` of its rate, and the `visits` of the trip (offerRate.js).
 */
export function judgeOffer({ offer, held, from, now, pace, course = NO_COURSE, rideMeters }) {
  if (!from) return null;
  const trip = {
    ...commitmentsOf(course),
    // However old the fix is, the ride to an offer can't start before now.
    from: { ...from, at: undefined },
    now,
    pace,
    // Both plans must measure a ride alike, or the difference would be put down to the offer.
    rideMeters: rideMeters ?? rideMetersAmong([...held, offer]),
  };
  const withOffer = planTrip({ ...trip, orders: [...held, offer] });
  const without = planTrip({ ...trip, orders: held });

  // A door that the courier has left is no part of either plan.
  const others = held.filter((order) => !handoverOf(without, order.id).left);
  const delayed = delayedOrders(others, { withOffer, without }, trip);
  return {
    ...outcomeOf({ offer, others, delayed }, withOffer, trip),
    ...rateOf(offer, { withOffer, without }, now),
    delayed,
    lateGuests: lateGuestsOf([offer, ...others], { withOffer, without }),
  };
}

/** Red if the offer hurts an order in hand, green if every timer and promise is safe, and else amber. */
export function colourOf({ kind, delayed, lateGuests }) {
  if (delayed.length > 0) return 'red';
  const areTimersSafe = kind === 'spare' || kind === 'fits';
  return areTimersSafe && lateGuests.length === 0 ? 'green' : 'amber';
}
