/** Runs `task` now and then again `intervalMs` after each end. Returns a function that stops it. */
export function repeat(task, intervalMs, onError) {
  let timer;
  let running;
  function run() {
    running = task()
      .catch(onError)
      .then(() => {
        timer = setTimeout(run, intervalMs);
      });
  }
  run();
  return async () => {
    await running;
    clearTimeout(timer);
  };
}
