import { sql } from 'kysely';
import { invalid, notFound } from '../common/index.js';
import { prepared } from './prepared.js';

/** Columns that no index covers, so that locking writes as little as it can. */
const LOCK_COLUMNS = { couriers: 'active', orders: 'version', venues: 'name' };

const narrow = (rows, [column, value]) =>
  value === undefined
    ? rows
    : rows.where(column, value === null ? 'is' : Array.isArray(value) ? 'in' : '=', value);

/** The rows whose columns equal those of `match`, or are among them. An undefined one isn't compared. */
export const selectWhere = (db, table, match) =>
  Object.entries(match).reduce(narrow, db.selectFrom(table).selectAll());

const selecting = prepared((db, match, table, ...order) =>
  order.reduce((rows, column) => rows.orderBy(column), selectWhere(db, table, match)),
);
export const readWhere = (db, table, match, ...order) => selecting(db, match, table, ...order).execute();
export const findWhere = (db, table, match) => selecting(db, match, table).executeTakeFirst();
export const findRow = (db, table, id) => findWhere(db, table, { id: id ?? null });

/** These two give queries, to run or to pass to a transaction's `write`. */
export const inserting = prepared((db, row, table) => db.insertInto(table).values(row));
export const updating = prepared((db, { id, ...changes }, table) =>
  db.updateTable(table).set(changes).where('id', '=', id),
);

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();

const locking = prepared((db, { id }, table, column) =>
  db.updateTable(table).set(column, sql.ref(column)).where('id', '=', id).returningAll(),
);

/**
 * Reads a row and keeps other transactions off it, by an update that changes nothing: both databases run
 * that. To rule out deadlocks, a transaction locks a courier, then a venue, then an order.
 */
export const lockRow = (db, table, id) => locking(db, { id }, table, LOCK_COLUMNS[table]).executeTakeFirst();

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
