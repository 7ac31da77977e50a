/** A browser gives a hidden tab no position. */
export const dutyTask = { onFix() {}, start: async () => 'unsupported', stop: async () => {} };
