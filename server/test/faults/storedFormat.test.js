import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { STAGES } from '../../../rules/index.js';
import { databaseFile } from '../../db/sqlite.js';
import { send } from '../support/client.js';
import { actAs } from '../support/courier.js';
import { runSql } from '../support/postgresCluster.js';
import { lastingDatabase, lookUp, serverFor, statuses } from '../support/setup.js';
import { createTestClock } from '../support/testServer.js';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

async function execute({ databaseUrl, dataDir }, script) {
  if (databaseUrl) await runSql(databaseUrl, script);
  else new Sqlite(databaseFile(dataDir)).exec(script).close();
}

/** The fixtures were written by the first release, and are never edited. */
async function firstFormat() {
  const settings = await lastingDatabase();
  await execute(settings, fixture(settings.databaseUrl ? 'format-1.postgres.sql' : 'format-1.sqlite.sql'));
  return settings;
}

test("a database in the first release's format opens, and its work can be carried on", async (t) => {
  const { savedAt, token, credentials, deliveredId, activeId, stepId } = JSON.parse(fixture('format-1.json'));
  const clock = createTestClock();
  clock.set(Date.parse(savedAt));
  const server = await serverFor(t, { settings: await firstFormat(), clock });
  const courier = actAs({}, { call: server.callWith(token) });

  assert.ok((await server.signIn(credentials)).token);
  assert.equal((await courier.get('/shifts?month=2027-01')).length, 1);
  const delivered = await lookUp(server, { id: deliveredId });
  assert.deepEqual([statuses(delivered.events), delivered.pickupCheck.packageIntact], [STAGES, true]);
  assert.equal((await send(server.url, 'GET', `/track/${delivered.trackingToken}`)).body.status, 'delivered');

  const [active] = await courier.get('/orders?scope=assigned');
  assert.deepEqual([active.id, active.reports[0].comment, active.items.length], [activeId, 'Edited', 2]);
  assert.equal((await courier.step(active, 'at_venue', { id: stepId })).body.version, active.version);
  await courier.bringTo(active, 'delivered');
  const [day] = await courier.get('/earnings?from=2027-01-04&to=2027-01-04');
  assert.deepEqual([day.deliveries, day.amount, day.presenceMinutes], [2, '13.00', 45]);
});

test('a database from a later version, or in another currency, is refused', async (t) => {
  const settings = await firstFormat();
  await assert.rejects(serverFor(t, { settings: { ...settings, currency: 'USD' } }), /holds orders in EUR/);
  await execute(settings, "insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')");
  await assert.rejects(serverFor(t, { settings }), /written by a newer version/);
});
