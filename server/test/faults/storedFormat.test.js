import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { STAGES } from '../../../rules/index.js';
import { databaseFile } from '../../db/sqlite.js';
import { send } from '../support/client.js';
import { actAs } from '../support/courier.js';
import { runSql } from '../support/postgresCluster.js';
import { receiverFor } from '../support/receiver.js';
import { correct, lastingDatabase, lookUp, readLog, reissue, serverFor, statuses } from '../support/setup.js';
import { createTestClock } from '../support/testServer.js';
import { eventually } from '../support/waiting.js';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

const kindOf = ({ databaseUrl }) => (databaseUrl ? 'postgres' : 'sqlite');

async function execute({ databaseUrl, dataDir }, script) {
  if (databaseUrl) await runSql(databaseUrl, script);
  else new Sqlite(databaseFile(dataDir)).exec(script).close();
}

/** Each format's fixtures were written by its own release, and are never edited. */
async function databaseIn(format) {
  const settings = await lastingDatabase();
  await execute(settings, fixture(`format-${format}.${kindOf(settings)}.sql`));
  return settings;
}

async function reopen(t, settings, { savedAt, token }) {
  const clock = createTestClock();
  clock.set(Date.parse(savedAt));
  const server = await serverFor(t, { settings, clock });
  return { server, courier: actAs({}, { call: server.callWith(token) }) };
}

const FIRST = JSON.parse(fixture('format-1.json'));

test("a database in the first release's format opens, and its work can be carried on", async (t) => {
  const { credentials, deliveredId, activeId, stepId } = FIRST;
  const { server, courier } = await reopen(t, await databaseIn(1), FIRST);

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

test("the first release's orders and reports can be repeated, changed, corrected and reissued", async (t) => {
  const { server, courier } = await reopen(t, await databaseIn(1), FIRST);
  const delivered = await lookUp(server, { id: FIRST.deliveredId });
  assert.deepEqual(
    await server.dispatch('POST', '/dispatch/orders', { ...delivered, courierId: null }),
    delivered,
  );

  const active = await correct(server, { id: FIRST.activeId }, { guestNote: 'Side door' });
  const edited = await courier.call('PATCH', `/reports/${active.reports[0].id}`, {
    comment: 'Again',
    at: FIRST.savedAt,
  });
  assert.deepEqual([edited.body.comment, edited.body.createdAt], ['Again', active.reports[0].createdAt]);
  assert.equal((await courier.bringTo(await reissue(server, active), 'accepted')).guestNote, 'Side door');
  assert.deepEqual(statuses(await readLog(server)), [
    'at_venue',
    'at_venue',
    'cancelled',
    'available',
    'accepted',
  ]);
});

/** What `actual` has under the keys of `saved`, since later releases may add fields. */
const asIn = (saved, actual) =>
  saved && typeof saved === 'object'
    ? Object.assign(
        saved.constructor(),
        ...Object.keys(saved).map((key) => ({ [key]: asIn(saved[key], actual?.[key]) })),
      )
    : actual;

test('a database in format 2 opens whole, and its webhook carries on', async (t) => {
  const [settings, receiver] = [await databaseIn(2), await receiverFor(t)];
  const saved = JSON.parse(fixture('format-2.json'))[kindOf(settings)];
  const { server, courier } = await reopen(t, { ...settings, ...receiver.settings }, saved);

  assert.deepEqual(asIn(saved.orders, await server.dispatch('GET', '/dispatch/orders')), saved.orders);
  assert.deepEqual(asIn(saved.events, await readLog(server)), saved.events);
  const active = await server.createOrder(saved.published);
  assert.equal(active.id, saved.activeId);
  await courier.bringTo(active, 'delivered');
  const [day] = await courier.get('/earnings?from=2027-01-04&to=2027-01-04');
  assert.deepEqual([day.deliveries, day.amount], [2, '16.00']);
  const log = await readLog(server);
  await eventually(() => assert.deepEqual(receiver.received, log));
});

test('a database from a later version, or in another currency, is refused', async (t) => {
  const settings = await databaseIn(1);
  await assert.rejects(serverFor(t, { settings: { ...settings, currency: 'USD' } }), /holds orders in EUR/);
  await execute(settings, "insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')");
  await assert.rejects(serverFor(t, { settings }), /written by a newer version/);
});
