import { group } from 'd3-array';
import { positionOf, readOrdersInHandOf } from '../couriers/couriers.js';
import { presentCouriersNear } from '../couriers/presencePeriods.js';
import { readReports } from '../orders/queries.js';
import { toCourierOrder, venuePoint } from '../orders/views.js';
import { offerRadiusMeters } from '../orders/visibility.js';
import { measureFigures } from '../routing/figures.js';
import { send } from './connections.js';

/**
 * Prepares a message of `type` about the offer in the row `order` for every courier near it, each with their own
 * figures and reports. Resolves to the function that sends them.
 */
export async function composeOffer(service, connections, type, order) {
  const near = await presentCouriersNear(service, venuePoint(order), offerRadiusMeters(service.settings));
  const couriers = near.filter(({ id }) => connections.of(id).length > 0);
  if (couriers.length === 0) return () => {};
  const inHand = await readOrdersInHandOf(service.db, couriers);
  const reports = group(await readReports(service.db, [order]), (report) => report.courierId);
  const offer = toCourierOrder(order);
  const asks = couriers.map((courier) => ({
    order: offer,
    position: positionOf(courier),
    inHand: inHand.get(courier.id) ?? [],
  }));
  const figures = await measureFigures(service, asks, { urgent: true });

  // What all share is encoded once: the message up to its order's closing brace.
  const opening = (view) =>
    JSON.stringify({ type, orderId: order.id, version: order.version, order: view }).slice(0, -2);
  const shared = opening(offer);
  return () =>
    couriers.forEach(({ id }, index) => {
      const start = reports.has(id) ? opening(toCourierOrder(order, { reports: reports.get(id) })) : shared;
      const text = `${start},${JSON.stringify(figures[index]).slice(1)}}`;
      for (const { socket, ready } of connections.of(id)) if (ready) send(socket, text);
    });
}
