import { estimateRideMeters } from './distances.js';
import { guestPoint } from './geo.js';

/** Keeps the rate for a trip next door finite. */
const SHORTEST_PAID_METERS = 100;

/** What an offer is worth, by the server's distances. The rate counts the ride to the venue too. */
export function offerFigures(offer) {
  const { toVenueMeters = null, estimated = true } = offer;
  const toGuestMeters = offer.toGuestMeters ?? estimateRideMeters(offer.venue, guestPoint(offer));
  const pay = Number(offer.payout);
  const payPerKm =
    toVenueMeters === null
      ? null
      : (pay * 1000) / Math.max(toVenueMeters + toGuestMeters, SHORTEST_PAID_METERS);
  return { toVenueMeters, toGuestMeters, estimated, pay, payPerKm };
}
