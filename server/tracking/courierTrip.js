import { guestPoint, isAtStop, metersBetween, nextStopOf, pointOf } from '../../rules/index.js';
import { isInFuture } from '../couriers/position.js';
import { readActiveOrders, readEvents, readReports } from '../orders/queries.js';
import { toCourierOrder } from '../orders/views.js';

/** The last precise fix, unless it is so far from the next stop that it must be wrong. */
function believedFix({ fixLat, fixLon, fixAt }, next, { maxTripKm }, now) {
  if (fixLat === null || isInFuture(fixAt, now)) return null;
  const fix = { lat: fixLat, lon: fixLon, at: fixAt };
  return metersBetween(fix, nextStopOf(next).point) <= maxTripKm * 1000 ? fix : null;
}

/** The last door at which an order has ended during this trip, or else where its first order was taken. */
async function readSetOut(db, courier, rows, events) {
  const [first] = rows.toSorted((a, b) => a.acceptedAt - b.acceptedAt);
  const ended = await db
    .selectFrom('orders')
    .select(['guestLat', 'guestLon', 'endedAt'])
    .where('courierId', '=', courier.id)
    .where('endedAt', '>=', first.acceptedAt)
    .where('guestErasedAt', 'is', null)
    .where((eb) => eb('status', '=', 'delivered').or('door', '=', 'here'))
    .orderBy('endedAt', 'desc')
    .executeTakeFirst();
  if (ended) return { ...guestPoint(ended), at: ended.endedAt };
  const take = events.find(({ orderId, status }) => orderId === first.id && status === 'accepted');
  return take.lat === null ? null : { ...pointOf(take), at: take.at };
}

/** A guest whose door has never been tried is still to be visited, whatever a caller has said of it. */
const withDoorToReach = (order) =>
  order.door === 'left' && !order.triedAt ? { ...order, door: 'returning' } : order;

/** All that the courier holds, as planTrip takes it, with the `rows` of those orders. Null with none. */
export async function readTrip({ db, clock, learned, settings }, courier) {
  const now = clock.now();
  const rows = await readActiveOrders(db, courier.id);
  if (rows.length === 0) return null;
  const events = await readEvents(db, rows);
  // A report matters only while its order is at a stop.
  const atStops = rows.filter(({ status }) => isAtStop(status));
  const reports = await readReports(db, atStops, courier.id);
  const orders = rows.map((row) => withDoorToReach(toCourierOrder(row, { events, reports })));
  const { nextOrderId } = courier;
  const next = orders.find(({ id }) => id === nextOrderId) ?? orders[0];
  return {
    rows,
    orders,
    nextOrderId,
    from: believedFix(courier, next, settings, now),
    setOut: await readSetOut(db, courier, rows, events),
    pace: learned.paceOf(courier.id),
    now,
  };
}
