import { isActive } from '../../rules/index.js';

/** The courier's assigned and active orders, oldest first. */
export const selectOrdersInHand = (db, courierId) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('courierId', '=', courierId)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id');

export const readActiveOrders = async (db, courierId) =>
  (await selectOrdersInHand(db, courierId).execute()).filter((order) => isActive(order.status));

export const countActiveOrders = async (db, courierId) => (await readActiveOrders(db, courierId)).length;

/** The rows of `table` that belong to the orders, in the order in which they were made. */
async function readChildren(db, table, orders, narrow = (query) => query) {
  if (orders.length === 0) return [];
  const ids = orders.map((order) => order.id);
  return narrow(db.selectFrom(table).selectAll().where('orderId', 'in', ids))
    .orderBy('orderVersion')
    .execute();
}

export const readEvents = (db, orders) => readChildren(db, 'statusEvents', orders);

/** Deleted reports are included. With a `courierId`, only that courier's. */
export const readReports = (db, orders, courierId) =>
  readChildren(db, 'reports', orders, courierId && ((query) => query.where('courierId', '=', courierId)));
