import { randomUUID } from 'node:crypto';
import { invalid, newToken, toDecimal } from '../common/index.js';
import { findRow, orNotFound } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { guestDetails, itemsOf, viewOrderAsDispatch } from '../orders/views.js';
import { insertOrder, lockParties, publishedHashOf } from './publish.js';
import { refusalAsOver } from './refusals.js';

function fieldsOf(order, overrides) {
  const fields = {
    ...(order.guestErasedAt === null && guestDetails(order)),
    venueId: order.venueId,
    readyAt: order.readyAt,
    items: itemsOf(order),
    payout: toDecimal(order.payout, order.currency),
    ...overrides,
  };
  const missing = ['guestLabel', 'guestAddress', 'guestLat', 'guestLon'].find((field) => !(field in fields));
  if (missing) throw invalid(missing, 'is required, since the guest has been erased');
  return fields;
}

/** Ends the order, and frees its link and externalId for the successor. */
function retire(tx, order, replacedBy) {
  const changes = {
    replacedBy,
    externalId: null,
    formerExternalId: order.externalId,
    trackingToken: newToken(),
    formerTrackingToken: order.trackingToken,
  };
  return order.status === 'cancelled'
    ? reviseOrder(tx, order, changes, { type: 'changed', fields: ['replacedBy'] })
    : reviseOrder(tx, order, { ...changes, status: 'cancelled', endedAt: tx.now });
}

async function successorOf(tx, found, overrides) {
  if (found.replacedBy) return findRow(tx.db, 'orders', found.replacedBy);
  const venue = await lockParties(tx, { venueId: found.venueId, ...overrides });
  const order = await lockOrder(tx, found.id);
  // Another call may have reissued it while this one waited for the lock.
  if (order.replacedBy) return successorOf(tx, order);
  if (order.status === 'delivered') throw await refusalAsOver(tx, order, 'reissued');

  const { replacedBy, version } = await retire(tx, order, randomUUID());
  return insertOrder(tx, venue, fieldsOf(order, overrides), {
    id: replacedBy,
    replaces: order.id,
    version: version + 1,
    code: order.code,
    externalId: order.externalId,
    trackingToken: order.trackingToken,
    publishedHash: publishedHashOf(order),
  });
}

/** Cancels an order and publishes its successor, as one change. A repeat gives the same successor. */
export const reissueOrder = (service, orderId, overrides) =>
  service.transactFor(overrides.courierId, async (tx) => {
    const found = orNotFound(await findRow(tx.db, 'orders', orderId), 'order');
    return viewOrderAsDispatch(tx.db, await successorOf(tx, found, overrides));
  });
