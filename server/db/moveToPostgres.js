import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { SetupError } from '../common/index.js';
import { writeSnapshot } from './backup.js';
import { copyTables } from './copyTables.js';
import { databaseFile, withStoppedDatabase } from './dataFolder.js';
import { migrate } from './migrate.js';
import { inOneTransaction } from './postgres.js';
import { openSqlite } from './sqlite.js';

/** Calls `work(db)` on a copy of the database in today's format, so that an older file stays as it is. */
async function withMigratedCopy(dataDir, work) {
  const folder = join(dataDir, 'moving');
  const removeFolder = () => rmSync(folder, { recursive: true, force: true });
  let copy;
  try {
    // A move that was killed leaves one.
    removeFolder();
    mkdirSync(folder, { mode: 0o700 });
    writeSnapshot(databaseFile(dataDir), databaseFile(folder));
    copy = openSqlite(folder);
    await copy.migrate();
    return await work(copy.db);
  } finally {
    await copy?.close();
    removeFolder();
  }
}

async function refuseUnlessEmpty(postgres) {
  const { rows } = await sql`select 1 from pg_tables where schemaname = current_schema()`.execute(postgres);
  if (rows.length > 0) {
    throw new SetupError(
      "The database at DATABASE_URL isn't empty. Create a new one, and start no server on it before the move.",
    );
  }
}

async function fill(postgres, dataDir) {
  await refuseUnlessEmpty(postgres);
  await migrate(postgres);
  return withMigratedCopy(dataDir, (sqlite) => copyTables(sqlite, postgres));
}

/** Copies a stopped server's SQLite database to an empty PostgreSQL one. Resolves to the number of rows. */
export async function moveToPostgres({ databaseUrl, dataDir }) {
  if (!databaseUrl) throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database.');
  const move = () => inOneTransaction(databaseUrl, (postgres) => fill(postgres, dataDir));
  try {
    return await withStoppedDatabase(dataDir, move);
  } catch (error) {
    if (error instanceof SetupError) throw error;
    throw new SetupError(`Can't move ${dataDir} to DATABASE_URL: ${error.message || error.code}`);
  }
}
