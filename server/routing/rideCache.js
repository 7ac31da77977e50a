const BUCKET_BITS = 15;
/** An entry is two places' ids and a cost, and a bucket has eight entries, the last used first. */
const ENTRY = 3;
const BUCKET = 8 * ENTRY;

/**
 * The costs of the rides that were used last, by the ids of their ends, which start from 1. One list can need
 * 2,700 of them, so they are in a typed array: 6 MB holds a quarter of a million.
 */
export function createRideCache() {
  const table = new Float64Array(BUCKET << BUCKET_BITS);

  /** Gives the ride's cost if it is known, after storing `cost` if one is given. */
  return (from, to, cost) => {
    const first = BUCKET * (Math.imul(Math.imul(from, 0x85ebca6b) ^ to, 0x9e3779b1) >>> (32 - BUCKET_BITS));
    const matches = (at) => table[at] === from && table[at + 1] === to;
    let at = first;
    while (at < first + BUCKET - ENTRY && !matches(at)) at += ENTRY;
    if (matches(at)) cost ??= table[at + 2];
    if (cost === undefined) return cost;
    for (at -= 1; at >= first; at--) table[at + ENTRY] = table[at];
    table[first] = from;
    table[first + 1] = to;
    return (table[first + 2] = cost);
  };
}
