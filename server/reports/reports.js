import { randomUUID } from 'node:crypto';
import { canChangeReports } from '../../rules/index.js';
import { conflict, invalid, notFound } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { toIso } from '../common/time.js';
import { lockCourier } from '../couriers/couriers.js';
import { findRow, updateRow } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { readEvents, readReports } from '../orders/queries.js';
import { advancesOf, toReport } from '../orders/views.js';
import { viewIfVisible } from '../orders/visibility.js';
import { mayReportOn } from './permission.js';

const withOrder = async (tx, { courier, order }, reply) => ({
  ...reply,
  order: await viewIfVisible(tx, courier, order),
});

const logReport = (tx, order, report) =>
  reviseOrder(
    tx,
    order,
    {},
    {
      type: 'report',
      at: report.updatedAt,
      report: { ...toReport(report), deletedAt: toIso(report.deletedAt) },
    },
  );

export const createReport = (service, courierId, orderId, { id, reason, comment, at }) =>
  service.transactFor(courierId, async (tx) => {
    const courier = await lockCourier(tx, courierId);
    const first = id && (await findRow(tx.db, 'reports', id));
    if (first && (first.orderId !== orderId || first.courierId !== courierId)) throw conflict('duplicate');
    const order = await lockOrder(tx, orderId);
    if (first) return withOrder(tx, { courier, order }, toReport(first));

    if (!(await mayReportOn(tx, courier, order))) throw notFound('order');
    if ((await readReports(tx.db, [order], courierId)).length >= LIMITS.reportsPerOrder) {
      throw invalid('id', `a courier can make at most ${LIMITS.reportsPerOrder} reports on one order`);
    }
    const madeAt = Math.max(order.createdAt, Math.min(at ?? tx.now, tx.now));
    const report = {
      id: id ?? randomUUID(),
      orderId,
      courierId,
      reason,
      comment: comment ?? '',
      orderVersion: order.version + 1,
      createdAt: tx.now,
      madeAt,
      updatedAt: madeAt,
      deletedAt: null,
    };
    await tx.db.insertInto('reports').values(report).execute();
    return withOrder(tx, { courier, order: await logReport(tx, order, report) }, toReport(report));
  });

async function lockOwnReport(tx, courierId, reportId) {
  const courier = await lockCourier(tx, courierId);
  const report = await findRow(tx.db, 'reports', reportId);
  if (report?.courierId !== courierId) throw notFound('report');
  return { courier, report, order: await lockOrder(tx, report.orderId) };
}

/** The tap on Delivered may have been clamped, so a change is also compared with what the phone claimed. */
async function wasTappedInTime(db, order, at) {
  if (canChangeReports(order.status)) return true;
  if (at === undefined) return false;
  const { tappedAt } = advancesOf(order, await readEvents(db, [order])).at(-1);
  return at <= Math.max(order.endedAt, tappedAt ?? 0);
}

/** `changesAt(time)` gives the columns that a change tapped at that time may still set. */
async function changeReport(tx, before, at, changesAt) {
  const { courier, report, order } = before;
  if (!(await wasTappedInTime(tx.db, order, at))) {
    throw conflict('report_closed', { order: await viewIfVisible(tx, courier, order) });
  }
  const time = Math.max(report.madeAt ?? order.createdAt, Math.min(at ?? tx.now, tx.now));
  if (report.deletedAt !== null && (at === undefined || time > report.deletedAt)) throw notFound('report');
  const changes = report.deletedAt === null ? changesAt(time) : {};
  if (Object.keys(changes).length === 0) return before;

  const updatedAt = Math.max(time, report.updatedAt);
  const changed = await updateRow(tx.db, 'reports', report.id, { ...changes, updatedAt });
  return { courier, report: changed, order: await logReport(tx, order, changed) };
}

const isNewest = (report, field, time) => time >= (report[`${field}At`] ?? 0);

/** Each field keeps its newest edit, in whatever order the edits arrive. */
const editsAt = (report, fields) => (time) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([field]) => isNewest(report, field, time))
      .flatMap(([field, value]) => [
        [field, value],
        [`${field}At`, time],
      ]),
  );

const deletionAt = (report) => (time) =>
  isNewest(report, 'reason', time) && isNewest(report, 'comment', time) ? { deletedAt: time } : {};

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

export const editReport = (service, courierId, reportId, { changeId, at, ...fields }) =>
  service.transactFor(courierId, async (tx) => {
    const before = await lockOwnReport(tx, courierId, reportId);
    const after = (await isNewChange(tx.db, reportId, changeId))
      ? await changeReport(tx, before, at, editsAt(before.report, fields))
      : before;
    return withOrder(tx, after, toReport(after.report));
  });

/** The row stays, so that a late repeat can't revive the report and the pickup gate still counts it. */
export const deleteReport = (service, courierId, reportId, at) =>
  service.transactFor(courierId, async (tx) => {
    const before = await lockOwnReport(tx, courierId, reportId);
    const after =
      before.report.deletedAt === null
        ? await changeReport(tx, before, at, deletionAt(before.report))
        : before;
    return withOrder(tx, after, { id: reportId });
  });
