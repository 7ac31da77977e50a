import { CompiledQuery, DummyDriver, Kysely } from 'kysely';

const saying = (verb) => (connection) => connection.executeQuery(CompiledQuery.raw(verb));

/** A Kysely that hands each query to `executeQuery` at once. Its own drivers queue them, one at a time. */
export function kyselyOver(dialect, executeQuery) {
  const driver = Object.assign(new DummyDriver(), {
    acquireConnection: async () => ({ executeQuery }),
    beginTransaction: saying('begin'),
    commitTransaction: saying('commit'),
    // A full disk ends the transaction by itself, and that is the error to report.
    rollbackTransaction: (connection) => saying('rollback')(connection).catch(() => {}),
  });
  return new Kysely({ dialect: Object.assign(dialect, { createDriver: () => driver }) });
}
