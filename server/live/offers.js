import { group } from 'd3-array';
import { positionOf, readOrdersInHandOf } from '../couriers/couriers.js';
import { presentCouriersNear } from '../couriers/presencePeriods.js';
import { readReports } from '../orders/queries.js';
import { toCourierOrder, venuePoint } from '../orders/views.js';
import { offerRadiusMeters } from '../orders/visibility.js';
import { measureFigures } from '../routing/figures.js';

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

  const message = (view) => ({ type, orderId: order.id, version: order.version, order: view });
  return () => {
    // All but those who have reported on the offer share one message, apart from their figures.
    const ids = couriers.map(({ id }) => (reports.has(id) ? null : id));
    connections.tell(ids, message(offer), figures);
    for (const [id, own] of reports) {
      const at = couriers.findIndex((courier) => courier.id === id);
      if (at >= 0) connections.tell([id], message(toCourierOrder(order, { reports: own })), [figures[at]]);
    }
  };
}
