import { sql } from 'kysely';
import { invalid, notFound } from '../common/index.js';

/** Columns that no index covers, so that locking writes as little as it can. */
const LOCK_COLUMNS = { couriers: 'active', orders: 'version', venues: 'name' };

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

export function readWhere(db, table, match, ...sortColumns) {
  let query = selectWhere(db, table, match);
  for (const column of sortColumns) query = query.orderBy(column);
  return query.execute();
}

export const findWhere = (db, table, match) => selectWhere(db, table, match).executeTakeFirst();
export const findRow = (db, table, id) => findWhere(db, table, { id: id ?? null });

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/**
 * Reads a row and keeps other transactions off it, by an update that changes nothing: both databases run
 * that. To rule out deadlocks, a transaction locks a courier, then a venue, then an order.
 */
export function lockRow(db, table, id) {
  const column = LOCK_COLUMNS[table];
  return updateRow(db, table, id, { [column]: sql.ref(column) });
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
