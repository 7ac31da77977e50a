import { followReport, isAtStop, NO_COURSE, steer } from '../../rules/index.js';
import { toIso } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { reportedNextOrderId } from '../couriers/nextStop.js';
import { isInFuture } from '../couriers/position.js';
import { readActiveOrders, readEvents, readReports } from './queries.js';
import { advancesOf, toCourierOrder } from './views.js';

// The server keeps a course for each courier, as their phone does (rules/course.js). It is stored with the
// courier, so a door that was left stays left in every process and after a restart.

const storedCourse = ({ courseJson }) => (courseJson ? JSON.parse(courseJson) : NO_COURSE);

async function storeCourse(db, courier, course) {
  const courseJson = course === NO_COURSE ? null : JSON.stringify(course);
  if (courseJson === courier.courseJson) return;
  await db.updateTable('couriers').set({ courseJson }).where('id', '=', courier.id).execute();
}

function lastFixOf({ fixLat, fixLon, fixAt }, now) {
  return fixLat === null || isInFuture(fixAt, now) ? null : { lat: fixLat, lon: fixLon, at: fixAt };
}

const toPlacedStep = ({ status, at, lat, lon }) => ({ status, at: toIso(at), lat, lon });

/** The courier's trip as the rules take it, `{orders, from, now}`, and the `rows` of those orders. */
export async function readTrip(db, courier, now) {
  const rows = await readActiveOrders(db, courier.id);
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

/** The stored course brought up to date: by the next stop that the phone has reported, or else by the rules alone. */
export function currentCourse(courier, trip) {
  const course = storedCourse(courier);
  const orderId = reportedNextOrderId(courier, trip.rows);
  if (orderId === undefined) return steer(course, trip);
  return followReport(course, { orderId, at: courier.nextOrderAt }, trip);
}

/** Stores the locked courier's course after news from the time `at`, which is past for a step sent late. */
export async function keepCourse({ db, now }, courier, at = now) {
  const trip = await readTrip(db, courier, now);
  await storeCourse(db, courier, currentCourse(courier, { ...trip, now: at }));
}

/** The same in a transaction of its own, for after dispatch has changed an order. */
export async function reviewCourse(service, courierId) {
  if (!courierId) return;
  await service.transactFor(courierId, async (tx) => keepCourse(tx, await lockCourier(tx, courierId)));
}

/** Locks the courier and drops the places that they have been at, since one may be an erased guest's door. */
export async function forgetPlacesPassed(tx, courierId) {
  const courier = await lockCourier(tx, courierId);
  const course = currentCourse(courier, await readTrip(tx.db, courier, tx.now));
  await storeCourse(tx.db, courier, course === NO_COURSE ? course : { ...course, setOut: null, mark: null });
}
