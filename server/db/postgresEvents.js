import { sql } from 'kysely';
import pg from 'pg';

export const CHANNEL = 'courier_delivery';
const RETRY_MS = 500;
const PROBE_MS = 5000;
/** A notification holds under 8,000 bytes. */
const EVENTS_PER_NOTIFICATION = 12;

/** PostgreSQL holds notifications until the commit, and hands them to every process in commit order. */
export async function announce(trx, events) {
  for (let first = 0; first < events.length; first += EVENTS_PER_NOTIFICATION) {
    const payload = JSON.stringify(events.slice(first, first + EVENTS_PER_NOTIFICATION));
    await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(trx);
  }
}

/** Delivers every process's committed events, and an `eventsMissed` once it is back from a break. */
export async function listenForEvents(connection, deliver) {
  let client;
  let timer;
  let closed = false;

  function later(action, delay) {
    clearTimeout(timer);
    if (!closed) timer = setTimeout(action, delay);
  }

  function replace(broken) {
    if (broken !== client) return;
    client = null;
    broken.end();
    retry();
  }

  // A connection that only listens would never notice that the other end has vanished.
  function probe() {
    const probed = client;
    probed.query('select 1').then(
      () => probed === client && later(probe, PROBE_MS),
      () => replace(probed),
    );
  }

  async function connect() {
    const fresh = new pg.Client({ ...connection, query_timeout: PROBE_MS, application_name: CHANNEL });
    fresh.on('error', () => replace(fresh));
    fresh.on('notification', ({ payload }) => JSON.parse(payload).forEach(deliver));
    try {
      await fresh.connect();
      await fresh.query(`listen ${CHANNEL}`);
    } catch (error) {
      fresh.end();
      throw error;
    }
    if (closed) return fresh.end();
    client = fresh;
    later(probe, PROBE_MS);
  }

  const retry = () => later(reconnect, RETRY_MS);
  const reconnect = () => connect().then(() => deliver({ type: 'eventsMissed' }), retry);

  await connect();
  return {
    async close() {
      closed = true;
      clearTimeout(timer);
      await client?.end();
    },
  };
}
