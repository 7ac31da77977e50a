import { Lru } from 'toad-cache';
import { refuseIfOutsideTransaction } from './transactions.js';

const compiledByShape = new Lru(500);

/**
 * Runs the query that `build()` gives, and resolves to its rows. Building costs about as much as running, so it
 * is done once for each `shape`. `parameters` must be the values that the query binds, in order.
 */
export async function runCached(db, { shape, parameters, build }) {
  refuseIfOutsideTransaction(db);
  const key = `${db.getExecutor().adapter.constructor.name} ${shape}`;
  let compiled = compiledByShape.get(key);
  if (!compiled) {
    compiled = build().compile();
    compiledByShape.set(key, compiled);
  }
  const { rows } = await db.executeQuery({ ...compiled, parameters });
  return rows;
}
