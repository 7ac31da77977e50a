import { randomUUID } from 'node:crypto';

/** A holder that can't renew stops after this many beats. Others wait longer than that before they take over. */
const LAPSE_BEATS = 4;
const TAKEOVER_BEATS = 6;

/**
 * The right to send webhooks, which one process holds at a time. The holder keeps raising a count, and the
 * others time how long it stands still, so the processes' clocks needn't agree.
 */
export async function openLease({ db, settings, transact }) {
  const me = randomUUID();
  const newest = db
    .selectFrom('orderLog')
    .select(({ fn, lit }) => fn.coalesce(fn.max('id'), lit(0)).as('id'));
  const start = { id: 'only', sentUpTo: newest, beat: 0 };
  await db
    .insertInto('webhook')
    .values(start)
    .onConflict((row) => row.column('id').doNothing())
    .execute();

  const read = () => db.selectFrom('webhook').selectAll().executeTakeFirst();
  const update = (changes, ...condition) =>
    transact((tx) =>
      tx.db
        .updateTable('webhook')
        .set(changes)
        .where(...condition)
        .returningAll()
        .executeTakeFirst(),
    );

  let seen = {};
  let term;
  let lapse;

  function isFree({ sender, beat }) {
    if (beat !== seen.beat) seen = { beat, since: performance.now() };
    const silent = performance.now() - seen.since >= TAKEOVER_BEATS * settings.webhookBeatMs;
    // On SQLite there is no other process, so a name left there is a dead one's.
    return sender === null || sender === me || silent || !settings.databaseUrl;
  }

  function stepDown() {
    clearTimeout(lapse);
    term?.abort();
    term = null;
  }

  return {
    /** Takes or keeps the lease. At the start of a term it gives `{sentUpTo, signal}`, and the signal ends the term. */
    async renew() {
      const row = await read();
      const asked = performance.now();
      const held = isFree(row) && (await update({ sender: me, beat: row.beat + 1 }, 'beat', '=', row.beat));
      const left = asked + LAPSE_BEATS * settings.webhookBeatMs - performance.now();
      if (!held || left <= 0) return stepDown();
      clearTimeout(lapse);
      lapse = setTimeout(stepDown, left);
      if (term) return;
      term = new AbortController();
      return { sentUpTo: held.sentUpTo, signal: term.signal };
    },
    async markSent(id) {
      if (!(await update({ sentUpTo: id }, 'sender', '=', me))) stepDown();
    },
    stepDown,
    release: () => update({ sender: null }, 'sender', '=', me),
  };
}
