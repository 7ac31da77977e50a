import { HOUR, MINUTE, repeat } from '../common/index.js';
import { readRecentDeliveries } from './deliveries.js';
import { fitFigures, paceIn, waitIn } from './fit.js';

const RELEARN_MS = 30 * MINUTE;

/**
 * The times that estimates rest on: a courier's `pace`, and the usual wait at a venue.
 *
 * They are learned at the start and every half hour. Whichever process does it stores the figures and tells
 * the others, so all answer alike, from memory.
 */
export async function openLearned(service, log) {
  const { db, clock, committed, settings } = service;
  let figures = {};
  let learnedAt;
  let learning = null;
  let loading = Promise.resolve();

  // Estimates carry on with the figures that they have.
  const onError = (err) => log.warn({ err }, 'learning from deliveries failed');

  async function read() {
    const row = await db.selectFrom('learned').selectAll().executeTakeFirstOrThrow();
    figures = JSON.parse(row.figuresJson);
    learnedAt = row.learnedAt;
  }
  // One read at a time, so that older figures can't overtake newer ones.
  const load = () => (loading = loading.then(read).catch(onError));

  async function learn() {
    const startedAt = clock.now();
    try {
      const figuresJson = JSON.stringify(await fitFigures(await readRecentDeliveries(service)));
      await service.transact(async (tx) => {
        await tx.db.updateTable('learned').set({ learnedAt: startedAt, figuresJson }).execute();
        tx.emit({ type: 'learned' });
      });
    } catch (error) {
      onError(error);
    }
    await load();
    // After a failure too, so that it isn't tried again at every turn.
    learnedAt = startedAt;
  }
  const relearn = () => (learning ??= learn().finally(() => (learning = null)));

  committed.on('learned', load).on('eventsMissed', load);
  await relearn();
  // The clock is asked, since it can jump either way while a timer sleeps.
  const relearnIfDue = async () => Math.abs(clock.now() - learnedAt) >= RELEARN_MS && relearn();
  const stop = repeat(relearnIfDue, settings.housekeepingMs, onError);

  return {
    paceOf: (courierId) => paceIn(figures, courierId),
    waitAt: (venueId) => waitIn(figures, venueId),
    /** Waits for new figures if these are an hour old, which only a jump of the clock brings about. */
    async catchUp() {
      for (let tries = 0; tries < 2 && clock.now() - learnedAt >= HOUR; tries += 1) await relearn();
    },
    async close() {
      await stop();
      await learning;
      committed.off('learned', load).off('eventsMissed', load);
      await loading;
    },
  };
}
