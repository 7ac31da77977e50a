import { takeFix } from '../device/position.js';
import { replayOutbox } from '../outbox/replay.js';
import { restoreSession } from '../session/signIn.js';
import { deviceChanged } from '../state/device.js';
import { locationGapNoted } from '../state/notices.js';
import { selectOnDuty } from '../state/orderSelectors.js';
import { selectWaitingCount } from '../state/outbox.js';
import { selectPresenceOn } from '../state/session.js';
import { catchUp } from './catchUp.js';
import { every, runWhile, stopAll } from './jobs.js';
import { reportPosition } from './position.js';
import { openWakeLog } from './wakeLog.js';

const WAKE_UP_MS = 15_000;
/** Fixes don't come on the dot, and one that is a little early still counts. */
const EARLY_MS = 5000;
const GAP_WORTH_TELLING_MINUTES = 5;

const mayHaveMissedNews = (state) =>
  !state.device.socketUp ||
  state.orders.syncStatus !== 'ready' ||
  (selectPresenceOn(state) && state.offers.status !== 'ready');

/** Does the work of the app's timers. Fixes may come far more often than they were asked for. */
const wakeUp = (wakeLog) => async (dispatch, getState) => {
  const state = getState();
  if (state.device.inFront || !wakeLog.isDue('wakeUp', WAKE_UP_MS - EARLY_MS)) return;

  const polls = mayHaveMissedNews(state) && wakeLog.isDue('poll', 2 * WAKE_UP_MS - EARLY_MS);
  wakeLog.noteAwake(polls ? ['wakeUp', 'poll'] : ['wakeUp']);
  dispatch(deviceChanged({ wakeUps: state.device.wakeUps + 1 }));
  await Promise.all([dispatch(reportPosition()), dispatch(polls ? catchUp() : replayOutbox())]);
};

/** The system stops fixes without a word, so the courier can only be told on coming back. */
const tellOfGap = (wakeLog) => (dispatch, getState) => {
  const minutes = Math.floor(wakeLog.longestGapMs() / 60_000);
  wakeLog.clear();
  // Approximate location always has such gaps, and Settings says so.
  const isExpected = getState().device.locationAccess === 'approximate';
  if (minutes >= GAP_WORTH_TELLING_MINUTES && !isExpected) dispatch(locationGapNoted(minutes));
};

const forgetGap = (wakeLog) => (dispatch) => {
  wakeLog.clear();
  dispatch(locationGapNoted(null));
};

/** Out of sight, Android pauses timers between the duty task's fixes. There each fix wakes the app. */
export function keepUpOutOfSight(store, { dutyTask }) {
  const { dispatch, getState } = store;
  const opening = dispatch(openWakeLog());
  const withWakeLog = async (work) => dispatch(work(await opening));

  async function work(fix) {
    await dispatch(restoreSession());
    if (!selectOnDuty(getState())) return dutyTask.stop();
    if (fix) dispatch(takeFix(fix));
    return withWakeLog(wakeUp);
  }

  async function hasUnsent() {
    await dispatch(restoreSession());
    return selectWaitingCount(getState()) > 0;
  }

  dutyTask.onFix({ work, hasUnsent });

  function leaveFront() {
    opening.then((wakeLog) => wakeLog.noteAwake());
    // On Android this timer would fire as a fix arrives, and do that fix's work with the position before it.
    if (dutyTask.pausesTimers) return undefined;
    // On iOS timers keep running, but a phone at rest may get no fix.
    return every(WAKE_UP_MS, () => withWakeLog(wakeUp));
  }

  return stopAll([
    runWhile(store, ({ device }) => !device.inFront && device.dutyTask === 'running', leaveFront),
    runWhile(
      store,
      (state) => state.device.inFront && selectOnDuty(state) && state.device.locationAccess !== null,
      () => void withWakeLog(tellOfGap),
    ),
    runWhile(
      store,
      (state) => state.session.status !== 'starting' && !selectOnDuty(state),
      () => void withWakeLog(forgetGap),
    ),
  ]);
}
