import { setImmediate } from 'node:timers/promises';
import { createGatherer } from './gather.js';

/** Bounds how long one batch keeps the event loop to itself. */
const LARGEST_BATCH = 256;

/**
 * Transactions on a SQLite connection. Those that arrive in the same turn of the event loop run one after
 * another and share one commit, and so one wait for the disk. Each has a savepoint, so a failure undoes only
 * its own writes, and none is answered before the commit is on disk, unless it is `expendable`.
 */
export function createGroupCommit(connection) {
  const verbs = ['begin', 'commit', 'rollback', 'savepoint job', 'rollback to job', 'release job'];
  const [begin, commit, rollback, mark, undo, release] = verbs.map((verb) => connection.prepare(verb));
  const [waiting, gather] = [[], createGatherer()];
  let draining;
  let running;
  let last = { size: 0 };

  /** Runs a job, and returns the function that will answer it. */
  async function runJob({ work, resolve, reject }) {
    mark.run();
    try {
      const result = await work();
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

  async function runBatch(batch) {
    const skipsSync = batch.every((job) => job.expendable);
    const answers = [];
    try {
      if (skipsSync) connection.exec('pragma synchronous = NORMAL');
      begin.run();
      for (const job of batch) answers.push(await runJob(job));
      commit.run();
      answers.forEach((answer) => answer());
    } catch (error) {
      batch.forEach(({ reject }) => reject(error));
      if (connection.inTransaction) rollback.run();
    }
    if (skipsSync && connection.open) connection.exec('pragma synchronous = FULL');
  }

  async function drain() {
    while (waiting.length > 0) {
      await setImmediate();
      await gather(waiting.length, last);
      const batch = waiting.splice(0, LARGEST_BATCH);
      await (running = runBatch(batch));
      [running, last] = [null, { size: batch.length, endedAt: performance.now() }];
    }
    draining = null;
  }

  return {
    transact: (work, expendable) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, expendable, resolve, reject });
        draining ??= drain();
      }),
    /** Calls `query` when no batch is open, so that it sees only what has committed. */
    async between(query) {
      while (running) await running;
      return query();
    },
  };
}
