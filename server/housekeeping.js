import { deleteExpiredSessions } from './accounts/sessions.js';
import { closeOverlongPresence } from './presence/presence.js';

/** Runs `task` now and then again `intervalMs` after each end. Returns a function that stops it. */
export function repeat(task, intervalMs, onError) {
  let timer;
  let running;
  function run() {
    running = task()
      .catch(onError)
      .then(() => (timer = setTimeout(run, intervalMs)));
  }
  run();
  return async () => {
    await running;
    clearTimeout(timer);
  };
}

/** What happens because time has passed. Every process may do it: a second attempt finds nothing to do. */
export async function keepHouse(service) {
  await closeOverlongPresence(service);
  await deleteExpiredSessions(service);
}
