import pLimit from 'p-limit';
import { MINUTE, repeat } from '../common/index.js';
import { readRecentDeliveries } from './deliveries.js';
import { fitFigures, paceIn, waitIn } from './fit.js';
import { likelyOutcomes } from './outcomes.js';
import { readRecentOffers } from './recentOffers.js';

const FIGURES_EVERY_MS = 30 * MINUTE;
const OUTCOMES_EVERY_MS = MINUTE;

/**
 * What estimates rest on, answered from memory.
 *
 * - The figures are couriers' paces and venues' waits. Whichever process learns them stores them and tells the
 *   others.
 * - The outcomes say how offers are going at present. They are cheap, so each process works them out for itself,
 *   from the same rows.
 */
export async function openLearned(service, log) {
  const { db, clock, committed, settings } = service;
  let figures = {};
  let outcomes = likelyOutcomes([]);

  // Estimates carry on with what they have.
  const onError = (err) => log.warn({ err }, 'learning from deliveries failed');

  async function readStoredFigures() {
    const row = await db.selectFrom('learned').selectAll().executeTakeFirstOrThrow();
    figures = JSON.parse(row.figuresJson);
    figuresJob.markDone(row.learnedAt);
  }
  // One read at a time, so that older figures can't overtake newer ones.
  const oneAtATime = pLimit(1);
  const loadFigures = () => oneAtATime(readStoredFigures).catch(onError);

  const figuresJob = createJob(clock, FIGURES_EVERY_MS, async () => {
    await learnFigures(service).catch(onError);
    await loadFigures();
  });

  async function learnOutcomes() {
    outcomes = likelyOutcomes(await readRecentOffers(service, figures, clock.now()));
  }
  const outcomesJob = createJob(clock, OUTCOMES_EVERY_MS, () => learnOutcomes().catch(onError));

  async function runDueJobs() {
    await figuresJob.runIfDue();
    await outcomesJob.runIfDue();
  }

  committed.on('learned', loadFigures).on('eventsMissed', loadFigures);
  await runDueJobs();
  const stopRepeating = repeat(runDueJobs, settings.housekeepingMs, onError);

  return {
    /** With no id, the fleet's. */
    paceOf: (courierId) => paceIn(figures, courierId),
    waitAt: (venueId) => waitIn(figures, venueId),
    catchUp: figuresJob.catchUp,
    async offerOutcomes() {
      await figuresJob.catchUp();
      await outcomesJob.catchUp();
      return outcomes;
    },
    async close() {
      await stopRepeating();
      await Promise.all([figuresJob.settled(), outcomesJob.settled()]);
      committed.off('learned', loadFigures).off('eventsMissed', loadFigures);
      await oneAtATime(() => {});
    },
  };
}

async function learnFigures(service) {
  const learnedAt = service.clock.now();
  const figuresJson = JSON.stringify(await fitFigures(await readRecentDeliveries(service)));
  await service.transact(async (tx) => {
    await tx.db.updateTable('learned').set({ learnedAt, figuresJson }).execute();
    tx.emit({ type: 'learned' });
  });
}

/** Work that is due every `everyMs`. The clock is asked, since it can jump either way while a timer sleeps. */
function createJob(clock, everyMs, work) {
  const oneAtATime = pLimit(1);
  let doneAt = -Infinity;
  const ageMs = () => Math.abs(clock.now() - doneAt);

  const runIfDue = () =>
    oneAtATime(async () => {
      if (ageMs() < everyMs) return;
      const startedAt = clock.now();
      await work();
      doneAt = startedAt;
    });

  return {
    runIfDue,
    /** Waits for a run only if a whole one has been missed, as after a jump of the clock. */
    async catchUp() {
      if (ageMs() >= 2 * everyMs) await runIfDue();
    },
    /** For when another process has done the work. */
    markDone(at) {
      doneAt = at;
    },
    settled: () => oneAtATime(() => {}),
  };
}
