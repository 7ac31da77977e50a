import { SetupError } from '../common/index.js';
import { classifyWay, isClosedBarrier } from './cycling.js';
import { UNITS_PER_DEGREE } from './graph.js';

/** A cut-out extract lacks the nodes beyond its border, but never most of them. */
const LEAST_SHARE_OF_NODES = 0.5;

const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

/** Cuts a way's nodes into the stretches between missing nodes and closed gates, and counts each node's uses. */
function stretchesOf(nodes) {
  const stretches = [[]];
  for (const node of nodes) {
    if (!node) {
      stretches.push([]);
    } else if (node.closed) {
      // Each side of a closed gate gets a node of its own, so that the two don't meet.
      stretches.at(-1).push({ ...node });
      stretches.push([{ ...node }]);
    } else {
      stretches.at(-1).push(node);
      node.uses += 1;
    }
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** The map's streets, each with its `nodes`. An extract's other nodes, which are most of them, are never held. */
export function readStreets(each) {
  const ways = [];
  const nodeById = new Map();
  each('way', ({ tags, nodes: ids }) => {
    const street = classifyWay(tags);
    if (!street) return;
    ways.push({ street, ids });
    for (const id of ids) nodeById.set(id, null);
  });

  let found = 0;
  each('node', ({ id, lat, lon, tags = {} }) => {
    if (!nodeById.has(id)) return;
    const closed = isClosedBarrier(tags);
    nodeById.set(id, { y: toUnits(lat), x: toUnits(lon), closed, uses: 0, junction: null });
    found += 1;
  });
  if (found < nodeById.size * LEAST_SHARE_OF_NODES) {
    throw new SetupError(
      `The map has only ${found} of its streets' ${nodeById.size} nodes. ` +
        '"osmium add-locations-to-ways" drops them (LocationsOnWays), so use an extract from before that step.',
    );
  }

  return ways.flatMap(({ street, ids }) => {
    const stretches = stretchesOf(ids.map((id) => nodeById.get(id)));
    return stretches.map((nodes) => ({ ...street, nodes }));
  });
}
