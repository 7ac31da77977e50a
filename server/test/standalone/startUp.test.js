import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../../assembly/settings.js';
import { databaseFile } from '../../db/dataFolder.js';
import { launch } from '../support/program.js';
import { serverFor, temporaryFolder } from '../support/setup.js';
import { writeMapFile } from '../support/smallMap.js';
import { DISPATCH_KEY } from '../support/testServer.js';
import { freePort } from '../support/waiting.js';

test('the defaults are safe, and settings may be typed loosely', () => {
  const { host, dispatchKey, trustProxy } = readSettings({ HOST: '', DISPATCH_KEY: ' ' });
  assert.deepEqual([host, dispatchKey, trustProxy], ['127.0.0.1', undefined, false]);

  const loose = readSettings({
    CURRENCY: ' jpy',
    TIME_ZONE: 'europe/helsinki',
    TRUST_PROXY: '10.0.0.0/8, ::1',
  });
  assert.deepEqual(
    [loose.currency, loose.timeZone, loose.trustProxy],
    ['JPY', 'Europe/Helsinki', ['10.0.0.0/8', '::1']],
  );
});

test('a bad setting is named', () => {
  const bad = {
    PORT: ['http', '70000', '80.5'],
    TIME_ZONE: ['Mars/Olympus'],
    CURRENCY: ['euro', 'ABC'],
    OFFER_RADIUS_KM: ['0', '-1', 'five'],
    DATABASE_URL: ['mysql://localhost/db', 'localhost'],
    DISPATCH_KEY: ['a key that is long but has spaces', 'a', 'x'.repeat(23)],
    MAX_TRIP_KM: ['0'],
    DISPATCH_PHONE: ['ask Maria'],
    WEBHOOK_URL: ['ftp://127.0.0.1/hook'],
    WEBHOOK_SECRET: ['secret', `whsec_${Buffer.alloc(23).toString('base64')}`],
    TRUST_PROXY: ['true', '10.0.0.0/99'],
    LOG_LEVEL: ['loud'],
  };
  for (const [name, values] of Object.entries(bad)) {
    values.forEach((value) =>
      assert.throws(() => readSettings({ [name]: value }), { message: new RegExp(`^${name} must`) }),
    );
  }
});

test('whatever stops the program from starting is told in one line', async (t) => {
  const takenPort = new URL((await serverFor(t)).url).port;
  const damaged = temporaryFolder();
  writeFileSync(databaseFile(damaged), 'This is not a database. '.repeat(100));
  const closedDatabase = `postgres://user:hunter2@127.0.0.1:${await freePort()}/db`;
  const cases = [
    ['serve', { DISPATCH_KEY: '' }, /Set DISPATCH_KEY/],
    ['serve', { DISPATCH_KEY: 'a' }, /DISPATCH_KEY must have at least 24 characters/],
    ['serve', { TIME_ZONE: undefined }, /Set TIME_ZONE/],
    ['serve', { TIME_ZONE: 'Nowhere' }, /TIME_ZONE must be/],
    ['serve', { PORT: takenPort }, /the port is taken/],
    ['demo', { PORT: takenPort }, /the port is taken/],
    ['serve', { MAP_FILE: join(damaged, 'missing.osm.pbf') }, /Can't read the map .*no such file/],
    ['demo', { MAP_FILE: writeMapFile('<osm></osm>') }, /isn't a whole OpenStreetMap/],
    ['serve', { DATA_DIR: damaged }, /Can't open the database .*not a database/],
    ['demo', { DATA_DIR: databaseFile(damaged), DISPATCH_KEY: '' }, /Can't keep the demo's data/],
    ['serve', { DATABASE_URL: closedDatabase }, /Can't open the database at DATABASE_URL/],
    ['backup', {}, /There is no database/],
    ['compact', { DATA_DIR: damaged }, /Can't compact .*not a database/],
    ['compact', { DATABASE_URL: closedDatabase }, /Compact PostgreSQL with VACUUM FULL/],
    ['move-to-postgres', {}, /Set DATABASE_URL/],
    ['move-to-postgres', { DATA_DIR: damaged, DATABASE_URL: closedDatabase }, /Can't move .*ECONNREFUSED/],
  ];
  for (const [command, env, message] of cases) {
    const { code, stderr } = await launch([command], {
      PORT: '0',
      DISPATCH_KEY,
      DATA_DIR: temporaryFolder(),
      ...env,
    }).ended;
    assert.equal(code, 1);
    assert.match(stderr, /^courier-delivery: .*\n$/);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /hunter2/);
  }
});
