/**
 * What every use case is given: the database, the clock, the settings and the street map.
 *
 * `demo`, when present, is `{area, locate(point)}`, and moves far-off couriers into the demo's town.
 * `transact(work)` calls `work` with the same things inside a transaction, plus `now` and `emit(event)`.
 */
export function createService({ database, clock, settings, passwords, streets, demo }) {
  const shared = { clock, settings, locate: demo?.locate ?? ((point) => point) };
  return {
    ...shared,
    db: database.db,
    committed: database.committed,
    passwords,
    streets,
    demoArea: demo?.area ?? null,
    transact: (work) =>
      database.transact((db, events) =>
        work({ ...shared, db, now: clock.now(), emit: (event) => events.push(event) }),
      ),
  };
}
