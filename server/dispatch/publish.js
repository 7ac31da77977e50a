import { randomUUID } from 'node:crypto';
import { allowanceMinutes, toGrams } from '../../rules/index.js';
import { conflict, hashToken, newToken, toMinorUnits } from '../common/index.js';
import { findWhere } from '../db/rows.js';
import { logEvent } from '../orders/changes.js';
import { newOrderCode } from '../orders/codes.js';
import { guestDetails, viewOrderAsDispatch } from '../orders/views.js';
import { lockAssignee } from './assign.js';
import { checkReadyAt, checkTrip } from './refusals.js';
import { lockVenue, venueColumns } from './venues.js';

const toStoredItem = ({ name, quantity, weightKg, fragile = false }) => ({
  id: randomUUID(),
  name,
  quantity,
  grams: toGrams(weightKg),
  fragile,
});

/** The columns that come straight from publishing's fields. */
const contentOf = ({ currency }, { venueId, items, payout, readyAt, ...guest }) => ({
  ...guestDetails(guest),
  venueId,
  readyAt,
  itemsJson: JSON.stringify(items.map(toStoredItem)),
  allowanceMinutes: allowanceMinutes(items),
  payout: toMinorUnits(payout, currency, 'payout'),
  currency,
});

/** A digest of the venue, guest, items and pay as first published. Store it before changing any of them. */
export function publishedHashOf(order) {
  if (order.publishedHash) return order.publishedHash;
  const items = JSON.parse(order.itemsJson).map(({ id, ...item }) => JSON.stringify(item));
  return hashToken(
    JSON.stringify([order.venueId, Object.values(guestDetails(order)), items.sort(), order.payout]),
  );
}

/** Locks what a new order depends on, and returns its venue. */
export async function lockParties(tx, { courierId, venueId }) {
  if (courierId) await lockAssignee(tx, courierId);
  return lockVenue(tx, venueId);
}

/** `identity` holds its code, token and version. Gives nothing if its `externalId` has just been used. */
export async function insertOrder(tx, venue, { courierId, ...fields }, identity) {
  const { db, now, settings } = tx;
  const content = { ...contentOf(settings, fields), ...venueColumns(venue) };
  checkTrip(settings, content);
  checkReadyAt(tx, content);
  const state = { status: courierId ? 'assigned' : 'available', courierId, wasOffered: Number(!courierId) };
  const row = { id: randomUUID(), ...identity, ...content, ...state, createdAt: now, statusChangedAt: now };
  const order = await db
    .insertInto('orders')
    .values({ ...row, offerAt: now })
    .onConflict((twin) => twin.column('externalId').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (order) await logEvent(tx, order, { type: 'status' });
  return order;
}

async function findRepeated(tx, { externalId, ...fields }) {
  const order = externalId && (await findWhere(tx.db, 'orders', { externalId }));
  if (order && publishedHashOf(order) !== publishedHashOf(contentOf(tx.settings, fields))) {
    throw conflict('duplicate', { message: 'externalId: was used with another venue, guest, items or pay' });
  }
  return order;
}

async function publishNew(tx, { externalId, ...fields }) {
  const identity = { externalId, code: await newOrderCode(tx.db), trackingToken: newToken(), version: 1 };
  return insertOrder(tx, await lockParties(tx, fields), fields, identity);
}

/** Publishes an order as an offer, or straight to `courierId`. A true repeat gives its newest order. */
export const publishOrder = (service, fields) =>
  service.transactFor(fields.courierId, async (tx) => {
    // The second look finds an order that another call published at the same moment.
    const order =
      (await findRepeated(tx, fields)) || (await publishNew(tx, fields)) || (await findRepeated(tx, fields));
    return viewOrderAsDispatch(tx.db, order);
  });
