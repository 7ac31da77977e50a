/** The app's long waits. Tests shorten them by setting `TEST_WAITS` before the app loads. */
export const WAITS = {
  // A step that may be a slip stays on the phone this long.
  undoMs: 5000,
  // The step button ignores taps after it changes.
  buttonRestMs: 800,
  // A courier who thinks that a tap was missed makes the next within this time.
  secondTapMs: 1100,
  // The Available list keeps its rows and its scroll for this long under another screen.
  keepPlaceMs: 60_000,
  passingNoticeMs: 7000,
  // A take whose reply was lost is repeated for this long.
  takeRepeatMs: 30_000,
  positionReportMs: 15_000,
  browserFixMs: 3000,
  // The lists are fetched this often while the socket is down.
  pollMs: 30_000,
  // Together, these two find a dead link within 9 seconds.
  pingMs: 4000,
  pongMs: 5000,
  longestRetryMs: 4000,
  ...globalThis.TEST_WAITS,
};
