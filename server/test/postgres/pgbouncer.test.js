import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { chownSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onDuty } from '../support/courier.js';
import { connect, watch } from '../support/listeners.js';
import { OWNER, runSql } from '../support/postgresCluster.js';
import { lastingDatabase, serverFor, temporaryFolder, times } from '../support/setup.js';
import { eventually, freePort } from '../support/waiting.js';

const { pgbouncer, libraryPath } = JSON.parse(process.env.TEST_POSTGRES);
const skip = !pgbouncer && "PgBouncer isn't installed";

/** Puts PgBouncer, with its default settings, in front of a database. Gives the address to use instead. */
async function startPgBouncer(t, databaseUrl) {
  const direct = new URL(databaseUrl);
  const pooled = new URL(databaseUrl);
  pooled.port = await freePort();
  const settings = [
    '[databases]',
    `* = host=127.0.0.1 port=${direct.port}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${pooled.port}`,
    'unix_socket_dir =',
    'auth_file = users.txt',
    'pool_mode = session',
  ];
  const folder = temporaryFolder();
  if (OWNER) chownSync(folder, OWNER.uid, OWNER.gid);
  writeFileSync(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  writeFileSync(join(folder, 'users.txt'), `"${direct.username}" "${direct.password}"\n`);

  const options = { ...OWNER, cwd: folder, env: { LD_LIBRARY_PATH: libraryPath }, stdio: 'ignore' };
  const child = spawn(pgbouncer, ['pgbouncer.ini'], options);
  t.after(() => child.kill('SIGKILL'));
  await eventually(() => runSql(pooled.href, 'select 1'));
  return pooled.href;
}

test('two servers migrate and work together behind PgBouncer in session mode', { skip }, async (t) => {
  const databaseUrl = await startPgBouncer(t, (await lastingDatabase()).databaseUrl);
  const [first, second] = await times(2, () => serverFor(t, { settings: { databaseUrl } }));
  const courier = await onDuty(first);
  const socket = await connect(second, courier);

  const order = await first.createOrder();
  assert.equal((await socket.next('offered')).orderId, order.id);
  const guest = await watch(second, order);
  await courier.bringTo(order, 'delivered');
  await guest.next(({ status }) => status === 'delivered');

  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(first.service.db);
  assert.deepEqual(rows, [{ idle_in_transaction_session_timeout: '10s' }]);
});
