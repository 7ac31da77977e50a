import { afterDoorTap, judgeDoorTap, judgeStep, pointOf, STEPS } from '@courier-delivery/rules';
import { isStep } from './outbox.js';

/** A door's taps come between the first arrival and Delivered. */
export const rankOf = ({ kind, status }) =>
  kind === 'door' ? STEPS.indexOf('at_guest') + 0.5 : STEPS.indexOf(status);

/** By stage, which is tap order except that a redone step goes before those held behind it. */
export const stepsInOrder = (entries) => entries.filter(isStep).sort((a, b) => rankOf(a) - rankOf(b));

/** Whether an order in `status` lacks a step that has to come before this one. */
export function followsGap(step, status) {
  const outcome = step.kind === 'door' ? judgeDoorTap(status) : judgeStep(status, step.status);
  return outcome === 'wrong_step';
}

function applyReportChange(reports, { kind, reportId, reason, comment, at }) {
  if (kind === 'deleteReport') return reports.filter((report) => report.id !== reportId);
  const isNew = kind === 'createReport' && !reports.some((report) => report.id === reportId);
  const all = isNew ? [...reports, { id: reportId, createdAt: at }] : reports;
  return all.map((report) =>
    report.id === reportId ? { ...report, reason, comment, updatedAt: at, pendingSync: true } : report,
  );
}

const sentEvent = (event) => ({ ...event, pendingSync: false });
const unsentEvent = ({ id, status, at }) => ({ id, status, at, pendingSync: true });

/** A cancellation overrules the taps that reach the server after it, but dispatch keeps them to settle the pay. */
function withOverruledTaps(events, order, steps) {
  const all = [...events, ...order.refusedEvents.map(sentEvent), ...steps.map(unsentEvent)];
  const isFirstOfItsKind = (event) => event === all.find(({ status }) => status === event.status);
  return all.filter(isFirstOfItsKind).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

const placeOf = (step) => (step.lat === undefined ? null : pointOf(step));

function applyDoorTap(order, tap) {
  const changes = order.status === 'at_guest' && afterDoorTap(order, tap);
  return changes
    ? { ...order, ...changes, arrivalPlace: changes.door === 'here' ? placeOf(tap) : null }
    : order;
}

function applyStep(order, step) {
  if (step.kind === 'door') return applyDoorTap(order, step);
  const { status } = step;
  if (judgeStep(order.status, status) !== 'advance') return order;
  const advanced = {
    ...order,
    status,
    door: null,
    arrivalPlace: status === 'at_venue' ? placeOf(step) : null,
    events: [...order.events, unsentEvent(step)],
  };
  return applyDoorTap(advanced, { ...step, door: 'here' });
}

/** The order as the screen shows it: the server's copy, with the outbox's entries on top. */
export function overlay(order, entries) {
  const steps = stepsInOrder(entries);
  const stageSteps = steps.filter(({ kind }) => kind === 'step');
  const shown = steps.reduce(applyStep, { ...order, events: order.events.map(sentEvent) });
  const { status, events } = shown;
  return {
    ...shown,
    timeline: status === 'cancelled' ? withOverruledTaps(events, order, stageSteps) : events,
    reports: entries.filter((entry) => !isStep(entry)).reduce(applyReportChange, order.reports),
    // Later steps are waiting behind one that was lost, which the courier has to redo.
    missesStep: steps.some((step) => followsGap(step, status)),
    // Everything that the courier confirmed, whether or not a cancellation overruled it.
    tapped: [...order.events, ...order.refusedEvents, ...stageSteps].map((event) => event.status),
  };
}
