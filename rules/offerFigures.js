import { estimateRideMeters, fromNearby } from './distances.js';
import { guestPoint, metersBetween } from './geo.js';

/** Keeps the rate for a trip next door finite. */
const SHORTEST_PAID_METERS = 100;
/** This far from where the server measured a ride, its streets say little about the courier's. */
const MEASURED_NEARBY_METERS = 250;

/** The ride to the venue from where the courier is now, which may not be where the server measured it. */
function rideToVenue(offer, from) {
  const [start] = offer.legs?.points ?? [];
  if (!start) return { meters: estimateRideMeters(from, offer.venue), estimated: true };

  const measured = { from: { lat: start[0], lon: start[1] }, meters: offer.toVenueMeters };
  const hasStrayed = metersBetween(measured.from, from) > MEASURED_NEARBY_METERS;
  const isAtVenue = metersBetween(from, offer.venue) === 0;
  return {
    meters: isAtVenue ? 0 : fromNearby(from, offer.venue, measured),
    estimated: hasStrayed || Boolean(from.coarse),
  };
}

const COMPASS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'];

/** Which way the guest lies from the venue, as the nearest of the eight points of the compass. */
export function directionToGuest({ venue, guestLat, guestLon }) {
  const northward = guestLat - venue.lat;
  const eastward = (guestLon - venue.lon) * Math.cos((venue.lat * Math.PI) / 180);
  const turns = Math.atan2(eastward, northward) / (2 * Math.PI);
  return COMPASS.at(Math.round(turns * COMPASS.length));
}

/** An offer's pay and distances, for a courier at `from`. Those that need a position are null without one. */
export function offerFigures(offer, from) {
  const pay = Number(offer.payout);
  const toGuestMeters = offer.toGuestMeters ?? estimateRideMeters(offer.venue, guestPoint(offer));
  const estimated = offer.estimated ?? true;
  if (!from) return { pay, toGuestMeters, estimated, toVenueMeters: null, payPerKm: null };

  const toVenue = rideToVenue(offer, from);
  const toVenueMeters = Math.round(toVenue.meters);
  const payPerKm = (pay * 1000) / Math.max(toVenueMeters + toGuestMeters, SHORTEST_PAID_METERS);
  return { pay, toGuestMeters, estimated: estimated || toVenue.estimated, toVenueMeters, payPerKm };
}
