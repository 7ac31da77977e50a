/**
 * What tests put in place of constants/waits.js. Each is still long enough for a busy machine. The waits in which
 * a test has to act, such as Undo's, stay real unless that test asks.
 */
export const SHORT_WAITS = {
  buttonRestMs: 150,
  browserFixMs: 300,
  positionReportMs: 1500,
  pollMs: 3000,
  longestRetryMs: 1000,
};
