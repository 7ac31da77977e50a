import { guestPoint } from './geo.js';
import { hasReached } from './statuses.js';

/** An order's two stops, each `{order, kind, point, name, address}`. */
export const stopsOf = (order) => [
  { order, kind: 'pickup', point: order.venue, name: order.venue.name, address: order.venue.address },
  { order, kind: 'handover', point: guestPoint(order), name: order.guestLabel, address: order.guestAddress },
];

/** The stops that an order still needs, in the order that they must be made. */
export const remainingStops = (order) => stopsOf(order).slice(hasReached(order.status, 'picked_up') ? 1 : 0);

/** When the order entered its present stage. */
export const stageSince = (order) => Date.parse(order.events.at(-1).at);

/** An order not yet taken gets the deadline that it would have if it were taken now. */
export const dueAt = (order, now) =>
  order.deadlineAt ? Date.parse(order.deadlineAt) : now + order.allowanceMinutes * 60_000;

export const takenAt = (order, now) => (order.acceptedAt ? Math.min(Date.parse(order.acceptedAt), now) : now);

export const readyAt = (order) => (order.readyAt ? Date.parse(order.readyAt) : -Infinity);

const HOLD_UPS = { at_venue: 'venue_delay', at_guest: 'guest_unreachable' };

/** Whether a report stands that holds the order up at the stop where it is. */
export const isHeldUp = ({ status, reports = [] }) =>
  reports.some(({ reason }) => reason === HOLD_UPS[status]);
