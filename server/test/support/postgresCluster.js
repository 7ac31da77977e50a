import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { eventually, freePort } from './waiting.js';

/** PostgreSQL and PgBouncer refuse to run as root. */
export const OWNER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : null;

export async function runSql(connectionString, text) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** Makes a database in the cluster at `clusterUrl`, empty or as a copy of `template`, and returns its address. */
export async function createDatabase(clusterUrl, template = 'template1') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name} template ${template}`);
  return new URL(name, clusterUrl).href;
}

/** A throwaway PostgreSQL on a free loopback port. Unless it is `durable`, it never waits for the disk. */
export async function startPostgres({ bin, libraryPath }, { durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'courier-cluster-'));
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  if (OWNER) [folder, join(folder, 'password')].forEach((path) => chownSync(path, OWNER.uid, OWNER.gid));
  const options = {
    ...OWNER,
    cwd: folder,
    env: { PATH: process.env.PATH, LD_LIBRARY_PATH: libraryPath, LC_ALL: 'C' },
  };
  const setUp = [
    '-D',
    'data',
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-sync',
  ];
  execFileSync(join(bin, 'initdb'), setUp, { ...options, stdio: 'pipe' });

  const port = await freePort();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    fsync: durable,
    // It would keep visiting the hundreds of databases that tests leave behind.
    autovacuum: durable,
    max_connections: 200,
  };
  const flags = Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  let server;

  async function start() {
    server = spawn(join(bin, 'postgres'), ['-D', 'data', ...flags], { ...options, stdio: 'ignore' });
    await eventually(() => runSql(url, 'select 1'));
  }

  /** Stops at once, as in a crash. */
  async function stop() {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  await start();
  return { url, start, stop, remove: () => stop().then(() => rmSync(folder, { recursive: true })) };
}
