import { isActive } from '../../rules/index.js';
import { selectWhere } from '../db/rows.js';

/** The courier's assigned and active orders, oldest first. */
export const selectOrdersInHand = (db, courierId) =>
  selectWhere(db, 'orders', { courierId, endedAt: null }).orderBy('createdAt').orderBy('id');

export const readActiveOrders = async (db, courierId) =>
  (await selectOrdersInHand(db, courierId).execute()).filter((order) => isActive(order.status));

export const countActiveOrders = async (db, courierId) => (await readActiveOrders(db, courierId)).length;

/** The rows of `table` that belong to the orders, in the order in which they were made. */
async function readChildren(db, table, orders, match = {}) {
  if (orders.length === 0) return [];
  const ids = orders.map((order) => order.id);
  return selectWhere(db, table, match).where('orderId', 'in', ids).orderBy('orderVersion').execute();
}

export const readEvents = (db, orders) => readChildren(db, 'statusEvents', orders);

/** Deleted reports are included. With a `courierId`, only that courier's. */
export const readReports = (db, orders, courierId) => readChildren(db, 'reports', orders, { courierId });
