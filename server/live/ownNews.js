// Messages for one courier, about an order that is or was theirs, or that they have reported on.
import { findRow } from '../db/rows.js';
import { withOwnFigures } from '../orders/open.js';
import { viewIfVisible } from '../orders/visibility.js';

/** The order's courier or, for an offer, the author of the report that changed it. */
const ownerOf = (change) => change.courierId ?? change.reporterId;

function formerAssigneeOf({ courierId, before }) {
  const isReassigned = before.status === 'assigned' && before.courierId !== courierId;
  return isReassigned ? before.courierId : null;
}

/** The ids of the couriers for whom the change is their own news. */
export const couriersConcerned = (change) => [formerAssigneeOf(change), ownerOf(change)].filter(Boolean);

function messageType({ cause, status }) {
  const hasOwnType = cause === 'status' && ['assigned', 'cancelled'].includes(status);
  return hasOwnType ? status : 'changed';
}

export async function sendOwnNews(service, connections, change, courierId) {
  const { orderId, version, cause } = change;
  if (courierId === formerAssigneeOf(change)) {
    connections.tell([courierId], { type: 'withdrawn', orderId, version, reason: 'reassigned' });
    return;
  }

  const order = await findRow(service.db, 'orders', orderId);
  // Only an offer's visibility depends on where the courier is.
  const courier = order.courierId ? { id: courierId } : await findRow(service.db, 'couriers', courierId);
  const plain = await viewIfVisible(service, courier, order);
  if (!plain) return;

  // A step, a report or a cancellation moves no stop, and needn't wait for the map.
  const type = messageType(change);
  const hasNewStops = cause === 'changed' || type === 'assigned';
  const view = hasNewStops ? await withOwnFigures(service, courierId, plain) : plain;
  connections.tell([courierId], { type, orderId, version: view.version, order: view });
}
