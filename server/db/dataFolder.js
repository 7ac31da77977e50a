import { appendFileSync, chmodSync, existsSync, mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../common/index.js';

export const databaseFile = (dataDir) => join(dataDir, 'courier.sqlite');
const lockFile = (dataDir) => join(dataDir, 'server.lock');

export function findDatabase(dataDir) {
  const file = databaseFile(dataDir);
  if (!existsSync(file)) throw new SetupError(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

/** The lock is the operating system's, so a killed server leaves none behind. Null if another process has it. */
function lockFolder(dataDir) {
  const lock = new Sqlite(lockFile(dataDir), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    return lock;
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    return null;
  }
}

/** The folder may have been there already, and open to all. SQLite gives new files the database's own mode. */
function makePrivate(dataDir) {
  const file = databaseFile(dataDir);
  appendFileSync(file, '', { mode: 0o600 });
  for (const path of [file, `${file}-wal`, `${file}-shm`, lockFile(dataDir)]) {
    if (statSync(path, { throwIfNoEntry: false })?.mode & 0o077) chmodSync(path, 0o600);
  }
}

/** Makes the folder a server's own, until the lock that this returns is closed. */
export function claimFolder(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = lockFolder(dataDir);
  if (!lock) throw new SetupError(`Another server is using ${dataDir}. To run several, set DATABASE_URL.`);
  makePrivate(dataDir);
  return lock;
}

/** Calls `work(file)`, and lets no server start in the folder meanwhile. */
export async function withStoppedDatabase(dataDir, work) {
  const file = findDatabase(dataDir);
  const lock = lockFolder(dataDir);
  if (!lock) throw new SetupError(`A server is using ${dataDir}. Stop it first.`);
  try {
    return await work(file);
  } finally {
    lock.close();
  }
}
