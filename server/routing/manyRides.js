import { group } from 'd3-array';
import { INWARD, OUTWARD } from './graph.js';
import { createRideCache } from './rideCache.js';

/**
 * Returns `plan(ends)`, where `ends` has each ride's two latitudes and longitudes. It gives the `costs` that are already
 * known, and the `searches` to call for the rest. A ride is searched from the end that it shares with more others.
 */
export function createPlanner({ placeAt, areJoined, findWays }) {
  const remembered = createRideCache();

  return (ends) => {
    // Most points come many times.
    const byLat = new Map();
    function placeOf(at) {
      const known = byLat.get(ends[at]);
      if (known?.lon === ends[at + 1]) return known;
      return byLat.set(ends[at], placeAt({ lat: ends[at], lon: ends[at + 1] })).get(ends[at]);
    }
    const costs = new Float64Array(ends.length / 4);
    const missing = [];
    for (let index = 0; index < costs.length; index++) {
      const [from, to] = [placeOf(4 * index), placeOf(4 * index + 2)];
      const cost = areJoined(from, to) ? remembered(from.id, to.id) : Infinity;
      if (cost === undefined) missing.push({ from, to, index });
      else costs[index] = cost;
    }

    function search(hub, rides, direction) {
      const others = rides.map(({ from, to }) => (direction === OUTWARD ? to : from));
      findWays(hub, others, direction).forEach(({ cost }, at) => {
        const { from, to, index } = rides[at];
        costs[index] = remembered(from.id, to.id, cost);
      });
    }

    const [leaving, arriving] = ['from', 'to'].map((end) => group(missing, (ride) => ride[end]));
    const directionOf = ({ from, to }) =>
      leaving.get(from).length >= arriving.get(to).length ? OUTWARD : INWARD;
    const searchesFrom = (hubs, direction) =>
      [...hubs].flatMap(([hub, all]) => {
        const rides = all.filter((ride) => directionOf(ride) === direction);
        return rides.length > 0 ? () => search(hub, rides, direction) : [];
      });
    return { costs, searches: [...searchesFrom(leaving, OUTWARD), ...searchesFrom(arriving, INWARD)] };
  };
}
