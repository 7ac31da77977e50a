import { isStep } from '../state/outbox.js';
import { followsGap, stepsInOrder } from '../state/overlay.js';

function tapOf({ id, at, lat, lon, accuracy, positionAt, pin, nextOrderId }) {
  return { id, at, lat, lon, accuracy, positionAt, pin, nextOrderId };
}

const REQUESTS = {
  step: (entry) => ({
    method: 'post',
    url: `/orders/${entry.orderId}/status`,
    data: { ...tapOf(entry), status: entry.status, pickupCheck: entry.pickupCheck },
  }),
  door: (entry) => ({
    method: 'post',
    url: `/orders/${entry.orderId}/door`,
    data: { ...tapOf(entry), door: entry.door },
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
  const reportChanges = entries.filter((entry) => !isStep(entry));
  const report = skipReports ? undefined : reportChanges[0];

  const isHeld = step && order && followsGap(step, order.status);
  if (!step || isHeld || report?.seq < step.seq) return report;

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
  door: (entry, order) => order.door === entry.door && order.doorAt === entry.at,
  createReport: (entry, order) => Boolean(reportIn(order, entry)),
  editReport(entry, order) {
    const report = reportIn(order, entry);
    // Saving the same text again still counts for a new try at the door.
    return (
      report?.reason === entry.reason && report.comment === entry.comment && report.updatedAt >= entry.at
    );
  },
  deleteReport: (entry, order) => !reportIn(order, entry),
};

/** Whether the server's copy of one of the courier's own orders already shows the entry's change. */
export const isApplied = (entry, order) =>
  Boolean(order) && order.status !== 'available' && IS_APPLIED[entry.kind](entry, order);
