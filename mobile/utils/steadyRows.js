// A row is `{order, gone, leaving}`. A gone row stays greyed in its place until it is swept.

function refreshed(row, order) {
  if (!order) return row.gone ? row : { order: row.order, gone: true };
  return row.order === order && !row.gone ? row : { order, gone: false };
}

/** The latest orders in their own sequence, with each gone row where it was. */
function inLatestSequence(rows, latest) {
  const rowsById = new Map(rows.map((row) => [row.order.id, row]));
  const arranged = latest.map((order) => rowsById.get(order.id) ?? { order, gone: false });
  for (const [index, row] of rows.entries()) {
    if (row.gone) arranged.splice(index, 0, row);
  }
  return arranged;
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

  const next = frozen && kept.length > 0 ? kept : inLatestSequence(kept, latest);
  const isUnchanged = next.length === rows.length && next.every((row, index) => row === rows[index]);
  return isUnchanged ? rows : next;
}

/** Whether the rows differ from the latest orders, if only in their sequence. */
export const isBehind = (rows, latest) =>
  rows.length !== latest.length || rows.some((row, index) => row.order.id !== latest[index].id);

/** A gone row leaves at its second sweep, so each is seen grey for at least the time between two. */
export const sweepRows = (rows) =>
  rows.filter((row) => !row.leaving).map((row) => (row.gone ? { ...row, leaving: true } : row));
