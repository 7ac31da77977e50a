const BUCKET_BITS = 15;
/** An entry is two places' ids and a cost. A bucket has eight entries, the last used first. */
const ENTRY = 3;
const BUCKET = 8 * ENTRY;

function bucketOf(from, to) {
  const hash = Math.imul(Math.imul(from, 0x85ebca6b) ^ to, 0x9e3779b1);
  return BUCKET * (hash >>> (32 - BUCKET_BITS));
}

/**
 * The costs of the rides that were used last, by the ids of their ends, which start from 1. One list can need
 * 2,700 of them, so they are in a typed array: 6 MB holds a quarter of a million.
 */
export function createRideCache() {
  const table = new Float64Array(BUCKET * 2 ** BUCKET_BITS);

  function find(bucket, from, to) {
    for (let entry = bucket; entry < bucket + BUCKET; entry += ENTRY) {
      if (table[entry] === from && table[entry + 1] === to) return entry;
    }
    return undefined;
  }

  /** Puts a ride first in its bucket. Those before `replaced` move back by one. */
  function putFirst(bucket, replaced, from, to, cost) {
    for (let at = replaced - 1; at >= bucket; at--) table[at + ENTRY] = table[at];
    table[bucket] = from;
    table[bucket + 1] = to;
    table[bucket + 2] = cost;
  }

  return {
    get(from, to) {
      const bucket = bucketOf(from, to);
      const entry = find(bucket, from, to);
      if (entry === undefined) return undefined;
      const cost = table[entry + 2];
      putFirst(bucket, entry, from, to, cost);
      return cost;
    },

    set(from, to, cost) {
      const bucket = bucketOf(from, to);
      const oldest = bucket + BUCKET - ENTRY;
      putFirst(bucket, find(bucket, from, to) ?? oldest, from, to, cost);
    },
  };
}
