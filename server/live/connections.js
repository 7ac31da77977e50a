import { LIMITS } from '../common/index.js';

export const CLOSE_CODES = { goingAway: 1001, tryLater: 1013, sessionEnded: 4401, noToken: 4408 };

export const RESYNC = { type: 'resync' };

/** A reader that falls far behind is dropped. It reconnects and refetches, and the server's memory is safe. */
export function send(socket, text) {
  if (socket.bufferedAmount > LIMITS.unreadBytes) socket.terminate();
  else socket.send(text);
}

export const SOCKETS_PER_SESSION = 8;
export const SOCKETS_PER_COURIER = 32;

/** The oldest give way, since they are likely the dead links of the phone that is reconnecting. */
function keepNewest(connections, count) {
  const open = connections.filter(({ socket }) => socket.readyState === socket.OPEN);
  open.slice(0, -count).forEach(({ socket }) => socket.close(CLOSE_CODES.tryLater));
}

/** This process's signed-in sockets, as `{socket, session, ready}`, by courier. */
export function createConnections() {
  const byCourier = new Map();
  const everyone = new Set();
  const of = (courierId) => byCourier.get(courierId) ?? [];

  return {
    of,
    isListening: (courierId) => byCourier.has(courierId),
    all: () => everyone,
    courierIds: () => [...byCourier.keys()],
    isEmpty: () => byCourier.size === 0,

    add(connection) {
      const { courierId, tokenHash } = connection.session;
      everyone.add(connection);
      byCourier.set(courierId, [...of(courierId), connection]);
      const ofSession = of(courierId).filter(({ session }) => session.tokenHash === tokenHash);
      keepNewest(ofSession, SOCKETS_PER_SESSION);
      keepNewest(of(courierId), SOCKETS_PER_COURIER);
      connection.socket.once('close', () => {
        everyone.delete(connection);
        const others = of(courierId).filter((other) => other !== connection);
        if (others.length > 0) byCourier.set(courierId, others);
        else byCourier.delete(courierId);
      });
    },

    tell(courierIds, message) {
      const text = JSON.stringify(message);
      for (const courierId of courierIds) {
        for (const { socket, ready } of of(courierId)) {
          if (ready) send(socket, text);
        }
      }
    },
  };
}
