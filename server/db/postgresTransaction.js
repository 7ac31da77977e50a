import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import { CHANNEL } from './postgresListener.js';

const { raw } = CompiledQuery;
const [BEGIN, COMMIT, ROLLBACK] = ['begin', 'commit', 'rollback'].map((verb) => raw(verb));
/** A notification holds under 8,000 bytes. */
const EVENTS_PER_NOTIFICATION = 20;
const APPEND_LOCK = 0x636f7572;

const nothing = async () => {};

/** Unlike Kysely's own transaction, this doesn't hold a query back until the one before is answered. */
class PipeliningDialect extends PostgresDialect {
  constructor(executeQuery) {
    super({});
    const acquireConnection = async () => ({ executeQuery });
    this.createDriver = () => ({ init: nothing, acquireConnection, releaseConnection: nothing });
  }
}

/** PostgreSQL holds a notification until the commit, and hands them to every process in commit order. */
function* notifications(events) {
  for (let first = 0; first < events.length; first += EVENTS_PER_NOTIFICATION) {
    const payload = JSON.stringify(events.slice(first, first + EVENTS_PER_NOTIFICATION));
    yield raw('select pg_notify($1, $2), pg_advisory_xact_lock($3)', [CHANNEL, payload, APPEND_LOCK]);
  }
}

/** Runs a transaction on a pipelined client. Statements that wait for no answer share a round trip. */
export async function runTransaction(client, work) {
  const { stream } = client.connection;
  const sent = [];
  let failure;
  let ended = false;

  function send({ sql, parameters }) {
    if (ended) return Promise.reject(new Error('The transaction is over'));
    stream.cork();
    process.nextTick(() => stream.uncork());
    const answer = client.query(sql, parameters);
    sent.push(answer.catch((error) => (failure ??= error)));
    return answer;
  }

  async function end(...statements) {
    statements.forEach(send);
    ended = true;
    await Promise.all(sent);
    client.release();
    // Statements behind a failed one fail too, and the commit becomes a rollback. The first is the cause.
    if (failure) throw failure;
  }

  async function executeQuery(query) {
    const { rows, rowCount } = await send(query);
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  const [events, appends] = [[], []];
  let result;
  try {
    send(BEGIN);
    result = await work(new Kysely({ dialect: new PipeliningDialect(executeQuery) }), events, {
      write: (query) => void send(query.compile()),
      append(query, event) {
        appends.push(query.compile());
        events.push(event);
      },
    });
  } catch (error) {
    await end(ROLLBACK);
    throw error;
  }
  // Commits that notify already take turns, so the lock adds no wait. It gives appends that same order.
  await end(...notifications(events), ...appends, COMMIT);
  return result;
}
