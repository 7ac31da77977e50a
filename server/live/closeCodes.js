export const CLOSE_CODES = { goingAway: 1001, tryLater: 1013, sessionEnded: 4401, noToken: 4408 };
