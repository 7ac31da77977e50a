import { LruMap } from 'toad-cache';
import { costOf, walking } from './costs.js';
import { cmBetween, edgeCm, INWARD, modeOf, OUTWARD } from './graph.js';
import { createJoiner } from './joins.js';
import { traceLine } from './line.js';
import { createSearch } from './search.js';

const PLACES_KEPT = 10_000;

const opposite = (direction) => (direction === OUTWARD ? INWARD : OUTWARD);

/** Finds the quickest ways between places, which `placeAt` makes from points. */
export function createRouter(graph) {
  const { from, to, modes, part } = graph;
  const joinsOf = createJoiner(graph);
  const search = createSearch(graph);
  const places = new LruMap(PLACES_KEPT);
  let placeCount = 0;

  function placeAt(lat, lon) {
    const key = `${lat},${lon}`;
    let place = places.get(key);
    if (!place) {
      const joins = joinsOf({ lat, lon });
      place = { id: ++placeCount, lat, lon, joins, part: joins.length > 0 && part[from[joins[0].edge]] };
      places.set(key, place);
    }
    return place;
  }

  /** The cost of going between two spots on one edge, from `start` to `end` or, if INWARD, the other way. */
  const costAlong = (edge, start, end, direction) =>
    costOf(modeOf(modes[edge], end > start ? direction : opposite(direction)), Math.abs(end - start));

  /** The junctions by which a place is left or, if INWARD, entered. */
  function gatesOf({ joins }, direction) {
    const gates = [];
    function add(join, junction, along) {
      const cost = walking(join.gap) + costAlong(join.edge, join.along, along, direction);
      if (cost < Infinity) gates.push({ join, junction, along, cost });
    }
    for (const join of joins) {
      add(join, from[join.edge], 0);
      add(join, to[join.edge], edgeCm(graph, join.edge));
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
        if (start.edge !== end.edge) continue;
        const cost = walking(start.gap + end.gap) + costAlong(start.edge, start.along, end.along, direction);
        if (cost < best.cost) best = { cost, start, end };
      }
    }
    return best;
  }

  /** In one search, the best way from `hub` to each of the `others` or, if INWARD, from each of them. */
  function findWays(hub, others, direction) {
    const gates = others.map((other) => gatesOf(other, opposite(direction)));
    const targets = [];
    for (const each of gates) for (const { junction } of each) targets.push(junction);
    search.run(gatesOf(hub, direction), targets, direction);
    return others.map((other, index) =>
      gates[index].reduce(
        (best, gate) => {
          const cost = search.costs[gate.junction] + gate.cost;
          return cost < best.cost ? { cost, gate } : best;
        },
        nearWay(hub, other, direction),
      ),
    );
  }

  const areJoined = (start, end) => Boolean(start.part) && start.part === end.part;

  /** `{cost, line}` between two points, or null where the map doesn't cover the ride. */
  function findRoute(...ends) {
    const [start, end] = ends.map(({ lat, lon }) => placeAt(lat, lon));
    if (!areJoined(start, end)) return null;
    const [way] = findWays(start, [end], OUTWARD);
    const line = traceLine(graph, search, way, gatesOf(start, OUTWARD));
    return { cost: way.cost, line: [ends[0], ...line, ends[1]] };
  }

  return { placeAt, areJoined, findWays, findRoute };
}
