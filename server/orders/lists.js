import { sql } from 'kysely';
import { MAX_OFFERS_LISTED, metersBetween } from '../../rules/index.js';
import { positionOf, reportPosition } from '../couriers/couriers.js';
import { around } from '../db/nearby.js';
import { findRow } from '../db/rows.js';
import { openPresenceOf } from '../presence/periods.js';
import { selectOrdersInHand } from './queries.js';
import { venuePoint, viewOrdersAsCourier } from './views.js';
import { offerRadiusMeters } from './visibility.js';

/** Shares of the radius to search in turn. In a busy city the list fills long before the last. */
const RINGS = [1 / 16, 1 / 8, 1 / 4, 1 / 2, 1];
// Written out, since a database can't match a parameter to the partial index on offers.
const IS_OFFER = sql`status = 'available'`;

async function nearestOffers(db, position, radius) {
  const { within, squaredDegrees } = around(position, 'venueLat', 'venueLon');
  let ids;
  for (const share of RINGS) {
    const found = await db
      .selectFrom('orders')
      .select('id')
      .where(IS_OFFER)
      .where(within(radius * share))
      .orderBy(squaredDegrees)
      .orderBy('createdAt')
      .limit(MAX_OFFERS_LISTED)
      .execute();
    ids = found.map(({ id }) => id);
    if (ids.length === MAX_OFFERS_LISTED) break;
  }
  if (ids.length === 0) return [];

  const orders = await db.selectFrom('orders').selectAll().where('id', 'in', ids).execute();
  return orders
    .map((order) => ({ order, meters: metersBetween(position, venuePoint(order)) }))
    .filter(({ order, meters }) => order.status === 'available' && meters <= radius)
    .sort((a, b) => a.meters - b.meters || a.order.createdAt - b.order.createdAt)
    .map(({ order }) => order);
}

async function availableOrders({ db, clock, settings }, courier) {
  const position = positionOf(courier);
  if (!position || !openPresenceOf(courier, clock.now())) return [];
  return nearestOffers(db, position, offerRadiusMeters(settings));
}

export async function listOrders(service, courierId, { scope, position }) {
  const { db } = service;
  const moved = position && (await reportPosition(service, courierId, position));
  const orders =
    scope === 'assigned'
      ? await selectOrdersInHand(db, courierId).execute()
      : await availableOrders(service, moved ?? (await findRow(db, 'couriers', courierId)));
  return viewOrdersAsCourier(db, orders, courierId);
}
