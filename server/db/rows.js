import { invalid, notFound } from '../common/index.js';
import { runCached } from './queryCache.js';

/** The rows whose columns equal those of `match`, or are among them. An undefined one isn't compared. */
export function selectWhere(db, table, match) {
  let query = db.selectFrom(table).selectAll();
  for (const [column, value] of Object.entries(match)) {
    if (value === null) query = query.where(column, 'is', null);
    else if (Array.isArray(value)) query = query.where(column, 'in', value);
    else if (value !== undefined) query = query.where(column, '=', value);
  }
  return query;
}

/** What a value of a `match` changes in the SQL. */
function shapeOf(value) {
  if (value === null || value === undefined) return String(value);
  return Array.isArray(value) ? value.length : 'one';
}

export function readWhere(db, table, match, ...sortColumns) {
  const values = Object.values(match);
  return runCached(db, {
    shape: `read ${table} ${Object.keys(match)} ${values.map(shapeOf)} ${sortColumns}`,
    parameters: values.flatMap((value) => value ?? []),
    build: () => sortColumns.reduce((query, column) => query.orderBy(column), selectWhere(db, table, match)),
  });
}

export async function findWhere(db, table, match) {
  const [row] = await readWhere(db, table, match);
  return row;
}

export const findRow = (db, table, id) => findWhere(db, table, { id: id ?? null });

/** An undefined one of `changes` is left out. Gives the row as it then is. */
export async function updateRow(db, table, id, changes) {
  const columns = Object.keys(changes).filter((column) => changes[column] !== undefined);
  const [row] = await runCached(db, {
    shape: `update ${table} ${columns}`,
    parameters: [...columns.map((column) => changes[column]), id],
    build: () => db.updateTable(table).set(changes).where('id', '=', id).returningAll(),
  });
  return row;
}

/**
 * Reads a row and keeps other transactions off it. To rule out deadlocks, a transaction locks a courier, then a
 * venue, then an order.
 */
export async function lockRow(db, table, id) {
  const [row] = await runCached(db, {
    shape: `lock ${table}`,
    parameters: [id],
    build: () => db.selectFrom(table).selectAll().where('id', '=', id).forUpdate(),
  });
  return row;
}

/** The `fields` that differ from the row's, or null if none does. */
export function differences(row, fields) {
  const changed = Object.entries(fields).filter(([column, value]) => value !== row[column]);
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

export function orNotFound(row, what) {
  if (!row) throw notFound(what);
  return row;
}

/** One page of the rows that `match`, oldest first, starting after the row whose id is `after`. */
export async function readPage(db, table, { limit, after }, match = {}) {
  let query = selectWhere(db, table, match).orderBy('createdAt').orderBy('id').limit(limit);
  if (after) {
    const last = await findRow(db, table, after);
    if (!last) throw invalid('after', 'must be the id of an entry in this list');
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('createdAt', 'id'), '>', tuple(last.createdAt, last.id)),
    );
  }
  return query.execute();
}
