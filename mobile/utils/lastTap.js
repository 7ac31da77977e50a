const DOUBLE_TAP_MS = 400;
/** How far apart two taps of a thumb land when it is aimed at one place. */
export const THUMB_REACH = 36;

let lastTap = null;

/** Notes a press, and says whether it was the second of a double tap. A key's press has no place, and never is. */
export function noteTap({ pageX, pageY } = {}) {
  const before = lastTap;
  lastTap = { x: pageX, y: pageY, at: performance.now() };
  if (!before || lastTap.at - before.at > DOUBLE_TAP_MS) return false;
  return Math.hypot(lastTap.x - before.x, lastTap.y - before.y) <= THUMB_REACH;
}

/** The `{x, y}` in the window of the last press, if that was at most `ms` ago. */
export const tapWithin = (ms) => (lastTap && performance.now() - lastTap.at <= ms ? lastTap : null);
