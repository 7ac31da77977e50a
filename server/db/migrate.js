import { Migrator } from 'kysely';
import { SetupError } from '../common/errors.js';
import * as firstRelease from './migrations/0001-first-release.js';

const migrations = { '0001-first-release': firstRelease };

/** Brings the schema up to date, all or nothing. Processes that start together take turns. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError('The database was written by a newer version of courier-delivery.');
  }
  if (error) throw error;
}
