import { Piscina } from 'piscina';
import { createTurns, SetupError } from '../common/index.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { toRide } from './graph.js';

const THREAD = {
  filename: new URL('worker.js', import.meta.url).href,
  minThreads: 1,
  maxThreads: 1,
  concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER,
  atomics: 'disabled',
  recordTiming: false,
  // The graph is outside the heap. A low limit makes V8 collect garbage before it has piled up.
  resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 },
};

/** Numbers cross to the thread far faster than objects do. */
function packEnds(pairs) {
  const ends = new Float64Array(4 * pairs.length);
  let at = 0;
  for (const pair of pairs) for (const { lat, lon } of pair) [ends[at++], ends[at++]] = [lat, lon];
  return ends;
}

/**
 * The street map, on its own thread: a search across a large city would hold up every other request. Resolves
 * once routes work. `elements` are a made-up map's `{nodes, ways}`, to use in place of MAP_FILE.
 *
 * Each call takes `{caller, isAbandoned}`. The thread has one task of each caller at a time, and serves them in
 * turn, so that nobody's searches starve anyone else's.
 */
export async function openStreets({ mapFile, dataDir }, elements, onError) {
  const workerData = { elements, mapFile, folder: dataDir === IN_MEMORY ? undefined : dataDir };
  let thread = (elements || mapFile) && new Piscina({ ...THREAD, workerData });
  const inTurn = createTurns();

  /** With no map, or once it is closed, every task gives null. */
  function run(name, task, { caller, isAbandoned } = {}) {
    const send = async () => (thread && !isAbandoned?.() ? thread.run(task, { name }) : null);
    return caller ? inTurn(caller, send) : send();
  }

  async function close() {
    const closing = thread?.destroy();
    thread = undefined;
    await closing;
  }

  const { problem, warning } = (await run('status')) ?? {};
  if (problem) {
    await close();
    throw new SetupError(problem);
  }

  return {
    credit: mapFile && !elements ? '© OpenStreetMap contributors' : null,
    warning,
    close,
    streetsIn: async (box, options) => (await run('streetsIn', box, options)) ?? [],

    /** `{meters, rideMeters, line}`, or null where the map doesn't cover the ride. */
    async findRoute(from, to, options) {
      const route = await run('findRoute', { from, to }, options);
      return route && { ...toRide(route.cost), line: route.line };
    },

    /**
     * `{meters, rideMeters}` or null for each `[from, to]`. An `urgent` call needn't wait for other callers. It
     * never fails: an order that has been taken must be answered, if only with figures marked as estimates.
     */
    async measure(pairs, options = {}) {
      const name = options.urgent ? 'measureUrgently' : 'measure';
      const costs =
        thread && (await run(name, packEnds(pairs), options).catch((err) => thread && onError(err)));
      return pairs.map((pair, index) => toRide(costs?.[index]));
    },
  };
}
