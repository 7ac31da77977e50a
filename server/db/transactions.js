import { AsyncLocalStorage } from 'node:async_hooks';
import { createKeyedQueue } from '../common/index.js';

const currentTransaction = new AsyncLocalStorage();
let openTransactions = 0;

/**
 * Throws if this code runs in a transaction, and `db` isn't that transaction's. Such a query would wait for ever
 * on SQLite, and miss the transaction's own writes on PostgreSQL.
 */
export function refuseIfOutsideTransaction(db) {
  const ownDb = currentTransaction.getStore()?.db;
  if (ownDb && ownDb !== db) {
    throw new Error("Inside a transaction, use its own db, and don't start another");
  }
}

const outsideTransactionsOnly = {
  transformQuery({ node }) {
    refuseIfOutsideTransaction(null);
    return node;
  },
  transformResult: ({ result }) => result,
};

async function runMarked(db, work) {
  const mark = { db };
  openTransactions += 1;
  try {
    return await currentTransaction.run(mark, work);
  } finally {
    // A timer that the work has started keeps the mark.
    mark.db = null;
    openTransactions -= 1;
    // While it is on, it slows every promise in the process.
    if (openTransactions === 0) currentTransaction.disable();
  }
}

/**
 * What a transaction means, on either `engine`. `transact(work, options)` calls `work` with:
 * - `db`, for its queries;
 * - `emit(event)`, which announces an event once the transaction has committed;
 * - `append(query, event)`, which also runs a query that adds to the log. Those run last, under a lock that is
 *   held until the commit, so the log's rows are written in commit order.
 *
 * Transactions with the same `queueKey` wait for each other before they take a connection. With `synced: false`,
 * SQLite needn't wait for the disk, so a power cut may undo the transaction.
 */
export function createTransactions(engine) {
  const enqueue = createKeyedQueue();

  async function runWork(work, db, events) {
    const appends = [];
    function emit(event) {
      events.push(event);
    }
    function append(query, event) {
      appends.push(query);
      emit(event);
    }

    const result = await runMarked(db, () => work({ db, emit, append }));
    if (appends.length > 0) await engine.lockLog(db);
    for (const query of appends) await query.execute();
    return result;
  }

  return {
    db: engine.db.withPlugin(outsideTransactionsOnly),
    async transact(work, { queueKey, synced = true }) {
      refuseIfOutsideTransaction(null);
      const start = () => engine.transact((db, events) => runWork(work, db, events), { synced });
      return queueKey ? enqueue(queueKey, start) : start();
    },
  };
}
