import { randomUUID } from 'node:crypto';
import { SECOND } from '../../common/index.js';

const LEASE_MS = 9 * SECOND;

/** A webhook that is switched on for the first time starts at the end of the log. */
function createRow(db) {
  const newestId = db
    .selectFrom('orderLog')
    .select(({ fn, lit }) => fn.coalesce(fn.max('id'), lit(0)).as('id'));
  return db
    .insertInto('webhook')
    .values({ id: 'only', sentUpTo: newestId, heldUntil: 0 })
    .onConflict((row) => row.doNothing())
    .execute();
}

/**
 * The right to send, which one process holds at a time. `acquire` and `markSent` renew it, and give
 * `{sentUpTo, heldUntil}`, or nothing if another process has it.
 */
export async function openLease(service) {
  const sender = randomUUID();
  await service.transact((tx) => createRow(tx.db));

  const isMine = (eb) => eb('sender', '=', sender);

  function isFree(eb) {
    // On SQLite there is no other process, so a lease left there is a dead one's.
    const lapsedBy = service.settings.databaseUrl ? Date.now() : Infinity;
    return isMine(eb).or('heldUntil', '<', lapsedBy);
  }

  const update = (condition, changes) =>
    service.transact((tx) =>
      tx.db
        .updateTable('webhook')
        .set({ sender, heldUntil: Date.now() + LEASE_MS, ...changes })
        .where(condition)
        .returningAll()
        .executeTakeFirst(),
    );

  return {
    acquire: () => update(isFree),
    markSent: (event) => update(isMine, { sentUpTo: Number(event.id) }),
    release: () => update(isMine, { heldUntil: 0 }),
  };
}
