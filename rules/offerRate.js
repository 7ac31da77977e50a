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

const totalOf = ({ stops }, part) => stops.reduce((sum, stop) => sum + stop[part], 0);

/** The riding and the stops that an offer adds, with no waiting for a kitchen. */
function addedWorkMs({ withOffer, without }) {
  const added = (part) => Math.max(0, totalOf(withOffer, part) - totalOf(without, part));
  return added('rideMs') + added('stayMs');
}

/**
 * An offer's pay over the time that it adds to the trip, from the plans with and without it. An offer that
 * `fillsWait` delays the trip's end by less than its riding and stops take, and is rated by those.
 * `payPerHour` uses the minutes as shown, so that a courier can check it.
 */
export function rateOf(offer, plans, now) {
  const laterMinutes = toMinutes(plans.withOffer.finishAt - plans.without.finishAt);
  const workMinutes = toMinutes(addedWorkMs(plans));
  const addedMinutes = Math.max(1, laterMinutes, workMinutes);
  return {
    addedMinutes,
    fillsWait: addedMinutes > laterMinutes,
    payPerHour: (Number(offer.payout) * 60) / addedMinutes,
    visits: visitsInMinutes(plans.withOffer, now),
  };
}
