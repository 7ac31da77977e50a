import Flatbush from 'flatbush';
import { metersBetween } from '../../rules/index.js';

// The street graph is plain typed arrays. Only junctions are searched; an edge is the stretch between two.
//
//   lat, lon, along                    for each point: its place, and the centimetres from its way's start
//   first, last, from, to, modes       for each edge: its end points, its end junctions, and how it is passed
//   point, part, firstArc              for each junction: its point, its connected part, and its first arc
//   arcTo, arcEdge, arcCm, arcModes    for each arc: an edge as seen from one of its junctions
//   doors                              an index of the edges that a trip may start or end on
//   drawn                              for each kind of street, an index of its ways, with their end points

/** Coordinates are whole ten-millionths of a degree, as in OpenStreetMap. */
export const UNITS_PER_DEGREE = 1e7;

export const MODES = { closed: 0, ride: 1, push: 2 };
/** Two modes in one number. Shifting by OUTWARD or INWARD picks one. */
export const bothModes = (outward, inward) => outward | (inward << 2);
export const [OUTWARD, INWARD] = [0, 2];
export const modeOf = (modes, direction) => (modes >> direction) & 3;

export const pointAt = ({ lat, lon }, index) => ({
  lat: lat[index] / UNITS_PER_DEGREE,
  lon: lon[index] / UNITS_PER_DEGREE,
});

/** The points from index `start` to `end`, both included. */
export const pointsOf = (graph, start, end) =>
  Array.from({ length: end - start + 1 }, (_, step) => pointAt(graph, start + step));

export const openIndex = (bytes) => Flatbush.from(bytes.buffer, bytes.byteOffset);

export const cmBetween = (from, to) => Math.ceil(metersBetween(from, to) * 100);
export const edgeCm = ({ along, first, last }, edge) => along[last[edge]] - along[first[edge]];
