import { bisectLeft } from 'd3-array';
import { classifyWay, isClosedBarrier } from './cycling.js';
import { cmBetween, pointAt, UNITS_PER_DEGREE } from './graph.js';

const MISSING = -(2 ** 31);

/** The nodes that the streets name. An extract's other nodes, which are most of them, are never held. */
function readNodes(each, nodeIds) {
  const ids = Float64Array.from(nodeIds)
    .sort()
    .filter((id, index, all) => id !== all[index - 1]);
  const [lat, lon] = [new Int32Array(ids.length).fill(MISSING), new Int32Array(ids.length)];
  const closed = new Uint8Array(ids.length);
  each('node', (node) => {
    const index = bisectLeft(ids, node.id);
    if (ids[index] !== node.id) return;
    lat[index] = Math.round(node.lat * UNITS_PER_DEGREE);
    lon[index] = Math.round(node.lon * UNITS_PER_DEGREE);
    closed[index] = isClosedBarrier(node.tags ?? {});
  });
  return { ids, lat, lon, closed };
}

/**
 * Lays a map's streets end to end, as `points` and the `ways` that run from a `first` to a `last` of them.
 * Ways meet where their points have the same `node`. `each` is what readMap returns.
 */
export function layWays(each) {
  const streets = [];
  const nodeIds = [];
  each('way', ({ tags, nodes: ids }) => {
    const street = classifyWay(tags);
    if (!street) return;
    streets.push({ street, count: ids.length });
    for (const id of ids) nodeIds.push(id);
  });
  const nodes = readNodes(each, nodeIds);

  const points = { lat: [], lon: [], along: [], node: [] };
  const ways = [];
  let nodeCount = nodes.ids.length;
  let way;

  function extend(street, node) {
    const at = points.lat.push(nodes.lat[node]) - 1;
    points.lon.push(nodes.lon[node]);
    // Each side of a closed gate gets a node of its own, so that the two don't meet.
    points.node.push(nodes.closed[node] ? nodeCount++ : node);
    points.along.push(
      way ? points.along[at - 1] + cmBetween(pointAt(points, at - 1), pointAt(points, at)) : 0,
    );
    if (way) way.last = at;
    else ways.push((way = { street, first: at, last: at }));
  }

  let next = 0;
  for (const { street, count } of streets) {
    way = null;
    for (const id of nodeIds.slice(next, (next += count))) {
      const node = bisectLeft(nodes.ids, id);
      // A cut-out extract's ways name nodes that it lacks, so a way may fall into several pieces.
      const missing = nodes.lat[node] === MISSING;
      if (way && nodes.closed[node]) extend(street, node);
      if (missing || nodes.closed[node]) way = null;
      if (!missing) extend(street, node);
    }
  }
  return { points, nodeCount, ways: ways.filter(({ first, last }) => first < last) };
}
