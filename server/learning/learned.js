/** The times that estimates rest on: a courier's `pace`, and the usual wait at a venue. */
export async function openLearned() {
  return { paceOf: () => ({}), waitAt: () => undefined, close: async () => {} };
}
