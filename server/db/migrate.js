import { readdirSync } from 'node:fs';
import { Migrator } from 'kysely';
import { SetupError } from '../common/errors.js';

const folder = new URL('migrations/', import.meta.url);
const migrations = Object.fromEntries(
  await Promise.all(
    readdirSync(folder).map(async (file) => [file.slice(0, -3), await import(new URL(file, folder))]),
  ),
);

/** Brings the schema up to date, all or nothing. Processes that start together take turns. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError('The database was written by a newer version of courier-delivery.');
  }
  if (error) throw error;
}
