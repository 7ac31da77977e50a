import { findSession } from '../accounts/sessions.js';
import { hashToken } from '../common/index.js';
import { CLOSE_CODES } from './closeCodes.js';
import { createSockets } from './sockets.js';

export const RESYNC = { type: 'resync' };
export const SOCKETS_PER_SESSION = 8;
export const SOCKETS_PER_COURIER = 32;

/**
 * This server's signed-in sockets, as `{id, session, ready}`. A socket's `{token}` is answered with `ready`, and
 * from then on each `ping` with `pong`.
 */
export function createConnections(service, log) {
  const [byId, byCourier] = [new Map(), new Map()];
  const of = (courierId) => byCourier.get(courierId) ?? [];
  const tellTime = (ids, type) => sockets.tell(ids, { type, serverTime: service.clock.now() });

  function forget(id) {
    const courierId = byId.get(id)?.session?.courierId;
    const others = of(courierId).filter((other) => other.id !== id);
    byId.delete(id);
    if (others.length > 0) byCourier.set(courierId, others);
    else byCourier.delete(courierId);
  }

  function close(connections, code) {
    const ids = connections.map(({ id }) => id);
    ids.forEach(forget);
    if (ids.length > 0) sockets.close(ids, code);
  }

  function add(connection) {
    const { courierId, tokenHash } = connection.session;
    byCourier.set(courierId, [...of(courierId), connection]);
    // The oldest give way, since they are likely the dead links of the phone that is reconnecting.
    const ofSession = of(courierId).filter(({ session }) => session.tokenHash === tokenHash);
    close(ofSession.slice(0, -SOCKETS_PER_SESSION), CLOSE_CODES.tryLater);
    close(of(courierId).slice(0, -SOCKETS_PER_COURIER), CLOSE_CODES.tryLater);
  }

  async function admit(connection, tokenHash) {
    byId.set(connection.id, connection);
    connection.session = await findSession(service, tokenHash);
    if (!byId.has(connection.id)) return;
    if (connection.session) add(connection);
    // A sign-out between the first look and joining the list would otherwise go unheard.
    connection.ready = connection.session && (await findSession(service, tokenHash));
    if (connection.ready) tellTime([connection.id], 'ready');
    else close([connection], CLOSE_CODES.sessionEnded);
  }

  const sockets = createSockets(service.settings, {
    onNews({ greeted, pinged, closed }) {
      for (const { token, ...connection } of greeted) {
        admit(connection, hashToken(token)).catch(() => close([connection], CLOSE_CODES.tryLater));
      }
      tellTime(pinged, 'pong');
      closed.forEach(forget);
    },
    onLost(err) {
      log.error({ err }, 'the process that holds the sockets stopped');
      [byId, byCourier].forEach((connections) => connections.clear());
    },
  });

  return {
    of,
    close,
    open: sockets.open,
    stop: sockets.stop,
    all: () => [...byCourier.values()].flat(),
    courierIds: () => [...byCourier.keys()],
    isEmpty: () => byCourier.size === 0,

    /** `additions`, if given, has fields to add to the message's `order` for each courier. */
    tell(courierIds, message, additions) {
      const [ids, own] = [[], []];
      courierIds.forEach((courierId, at) => {
        for (const { id, ready } of of(courierId)) if (ready) own[ids.push(id) - 1] = additions?.[at];
      });
      sockets.tell(ids, message, additions && own);
    },
  };
}
