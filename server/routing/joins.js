import { longitudeScale, METERS_PER_DEGREE } from '../common/geo.js';
import { openIndex, UNITS_PER_DEGREE } from './graph.js';

/** A point further than the last of these from any street is outside the map. */
const SEARCH_METERS = [50, 300];
/** A door may open onto a street a little further off than the nearest: the road as well as its pavement. */
const SLACK_METERS = 20;
const MOST_JOINS = 12;
const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;

/**
 * Returns `joinsOf(point)`: where a trip from or to the point may join the streets, nearest first. Each join has
 * its `edge`, the centimetres `along` that edge, and the `gap` in centimetres from the point.
 */
export function createJoiner({ lat, lon, along, first, last, from, part, doors }) {
  const index = openIndex(doors.index);

  function nearestOn(edge, x, y, scale) {
    let [least, at] = [Infinity, 0];
    for (let point = first[edge]; point < last[edge]; point++) {
      const [east, north] = [(x - lon[point]) * scale, y - lat[point]];
      const [dx, dy] = [(lon[point + 1] - lon[point]) * scale, lat[point + 1] - lat[point]];
      const share = Math.max(0, Math.min(1, (east * dx + north * dy) / (dx * dx + dy * dy) || 0));
      const squared = (east - share * dx) ** 2 + (north - share * dy) ** 2;
      if (squared >= least) continue;
      least = squared;
      at = along[point] + share * (along[point + 1] - along[point]);
    }
    const gap = Math.round(Math.sqrt(least) * METERS_PER_UNIT * 100);
    return { edge, along: Math.round(at - along[first[edge]]), gap };
  }

  return (point) => {
    const [x, y, scale] = [point.lon * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE, longitudeScale(point)];
    for (const meters of SEARCH_METERS) {
      const reach = (meters + SLACK_METERS) / METERS_PER_UNIT;
      const joins = index
        .search(x - reach / scale, y - reach, x + reach / scale, y + reach)
        .map((item) => nearestOn(doors.edges[item], x, y, scale))
        .sort((a, b) => a.gap - b.gap);
      const [nearest] = joins;
      if (!(nearest?.gap <= meters * 100)) continue;
      return joins
        .filter(({ gap }) => gap <= nearest.gap + SLACK_METERS * 100)
        .filter(({ edge }) => part[from[edge]] === part[from[nearest.edge]])
        .slice(0, MOST_JOINS);
    }
    return [];
  };
}
