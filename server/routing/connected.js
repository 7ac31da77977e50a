import { INWARD, MODES, OUTWARD } from './graph.js';

/** A part this large is a town or an island of its own. A smaller one is a yard or a slip of the mapper's. */
const LEAST_JUNCTIONS = 1000;

/**
 * Numbers the parts of the graph within which every junction can reach every other. Gives each junction's
 * number, or 0 where its part is too small to route in. The largest part always counts.
 */
export function findParts({ firstArc, nextArc, arcTo, arcMode }) {
  const part = new Int32Array(firstArc.length);
  const sizes = [0];

  /** Renames to `name` all that are called `old` and can be reached from `root`. */
  function flood(root, direction, old, name) {
    const reached = [root];
    part[root] = name;
    for (const junction of reached) {
      for (let arc = firstArc[junction]; arc >= 0; arc = nextArc[arc]) {
        if (part[arcTo[arc]] !== old || arcMode[arc ^ direction] === MODES.closed) continue;
        part[arcTo[arc]] = name;
        reached.push(arcTo[arc]);
      }
    }
    return reached;
  }

  for (let root = 0; root < part.length; root++) {
    if (part[root] !== 0) continue;
    const ahead = flood(root, OUTWARD, 0, -1);
    sizes.push(flood(root, INWARD, -1, sizes.length).length);
    for (const junction of ahead) if (part[junction] === -1) part[junction] = 0;
  }
  const largest = sizes.reduce((most, size) => Math.max(most, size));
  return part.map((number) => (sizes[number] >= Math.min(largest, LEAST_JUNCTIONS) ? number : 0));
}
