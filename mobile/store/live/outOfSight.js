import { atMostEvery } from '../../utils/stopwatch.js';
import { takeFix } from '../device/position.js';
import { replayOutbox } from '../outbox/replay.js';
import { restoreSession } from '../session/signIn.js';
import { deviceChanged } from '../state/device.js';
import { selectOnDuty } from '../state/orderSelectors.js';
import { selectPresenceOn } from '../state/session.js';
import { catchUp } from './catchUp.js';
import { every, runWhile } from './jobs.js';
import { reportPosition } from './position.js';

const BEAT_MS = 15_000;
/** Fixes don't come on the dot, and one that is a little early still counts. */
const EARLY_MS = 5000;

const mayHaveMissedNews = (state) =>
  !state.device.socketUp ||
  state.orders.syncStatus !== 'ready' ||
  (selectPresenceOn(state) && state.offers.status !== 'ready');

/** Out of sight, Android pauses timers. There each fix of the duty task is a beat that does their work. */
export function keepUpOutOfSight(store, { clock, dutyTask }) {
  const { dispatch, getState } = store;
  const mayBeat = atMostEvery(BEAT_MS - EARLY_MS, clock);
  const mayPoll = atMostEvery(2 * BEAT_MS - EARLY_MS, clock);

  async function beat() {
    const state = getState();
    if (state.device.inFront || !mayBeat()) return;
    dispatch(deviceChanged({ beats: state.device.beats + 1 }));
    const sending = mayHaveMissedNews(state) && mayPoll() ? catchUp() : replayOutbox();
    // The system may put the phone back to sleep as soon as this ends.
    await Promise.all([dispatch(reportPosition()), dispatch(sending)]);
  }

  dutyTask.onFix(async (fix) => {
    await dispatch(restoreSession());
    if (!selectOnDuty(getState())) return dutyTask.stop();
    if (fix) dispatch(takeFix(fix));
    return beat();
  });

  // iOS is the other way round: its timers run while the task does, but a phone at rest may get no fix.
  return runWhile(
    store,
    ({ device }) => !device.inFront && device.dutyTask === 'running',
    () => every(BEAT_MS, beat),
  );
}
