import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { listenForEvents } from './postgresListener.js';
import { runTransaction } from './postgresTransaction.js';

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
function impatientSocket() {
  const socket = new Socket();
  return socket.setTimeout(15_000, () => socket.destroy());
}

const statementNames = new Map();

/** Each length of an `in` list makes another statement, and a connection never forgets a named one. */
const MOST_NAMED_VALUES = 110;

/** Names each statement, so that a connection parses and plans it once. */
class PreparingClient extends pg.Client {
  query(text, values) {
    if (!values?.length || values.length > MOST_NAMED_VALUES) return super.query(text, values);
    if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
    return super.query({ name: statementNames.get(text), text, values });
  }
}

export async function openPostgres(connectionString, deliver) {
  const connection = { connectionString, connectionTimeoutMillis: 3000, keepAlive: true };
  const listener = await listenForEvents(connection, deliver);
  const pool = new pg.Pool({
    ...connection,
    Client: PreparingClient,
    types,
    max: 10,
    pipeline: true,
    stream: impatientSocket,
    idle_in_transaction_session_timeout: 10_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });

  return {
    db,
    transact: async (work) => runTransaction(await pool.connect(), work),
    async close() {
      await listener.close();
      await db.destroy();
    },
  };
}
