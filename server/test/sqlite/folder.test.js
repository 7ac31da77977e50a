import assert from 'node:assert/strict';
import { chmodSync, copyFileSync, existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { LIMITS } from '../../common/limits.js';
import { databaseFile } from '../../db/dataFolder.js';
import { send } from '../support/client.js';
import { CLI, launch, launchServer, programFor } from '../support/program.js';
import { assertRefused, ids, lookUp, scene, serverFor, temporaryFolder } from '../support/setup.js';
import { DISPATCH_KEY } from '../support/testServer.js';

test('a reopened database still syncs to disk at every commit', async (t) => {
  const settings = { dataDir: temporaryFolder() };
  await (await serverFor(t, { settings })).close();
  const { service } = await serverFor(t, { settings });
  const FULL = 2;
  assert.deepEqual((await sql`pragma synchronous`.execute(service.db)).rows, [{ synchronous: FULL }]);
  assert.deepEqual((await sql`pragma fullfsync`.execute(service.db)).rows, [{ fullfsync: 1 }]);
});

test('only a commit of nothing but positions goes without a sync', async (t) => {
  const { service } = await serverFor(t, { settings: { dataDir: temporaryFolder() } });
  const syncs = async ({ db }) => (await sql`pragma synchronous`.execute(db)).rows[0].synchronous === 2;
  const unsynced = (work) => service.transactFor(null, work, { synced: false });

  assert.equal(await unsynced(syncs), false);
  assert.equal(await service.transact(syncs), true);
  assert.deepEqual(await Promise.all([unsynced(syncs), service.transact(syncs)]), [true, true]);
  await assert.rejects(
    unsynced(({ db }) => sql`select 1 from nowhere`.execute(db)),
    /nowhere/,
  );
  assert.equal(await syncs(service), true);
});

test('a second server on the same folder is refused, and the first carries on', async (t) => {
  const DATA_DIR = temporaryFolder();
  const first = await programFor(t, { DATA_DIR });
  const { code, stderr } = await launch(['serve'], { DATA_DIR, DISPATCH_KEY, PORT: '0' }).ended;

  assert.equal(code, 1);
  assert.match(stderr, /^courier-delivery: Another server is using .*\n$/);
  assert.equal((await first.createOrder()).status, 'available');
});

test('a full disk gives 503 and writes nothing, and service resumes once there is room', async (t) => {
  const server = await serverFor(t, { settings: { dataDir: temporaryFolder() } });
  const items = Array(LIMITS.itemLines).fill({ name: 'Rice', quantity: 1, weightKg: 1 });
  const large = { venueId: (await server.createVenue()).id, items };

  await sql`pragma max_page_count = 1`.execute(server.service.db);
  await assert.rejects(server.createOrder(large), /503.*unavailable/);
  assertRefused(await send(server.url, 'GET', '/health'), 503, 'unavailable');
  await sql`pragma max_page_count = 100000`.execute(server.service.db);
  assert.equal((await send(server.url, 'GET', '/health')).status, 200);
  const order = await server.createOrder(large);
  assert.deepEqual(ids(await server.dispatch('GET', '/dispatch/orders')), [order.id]);
});

test('health fails on a database that answers reads but takes no writes', async (t) => {
  const server = await serverFor(t);
  await sql`pragma query_only = on`.execute(server.service.db);
  assertRefused(await send(server.url, 'GET', '/health'), 503, 'unavailable');
});

test('a log on a full disk stops nothing', { skip: !existsSync('/dev/full') }, async (t) => {
  const logOnFullDisk = ['sh', '-c', 'exec "$@" 2>/dev/full', 'sh', process.execPath, CLI];
  const env = { DATA_DIR: temporaryFolder(), LOG_LEVEL: 'debug' };
  const server = await launchServer(['serve'], env, logOnFullDisk);
  t.after(() => server.stop('SIGKILL'));
  assert.equal((await server.createOrder()).status, 'available');
  assert.equal((await server.stop()).code, 0);
});

test('in a folder that is open to all, only the owner can read the files, new or old', async (t) => {
  const DATA_DIR = temporaryFolder();
  chmodSync(DATA_DIR, 0o755);
  const files = () => readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name));

  for (const start of ['first', 'after a kill']) {
    const server = await programFor(t, { DATA_DIR });
    await server.createOrder();
    await server.stop('SIGKILL');
    assert.ok(files().includes(`${databaseFile(DATA_DIR)}-wal`));
    assert.deepEqual(
      files().filter((file) => statSync(file).mode & 0o077),
      [],
      start,
    );
    files().forEach((file) => chmodSync(file, 0o644));
  }
});

test('a backup taken under writes can be restored', async (t) => {
  const [DATA_DIR, restoredDir] = [temporaryFolder(), temporaryFolder()];
  const file = join(temporaryFolder(), 'new folder', 'backup.sqlite');
  const { server, courier, order } = await scene(t, 'picked_up', { settings: { dataDir: DATA_DIR } });

  const backup = launch(['backup', file], { DATA_DIR });
  while (backup.child.exitCode === null) await server.createVenue();
  assert.equal((await backup.ended).code, 0);
  assert.equal(statSync(file).mode & 0o077, 0);

  copyFileSync(file, databaseFile(restoredDir));
  const restored = await serverFor(t, { settings: { dataDir: restoredDir } });
  assert.deepEqual(await lookUp(restored, order), await lookUp(server, order));
  assert.equal((await restored.callWith(courier.token)('GET', '/me')).status, 200);

  const saved = readFileSync(file);
  assert.match((await launch(['backup', file], { DATA_DIR }).ended).stderr, /already exists/);
  assert.ok(saved.equals(readFileSync(file)));
});
