import { invalid, notFound } from '../common/index.js';

/** Columns that no index covers, so that locking writes as little as it can. */
const LOCK_COLUMNS = { couriers: 'active', orders: 'version', venues: 'name' };

/** The rows whose columns equal those of `match`. An undefined one isn't compared. */
export const selectWhere = (db, table, match) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and(match));

export const findWhere = (...query) => selectWhere(...query).executeTakeFirst();

/**
 * Returns `read(db, ...values)`, which gives the rows of `build(db, ...values)`. Building a query costs more than
 * running it, so the busiest are built once for each `db`. The values may only be bound as parameters.
 */
export function prepared(build) {
  const built = new WeakMap();
  const slots = Array.from({ length: build.length - 1 }, (_, index) => `\0${index}`);
  return async (db, ...values) => {
    const query = built.get(db) ?? built.set(db, build(db, ...slots).compile()).get(db);
    const parameters = query.parameters.map((value) =>
      slots.includes(value) ? values[slots.indexOf(value)] : value,
    );
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
}

const readersById = {};
export async function findRow(db, table, id) {
  readersById[table] ??= prepared((on, id) => selectWhere(on, table, { id }));
  return (await readersById[table](db, id))[0];
}

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where('id', '=', id).returningAll().executeTakeFirst();

/**
 * Reads a row and keeps other transactions off it, by an update that changes nothing: both databases run
 * that. To rule out deadlocks, a transaction locks a courier, then a venue, then an order.
 */
export const lockRow = (db, table, id) =>
  updateRow(db, table, id, ({ ref }) => ({ [LOCK_COLUMNS[table]]: ref(LOCK_COLUMNS[table]) }));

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
