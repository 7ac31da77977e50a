import { guestPoint, isAtZero, metersBetween } from '../../rules/index.js';
import { conflict, DAY, invalid } from '../common/index.js';
import { venuePoint, viewOrderAsDispatch } from '../orders/views.js';

/** A 409 that shows dispatch the order's present state. */
export const refusal = async ({ db }, order, code, message) =>
  conflict(code, { message, order: await viewOrderAsDispatch(db, order) });

/** Why an order that is over can't be `done`, such as "corrected". */
export function refusalAsOver(tx, order, done) {
  if (order.status === 'cancelled') return refusal(tx, order, order.replacedBy ? 'replaced' : 'cancelled');
  return refusal(tx, order, 'wrong_step', `A delivered order can't be ${done}`);
}

function likelyCause(venue, guest, isNear) {
  if (isAtZero(guest)) return 'the guest is at 0,0, which usually means a failed address look-up';
  if (isAtZero(venue)) return 'the venue is at 0,0, which usually means a failed address look-up';
  if (isNear({ lat: guest.lon, lon: guest.lat })) return 'latitude and longitude look swapped';
  return "check the guest's and the venue's coordinates";
}

/** Refuses a trip so long that it must be a mistake, blaming `field`. */
export function checkTrip({ maxTripKm }, order, field = 'guestLat') {
  const venue = venuePoint(order);
  const guest = guestPoint(order);
  const kilometresTo = (point) => metersBetween(venue, point) / 1000;
  const isNear = (point) => kilometresTo(point) <= maxTripKm;
  if (isNear(guest)) return;
  const whose = order.code ? `the guest of order ${order.code}` : 'the guest';
  const distance = `${whose} is ${Math.ceil(kilometresTo(guest))} km from the venue`;
  throw invalid(field, `${distance}, and MAX_TRIP_KM is ${maxTripKm}: ${likelyCause(venue, guest, isNear)}`);
}

export function checkTimes(times, now) {
  if (times.readyAt > now + DAY) {
    throw invalid('readyAt', 'is over a day away. Check its date, or publish the order later');
  }
  if (times.promisedAt > now + 2 * DAY) throw invalid('promisedAt', 'is over two days away. Check its date');
  const past = ['readyAt', 'promisedAt'].find((field) => (times[field] ?? now) < now - DAY);
  if (past) throw invalid(past, 'is over a day in the past. Check its date');
}
