import websocket from '@fastify/websocket';
import { LIMITS } from '../common/index.js';
import { CLOSE_CODES, createConnections } from './connections.js';
import { fanOut } from './fanOut.js';
import { followSessions } from './sessions.js';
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
  const stopPassingOn = fanOut(service, connections);
  const stopFollowing = followSessions(service, connections);
  app.addHook('onClose', async () => {
    stopPassingOn();
    stopFollowing();
  });

  const options = { websocket: true, compress: false, schema: { hide: true } };
  app.get('/ws', options, (socket) => serveSocket(service, connections, socket));
}
