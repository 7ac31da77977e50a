import { Socket } from 'node:net';
import { Kysely, PostgresAdapter, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate.js';
import { announce, listenForEvents } from './postgresEvents.js';

const DEADLOCK = '40P01';
const LOG_LOCK = 0x636f7572;
const POOL_SIZE = 10;

/** Frees the locks of a server that has vanished. PgBouncer would refuse it as a startup parameter. */
const limitIdleTransactions = (client) => client.query("set idle_in_transaction_session_timeout = '10s'");

const types = {
  // Every stored integer fits a JavaScript number.
  getTypeParser: (type) => (type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type)),
};

// A lost connection also fails the query that needs it, and that is where it is handled.
const ignore = () => {};

/**
 * A connection that falls silent is destroyed. The driver's own query timeout would put it back in the pool,
 * possibly in the middle of a transaction. The pool closes idle connections sooner than this.
 */
function socketWithSilenceLimit(silenceMs) {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}

const connectionTo = (databaseUrl) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: 3000,
  keepAlive: true,
});

function connect(poolOptions, Dialect = PostgresDialect) {
  const pool = new pg.Pool({ ...poolOptions, types });
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new Dialect({ pool }) });
}

/** Kysely's migrator would otherwise commit a transaction of its own, and the surrounding one with it. */
class NeverCommittingAdapter extends PostgresAdapter {
  get supportsTransactionalDdl() {
    return false;
  }
}

class NeverCommittingDialect extends PostgresDialect {
  createAdapter() {
    return new NeverCommittingAdapter();
  }
}

/** Runs `work(db)` all or nothing, migrations included, and with no time limit. */
export async function inOneTransaction(databaseUrl, work) {
  const db = connect(connectionTo(databaseUrl), NeverCommittingDialect);
  try {
    return await db.connection().execute(async (session) => {
      await sql`begin`.execute(session);
      const result = await work(session);
      await sql`commit`.execute(session);
      return result;
    });
  } finally {
    // Disconnecting rolls back whatever hasn't been committed.
    await db.destroy();
  }
}

export async function openPostgres({ databaseUrl, databaseSilenceMs }, deliver) {
  const connection = connectionTo(databaseUrl);
  const listener = await listenForEvents(connection, deliver);
  const db = connect({
    ...connection,
    max: POOL_SIZE,
    stream: () => socketWithSilenceLimit(databaseSilenceMs),
    onConnect: limitIdleTransactions,
  });

  const attempt = (work) =>
    db.transaction().execute(async (trx) => {
      const events = [];
      const result = await work(trx, events);
      await announce(trx, events);
      return result;
    });

  return {
    db,

    // On a connection with no time limits, since building an index says nothing until it is done.
    async migrate() {
      const unlimited = connect(connection);
      await migrate(unlimited).finally(() => unlimited.destroy());
    },

    async transact(work) {
      try {
        return await attempt(work);
      } catch (error) {
        // Changing a row's unique column can deadlock despite the order of locks. The loser has changed nothing.
        if (error.code === DEADLOCK) return attempt(work);
        throw error;
      }
    },

    lockLog: (trx) => sql`select pg_advisory_xact_lock(${LOG_LOCK})`.execute(trx),

    // Old versions of rows stay until PostgreSQL vacuums them.
    async flushErased() {},

    async close() {
      await listener.close();
      await db.destroy();
    },
  };
}
