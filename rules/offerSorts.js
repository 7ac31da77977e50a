import { summariseItems } from './allowance.js';
import { isAtOrderLimit } from './limits.js';
import { offerFigures } from './offerFigures.js';
import { isPickedUp } from './stops.js';
import { judgeOffer } from './verdict.js';

/**
 * All that is said of an offer and that a sort goes by: the `offer`, its figures, its `verdict`, the `gramsInHand`
 * that it comes on top of, and whether a bag of the trip is still to be collected at the `sameVenue`.
 * `trip` is `{held, from, now, pace, course}`.
 */
export function assessOffer(offer, trip) {
  // At the limit an offer can't join this trip, so it is judged as a trip of its own.
  const held = isAtOrderLimit(trip.held.length) ? [] : trip.held;
  const figures = offerFigures(offer, trip.from);
  return {
    offer,
    ...figures,
    // The verdict and the rate rest on the rides to the stops in hand as well.
    estimated: figures.estimated || held.some((order) => offerFigures(order, trip.from).estimated),
    gramsInHand: summariseItems(held.flatMap((order) => order.items)).grams,
    verdict: judgeOffer({ ...trip, offer, held }),
    sameVenue: held.some((order) => order.venue.id === offer.venue.id && !isPickedUp(order)),
  };
}

/** Whether an assessed offer makes an order in hand late by its deadline, or later. */
const delaysOthers = ({ verdict }) => verdict !== null && verdict.delayed.length > 0;

const payPerHour = ({ verdict }) => verdict?.payPerHour ?? 0;

const COMPARISONS = {
  payPerTime: (a, b) => Number(delaysOthers(a)) - Number(delaysOthers(b)) || payPerHour(b) - payPerHour(a),
  nearest: (a, b) => a.toVenueMeters - b.toVenueMeters,
  pay: (a, b) => b.pay - a.pay,
  payPerKm: (a, b) => b.payPerKm - a.payPerKm,
};

export const OFFER_SORTS = Object.keys(COMPARISONS);
export const DEFAULT_OFFER_SORT = 'payPerTime';

/** Results of assessOffer, the best first. Of two that are as good, the nearer comes first. */
export function sortOffers(assessed, sort = DEFAULT_OFFER_SORT) {
  return [...assessed].sort((a, b) => COMPARISONS[sort](a, b) || COMPARISONS.nearest(a, b));
}
