import { createPasswords } from '../accounts/passwords.js';
import { SetupError, systemClock } from '../common/index.js';
import { openDatabase } from '../db/database.js';
import { openLearned } from '../learning/learned.js';
import { openStreets } from '../routing/streets.js';
import { createService } from './service.js';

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
  const database = await openDatabase(settings);
  const service = createService({ database, clock, settings, passwords, demo });
  // Loading the routes' code takes about as long as a kept map does, so the two go side by side.
  const opening = openStreets(settings, map, (err) => app.log.error({ err }, 'rides could not be measured'));
  const [{ buildApp }] = await Promise.all([import('./app.js'), opening.catch(() => {})]);
  const app = buildApp(service, logStream);

  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), settings.drainMs);
    await app.close();
    clearTimeout(cutOff);
    await service.learned?.close();
    await Promise.all([service.streets?.close(), database.close()]);
  }

  try {
    service.streets = await opening;
    if (service.streets.warning) app.log.warn(service.streets.warning);
    service.learned = await openLearned(service, app.log);
    await prepare?.({ app, service });
    return { url: await listen(app, settings), app, service, close };
  } catch (error) {
    await close();
    throw error;
  }
}
