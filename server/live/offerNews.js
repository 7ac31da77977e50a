// Messages for every courier near an offer. The audience is read from the database, so any position or presence
// that has been acknowledged already counts, whichever process took it.
import { isDeepStrictEqual } from 'node:util';
import { group } from 'd3-array';
import { positionOf } from '../couriers/couriers.js';
import { readOrdersInHandOf } from '../couriers/ordersInHand.js';
import { presentCourierIdsNear, presentCouriersNear } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';
import { readReports } from '../orders/queries.js';
import { outlineOf, toCourierOrder, venuePoint } from '../orders/views.js';
import { isOffered, offerRadiusMeters } from '../orders/visibility.js';
import { measureFigures } from '../routing/figures.js';

/** A courier may have ridden out of the radius with the offer still on screen. */
const WITHDRAWAL_MARGIN_METERS = 500;

/** The ids of the couriers whose lists may show an offer from `venue`. */
export const couriersShowing = (service, venue) =>
  presentCourierIdsNear(service, venue, offerRadiusMeters(service.settings) + WITHDRAWAL_MARGIN_METERS);

/** The offer has gone, or its venue has moved. */
const withdrawsOffer = ({ offered, venue, before }) =>
  before.offered && !(offered && isDeepStrictEqual(venue, before.venue));

const ALARMS = ['untaken', 'overdue'];

/** A report is news for its author alone, and an alarm for dispatch alone. */
const showsOffer = ({ offered, reporterId, cause }) => offered && !reporterId && !ALARMS.includes(cause);

export const isOfferNews = (change) => withdrawsOffer(change) || showsOffer(change);

async function sendWithdrawal(service, connections, change) {
  const { orderId, version, status, offered, courierId, venue, before } = change;
  const radius = offerRadiusMeters(service.settings);
  const nearby = await couriersShowing(service, before.venue);
  const spared = new Set(offered ? await presentCourierIdsNear(service, venue, radius) : [courierId]);
  const audience = nearby.filter((id) => !spared.has(id));

  if (status === 'available') {
    // The new version is still good for a courier who rides to it.
    connections.tell(audience, { type: 'withdrawn', orderId, version: version - 1, reason: 'moved' });
  } else {
    const reason = status === 'accepted' ? 'taken' : status;
    connections.tell(audience, { type: 'withdrawn', orderId, version, reason });
  }
}

/** Each courier gets the offer as it is now, with their own figures and reports. */
async function sendOffer(service, connections, { orderId, cause, before }) {
  const { db, clock, settings } = service;
  const order = await findRow(db, 'orders', orderId);
  if (!isOffered(order, clock.now())) return;
  const nearby = await presentCouriersNear(service, venuePoint(order), offerRadiusMeters(settings));
  const couriers = nearby.filter(({ id }) => connections.isListening(id));
  if (couriers.length === 0) return;

  const inHand = await readOrdersInHandOf(db, couriers);
  const reports = group(await readReports(db, [order]), (report) => report.courierId);
  const offer = toCourierOrder(order);
  const asks = couriers.map((courier) => ({
    order: offer,
    position: positionOf(courier),
    inHand: (inHand.get(courier.id) ?? []).map(outlineOf),
  }));
  const figures = await measureFigures(service, asks, { urgent: true });

  const isNew = cause === 'status' || cause === 'offered' || !before.offered;
  const message = { type: isNew ? 'offered' : 'changed', orderId, version: order.version };
  couriers.forEach(({ id }, index) => {
    const view = reports.has(id) ? toCourierOrder(order, { reports: reports.get(id) }) : offer;
    connections.tell([id], { ...message, order: { ...view, ...figures[index] } });
  });
}

export async function sendOfferNews(service, connections, change) {
  if (withdrawsOffer(change)) await sendWithdrawal(service, connections, change);
  if (showsOffer(change)) await sendOffer(service, connections, change);
}
