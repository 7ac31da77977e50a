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
    let nearest = { squared: Infinity, point: 0, share: 0 };
    for (let point = arcEnd[arc + 1]; point < arcEnd[arc]; point++) {
      const east = (x - lon[point]) * scale;
      const north = y - lat[point];
      const dx = (lon[point + 1] - lon[point]) * scale;
      const dy = lat[point + 1] - lat[point];
      // How far towards the next point the nearest spot lies. Two points may be at one place.
      const projected = (east * dx + north * dy) / (dx * dx + dy * dy) || 0;
      const share = Math.max(0, Math.min(1, projected));
      const squared = (east - share * dx) ** 2 + (north - share * dy) ** 2;
      if (squared < nearest.squared) nearest = { squared, point, share };
    }
    const { squared, point, share } = nearest;
    const atSpot = (values) => Math.round(values[point] + share * (values[point + 1] - values[point]));
    const gap = Math.round(Math.sqrt(squared) * METERS_PER_UNIT * 100);
    return { arc, part: part[arcTo[arc]], x: atSpot(lon), y: atSpot(lat), along: atSpot(along), gap };
  }

  function joinsWithin(meters, point) {
    const x = point.lon * UNITS_PER_DEGREE;
    const y = point.lat * UNITS_PER_DEGREE;
    const scale = longitudeScale(point);
    const reach = meters / METERS_PER_UNIT;
    return index
      .search(x - reach / scale, y - reach, x + reach / scale, y + reach)
      .map((item) => nearestOn(doors.arcs[item], x, y, scale))
      .sort((a, b) => a.gap - b.gap);
  }

  return function joinsOf(point) {
    for (const meters of SEARCH_METERS) {
      const joins = joinsWithin(meters + SLACK_METERS, point);
      const [nearest] = joins;
      if (!nearest || nearest.gap > meters * 100) continue;
      const isClose = (join) => join.gap <= nearest.gap + SLACK_METERS * 100 && join.part === nearest.part;
      return joins.filter(isClose).slice(0, MOST_JOINS);
    }
    return [];
  };
}
