import { openDatabase } from '../db/database.js';
import { openLearned } from '../learning/learned.js';
import { openStreets } from '../routing/streets.js';

async function openMap(settings, map, log) {
  const streets = await openStreets(settings, map, (err) =>
    log.error({ err }, 'rides could not be measured'),
  );
  if (streets.warning) log.warn(streets.warning);
  return streets;
}

/**
 * Opens what every use case is given. `demo`, when present, is `{area, locate(point), learned}`. It moves
 * far-off couriers into the demo's town, and has figures of its own to estimate from.
 */
export async function openService({ settings, clock, passwords, map, demo, log }) {
  const locate = demo?.locate ?? ((point) => point);
  const database = await openDatabase(settings);
  const { db, committed, flushErased } = database;
  const streets = await openMap(settings, map, log).catch(async (error) => {
    await database.close();
    throw error;
  });

  /** Calls `work` with `{db, emit, append, now, clock, settings, locate}`. See db/transactions.js. */
  const transact = (work) => transactFor(null, work);

  /** For work that locks a courier. It waits for their earlier work first, so one courier can't fill the pool. */
  const transactFor = (courierId, work, options) =>
    database.transact((tx) => work({ ...tx, now: clock.now(), clock, settings, locate }), {
      ...options,
      queueKey: courierId,
    });

  const learned =
    demo?.learned ?? (await openLearned({ db, committed, transact, streets, clock, settings }, log));

  return {
    settings,
    clock,
    log,
    passwords,
    db,
    committed,
    transact,
    transactFor,
    /** Clears what has been erased from SQLite's files. Call it after the erasing transaction. */
    flushErased,
    streets,
    learned,
    locate,
    demoArea: demo?.area ?? null,
    async close() {
      await learned.close();
      await Promise.all([streets.close(), database.close()]);
    },
  };
}
