const RETRY_MS = 2000;

/**
 * Moves the WAL's pages into the database file and empties the WAL, which drops their old copies. Returns false
 * if another program is in the way, as a backup is.
 */
export function emptyWal(connection) {
  const usualWait = connection.pragma('busy_timeout', { simple: true });
  // A reader may stay for minutes, and any wait blocks the event loop.
  connection.pragma('busy_timeout = 0');
  try {
    const [{ busy }] = connection.pragma('wal_checkpoint(truncate)');
    return !busy;
  } finally {
    connection.pragma(`busy_timeout = ${usualWait}`);
  }
}

/** `db` is the Kysely over `connection`. `request()` empties the WAL now if it can, and otherwise later. */
export function createCheckpoints(db, connection) {
  let retry;

  // Holding the connection keeps transactions out.
  const attempt = () => db.connection().execute(() => emptyWal(connection));

  async function request() {
    // What was erased is committed already, so a full disk is also only a reason to come back.
    const isEmptied = await attempt().catch(() => false);
    clearTimeout(retry);
    if (!isEmptied && connection.open) retry = setTimeout(request, RETRY_MS);
  }

  return { request, stop: () => clearTimeout(retry) };
}
