import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { Lru } from 'toad-cache';
import { createCheckpoints } from './checkpoints.js';
import { claimFolder, databaseFile } from './dataFolder.js';
import { createGroupCommit } from './groupCommit.js';
import { migrate } from './migrate.js';

export const IN_MEMORY = ':memory:';

/** SQLite can roll a schema change back, though Kysely assumes that it can't. */
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite has no `for update`, and needs none: one transaction runs at a time. */
class Compiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}

class Dialect extends SqliteDialect {
  createQueryCompiler() {
    return new Compiler();
  }

  createAdapter() {
    return new Adapter();
  }
}

function connect(file) {
  // A wait for a lock would block the event loop, so it is kept short.
  const connection = new Sqlite(file, { timeout: 250 });
  connection.pragma('journal_mode = WAL');
  // A WAL file reopens with NORMAL, which would answer before the commit is on disk.
  connection.pragma('synchronous = FULL');
  // On macOS an ordinary sync stops at the drive's cache.
  connection.pragma('fullfsync = ON');
  connection.pragma('temp_store = MEMORY');
  // An erased guest must not linger in the file's free pages. FAST would leave whole pages as they were.
  connection.pragma('secure_delete = ON');
  return connection;
}

/** A statement as Kysely uses it. The driver makes a row as a list twice as fast as it makes an object. */
function prepare(connection, text) {
  const statement = connection.prepare(text);
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blankRow = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blankRow };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  }
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

/** Kysely prepares a statement at every call, which costs more than running it. */
function withStatementCache(connection) {
  const statements = new Lru(500);
  return {
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) {
        statement = prepare(connection, text);
        statements.set(text, statement);
      }
      return statement;
    },
    exec: (text) => connection.exec(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

export function openSqlite(dataDir, deliver) {
  const isOnDisk = dataDir !== IN_MEMORY;
  const lock = isOnDisk ? claimFolder(dataDir) : null;
  const connection = connect(isOnDisk ? databaseFile(dataDir) : IN_MEMORY);
  const cached = withStatementCache(connection);
  const db = new Kysely({ dialect: new Dialect({ database: cached }) });
  const commit = createGroupCommit(db, cached);
  const checkpoints = createCheckpoints(db, connection);

  return {
    db,
    migrate: () => migrate(db),

    async transact(work, { synced }) {
      const events = [];
      const result = await commit((trx) => work(trx, events), synced);
      events.forEach(deliver);
      return result;
    },

    // With one writer, transactions already commit in the order in which they write.
    async lockLog() {},

    flushErased: checkpoints.request,

    async close() {
      await db.destroy();
      checkpoints.stop();
      lock?.close();
    },
  };
}
