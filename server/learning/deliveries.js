import { setImmediate as letOthersRun } from 'node:timers/promises';
import { group, min } from 'd3-array';
import { sql } from 'kysely';
import { estimateRideMeters } from '../../rules/index.js';
import { DAY } from '../common/index.js';
import { timeDeliveries } from './timings.js';

export const MEMORY_MS = 35 * DAY;
const MOST_DELIVERIES = 50_000;
const ROWS_PER_INSERT = 100;
const ROWS_PER_READ = 5000;

/** The times of the last five weeks' deliveries, oldest first. */
export async function readRecentDeliveries(service) {
  const since = await startOfMemory(service);
  await timeNewDeliveries(service, since);
  await service.transact((tx) => tx.db.deleteFrom('deliveryTimes').where('endedAt', '<', since).execute());
  return readDeliveryTimes(service.db);
}

/** The status is a literal, so that the partial index serves. */
const selectDelivered = (db, since) =>
  db.selectFrom('orders').where('status', '=', sql.lit('delivered')).where('endedAt', '>=', since);

async function startOfMemory({ db, clock }) {
  const since = clock.now() - MEMORY_MS;
  const oldest = await selectDelivered(db, since)
    .select('endedAt')
    .orderBy('endedAt', 'desc')
    .limit(1)
    .offset(MOST_DELIVERIES - 1)
    .executeTakeFirst();
  return oldest?.endedAt ?? since;
}

/** Times each delivery once, since its ride takes a search of the map. */
async function timeNewDeliveries(service, since) {
  const untimed = await readUntimed(service.db, since);
  const deliveries = [];
  for (const [courierId, orders] of group(untimed, (order) => order.courierId)) {
    const firstTakenAt = min(orders, (order) => order.acceptedAt);
    const timings = timeDeliveries(await readCouriersSteps(service.db, courierId, firstTakenAt));
    for (const order of orders) deliveries.push({ order, ...timings.get(order.id) });
    await letOthersRun();
  }
  for (let first = 0; first < deliveries.length; first += ROWS_PER_INSERT) {
    await storeTimes(service, deliveries.slice(first, first + ROWS_PER_INSERT));
  }
}

const readUntimed = (db, since) =>
  selectDelivered(db, since)
    .select(['id', 'courierId', 'venueId', 'acceptedAt', 'endedAt'])
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('deliveryTimes').select('orderId').whereRef('orderId', '=', 'orders.id'))),
    )
    .orderBy('endedAt')
    .orderBy('id')
    .execute();

/** Steps made at counters and doors, as timings.js needs them. */
export const selectStepsAtStops = (db) =>
  db
    .selectFrom('orders')
    .innerJoin('statusEvents as step', 'step.orderId', 'orders.id')
    .select(['orderId', 'step.status', 'at', 'tappedAt', 'clamped', 'byDispatch', 'lat', 'lon'])
    .select(['venueId', 'venueLat', 'venueLon', 'guestLat', 'guestLon', 'guestErasedAt'])
    .select(['readyAt', 'endedAt'])
    .where('outcome', '=', 'advance')
    .where('step.status', '!=', 'accepted');

const readCouriersSteps = (db, courierId, since) =>
  selectStepsAtStops(db)
    .where('orders.id', 'in', (eb) => {
      const own = eb.selectFrom('orders').select('id').where('courierId', '=', courierId);
      return own.where('endedAt', '>=', since).unionAll(own.where('endedAt', 'is', null));
    })
    .orderBy('at')
    .orderBy('receivedAt')
    .orderBy('orderVersion')
    .execute();

/** The ride metres of each `[from, to]`. */
export async function measureRides(streets, ends) {
  const byStreet = await streets.measure(ends, { caller: 'learning' });
  return ends.map(([from, to], index) =>
    Math.round(byStreet[index]?.rideMeters ?? estimateRideMeters(from, to)),
  );
}

async function storeTimes(service, deliveries) {
  const rides = deliveries.map(({ ride }) => ride).filter(Boolean);
  const ends = rides.map(({ from, to }) => [from, to]);
  const meters = await measureRides(service.streets, ends);
  const rows = deliveries.map(({ order, ride, waitMs = null, handoverMs = null }) => ({
    orderId: order.id,
    courierId: order.courierId,
    venueId: order.venueId,
    endedAt: order.endedAt,
    rideMeters: ride ? meters[rides.indexOf(ride)] : null,
    rideMs: ride ? ride.ms : null,
    waitMs,
    handoverMs,
  }));
  // Another process may be timing the same deliveries.
  await service.transact((tx) =>
    tx.db
      .insertInto('deliveryTimes')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

/** SQLite blocks, so they are read in pages. */
async function readDeliveryTimes(db) {
  const oldestFirst = db.selectFrom('deliveryTimes').selectAll().orderBy('endedAt').orderBy('orderId');
  const deliveries = [];
  while (true) {
    const page = await oldestFirst.limit(ROWS_PER_READ).offset(deliveries.length).execute();
    deliveries.push(...page);
    if (page.length < ROWS_PER_READ) return deliveries;
    await letOthersRun();
  }
}
