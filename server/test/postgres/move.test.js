import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { STAGES } from '../../../rules/index.js';
import { MINUTE } from '../../common/index.js';
import { openDatabase } from '../../db/database.js';
import { databaseFile } from '../../db/dataFolder.js';
import { moveToPostgres } from '../../db/moveToPostgres.js';
import { send, succeeding } from '../support/client.js';
import { onDuty, stepBody, through } from '../support/courier.js';
import { dumpDatabase } from '../support/everyRoute.js';
import { runSql } from '../support/postgresCluster.js';
import { environmentFor, launch } from '../support/program.js';
import { receiverFor } from '../support/receiver.js';
import {
  cancel,
  ids,
  lastingDatabase,
  lookUp,
  readLog,
  serverFor,
  statuses,
  temporaryFolder,
  times,
} from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const NOON = Date.parse('2027-03-01T12:00:00Z');

const newPlaces = async () => ({ dataDir: temporaryFolder(), ...(await lastingDatabase()) });
const runInSqlite = ({ dataDir }, script) => new Sqlite(databaseFile(dataDir)).exec(script).close();
const fixture = (format) =>
  readFileSync(new URL(`../fixtures/format-${format}.sqlite.sql`, import.meta.url), 'utf8');

/** Every row, as a server that opened the database would find it. */
async function readRows(settings) {
  const database = await openDatabase({ currency: 'EUR', databaseSilenceMs: MINUTE, ...settings });
  return dumpDatabase({ service: database }).finally(database.close);
}

const readBackOffice = async (server) => ({
  orders: await server.dispatch('GET', '/dispatch/orders?limit=500'),
  log: await readLog(server),
  payroll: await server.dispatch('GET', '/dispatch/earnings?from=2027-03-01&to=2027-03-01'),
});

/** Gives an order in each status, and by stage, the courier and order of each that has been taken. */
async function publishEveryStage(server) {
  const held = {};
  for (const stage of STAGES) {
    const courier = await onDuty(server);
    held[stage] = { courier, order: await server.createOrder({ guestLabel: 'Zoë مريم 🚲' }) };
    await courier.bringTo(held[stage].order, stage);
  }
  await server.createOrder();
  await server.createOrder({ courierId: held.accepted.courier.id });
  await cancel(server, await server.createOrder());
  return held;
}

test('after a move, dispatch reads the same, and phones, guests and the webhook carry on', async (t) => {
  const { dataDir, databaseUrl } = await newPlaces();
  const receiver = await receiverFor(t);
  let now = NOON;
  const clock = { now: () => now };
  const before = await serverFor(t, { clock, settings: { dataDir, ...receiver.settings } });
  const { courier, order } = (await publishEveryStage(before)).picked_up;
  const unanswered = stepBody(order, 'at_guest');
  await succeeding(courier.call('POST', `/orders/${order.id}/status`, unanswered));
  await (await onDuty(before)).bringTo(await before.createOrder(), 'picked_up');
  const heard = await readLog(before);
  await eventually(() => assert.deepEqual(ids(receiver.received), ids(heard)));
  receiver.answer = () => 503;
  await courier.report(order);
  now += 5 * MINUTE;
  const backOffice = await readBackOffice(before);
  await before.close();
  const file = readFileSync(databaseFile(dataDir));

  const { code, stderr } = await launch(['move-to-postgres'], environmentFor({ dataDir, databaseUrl })).ended;

  assert.equal(code, 0, stderr);
  assert.ok(file.equals(readFileSync(databaseFile(dataDir))));
  assert.ok(!readdirSync(dataDir).includes('moving'));
  receiver.answer = () => 204;
  const after = await serverFor(t, { clock, settings: { databaseUrl, ...receiver.settings } });
  assert.equal(new Set(statuses(backOffice.orders)).size, 8);
  assert.ok(backOffice.payroll.some(({ amount }) => amount === '6.50'));
  assert.deepEqual(await readBackOffice(after), backOffice);

  for (const step of [unanswered, stepBody(order, 'delivered')]) {
    await succeeding(through(after, courier).call('POST', `/orders/${order.id}/status`, step));
  }
  assert.deepEqual(statuses((await lookUp(after, order)).events), STAGES);
  assert.equal((await send(after.url, 'GET', `/track/${order.trackingToken}`)).body.status, 'delivered');
  assert.ok((await after.signIn(courier)).token);
  const log = await readLog(after);
  await eventually(() => assert.deepEqual(ids(receiver.received), ids(log)));
});

test('a table of several batches is copied whole', async (t) => {
  const { dataDir, databaseUrl } = await newPlaces();
  const server = await serverFor(t, { settings: { dataDir } });
  await times(401, (index) => server.createVenue({ name: `Venue ${index}` }));
  await server.close();

  const rowCount = await moveToPostgres({ dataDir, databaseUrl });

  const rows = await readRows({ dataDir });
  assert.equal(rowCount, rows.length);
  assert.deepEqual(await readRows({ databaseUrl }), rows);
});

for (const format of [1, 2, 3]) {
  test(`a file in format ${format} arrives as an upgrade would leave it, and is not changed`, async () => {
    const places = await newPlaces();
    const { dataDir, databaseUrl } = places;
    runInSqlite(places, fixture(format));
    const file = readFileSync(databaseFile(dataDir));

    await moveToPostgres(places);

    assert.ok(file.equals(readFileSync(databaseFile(dataDir))));
    assert.deepEqual(await readRows({ databaseUrl }), await readRows({ dataDir }));
  });
}

test('a move that fails leaves not even a table, and can be run again', async () => {
  const places = await newPlaces();
  runInSqlite(places, `${fixture(3)}; update "statusEvents" set lat = 'north'`);

  await assert.rejects(moveToPostgres(places), /in the table statusEvents, invalid input/);

  const tables = await runSql(places.databaseUrl, "select * from pg_tables where schemaname = 'public'");
  assert.deepEqual(tables.rows, []);
  runInSqlite(places, 'update "statusEvents" set lat = null');
  assert.ok((await moveToPostgres(places)) > 0);
});

test("a running server, and a target that isn't empty, are refused", async (t) => {
  const places = await newPlaces();
  const { dataDir, databaseUrl } = places;
  const server = await serverFor(t, { settings: { dataDir } });
  await server.createOrder();
  await assert.rejects(moveToPostgres(places), /A server is using .* Stop it first/);

  await server.close();
  await moveToPostgres(places);
  const rows = await readRows({ databaseUrl });
  await assert.rejects(moveToPostgres(places), /isn't empty/);
  assert.deepEqual(await readRows({ databaseUrl }), rows);
});
