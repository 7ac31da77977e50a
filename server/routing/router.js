import { range } from 'd3-array';
import { LruMap } from 'toad-cache';
import { cmBetween, costOf, MODES, OUTWARD, toPoint } from './graph.js';
import { createJoiner } from './joins.js';
import { createSearch } from './search.js';

const PLACES_KEPT = 10_000;

const walking = (cm) => costOf(MODES.push, cm);

/** Finds the quickest ways between places, which `placeAt` makes from points. */
export function createRouter(graph) {
  const { arcTo, arcEnd, arcMode, along } = graph;
  const joinsOf = createJoiner(graph);
  const search = createSearch(graph);
  const places = new LruMap(PLACES_KEPT);
  let placeCount = 0;

  function placeAt({ lat, lon }) {
    const key = `${lat},${lon}`;
    if (!places.get(key)) places.set(key, { id: ++placeCount, lat, lon, joins: joinsOf({ lat, lon }) });
    return places.get(key);
  }

  const areJoined = (start, end) => start.joins.length > 0 && start.joins[0].part === end.joins[0]?.part;

  /** The cost of going from a join to another spot on its edge or, if INWARD, the other way. */
  const costAlong = (join, end, direction) =>
    costOf(arcMode[(end > join.along ? join.arc : join.arc + 1) ^ direction], Math.abs(end - join.along));

  /** The junctions by which a place is left or, if INWARD, entered. */
  function gatesOf({ joins }, direction) {
    const gates = [];
    for (const join of joins) {
      for (let arc = join.arc; arc <= join.arc + 1; arc++) {
        const cost = walking(join.gap) + costAlong(join, along[arcEnd[arc]], direction);
        if (cost < Infinity) gates.push({ join, arc, junction: arcTo[arc], cost });
      }
    }
    return gates;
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
    const gates = others.map((other) => gatesOf(other, direction ^ 1));
    search.run(gatesOf(hub, direction), gates, direction);
    function better(best, gate) {
      const cost = search.costs[gate.junction] + gate.cost;
      return cost < best.cost ? { cost, gate } : best;
    }
    return others.map((other, index) => gates[index].reduce(better, nearWay(hub, other, direction)));
  }

  /** The points that lie on an arc's edge, past `start` and up to `end`, as the edge is walked that way. */
  function pointsOn(arc, start, end) {
    const points = range(arcEnd[arc | 1], arcEnd[arc & ~1] + 1)
      .filter((at) => along[at] !== start && (along[at] - start) * (along[at] - end) <= 0)
      .map((at) => toPoint(graph.lat[at], graph.lon[at]));
    return start < end ? points : points.reverse();
  }

  /** The line of a way that the last search found outwards from `place`. It is traced from its end. */
  function lineOf({ start, end, gate }, place) {
    const spot = ({ y, x }) => toPoint(y, x);
    if (!gate) return start ? [spot(start), ...pointsOn(start.arc, start.along, end.along), spot(end)] : [];
    const endOf = (arc) => along[arcEnd[arc]];
    const stretches = [[spot(gate.join)], pointsOn(gate.arc, endOf(gate.arc), gate.join.along)];
    let { junction } = gate;
    for (let arc; (arc = search.arrivals[junction]) >= 0; junction = arcTo[arc ^ 1]) {
      stretches.push(pointsOn(arc, endOf(arc ^ 1), endOf(arc)));
    }
    const isTaken = (each) => each.junction === junction && each.cost === search.costs[junction];
    const { join, arc } = gatesOf(place, OUTWARD).find(isTaken);
    return [spot(join), ...pointsOn(arc, join.along, endOf(arc)), ...stretches.reverse().flat()];
  }

  /** `{cost, line}` between two points, or null where the map doesn't cover the ride. */
  function findRoute(from, to) {
    const [start, end] = [placeAt(from), placeAt(to)];
    if (!areJoined(start, end)) return null;
    const [way] = findWays(start, [end], OUTWARD);
    return { cost: way.cost, line: [from, ...lineOf(way, start), to] };
  }

  return { placeAt, areJoined, findWays, findRoute };
}
