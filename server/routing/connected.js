import { INWARD, MODES, NO_ARC, OUTWARD } from './graph.js';

/** A part this large is a town or an island of its own. A smaller one is a yard or a slip of the mapper's. */
const LEAST_JUNCTIONS = 1000;
const NO_PART = 0;
const REACHABLE = -1;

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
      for (let arc = firstArc[junction]; arc !== NO_ARC; arc = nextArc[arc]) {
        if (part[arcTo[arc]] !== old || arcMode[arc ^ direction] === MODES.closed) continue;
        part[arcTo[arc]] = name;
        reached.push(arcTo[arc]);
      }
    }
    return reached;
  }

  // A root's part is what it can reach and be reached from.
  for (let root = 0; root < part.length; root++) {
    if (part[root] !== NO_PART) continue;
    const reachable = flood(root, OUTWARD, NO_PART, REACHABLE);
    const members = flood(root, INWARD, REACHABLE, sizes.length);
    sizes.push(members.length);
    for (const junction of reachable) {
      if (part[junction] === REACHABLE) part[junction] = NO_PART;
    }
  }
  const largest = sizes.reduce((most, size) => Math.max(most, size));
  const leastSize = Math.min(largest, LEAST_JUNCTIONS);
  return part.map((number) => (sizes[number] >= leastSize ? number : NO_PART));
}
