const BUCKET_BITS = 15;
/** An entry is two places' ids and a cost, and a bucket has eight entries. */
const ENTRY = 3;
const BUCKET = 8 * ENTRY;

/**
 * The costs of the rides that were used last, by the ids of their ends, which start from 1. One list can need
 * 2,700 of them, so they are in a typed array: 6 MB holds a quarter of a million, and makes no garbage.
 */
export function createRideCache() {
  const table = new Float64Array(BUCKET << BUCKET_BITS);
  const bucketOf = (from, to) =>
    BUCKET * (Math.imul(Math.imul(from, 0x85ebca6b) ^ to, 0x9e3779b1) >>> (32 - BUCKET_BITS));

  /** Puts an entry first in its bucket, and moves the ones before `gone` down over it. */
  function putFirst(bucket, gone, from, to, cost) {
    for (let at = gone - 1; at >= bucket; at--) table[at + ENTRY] = table[at];
    table[bucket] = from;
    table[bucket + 1] = to;
    table[bucket + 2] = cost;
    return cost;
  }

  return {
    get(from, to) {
      const bucket = bucketOf(from, to);
      for (let at = bucket; at < bucket + BUCKET; at += ENTRY) {
        if (table[at] === from && table[at + 1] === to) return putFirst(bucket, at, from, to, table[at + 2]);
      }
    },

    set(from, to, cost) {
      const bucket = bucketOf(from, to);
      putFirst(bucket, bucket + BUCKET - ENTRY, from, to, cost);
    },
  };
}
