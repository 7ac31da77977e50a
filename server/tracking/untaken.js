import { estimateRideMeters, guestPoint, rideSeconds, withDefaults } from '../../rules/index.js';
import { MINUTE, SECOND } from '../common/index.js';
import { venuePoint } from '../orders/views.js';

/** From an offer's opening to a courier's arrival at the counter. */
const REACH_MS = { soon: 2 * MINUTE, usual: 7 * MINUTE, late: 15 * MINUTE };
const PATIENCE_MS = 10 * MINUTE;

/**
 * When an order that nobody holds yet will reach its guest: `{etaAt, etaFrom, etaTo}` in epoch milliseconds.
 * Null once no courier has been found in time, which is never so at publishing.
 *
 * `order` is a row, stored or not. This waits for the map's thread, so it is never called inside a transaction.
 */
export async function forecastUntaken({ clock, learned, streets }, order) {
  await learned.catchUp();
  const now = clock.now();
  const offerAt = order.offerAt ?? order.createdAt;
  const readyAt = order.readyAt ?? offerAt;
  if (now >= Math.max(readyAt, offerAt + PATIENCE_MS)) return null;

  const ends = [venuePoint(order), guestPoint(order)];
  const [ride] = await streets.measure([ends]);
  const pace = withDefaults(learned.paceOf(null));
  const rideMs = rideSeconds(ride?.rideMeters ?? estimateRideMeters(...ends), pace) * SECOND;
  const waitMs = learned.waitAt(order.venueId) * SECOND;
  const arrival = (reachMs, rideFactor) =>
    Math.round(Math.max(Math.max(now, offerAt) + reachMs, readyAt) + waitMs + rideMs * rideFactor);
  return {
    etaAt: arrival(REACH_MS.usual, 1),
    etaFrom: arrival(REACH_MS.soon, pace.rideSpread[0]),
    etaTo: arrival(REACH_MS.late, pace.rideSpread[1]),
  };
}
