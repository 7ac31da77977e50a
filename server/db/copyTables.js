import { sql } from 'kysely';

/** PostgreSQL takes 65,535 values in a statement. */
const ROWS_AT_A_TIME = 200;

async function tablesReferredTo(sqlite, table) {
  const { rows } = await sql`select "table" from pragma_foreign_key_list(${table})`.execute(sqlite);
  return rows.map((row) => row.table).filter((name) => name !== table);
}

/** Every table's name, after the names of those that it refers to. */
async function listTables(sqlite) {
  const names = new Set();
  async function add(table) {
    for (const other of await tablesReferredTo(sqlite, table)) await add(other);
    names.add(table);
  }
  for (const { name } of await sqlite.introspection.getTables()) await add(name);
  return [...names];
}

async function* readInBatches(sqlite, table) {
  const query = sqlite.selectFrom(table).select('rowid').selectAll().orderBy('rowid').limit(ROWS_AT_A_TIME);
  let rows = await query.execute();
  while (rows.length > 0) {
    yield rows.map(({ rowid, ...row }) => row);
    rows = await query.where('rowid', '>', rows.at(-1).rowid).execute();
  }
}

async function copyTable(sqlite, target, table) {
  // A migration may have put a first row there.
  await target.deleteFrom(table).execute();
  let count = 0;
  for await (const rows of readInBatches(sqlite, table)) {
    await target.insertInto(table).values(rows).execute();
    count += rows.length;
  }
  return count;
}

/** Copies every row of a SQLite database to a `target` with the same schema. Resolves to their number. */
export async function copyTables(sqlite, target) {
  let count = 0;
  for (const table of await listTables(sqlite)) {
    count += await copyTable(sqlite, target, table).catch((error) => {
      throw new Error(`in the table ${table}, ${error.message}`);
    });
  }
  return count;
}
