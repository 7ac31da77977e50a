/** The parts of an order that dispatch can correct, each with its values. */
const PARTS = {
  address: (order) => [order.guestAddress],
  pin: (order) => [order.guestLat, order.guestLon],
  note: (order) => [order.guestNote],
  contact: (order) => [order.guestLabel, order.guestPhone],
  pay: (order) => [order.payout],
  readyAt: (order) => [order.readyAt],
  venue: ({ venue }) => [venue.name, venue.address, venue.phone],
  venuePin: ({ venue }) => [venue.lat, venue.lon],
};

/** Offers and finished orders leave some values out, and that is no change. */
const isChange = (before, after) => before !== undefined && after !== undefined && before !== after;

function hasChanged(part, before, after) {
  const newValues = PARTS[part](after);
  return PARTS[part](before).some((value, index) => isChange(value, newValues[index]));
}

/** The notice for what differs between two copies, added to one that still `stands`. Null if nothing does. */
export function correctionBetween(before, after, stands) {
  const changed = Object.keys(PARTS).filter((part) => hasChanged(part, before, after));
  if (changed.length === 0) return null;
  const fields = new Set([...(stands?.fields ?? []), ...changed]);
  return { id: `${after.id}/${after.version}`, orderId: after.id, code: after.code, fields: [...fields] };
}
