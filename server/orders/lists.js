import { sql } from 'kysely';
import { MAX_OFFERS_LISTED, metersBetween } from '../../rules/index.js';
import { positionOf, reportPosition } from '../couriers/couriers.js';
import { openPresenceOf } from '../couriers/presencePeriods.js';
import { around, circleAround } from '../db/nearby.js';
import { prepared } from '../db/prepared.js';
import { findRow, readWhere } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readOrdersInHand } from './queries.js';
import { venuePoint, viewOrdersAsCourier } from './views.js';
import { offerRadiusMeters } from './visibility.js';

/** Shares of the radius to search in turn. In a busy city the list fills long before the last. */
const RINGS = [1 / 16, 1 / 8, 1 / 4, 1 / 2, 1];
// Written out, since a database can't match a parameter to the partial index on offers.
const IS_OFFER = sql`status = 'available'`;

const offersIn = prepared((db, { venueTypes, ...circle }, ranked) => {
  const { reach, inBox, inside } = around(circle, 'venueLat', 'venueLon');
  const offers = db
    .selectFrom('orders')
    .select('id')
    .where(IS_OFFER)
    .$if(venueTypes !== undefined, (query) => query.where('venueType', 'in', venueTypes))
    .limit(sql.lit(MAX_OFFERS_LISTED));
  if (!ranked) return offers.where(inside);
  return offers.where(inBox).select(reach.as('reach')).orderBy('reach').orderBy('createdAt');
});

async function nearestOfferIds(db, position, radius, venueTypes) {
  // Most of the time all the offers in reach fit in the list, and there is no need to rank them.
  let nearest = await offersIn(db, { ...circleAround(position, radius), venueTypes }).execute();
  for (const share of nearest.length < MAX_OFFERS_LISTED ? [] : RINGS) {
    const ring = circleAround(position, share * radius);
    const inBox = await offersIn(db, { ...ring, venueTypes }, 'ranked').execute();
    nearest = inBox.filter((offer) => offer.reach <= ring.reach);
    if (nearest.length === MAX_OFFERS_LISTED) break;
  }
  return nearest.map(({ id }) => id);
}

async function availableOrders({ db, clock, settings }, courier, venueTypes) {
  const [position, radius] = [positionOf(courier), offerRadiusMeters(settings)];
  if (!position || !openPresenceOf(courier, clock.now())) return [];
  const ids = await nearestOfferIds(db, position, radius, venueTypes);
  if (ids.length === 0) return [];

  const orders = await readWhere(db, 'orders', { id: ids });
  return orders
    .map((order) => ({ order, meters: metersBetween(position, venuePoint(order)) }))
    .filter(({ order, meters }) => order.status === 'available' && meters <= radius)
    .sort((a, b) => a.meters - b.meters || a.order.createdAt - b.order.createdAt)
    .map(({ order }) => order);
}

export async function listOrders(service, courierId, { scope, position, venueTypes }) {
  const { db } = service;
  const courier = position
    ? await reportPosition(service, courierId, position)
    : await findRow(db, 'couriers', courierId);
  const readOwn = () => readOrdersInHand(db, courierId);
  const orders = await (scope === 'assigned' ? readOwn() : availableOrders(service, courier, venueTypes));
  if (orders.length === 0) return [];
  const inHand = scope === 'assigned' ? orders : await readOwn();
  const views = await viewOrdersAsCourier(db, orders, courierId);
  return withFigures(service, { position: positionOf(courier), inHand, caller: `list ${courierId}` }, views);
}
