import { range } from 'd3-array';
import { openIndex, UNITS_PER_DEGREE } from './graph.js';

/** Five decimals are about a metre. */
const rounded = (units) => Math.round((units / UNITS_PER_DEGREE) * 1e5) / 1e5;

/** Returns `streetsIn(box, mostPoints)`. When not all fit, the bigger and more central streets are kept. */
export function createDrawing({ lat, lon, drawn }) {
  const layers = drawn.map((layer) => ({ ...layer, index: openIndex(layer.index) }));

  return (box, mostPoints) => {
    const [west, south, east, north] = [box.west, box.south, box.east, box.north].map(
      (degrees) => degrees * UNITS_PER_DEGREE,
    );
    const [x, y] = [(west + east) / 2, (south + north) / 2];
    let room = mostPoints;
    return layers.flatMap(({ kind, first, last, index }) => {
      if (room < 2) return [];
      const inBox = new Set(index.search(west, south, east, north));
      return index
        .neighbors(x, y, Math.min(inBox.size, room >> 1), Infinity, (way) => inBox.has(way))
        .filter((way) => (room -= last[way] - first[way] + 1) >= 0)
        .map((way) => ({
          kind,
          line: range(first[way], last[way] + 1).map((at) => [rounded(lat[at]), rounded(lon[at])]),
        }));
    });
  };
}
