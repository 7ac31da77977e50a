import { Lru } from 'toad-cache';

const SHAPES_KEPT = 300;

const shapeOf = (value) => (Array.isArray(value) ? value.length : value == null ? value : '');

/** Builds the query with a marker for each value, and gives the function that binds real ones. */
function compileWithMarkers(build, values) {
  const readers = new Map();
  const mark = (read) => readers.set(`\0${readers.size}`, read) && `\0${readers.size - 1}`;
  const marked = Object.entries(values).map(([name, value]) => {
    if (Array.isArray(value)) return [name, value.map((_, at) => mark((given) => given[name][at]))];
    return [name, value == null ? value : mark((given) => given[name])];
  });
  const query = build(Object.fromEntries(marked)).compile();
  const binders = query.parameters.map((value) => readers.get(value) ?? (() => value));
  return (given) => ({ ...query, parameters: binders.map((read) => read(given)) });
}

/**
 * Building a query costs more than running it, so the busiest are built once. Returns a stand-in for
 * `build(db, values, ...names)`. `build` may test `values` for null and bind them, but not compute with them.
 */
export function prepared(build) {
  const built = new Lru(SHAPES_KEPT);
  return (db, values, ...names) => {
    let shape = db.getExecutor().adapter.constructor.name + names;
    for (const name in values) shape += ` ${name} ${shapeOf(values[name])}`;
    let bind = built.get(shape);
    if (!bind) built.set(shape, (bind = compileWithMarkers((marks) => build(db, marks, ...names), values)));
    const query = bind(values);
    return {
      compile: () => query,
      execute: async () => (await db.executeQuery(query)).rows,
      executeTakeFirst: async () => (await db.executeQuery(query)).rows[0],
    };
  };
}
