/** Returns a function that runs each piece of work once those before it have ended, well or badly. */
export function createQueue() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
