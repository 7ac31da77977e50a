import pLimit from 'p-limit';

/** Returns `enqueue(key, task)`, which runs the tasks of one key one after another, in the order given. */
export function createKeyedQueue() {
  const queues = new Map();
  return async (key, task) => {
    const queue = queues.get(key) ?? { run: pLimit(1), size: 0 };
    queues.set(key, queue);
    queue.size += 1;
    try {
      return await queue.run(task);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(key);
    }
  };
}
