import {
  arrivedAt,
  doorsBefore,
  handoverOf,
  isHeldUp,
  planTrip,
  readyAt,
  spreadOf,
} from '../../rules/index.js';
import { MINUTE, SECOND } from '../common/index.js';
import { findRow } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readTrip } from './courierTrip.js';

/** Longer than a listening guest waits for the next estimate, so that none is in the past by then. */
const SOONEST_MS = 30 * SECOND;
const SILENCE_MS = 5 * MINUTE;

/** When the courier's last position, next stop, step or report came. */
function heardAtOf(courier, { rows, orders }) {
  const stepTimes = rows.map((row) => row.statusChangedAt);
  const reportTimes = orders.flatMap((order) => order.reports).map((report) => Date.parse(report.updatedAt));
  return Math.max(courier.heardAt ?? 0, ...stepTimes, ...reportTimes);
}

async function planAlongStreets(service, trip) {
  const { from, setOut } = trip;
  const position = setOut?.at > (from?.at ?? 0) ? setOut : from;
  const orders = await withFigures(service, { position, inHand: trip.orders }, trip.orders);
  return planTrip({ ...trip, orders });
}

/** Whether the courier should have confirmed their next step by now. */
function isOverdue({ stops }, now) {
  const { kind, order, arriveAt, stayMs, isReached } = stops.find((stop) => stop.stayMs > 0) ?? stops[0];
  if (kind === 'pickup') return Math.max(arriveAt, readyAt(order)) + stayMs < now;
  return arriveAt + (isReached ? stayMs : 0) < now;
}

function forecast(plan, door, trip) {
  const { soonerMs, laterMs } = spreadOf(plan, door, trip);
  const soonest = trip.now + SOONEST_MS;
  const etaAt = Math.max(door.arriveAt, soonest);
  return {
    etaAt,
    etaFrom: Math.max(etaAt - Math.round(soonerMs), soonest),
    etaTo: etaAt + Math.max(Math.round(laterMs), MINUTE),
  };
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

/**
 * How an active order's courier is getting on, by the plan for all that they hold. Times are epoch milliseconds.
 * Null if the order has changed since its row was read.
 */
export async function readProgress(service, row) {
  const { db, learned } = service;
  await learned.catchUp();
  const courier = await findRow(db, 'couriers', row.courierId);
  const trip = await readTrip(service, courier);
  if (!trip?.rows.some(({ id, version }) => id === row.id && version === row.version)) return null;

  const plan = await planAlongStreets(service, trip);
  const heardAt = heardAtOf(courier, trip);
  const door = handoverOf(plan, row.id);
  const { order } = door;
  const isComingBack = order.door === 'returning';
  const hasArrived = order.status === 'at_guest' && !isComingBack;
  return {
    ...(hasArrived ? exactly(arrivedAt(order)) : forecast(plan, door, trip)),
    stopsBefore: doorsBefore(plan, order.id),
    heardAt,
    isSilent: trip.now - heardAt >= SILENCE_MS,
    isOverdue: isOverdue(plan, trip.now),
    isAtOwnStop: plan.stops.some((stop) => stop.order === order && stop.isReached),
    isHeldUp: isHeldUp(order),
    hasLeftDoor: Boolean(door.left),
    isComingBack,
    isBagLeft: plan.stops.some((stop) => stop.order === order && stop.kind === 'pickup' && stop.isReturn),
    waitsForOtherPickup: waitsForOtherPickup(plan, door, trip.now),
  };
}
