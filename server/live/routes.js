import websocket from '@fastify/websocket';
import { LIMITS, notFound } from '../common/index.js';
import { CLOSE_CODES, createConnections } from './connections.js';
import { fanOut } from './fanOut.js';
import { followSessions } from './sessions.js';
import { serveSocket } from './socketSession.js';

const SOCKET_PATH = '/ws';

/** Called on the root, since upgrades to any other route must be turned away. */
export function acceptSockets(app) {
  app.register(websocket, {
    options: { maxPayload: LIMITS.socketMessageBytes, closeTimeout: 2000 },
    // A broken frame or a lost peer is the client's trouble, and not worth a log line.
    errorHandler: (error, socket) => socket.terminate(),
    async preClose() {
      this.websocketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.goingAway));
      this.websocketServer.close();
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    const isMisdirected = request.ws && request.routeOptions.url !== SOCKET_PATH;
    done(isMisdirected ? notFound('address') : undefined);
  });
}

export async function socketRoutes(app, { service }) {
  const connections = createConnections();
  const stopPassingOn = fanOut(service, connections);
  const stopFollowing = followSessions(service, connections);
  app.addHook('onClose', async () => {
    stopPassingOn();
    stopFollowing();
  });

  const options = { websocket: true, compress: false };
  app.get(SOCKET_PATH, options, (socket) => serveSocket(service, connections, socket));
}
