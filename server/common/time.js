export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const systemClock = { now: Date.now };

export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());
export const wholeMinutes = (ms) => Math.max(0, Math.floor(ms / MINUTE));

/** Keeps the time of a tap between what came before it and now. */
export const clampTime = (at, earliest, now) => Math.max(earliest, Math.min(at ?? now, now));
