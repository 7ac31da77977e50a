// The version is part of the key, so a writer with an older copy can never overwrite a newer one.
const copyId = (orderId, version) => `${orderId}/${version}`;

const storedCopies = (records) =>
  records.idsOf('order').map((id) => {
    const [orderId, version] = id.split('/');
    return { orderId, version: Number(version) };
  });

export const storedOrderIds = (records) => storedCopies(records).map(({ orderId }) => orderId);

/** Another browser tab has seen the order end, so whatever copy this one still gets is out of date. */
const wasRemovedElsewhere = async (records, orderId) =>
  storedOrderIds(records).includes(orderId) && (await records.namesOnDisk(`order/${orderId}/`)).length === 0;

/**
 * What goes with a copy is written first. Without the order's unsettled `entries` it could show an earlier stage
 * after a restart, and without the notice of its `correction` nothing would show that there was one.
 */
export async function storeOrder(records, order, { entries, correction }) {
  const id = copyId(order.id, order.version);
  if (records.idsOf('order').includes(id) || (await wasRemovedElsewhere(records, order.id))) return;
  // Another browser tab may have settled and removed them.
  if (entries.length > 0) await records.relist('entry/');
  // It may have sent them too, so they go back with no wait for an Undo.
  for (const { dueAt, courseBefore, ...entry } of entries) {
    if (!records.idsOf('entry').includes(entry.id)) await records.put('entry', entry.id, entry);
  }
  if (correction) await records.put('correction', order.id, correction);
  await records.put('order', id, order);
}

/** Oldest first, so that being killed half-way never leaves an older copy in charge. */
async function removeCopies(records, orderId, belowVersion) {
  const versions = storedCopies(records)
    .filter((copy) => copy.orderId === orderId && copy.version < belowVersion)
    .map((copy) => copy.version)
    .sort((a, b) => a - b);
  for (const version of versions) await records.remove('order', copyId(orderId, version));
}

export async function keepOnly(records, order, storedFirst) {
  await storeOrder(records, order, storedFirst);
  const isStored = records.idsOf('order').includes(copyId(order.id, order.version));
  if (isStored) await removeCopies(records, order.id, order.version);
}

export async function removeOrder(records, orderId) {
  // A copy that another browser tab wrote would otherwise bring the order back.
  await records.relist(`order/${orderId}/`);
  await removeCopies(records, orderId, Infinity);
}
