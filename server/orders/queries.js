import { isActive } from '../../rules/index.js';
import { prepared, selectWhere } from '../db/rows.js';

/** The courier's assigned and active orders, oldest first. */
export const readOrdersInHand = prepared((db, courierId) =>
  selectWhere(db, 'orders', { courierId, endedAt: null }).orderBy('createdAt').orderBy('id'),
);

export const readActiveOrders = async (db, courierId) =>
  (await readOrdersInHand(db, courierId)).filter((order) => isActive(order.status));

export const countActiveOrders = async (db, courierId) => (await readActiveOrders(db, courierId)).length;

/** The rows of `table` that belong to the orders, in the order in which they were made. */
async function readChildren(db, table, orders, match = {}) {
  if (orders.length === 0) return [];
  const ids = orders.map((order) => order.id);
  return selectWhere(db, table, match).where('orderId', 'in', ids).orderBy('orderVersion').execute();
}

const readEventsOf = prepared((db, orderId) =>
  selectWhere(db, 'statusEvents', { orderId }).orderBy('orderVersion'),
);

export const readEvents = (db, orders) =>
  orders.length === 1 ? readEventsOf(db, orders[0].id) : readChildren(db, 'statusEvents', orders);

/** Deleted reports are included. With a `courierId`, only that courier's. */
export const readReports = (db, orders, courierId) => readChildren(db, 'reports', orders, { courierId });
