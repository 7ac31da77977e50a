/**
 * Returns the function that tells the milliseconds since this call. It reads both of the phone's clocks,
 * since the monotonic one stops while the phone sleeps and the wall clock can be set back.
 */
export function startStopwatch({ wall, monotonic }) {
  const start = { wall: wall(), monotonic: monotonic() };
  return () => Math.max(wall() - start.wall, monotonic() - start.monotonic);
}

/** Returns a function that says yes at most once in `intervalMs`. It needs no timer. */
export function atMostEvery(intervalMs, clock) {
  let elapsed = () => Infinity;
  return () => {
    if (elapsed() < intervalMs) return false;
    elapsed = startStopwatch(clock);
    return true;
  };
}
