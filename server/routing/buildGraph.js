import { range } from 'd3-array';
import Flatbush from 'flatbush';
import { findParts } from './connected.js';
import { STREET_KINDS } from './cycling.js';
import { cmBetween, MODES, NO_ARC, toPoint } from './graph.js';
import { readStreets } from './readStreets.js';

/** Lays the streets' points end to end, noting each street's `firstPoint`, and cuts them into edges. */
function layOut(streets) {
  const points = { lat: [], lon: [], along: [] };
  const edges = { cm: [], hasDoors: [] };
  const arcs = { arcTo: [], arcEnd: [], arcMode: [], nextArc: [] };
  const junctions = { xs: [], ys: [], firstArc: [] };

  function addPoints({ nodes }) {
    let along = 0;
    let previous = null;
    for (const { y, x } of nodes) {
      const point = toPoint(y, x);
      if (previous) along += cmBetween(previous, point);
      points.lat.push(y);
      points.lon.push(x);
      points.along.push(along);
      previous = point;
    }
  }

  function junctionAt(node) {
    if (node.junction === null) {
      node.junction = junctions.xs.length;
      junctions.xs.push(node.x);
      junctions.ys.push(node.y);
      junctions.firstArc.push(NO_ARC);
    }
    return node.junction;
  }

  function addArc({ nodes, firstPoint }, start, end, mode) {
    const arc = arcs.arcTo.length;
    const from = junctionAt(nodes[start]);
    arcs.arcTo.push(junctionAt(nodes[end]));
    arcs.arcEnd.push(firstPoint + end);
    arcs.arcMode.push(MODES[mode]);
    arcs.nextArc.push(junctions.firstArc[from]);
    junctions.firstArc[from] = arc;
  }

  function addEdge(street, start, end) {
    addArc(street, start, end, street.forward);
    addArc(street, end, start, street.backward);
    edges.cm.push(points.along[street.firstPoint + end] - points.along[street.firstPoint + start]);
    edges.hasDoors.push(street.hasDoors);
  }

  for (const street of streets) {
    street.firstPoint = points.lat.length;
    addPoints(street);
    let start = 0;
    for (let end = 1; end < street.nodes.length; end++) {
      const isJunction = street.nodes[end].uses > 1 || end === street.nodes.length - 1;
      if (!isJunction) continue;
      addEdge(street, start, end);
      start = end;
    }
  }
  const lists = Object.entries({ ...points, ...edges, ...arcs, ...junctions });
  return Object.fromEntries(lists.map(([name, list]) => [name, Int32Array.from(list)]));
}

/** The bytes of a spatial index over stretches of points, given as lists of their `first` and `last`. */
function indexOf({ lat, lon }, first, last) {
  const index = new Flatbush(first.length, 16, Int32Array);
  for (let item = 0; item < first.length; item++) {
    const xs = lon.subarray(first[item], last[item] + 1);
    const ys = lat.subarray(first[item], last[item] + 1);
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** The edges that a trip may end on, each by its first arc. Null if there are none. */
function indexDoors(graph, hasDoors, part) {
  const { arcTo, arcEnd } = graph;
  // A trip that began on an islet, or where it could not leave, would have no route.
  const isJoined = (arc) => part[arcTo[arc]] > 0 && part[arcTo[arc]] === part[arcTo[arc + 1]];
  const arcs = Int32Array.from(range(0, arcTo.length, 2)).filter((arc) => hasDoors[arc / 2] && isJoined(arc));
  if (arcs.length === 0) return null;
  const first = arcs.map((arc) => arcEnd[arc + 1]);
  const last = arcs.map((arc) => arcEnd[arc]);
  return { arcs, index: indexOf(graph, first, last) };
}

function indexForDrawing(graph, streets) {
  const layers = [];
  for (const kind of STREET_KINDS) {
    const alike = streets.filter((street) => street.kind === kind);
    if (alike.length === 0) continue;
    const first = Int32Array.from(alike, (street) => street.firstPoint);
    const last = Int32Array.from(alike, (street) => street.firstPoint + street.nodes.length - 1);
    layers.push({ kind, first, last, index: indexOf(graph, first, last) });
  }
  return layers;
}

/** The graph that graph.js describes, or null if the map has no street to go along. `each` is readMap's. */
export function buildGraph(each) {
  const streets = readStreets(each);
  const { hasDoors, ...graph } = layOut(streets);
  const part = findParts(graph);
  const doors = indexDoors(graph, hasDoors, part);
  if (!doors) return null;
  return { ...graph, part, doors, drawn: indexForDrawing(graph, streets) };
}
