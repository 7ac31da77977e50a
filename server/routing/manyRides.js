import { group } from 'd3-array';
import { INWARD, OUTWARD } from './graph.js';
import { createRideCache } from './rideCache.js';

/** Groups rides into `{hub, direction, rides}`. Each goes with the end that it shares with more others. */
function groupByHub(rides) {
  const leaving = group(rides, (ride) => ride.from);
  const arriving = group(rides, (ride) => ride.to);
  const isOutward = ({ from, to }) => leaving.get(from).length >= arriving.get(to).length;
  const isInward = (ride) => !isOutward(ride);

  const groups = [];
  for (const [hub, all] of leaving) groups.push({ hub, direction: OUTWARD, rides: all.filter(isOutward) });
  for (const [hub, all] of arriving) groups.push({ hub, direction: INWARD, rides: all.filter(isInward) });
  return groups.filter((each) => each.rides.length > 0);
}

/**
 * Returns `plan(ends)`, where `ends` has each ride's two latitudes and longitudes. It gives the `costs` that are
 * already known, and the `searches` to call for the rest.
 */
export function createPlanner({ placeAt, areJoined, findWays }) {
  const cache = createRideCache();

  /** Most points of one call come many times, and this finds them again faster than `placeAt` does. */
  function createPlaceFinder() {
    const byLat = new Map();
    return (lat, lon) => {
      const known = byLat.get(lat);
      if (known?.lon === lon) return known;
      const place = placeAt({ lat, lon });
      byLat.set(lat, place);
      return place;
    };
  }

  function search({ hub, direction, rides }, costs) {
    const others = rides.map(({ from, to }) => (direction === OUTWARD ? to : from));
    findWays(hub, others, direction).forEach(({ cost }, at) => {
      const { from, to, index } = rides[at];
      cache.set(from.id, to.id, cost);
      costs[index] = cost;
    });
  }

  return function plan(ends) {
    const placeOf = createPlaceFinder();
    const costs = new Float64Array(ends.length / 4);
    const unknown = [];
    for (let index = 0; index < costs.length; index++) {
      const from = placeOf(ends[4 * index], ends[4 * index + 1]);
      const to = placeOf(ends[4 * index + 2], ends[4 * index + 3]);
      const cost = areJoined(from, to) ? cache.get(from.id, to.id) : Infinity;
      if (cost === undefined) unknown.push({ from, to, index });
      else costs[index] = cost;
    }
    const searches = groupByHub(unknown).map((rides) => () => search(rides, costs));
    return { costs, searches };
  };
}
