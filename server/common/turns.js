/** Returns `inTurn(key, task)`, which runs the tasks of one key one after another, in the order given. */
export function createTurns() {
  const lastByKey = new Map();
  return (key, task) => {
    const result = lastByKey.get(key)?.then(task) ?? task();
    const done = () => lastByKey.get(key) === last && lastByKey.delete(key);
    const last = result.then(done, done);
    lastByKey.set(key, last);
    return result;
  };
}
