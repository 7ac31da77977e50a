const NOTICEABLE_MS = 1000;

/** The server's time, from the phone's wall and monotonic clocks. `save` is given offsets worth keeping. */
export function createServerClock({ wall, monotonic }, save) {
  let offset = 0;
  let saved = 0;
  let lastRead = { wall: wall(), monotonic: monotonic() };

  function setOffset(value) {
    offset = Math.round(value);
    if (Math.abs(offset - saved) < NOTICEABLE_MS) return;
    saved = offset;
    save(offset);
  }

  function now() {
    const read = { wall: wall(), monotonic: monotonic() };
    // Only a step back can be noticed: a step forward looks just like the phone having slept.
    const setBackBy = read.monotonic - lastRead.monotonic - (read.wall - lastRead.wall);
    if (setBackBy > NOTICEABLE_MS) setOffset(offset + setBackBy);
    lastRead = read;
    return read.wall + offset;
  }

  /** The reply was stamped at some point of the round trip. Moving no further than that keeps digits steady. */
  function observe(serverTime, roundTripMs) {
    const believed = now();
    const possible = Math.min(Math.max(believed, serverTime), serverTime + roundTripMs);
    setOffset(offset + possible - believed);
  }

  function restore(storedOffset) {
    offset = storedOffset;
    saved = storedOffset;
  }

  return { now, observe, restore };
}
