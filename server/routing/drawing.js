import { boundsOf, centreOf, metersBetween } from '../../rules/index.js';

const IMPORTANCE = { major: 0, minor: 1, path: 2 };

const overlaps = (a, b) => a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
/** Five decimals are about a metre. */
const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

/** Returns `streetsIn(box, mostPoints)`. When not all fit, the bigger and more central streets are kept. */
export function createDrawing(ways) {
  const bounded = ways.map((way) => ({ ...way, bounds: boundsOf(way.points) }));
  return (box, mostPoints) => {
    const centre = centreOf(box);
    let room = mostPoints;
    return bounded
      .filter(({ bounds }) => overlaps(bounds, box))
      .map(({ kind, points }) => ({ kind, points, meters: metersBetween(centre, points[0]) }))
      .sort((a, b) => IMPORTANCE[a.kind] - IMPORTANCE[b.kind] || a.meters - b.meters)
      .filter(({ points }) => (room -= points.length) >= 0)
      .map(({ kind, points }) => ({
        kind,
        line: points.map(({ lat, lon }) => [rounded(lat), rounded(lon)]),
      }));
  };
}
