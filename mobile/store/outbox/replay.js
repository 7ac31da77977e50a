import { accountThunk } from '../runtime/accountThunk.js';
import { isDue, isStep, selectEntries, selectWithheldSteps } from '../state/outbox.js';
import { isApplied, nextToSend } from './entries.js';
import { sendEntry, settleEntry } from './send.js';
import { releaseSteps } from './undo.js';

/** A request that has hung this long is left to its timeout while a new one overtakes it. */
const OVERTAKE_AFTER_MS = 5000;
/** After this many tries, steps wait only a moment for a report that they don't need. */
const FAILING_AFTER_ATTEMPTS = 2;
const FAILING_REPORT_WAIT_MS = 2000;

/**
 * Ends an entry that was sent and that the order now shows. On a link slower than the timeout no reply ever
 * comes, though the socket brings the order. Returns whether it did.
 */
function endIfApplied(scope, entry) {
  const { account, getState } = scope;
  const order = getState().orders.byId[entry.orderId];
  if (!account.attempts.has(entry.id) || !isApplied(entry, order)) return false;
  settleEntry(scope, entry);
  return true;
}

/** Sends one order's entries, one at a time, until they run out, one fails or a newer lane takes over. */
const runLane = (orderId, lane) =>
  accountThunk(async (scope) => {
    const { account, dispatch, getState, services } = scope;
    const isCurrent = () => account.lanes.get(orderId) === lane;
    let skipReports = false;
    while (isCurrent()) {
      const state = getState();
      const entry = nextToSend(selectEntries(state, orderId), state.orders.byId[orderId], { skipReports });
      if (!entry) break;
      if (endIfApplied(scope, entry)) continue;

      const isFailingReport = !isStep(entry) && account.attempts.get(entry.id) >= FAILING_AFTER_ATTEMPTS;
      lane.sentAt = services.clock.monotonic();
      const waits = [dispatch(sendEntry(entry))];
      if (isFailingReport) waits.push(services.clock.sleep(FAILING_REPORT_WAIT_MS));
      const isAnswered = await Promise.race(waits);
      if (isAnswered || endIfApplied(scope, entry)) continue;

      if (!isFailingReport) break;
      skipReports = true;
    }
    if (isCurrent()) account.lanes.delete(orderId);
  });

/** Resolves once the order's lane has stopped. */
function openLane({ account, dispatch, services }, orderId, { afresh }) {
  const running = account.lanes.get(orderId);
  const isMoving = running && services.clock.monotonic() - running.sentAt < OVERTAKE_AFTER_MS;
  if (isMoving && !afresh) return running.done;

  const lane = { sentAt: -Infinity, done: null };
  account.lanes.set(orderId, lane);
  lane.done = dispatch(runLane(orderId, lane));
  return lane.done;
}

/**
 * Sends what waits, each order in a lane of its own. Safe to call at any time, since the server knows a
 * repeat by its id. `afresh` overtakes running requests, for when the network has just changed. `atOnce` ends
 * every wait for an Undo.
 */
export const replayOutbox = ({ afresh = false, atOnce = false } = {}) =>
  accountThunk(async (scope) => {
    const { clock, getState, inDiskQueue, services } = scope;
    const mayGo = (step) => atOnce || isDue(step, clock.now());
    if (selectWithheldSteps(getState()).some(mayGo)) {
      await inDiskQueue(() => releaseSteps(scope, mayGo).catch(services.crashReports.record));
    }
    const orderIds = Object.keys(getState().outbox.byOrder);
    await Promise.all(orderIds.map((orderId) => openLane(scope, orderId, { afresh })));
  });
