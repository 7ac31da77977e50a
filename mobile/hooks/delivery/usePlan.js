import { hasArrived, stageSince, visitsOf } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { planOf, selectTrip } from '../../store/state/trip';
import { useCoarseNow, useServerTime } from '../common/useServerTime';

const JUST_TAKEN_MS = 30_000;

/** The orders in hand with their course. A tap's new stage is drawn first, and this follows a frame later. */
export const useTripInHand = () => useDeferredValue(useSelector(selectTrip));

export const usePlan = () => planOf(useTripInHand(), useCoarseNow());

/** The trip's numbered stops. The first `isReached` while the courier, having arrived, is still there. */
export function useVisits() {
  const plan = usePlan();
  const [first] = plan.stops;
  const isAtFirst = Boolean(first) && hasArrived(first.order) && first.isReached;
  return visitsOf(plan).map((visit) => ({ ...visit, isReached: isAtFirst && visit.number === 1 }));
}

/** The visit that makes one of an order's stops, if the trip has it. */
export const findVisit = (visits, { kind, order }) =>
  visits.find((visit) => visit.kind === kind && visit.orders.some(({ id }) => id === order.id));

/** Whether the order is one of several in hand. */
export function useIsStacked(orderId) {
  const isStacked = useSelector((state) => {
    const orders = selectActiveOrders(state);
    return orders.length > 1 && orders.some(({ id }) => id === orderId);
  });
  return useDeferredValue(isStacked);
}

/** The order that was taken a moment ago, until the courier confirms a step. */
export function useJustTaken() {
  const { orders } = useTripInHand();
  const [latest] = [...orders].sort((a, b) => stageSince(b) - stageSince(a));
  const isFresh = useServerTime(
    (now) => latest?.status === 'accepted' && now - stageSince(latest) < JUST_TAKEN_MS,
  );
  return isFresh ? latest : null;
}
