import { group, rollup } from 'd3-array';
import { LruMap } from 'toad-cache';
import { INWARD, OUTWARD } from './graph.js';

const RIDES_KEPT = 50_000;

const countBy = (rides, end) =>
  rollup(
    rides,
    (alike) => alike.length,
    (ride) => ride[end],
  );

/**
 * Returns `plan({coordinates, pairs})`, for rides between pairs of points: `coordinates` has each point's
 * latitude and longitude, and `pairs` each ride's two indexes. It gives the `costs` that are already known, and
 * the `searches` to call for the rest. Rides that share an end are found in one search from that end.
 */
export function createPlanner({ placeAt, areJoined, findWays }) {
  const known = new LruMap(RIDES_KEPT);

  return ({ coordinates, pairs }) => {
    const places = Array.from({ length: coordinates.length / 2 }, (_, index) =>
      placeAt(coordinates[2 * index], coordinates[2 * index + 1]),
    );
    const costs = new Float64Array(pairs.length / 2);
    const missing = new Map();
    for (let index = 0; index < costs.length; index++) {
      const [from, to] = [places[pairs[2 * index]], places[pairs[2 * index + 1]]];
      const key = `${from.id} ${to.id}`;
      const cost = areJoined(from, to) ? known.get(key) : Infinity;
      if (cost !== undefined) costs[index] = cost;
      else if (missing.has(key)) missing.get(key).indexes.push(index);
      else missing.set(key, { key, from, to, indexes: [index] });
    }

    function searchesFor(rides, hubEnd, otherEnd, direction) {
      return Array.from(
        group(rides, (ride) => ride[hubEnd]),
        ([hub, shared]) =>
          () => {
            const others = shared.map((ride) => ride[otherEnd]);
            findWays(hub, others, direction).forEach(({ cost }, at) => {
              known.set(shared[at].key, cost);
              for (const index of shared[at].indexes) costs[index] = cost;
            });
          },
      );
    }

    const rides = [...missing.values()];
    const [leaving, arriving] = [countBy(rides, 'from'), countBy(rides, 'to')];
    const byStart = group(rides, ({ from, to }) => leaving.get(from) >= arriving.get(to));
    const searches = [
      ...searchesFor(byStart.get(true) ?? [], 'from', 'to', OUTWARD),
      ...searchesFor(byStart.get(false) ?? [], 'to', 'from', INWARD),
    ];
    return { costs, searches };
  };
}
