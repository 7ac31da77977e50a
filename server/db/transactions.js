import { AsyncLocalStorage } from 'node:async_hooks';
import { createKeyedQueue } from '../common/index.js';

const currentTransaction = new AsyncLocalStorage();

/** Such a call would wait for ever on SQLite, and miss the transaction's own writes on PostgreSQL. */
function refuseInsideTransaction() {
  if (currentTransaction.getStore()?.isOpen) {
    throw new Error("Inside a transaction, use its own db, and don't start another");
  }
}

const outsideTransactionsOnly = {
  transformQuery({ node }) {
    refuseInsideTransaction();
    return node;
  },
  transformResult: ({ result }) => result,
};

async function runMarked(work) {
  const mark = { isOpen: true };
  try {
    return await currentTransaction.run(mark, work);
  } finally {
    // A timer that the work has started keeps the mark.
    mark.isOpen = false;
  }
}

/**
 * What a transaction means, on either `engine`. `transact(work, queueKey?)` calls `work` with:
 * - `db`, for its queries;
 * - `emit(event)`, which announces an event once the transaction has committed;
 * - `append(query, event)`, which also runs a query that adds to the log. Those run last, under a lock that is
 *   held until the commit, so the log's rows are written in commit order.
 *
 * Transactions with the same `queueKey` wait for each other before they take a connection.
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

    const result = await runMarked(() => work({ db, emit, append }));
    if (appends.length > 0) await engine.lockLog(db);
    for (const query of appends) await query.execute();
    return result;
  }

  return {
    db: engine.db.withPlugin(outsideTransactionsOnly),
    async transact(work, queueKey) {
      refuseInsideTransaction();
      const start = () => engine.transact((db, events) => runWork(work, db, events));
      return queueKey ? enqueue(queueKey, start) : start();
    },
  };
}
