import { CompiledQuery, PostgresDialect } from 'kysely';
import { kyselyOver } from './kyselyOver.js';
import { CHANNEL } from './postgresListener.js';

const { raw } = CompiledQuery;
const [BEGIN, COMMIT, ROLLBACK] = ['begin', 'commit', 'rollback'].map((verb) => raw(verb));
/** A notification holds under 8,000 bytes. */
const EVENTS_PER_NOTIFICATION = 15;
const APPEND_LOCK = 0x636f7572;

const nothing = async () => {};
const afterMicrotasks = () => new Promise((resolve) => process.nextTick(resolve));

/** PostgreSQL holds a notification until the commit, and hands them to every process in commit order. */
function* notifications(events) {
  for (let first = 0; first < events.length; first += EVENTS_PER_NOTIFICATION) {
    const payload = JSON.stringify(events.slice(first, first + EVENTS_PER_NOTIFICATION));
    yield raw('select pg_notify($1, $2), pg_advisory_xact_lock($3)', [CHANNEL, payload, APPEND_LOCK]);
  }
}

/**
 * Runs a transaction in few round trips. A statement whose answer nobody needs waits for the next one that
 * somebody does, and queries that are started together travel together.
 */
export async function runTransaction(client, work) {
  const [waiting, events, appends] = [[BEGIN], [], []];
  let lastTrip = Promise.resolve();
  let nextTrip;
  let over = false;

  /** Once a trip has failed, so does every later one, with the same cause. */
  function sendWaiting() {
    nextTrip ??= lastTrip = lastTrip.then(afterMicrotasks).then(() => {
      nextTrip = null;
      return client.batch(waiting.splice(0));
    });
    return nextTrip;
  }

  async function executeQuery(query) {
    // By now the connection may be running someone else's transaction.
    if (over) throw new Error('The transaction is over');
    const place = waiting.push(query) - 1;
    const { rows, rowCount } = (await sendWaiting())[place];
    return { rows, numAffectedRows: BigInt(rowCount) };
  }

  try {
    const result = await work(kyselyOver(new PostgresDialect({}), executeQuery), events, {
      write: (query) => void waiting.push(query.compile()),
      append(query, event) {
        appends.push(query.compile());
        events.push(event);
      },
    });
    over = true;
    // Commits that notify already take turns, so the lock adds no wait. It gives appends that same order.
    waiting.push(...notifications(events), ...appends, COMMIT);
    await sendWaiting();
    client.release();
    return result;
  } catch (error) {
    over = true;
    await lastTrip.catch(nothing);
    // A connection that can't roll back is thrown away.
    client.release(await client.batch([ROLLBACK]).then(nothing, () => error));
    throw error;
  }
}
