import { range } from 'd3-array';
import { openIndex, UNITS_PER_DEGREE } from './graph.js';

/** Five decimals are about a metre. */
const rounded = (units) => Math.round((units / UNITS_PER_DEGREE) * 1e5) / 1e5;

/** The ways of an index that touch the box, from its centre outwards. */
function waysIn(index, box, mostWays) {
  const west = box.west * UNITS_PER_DEGREE;
  const south = box.south * UNITS_PER_DEGREE;
  const east = box.east * UNITS_PER_DEGREE;
  const north = box.north * UNITS_PER_DEGREE;
  const inBox = new Set(index.search(west, south, east, north));
  const count = Math.min(inBox.size, mostWays);
  if (count === 0) return [];
  return index.neighbors((west + east) / 2, (south + north) / 2, count, Infinity, (way) => inBox.has(way));
}

/** Returns `streetsIn(box, mostPoints)`. When not all fit, the bigger and more central streets are kept. */
export function createDrawing({ lat, lon, drawn }) {
  const layers = drawn.map((layer) => ({ ...layer, index: openIndex(layer.index) }));

  return function streetsIn(box, mostPoints) {
    const streets = [];
    let room = mostPoints;
    for (const { kind, first, last, index } of layers) {
      // A way has at least two points.
      for (const way of waysIn(index, box, Math.floor(room / 2))) {
        const line = range(first[way], last[way] + 1).map((at) => [rounded(lat[at]), rounded(lon[at])]);
        if (line.length > room) return streets;
        streets.push({ kind, line });
        room -= line.length;
      }
    }
    return streets;
  };
}
