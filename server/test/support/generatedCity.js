import fc from 'fast-check';
import { offset } from '../../common/geo.js';
import { CENTRE } from './client.js';

const BLOCK_METERS = 100;
/** Two nodes between each pair of junctions make five nodes for each junction, as in central Porto. */
const STEPS_PER_BLOCK = 3;
const NODES_PER_JUNCTION = 2 * STEPS_PER_BLOCK - 1;
const BLOCKS_PER_WAY = 4;

/** The same number from 0 to 1 for the same arguments. */
const noise = (a, b, salt) => Math.abs(Math.sin(a * 12.9898 + b * 78.233 + salt * 37.719) * 43758.5453) % 1;

function tagsOf(line, chance) {
  if (line % 10 === 0) return { highway: 'secondary' };
  if (chance < 0.1) return { highway: 'footway' };
  if (chance < 0.15) return { highway: 'service', access: 'private' };
  if (chance < 0.2) return { highway: 'tertiary', oneway: 'yes', foot: 'no' };
  return { highway: 'residential', ...(chance < 0.5 && { oneway: line % 2 ? 'yes' : '-1' }) };
}

/**
 * A crooked grid of about `nodeCount` street nodes around `centre`, as `{nodes, ways}`. It has one-way streets,
 * footways and private roads, and every 4 km a river that only main streets bridge.
 */
export function generateCity(nodeCount, centre = CENTRE, firstId = 1) {
  const blocks = Math.round(Math.sqrt(nodeCount / NODES_PER_JUNCTION));
  const side = blocks * STEPS_PER_BLOCK + 1;
  const metersAt = (step, shake) => (step / STEPS_PER_BLOCK - blocks / 2 + (shake - 0.5) / 5) * BLOCK_METERS;
  const nodes = new Map();
  function nodeAt(row, column) {
    const id = row * side + column + firstId;
    const [north, east] = [metersAt(row, noise(row, column, 1)), metersAt(column, noise(row, column, 2))];
    if (!nodes.has(id)) nodes.set(id, { id, ...offset(centre, north, east) });
    return id;
  }

  const ways = [];
  for (let line = 0; line <= blocks; line++) {
    for (let block = 0; block < blocks; block += BLOCKS_PER_WAY) {
      const length = Math.min(BLOCKS_PER_WAY, blocks - block) * STEPS_PER_BLOCK + 1;
      const steps = Array.from({ length }, (_, step) => block * STEPS_PER_BLOCK + step);
      const across = steps.map((column) => nodeAt(line * STEPS_PER_BLOCK, column));
      const up = steps.map((row) => nodeAt(row, line * STEPS_PER_BLOCK));
      ways.push({ nodes: across, tags: tagsOf(line, noise(line, block, 3)) });
      const overRiver = block % 40 === 12 && line % 10 !== 0;
      for (const part of overRiver ? [up.slice(0, 2), up.slice(3)] : [up]) {
        ways.push({ nodes: part, tags: tagsOf(line, noise(line, block, 4)) });
      }
    }
  }
  return { nodes: [...nodes.values()].sort((a, b) => a.id - b.id), ways };
}

/** One map of such a city around each of the `centres`, with no road between them. */
export function generateCities(nodeCount, centres) {
  const cities = centres.map((centre, index) => generateCity(nodeCount, centre, 1 + index * 1e8));
  return { nodes: cities.flatMap(({ nodes }) => nodes), ways: cities.flatMap(({ ways }) => ways) };
}

/** `count` points within `reach` metres north, south, east and west of `centre`, the same for the same seed. */
export function scatter(count, reach, seed, centre = CENTRE) {
  const meters = fc.noBias(fc.integer({ min: -reach, max: reach }));
  return fc.sample(fc.tuple(meters, meters), { numRuns: count, seed }).map((move) => offset(centre, ...move));
}
