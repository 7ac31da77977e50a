const FIRST_MS = 500;
const CAP_MS = 4000;

/** Doubles up to a cap. The jitter keeps a fleet from returning in step after an outage. */
export const backoffMs = (attempt) => Math.min(CAP_MS, FIRST_MS * 2 ** attempt) * (0.5 + Math.random() / 2);
