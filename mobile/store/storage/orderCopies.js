// The version is part of the key, so a writer with an older copy can never overwrite a newer one.
const copyId = (orderId, version) => `${orderId}/${version}`;

const storedCopies = (shelf) =>
  shelf.idsOf('order').map((id) => {
    const [orderId, version] = id.split('/');
    return { orderId, version: Number(version) };
  });

export const storedOrderIds = (shelf) => storedCopies(shelf).map(({ orderId }) => orderId);

/** `entries` are the order's unsettled ones. Without them, this copy could show an earlier stage after a restart. */
export async function storeOrder(shelf, order, entries) {
  const id = copyId(order.id, order.version);
  if (shelf.idsOf('order').includes(id)) return;
  // Another browser tab may have settled and removed them.
  if (entries.length > 0) await shelf.relist('entry/');
  for (const entry of entries) {
    if (!shelf.idsOf('entry').includes(entry.id)) await shelf.put('entry', entry.id, entry);
  }
  await shelf.put('order', id, order);
}

/** Oldest first, so that being killed half-way never leaves an older copy in charge. */
async function removeCopies(shelf, orderId, belowVersion) {
  const versions = storedCopies(shelf)
    .filter((copy) => copy.orderId === orderId && copy.version < belowVersion)
    .map((copy) => copy.version)
    .sort((a, b) => a - b);
  for (const version of versions) await shelf.remove('order', copyId(orderId, version));
}

export async function keepOnly(shelf, order, entries) {
  await storeOrder(shelf, order, entries);
  await removeCopies(shelf, order.id, order.version);
}

export async function removeOrder(shelf, orderId) {
  // A copy that another browser tab wrote would otherwise bring the order back.
  await shelf.relist(`order/${orderId}/`);
  await removeCopies(shelf, orderId, Infinity);
}
