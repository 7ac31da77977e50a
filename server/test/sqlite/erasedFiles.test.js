import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { compact } from '../../db/compact.js';
import { databaseFile } from '../../db/dataFolder.js';
import { onDuty } from '../support/courier.js';
import { launch } from '../support/program.js';
import { cancel, correct, lookUp, serverFor, temporaryFolder, times } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const OTHER_WRITER = join(import.meta.dirname, 'otherWriter.js');

const erase = (server, order) => server.dispatch('DELETE', `/dispatch/orders/${order.id}/guest`);

/** Call it only once the server has stopped: closing a file drops this process's locks on it. */
const filesWith = (dataDir, text) =>
  readdirSync(dataDir).filter((file) => readFileSync(join(dataDir, file)).includes(text));

function openReader(t, dataDir) {
  const reader = new Sqlite(databaseFile(dataDir), { readonly: true });
  t.after(() => reader.close());
  return reader.exec('begin; select * from orders');
}

/** A row that moves can leave a copy of itself behind. That is rare, so this makes sure of one. */
function leaveStrayCopy(dataDir, text) {
  const connection = new Sqlite(databaseFile(dataDir));
  connection.pragma('secure_delete = OFF');
  connection.exec(`create table strays as select '${text}'; drop table strays`).close();
}

async function serverWithGuests(t, count) {
  const dataDir = temporaryFolder();
  const server = await serverFor(t, { settings: { dataDir } });
  const courier = await onDuty(server);
  const { id: venueId } = await server.createVenue();
  // Rows of many lengths, which grow, make pages split and overflow.
  const orders = await times(count, async (index) => {
    const order = await server.createOrder({ venueId, guestLabel: `Forgotten ${index}` });
    await correct(server, order, { guestNote: 'Forgotten '.repeat(index % 100) });
    await courier.report(order, { comment: 'Forgotten '.repeat(index % 50) });
    return cancel(server, order);
  });
  return { dataDir, server, orders };
}

test('400 erasures beside another writer leave a sound file, and compact leaves no erased name', async (t) => {
  const { dataDir, server, orders } = await serverWithGuests(t, 400);
  const kept = await server.createOrder({ guestLabel: 'Remembered' });
  const writer = launch([databaseFile(dataDir)], {}, [process.execPath, OTHER_WRITER]);
  t.after(() => writer.child.kill('SIGKILL'));
  await once(writer.child.stdout, 'data');

  for (const order of orders) await erase(server, order);
  writer.child.kill();
  const { code, stdout, stderr } = await writer.ended;

  assert.equal(code, 0, stderr);
  const rounds = Number(stdout.split('\n')[1]);
  assert.ok(rounds > 0);
  const { db } = server.service;
  assert.equal((await db.selectFrom('others').selectAll().execute()).length, rounds);
  assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: 'ok' }]);

  await server.close();
  leaveStrayCopy(dataDir, 'Forgotten');
  assert.deepEqual(filesWith(dataDir, 'Forgotten'), ['courier.sqlite']);
  assert.equal((await launch(['compact'], { DATA_DIR: dataDir }).ended).code, 0);
  assert.deepEqual(filesWith(dataDir, 'Forgotten'), []);
  assert.deepEqual(filesWith(dataDir, 'Remembered'), ['courier.sqlite']);
  const restarted = await serverFor(t, { settings: { dataDir } });
  assert.equal((await lookUp(restarted, kept)).guestLabel, 'Remembered');
});

test('erasing empties the WAL at once, or after a reader that is in the way has gone', async (t) => {
  const { dataDir, server, orders } = await serverWithGuests(t, 2);
  const walBytes = () => statSync(`${databaseFile(dataDir)}-wal`).size;
  await erase(server, orders[0]);
  assert.equal(walBytes(), 0);

  const reader = openReader(t, dataDir);
  assert.equal((await erase(server, orders[1])).guestLabel, null);
  assert.ok(walBytes() > 0);

  reader.close();
  await eventually(() => assert.equal(walBytes(), 0));
});

test('compact refuses while a server or a reader has the database', async (t) => {
  const { dataDir, server } = await serverWithGuests(t, 1);
  await assert.rejects(compact({ dataDir }), /A server is using .* Stop it first/);

  await server.close();
  const reader = openReader(t, dataDir);
  await assert.rejects(compact({ dataDir }), /another program is reading it/);

  reader.close();
  await compact({ dataDir });
});
