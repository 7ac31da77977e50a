import { isDeepStrictEqual } from 'node:util';
import { findSession } from '../accounts/sessions.js';
import { presentCourierIdsNear } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';
import { withOwnFigures } from '../orders/open.js';
import { offerRadiusMeters, viewIfVisible } from '../orders/visibility.js';
import { CLOSE_CODES } from './closeCodes.js';
import { RESYNC } from './connections.js';
import { composeOffer } from './offers.js';

/** A courier may have ridden out of the radius with the offer still on screen. */
const WITHDRAWAL_MARGIN_METERS = 500;
const MESSAGE_FOR_STATUS = { available: 'offered', assigned: 'assigned', cancelled: 'cancelled' };

/**
 * For types of committed event, functions that each prepare messages, and give the function that sends
 * them, if any. The audience is read from the database, so any position or presence that has been
 * acknowledged already counts, whichever process took it.
 */
function createComposers(service, connections) {
  const { db } = service;
  const radius = offerRadiusMeters(service.settings);
  const letter = (to, message) => () => connections.tell(to, message);

  /** For a former assignee, and for those around an offer that has gone or whose venue has moved. */
  async function withdrawal({ orderId, version, status, courierId, venue, before }) {
    const message = { type: 'withdrawn', orderId, version, reason: status === 'accepted' ? 'taken' : status };
    if (before.status === 'assigned' && before.courierId !== courierId) {
      return letter([before.courierId], { ...message, reason: 'reassigned' });
    }
    const stillOffered = status === 'available';
    if (before.status !== 'available' || (stillOffered && isDeepStrictEqual(venue, before.venue))) return;
    const nearby = await presentCourierIdsNear(service, before.venue, radius + WITHDRAWAL_MARGIN_METERS);
    const spared = new Set(stillOffered ? await presentCourierIdsNear(service, venue, radius) : [courierId]);
    const to = nearby.filter((id) => !spared.has(id));
    // The new version of an offer that has moved is still good for a courier who rides there.
    return letter(to, stillOffered ? { ...message, reason: 'moved', version: version - 1 } : message);
  }

  /** The new version, for its courier, for those near an offer, or for the author alone of a report on one. */
  async function update({ orderId, status, cause, reporterId, courierId }) {
    const type = (cause === 'status' && MESSAGE_FOR_STATUS[status]) || 'changed';
    const to = status === 'available' ? reporterId : courierId;
    if (to !== undefined && connections.of(to).length === 0) return;
    const order = await findRow(db, 'orders', orderId);
    if (!to) return order.status === 'available' && composeOffer(service, connections, type, order);
    const courier = order.courierId ? { id: to } : await findRow(db, 'couriers', to);
    let view = await viewIfVisible(service, courier, order);
    // A step or a report moves no stop, and the messages behind it mustn't wait for the map.
    if (view && (cause === 'changed' || type === 'assigned')) view = await withOwnFigures(service, to, view);
    return view && letter([to], { type, orderId, version: view.version, order: view });
  }

  async function resync() {
    for (const connection of connections.all()) {
      const session = await findSession(service, connection.session.tokenHash);
      if (!session) connections.close([connection], CLOSE_CODES.sessionEnded);
    }
    return letter(connections.courierIds(), RESYNC);
  }

  return [
    ['orderChanged', withdrawal],
    ['orderChanged', update],
    ['eventsMissed', resync],
  ];
}

/** Passes committed events on to sockets. Messages are composed side by side, and sent in the events' order. */
export function fanOut(service, connections, log) {
  let sent = Promise.resolve();

  // The event is lost, and only a fresh connection is sure to check its session and refetch.
  function giveUp(err) {
    log.warn({ err }, 'an event could not be passed on');
    connections.close(connections.all(), CLOSE_CODES.tryLater);
  }

  for (const [type, compose] of createComposers(service, connections)) {
    service.committed.on(type, (event) => {
      if (connections.isEmpty()) return;
      sent = Promise.all([compose(event).catch(giveUp), sent]).then(([send]) => send && send());
    });
  }

  service.committed.on('sessionsEnded', ({ courierId, tokenHash }) => {
    const ended = connections
      .of(courierId)
      .filter(({ session }) => !tokenHash || session.tokenHash === tokenHash);
    connections.close(ended, CLOSE_CODES.sessionEnded);
  });
}
