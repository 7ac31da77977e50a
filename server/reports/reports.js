import { randomUUID } from 'node:crypto';
import { canChangeReports } from '../../rules/index.js';
import { conflict, invalid, notFound } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { lockCourier } from '../couriers/couriers.js';
import { findRow, updateRow } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readReports } from '../orders/queries.js';
import { toReport } from '../orders/views.js';
import { viewIfVisible } from '../orders/visibility.js';
import { mayReportOn } from './permission.js';

const withOrder = async (tx, { courier, order }, reply) => ({
  ...reply,
  order: await viewIfVisible(tx, courier, order),
});

export const createReport = (service, courierId, orderId, { id, reason, comment }) =>
  service.transact(async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const first = id && (await findRow(tx.db, 'reports', id));
    if (first && (first.orderId !== orderId || first.courierId !== courierId)) throw conflict('duplicate');
    const order = await lockOrder(tx, orderId);
    if (first) return withOrder(tx, { courier, order }, toReport(first));

    if (!(await mayReportOn(tx, courier, order))) throw notFound('order');
    if ((await readReports(tx.db, [order], courierId)).length >= LIMITS.reportsPerOrder) {
      throw invalid('id', `a courier can make at most ${LIMITS.reportsPerOrder} reports on one order`);
    }
    const revised = await reviseOrder(tx, order);
    const report = {
      id: id ?? randomUUID(),
      orderId,
      courierId,
      reason,
      comment: comment ?? '',
      orderVersion: revised.version,
      createdAt: tx.now,
      updatedAt: tx.now,
    };
    await tx.db.insertInto('reports').values(report).execute();
    return withOrder(tx, { courier, order: revised }, toReport(report));
  });

async function lockOwnReport(tx, courierId, reportId) {
  const courier = await lockCourier(tx, courierId);
  const report = await findRow(tx.db, 'reports', reportId);
  if (report?.courierId !== courierId) throw notFound('report');
  return { courier, report, order: await lockOrder(tx, report.orderId) };
}

async function changeReport(tx, { courier, report, order }, changes) {
  if (!canChangeReports(order.status)) {
    throw conflict('report_closed', { order: await viewIfVisible(tx, courier, order) });
  }
  if (report.deletedAt !== null) throw notFound('report');
  return {
    courier,
    report: await updateRow(tx.db, 'reports', report.id, { ...changes, updatedAt: tx.now }),
    order: await reviseOrder(tx, order),
  };
}

/** Notes the change's id, and says whether this is the first time. A refusal rolls the note back. */
async function isNewChange(db, reportId, changeId) {
  if (!changeId) return true;
  const seen = await db
    .selectFrom('reportChanges')
    .selectAll()
    .where((eb) => eb.and({ reportId, changeId }))
    .executeTakeFirst();
  if (!seen) await db.insertInto('reportChanges').values({ reportId, changeId }).execute();
  return !seen;
}

export const editReport = (service, courierId, reportId, { changeId, ...changes }) =>
  service.transact(async (tx) => {
    const before = await lockOwnReport(tx, courierId, reportId);
    const after = (await isNewChange(tx.db, reportId, changeId))
      ? await changeReport(tx, before, changes)
      : before;
    return withOrder(tx, after, toReport(after.report));
  });

/** The row stays, so that a late repeat can't revive the report and the pickup gate still counts it. */
export const deleteReport = (service, courierId, reportId) =>
  service.transact(async (tx) => {
    const before = await lockOwnReport(tx, courierId, reportId);
    const after =
      before.report.deletedAt === null ? await changeReport(tx, before, { deletedAt: tx.now }) : before;
    return withOrder(tx, after, { id: reportId });
  });
