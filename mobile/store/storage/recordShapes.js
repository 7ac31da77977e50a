import { DOOR_STATES, REPORT_REASONS, STATUSES, STEPS } from '@courier-delivery/rules';

const areText = (...values) => values.every((value) => typeof value === 'string');
const areLists = (...values) => values.every(Array.isArray);
const hasReportText = (entry) =>
  areText(entry.reportId, entry.comment) && REPORT_REASONS.includes(entry.reason);

const ENTRY_SHAPES = {
  step: (entry) => STEPS.includes(entry.status) && Number.isFinite(Date.parse(entry.at)),
  door: (entry) => DOOR_STATES.includes(entry.door) && Number.isFinite(Date.parse(entry.at)),
  createReport: hasReportText,
  editReport: hasReportText,
  deleteReport: (entry) => areText(entry.reportId),
};

const SHAPES = {
  entry: (entry) =>
    areText(entry.id, entry.orderId) && Number.isInteger(entry.seq) && ENTRY_SHAPES[entry.kind]?.(entry),
  order: (order) =>
    areText(order.id, order.venue?.id) &&
    STATUSES.includes(order.status) &&
    areLists(order.items, order.events, order.refusedEvents, order.reports),
  check: (check) => areLists(check.checkedItemIds),
  profile: (profile) => areText(profile.courier?.id),
  choices: (choices) => areLists(choices.venueTypes, choices.setAside),
  correction: (notice) => areText(notice.orderId, notice.code) && areLists(notice.fields),
  course: (course) => areText(course.basis) && (course.nextOrderId === null || course.nextStop),
  draft: (draft) => areText(draft.orderId, draft.reason, draft.comment),
  clock: Number.isFinite,
};

/** Whether a stored value has the fields that the app goes on to rely on. */
export const isSoundRecord = (kind, value) =>
  value != null && (!SHAPES[kind] || Boolean(SHAPES[kind](value)));
