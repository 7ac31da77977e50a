import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR } from '../../common/index.js';
import { onDuty } from './courier.js';
import { createDatabase } from './postgresCluster.js';
import { startTestServer } from './testServer.js';

/** run.js sets this for its second pass. */
const CLUSTER_URL = process.env.TEST_DATABASE_URL;

const folders = [];
process.once('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

export function temporaryFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'courier-test-')));
  return folders.at(-1);
}

/** The settings for a new database that outlives a server, of the kind that this pass is for. */
export const lastingDatabase = async () =>
  CLUSTER_URL ? { databaseUrl: await createDatabase(CLUSTER_URL) } : { dataDir: temporaryFolder() };

const migratedDatabase = async () => ({
  databaseUrl: await createDatabase(CLUSTER_URL, process.env.TEST_TEMPLATE),
});

/** Notes every reply that differs from what the OpenAPI description promises. */
function checkReplies(app, mismatches) {
  app.addHook('preSerialization', async (request, reply, body) => {
    const schemas = request.routeOptions.schema?.response;
    const error = (schemas?.[reply.statusCode] ?? schemas?.default)?.safeParse(body).error;
    if (error) mismatches.push(`${request.routeOptions.url}: ${error.message}`);
    return body;
  });
}

/** A server for test `t`, on this pass's database, closed when the test ends. `routes` lists all that it has. */
export async function serverFor(t, { settings, ...options } = {}) {
  const mismatches = [];
  const routes = [];
  const ownDatabase = settings?.databaseUrl || settings?.dataDir;
  const server = await startTestServer({
    ...options,
    settings: {
      housekeepingMs: 50,
      // Otherwise a test that moves the clock would race with an `untaken` event.
      offerCheckMs: HOUR,
      ...(CLUSTER_URL && !ownDatabase && (await migratedDatabase())),
      ...settings,
    },
    prepare({ app }) {
      checkReplies(app, mismatches);
      app.addHook('onRoute', (route) => routes.push(route));
    },
  });
  t.after(async () => {
    await server.close();
    assert.deepEqual(mismatches, []);
  });
  return { ...server, routes };
}

/** A server, a courier on duty, and an order that they have brought to `stage`, if one is given. */
export async function scene(t, stage, options) {
  const server = await serverFor(t, options);
  const courier = await onDuty(server);
  const order = await server.createOrder();
  if (stage) await courier.bringTo(order, stage);
  return { server, courier, order };
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
export const ids = (records) => records.map(({ id }) => id);
export const statuses = (records) => records.map(({ status }) => status);
export const iso = (ms) => new Date(ms).toISOString();

export const lookUp = (server, order) => server.dispatch('GET', `/dispatch/orders/${order.id}`);
export const cancel = (server, order) => server.dispatch('POST', `/dispatch/orders/${order.id}/cancel`);
export const assign = (server, order, courier) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/assign`, { courierId: courier.id });

export const correct = (server, order, fields) =>
  server.dispatch('PATCH', `/dispatch/orders/${order.id}`, fields);
export const reissue = (server, order, overrides) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/reissue`, overrides);
export const settle = (server, order, amount) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/settle`, { amount });
export const confirmFor = (server, order, status, at) =>
  server.dispatch('POST', `/dispatch/orders/${order.id}/status`, { status, at });

/** The log's events after the one whose id is `after`, to the end. */
export async function readLog(server, after = '') {
  const page = await server.dispatch('GET', `/dispatch/events?limit=500&after=${after}`);
  return page.length < 500 ? page : [...page, ...(await readLog(server, page.at(-1).id))];
}

/** A reply in a word: `ok`, or its refusal's code. */
export const outcome = ({ status, body }) => (status === 200 ? 'ok' : body.code);

export function assertRefused(reply, status, code) {
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
}

export function assertInvalid(reply, field) {
  assertRefused(reply, 400, 'invalid');
  assert.ok(reply.body.message.startsWith(`${field}: `), reply.body.message);
}
