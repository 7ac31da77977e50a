import { canChangeReports, nextStatus } from '@courier-delivery/rules';
import { recentCoordinates } from '../device/position.js';
import { isSaved } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { selectCheck, selectGate, selectOrder } from '../state/orderSelectors.js';
import { entryQueued, selectEntries } from '../state/outbox.js';
import { storeOrder } from '../storage/orderCopies.js';
import { replayOutbox } from './replay.js';

async function writeEntry({ records, courierId }, state, entry) {
  const order = state.orders.byId[entry.orderId];
  // After a restart the entry can be shown only on top of its order.
  if (order?.courierId === courierId) await storeOrder(records, order, selectEntries(state, order.id));
  await records.put('entry', entry.id, entry);
}

/**
 * Queues the entry that `describe(state)` returns, if any. It is on disk before the screen advances.
 * Resolves to whether it was queued.
 */
const queue = (orderId, describe) =>
  accountThunk(async (scope) => {
    const { account, clock, dispatch, getState, inTurn, services } = scope;
    const at = new Date(clock.now()).toISOString();
    const queued = await inTurn(async () => {
      const change = describe(getState());
      if (!change) return false;
      const entry = {
        ...change,
        id: services.newId(),
        seq: account.nextSeq(),
        orderId,
        at,
        pendingSync: true,
      };
      if (!(await isSaved(writeEntry(account, getState(), entry), scope))) return false;
      dispatch(entryQueued(entry));
      return true;
    });
    if (queued) dispatch(replayOutbox());
    return queued;
  });

/** `status` is the step that the button showed, so a second tap on that button does nothing. */
export const confirmStep = (orderId, status) => async (dispatch, _getState, runtime) => {
  const step = { kind: 'step', status, ...dispatch(recentCoordinates()) };
  const queued = await dispatch(
    queue(orderId, (state) => {
      if (nextStatus(selectOrder(state, orderId)?.status) !== status) return null;
      if (status !== 'picked_up') return step;
      const gate = selectGate(state, orderId);
      return gate.open
        ? { ...step, pickupCheck: selectCheck(state, orderId), reliesOnReport: !gate.complete }
        : null;
    }),
  );
  if (queued) runtime.services.feedback.confirm();
  return queued;
};

export const createReport =
  (orderId, { reason, comment }) =>
  (dispatch, _getState, { services }) =>
    dispatch(queue(orderId, () => ({ kind: 'createReport', reportId: services.newId(), reason, comment })));

const changeReport = (orderId, change) =>
  queue(orderId, (state) => (canChangeReports(selectOrder(state, orderId)?.status) ? change : null));

export const editReport = (orderId, reportId, { reason, comment }) =>
  changeReport(orderId, { kind: 'editReport', reportId, reason, comment });

export const deleteReport = (orderId, reportId) => changeReport(orderId, { kind: 'deleteReport', reportId });
