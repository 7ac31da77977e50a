import { visitsOf } from './trip.js';

const MINUTE = 60_000;

const toMinutes = (ms) => Math.round(ms / MINUTE);

/**
 * A plan in the whole minutes that a courier reads: its `minutes` in all, the `waitMinutes` of them that are spent
 * at counters, and its `visits`, each with `rideMinutes` and `stayMinutes`. The parts always add up to the whole.
 */
export function minutesOfPlan(plan, now) {
  const visits = [];
  let minutes = 0;
  let waitMinutes = 0;
  for (const visit of visitsOf(plan)) {
    const rideAndStay = toMinutes(visit.doneAt - now) - minutes;
    const stayMinutes = Math.min(rideAndStay, toMinutes(visit.doneAt - visit.arriveAt));
    visits.push({ ...visit, rideMinutes: rideAndStay - stayMinutes, stayMinutes });
    minutes += rideAndStay;
    if (visit.kind === 'pickup') waitMinutes += stayMinutes;
  }
  return { minutes, waitMinutes, visits };
}

/**
 * An offer's pay over the time that it adds to the trip, from the minutes of the plans with and without it.
 * The rate uses the minutes that are shown, so that a courier can check it.
 */
export function rateOf(offer, withOffer, without) {
  const addedMinutes = Math.max(1, withOffer.minutes - without.minutes);
  const addedWait = Math.max(0, withOffer.waitMinutes - without.waitMinutes);
  return {
    addedMinutes,
    waitMinutes: Math.min(addedWait, addedMinutes),
    payPerHour: (Number(offer.payout) * 60) / addedMinutes,
  };
}
