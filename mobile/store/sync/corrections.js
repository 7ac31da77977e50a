/** The parts of an order that dispatch can correct, each with its values. */
const PARTS = {
  address: (order) => [order.guestAddress, order.guestLat, order.guestLon],
  note: (order) => [order.guestNote],
  contact: (order) => [order.guestLabel, order.guestPhone],
  pay: (order) => [order.payout],
  readyAt: (order) => [order.readyAt],
  venue: ({ venue }) => [venue.name, venue.address, venue.lat, venue.lon, venue.phone],
};

/** Offers, finished orders and copies in format 1 leave some values out, and that is no change. */
const differ = (before, after) =>
  before.some((value, at) => value !== undefined && after[at] !== undefined && value !== after[at]);

/** The notice for what differs between two copies, added to one that still `stands`. Null if nothing does. */
export function correctionBetween(before, after, stands) {
  const changed = Object.keys(PARTS).filter((part) => differ(PARTS[part](before), PARTS[part](after)));
  if (changed.length === 0) return null;
  const fields = [...new Set([...(stands?.fields ?? []), ...changed])];
  return { id: `${after.id}/${after.version}`, orderId: after.id, code: after.code, fields };
}
