import { extent, max, merge } from 'd3-array';
import FlatQueue from 'flatqueue';
import { longitudeScale, METERS_PER_DEGREE } from '../common/index.js';
import { costOf, edgeOf, MODES, NO_ARC, RIDDEN_CM, UNITS_PER_DEGREE } from './graph.js';

/** Just under the least that a unit of latitude can cost, so that the search never overrates what is left. */
const UNIT_COST = ((0.999 * METERS_PER_DEGREE * 100) / UNITS_PER_DEGREE) * RIDDEN_CM;

/** A* over the junctions, towards a box of targets. What a search finds holds until the next one. */
export function createSearch({ xs, ys, firstArc, nextArc, arcTo, arcMode, cm }) {
  const scale = longitudeScale({ lat: max(ys, Math.abs) / UNITS_PER_DEGREE });
  const costs = new Float64Array(xs.length);
  /** The arc by which each junction was reached, or NO_ARC where the search began. */
  const arrivals = new Int32Array(xs.length);
  // Marks hold the number of the search that set them, so nothing is cleared between searches.
  const seen = new Uint32Array(xs.length);
  const settled = new Uint32Array(xs.length);
  const wanted = new Uint32Array(xs.length);
  // Each arc is followed at most once. The rest is room for where a search starts.
  const queue = new FlatQueue(arcTo.length + 1000);
  let mark = 0;
  let targetBox;

  function reach(junction, cost, arc) {
    if (seen[junction] === mark && cost >= costs[junction]) return;
    seen[junction] = mark;
    costs[junction] = cost;
    arrivals[junction] = arc;
    const { west, east, south, north } = targetBox;
    const dx = Math.max(0, west - xs[junction], xs[junction] - east) * scale;
    const dy = Math.max(0, south - ys[junction], ys[junction] - north);
    queue.push(junction, cost + Math.sqrt(dx * dx + dy * dy) * UNIT_COST);
  }

  /** Marks the entrances' junctions as wanted, and returns how many there are. */
  function aimAt(entrances) {
    const junctions = [];
    for (const { junction } of entrances) {
      if (wanted[junction] !== mark) junctions.push(junction);
      wanted[junction] = mark;
    }
    const [west, east] = extent(junctions, (junction) => xs[junction]);
    const [south, north] = extent(junctions, (junction) => ys[junction]);
    targetBox = { west, east, south, north };
    return junctions.length;
  }

  /** Finds the cost from the entrances in `starts` to all those in the lists of `targets`, or from them if INWARD. */
  function run(starts, targets, direction) {
    mark += 1;
    queue.clear();
    let left = aimAt(merge(targets));
    for (const { junction, cost } of starts) reach(junction, cost, NO_ARC);

    while (left > 0 && queue.length > 0) {
      const junction = queue.pop();
      if (settled[junction] === mark) continue;
      settled[junction] = mark;
      if (wanted[junction] === mark) left -= 1;
      const cost = costs[junction];
      for (let arc = firstArc[junction]; arc !== NO_ARC; arc = nextArc[arc]) {
        const mode = arcMode[arc ^ direction];
        if (mode !== MODES.closed) reach(arcTo[arc], cost + costOf(mode, cm[edgeOf(arc)]), arc);
      }
    }
  }

  return { run, costs, arrivals };
}
