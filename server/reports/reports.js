import { randomUUID } from 'node:crypto';
import { canChangeReports } from '../../rules/index.js';
import { clampTime, conflict, invalid, LIMITS, notFound, toIso } from '../common/index.js';
import { lockCourier } from '../couriers/couriers.js';
import { findRow, findWhere, updateRow } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readEvents, readReports } from '../orders/queries.js';
import { advancesOf, toReport } from '../orders/views.js';
import { viewIfVisible } from '../orders/visibility.js';
import { mayReportOn } from './permission.js';

/** The reply to a report call. The order is left out if the courier may no longer see it. */
const reportWithOrder = async (tx, courier, report, order) => ({
  ...toReport(report),
  order: await viewIfVisible(tx, courier, order),
});

function logReport(tx, order, row) {
  const report = { ...toReport(row), deletedAt: toIso(row.deletedAt) };
  return reviseOrder(tx, order, {}, { type: 'report', at: row.updatedAt, report });
}

/** A comment that arrives after the guest was erased may name them too. */
const commentToStore = (order, comment) => (order.guestErasedAt === null ? comment : '');

export const createReport = (service, courierId, orderId, { id, reason, comment, at }) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const first = id && (await findRow(tx.db, 'reports', id));
    if (first && (first.orderId !== orderId || first.courierId !== courierId)) throw conflict('duplicate');
    const order = await lockOrder(tx, orderId);
    if (first) return reportWithOrder(tx, courier, first, order);

    if (!(await mayReportOn(tx, courier, order))) throw notFound('order');
    if ((await readReports(tx.db, [order], courierId)).length >= LIMITS.reportsPerOrder) {
      throw invalid('id', `a courier can make at most ${LIMITS.reportsPerOrder} reports on one order`);
    }
    const madeAt = clampTime(at, order.createdAt, tx.now);
    const report = {
      id: id ?? randomUUID(),
      orderId,
      courierId,
      reason,
      comment: commentToStore(order, comment ?? ''),
      orderVersion: order.version + 1,
      createdAt: tx.now,
      madeAt,
      updatedAt: madeAt,
      deletedAt: null,
    };
    await tx.db.insertInto('reports').values(report).execute();
    return reportWithOrder(tx, courier, report, await logReport(tx, order, report));
  });

/** The tap on Delivered may have been clamped, so a change is also compared with what the phone claimed. */
async function wasTappedInTime(db, order, at) {
  if (canChangeReports(order.status)) return true;
  if (at === undefined) return false;
  const { tappedAt } = advancesOf(order, await readEvents(db, [order])).at(-1);
  return at <= Math.max(order.endedAt, tappedAt);
}

/** Notes the change's id, and says whether it had been seen. A refusal rolls the note back. */
async function isRepeat(db, change) {
  const seen = await findWhere(db, 'reportChanges', change);
  if (!seen) await db.insertInto('reportChanges').values(change).execute();
  return Boolean(seen);
}

/** Each edit adds an event to a log that is never trimmed. */
async function checkEditLimit(db, reportId) {
  const events = await db.selectFrom('orderLog').select('id').where('reportId', '=', reportId).execute();
  const edits = events.length - 1;
  if (edits >= LIMITS.editsPerReport) {
    throw invalid('id', `a report can be edited at most ${LIMITS.editsPerReport} times`);
  }
}

/**
 * Edits a report, or deletes it. A deleted one keeps its row, so that a late repeat can't revive it and the
 * pickup gate still counts it.
 */
export const changeReport = (service, courierId, reportId, { changeId, at, deleting, ...fields }) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const report = await findRow(tx.db, 'reports', reportId);
    if (report?.courierId !== courierId) throw notFound('report');
    const order = await lockOrder(tx, report.orderId);
    const unchanged = () => reportWithOrder(tx, courier, report, order);
    const isDeleted = report.deletedAt !== null;
    if (deleting && isDeleted) return unchanged();
    if (changeId && (await isRepeat(tx.db, { reportId, changeId }))) return unchanged();
    if (!deleting) await checkEditLimit(tx.db, reportId);

    if (!(await wasTappedInTime(tx.db, order, at))) {
      throw conflict('report_closed', { order: await viewIfVisible(tx, courier, order) });
    }
    const time = clampTime(at, report.madeAt, tx.now);
    if (isDeleted && (at === undefined || time > report.deletedAt)) throw notFound('report');
    // A newer change got here first.
    if (isDeleted || (at !== undefined && time < report.editedAt)) return unchanged();

    const comment = commentToStore(order, fields.comment ?? report.comment);
    const changes = deleting ? { deletedAt: time } : { ...fields, comment, editedAt: time };
    const changed = await updateRow(tx.db, 'reports', reportId, { ...changes, updatedAt: time });
    return reportWithOrder(tx, courier, changed, await logReport(tx, order, changed));
  });
