import { arrivedAt, doorsBefore, handoverOf, isHeldUp, planTrip, readyAt } from '../../rules/index.js';
import { LONG_SILENCE_MS, MINUTE } from '../common/index.js';
import { findRow } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readTrip } from './courierTrip.js';
import { forecastTaken } from './taken.js';

const SILENCE_MS = 5 * MINUTE;

/** When the courier's last position, next stop, step or report came. */
function heardAtOf(courier, { rows, orders }) {
  const stepTimes = rows.map((row) => row.statusChangedAt);
  const reportTimes = orders.flatMap((order) => order.reports).map((report) => Date.parse(report.updatedAt));
  return Math.max(courier.heardAt ?? 0, ...stepTimes, ...reportTimes);
}

async function alongStreets(service, trip) {
  const { from, setOut } = trip;
  const position = setOut?.at > (from?.at ?? 0) ? setOut : from;
  const orders = await withFigures(service, { position, inHand: trip.orders }, trip.orders);
  return { ...trip, orders };
}

/** Whether the courier should have confirmed their next step by now. */
function isOverdue({ stops }, now) {
  const { kind, order, arriveAt, stayMs, isReached } = stops.find((stop) => stop.stayMs > 0) ?? stops[0];
  if (kind === 'pickup') return Math.max(arriveAt, readyAt(order)) + stayMs < now;
  return arriveAt + (isReached ? stayMs : 0) < now;
}

const exactly = (time) => ({ etaAt: time, etaFrom: time, etaTo: time });

/** Whether somebody else's bag keeps this order waiting: at the counter where it lies, or on the way to its door. */
function waitsForOtherPickup({ stops }, door, now) {
  const otherPickups = stops
    .slice(0, stops.indexOf(door))
    .filter(({ kind, order }) => kind === 'pickup' && order !== door.order);
  if (door.order.status === 'picked_up') return otherPickups.length > 0;
  return otherPickups.some(({ order, isReached }) => isReached && (readyAt(order) > now || isHeldUp(order)));
}

/** The facts behind a wait, as they were at `heardAt`. A silence must not seem to move the order on. */
function lastKnown(trip, orderId, heardAt) {
  const plan = planTrip({ ...trip, now: heardAt });
  const door = handoverOf(plan, orderId);
  const ownStops = plan.stops.filter((stop) => stop.order === door.order);
  return {
    isReady: readyAt(door.order) <= heardAt,
    isAtOwnStop: ownStops.some((stop) => stop.isReached),
    isBagLeft: ownStops.some((stop) => stop.kind === 'pickup' && stop.isReturn),
    waitsForOtherPickup: waitsForOtherPickup(plan, door, heardAt),
  };
}

/**
 * How an active order's courier is getting on, by the plan for all that they hold. Times are epoch milliseconds.
 * Null if the order has changed since its row was read.
 */
export async function readProgress(service, row) {
  const { db, learned } = service;
  await learned.catchUp();
  const courier = await findRow(db, 'couriers', row.courierId);
  const held = await readTrip(service, courier);
  if (!held?.rows.some(({ id, version }) => id === row.id && version === row.version)) return null;

  const trip = await alongStreets(service, held);
  const plan = planTrip(trip);
  const heardAt = heardAtOf(courier, trip);
  const door = handoverOf(plan, row.id);
  const { order } = door;
  const isComingBack = order.door === 'returning';
  const hasArrived = order.status === 'at_guest' && !isComingBack;
  return {
    ...(hasArrived ? exactly(arrivedAt(order)) : forecastTaken(plan, door, trip)),
    ...lastKnown(trip, order.id, heardAt),
    stopsBefore: doorsBefore(plan, order.id),
    heardAt,
    isSilent: trip.now - heardAt >= SILENCE_MS,
    isLongSilent: trip.now - heardAt >= LONG_SILENCE_MS,
    isOverdue: isOverdue(plan, trip.now),
    isHeldUp: isHeldUp(order),
    hasLeftDoor: Boolean(door.left),
    isComingBack,
  };
}
