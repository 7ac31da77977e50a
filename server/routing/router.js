import { range } from 'd3-array';
import { LruMap } from 'toad-cache';
import { cmBetween, costOf, edgeOf, INWARD, MODES, NO_ARC, OUTWARD, reverseOf, toPoint } from './graph.js';
import { createJoiner } from './joins.js';
import { createSearch } from './search.js';

const PLACES_KEPT = 10_000;

const walking = (cm) => costOf(MODES.push, cm);
const pointOf = (join) => toPoint(join.y, join.x);

/** Finds the quickest ways between places, which `placeAt` makes from points. */
export function createRouter(graph) {
  const { arcTo, arcEnd, arcMode, along } = graph;
  const joinsOf = createJoiner(graph);
  const search = createSearch(graph);
  const places = new LruMap(PLACES_KEPT);
  let placeCount = 0;

  function placeAt({ lat, lon }) {
    const key = `${lat},${lon}`;
    const known = places.get(key);
    if (known) return known;
    placeCount += 1;
    const place = { id: placeCount, lat, lon, joins: joinsOf({ lat, lon }) };
    places.set(key, place);
    return place;
  }

  /** How far along its way an arc ends. */
  const endOf = (arc) => along[arcEnd[arc]];

  const areJoined = (start, end) => start.joins.length > 0 && start.joins[0].part === end.joins[0]?.part;

  /** The cost of going from a join to another spot on its edge or, if INWARD, the other way. */
  function costAlong(join, end, direction) {
    const arc = end > join.along ? join.arc : reverseOf(join.arc);
    return costOf(arcMode[arc ^ direction], Math.abs(end - join.along));
  }

  /** The junctions by which a place is left or, if INWARD, entered. */
  function entrancesOf({ joins }, direction) {
    const entrances = [];
    for (const join of joins) {
      for (let arc = join.arc; arc <= join.arc + 1; arc++) {
        const cost = walking(join.gap) + costAlong(join, endOf(arc), direction);
        if (cost < Infinity) entrances.push({ join, arc, junction: arcTo[arc], cost });
      }
    }
    return entrances;
  }

  /** The best way that passes no junction: straight across if that is nearer than the streets, or along one. */
  function nearWay(hub, other, direction) {
    const cm = cmBetween(hub, other);
    if (cm <= hub.joins[0].gap + other.joins[0].gap) return { cost: walking(cm) };
    let best = { cost: Infinity };
    for (const start of hub.joins) {
      for (const end of other.joins) {
        if (start.arc !== end.arc) continue;
        const cost = walking(start.gap + end.gap) + costAlong(start, end.along, direction);
        if (cost < best.cost) best = { cost, start, end };
      }
    }
    return best;
  }

  /** In one search, the best way from `hub` to each of the `others` or, if INWARD, from each of them. */
  function findWays(hub, others, direction) {
    const opposite = direction === OUTWARD ? INWARD : OUTWARD;
    const entrances = others.map((other) => entrancesOf(other, opposite));
    search.run(entrancesOf(hub, direction), entrances, direction);
    function better(best, entrance) {
      const cost = search.costs[entrance.junction] + entrance.cost;
      return cost < best.cost ? { cost, entrance } : best;
    }
    return others.map((other, index) => entrances[index].reduce(better, nearWay(hub, other, direction)));
  }

  /** The points that lie on an arc's edge, past `start` and up to `end`, as the edge is walked that way. */
  function pointsOn(arc, start, end) {
    const forward = 2 * edgeOf(arc);
    const isPassed = (cm) => cm !== start && cm >= Math.min(start, end) && cm <= Math.max(start, end);
    const points = range(arcEnd[reverseOf(forward)], arcEnd[forward] + 1)
      .filter((at) => isPassed(along[at]))
      .map((at) => toPoint(graph.lat[at], graph.lon[at]));
    return start < end ? points : points.reverse();
  }

  function lineOfNearWay({ start, end }) {
    if (!start) return [];
    return [pointOf(start), ...pointsOn(start.arc, start.along, end.along), pointOf(end)];
  }

  /** The line that the last search found outwards from `place`. It is traced back from its `last` entrance. */
  function lineThroughJunctions(place, last) {
    const arcs = [];
    let { junction } = last;
    while (search.arrivals[junction] !== NO_ARC) {
      const arc = search.arrivals[junction];
      arcs.push(arc);
      junction = arcTo[reverseOf(arc)];
    }
    const wasTaken = (entrance) => entrance.junction === junction && entrance.cost === search.costs[junction];
    const first = entrancesOf(place, OUTWARD).find(wasTaken);
    return [
      pointOf(first.join),
      ...pointsOn(first.arc, first.join.along, endOf(first.arc)),
      ...arcs.reverse().flatMap((arc) => pointsOn(arc, endOf(reverseOf(arc)), endOf(arc))),
      ...pointsOn(last.arc, endOf(last.arc), last.join.along),
      pointOf(last.join),
    ];
  }

  /** `{cost, line}` between two points, or null where the map doesn't cover the ride. */
  function findRoute(from, to) {
    const [start, end] = [placeAt(from), placeAt(to)];
    if (!areJoined(start, end)) return null;
    const [way] = findWays(start, [end], OUTWARD);
    const line = way.entrance ? lineThroughJunctions(start, way.entrance) : lineOfNearWay(way);
    return { cost: way.cost, line: [from, ...line, to] };
  }

  return { placeAt, areJoined, findWays, findRoute };
}
