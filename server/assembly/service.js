import { createTurns } from '../common/index.js';

/** SQLite has one writer and no round trips, so there is nothing to put off. */
const directWriter = (events) => ({
  write: (query) => query.execute(),
  async append(query, event) {
    await query.execute();
    events.push(event);
  },
});

/**
 * What every use case is given: the database, the clock, the settings and the street map.
 *
 * `demo`, when present, is `{area, locate(point)}`, and moves far-off couriers into the demo's town.
 * `transact(work)` calls `work` with the same things inside a transaction, plus `now` and these:
 * - `emit(event)` announces an event once the transaction has committed.
 * - `write(query)` runs a query without waiting for its answer. A failure fails the transaction.
 * - `append(query, event)` does both, and runs the query after every earlier commit's appends.
 *
 * `transactFor(courierId, work)` is for one that locks a courier. It waits for that courier's earlier ones
 * before it takes a connection, so one courier can't fill the pool. Never call it inside a transaction.
 * Both take `{expendable: true}` for a write that a power cut may lose, which then needn't wait for the disk.
 */
export function createService({ database, clock, settings, passwords, demo }) {
  const shared = { clock, settings, locate: demo?.locate ?? ((point) => point) };
  const inTurn = createTurns();
  function transact(work, options) {
    const run = (db, events, { write, append } = directWriter(events)) =>
      work({ ...shared, db, write, append, now: clock.now(), emit: (event) => events.push(event) });
    return database.transact(run, options);
  }
  const transactFor = (id, ...call) => (id ? inTurn(id, () => transact(...call)) : transact(...call));
  const { db, committed } = database;
  return { ...shared, db, committed, passwords, demoArea: demo?.area ?? null, transact, transactFor };
}
