import { rideMetersAmong } from './distances.js';
import { withDefaults } from './pace.js';
import { spreadOf } from './spread.js';
import { dueAt } from './stops.js';
import { handoverAt, handoverOf, planTrip } from './trip.js';

const MINUTE = 60_000;
const TIGHT_UNDER_MS = 3 * MINUTE;
/** Estimates are not good to the second, so less lateness than this reads as "tight". */
const LATE_FROM_MS = MINUTE / 2;
/** The spread leaves one arrival in ten late, and the hand-over varies too. Green has to do better. */
const CAUTION = 1.35;

const toMinutes = (ms) => Math.round(ms / MINUTE);

/** The margin that makes an order safe: 3 minutes, or more where this fleet's times are known to vary more. */
function safeMarginMs(plan, order, trip) {
  const { laterMs } = spreadOf(plan, handoverOf(plan, order.id), trip);
  return Math.max(TIGHT_UNDER_MS, CAUTION * laterMs * withDefaults(trip.pace).learnedShare);
}

function verdictOn(offer, held, { withOffer, without, addedMs, trip }) {
  const lateness = (plan, order) => handoverAt(plan, order.id) - dueAt(order, trip.now);
  const ownLateness = lateness(withOffer, offer);
  const ownMinutes = ownLateness >= LATE_FROM_MS ? toMinutes(ownLateness) : 0;
  const lateHeld = held
    .map((each) => ({ code: each.code, before: lateness(without, each), after: lateness(withOffer, each) }))
    .filter(({ after }) => after >= LATE_FROM_MS)
    .sort((a, b) => b.after - a.after);
  const harmed = lateHeld.find(
    ({ before, after }) => before < LATE_FROM_MS || after - before >= LATE_FROM_MS,
  );

  if (harmed) {
    const harm = { code: harmed.code, minutes: toMinutes(harmed.after) };
    return ownMinutes ? { kind: 'bothLate', ...harm, ownMinutes } : { kind: 'delays', ...harm };
  }
  if (ownMinutes) return { kind: 'late', minutes: ownMinutes };
  const minutes = Math.max(1, toMinutes(addedMs));
  if (lateHeld.length > 0) return { kind: 'alreadyLate', code: lateHeld[0].code, minutes };
  const isTight = (order) => -lateness(withOffer, order) < safeMarginMs(withOffer, order, trip);
  if ([offer, ...held].some(isTight)) return { kind: 'tight' };
  if (held.length > 0) return { kind: 'fits', minutes };
  return { kind: 'spare', minutes: Math.floor(-ownLateness / MINUTE) };
}

/**
 * Can the courier make `offer` on top of the `held` orders? Null with no position. The other arguments are
 * planTrip's. Every verdict has `addedMs`, the time that the offer adds to the trip, waiting included.
 *
 * | kind        | means                                                            |
 * | ----------- | ---------------------------------------------------------------- |
 * | spare       | alone, with `minutes` to spare                                   |
 * | fits        | adds `minutes` to the trip, and all are safely on time           |
 * | tight       | all are in time, but one only just                               |
 * | late        | the offer itself would be `minutes` late                         |
 * | delays      | the held order `code` would end up `minutes` late                |
 * | bothLate    | the same, and the offer itself would be `ownMinutes` late        |
 * | alreadyLate | adds `minutes`; the held order `code` is late either way         |
 */
export function judgeOffer({ offer, held, from, now, pace, rideMeters = rideMetersAmong([...held, offer]) }) {
  if (!from) return null;
  // However old the fix is, the ride to an offer can't start before now.
  const trip = { from: { ...from, at: undefined }, now, pace, rideMeters };
  const withOffer = planTrip({ ...trip, orders: [...held, offer] });
  const without = planTrip({ ...trip, orders: held });
  const addedMs = Math.max(0, withOffer.finishAt - without.finishAt);
  return { ...verdictOn(offer, held, { withOffer, without, addedMs, trip }), addedMs };
}
