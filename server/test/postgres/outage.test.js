import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CENTRE, send } from '../support/client.js';
import { connect, openSocket } from '../support/listeners.js';
import { startPostgres } from '../support/postgresCluster.js';
import { assertRefused, outcome, scene, times } from '../support/setup.js';

test('a database outage gives 503, and service resumes by itself', async (t) => {
  const postgres = await startPostgres(JSON.parse(process.env.TEST_POSTGRES));
  t.after(postgres.remove);
  const { server, courier, order } = await scene(t, 'accepted', { settings: { databaseUrl: postgres.url } });
  const socket = await connect(server, courier);
  const step = { id: randomUUID() };

  const caughtMidway = times(40, () => courier.call('POST', '/me/position', CENTRE));
  await postgres.stop();
  for (const reply of await caughtMidway) assert.match(outcome(reply), /^(ok|unavailable)$/);
  assertRefused(await courier.step(order, 'at_venue', step), 503, 'unavailable');
  assertRefused(await send(server.url, 'GET', '/health'), 503, 'unavailable');
  assertRefused(await send(server.url, 'POST', '/auth/login', { body: courier }), 503, 'unavailable');
  const newcomer = await openSocket(server);
  newcomer.say({ token: courier.token });
  assert.equal(await newcomer.closed, 1013);

  await postgres.start();
  await socket.next('resync');
  assert.equal((await courier.step(order, 'at_venue', step)).body.status, 'at_venue');
});
