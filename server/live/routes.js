import { CLOSE_CODES } from './closeCodes.js';
import { createConnections, RESYNC } from './connections.js';
import { fanOut } from './fanOut.js';

const SOCKET_ADDRESS = /^\/ws\/?(\?|$)/;

export async function socketRoutes(app, { service }) {
  const connections = createConnections(service, app.log);
  fanOut(service, connections, app.log);
  service.committed.on('presenceChanged', ({ courierId }) => connections.tell([courierId], RESYNC));

  const expiry = setInterval(() => {
    const now = service.clock.now();
    const expired = connections.all().filter(({ session }) => session.expiresAt <= now);
    connections.close(expired, CLOSE_CODES.sessionEnded);
  }, service.settings.housekeepingMs);

  function upgrade(request, link) {
    link.on('error', () => {});
    if (SOCKET_ADDRESS.test(request.url)) connections.open(request, link).catch(() => link.destroy());
    else link.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => link.destroy());
  }
  app.server.on('upgrade', upgrade);
  app.addHook('preClose', async () => {
    app.server.off('upgrade', upgrade);
    clearInterval(expiry);
    connections.stop();
  });
}
