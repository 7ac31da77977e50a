import { guestPoint } from './geo.js';
import { estimateRideMeters } from './trip.js';

/** Keeps the rate for a trip next door finite. */
const SHORTEST_PAID_METERS = 100;

/** What an offer is worth to a courier at `from`. The rate counts the ride to the venue too. */
export function offerFigures(offer, from, rideMeters = estimateRideMeters) {
  const toVenueMeters = rideMeters(from, offer.venue);
  const toGuestMeters = rideMeters(offer.venue, guestPoint(offer));
  const pay = Number(offer.payout);
  const payPerKm = (pay * 1000) / Math.max(toVenueMeters + toGuestMeters, SHORTEST_PAID_METERS);
  return { toVenueMeters, toGuestMeters, pay, payPerKm };
}
