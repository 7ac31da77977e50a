import { findSession } from '../accounts/sessions.js';
import { findRow } from '../db/rows.js';
import { toCourierOrder, venuePoint, viewOrderAsCourier } from '../orders/views.js';
import { offerRadiusMeters } from '../orders/visibility.js';
import { presentCourierIdsNear } from '../presence/nearby.js';
import { CLOSE_CODES } from './connections.js';

/** A courier may have ridden out of the radius with the offer still on screen. */
const WITHDRAWAL_MARGIN_METERS = 500;
const RESYNC = { type: 'resync' };

const orderMessage = (type, order) => ({ type, orderId: order.id, version: order.version, order });

/**
 * What each committed event means for this process's sockets. The audience is read from the database, so
 * any position or presence that has been acknowledged already counts, whichever process took it.
 */
function createHandlers(service, connections) {
  const { db } = service;
  const radius = offerRadiusMeters(service.settings);

  const tellOwner =
    (type) =>
    async ({ orderId, courierId }) => {
      if (connections.of(courierId).length === 0) return;
      const order = await findRow(db, 'orders', orderId);
      if (order.courierId !== courierId) return;
      connections.tell([courierId], orderMessage(type, await viewOrderAsCourier(db, order, courierId)));
    };

  return {
    async orderOffered({ orderId }) {
      const order = await findRow(db, 'orders', orderId);
      if (order.status !== 'available') return;
      const audience = await presentCourierIdsNear(service, venuePoint(order), radius);
      connections.tell(audience, orderMessage('offered', toCourierOrder(order)));
    },

    async offerWithdrawn({ orderId, version, reason, venue, ownerId }) {
      const nearby = await presentCourierIdsNear(service, venue, radius + WITHDRAWAL_MARGIN_METERS);
      const audience = nearby.filter((courierId) => courierId !== ownerId);
      connections.tell(audience, { type: 'withdrawn', orderId, version, reason });
    },

    orderAssigned: tellOwner('assigned'),
    orderCancelled: tellOwner('cancelled'),
    orderReassigned: ({ orderId, version, courierId }) =>
      connections.tell([courierId], { type: 'withdrawn', orderId, version, reason: 'reassigned' }),
    presenceExpired: ({ courierId }) => connections.tell([courierId], RESYNC),

    sessionsEnded({ courierId, tokenHash }) {
      for (const { socket, session } of connections.of(courierId)) {
        if (!tokenHash || session.tokenHash === tokenHash) socket.close(CLOSE_CODES.sessionEnded);
      }
    },

    async eventsMissed() {
      for (const { socket, session } of connections.all()) {
        if (!(await findSession(service, session.tokenHash))) socket.close(CLOSE_CODES.sessionEnded);
      }
      connections.tell(connections.courierIds(), RESYNC);
    },
  };
}

/** Passes committed events on to sockets one at a time, so that they arrive in the order they happened. */
export function fanOut(service, connections, log) {
  let queue = Promise.resolve();

  // The event is lost, and only a fresh connection is sure to check its session and refetch.
  function giveUp(err) {
    log.warn({ err }, 'an event could not be passed on');
    connections.all().forEach(({ socket }) => socket.close(CLOSE_CODES.tryLater));
  }

  for (const [type, handle] of Object.entries(createHandlers(service, connections))) {
    service.committed.on(type, (event) => {
      if (!connections.isEmpty()) queue = queue.then(() => handle(event)).catch(giveUp);
    });
  }
}
