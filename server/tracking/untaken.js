import { quantileSorted } from 'd3-array';
import { estimateRideMeters, guestPoint, rideSeconds } from '../../rules/index.js';
import { MINUTE, SECOND, wholeMinutes } from '../common/index.js';
import { wantedAt } from '../learning/recentOffers.js';
import { venuePoint } from '../orders/views.js';

/** A little over four outcomes in five, since the next hour is never quite like the last. */
const WINDOW = { from: 0.09, to: 0.91 };
/** However alike the outcomes are, a promise leaves this much room. */
const LEAST_MARGIN_MS = 2 * MINUTE;

/**
 * When an order that nobody holds yet will reach its guest: `{etaAt, etaFrom, etaTo}` in epoch milliseconds.
 * `expectedAt` is the time that is held against its promise.
 *
 * `order` is a row, stored or not. This waits for the map's thread, so it is never called inside a transaction.
 */
export async function forecastUntaken(service, order, now = service.clock.now()) {
  const outcomes = await service.learned.offerOutcomes();
  const usual = await usualTimesOf(service, order);

  // An offer that is still open counts as a new one. Whole minutes keep its time from creeping.
  const opensAt = wantedAt(order) + wholeMinutes(now - wantedAt(order)) * MINUTE;
  const arrivals = outcomes.map(({ reachMs, waitFactor, rideFactor, detourMs }) => {
    const leavesAt = Math.max(opensAt + reachMs, order.readyAt ?? 0) + usual.waitMs * waitFactor;
    return leavesAt + usual.rideMs * rideFactor + detourMs;
  });

  const forecast = toForecast(arrivals, now);
  if ((order.readyAt ?? 0) <= now) return { ...forecast, expectedAt: forecast.etaAt };

  // Until the food is due, only the kitchen can make the order late.
  const withCourierWaitingAt = order.readyAt + usual.waitMs + usual.rideMs;
  return { ...forecast, expectedAt: Math.min(forecast.etaAt, withCourierWaitingAt) };
}

async function usualTimesOf({ learned, streets }, order) {
  const ends = [venuePoint(order), guestPoint(order)];
  const [byStreet] = await streets.measure([ends], { urgent: true });
  const rideMeters = byStreet?.rideMeters ?? estimateRideMeters(...ends);
  return {
    waitMs: learned.waitAt(order.venueId) * SECOND,
    rideMs: rideSeconds(rideMeters, learned.paceOf()) * SECOND,
  };
}

function toForecast(arrivals, now) {
  const sorted = Float64Array.from(arrivals).sort();
  const timeAt = (share) => Math.max(Math.round(quantileSorted(sorted, share)), now + MINUTE);
  const etaAt = timeAt(0.5);
  return { etaAt, etaFrom: timeAt(WINDOW.from), etaTo: Math.max(timeAt(WINDOW.to), etaAt + LEAST_MARGIN_MS) };
}
