/**
 * Format 3 kept a door's state in the course, and the server may never have heard of it. Each becomes a tap, and
 * leaves the stored course. Its id is fixed, so a second attempt adds nothing. Resolves to the entries.
 */
export async function queueFormerDoors({ account, clock, services }, { formerDoors, ...course } = {}) {
  if (!formerDoors) return [];
  const entries = formerDoors.map(({ orderId, door }) => ({
    kind: 'door',
    id: `${orderId}-door`,
    seq: account.nextSeq(),
    at: new Date(clock.now()).toISOString(),
    pendingSync: true,
    orderId,
    door,
  }));
  try {
    for (const entry of entries) await account.records.put('entry', entry.id, entry);
    await account.records.put('course', 'trip', course);
  } catch (error) {
    services.crashReports.record(error);
  }
  return entries;
}
