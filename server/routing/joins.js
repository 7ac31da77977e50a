import { longitudeScale, METERS_PER_DEGREE } from '../common/index.js';
import { openIndex, UNITS_PER_DEGREE } from './graph.js';

/** A point further than the last of these from any street is outside the map. */
const SEARCH_METERS = [50, 300];
/** A door may open onto a street a little further off than the nearest: the road as well as its pavement. */
const SLACK_METERS = 20;
const MOST_JOINS = 12;
const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;

/**
 * Returns `joinsOf(point)`: where a trip from or to the point may join the streets, nearest first. Each join has
 * its edge's first `arc` and `part`, its `x` and `y`, its centimetres `along` the way, and its `gap` from the point.
 */
export function createJoiner({ lat, lon, along, arcEnd, arcTo, part, doors }) {
  const index = openIndex(doors.index);

  function nearestOn(arc, x, y, scale) {
    let [least, at, share] = [Infinity, 0, 0];
    for (let point = arcEnd[arc + 1]; point < arcEnd[arc]; point++) {
      const [east, north] = [(x - lon[point]) * scale, y - lat[point]];
      const [dx, dy] = [(lon[point + 1] - lon[point]) * scale, lat[point + 1] - lat[point]];
      const foot = Math.max(0, Math.min(1, (east * dx + north * dy) / (dx * dx + dy * dy) || 0));
      const squared = (east - foot * dx) ** 2 + (north - foot * dy) ** 2;
      if (squared < least) [least, at, share] = [squared, point, foot];
    }
    const there = (values) => Math.round(values[at] + share * (values[at + 1] - values[at]));
    const gap = Math.round(Math.sqrt(least) * METERS_PER_UNIT * 100);
    return { arc, part: part[arcTo[arc]], x: there(lon), y: there(lat), along: there(along), gap };
  }

  return (point) => {
    const [x, y, scale] = [point.lon * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE, longitudeScale(point)];
    for (const meters of SEARCH_METERS) {
      const reach = (meters + SLACK_METERS) / METERS_PER_UNIT;
      const joins = index
        .search(x - reach / scale, y - reach, x + reach / scale, y + reach)
        .map((item) => nearestOn(doors.arcs[item], x, y, scale))
        .sort((a, b) => a.gap - b.gap);
      const [nearest] = joins;
      if (!(nearest?.gap <= meters * 100)) continue;
      const isClose = (join) => join.gap <= nearest.gap + SLACK_METERS * 100 && join.part === nearest.part;
      return joins.filter(isClose).slice(0, MOST_JOINS);
    }
    return [];
  };
}
