import { appendFileSync, chmodSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { Lru } from 'toad-cache';
import { SetupError } from '../common/index.js';
import { createGroupCommit } from './groupCommit.js';
import { kyselyOver } from './kyselyOver.js';

export const IN_MEMORY = ':memory:';
export const databaseFile = (dataDir) => join(dataDir, 'courier.sqlite');
const lockFile = (dataDir) => join(dataDir, 'server.lock');

/** SQLite can roll a schema change back, though Kysely assumes that it can't. */
class Dialect extends SqliteDialect {
  createAdapter = () => Object.create(new SqliteAdapter(), { supportsTransactionalDdl: { value: true } });
}

/** The lock is the operating system's, so a killed server leaves none behind. */
function lockFolder(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(lockFile(dataDir), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return lock;
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new SetupError(`Another server is using ${dataDir}. To run several, set DATABASE_URL.`);
  }
}

/** The folder may have been there already, and open to all. SQLite gives new files the database's own mode. */
function makePrivate(dataDir) {
  const file = databaseFile(dataDir);
  appendFileSync(file, '', { mode: 0o600 });
  for (const path of [file, `${file}-wal`, `${file}-shm`, lockFile(dataDir)]) {
    if (statSync(path, { throwIfNoEntry: false })?.mode & 0o077) chmodSync(path, 0o600);
  }
}

/** Preparing a statement costs more than running it, and so does the driver's way of making rows. */
function createRunner(connection) {
  const runners = new Lru(500);
  function prepare(text) {
    const statement = connection.prepare(text);
    if (!statement.reader)
      return (values) => ({ rows: [], numAffectedRows: BigInt(statement.run(values).changes) });
    // A literal makes objects of one shape, which are quick to read as well. The names are the schema's own.
    const fields = statement
      .raw()
      .columns()
      .map(({ name }, at) => `${JSON.stringify(name)}: values[${at}]`);
    const toRow = new Function('values', `return { ${fields} };`);
    return (values) => ({ rows: statement.all(values).map(toRow) });
  }
  return ({ sql, parameters }) => {
    if (!runners.get(sql)) runners.set(sql, prepare(sql));
    return runners.get(sql)(parameters);
  };
}

export function openSqlite(dataDir, deliver) {
  const lock = dataDir === IN_MEMORY ? null : lockFolder(dataDir);
  if (lock) makePrivate(dataDir);
  // A wait for a lock would block the event loop, so it is kept short.
  const connection = new Sqlite(lock ? databaseFile(dataDir) : IN_MEMORY, { timeout: 250 });
  connection.pragma('journal_mode = WAL');
  // A WAL file reopens with NORMAL, which would answer before the commit is on disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('temp_store = MEMORY');
  // An erased guest must not linger in the file's free pages. FAST would leave whole pages as they were.
  connection.pragma('secure_delete = ON');
  const run = createRunner(connection);
  const batches = createGroupCommit(connection);
  const inBatch = kyselyOver(new Dialect(), run);

  return {
    db: kyselyOver(new Dialect(), (query) => batches.between(() => run(query))),
    async transact(work, { expendable } = {}) {
      const events = [];
      const result = await batches.transact(() => work(inBatch, events), expendable);
      events.forEach(deliver);
      return result;
    },
    close: () => batches.between(() => [connection, lock].forEach((file) => file?.close())),
  };
}
