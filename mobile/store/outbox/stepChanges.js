import { doorTapsFor, guestPoint, isAtStop, shareNextStop } from '@courier-delivery/rules';
import { selectCheck, selectGate } from '../state/orderSelectors.js';

// What one tap means for the outbox. `trip` is `{orders, from}`.

const toDoorChange = ({ order, door }) => ({ kind: 'door', orderId: order.id, door, pin: guestPoint(order) });

function toStepChange(order, status) {
  const step = { kind: 'step', orderId: order.id, status };
  return status === 'at_guest' ? { ...step, pin: guestPoint(order) } : step;
}

/** Choosing a stop leaves any other door, and goes back to its own if that was left. */
export const changesForChoice = (order, trip) =>
  doorTapsFor(order, trip, { isArrival: false }).map(toDoorChange);

/** One arrival serves every order that is on its way to that counter or door, and leaves any other door. */
function changesForArrival(order, status, trip) {
  const isOnItsWay = (other) => !isAtStop(other.status) && shareNextStop(other, order);
  const changes = [
    ...trip.orders.filter(isOnItsWay).map((other) => toStepChange(other, status)),
    ...doorTapsFor(order, trip, { isArrival: true }).map(toDoorChange),
  ];
  const isOwn = ({ orderId }) => orderId === order.id;
  return [...changes.filter(isOwn), ...changes.filter((change) => !isOwn(change))];
}

/** The tapped order's own change comes first. */
export function changesForStep(state, order, status, trip) {
  if (isAtStop(status)) return changesForArrival(order, status, trip);
  const step = toStepChange(order, status);
  if (status !== 'picked_up') return [step];
  const { open, complete } = selectGate(state, order.id);
  return open ? [{ ...step, pickupCheck: selectCheck(state, order.id), reliesOnReport: !complete }] : [];
}
