import { dueAt, handoverAt, planTrip } from './trip.js';

const MINUTE = 60_000;
const TIGHT_UNDER_MS = 3 * MINUTE;
/** Estimates are not good to the second, so less lateness than this reads as "tight". */
const LATE_FROM_MS = MINUTE / 2;

const toMinutes = (ms) => Math.round(ms / MINUTE);

/**
 * Can the courier make `offer` on top of the `held` orders? The other arguments are planTrip's.
 *
 * | kind        | means                                                   |
 * | ----------- | ------------------------------------------------------- |
 * | spare       | alone, with `minutes` to spare                          |
 * | tight       | in time, but only just                                  |
 * | late        | the offer itself would be `minutes` late                |
 * | fits        | adds `minutes` to the trip, and all are on time         |
 * | delays      | the held order `code` would end up `minutes` late       |
 * | alreadyLate | adds `minutes`; the held order `code` is late either way |
 */
export function judgeOffer({ offer, held, ...trip }) {
  const withOffer = planTrip({ ...trip, orders: [...held, offer] });
  const lateness = (plan, order) => handoverAt(plan, order.id) - dueAt(order, trip.now);
  const ownLateness = lateness(withOffer, offer);
  const without = planTrip({ ...trip, orders: held });

  const lateHeld = held
    .map((order) => ({
      code: order.code,
      before: lateness(without, order),
      after: lateness(withOffer, order),
    }))
    .filter(({ after }) => after >= LATE_FROM_MS)
    .sort((a, b) => b.after - a.after);
  const harmed = lateHeld.find(
    ({ before, after }) => before < LATE_FROM_MS || after - before >= LATE_FROM_MS,
  );

  if (harmed) return { kind: 'delays', code: harmed.code, minutes: toMinutes(harmed.after) };
  if (ownLateness >= LATE_FROM_MS) return { kind: 'late', minutes: toMinutes(ownLateness) };
  if (held.length === 0) {
    if (-ownLateness < TIGHT_UNDER_MS) return { kind: 'tight' };
    return { kind: 'spare', minutes: Math.floor(-ownLateness / MINUTE) };
  }
  const minutes = Math.max(1, toMinutes(withOffer.finishAt - without.finishAt));
  if (lateHeld.length > 0) return { kind: 'alreadyLate', code: lateHeld[0].code, minutes };
  return withOffer.lateMs > 0 ? { kind: 'tight' } : { kind: 'fits', minutes };
}
