import { hasReached, isAtOrderLimit, judgeOffer, offerFigures } from '@courier-delivery/rules';
import { useServerTime } from '../common/useServerTime';
import { useTripSoFar } from '../delivery/usePlan';

const MINUTE = 60_000;
const LONG_WAIT_MINUTES = 10;

/** Lower ranks first. */
const RANKS = {
  nearest: (offer) => offerFigures(offer).toVenueMeters ?? Infinity,
  pay: (offer) => -offerFigures(offer).pay,
  payPerKm: (offer) => -offerFigures(offer).payPerKm,
  payPerTime: (offer, trip) =>
    -offerFigures(offer).pay / Math.max(verdictOf(offer, trip)?.addedMs ?? Infinity, MINUTE),
};
export const SORTS = Object.keys(RANKS);

const latestVerdicts = new WeakMap();

/** Worked out once for the sort, the card and Order detail. At the limit, an offer is judged as if alone. */
function verdictOf(offer, trip) {
  const latest = latestVerdicts.get(offer);
  if (latest?.trip.every((input, at) => input === trip[at])) return latest.verdict;
  const [held, from, now, pace] = trip;
  const verdict = judgeOffer({ offer, held: isAtOrderLimit(held.length) ? [] : held, from, now, pace });
  latestVerdicts.set(offer, { trip, verdict });
  return verdict;
}

export function useSorted(offers, sort) {
  const trip = useTripSoFar();
  return offers
    .map((offer) => ({ offer, rank: RANKS[sort](offer, trip), meters: RANKS.nearest(offer) }))
    .sort((a, b) => a.rank - b.rank || a.meters - b.meters)
    .map(({ offer }) => offer);
}

/** `{kind, minutes}` for an order that isn't ready yet or has waited long, and else null. */
export function useReadiness({ readyAt, createdAt }) {
  const since = Math.max(Date.parse(createdAt), Date.parse(readyAt) || 0);
  const waited = useServerTime((now) => Math.floor((now - since) / MINUTE));
  if (waited < 0 && readyAt) return { kind: 'readyIn', minutes: -waited };
  return waited >= LONG_WAIT_MINUTES ? { kind: 'waited', minutes: waited } : null;
}

/** Is it worth it, can I make it, and what does it do to the orders I hold? */
export function useOfferAssessment(offer) {
  const trip = useTripSoFar();
  const [held, from] = trip;
  const figures = offerFigures(from ? offer : { ...offer, toVenueMeters: null });
  const verdict = figures.toVenueMeters === null ? { kind: 'noPosition' } : verdictOf(offer, trip);
  return {
    ...figures,
    estimated: figures.estimated || Boolean(from?.coarse),
    verdict: isAtOrderLimit(held.length) ? { kind: 'atLimit' } : verdict,
    sameVenue: held.some(
      (order) => order.venue.id === offer.venue.id && !hasReached(order.status, 'picked_up'),
    ),
  };
}
