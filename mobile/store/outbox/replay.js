import { accountThunk } from '../runtime/accountThunk.js';
import { isDue, selectEntries, selectWithheldSteps } from '../state/outbox.js';
import { nextToSend } from './entries.js';
import { sendEntry } from './send.js';
import { releaseSteps } from './undo.js';

/** A request that has hung this long is left to its timeout while a new one overtakes it. */
const PATIENCE_MS = 5000;
/** After this many tries, steps wait only a moment for a report that they don't need. */
const STUBBORN_AFTER_ATTEMPTS = 2;
const STUBBORN_WAIT_MS = 2000;

/** Sends one order's entries, one at a time, until they run out, one fails or a newer lane takes over. */
const runLane = (orderId, lane) =>
  accountThunk(async ({ account, dispatch, getState, services: { clock } }) => {
    let skipReports = false;
    while (account.lanes.get(orderId) === lane) {
      const state = getState();
      const entry = nextToSend(selectEntries(state, orderId), state.orders.byId[orderId], { skipReports });
      if (!entry) break;

      lane.sentAt = clock.monotonic();
      const stubborn = entry.kind !== 'step' && account.attempts.get(entry.id) >= STUBBORN_AFTER_ATTEMPTS;
      const sending = dispatch(sendEntry(entry));
      const settled = await (stubborn ? Promise.race([sending, clock.sleep(STUBBORN_WAIT_MS)]) : sending);
      if (!settled && !stubborn) break;
      skipReports ||= !settled;
    }
    if (account.lanes.get(orderId) === lane) account.lanes.delete(orderId);
  });

/**
 * Sends what waits, each order in a lane of its own. Safe to call at any time, since the server knows a
 * repeat by its id. `afresh` overtakes running requests, for when the network has just changed. `atOnce` ends
 * every wait for an Undo.
 */
export const replayOutbox = ({ afresh = false, atOnce = false } = {}) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState, inTurn, services } = scope;
    const mayGo = (step) => atOnce || isDue(step, clock.now());
    if (selectWithheldSteps(getState()).some(mayGo)) {
      await inTurn(() => releaseSteps(scope, mayGo).catch(services.crashReports.record));
    }
    const lanes = Object.keys(getState().outbox.byOrder).map((orderId) => {
      const running = account.lanes.get(orderId);
      if (running && !afresh && services.clock.monotonic() - running.sentAt < PATIENCE_MS)
        return running.done;
      const lane = {};
      account.lanes.set(orderId, lane);
      lane.done = dispatch(runLane(orderId, lane));
      return lane.done;
    });
    await Promise.all(lanes);
  });
