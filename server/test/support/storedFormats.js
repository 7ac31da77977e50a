import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../../db/dataFolder.js';
import { actAs } from './courier.js';
import { runSql } from './postgresCluster.js';
import { lastingDatabase, serverFor } from './setup.js';
import { createTestClock } from './testServer.js';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');

const kindOf = ({ databaseUrl }) => (databaseUrl ? 'postgres' : 'sqlite');

export async function execute({ databaseUrl, dataDir }, script) {
  if (databaseUrl) await runSql(databaseUrl, script);
  else new Sqlite(databaseFile(dataDir)).exec(script).close();
}

/** Each format's fixtures were written by its own release, and are never edited. */
export async function databaseIn(format) {
  const settings = await lastingDatabase();
  await execute(settings, fixture(`format-${format}.${kindOf(settings)}.sql`));
  return settings;
}

/** What the release noted as it saved its database. The first noted the same for both kinds. */
export function savedWith(format, settings) {
  const saved = JSON.parse(fixture(`format-${format}.json`));
  return format === 1 ? saved : saved[kindOf(settings)];
}

export async function reopen(t, settings, { savedAt, token }) {
  const clock = createTestClock();
  clock.set(Date.parse(savedAt));
  const server = await serverFor(t, { settings, clock });
  return { server, courier: actAs({}, { call: server.callWith(token) }) };
}
