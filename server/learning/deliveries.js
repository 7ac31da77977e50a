import { setImmediate as letOthersRun } from 'node:timers/promises';
import { group, min } from 'd3-array';
import { sql } from 'kysely';
import { estimateRideMeters } from '../../rules/index.js';
import { DAY } from '../common/index.js';
import { timeDeliveries } from './timings.js';

const MEMORY_MS = 35 * DAY;
const MOST_DELIVERIES = 50_000;
const ROWS_PER_INSERT = 100;
const ROWS_PER_READ = 5000;
const UNTOLD = { rideMeters: null, rideMs: null, waitMs: null, handoverMs: null };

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

const readStepsAtStops = (db, courierId, since) =>
  db
    .selectFrom('orders')
    .innerJoin('statusEvents as step', 'step.orderId', 'orders.id')
    .select(['orderId', 'step.status', 'at', 'tappedAt', 'clamped', 'byDispatch', 'endedAt', 'readyAt'])
    .select(['venueId', 'venueLat', 'venueLon', 'guestLat', 'guestLon', 'guestErasedAt'])
    .where('orders.id', 'in', (eb) => {
      const own = eb.selectFrom('orders').select('id').where('courierId', '=', courierId);
      return own.where('endedAt', '>=', since).unionAll(own.where('endedAt', 'is', null));
    })
    .where('outcome', '=', 'advance')
    .where('step.status', '!=', 'accepted')
    .orderBy('at')
    .orderBy('receivedAt')
    .orderBy('orderVersion')
    .execute();

async function storeTimings(service, timings) {
  const rides = timings.filter(({ ends }) => ends);
  const pairs = rides.map(({ ends }) => ends);
  (await service.streets.measure(pairs, { caller: 'learning' })).forEach((ride, index) => {
    rides[index].rideMeters = Math.round(ride?.rideMeters ?? estimateRideMeters(...pairs[index]));
  });
  const rows = timings.map(({ ends, tappedTogether, ...times }) => ({ ...UNTOLD, ...times }));
  // Another process may be timing the same deliveries.
  const unlessTimed = (twin) => twin.doNothing();
  await service.transact(({ db }) =>
    db.insertInto('deliveryTimes').values(rows).onConflict(unlessTimed).execute(),
  );
}

/** Times each delivery once, since its ride takes a search of the map. */
async function timeNewDeliveries(service, since) {
  const { db } = service;
  const untimed = await selectDelivered(db, since)
    .select(['id as orderId', 'courierId', 'venueId', 'acceptedAt', 'endedAt'])
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('deliveryTimes').select('orderId').whereRef('orderId', '=', 'orders.id'))),
    )
    .orderBy('endedAt')
    .orderBy('id')
    .execute();
  const timings = [];
  for (const [courierId, orders] of group(untimed, (order) => order.courierId)) {
    const firstTaken = min(orders, (order) => order.acceptedAt);
    const timed = timeDeliveries(await readStepsAtStops(db, courierId, firstTaken));
    orders.forEach(({ acceptedAt, ...order }) => timings.push({ ...order, ...timed.get(order.orderId) }));
    await letOthersRun();
  }
  while (timings.length > 0) await storeTimings(service, timings.splice(0, ROWS_PER_INSERT));
}

/** The times of the last five weeks' deliveries, oldest first. SQLite blocks, so they are read in pages. */
export async function readRecentDeliveries(service) {
  const { db } = service;
  const since = await startOfMemory(service);
  await timeNewDeliveries(service, since);
  await service.transact((tx) => tx.db.deleteFrom('deliveryTimes').where('endedAt', '<', since).execute());

  const oldestFirst = db.selectFrom('deliveryTimes').selectAll().orderBy('endedAt').orderBy('orderId');
  const deliveries = [];
  for (let page; page?.length !== 0; await letOthersRun()) {
    page = await oldestFirst.limit(ROWS_PER_READ).offset(deliveries.length).execute();
    deliveries.push(...page);
  }
  return deliveries;
}
