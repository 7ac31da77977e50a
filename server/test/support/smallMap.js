import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { offset } from '../../common/geo.js';
import { CENTRE } from './client.js';
import { encodeOsmPbf } from './osmPbf.js';
import { temporaryFolder } from './setup.js';

export const at = (north, east) => offset(CENTRE, north, east);

/**
 * A block of 400 m by 400 m. Its south side is one-way, a footpath cuts across, and a one-way dead end with no
 * pavement and an island lie beside it.
 *
 *   4 ───── 3 ──> 5
 *   │     ╱ │
 *   │   ╱   │        6 ─ 7
 *   1 ────> 2
 */
export const CORNERS = {
  1: at(0, 0),
  2: at(0, 400),
  3: at(400, 400),
  4: at(400, 0),
  5: at(400, 550),
  6: at(50, 550),
  7: at(50, 600),
};

export const street = (nodes, tags) => ({ nodes, tags: { highway: 'residential', ...tags } });
const door = (id, point, number, tags) => ({
  id,
  ...point,
  tags: { 'addr:street': 'Testikatu', 'addr:housenumber': number, ...tags },
});

export const SMALL_MAP = {
  nodes: [
    ...Object.entries(CORNERS).map(([id, point]) => ({ id: Number(id), ...point })),
    door(10, at(10, 10), '1', { amenity: 'restaurant', name: 'Kahvila Äänekäs' }),
    door(11, at(390, 390), '2'),
    door(12, at(390, 10), '3'),
  ],
  ways: [
    street([1, 2], { oneway: 'yes' }),
    // Node 99 is missing, as at the edge of a cut-out extract.
    street([2, 3, 4, 1, 99], { highway: 'secondary' }),
    street([1, 3], { highway: 'footway' }),
    street([3, 5], { oneway: 'yes', foot: 'no' }),
    street([6, 7]),
  ],
};

export function writeMapFile(content = encodeOsmPbf(SMALL_MAP)) {
  const file = join(temporaryFolder(), 'map.osm.pbf');
  writeFileSync(file, content);
  return file;
}
