import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../common/index.js';
import { findDatabase } from './dataFolder.js';

export function writeSnapshot(source, file) {
  const output = openSync(file, 'wx', 0o600);
  const database = new Sqlite(source, { readonly: true });
  try {
    // Unlike SQLite's backup call, this doesn't start over whenever the server writes.
    database.prepare('vacuum into ?').run(file);
    fsyncSync(output);
  } finally {
    database.close();
    closeSync(output);
  }
}

/** Writes a consistent copy of a live SQLite database. A copy that fails leaves no file behind. */
export function backUp({ databaseUrl, dataDir }, file) {
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  const source = findDatabase(dataDir);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file.`);

  const partial = `${file}.${process.pid}.partial`;
  try {
    mkdirSync(dirname(file), { recursive: true });
    writeSnapshot(source, partial);
    renameSync(partial, file);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new SetupError(`Can't write ${file}: ${error.message}`);
  }
}
