import { randomUUID } from 'node:crypto';
import { invalid, newToken, toDecimal } from '../common/index.js';
import { findRow, orNotFound } from '../db/rows.js';
import { lockOrder, reviseOrder } from '../orders/changes.js';
import { guestDetails, itemsOf, viewOrderAsDispatch } from '../orders/views.js';
import { publishedHashOf, reissueHashOf } from './digests.js';
import { reviewHolder } from './holder.js';
import { contentOf, insertOrder, lockParties, workOutPromise } from './publish.js';
import { checkTimes, refusalAsOver } from './refusals.js';

const REQUIRED_OF_GUEST = ['guestLabel', 'guestAddress', 'guestLat', 'guestLon'];

/** The order's content, with the overrides laid over it. */
function successorContent(settings, order, overrides) {
  const fields = {
    ...(order.guestErasedAt === null && guestDetails(order)),
    venueId: order.venueId,
    readyAt: order.readyAt,
    promisedAt: order.promisedAt,
    items: itemsOf(order),
    payout: toDecimal(order.payout, order.currency),
    ...overrides,
  };
  const missing = REQUIRED_OF_GUEST.find((field) => !(field in fields));
  if (missing) throw invalid(missing, 'is required, since the guest has been erased');
  return contentOf(settings, fields);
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

/** The successor of a replaced order, if these overrides ask for just what it was issued with. */
async function repeatedSuccessor(tx, order, overrides) {
  const successor = await findRow(tx.db, 'orders', order.replacedBy);
  // Erasing the guest drops the digest, and then nothing is known to be a repeat.
  if (successor.reissueHash !== null) {
    const asked = successorContent(tx.settings, order, overrides);
    if (reissueHashOf(asked) === successor.reissueHash) return successor;
  }
  throw await refusalAsOver(tx, order, 'reissued');
}

async function replace(tx, order, { venue, overrides, newPromise }) {
  if (order.replacedBy) return repeatedSuccessor(tx, order, overrides);
  if (order.status === 'delivered') throw await refusalAsOver(tx, order, 'reissued');

  const asked = successorContent(tx.settings, order, overrides);
  checkTimes(overrides, tx.now);
  const retired = await retire(tx, order, randomUUID());
  const identity = {
    id: retired.replacedBy,
    replaces: order.id,
    version: retired.version + 1,
    code: order.code,
    externalId: order.externalId,
    trackingToken: order.trackingToken,
    publishedHash: publishedHashOf(order),
    reissueHash: reissueHashOf(asked),
    overdueLoggedFor: order.overdueLoggedFor,
  };
  return insertOrder(tx, venue, { ...asked, promisedAt: newPromise ?? asked.promisedAt }, identity);
}

/** Cancels an order and publishes its successor, as one change. Clearing `promisedAt` asks for a new promise. */
export async function reissueOrder(service, orderId, overrides) {
  const found = orNotFound(await findRow(service.db, 'orders', orderId), 'order');
  const needsPromise = overrides.promisedAt === null && !found.replacedBy && found.status !== 'delivered';
  const newPromise = needsPromise
    ? await workOutPromise(service, successorContent(service.settings, found, overrides))
    : undefined;

  const { replaced, view } = await service.transactFor(overrides.courierId, async (tx) => {
    const venue = await lockParties(tx, { venueId: found.venueId, ...overrides });
    const order = await lockOrder(tx, orderId);
    const successor = await replace(tx, order, { venue, overrides, newPromise });
    return { replaced: order, view: await viewOrderAsDispatch(tx.db, successor) };
  });
  await reviewHolder(service, replaced);
  return view;
}
