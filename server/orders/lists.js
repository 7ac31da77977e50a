import { sql } from 'kysely';
import { MAX_OFFERS_LISTED, metersBetween } from '../../rules/index.js';
import { positionOf } from '../couriers/couriers.js';
import { openPresenceOf } from '../couriers/presencePeriods.js';
import { around, circleAround } from '../db/nearby.js';
import { readWhere } from '../db/rows.js';
import { withFigures } from '../routing/figures.js';
import { readOrdersInHand } from './queries.js';
import { outlineOf, venuePoint, viewOrdersAsCourier } from './views.js';
import { isOffered, offerRadiusMeters } from './visibility.js';

/** Shares of the radius to search first. In a busy city the list fills long before the whole. */
const INNER_RINGS = [1 / 16, 1 / 8, 1 / 4, 1 / 2];

/** `isOffered` as a query. The status is a literal, so that the partial index on offers serves. */
function selectOffers(db, now, venueTypes) {
  const offers = db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', sql.lit('available'))
    .where((eb) => eb('heldBack', '=', 0).or('offerAt', '<=', now))
    .limit(sql.lit(MAX_OFFERS_LISTED));
  return venueTypes ? offers.where('venueType', 'in', venueTypes) : offers;
}

async function nearestWithin(offers, position, meters) {
  const circle = circleAround(position, meters);
  const { reach, inBox } = around(circle, 'venueLat', 'venueLon');
  const ranked = offers.where(inBox).select(reach.as('reach')).orderBy('reach').orderBy('createdAt');
  return (await ranked.execute()).filter((offer) => offer.reach <= circle.reach);
}

async function findNearest(offers, position, radius) {
  // Most of the time all the offers in reach fit in the list, and there is no need to rank them.
  const { inside } = around(circleAround(position, radius), 'venueLat', 'venueLon');
  const inReach = await offers.where(inside).execute();
  if (inReach.length < MAX_OFFERS_LISTED) return inReach;

  for (const share of INNER_RINGS) {
    const nearest = await nearestWithin(offers, position, share * radius);
    if (nearest.length === MAX_OFFERS_LISTED) return nearest;
  }
  return nearestWithin(offers, position, radius);
}

async function availableOrders({ db, clock, settings }, courier, venueTypes) {
  const now = clock.now();
  const position = positionOf(courier);
  if (!position || !openPresenceOf(courier, now)) return [];

  const radius = offerRadiusMeters(settings);
  const nearest = await findNearest(selectOffers(db, now, venueTypes), position, radius);
  if (nearest.length === 0) return [];

  const orders = await readWhere(db, 'orders', { id: nearest.map(({ id }) => id) });
  return orders
    .map((order) => ({ order, meters: metersBetween(position, venuePoint(order)) }))
    .filter(({ order, meters }) => isOffered(order, now) && meters <= radius)
    .sort((a, b) => a.meters - b.meters || a.order.createdAt - b.order.createdAt)
    .map(({ order }) => order);
}

export async function listOrders(service, courier, { scope, venueTypes }) {
  const { db } = service;
  const own = await readOrdersInHand(db, courier.id);
  const orders = scope === 'assigned' ? own : await availableOrders(service, courier, venueTypes);
  if (orders.length === 0) return [];

  const views = await viewOrdersAsCourier(db, orders, courier.id);
  const inHand = own.map(outlineOf);
  return withFigures(service, { position: positionOf(courier), inHand, caller: `list ${courier.id}` }, views);
}
