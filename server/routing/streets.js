import { Piscina } from 'piscina';
import { createKeyedQueue, SetupError } from '../common/index.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { toRide } from './graph.js';
import { fingerprintOf } from './keptGraph.js';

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
  pairs.forEach(([from, to], index) => {
    ends[4 * index] = from.lat;
    ends[4 * index + 1] = from.lon;
    ends[4 * index + 2] = to.lat;
    ends[4 * index + 3] = to.lon;
  });
  return ends;
}

/** Resolves to `{thread, warning}` once routes work. With no map there is no thread. */
async function startThread({ mapFile, dataDir }, elements) {
  if (!elements && !mapFile) return {};
  const folder = dataDir === IN_MEMORY ? undefined : dataDir;
  // Taken here, so that a thread that is restarted finds the kept graph whatever has become of the map.
  const fingerprint = elements ? undefined : await fingerprintOf(mapFile);
  const thread = new Piscina({ ...THREAD, workerData: { elements, mapFile, fingerprint, folder } });
  const { problem, warning } = await thread.run(null, { name: 'status' });
  if (problem) {
    await thread.destroy();
    throw new SetupError(problem);
  }
  return { thread, warning };
}

/**
 * The street map, on its own thread: a search across a large city would hold up every other request. Resolves
 * once routes work. `elements` are a made-up map's `{nodes, ways}`, to use in place of MAP_FILE.
 *
 * Each call takes `{caller, isAbandoned}`. The thread has one task of each caller at a time, and serves them in
 * turn, so that nobody's searches starve anyone else's.
 */
export async function openStreets({ mapFile, dataDir }, elements, onError) {
  const { thread, warning } = await startThread({ mapFile, dataDir }, elements);
  const queueByCaller = createKeyedQueue();
  let isOpen = Boolean(thread);
  // A thread that fails between tasks is replaced, but an error that nobody hears would end the server.
  thread?.on('error', (error) => onError(error));

  /** Gives null with no map, or if the thread fails: a courier is better served by an estimate than an error. */
  function run(name, task, { caller, isAbandoned } = {}) {
    async function send() {
      if (!isOpen || isAbandoned?.()) return null;
      try {
        return await thread.run(task, { name });
      } catch (error) {
        if (isOpen) onError(error);
        return null;
      }
    }
    return caller ? queueByCaller(caller, send) : send();
  }

  async function close() {
    isOpen = false;
    await thread?.destroy();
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

    /** `{meters, rideMeters}` or null for each `[from, to]`. An `urgent` call needn't wait for other callers. */
    async measure(pairs, options = {}) {
      const name = options.urgent ? 'measureUrgently' : 'measure';
      const costs = isOpen ? await run(name, packEnds(pairs), options) : null;
      return pairs.map((pair, index) => toRide(costs?.[index]));
    },
  };
}
