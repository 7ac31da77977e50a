import pg from 'pg';

export const CHANNEL = 'courier_delivery';
const RETRY_MS = 500;
const PROBE_MS = 5000;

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
