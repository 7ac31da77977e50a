const DOUBLE_TAP_MS = 400;
/** How far apart two taps of a thumb land when it is aimed at one place. */
export const THUMB_REACH = 36;

let lastTap = null;

/** Notes a press that did something. A key's or a screen reader's has no place, and is near no other. */
export function noteTap({ pageX, pageY }) {
  lastTap = { x: pageX, y: pageY, at: performance.now() };
}

/** The `{x, y}` in the window of the last press, if that was at most `ms` ago. */
export const tapWithin = (ms) => (lastTap && performance.now() - lastTap.at <= ms ? lastTap : null);

export function isSecondTap({ pageX, pageY }) {
  const first = tapWithin(DOUBLE_TAP_MS);
  return first !== null && Math.hypot(pageX - first.x, pageY - first.y) <= THUMB_REACH;
}
