// Runs the server's tests on SQLite, then on a throwaway PostgreSQL. Arguments pick files by part of their path.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { readSettings } from '../assembly/settings.js';
import { openDatabase } from '../db/database.js';
import { createDatabase, startPostgres } from './support/postgresCluster.js';
import { obtainPostgres } from './support/postgresPrograms.js';

const ON_BOTH = ['api', 'faults'];
const ALL_API = join(import.meta.dirname, 'allApi.js');
const wanted = process.argv.slice(2);

const testsIn = (folders) =>
  folders
    .flatMap((folder) => readdirSync(join(import.meta.dirname, folder)).map((file) => join(folder, file)))
    .filter((file) => file.endsWith('.test.js'))
    .filter((file) => wanted.length === 0 || wanted.some((word) => file.includes(word)))
    .map((file) => join(import.meta.dirname, file));

async function runTests(title, files, env) {
  console.log(`\nServer tests on ${title}`);
  const options = ['--test', '--test-concurrency=3', '--test-reporter=spec', '--test-timeout=600000'];
  const apiTests = files.filter((file) => basename(dirname(file)) === 'api');
  const others = files.filter((file) => !apiTests.includes(file));
  const tests = spawn(process.execPath, [...options, ALL_API, ...others], {
    stdio: 'inherit',
    env: { ...process.env, ...env, API_TESTS: JSON.stringify(apiTests) },
  });
  const [code] = await once(tests, 'exit');
  if (code !== 0) process.exitCode = 1;
}

/** Makes a database for tests to copy, so that each needn't run the migrations. Returns its name. */
async function createTemplate(clusterUrl) {
  const databaseUrl = await createDatabase(clusterUrl);
  const database = await openDatabase(readSettings({ DATABASE_URL: databaseUrl }));
  await database.close();
  return basename(databaseUrl);
}

async function runOnPostgres(files) {
  let programs;
  try {
    programs = obtainPostgres();
  } catch (error) {
    console.error(`\nThe tests did NOT run on PostgreSQL. Install it, and run them again. ${error.message}`);
    if (process.env.CI) process.exitCode = 1;
    return;
  }
  const postgres = await startPostgres(programs);
  try {
    await runTests('PostgreSQL', files, {
      TEST_DATABASE_URL: postgres.url,
      TEST_TEMPLATE: await createTemplate(postgres.url),
      TEST_POSTGRES: JSON.stringify(programs),
    });
  } finally {
    await postgres.remove();
  }
}

const onSqlite = testsIn([...ON_BOTH, 'sqlite', 'standalone']);
const onPostgres = testsIn([...ON_BOTH, 'postgres']);
if (onSqlite.length + onPostgres.length === 0) throw new Error(`No test file matches ${wanted.join(' or ')}`);
if (onSqlite.length > 0) await runTests('SQLite', onSqlite, { TEST_DATABASE_URL: '' });
if (onPostgres.length > 0) await runOnPostgres(onPostgres);
