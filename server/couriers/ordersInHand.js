import { group } from 'd3-array';

/** The assigned and active orders of many couriers, oldest first, as a Map from courier id. */
export async function readOrdersInHandOf(db, couriers) {
  if (couriers.length === 0) return new Map();
  const courierIds = couriers.map(({ id }) => id);
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'courierId', 'status', 'venueLat', 'venueLon', 'guestLat', 'guestLon'])
    .where('courierId', 'in', courierIds)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return group(orders, ({ courierId }) => courierId);
}

export async function hasActiveOrder(db, courierId) {
  const orders = await db
    .selectFrom('orders')
    .select('id')
    .where('courierId', '=', courierId)
    .where('endedAt', 'is', null)
    .where('acceptedAt', 'is not', null)
    .execute();
  return orders.length > 0;
}
