import { hashToken } from '../common/index.js';
import { guestDetails } from '../orders/views.js';

// Digests tell a true repeat of a call from another one. They are stored, so their form must not change.

/** Stands in for the digest of an erased guest's order, which would confirm a guess at their name. */
export const ERASED_HASH = 'erased';

function contentHashOf(order) {
  const items = JSON.parse(order.itemsJson).map(({ id, ...item }) => JSON.stringify(item));
  const guest = Object.values(guestDetails(order));
  return hashToken(JSON.stringify([order.venueId, guest, items.sort(), order.payout]));
}

/** Covers the venue, guest, items and pay as first published. Store it before changing any of them. */
export const publishedHashOf = (order) => order.publishedHash ?? contentHashOf(order);

/** Covers everything that a reissue can ask for. */
export const reissueHashOf = (order) =>
  hashToken(JSON.stringify([contentHashOf(order), order.readyAt, order.promisedAt, order.courierId]));
