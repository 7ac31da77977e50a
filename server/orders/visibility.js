import { metersBetween } from '../../rules/index.js';
import { notFound } from '../common/index.js';
import { positionOf } from '../couriers/couriers.js';
import { openPresenceOf } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';
import { venuePoint, viewOrderAsCourier } from './views.js';

export const offerRadiusMeters = (settings) => settings.offerRadiusKm * 1000;

export function isNear(settings, courier, order) {
  const position = positionOf(courier);
  return Boolean(position) && metersBetween(position, venuePoint(order)) <= offerRadiusMeters(settings);
}

/** Whether couriers may see and take the order. That follows the clock, even before the opening is logged. */
export const isOffered = (order, now) =>
  order.status === 'available' && (!order.heldBack || order.offerAt <= now);

/** An order shows to its own courier and, while it is offered, to those near it with presence on. */
function canSee({ settings, clock }, courier, order) {
  const now = clock.now();
  if (!isOffered(order, now)) return order.courierId === courier.id;
  return openPresenceOf(courier, now) !== null && isNear(settings, courier, order);
}

/** The courier's view of the order, or undefined if they may not see it. */
export const viewIfVisible = async (context, courier, order) =>
  canSee(context, courier, order) ? viewOrderAsCourier(context.db, order, courier.id) : undefined;

/** The order's row, if the courier may see it. */
export async function findVisibleOrder(service, courier, orderId) {
  const order = await findRow(service.db, 'orders', orderId);
  if (!order || !canSee(service, courier, order)) throw notFound('order');
  return order;
}
