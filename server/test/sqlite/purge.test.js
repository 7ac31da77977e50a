import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { databaseFile, openSqlite } from '../../db/sqlite.js';
import { temporaryFolder } from '../support/setup.js';

function openEmpty(t) {
  const dataDir = temporaryFolder();
  const database = openSqlite(dataDir, () => {});
  t.after(database.close);
  const run = async (text) => (await sql.raw(text).execute(database.db)).rows;
  return { ...database, run, file: databaseFile(dataDir) };
}

test('a purge clears what moved rows left behind, in a file of several slices, and changes no row', async (t) => {
  const { run, file, flushErased } = openEmpty(t);
  async function holdsName() {
    await run('pragma wal_checkpoint(truncate)');
    return readFileSync(file).includes('Forgotten');
  }
  await run('create table guests (id integer primary key, basket text, name text)');
  await run(`with recursive ids(id) as (select 1 union all select id + 1 from ids where id < 12000)
    insert into guests select id, printf('%.*c', iif(id % 50, 300 + id * 7919 % 700, 9000), 'x'), 'Forgotten' from ids`);
  // Rows that grow are moved between pages.
  for (const every of [7, 5, 3]) {
    await run(`update guests set basket = basket || printf('%.*c', id % 200, 'y') where id % ${every} = 0`);
  }
  await run("update guests set name = ''");
  const rows = await run('select * from guests');
  assert.equal(await holdsName(), true);

  await flushErased();

  assert.equal(await holdsName(), false);
  assert.deepEqual(await run('pragma integrity_check'), [{ integrity_check: 'ok' }]);
  assert.deepEqual(await run('select * from guests'), rows);
  await run("update guests set basket = replace(basket, 'x', 'z')");
  assert.equal(await holdsName(), false);
});

test('a purge is refused while a backup is reading, and works afterwards', async (t) => {
  const { run, file, flushErased } = openEmpty(t);
  await run("create table guests as select 'Forgotten' as name");
  const backup = new Sqlite(file, { readonly: true });
  backup.exec('begin; select * from guests');
  await run('delete from guests');

  await assert.rejects(flushErased(), { status: 503 });
  backup.close();
  await flushErased();
  for (const path of [file, `${file}-wal`]) assert.ok(!readFileSync(path).includes('Forgotten'));
});
