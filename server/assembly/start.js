import { createPasswords } from '../accounts/passwords.js';
import { SetupError, systemClock } from '../common/index.js';
import { addRoutes, createApp } from './app.js';
import { openService } from './service.js';

const LISTEN_PROBLEMS = {
  EADDRINUSE: 'the port is taken. Set PORT to a free one',
  EACCES: 'this user may not use that port. Set PORT to another',
  EADDRNOTAVAIL: "HOST isn't an address of this machine",
};

async function listen(app, { host, port }) {
  await app.ready();
  try {
    // A whole fleet reconnects at once after a restart.
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    throw new SetupError(`Can't listen on ${host}:${port}: ${LISTEN_PROBLEMS[error.code] ?? error.message}.`);
  }
  const shownHost = { '0.0.0.0': '127.0.0.1', '::': '::1' }[host] ?? host;
  return `http://${shownHost.includes(':') ? `[${shownHost}]` : shownHost}:${app.server.address().port}`;
}

/**
 * Starts the server. `map` is a street map to use in place of MAP_FILE. `prepare({app, service})` runs before the
 * first request can arrive.
 */
export async function startServer({ settings, map, demo, prepare, logStream, ...standIns }) {
  const { clock = systemClock, passwords = createPasswords() } = standIns;
  const app = createApp({ settings, clock, logStream });
  const service = await openService({ settings, clock, passwords, map, demo, log: app.log });

  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), settings.drainMs);
    await app.close();
    clearTimeout(cutOff);
    await service.close();
  }

  try {
    addRoutes(app, service);
    await prepare?.({ app, service });
    return { url: await listen(app, settings), app, service, close };
  } catch (error) {
    await close();
    throw error;
  }
}
