import { Piscina } from 'piscina';
import { estimateRideMeters, metersBetween, rideSeconds } from '../../rules/index.js';
import { unavailable } from '../common/errors.js';
import { readMap } from './readMap.js';

const NO_MAP = {
  credit: null,
  findLine: async () => null,
  measure: async (pairs) => pairs.map(() => null),
  streetsIn: async () => [],
  close: async () => {},
};
const MOST_WAITING = 500;

/** The street map, on its own thread: a search across a large city would hold up every other request. */
export async function openStreets({ mapFile }, given) {
  const map = given ?? (mapFile && readMap(mapFile));
  if (!map) return NO_MAP;
  const thread = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { ways: map.ways },
    minThreads: 1,
    maxThreads: 1,
  });
  async function run(name, task) {
    if (thread.queueSize >= MOST_WAITING) throw unavailable();
    return thread.run(task, { name });
  }
  return {
    credit: map.credit,
    findLine: (from, to) => run('findLine', { from, to }),
    async measure(pairs) {
      const rides = [];
      for (const [from, to] of pairs) {
        const line = await run('findLine', { from, to });
        const meters = line && Math.round(lengthOf(line));
        rides.push(line && { meters, rideMeters: meters });
      }
      return rides;
    },
    streetsIn: (box) => run('streetsIn', box),
    close: () => thread.destroy(),
  };
}

export const lengthOf = (line) =>
  line.slice(1).reduce((meters, point, at) => meters + metersBetween(line[at], point), 0);

export async function findRoute({ streets, locate }, ends) {
  const [from, to] = [locate(ends.from), ends.to];
  const line = await streets.findLine(from, to);
  const meters = Math.round(line ? lengthOf(line) : estimateRideMeters(from, to));
  return { meters, seconds: rideSeconds(meters), line: line ?? [from, to], estimated: !line };
}
