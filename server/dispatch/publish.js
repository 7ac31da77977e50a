import { randomUUID } from 'node:crypto';
import { allowanceMinutes, toGrams } from '../../rules/index.js';
import { toMinorUnits } from '../common/money.js';
import { newToken } from '../common/tokens.js';
import { findRow, orNotFound } from '../db/rows.js';
import { newOrderCode } from '../orders/codes.js';
import { viewOrderAsDispatch } from '../orders/views.js';
import { lockAssignee } from './assign.js';

const findByExternalId = (db, externalId) =>
  db.selectFrom('orders').selectAll().where('externalId', '=', externalId).executeTakeFirst();

const toStoredItem = ({ name, quantity, weightKg, fragile = false }) => ({
  id: randomUUID(),
  name,
  quantity,
  grams: toGrams(weightKg),
  fragile,
});

async function insertOrder(tx, { venueId, courierId, items, payout, guestNote, ...fields }) {
  const { db, now, settings } = tx;
  const venue = orNotFound(await findRow(db, 'venues', venueId), 'venue');
  if (courierId) await lockAssignee(tx, courierId);

  const order = await db
    .insertInto('orders')
    .values({
      ...fields,
      id: randomUUID(),
      code: await newOrderCode(db),
      trackingToken: newToken(),
      version: 1,
      status: courierId ? 'assigned' : 'available',
      courierId,
      wasOffered: Number(!courierId),
      venueId,
      venueType: venue.type,
      venueName: venue.name,
      venueAddress: venue.address,
      venuePhone: venue.phone,
      venueLat: venue.lat,
      venueLon: venue.lon,
      itemsJson: JSON.stringify(items.map(toStoredItem)),
      guestNote: guestNote || null,
      payout: toMinorUnits(payout, settings.currency, 'payout'),
      currency: settings.currency,
      allowanceMinutes: allowanceMinutes(items),
      createdAt: now,
      statusChangedAt: now,
    })
    .onConflict((twin) => twin.column('externalId').doNothing())
    .returningAll()
    .executeTakeFirst();
  // Another process published the same order at the same moment.
  if (!order) return findByExternalId(db, fields.externalId);

  tx.emit({ type: courierId ? 'orderAssigned' : 'orderOffered', orderId: order.id, courierId });
  return order;
}

/** Publishes an order as an offer, or straight to `courierId`. A repeated `externalId` gives the first order. */
export const publishOrder = (service, fields) =>
  service.transact(async (tx) => {
    const first = fields.externalId && (await findByExternalId(tx.db, fields.externalId));
    return viewOrderAsDispatch(tx.db, first || (await insertOrder(tx, fields)));
  });
