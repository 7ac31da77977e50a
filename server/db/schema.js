// Columns keep to text, integers and doubles, so that one set of queries serves both databases.
// Times are epoch milliseconds, money is minor units, and a flag is 0 or 1.
export const TEXT = 'text';
export const INTEGER = 'bigint';
export const DOUBLE = 'double precision';

export const key = (type = TEXT) => [type, (column) => column.primaryKey().notNull()];
export const required = (type) => [type, (column) => column.notNull()];

function addColumn(table, [name, definition]) {
  const [type, constrain] = Array.isArray(definition) ? definition : [definition];
  return table.addColumn(name, type, constrain);
}

/** A column is its type, or `[type, constrain]`. An index is `[name, table, columns, condition?]`. */
export async function extendSchema({ schema }, { newTables, newColumns = {}, newIndexes }) {
  for (const [name, columns] of Object.entries(newTables)) {
    await Object.entries(columns).reduce(addColumn, schema.createTable(name)).execute();
  }
  for (const [name, columns] of Object.entries(newColumns)) {
    for (const column of Object.entries(columns)) {
      await addColumn(schema.alterTable(name), column).execute();
    }
  }
  for (const [name, table, columns, condition] of newIndexes) {
    const index = schema.createIndex(name).on(table).columns(columns);
    await (condition ? index.where(condition) : index).execute();
  }
}
