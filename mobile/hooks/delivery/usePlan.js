import { isHeldUp, visitsOf } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { planOf, selectNextOrderId, selectPace, selectTrip } from '../../store/state/trip';
import { useCoarseNow } from '../common/useServerTime';

/** `[held, from, now, pace]`: all that the estimator needs besides an offer. */
export const useTripSoFar = () => [
  useSelector(selectActiveOrders),
  useSelector(selectPosition),
  useCoarseNow(),
  useSelector(selectPace),
];

/** The order whose stop is next, or null. */
export const useNextOrderId = () => useSelector(selectNextOrderId);

/** The trip from the next stop on. A tap's new stage is drawn before it changes. */
export function usePlan() {
  const trip = useDeferredValue(useSelector(selectTrip));
  return planOf(trip, useCoarseNow());
}

/** The trip's numbered stops. */
export const useVisits = () => visitsOf(usePlan());

export const useStopsAhead = () => usePlan().stops;

/** The active orders, by when their next stop comes. */
export const useOrdersInSequence = () => [...new Set(useStopsAhead().map((stop) => stop.order))];

export const isUnreachable = (order) => order.status === 'at_guest' && isHeldUp(order);
