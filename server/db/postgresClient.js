import pg from 'pg';

/** Each length of an `in` list makes another statement, and a connection never forgets a named one. */
const MOST_NAMED_VALUES = 120;
const statementNames = new Map();

/** Every stored integer fits a JavaScript number. */
const parserOf = (type) => (type === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(type));
const toText = (value) => (value == null ? null : String(value));

/** A connection parses and plans a named statement once. */
function nameOf({ sql, parameters }) {
  if (parameters.length > MOST_NAMED_VALUES) return '';
  if (!statementNames.has(sql)) statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

/**
 * Statements that go out in one packet and are answered in one, as a node-postgres "submittable". The driver's
 * own pipelining has the database answer each in a packet of its own, and describe its columns every time.
 */
function batchOf(statements, prepared, callback) {
  const results = [];
  let rows = [];
  let columns;
  return {
    callback,
    submit(connection) {
      columns = statements.map(({ sql }) => prepared.get(sql));
      connection.stream.cork();
      statements.forEach((statement, at) => {
        const name = nameOf(statement);
        if (!columns[at]) {
          // An attempt that failed may have got as far as preparing it.
          connection.close({ type: 'S', name });
          connection.parse({ name, text: statement.sql });
        }
        connection.bind({ statement: name, values: statement.parameters, valueMapper: toText });
        if (!columns[at]) connection.describe({ type: 'P' });
        connection.execute();
      });
      connection.sync();
      connection.stream.uncork();
    },
    handleRowDescription({ fields }) {
      columns[results.length] = fields.map(({ name, dataTypeID }) => [name, parserOf(dataTypeID)]);
    },
    handleDataRow({ fields }) {
      const row = {};
      columns[results.length].forEach(([name, parse], at) => {
        row[name] = fields[at] === null ? null : parse(fields[at]);
      });
      rows.push(row);
    },
    handleCommandComplete({ text }) {
      const statement = statements[results.length];
      if (nameOf(statement)) prepared.set(statement.sql, columns[results.length] ?? []);
      results.push({ rows, command: text.split(' ')[0], rowCount: Number(/\d+$/.exec(text) ?? 0) });
      rows = [];
    },
    handleError(error) {
      // The cause may be a table that has changed since.
      prepared.clear();
      this.callback(error);
    },
    handleReadyForQuery() {
      this.callback(null, results);
    },
  };
}

export class BatchingClient extends pg.Client {
  /** The columns of each statement that this connection has prepared. */
  #prepared = new Map();

  /** Runs compiled queries in order, in one round trip, and stops at the first that fails. */
  batch(statements) {
    return new Promise((resolve, reject) =>
      super.query(
        batchOf(statements, this.#prepared, (error, results) => (error ? reject(error) : resolve(results))),
      ),
    );
  }

  /** What Kysely calls. */
  async query(sql, parameters) {
    return (await this.batch([{ sql, parameters }]))[0];
  }
}
