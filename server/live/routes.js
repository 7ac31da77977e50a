import websocket from '@fastify/websocket';
import { LIMITS } from '../common/index.js';
import { CLOSE_CODES, createConnections, RESYNC } from './connections.js';
import { fanOut } from './fanOut.js';
import { serveSocket } from './socketSession.js';

/** Registered on the root, since the plugin's hooks must also turn away upgrades to other routes. */
export const acceptSockets = (app) =>
  app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes, closeTimeout: 2000 },
    // A broken frame or a lost peer is the client's trouble, and not worth a log line.
    errorHandler: (error, socket) => socket.terminate(),
    async preClose() {
      this.websocketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.goingAway));
      this.websocketServer.close();
    },
  });

export async function socketRoutes(app, { service }) {
  const connections = createConnections();
  fanOut(service, connections, app.log);
  service.committed.on('presenceChanged', ({ courierId }) => connections.tell([courierId], RESYNC));

  const expiry = setInterval(() => {
    const now = service.clock.now();
    for (const { socket, session } of connections.all()) {
      if (session.expiresAt <= now) socket.close(CLOSE_CODES.sessionEnded);
    }
  }, service.settings.housekeepingMs);
  app.addHook('onClose', async () => clearInterval(expiry));

  app.get('/ws', { websocket: true, compress: false }, (socket) => serveSocket(service, connections, socket));
}
