import { isOver } from '../../rules/index.js';
import { findRow, orNotFound, readPage } from '../db/rows.js';
import { toReport, viewOrderAsDispatch, viewOrdersAsDispatch } from '../orders/views.js';

export async function lookUpOrder({ db }, id) {
  const order = orNotFound(await findRow(db, 'orders', id), 'order');
  return viewOrderAsDispatch(db, order);
}

export async function listAllOrders({ db }, { limit, after, ...filters }) {
  // Naming endedAt lets the database read the small index of unfinished orders.
  const match = filters.status && !isOver(filters.status) ? { ...filters, endedAt: null } : filters;
  return viewOrdersAsDispatch(db, await readPage(db, 'orders', { limit, after }, match));
}

export const listAllReports = async ({ db }, page) =>
  (await readPage(db, 'reports', page, { deletedAt: null })).map(toReport);

export async function listEvents({ db }, { after = 0, limit }) {
  const page = db.selectFrom('orderLog').selectAll().where('id', '>', after).orderBy('id').limit(limit);
  return (await page.execute()).map(({ id, eventJson }) => ({ id: String(id), ...JSON.parse(eventJson) }));
}
