import { visitsOf } from './trip.js';

const MINUTE = 60_000;

const toMinutes = (ms) => Math.round(ms / MINUTE);

/** A plan's visits, each with whole `rideMinutes` and `stayMinutes` that add up to the trip's own. */
function visitsInMinutes(plan, now) {
  const visits = [];
  let minutesSoFar = 0;
  for (const visit of visitsOf(plan)) {
    const minutes = toMinutes(visit.doneAt - now) - minutesSoFar;
    const stayMinutes = Math.min(minutes, toMinutes(visit.doneAt - visit.arriveAt));
    visits.push({ ...visit, rideMinutes: minutes - stayMinutes, stayMinutes });
    minutesSoFar += minutes;
  }
  return visits;
}

function minutesAtCounters(visits) {
  const pickups = visits.filter(({ kind }) => kind === 'pickup');
  return pickups.reduce((sum, { stayMinutes }) => sum + stayMinutes, 0);
}

/**
 * An offer's pay over the time that it adds to the trip, from the plans with and without it. `waitMinutes` of the
 * `addedMinutes` are spent at counters. `payPerHour` uses the minutes as shown, so that a courier can check it.
 */
export function rateOf(offer, { withOffer, without }, now) {
  const visits = visitsInMinutes(withOffer, now);
  const addedMinutes = Math.max(1, toMinutes(withOffer.finishAt - without.finishAt));
  const addedWait = minutesAtCounters(visits) - minutesAtCounters(visitsInMinutes(without, now));
  return {
    addedMinutes,
    waitMinutes: Math.min(Math.max(0, addedWait), addedMinutes),
    payPerHour: (Number(offer.payout) * 60) / addedMinutes,
    visits,
  };
}
