import { endEntries } from '../disk/load.js';
import { tidyRecords } from '../disk/tidy.js';
import { accountThunk } from '../runtime/accountThunk.js';
import { noticeShown, reportRefused } from '../state/notices.js';
import { entriesQueued, isStep, selectEntries, sendingStalled } from '../state/outbox.js';
import { followsGap } from '../state/overlay.js';
import { nextStopReported } from '../state/trip.js';
import { receiveOrder, rewindOrder } from '../sync/receive.js';
import { lookUpOrder } from '../sync/refresh.js';
import { requestFor } from './entries.js';

const showRefusal = (entry, reply) => (dispatch, getState) => {
  const code = getState().orders.byId[entry.orderId]?.code;
  if (!isStep(entry)) {
    const { id, kind, reason, comment } = entry;
    dispatch(reportRefused({ id, kind, code, reason, comment, why: reply.code }));
  } else if (reply.code !== 'cancelled') {
    dispatch(noticeShown({ kind: 'stepRefused', code }));
    if (!reply.order) dispatch(lookUpOrder(entry.orderId));
  }
};

/** The server has lost an earlier step. This one's id is spent, so it waits for the redo under a new one. */
const holdAgain = ({ account, dispatch, inDiskQueue, services }, refused) =>
  inDiskQueue(async () => {
    const entry = { ...refused, id: services.newId() };
    await account.records.put('entry', entry.id, entry).catch(services.crashReports.record);
    dispatch(entriesQueued([entry]));
  });

export function settleEntry(scope, entry) {
  scope.account.attempts.delete(entry.id);
  endEntries(scope, [entry]);
  scope.dispatch(tidyRecords());
}

/** Sends one entry. Resolves to whether it is settled, which only our API's own yes or no can do. */
export const sendEntry = (entry) =>
  accountThunk(async (scope) => {
    const { account, call, dispatch, getState } = scope;
    const isWaiting = () => selectEntries(getState(), entry.orderId).some(({ id }) => id === entry.id);
    account.attempts.set(entry.id, (account.attempts.get(entry.id) ?? 0) + 1);
    const versionAtSending = getState().orders.byId[entry.orderId]?.version;
    const reply = await call(requestFor(entry));

    if (reply.kind !== 'ok' && reply.kind !== 'refused') {
      if (isWaiting()) dispatch(sendingStalled());
      return !isWaiting();
    }

    const accepted = isStep(entry) ? reply.data : reply.data?.order;
    const order = reply.kind === 'ok' ? accepted : reply.order;
    // Only a server that was restored from a backup answers with less than it had already said.
    const wentBack =
      order?.version < versionAtSending ||
      (order?.version === versionAtSending && reply.code === 'wrong_step');
    if (order) await dispatch(wentBack ? rewindOrder(order) : receiveOrder(order));
    if (isWaiting() && order && isStep(entry) && followsGap(entry, order.status)) {
      await holdAgain(scope, entry);
    }
    if (!isWaiting()) return true;

    if (reply.kind === 'refused') dispatch(showRefusal(entry, reply));
    // A refused step may or may not have told the server its next stop.
    if (isStep(entry)) dispatch(nextStopReported(reply.kind === 'ok' ? entry.nextOrderId : undefined));
    settleEntry(scope, entry);
    return true;
  });
