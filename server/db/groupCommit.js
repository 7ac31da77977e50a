import { setImmediate } from 'node:timers/promises';

/** Bounds how long one batch keeps the event loop to itself. */
const LARGEST_BATCH = 256;

/**
 * Returns `transact(work, synced)` for the Kysely `db` over a SQLite `connection`. Transactions that arrive in
 * the same pass of the event loop run one after another and share one commit, and so one wait for the disk. Each
 * has a savepoint, so a failure undoes only its own writes. A `synced` one is answered only once it is on disk.
 */
export function createGroupCommit(db, connection) {
  const waiting = [];
  let isDraining = false;
  const run = (statement) => connection.prepare(statement).run();

  /** Runs a job, and returns the function that will answer it. */
  async function runJob(trx, { work, resolve, reject }) {
    run('savepoint job');
    try {
      const result = await work(trx);
      run('release job');
      return () => resolve(result);
    } catch (error) {
      // A full or failing disk makes SQLite abandon the whole batch.
      if (!connection.inTransaction) throw error;
      run('rollback to job');
      run('release job');
      return () => reject(error);
    }
  }

  async function commitBatch(trx, batch) {
    const answers = [];
    const skipsSync = batch.every((job) => !job.synced);
    if (skipsSync) connection.exec('pragma synchronous = NORMAL');
    try {
      // A transaction that has already read can't wait for another program's write, and would fail at once.
      run('begin immediate');
      for (const job of batch) answers.push(await runJob(trx, job));
      run('commit');
      return answers;
    } finally {
      if (connection.inTransaction) run('rollback');
      if (skipsSync) connection.exec('pragma synchronous = FULL');
    }
  }

  async function drain() {
    isDraining = true;
    while (waiting.length > 0) {
      await setImmediate();
      const batch = waiting.splice(0, LARGEST_BATCH);
      try {
        const answers = await db.connection().execute((trx) => commitBatch(trx, batch));
        answers.forEach((answer) => answer());
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    isDraining = false;
  }

  return (work, synced) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, synced, resolve, reject });
      if (!isDraining) drain();
    });
}
