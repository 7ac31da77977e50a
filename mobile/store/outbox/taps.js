import { canChangeReports, hasReached, isAtStop, nextStatus, shareNextStop } from '@courier-delivery/rules';
import { WAITS } from '../../constants/waits.js';
import { nextOrderIdAfterSteps } from '../device/course.js';
import { recentCoordinates, recentFix } from '../device/position.js';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import {
  selectActiveOrders,
  selectCheck,
  selectStoredFirst,
  selectGate,
  selectOrder,
} from '../state/orderSelectors.js';
import { entriesQueued, selectEntries } from '../state/outbox.js';
import { selectCourse, selectNextOrderId } from '../state/trip.js';
import { storeOrder } from '../storage/orderCopies.js';
import { replayOutbox } from './replay.js';
import { metersAstray } from './slips.js';
import { releaseSteps } from './undo.js';

/** The tap's time, kept in its place among the order's other changes even if the clock has jumped. */
function timeOf(change, now, state) {
  const order = state.orders.byId[change.orderId];
  const entries = selectEntries(state, change.orderId);
  // A step that is redone stands in for one tapped before those that are held behind it.
  const heldBehind = entries.filter(({ status }) => change.status && hasReached(status, change.status));
  if (heldBehind.length > 0) return Math.min(now, ...heldBehind.map(({ at }) => Date.parse(at)));
  const earlier = [...entries, ...(order?.reports ?? [])];
  return Math.max(now, ...earlier.map(({ at, updatedAt }) => Date.parse(at ?? updatedAt)));
}

async function writeEntry({ records, courierId }, state, entry) {
  const order = state.orders.byId[entry.orderId];
  // After a restart the entry can be shown only on top of its order.
  if (order?.courierId === courierId) await storeOrder(records, order, selectStoredFirst(state, order.id));
  await records.put('entry', entry.id, entry);
}

/** A step tells the server which stop comes after it. */
function withNextStop(entries, { dispatch, getState }) {
  if (entries[0]?.kind !== 'step') return entries;
  const nextOrderId = dispatch(nextOrderIdAfterSteps(entries));
  const movesNextStop = nextOrderId !== selectNextOrderId(getState());
  return entries.map((step) => ({ ...step, nextOrderId, movesNextStop }));
}

/**
 * Queues the changes that `describe(state, newId)` lists. They are on disk before the screen advances.
 * Resolves to whether any was queued.
 */
const queue = (describe) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState, inDiskQueue, services } = scope;
    const now = clock.now();
    const changes = () => describe(getState(), services.newId);
    const written = [];

    const toEntry = (change) => ({
      ...change,
      id: services.newId(),
      seq: account.nextSeq(),
      at: new Date(timeOf(change, now, getState())).toISOString(),
      pendingSync: true,
    });

    async function write() {
      // An order's next step makes the one before it due.
      const steps = changes().filter(({ kind }) => kind === 'step');
      await releaseSteps(scope, (waiting) => steps.some((step) => step.orderId === waiting.orderId));
      for (const entry of withNextStop(changes().map(toEntry), scope)) {
        await writeEntry(account, getState(), entry);
        account.noteWait(entry, services.clock.monotonic());
        written.push(entry);
      }
    }

    await inDiskQueue(async () => {
      await isSaved(write(), scope);
      dispatch(entriesQueued(written));
      // In the same tick, so that the request leaves before the screen is redrawn.
      if (written.length > 0) dispatch(replayOutbox());
    });
    return written.length > 0;
  });

/** One arrival serves every order that is on its way to that counter or door. */
function stepsFor(state, order, status) {
  if (isAtStop(status)) {
    const sharing = selectActiveOrders(state).filter(
      (other) => other.id !== order.id && other.status === order.status && shareNextStop(other, order),
    );
    return [order, ...sharing].map(({ id }) => ({ orderId: id }));
  }
  if (status === 'picked_up') {
    const { open, complete } = selectGate(state, order.id);
    if (!open) return [];
    return [{ orderId: order.id, pickupCheck: selectCheck(state, order.id), reliesOnReport: !complete }];
  }
  return [{ orderId: order.id }];
}

/** `status` is the step that the button showed, so a second tap on that button does nothing. */
export const confirmStep = (orderId, status) => async (dispatch, _getState, runtime) => {
  const now = runtime.clock.now();
  const fix = dispatch(recentFix());
  const coordinates = dispatch(recentCoordinates());

  function describeSteps(state, newId) {
    const order = selectOrder(state, orderId);
    if (nextStatus(order?.status) !== status) return [];
    const steps = stepsFor(state, order, status).map((step) => ({
      kind: 'step',
      status,
      ...coordinates,
      ...step,
    }));

    const farMeters = metersAstray({ order, held: selectActiveOrders(state), fix, now });
    const mayBeSlip = farMeters !== undefined || status === 'delivered';
    if (!mayBeSlip) return steps;
    const wait = {
      undoId: newId(),
      dueAt: now + WAITS.undoMs,
      farMeters,
      stepCount: steps.length,
      courseBefore: selectCourse(state),
    };
    return steps.map((step) => ({ ...step, ...wait }));
  }

  const queued = await dispatch(queue(describeSteps));
  if (queued) runtime.services.feedback.confirm();
  return queued;
};

export const createReport = (orderId, { reason, comment }) =>
  queue((_state, newId) => [{ kind: 'createReport', orderId, reportId: newId(), reason, comment }]);

const changeReport = (change) =>
  queue((state) => (canChangeReports(selectOrder(state, change.orderId)?.status) ? [change] : []));

export const editReport = (orderId, reportId, { reason, comment }) =>
  changeReport({ kind: 'editReport', orderId, reportId, reason, comment });

export const deleteReport = (orderId, reportId) => changeReport({ kind: 'deleteReport', orderId, reportId });
