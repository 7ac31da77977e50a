import { createPasswords } from '../../accounts/passwords.js';
import { readSettings } from '../../assembly/settings.js';
import { startServer } from '../../assembly/start.js';
import { IN_MEMORY } from '../../db/sqlite.js';
import { makeTown } from '../../demo/town.js';
import { CENTRE, createClient } from './client.js';

export { CENTRE };

export const DISPATCH_KEY = 'dispatch-key-for-tests-only';
const CHEAPEST_HASHING = { memoryCost: 8, timeCost: 1 };

/** Runs with real time, plus an offset that a test can move. */
export function createTestClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance(ms) {
      offset += Math.round(ms);
    },
    set(ms) {
      offset = Math.round(ms) - Date.now();
    },
  };
}

/**
 * The real server on an in-memory database and a free loopback port, with a client for it.
 *
 * `settings` overrides settings by their camel-case names, and `streets: true` gives it the demo's town as
 * its map. Other options go to startServer.
 */
export async function startTestServer({ settings, streets, clock = createTestClock(), ...options } = {}) {
  const server = await startServer({
    settings: {
      ...readSettings({ PORT: '0', DATA_DIR: IN_MEMORY, LOG_LEVEL: 'silent', DISPATCH_KEY }),
      ...settings,
    },
    map: streets ? makeTown().map : undefined,
    passwords: createPasswords(CHEAPEST_HASHING),
    clock,
    ...options,
  });
  const { dispatchKey } = server.service.settings;

  let closing;
  function close() {
    // A browser's unused spare connection would otherwise hold the test up until the drain times out.
    closing ??= server.close();
    server.app.server.closeAllConnections();
    return closing;
  }
  return { ...server, ...createClient(server.url, dispatchKey), dispatchKey, clock, close };
}
