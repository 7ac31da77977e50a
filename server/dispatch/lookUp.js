import { isOver } from '../../rules/index.js';
import { findRow, orNotFound, readPage } from '../db/rows.js';
import { toReport, viewOrderAsDispatch, viewOrdersAsDispatch } from '../orders/views.js';

export const lookUpOrder = async ({ db }, id) =>
  viewOrderAsDispatch(db, orNotFound(await findRow(db, 'orders', id), 'order'));

export async function listAllOrders({ db }, { limit, after, ...filters }) {
  const narrow = (query) =>
    Object.entries(filters)
      .filter(([, value]) => value !== undefined)
      .reduce((narrowed, [column, value]) => narrowed.where(column, '=', value), query)
      // Naming endedAt lets the database read the small index of unfinished orders.
      .$if(Boolean(filters.status) && !isOver(filters.status), (live) => live.where('endedAt', 'is', null));
  return viewOrdersAsDispatch(db, await readPage(db, 'orders', { limit, after }, narrow));
}

export async function listAllReports({ db }, page) {
  const reports = await readPage(db, 'reports', page, (query) => query.where('deletedAt', 'is', null));
  return reports.map(toReport);
}
