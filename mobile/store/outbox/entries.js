import { judgeStep } from '@courier-delivery/rules';
import { stepsInOrder } from '../state/overlay.js';

const REQUESTS = {
  step: ({ id, orderId, status, at, lat, lon, accuracy, positionAt, pickupCheck, nextOrderId }) => ({
    method: 'post',
    url: `/orders/${orderId}/status`,
    data: { id, status, at, lat, lon, accuracy, positionAt, pickupCheck, nextOrderId },
  }),
  createReport: ({ orderId, reportId, reason, comment, at }) => ({
    method: 'post',
    url: `/orders/${orderId}/reports`,
    data: { id: reportId, reason, comment, at },
  }),
  editReport: ({ id, reportId, reason, comment, at }) => ({
    method: 'patch',
    url: `/reports/${reportId}`,
    data: { changeId: id, reason, comment, at },
  }),
  deleteReport: ({ id, reportId, at }) => ({
    method: 'delete',
    url: `/reports/${reportId}`,
    data: { changeId: id, at },
  }),
};

export const requestFor = (entry) => REQUESTS[entry.kind](entry);

/** Which of one order's entries goes out next, if any. `order` is the server's copy, where there is one. */
export function nextToSend(entries, order, { skipReports }) {
  const [step] = stepsInOrder(entries);
  const reportChanges = entries.filter((entry) => entry.kind !== 'step');
  const report = skipReports ? undefined : reportChanges[0];

  const followsGap = step && order && judgeStep(order.status, step.status) === 'wrong_step';
  if (!step || followsGap || report?.seq < step.seq) return report;

  const awaitsReport =
    step.reliesOnReport &&
    !order?.reports.length &&
    reportChanges.some((entry) => entry.kind === 'createReport' && entry.seq < step.seq);
  return awaitsReport || step.dueAt ? undefined : step;
}

const reportIn = (order, { reportId }) => order.reports.find(({ id }) => id === reportId);

const IS_APPLIED = {
  step(entry, order) {
    // A cancelled order keeps the steps that it refused, for settling the pay.
    const kept = order.status === 'cancelled' ? [...order.events, ...order.refusedEvents] : order.events;
    // Dispatch's step to the same stage says nothing of when the courier tapped, or where they go next.
    return kept.some(({ id }) => id === entry.id);
  },
  createReport: (entry, order) => Boolean(reportIn(order, entry)),
  editReport(entry, order) {
    const report = reportIn(order, entry);
    return report?.reason === entry.reason && report.comment === entry.comment;
  },
  deleteReport: (entry, order) => !reportIn(order, entry),
};

/** Whether the server's copy of one of the courier's own orders already shows the entry's change. */
export const isApplied = (entry, order) =>
  Boolean(order) && order.status !== 'available' && IS_APPLIED[entry.kind](entry, order);
