import Flatbush from 'flatbush';
import { findParts } from './connected.js';
import { STREET_KINDS } from './cycling.js';
import { bothModes, edgeCm, INWARD, modeOf, MODES, OUTWARD } from './graph.js';
import { layWays } from './layWays.js';

const toTyped = (lists) =>
  Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, Int32Array.from(list)]));

function cutAtJunctions(ways, nodeOf, nodeCount) {
  const uses = new Uint32Array(nodeCount);
  for (const { first, last } of ways) for (let at = first; at <= last; at++) uses[nodeOf[at]]++;

  const edges = { first: [], last: [], from: [], to: [], modes: [], hasDoors: [], point: [] };
  const junctions = new Int32Array(nodeCount).fill(-1);
  function junctionAt(at) {
    if (junctions[nodeOf[at]] < 0) junctions[nodeOf[at]] = edges.point.push(at) - 1;
    return junctions[nodeOf[at]];
  }

  for (const { street, first, last } of ways) {
    for (let start = first, at = first + 1; at <= last; at++) {
      if (at < last && uses[nodeOf[at]] < 2) continue;
      edges.first.push(start);
      edges.last.push(at);
      edges.from.push(junctionAt(start));
      edges.to.push(junctionAt(at));
      edges.modes.push(bothModes(MODES[street.forward], MODES[street.backward]));
      edges.hasDoors.push(street.hasDoors);
      start = at;
    }
  }
  return toTyped(edges);
}

/** Lists each junction's edges side by side, which is all that a search reads. */
function listArcs(graph) {
  const { from, to, modes, point } = graph;
  const firstArc = new Int32Array(point.length + 1);
  for (const ends of [from, to]) for (const junction of ends) firstArc[junction + 1]++;
  for (let junction = 0; junction < point.length; junction++) firstArc[junction + 1] += firstArc[junction];

  const [arcTo, arcEdge, arcCm] = Array.from({ length: 3 }, () => new Int32Array(2 * from.length));
  const arcModes = new Uint8Array(2 * from.length);
  const free = firstArc.slice();
  function add(edge, here, there, bothWays) {
    const arc = free[here]++;
    [arcTo[arc], arcEdge[arc], arcCm[arc], arcModes[arc]] = [there, edge, edgeCm(graph, edge), bothWays];
  }
  modes.forEach((both, edge) => {
    add(edge, from[edge], to[edge], both);
    add(edge, to[edge], from[edge], bothModes(modeOf(both, INWARD), modeOf(both, OUTWARD)));
  });
  return { firstArc, arcTo, arcEdge, arcCm, arcModes };
}

/** The bytes of a spatial index over runs of points, each from one of `first` to the matching `last`. */
function indexRuns({ lat, lon }, first, last) {
  const index = new Flatbush(first.length, 16, Int32Array);
  first.forEach((start, run) => {
    const [xs, ys] = [lon, lat].map((all) => all.subarray(start, last[run] + 1));
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  });
  index.finish();
  return new Uint8Array(index.data);
}

function indexDrawn(graph, ways) {
  return STREET_KINDS.flatMap((kind) => {
    const alike = ways.filter(({ street }) => street.kind === kind);
    const [first, last] = ['first', 'last'].map((end) => Int32Array.from(alike, (way) => way[end]));
    return alike.length > 0 ? { kind, first, last, index: indexRuns(graph, first, last) } : [];
  });
}

/** The graph that graph.js describes, or null if the map has no street to go along. */
export function buildGraph(each) {
  const { points, nodeCount, ways } = layWays(each);
  const { node, ...shapes } = toTyped(points);
  const open = ways.filter(({ street }) => street.forward !== 'closed' || street.backward !== 'closed');
  const { hasDoors, ...edges } = cutAtJunctions(open, node, nodeCount);
  const graph = { ...shapes, ...edges };
  Object.assign(graph, listArcs(graph));
  const part = findParts(graph);

  // A trip that began on an islet, or where it could not leave, would have no route.
  const isJoined = (edge) => part[edges.from[edge]] > 0 && part[edges.from[edge]] === part[edges.to[edge]];
  const joinable = Int32Array.from(hasDoors.keys()).filter((edge) => hasDoors[edge] && isJoined(edge));
  if (joinable.length === 0) return null;
  const [first, last] = [edges.first, edges.last].map((ends) => joinable.map((edge) => ends[edge]));
  const doors = { edges: joinable, index: indexRuns(graph, first, last) };
  return { ...graph, part, doors, drawn: indexDrawn(graph, ways) };
}
