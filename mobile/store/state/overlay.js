import { judgeStep, STEPS } from '@courier-delivery/rules';

/** By stage, which is tap order except that a redone step goes before those held behind it. */
export const stepsInOrder = (entries) =>
  entries
    .filter((entry) => entry.kind === 'step')
    .sort((a, b) => STEPS.indexOf(a.status) - STEPS.indexOf(b.status));

function applyReportChange(reports, { kind, reportId, reason, comment, at }) {
  if (kind === 'deleteReport') return reports.filter((report) => report.id !== reportId);
  const isNew = kind === 'createReport' && !reports.some((report) => report.id === reportId);
  return (isNew ? [...reports, { id: reportId, createdAt: at }] : reports).map((report) =>
    report.id === reportId ? { ...report, reason, comment, pendingSync: true } : report,
  );
}

/** The order as the screen shows it: the server's copy, with the outbox's entries on top. */
export function overlay(order, entries) {
  const steps = stepsInOrder(entries);
  const events = order.events.map((event) => ({ ...event, pendingSync: false }));
  let { status } = order;
  for (const step of steps) {
    if (judgeStep(status, step.status) !== 'advance') continue;
    status = step.status;
    events.push({ id: step.id, status, at: step.at, pendingSync: true });
  }

  return {
    ...order,
    status,
    events,
    reports: entries.filter((entry) => entry.kind !== 'step').reduce(applyReportChange, order.reports),
    // Later steps are waiting behind one that was lost, which the courier has to redo.
    missesStep: steps.some((step) => judgeStep(status, step.status) === 'wrong_step'),
    // Everything that the courier confirmed, whether or not a cancellation overruled it.
    tapped: [...order.events, ...order.refusedEvents, ...steps].map((event) => event.status),
  };
}
