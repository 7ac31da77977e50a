import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { BatchingClient } from './postgresClient.js';
import { listenForEvents } from './postgresListener.js';
import { runTransaction } from './postgresTransaction.js';

const DEADLOCK = '40P01';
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

export async function openPostgres(connectionString, deliver) {
  const connection = { connectionString, connectionTimeoutMillis: 3000, keepAlive: true };
  const listener = await listenForEvents(connection, deliver);
  const pool = new pg.Pool({
    ...connection,
    Client: BatchingClient,
    max: 10,
    stream: impatientSocket,
    idle_in_transaction_session_timeout: 10_000,
  });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const attempt = async (work) => runTransaction(await pool.connect(), work);

  return {
    db,
    // Changing a row's unique column can deadlock despite the order of locks. The loser has changed nothing.
    transact: (work) =>
      attempt(work).catch((error) => (error.code === DEADLOCK ? attempt(work) : Promise.reject(error))),
    async close() {
      await listener.close();
      await db.destroy();
    },
  };
}
