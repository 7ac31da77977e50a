import { followReport, isAtStop, NO_COURSE, steer } from '../../rules/index.js';
import { toIso } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { reportedNextOrderId } from '../couriers/nextStop.js';
import { isInFuture } from '../couriers/position.js';
import { updateRow } from '../db/rows.js';
import { readActiveOrders, readEvents, readReports } from './queries.js';
import { advancesOf, toCourierOrder } from './views.js';

// The server keeps a course for each courier, as their phone does (rules/course.js). It is stored with the
// courier, so a door that was left stays left in every process and after a restart.

const storedCourse = ({ courseJson }) => (courseJson ? JSON.parse(courseJson) : NO_COURSE);

const toColumns = (course) => ({ courseJson: course === NO_COURSE ? null : JSON.stringify(course) });

function lastFixOf({ fixLat, fixLon, fixAt }, now) {
  return fixLat === null || isInFuture(fixAt, now) ? null : { lat: fixLat, lon: fixLon, at: fixAt };
}

const toPlacedStep = ({ status, at, lat, lon }) => ({ status, at: toIso(at), lat, lon });

/** The courier's trip as the rules take it, `{orders, from, now}`, and the `rows` of those orders. */
async function tripOf(db, courier, rows, now) {
  const events = await readEvents(db, rows);
  // A report matters only while its order is at a stop.
  const atStops = rows.filter(({ status }) => isAtStop(status));
  const reports = await readReports(db, atStops, courier.id);
  const orders = rows.map((row) => ({
    ...toCourierOrder(row, { reports }),
    events: advancesOf(row, events).map(toPlacedStep),
  }));
  return { rows, orders, from: lastFixOf(courier, now), now };
}

export async function readTrip(db, courier, now) {
  return tripOf(db, courier, await readActiveOrders(db, courier.id), now);
}

/** The stored course brought up to date: by the next stop that the phone has reported, or else by the rules alone. */
export function currentCourse(courier, trip) {
  const course = storedCourse(courier);
  const orderId = reportedNextOrderId(courier, trip.rows);
  if (orderId === undefined) return steer(course, trip);
  return followReport(course, { orderId, at: courier.nextOrderAt }, trip);
}

/** The columns for the locked courier's course after news from the time `at`, which is past for a step sent late. */
export async function courseChanges({ db, now }, courier, activeOrders, at = now) {
  const trip = await tripOf(db, courier, activeOrders, now);
  return toColumns(currentCourse(courier, { ...trip, now: at }));
}

/** Brings the stored course up to date, after dispatch has changed an order. */
export async function reviewCourse(service, courierId) {
  if (!courierId) return;
  await service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const activeOrders = await readActiveOrders(tx.db, courierId);
    await updateRow(tx.db, 'couriers', courierId, await courseChanges(tx, courier, activeOrders));
  });
}

function withoutPlacesPassed(course, isAtDoor) {
  const arrivals = { ...course.arrivals };
  for (const [orderId, arrival] of Object.entries(arrivals)) {
    if (arrival.place && isAtDoor(arrival.place)) arrivals[orderId] = { ...arrival, place: null };
  }
  return { ...course, arrivals, setOut: null, mark: null };
}

/** Locks the courier and drops the places that they have been at, since one may be an erased guest's door. */
export async function forgetPlacesPassed(tx, courierId, isAtDoor) {
  const courier = await lockCourier(tx, courierId);
  const course = currentCourse(courier, await readTrip(tx.db, courier, tx.now));
  const kept = course === NO_COURSE ? course : withoutPlacesPassed(course, isAtDoor);
  await updateRow(tx.db, 'couriers', courierId, toColumns(kept));
}
