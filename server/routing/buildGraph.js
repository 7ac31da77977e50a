import { range } from 'd3-array';
import Flatbush from 'flatbush';
import { findParts } from './connected.js';
import { classifyWay, isClosedBarrier, STREET_KINDS } from './cycling.js';
import { cmBetween, MODES, toPoint, UNITS_PER_DEGREE } from './graph.js';

/** The map's streets, each with its `nodes`. An extract's other nodes, which are most of them, are never held. */
function readStreets(each) {
  const [ways, nodes] = [[], new Map()];
  each('way', ({ tags, nodes: ids }) => {
    const street = classifyWay(tags);
    if (!street) return;
    ways.push({ street, ids });
    for (const id of ids) nodes.set(id, null);
  });
  each('node', ({ id, lat, lon, tags = {} }) => {
    if (!nodes.has(id)) return;
    const [y, x] = [lat, lon].map((degrees) => Math.round(degrees * UNITS_PER_DEGREE));
    nodes.set(id, { y, x, closed: isClosedBarrier(tags), uses: 0, junction: null });
  });

  return ways.flatMap(({ street, ids }) => {
    const pieces = [[]];
    for (const node of ids.map((id) => nodes.get(id))) {
      // A cut-out extract's ways name nodes that it lacks.
      if (!node) pieces.push([]);
      else if (node.closed) {
        // Each side of a closed gate gets a node of its own, so that the two don't meet.
        pieces.at(-1).push({ ...node });
        pieces.push([{ ...node }]);
      } else {
        pieces.at(-1).push(node);
        node.uses += 1;
      }
    }
    return pieces.filter((piece) => piece.length > 1).map((piece) => ({ ...street, nodes: piece }));
  });
}

/** Lays the streets' points end to end, noting where each street's `first` is, and cuts them into edges. */
function layOut(streets) {
  const points = { lat: [], lon: [], along: [] };
  const arcs = { cm: [], hasDoors: [], arcTo: [], arcEnd: [], arcMode: [], nextArc: [] };
  const junctions = { xs: [], ys: [], firstArc: [] };

  function junctionAt(node) {
    if (node.junction !== null) return node.junction;
    junctions.xs.push(node.x);
    junctions.ys.push(node.y);
    return (node.junction = junctions.firstArc.push(-1) - 1);
  }

  function addArc({ nodes, first }, start, end, mode) {
    const from = junctionAt(nodes[start]);
    arcs.arcTo.push(junctionAt(nodes[end]));
    arcs.arcEnd.push(first + end);
    arcs.arcMode.push(MODES[mode]);
    junctions.firstArc[from] = arcs.nextArc.push(junctions.firstArc[from]) - 1;
  }

  for (const street of streets) {
    let [start, along, previous] = [0, 0, null];
    street.first = points.lat.length;
    street.nodes.forEach(({ y, x, uses }, at, { length }) => {
      along += previous ? cmBetween(previous, toPoint(y, x)) : 0;
      previous = toPoint(y, x);
      points.lat.push(y);
      points.lon.push(x);
      points.along.push(along);
      if (at === 0 || (uses < 2 && at < length - 1)) return;
      addArc(street, start, at, street.forward);
      addArc(street, at, start, street.backward);
      arcs.cm.push(along - points.along[street.first + start]);
      arcs.hasDoors.push(street.hasDoors);
      start = at;
    });
  }
  const lists = Object.entries({ ...points, ...arcs, ...junctions });
  return Object.fromEntries(lists.map(([name, list]) => [name, Int32Array.from(list)]));
}

/** The bytes of a spatial index over `items`. `endsOf(item)` gives its first and last point. */
function indexOf({ lat, lon }, items, endsOf) {
  const index = new Flatbush(items.length, 16, Int32Array);
  for (const item of items) {
    const [first, last] = endsOf(item);
    const [xs, ys] = [lon, lat].map((all) => all.subarray(first, last + 1));
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** The graph that graph.js describes, or null if the map has no street to go along. `each` is readMap's. */
export function buildGraph(each) {
  const streets = readStreets(each);
  const { hasDoors, ...graph } = layOut(streets);
  const { arcTo, arcEnd } = graph;
  const part = findParts(graph);

  // A trip that began on an islet, or where it could not leave, would have no route.
  const isJoined = (arc) => part[arcTo[arc]] > 0 && part[arcTo[arc]] === part[arcTo[arc + 1]];
  const arcs = Int32Array.from(range(0, arcTo.length, 2).filter((arc) => hasDoors[arc / 2] && isJoined(arc)));
  if (arcs.length === 0) return null;
  const doors = { arcs, index: indexOf(graph, arcs, (arc) => [arcEnd[arc + 1], arcEnd[arc]]) };

  const drawn = STREET_KINDS.flatMap((kind) => {
    const alike = streets.filter((street) => street.kind === kind);
    const first = Int32Array.from(alike, (street) => street.first);
    const last = first.map((start, way) => start + alike[way].nodes.length - 1);
    const endsOf = (way) => [first[way], last[way]];
    return alike.length > 0 ? { kind, first, last, index: indexOf(graph, range(alike.length), endsOf) } : [];
  });
  return { ...graph, part, doors, drawn };
}
