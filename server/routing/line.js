import { bisectLeft, bisectRight } from 'd3-array';
import { edgeCm, pointAt, pointsOf } from './graph.js';

/** The points on an edge from `start` to `end`, which are centimetres along it. */
function stretch(graph, edge, start, end) {
  if (start > end) return stretch(graph, edge, end, start).reverse();
  const { along } = graph;
  const [first, last] = [graph.first[edge], graph.last[edge]];
  const [low, high] = [along[first] + start, along[first] + end];
  const afterLow = bisectRight(along, low, first + 1, last);
  const afterHigh = bisectLeft(along, high, afterLow, last);

  function spot(next, cm) {
    const [a, b] = [pointAt(graph, next - 1), pointAt(graph, next)];
    const share = (cm - along[next - 1]) / (along[next] - along[next - 1]) || 0;
    const between = (key) => Number((a[key] + share * (b[key] - a[key])).toFixed(7));
    return { lat: between('lat'), lon: between('lon') };
  }
  return [spot(afterLow, low), ...pointsOf(graph, afterLow, afterHigh - 1), spot(afterHigh, high)];
}

/** The points along the streets of a `way` that the last outward `search` found from the gates `starts`. */
export function traceLine(graph, { costs, arrivals }, way, starts) {
  if (!way.gate) return way.start ? stretch(graph, way.start.edge, way.start.along, way.end.along) : [];

  const backwards = [stretch(graph, way.gate.join.edge, way.gate.along, way.gate.join.along)];
  let { junction } = way.gate;
  while (arrivals[junction] >= 0) {
    const edge = graph.arcEdge[arrivals[junction]];
    const forward = graph.to[edge] === junction;
    const points = stretch(graph, edge, 0, edgeCm(graph, edge));
    backwards.push(forward ? points : points.reverse());
    junction = forward ? graph.from[edge] : graph.to[edge];
  }
  const { join, along } = starts.find((gate) => gate.junction === junction && gate.cost === costs[junction]);
  backwards.push(stretch(graph, join.edge, join.along, along));
  return backwards
    .reverse()
    .flat()
    .filter((point, at, all) => point.lat !== all[at - 1]?.lat || point.lon !== all[at - 1].lon);
}
