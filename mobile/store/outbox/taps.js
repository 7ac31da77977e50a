import { canChangeReports, isAtStop, nextStepOf } from '@courier-delivery/rules';
import { WAITS } from '../../constants/waits.js';
import { courseAfterSteps, tripNow } from '../device/course.js';
import { recentCoordinates, recentFix } from '../device/position.js';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { selectActiveOrders, selectOrder, selectStoredFirst } from '../state/orderSelectors.js';
import { entriesQueued, isStep, selectEntries } from '../state/outbox.js';
import { rankOf } from '../state/overlay.js';
import { selectCourse, selectNextOrderId } from '../state/trip.js';
import { storeOrder } from '../storage/orderCopies.js';
import { replayOutbox } from './replay.js';
import { metersAstray } from './slips.js';
import { changesForChoice, changesForStep } from './stepChanges.js';
import { releaseSteps } from './undo.js';

/** The tap's time, kept in its place among the order's other changes even if the clock has jumped. */
function timeOf(change, now, state) {
  const order = state.orders.byId[change.orderId];
  const entries = selectEntries(state, change.orderId);
  // A step that is redone stands in for one tapped before those that are held behind it.
  const heldBehind = entries.filter((entry) => change.kind === 'step' && rankOf(entry) >= rankOf(change));
  if (heldBehind.length > 0) return Math.min(now, ...heldBehind.map(({ at }) => Date.parse(at)));
  const reportTimes = (order?.reports ?? []).map(({ updatedAt }) => updatedAt);
  const earlier = [...entries.map(({ at }) => at), ...reportTimes, order?.doorAt].filter(Boolean);
  return Math.max(now, ...earlier.map(Date.parse));
}

async function writeEntry({ records, courierId }, state, entry) {
  const order = state.orders.byId[entry.orderId];
  // After a restart the entry can be shown only on top of its order.
  if (order?.courierId === courierId) await storeOrder(records, order, selectStoredFirst(state, order.id));
  await records.put('entry', entry.id, entry);
}

/** A step tells the server which stop comes after it. */
function withNextStop(entry, { nextOrderId }, state) {
  return isStep(entry)
    ? { ...entry, nextOrderId, movesNextStop: nextOrderId !== selectNextOrderId(state) }
    : entry;
}

/**
 * Queues the changes that `describe(state, newId)` lists, or nothing if it gives null. They are on disk before the
 * screen advances. The stop of the order `chosenId` becomes the next with them. Resolves to whether any was queued.
 */
const queue = (describe, chosenId) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState, inDiskQueue, services } = scope;
    const now = clock.now();
    const changes = () => describe(getState(), services.newId);
    const written = [];
    let course;

    const toEntry = (change) => ({
      ...change,
      id: services.newId(),
      seq: account.nextSeq(),
      at: new Date(timeOf(change, now, getState())).toISOString(),
      pendingSync: true,
    });

    async function write() {
      // An order's next step makes the one before it due.
      const steps = changes()?.filter(isStep) ?? [];
      await releaseSteps(scope, (waiting) => steps.some((step) => step.orderId === waiting.orderId));
      const entries = changes()?.map(toEntry);
      if (!entries) return;
      const courseAfter = dispatch(courseAfterSteps(entries, chosenId));
      for (const entry of entries.map((each) => withNextStop(each, courseAfter, getState()))) {
        await writeEntry(account, getState(), entry);
        account.noteWait(entry, services.clock.monotonic());
        written.push(entry);
      }
      course = courseAfter;
    }

    await inDiskQueue(async () => {
      await isSaved(write(), scope);
      dispatch(entriesQueued(written, course));
      // In the same tick, so that the request leaves before the screen is redrawn.
      if (written.length > 0) dispatch(replayOutbox());
    });
    return written.length > 0;
  });

/** The courier overrules the plan. Choosing a door that they have left takes them back to it. */
export const chooseNextStop = (orderId) => (dispatch) => {
  const coordinates = dispatch(recentCoordinates());
  function describeDoorTaps() {
    const trip = dispatch(tripNow());
    const order = trip.orders.find(({ id }) => id === orderId);
    return order ? changesForChoice(order, trip).map((tap) => ({ ...tap, ...coordinates })) : null;
  }
  return dispatch(queue(describeDoorTaps, orderId));
};

/** `status` is the step that the button showed, so a second tap on that button does nothing. */
export const confirmStep = (orderId, status) => async (dispatch, _getState, runtime) => {
  const now = runtime.clock.now();
  const fix = dispatch(recentFix());
  const coordinates = dispatch(recentCoordinates());

  function describeSteps(state, newId) {
    const order = selectOrder(state, orderId);
    if (!order || nextStepOf(order) !== status) return null;
    const changes = changesForStep(state, order, status, dispatch(tripNow()));
    const steps = changes.map((step) => ({ ...step, ...coordinates }));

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

  const queued = await dispatch(queue(describeSteps, isAtStop(status) ? orderId : undefined));
  if (queued) runtime.services.feedback.confirm();
  return queued;
};

export const createReport = (orderId, { reason, comment }) =>
  queue((_state, newId) => [{ kind: 'createReport', orderId, reportId: newId(), reason, comment }]);

const changeReport = (change) =>
  queue((state) => (canChangeReports(selectOrder(state, change.orderId)?.status) ? [change] : null));

export const editReport = (orderId, reportId, { reason, comment }) =>
  changeReport({ kind: 'editReport', orderId, reportId, reason, comment });

/** The entry keeps the report's text, to name it if the server refuses. */
export const deleteReport = (orderId, reportId) => (dispatch, getState) => {
  const { reason, comment } =
    selectOrder(getState(), orderId)?.reports.find(({ id }) => id === reportId) ?? {};
  return dispatch(changeReport({ kind: 'deleteReport', orderId, reportId, reason, comment }));
};
