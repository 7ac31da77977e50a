import Sqlite from 'better-sqlite3';
import { SetupError } from '../common/index.js';
import { emptyWal } from './checkpoints.js';
import { withStoppedDatabase } from './dataFolder.js';

function rewrite(file) {
  const connection = new Sqlite(file);
  try {
    connection.pragma('synchronous = FULL');
    connection.exec('vacuum');
    if (!emptyWal(connection)) throw new Error('another program is reading it. Try again when it has ended.');
  } catch (error) {
    throw new SetupError(`Can't compact ${file}: ${error.message}`);
  } finally {
    connection.close();
  }
}

/** Rewrites a stopped server's SQLite file from its rows, which leaves no stray bytes of erased ones. */
export async function compact({ databaseUrl, dataDir }) {
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. Compact PostgreSQL with VACUUM FULL.');
  await withStoppedDatabase(dataDir, rewrite);
}
