import { Piscina } from 'piscina';
import { SetupError } from '../common/errors.js';
import { createTurns } from '../common/turns.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { toRide } from './costs.js';

const CREDIT = '© OpenStreetMap contributors';

const unmeasured = (pairs) => pairs.map(() => null);

const NO_MAP = {
  credit: null,
  findRoute: async () => null,
  measure: async (pairs) => unmeasured(pairs),
  streetsIn: async () => [],
  close: async () => {},
};

/** Pairs of points as two typed arrays, which cross to a thread far faster than objects. */
function pack(pairs) {
  const indexes = new Map();
  const coordinates = [];
  const packed = new Uint32Array(2 * pairs.length);
  let next = 0;
  for (const pair of pairs) {
    for (const point of pair) {
      if (!indexes.has(point)) indexes.set(point, coordinates.push(point.lat, point.lon) / 2 - 1);
      packed[next++] = indexes.get(point);
    }
  }
  return { coordinates: Float64Array.from(coordinates), pairs: packed };
}

/**
 * The street map, on its own thread: a search across a large city would hold up every other request. Resolves
 * once routes work. `elements` are a made-up map's `{nodes, ways}`, to use in place of MAP_FILE.
 *
 * Each call takes `{caller, isAbandoned}`. The thread has one task of each caller at a time, and serves them in
 * turn, so that nobody's searches starve anyone else's.
 */
export async function openStreets({ mapFile, dataDir }, elements, log) {
  if (!elements && !mapFile) return NO_MAP;
  const thread = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { elements, mapFile, folder: dataDir === IN_MEMORY ? undefined : dataDir },
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: Number.MAX_SAFE_INTEGER,
    atomics: 'disabled',
    recordTiming: false,
    // The graph is outside the heap. A low limit makes V8 collect garbage before it has piled up.
    resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 },
  });
  const inTurn = createTurns();
  let closed = false;
  function run(name, task, { caller, isAbandoned } = {}) {
    // A task after the close would start a new thread.
    const send = async () => (closed || isAbandoned?.() ? null : thread.run(task, { name }));
    return caller ? inTurn(caller, send) : send();
  }

  try {
    const { problem, warning } = await run('status');
    if (problem) throw new SetupError(problem);
    if (warning) log?.warn(warning);
  } catch (error) {
    await thread.destroy();
    throw error;
  }

  return {
    credit: elements ? null : CREDIT,

    /** `{meters, rideMeters, line}`, or null where the map doesn't cover the ride. */
    async findRoute(from, to, options) {
      const route = await run('findRoute', { from, to }, options);
      return route && { ...toRide(route.cost), line: route.line };
    },

    /**
     * `{meters, rideMeters}` or null for each `[from, to]`. An `urgent` call needn't wait for other callers. It
     * never fails: an order that has been taken must be answered, if only with figures marked as estimates.
     */
    async measure(pairs, { urgent, ...options } = {}) {
      if (pairs.length === 0) return [];
      try {
        const costs = await run('measure', { ...pack(pairs), urgent }, options);
        return pairs.map((pair, index) => toRide(costs[index]));
      } catch (err) {
        if (!closed) log?.error({ err }, 'rides could not be measured');
        return unmeasured(pairs);
      }
    },

    streetsIn: async (box, options) => (await run('streetsIn', box, options)) ?? [],

    close() {
      closed = true;
      return thread.destroy();
    },
  };
}
