// A row is `{order, gone, leaving}`. A gone row stays greyed in its place until it is swept.

function refreshed(row, order) {
  if (!order) return row.gone ? row : { order: row.order, gone: true };
  return row.order === order && !row.gone ? row : { order, gone: false };
}

/**
 * The rows to show next. While `frozen`, none joins, leaves or changes place. `movedOut` has the ids that the
 * courier removed themselves, which go at once. Returns `rows` itself when nothing changes.
 */
export function arrangeRows(rows, latest, { frozen, movedOut }) {
  const latestById = new Map(latest.map((order) => [order.id, order]));
  const kept = rows
    .filter(({ order }) => latestById.has(order.id) || !movedOut.includes(order.id))
    .map((row) => refreshed(row, latestById.get(row.order.id)));

  let next = kept;
  if (!frozen || kept.length === 0) {
    const keptById = new Map(kept.map((row) => [row.order.id, row]));
    next = latest.map((order) => keptById.get(order.id) ?? { order, gone: false });
    kept.forEach((row, index) => row.gone && next.splice(index, 0, row));
  }
  return next.length === rows.length && next.every((row, index) => row === rows[index]) ? rows : next;
}

/** A gone row leaves at its second sweep, so each is seen grey for at least the time between two. */
export const sweepRows = (rows) =>
  rows.filter((row) => !row.leaving).map((row) => (row.gone ? { ...row, leaving: true } : row));
