import { findSession } from '../accounts/sessions.js';
import { presentCourierIdsNear } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';
import { toCourierOrder, venuePoint, viewOrderAsCourier } from '../orders/views.js';
import { offerRadiusMeters } from '../orders/visibility.js';
import { CLOSE_CODES } from './connections.js';

/** A courier may have ridden out of the radius with the offer still on screen. */
const WITHDRAWAL_MARGIN_METERS = 500;
const RESYNC = { type: 'resync' };

const orderMessage = (type, order) => ({ type, orderId: order.id, version: order.version, order });

/**
 * For each type of committed event, a function that gives `{to, message}`, or nothing if there is nobody to
 * tell. The audience is read from the database, so any position or presence that has been acknowledged
 * already counts, whichever process took it.
 */
function createComposers(service, connections) {
  const { db } = service;
  const radius = offerRadiusMeters(service.settings);

  async function toOwner(type, { orderId, courierId }) {
    if (connections.of(courierId).length === 0) return;
    const order = await findRow(db, 'orders', orderId);
    if (order.courierId !== courierId) return;
    return { to: [courierId], message: orderMessage(type, await viewOrderAsCourier(db, order, courierId)) };
  }

  return {
    async orderOffered({ orderId }) {
      const order = await findRow(db, 'orders', orderId);
      if (order.status !== 'available') return;
      return {
        to: await presentCourierIdsNear(service, venuePoint(order), radius),
        message: orderMessage('offered', toCourierOrder(order)),
      };
    },

    async offerWithdrawn({ orderId, version, reason, venue, ownerId }) {
      const nearby = await presentCourierIdsNear(service, venue, radius + WITHDRAWAL_MARGIN_METERS);
      return {
        to: nearby.filter((courierId) => courierId !== ownerId),
        message: { type: 'withdrawn', orderId, version, reason },
      };
    },

    orderAssigned: (event) => toOwner('assigned', event),
    orderCancelled: (event) => toOwner('cancelled', event),
    orderReassigned: async ({ orderId, version, courierId }) => ({
      to: [courierId],
      message: { type: 'withdrawn', orderId, version, reason: 'reassigned' },
    }),
    presenceExpired: async ({ courierId }) => ({ to: [courierId], message: RESYNC }),

    async eventsMissed() {
      for (const { socket, session } of connections.all()) {
        if (!(await findSession(service, session.tokenHash))) socket.close(CLOSE_CODES.sessionEnded);
      }
      return { to: connections.courierIds(), message: RESYNC };
    },
  };
}

/** Passes committed events on to sockets. Messages are composed side by side, and sent in the events' order. */
export function fanOut(service, connections, log) {
  let sent = Promise.resolve();

  // The event is lost, and only a fresh connection is sure to check its session and refetch.
  function giveUp(err) {
    log.warn({ err }, 'an event could not be passed on');
    connections.all().forEach(({ socket }) => socket.close(CLOSE_CODES.tryLater));
  }

  for (const [type, compose] of Object.entries(createComposers(service, connections))) {
    service.committed.on(type, (event) => {
      if (connections.isEmpty()) return;
      sent = Promise.all([compose(event).catch(giveUp), sent]).then(([letter]) => {
        if (letter) connections.tell(letter.to, letter.message);
      });
    });
  }

  service.committed.on('sessionsEnded', ({ courierId, tokenHash }) => {
    for (const { socket, session } of connections.of(courierId)) {
      if (!tokenHash || session.tokenHash === tokenHash) socket.close(CLOSE_CODES.sessionEnded);
    }
  });
}
