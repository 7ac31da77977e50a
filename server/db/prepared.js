/** A list is filled up with its last value to one of a few lengths, so that few queries need keeping. */
function roomFor({ length }) {
  const step = 2 ** Math.max(0, Math.floor(Math.log2(length)) - 2);
  return Math.ceil(length / step) * step;
}

const shapeOf = (value) => (Array.isArray(value) ? roomFor(value) : value == null ? value : '');

/** Builds the query with a marker for each value, and gives the function that binds real ones. */
function compileWithMarkers(build, values) {
  const readers = new Map();
  const mark = (read) => readers.set(`\0${readers.size}`, read) && `\0${readers.size - 1}`;
  const marked = Object.entries(values).map(([name, value]) => {
    const markEntry = (_, at) => mark((given) => given[name][Math.min(at, given[name].length - 1)]);
    if (Array.isArray(value)) return [name, Array.from({ length: roomFor(value) }, markEntry)];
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
  const built = new Map();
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
