import { handoverOf, isAtStop, NO_COURSE, planTrip, readyAt, spreadOf, steer } from '../../rules/index.js';
import { MINUTE, SECOND, toIso } from '../common/index.js';
import { findRow } from '../db/rows.js';
import { readActiveOrders, readEvents, readReports } from '../orders/queries.js';
import { advancesOf, toCourierOrder } from '../orders/views.js';
import { withFigures } from '../routing/figures.js';

/** Longer than a listening guest waits for the next estimate, so that none is in the past by then. */
const SOONEST_MS = 30 * SECOND;
const SILENCE_MS = 5 * MINUTE;
/** News from further ahead than this is from before the server's clock was set back. */
const CLOCK_SLACK_MS = MINUTE;

const lastDelivery = (db, { courierId, latest }) =>
  db
    .selectFrom('orders')
    .select(['guestLat', 'guestLon', 'guestErasedAt', 'endedAt', 'statusChangedAt'])
    .where('courierId', '=', courierId)
    .where('endedAt', '<=', latest)
    .where('status', '!=', 'cancelled')
    .orderBy('endedAt', 'desc')
    .limit(1);

/** Where the courier last set out, apart from the held orders' stops: a guest's door, or where the trip began. */
function findSetOut(fix, events, delivery) {
  const [taken] = events.filter(({ status }) => status === 'accepted').sort((a, b) => a.at - b.at);
  if (delivery && !delivery.guestErasedAt && delivery.endedAt > Math.min(taken.at, fix?.at ?? 0)) {
    return { lat: delivery.guestLat, lon: delivery.guestLon, at: delivery.endedAt };
  }
  // With no fix as new as the step, its position was coarse, and must not stand as the courier's place.
  return taken.lat !== null && fix?.at >= taken.at ? { lat: taken.lat, lon: taken.lon, at: taken.at } : null;
}

/** Whether the courier should have confirmed their next step by now. */
function isOverdue({ stops }, now) {
  const { kind, order, arriveAt, stayMs } = stops.find((stop) => stop.stayMs > 0);
  if (kind === 'pickup') return Math.max(arriveAt, readyAt(order)) + stayMs < now;
  return arriveAt + (order.status === 'at_guest' ? stayMs : 0) < now;
}

function forecast(plan, door, trip) {
  const { soonerMs, laterMs } = spreadOf(plan, door, trip);
  const soonest = trip.now + SOONEST_MS;
  const etaAt = Math.max(door.arriveAt, soonest);
  return {
    etaAt,
    etaFrom: Math.max(etaAt - Math.round(soonerMs), soonest),
    etaTo: etaAt + Math.max(Math.round(laterMs), MINUTE),
    stopsBefore: plan.stops.slice(0, plan.stops.indexOf(door)).filter(({ kind }) => kind === 'handover')
      .length,
  };
}

/** How an active order's courier is getting on, by the plan for all that they hold. Times are epoch milliseconds. */
export async function readProgress(service, order) {
  const { db, clock, learned } = service;
  await learned.catchUp();
  const courier = await findRow(db, 'couriers', order.courierId);
  const held = [order, ...(await readActiveOrders(db, courier.id)).filter(({ id }) => id !== order.id)];
  // A report matters only while its order is at a stop.
  const atStops = held.filter(({ status }) => isAtStop(status));
  const rows = { events: await readEvents(db, held), reports: await readReports(db, atStops, courier.id) };
  const latest = clock.now() + CLOCK_SLACK_MS;
  const delivery = await lastDelivery(db, { courierId: courier.id, latest }).executeTakeFirst();

  const { fixLat, fixLon, fixAt } = courier;
  const from = fixLat === null || fixAt > latest ? null : { lat: fixLat, lon: fixLon, at: fixAt };
  const setOut = findSetOut(from, rows.events, delivery);
  const position = setOut?.at > (from?.at ?? 0) ? setOut : from;
  const views = held.map((each) => ({
    ...toCourierOrder(each, rows),
    events: advancesOf(each, rows.events).map(({ status, at, lat, lon }) => ({
      status,
      at: toIso(at),
      lat,
      lon,
    })),
  }));
  const orders = await withFigures(service, { position, inHand: views }, views);
  const trip = { from, setOut, orders, now: clock.now(), pace: learned.paceOf(courier.id) };
  const atLastStop = steer(NO_COURSE, { ...trip, from: setOut });
  const plan = planTrip({ ...trip, ...steer({ ...atLastStop, setOut }, trip) });
  const door = handoverOf(plan, order.id);

  const heardAt = Math.max(from?.at ?? 0, ...[delivery, ...held].map((each) => each?.statusChangedAt ?? 0));
  const progress = { view: door.order, updatedAt: heardAt };
  if (order.status === 'at_guest') {
    const etaAt = Date.parse(door.order.events.at(-1).at);
    return { ...progress, etaAt, etaFrom: etaAt, etaTo: etaAt, courierLeft: door.left === true };
  }
  const isSilent = trip.now - heardAt >= SILENCE_MS && isOverdue(plan, trip.now);
  return { ...progress, ...forecast(plan, door, trip), isSilent };
}
