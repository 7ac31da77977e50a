import { Lru } from 'toad-cache';
import { refuseIfOutsideTransaction } from './transactions.js';

const compiledByShape = new Lru(500);

/** Anything else, such as an `sql` expression, changes the query's text and not just a value in it. */
const isPlain = (value) => value === null || typeof value === 'string' || typeof value === 'number';

/**
 * Runs the query that `build()` gives, and resolves to its rows. Building costs about as much as running, so it
 * is done once for each `shape`. `parameters` must be the values that the query binds, in order.
 */
export async function runCached(db, { shape, parameters, build }) {
  refuseIfOutsideTransaction(db);
  if (!parameters.every(isPlain)) return build().execute();

  const key = `${db.getExecutor().adapter.constructor.name} ${shape}`;
  let compiled = compiledByShape.get(key);
  if (!compiled) {
    compiled = build().compile();
    compiledByShape.set(key, compiled);
  }
  const { rows } = await db.executeQuery({ ...compiled, parameters });
  return rows;
}
