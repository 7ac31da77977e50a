/** Bounds how long one batch keeps the event loop to itself. */
const LARGEST_BATCH = 64;

/**
 * Returns `transact(work)` for a SQLite connection. Transactions that arrive in the same turn of the event
 * loop run one after another and share one commit, and so one wait for the disk. Each has a savepoint, so a
 * failure undoes only its own writes, and none is answered before the commit is on disk.
 */
export function createGroupCommit(db, connection) {
  const [mark, undo, release] = ['savepoint', 'rollback to', 'release'].map((verb) =>
    connection.prepare(`${verb} job`),
  );
  const waiting = [];

  /** Runs a job, and returns the function that will answer it. */
  async function runJob(trx, { work, resolve, reject }) {
    mark.run();
    try {
      const result = await work(trx);
      release.run();
      return () => resolve(result);
    } catch (error) {
      // A full or failing disk makes SQLite abandon the whole batch.
      if (!connection.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  async function runBatch() {
    const batch = waiting.splice(0, LARGEST_BATCH);
    if (waiting.length > 0) setImmediate(runBatch);
    const answers = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const job of batch) answers.push(await runJob(trx, job));
      });
      answers.forEach((answer) => answer());
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(runBatch);
    });
}
