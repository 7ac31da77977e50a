import { isActive } from '../../rules/index.js';
import { readWhere } from '../db/rows.js';

/** The courier's assigned and active orders, oldest first. */
export const readOrdersInHand = (db, courierId) =>
  readWhere(db, 'orders', { courierId, endedAt: null }, 'createdAt', 'id');

export const readActiveOrders = async (db, courierId) =>
  (await readOrdersInHand(db, courierId)).filter((order) => isActive(order.status));

export const countActiveOrders = async (db, courierId) => (await readActiveOrders(db, courierId)).length;

/** The rows of `table` that belong to the orders, in the order in which they were made. */
async function readChildren(db, table, orders, courierId) {
  if (orders.length === 0) return [];
  return readWhere(db, table, { orderId: orders.map((order) => order.id), courierId }, 'orderVersion');
}

export const readEvents = (db, orders) => readChildren(db, 'statusEvents', orders);

/** Deleted reports are included. With a `courierId`, only that courier's. */
export const readReports = (db, orders, courierId) => readChildren(db, 'reports', orders, courierId);
