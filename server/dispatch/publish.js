import { randomUUID } from 'node:crypto';
import { allowanceMinutes, toGrams } from '../../rules/index.js';
import { conflict, newToken, toMinorUnits } from '../common/index.js';
import { findRow, findWhere, orNotFound } from '../db/rows.js';
import { logEvent } from '../orders/changes.js';
import { newOrderCode } from '../orders/codes.js';
import { guestDetails, viewOrderAsDispatch } from '../orders/views.js';
import { forecastUntaken } from '../tracking/untaken.js';
import { lockAssignee } from './assign.js';
import { ERASED_HASH, publishedHashOf } from './digests.js';
import { timeOffer } from './offerTimes.js';
import { checkTimes, checkTrip } from './refusals.js';
import { lockVenue, venueColumns } from './venues.js';

const toStoredItem = ({ name, quantity, weightKg, fragile = false }) => ({
  id: randomUUID(),
  name,
  quantity,
  grams: toGrams(weightKg),
  fragile,
});

/** The columns that come straight from publishing's fields. */
export const contentOf = (settings, fields) => ({
  ...guestDetails(fields),
  venueId: fields.venueId,
  courierId: fields.courierId ?? null,
  readyAt: fields.readyAt ?? null,
  promisedAt: fields.promisedAt ?? null,
  itemsJson: JSON.stringify(fields.items.map(toStoredItem)),
  allowanceMinutes: allowanceMinutes(fields.items) + settings.extraAllowanceMinutes,
  payout: toMinorUnits(fields.payout, settings.currency, 'payout'),
  currency: settings.currency,
});

/** The row of an order published at `now`, but for its identity. Refuses a trip that must be a mistake. */
function draftOrder(settings, venue, content, now) {
  const timing = timeOffer(settings, content.readyAt, now);
  const draft = {
    ...content,
    ...venueColumns(venue),
    ...timing,
    status: content.courierId ? 'assigned' : 'available',
    wasOffered: Number(!content.courierId && !timing.heldBack),
    createdAt: now,
    statusChangedAt: now,
  };
  checkTrip(settings, draft);
  return draft;
}

/** The end of the guest's first window. It waits for the map, so it is never called in a transaction. */
export async function workOutPromise(service, content) {
  const venue = orNotFound(await findRow(service.db, 'venues', content.venueId), 'venue');
  const draft = draftOrder(service.settings, venue, content, service.clock.now());
  const { etaTo } = await forecastUntaken(service, draft);
  return etaTo;
}

/** Locks what a new order depends on, and returns its venue. */
export async function lockParties(tx, { courierId, venueId }) {
  if (courierId) await lockAssignee(tx, courierId);
  return lockVenue(tx, venueId);
}

/** `identity` holds its id, code, token and version. Gives nothing if its `externalId` has just been used. */
export async function insertOrder(tx, venue, content, identity) {
  const order = await tx.db
    .insertInto('orders')
    .values({ ...identity, ...draftOrder(tx.settings, venue, content, tx.now) })
    .onConflict((twin) => twin.column('externalId').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (order) await logEvent(tx, order, { type: 'status' });
  return order;
}

async function findRepeated(db, externalId, content) {
  const order = externalId && (await findWhere(db, 'orders', { externalId }));
  if (!order) return undefined;
  const isRepeat = order.publishedHash === ERASED_HASH || publishedHashOf(order) === publishedHashOf(content);
  if (isRepeat) return order;
  throw conflict('duplicate', { message: 'externalId: was used with another venue, guest, items or pay' });
}

/** Publishes an order as an offer, or straight to `courierId`. A true repeat gives its newest order. */
export async function publishOrder(service, { externalId, ...fields }) {
  const content = contentOf(service.settings, fields);
  const repeated = await findRepeated(service.db, externalId, content);
  if (repeated) return viewOrderAsDispatch(service.db, repeated);

  checkTimes(content, service.clock.now());
  const promisedAt = content.promisedAt ?? (await workOutPromise(service, content));
  return service.transactFor(content.courierId, async (tx) => {
    const code = await newOrderCode(tx.db);
    const identity = { id: randomUUID(), externalId, code, trackingToken: newToken(), version: 1 };
    const venue = await lockParties(tx, content);
    const inserted = await insertOrder(tx, venue, { ...content, promisedAt }, identity);
    // Another call may have published it at the same moment.
    const order = inserted ?? (await findRepeated(tx.db, externalId, content));
    return viewOrderAsDispatch(tx.db, order);
  });
}
