import { findSession } from '../accounts/sessions.js';
import { presentCourierIdsNear } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';
import { withOwnFigures } from '../orders/open.js';
import { viewOrderAsCourier } from '../orders/views.js';
import { offerRadiusMeters, viewIfVisible } from '../orders/visibility.js';
import { CLOSE_CODES, RESYNC } from './connections.js';
import { composeOffer } from './offers.js';

/** A courier may have ridden out of the radius with the offer still on screen. */
const WITHDRAWAL_MARGIN_METERS = 500;
const MESSAGE_FOR_STATUS = { available: 'offered', assigned: 'assigned', cancelled: 'cancelled' };

/**
 * For each type of committed event, a function that prepares its messages, and gives the function that sends
 * them, if any. The audience is read from the database, so any position or presence that has been
 * acknowledged already counts, whichever process took it.
 */
function createComposers(service, connections) {
  const { db } = service;
  const radius = offerRadiusMeters(service.settings);
  const letter = (to, message) => () => connections.tell(to, message);
  const orderLetter = (courierId, type, order) =>
    order && letter([courierId], { type, orderId: order.id, version: order.version, order });

  async function toNearby(type, { orderId }) {
    const order = await findRow(db, 'orders', orderId);
    if (order.status === 'available') return composeOffer(service, connections, type, order);
  }

  /** A report on an offer shows to its author alone. */
  async function toReporter({ orderId, reporterId }) {
    const [courier, order] = [
      await findRow(db, 'couriers', reporterId),
      await findRow(db, 'orders', orderId),
    ];
    return orderLetter(reporterId, 'changed', await viewIfVisible(service, courier, order));
  }

  async function toOwner(type, { orderId, courierId, cause }) {
    if (connections.of(courierId).length === 0) return;
    const order = await findRow(db, 'orders', orderId);
    if (order.courierId !== courierId) return;
    const view = await viewOrderAsCourier(db, order, courierId);
    // A step or a report moves no stop, and the messages behind it mustn't wait for the map.
    const mayBeNewTrip = cause === 'changed' || type === 'assigned';
    return orderLetter(courierId, type, mayBeNewTrip ? await withOwnFigures(service, courierId, view) : view);
  }

  return {
    async orderChanged(event) {
      const type = (event.cause === 'status' && MESSAGE_FOR_STATUS[event.status]) || 'changed';
      if (event.status !== 'available') return toOwner(type, event);
      return event.reporterId ? toReporter(event) : toNearby(type, event);
    },

    async offerWithdrawn({ orderId, version, reason, venue, movedTo, ownerId }) {
      const nearby = await presentCourierIdsNear(service, venue, radius + WITHDRAWAL_MARGIN_METERS);
      const spared = new Set(movedTo ? await presentCourierIdsNear(service, movedTo, radius) : [ownerId]);
      const to = nearby.filter((courierId) => !spared.has(courierId));
      return letter(to, { type: 'withdrawn', orderId, version, reason });
    },

    orderReassigned: async ({ orderId, version, courierId }) =>
      letter([courierId], { type: 'withdrawn', orderId, version, reason: 'reassigned' }),

    async eventsMissed() {
      for (const { socket, session } of connections.all()) {
        if (!(await findSession(service, session.tokenHash))) socket.close(CLOSE_CODES.sessionEnded);
      }
      return letter(connections.courierIds(), RESYNC);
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
      sent = Promise.all([compose(event).catch(giveUp), sent]).then(([send]) => send?.());
    });
  }

  service.committed.on('sessionsEnded', ({ courierId, tokenHash }) => {
    for (const { socket, session } of connections.of(courierId)) {
      if (!tokenHash || session.tokenHash === tokenHash) socket.close(CLOSE_CODES.sessionEnded);
    }
  });
}
