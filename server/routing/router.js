import KDBush from 'kdbush';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { metersBetween } from '../../rules/index.js';
import { longitudeScale, METERS_PER_DEGREE } from '../common/geo.js';
import { largestStronglyConnectedPart } from './connected.js';

/** A point further than this from any street is outside the map. */
const SNAP_METERS = 300;

function buildGraph(ways) {
  const graph = createGraph();
  for (const { ride, points } of ways.filter((way) => way.ride !== 'none')) {
    points.forEach((point) => graph.addNode(point.id, point));
    points.slice(1).forEach((to, index) => {
      const from = points[index];
      const meters = metersBetween(from, to);
      if (ride !== 'backward') graph.addLink(from.id, to.id, meters);
      if (ride !== 'forward') graph.addLink(to.id, from.id, meters);
    });
  }
  return graph;
}

/** Returns a function from a point to the nearest of `points`, or undefined if none is close. */
function createSnap(points) {
  const index = new KDBush(points.length);
  points.forEach(({ lat, lon }) => index.add(lon, lat));
  index.finish();
  return (point) => {
    const degrees = SNAP_METERS / METERS_PER_DEGREE / longitudeScale(point);
    let nearest = { meters: SNAP_METERS };
    for (const at of index.within(point.lon, point.lat, degrees)) {
      const meters = metersBetween(point, points[at]);
      if (meters < nearest.meters) nearest = { meters, point: points[at] };
    }
    return nearest.point;
  };
}

/** Returns `findLine(from, to)`: the shortest ride as a list of points, or null where the map doesn't cover it. */
export function createRouter(ways) {
  const graph = buildGraph(ways);
  // An end on an island, or up a one-way dead end, would have no route.
  const snap = createSnap(largestStronglyConnectedPart(graph).map((node) => node.data));
  const search = aStar(graph, {
    oriented: true,
    distance: (from, to, link) => link.data,
    heuristic: (from, to) => metersBetween(from.data, to.data),
  });

  return (from, to) => {
    const [start, end] = [snap(from), snap(to)];
    if (!start || !end) return null;
    if (start === end) return [from, to];
    // aStar gives its path backwards.
    const path = search.find(start.id, end.id).reverse();
    return [from, ...path.map(({ data: { lat, lon } }) => ({ lat, lon })), to];
  };
}
