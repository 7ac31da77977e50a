import { judgeStep, STEPS } from '@courier-delivery/rules';

/** By stage, which is tap order except that a redone step goes before those held behind it. */
export const stepsInOrder = (entries) =>
  entries
    .filter((entry) => entry.kind === 'step')
    .sort((a, b) => STEPS.indexOf(a.status) - STEPS.indexOf(b.status));

function applyReportChange(reports, { kind, reportId, reason, comment, at }) {
  if (kind === 'deleteReport') return reports.filter((report) => report.id !== reportId);
  const isNew = kind === 'createReport' && !reports.some((report) => report.id === reportId);
  const all = isNew ? [...reports, { id: reportId, createdAt: at }] : reports;
  return all.map((report) =>
    report.id === reportId ? { ...report, reason, comment, pendingSync: true } : report,
  );
}

const sentEvent = (event) => ({ ...event, pendingSync: false });
const unsentEvent = ({ id, status, at, lat, lon }) => ({ id, status, at, lat, lon, pendingSync: true });

/** A cancellation overrules the taps that reach the server after it, but dispatch keeps them to settle the pay. */
function withOverruledTaps(events, order, steps) {
  const all = [...events, ...order.refusedEvents.map(sentEvent), ...steps.map(unsentEvent)];
  const isFirstOfItsKind = (event) => event === all.find(({ status }) => status === event.status);
  return all.filter(isFirstOfItsKind).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

/** The order as the screen shows it: the server's copy, with the outbox's entries on top. */
export function overlay(order, entries) {
  const steps = stepsInOrder(entries);
  const events = order.events.map(sentEvent);
  let { status } = order;
  for (const step of steps) {
    if (judgeStep(status, step.status) !== 'advance') continue;
    status = step.status;
    events.push(unsentEvent(step));
  }

  return {
    ...order,
    status,
    events,
    timeline: status === 'cancelled' ? withOverruledTaps(events, order, steps) : events,
    reports: entries.filter((entry) => entry.kind !== 'step').reduce(applyReportChange, order.reports),
    // Later steps are waiting behind one that was lost, which the courier has to redo.
    missesStep: steps.some((step) => judgeStep(status, step.status) === 'wrong_step'),
    // Everything that the courier confirmed, whether or not a cancellation overruled it.
    tapped: [...order.events, ...order.refusedEvents, ...steps].map((event) => event.status),
  };
}
