import { findSession } from '../accounts/sessions.js';
import { CLOSE_CODES, RESYNC, send } from './connections.js';

/** Closes a socket when its session ends, and has phones refetch what isn't an order. Returns `stop`. */
export function followSessions(service, connections) {
  const { clock, committed, settings } = service;

  function closeEnded({ courierId, tokenHash }) {
    for (const { socket, session } of connections.of(courierId)) {
      if (!tokenHash || session.tokenHash === tokenHash) socket.close(CLOSE_CODES.sessionEnded);
    }
  }

  function closeExpired() {
    const now = clock.now();
    for (const { socket, session } of connections.all()) {
      if (session.expiresAt <= now) socket.close(CLOSE_CODES.sessionEnded);
    }
  }

  /** Any event may have been missed, the end of a session included. */
  async function recheckAll() {
    for (const connection of connections.all()) {
      const { socket, session } = connection;
      try {
        const isLive = await findSession(service, session.tokenHash);
        if (!isLive) socket.close(CLOSE_CODES.sessionEnded);
        else if (connection.ready) send(socket, JSON.stringify(RESYNC));
      } catch {
        socket.close(CLOSE_CODES.tryLater);
      }
    }
  }

  const resync = ({ courierId }) => connections.tell([courierId], RESYNC);
  committed.on('presenceChanged', resync);
  committed.on('dutyMoved', resync);
  committed.on('sessionsEnded', closeEnded);
  committed.on('eventsMissed', recheckAll);
  const timer = setInterval(closeExpired, settings.housekeepingMs);
  return () => clearInterval(timer);
}
