import { Migrator } from 'kysely';
import { SetupError } from '../common/index.js';
import * as first from './migrations/0001-first-release.js';
import * as second from './migrations/0002-back-office.js';
import * as third from './migrations/0003-busy-day.js';
import * as fourth from './migrations/0004-said-by-taps.js';

const migrations = {
  '0001-first-release': first,
  '0002-back-office': second,
  '0003-busy-day': third,
  '0004-said-by-taps': fourth,
};

/** Brings the schema up to date, all or nothing. Processes that start together take turns. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError('The database was written by a newer version of courier-delivery.');
  }
  if (error) throw error;
}
