import { isHeldUp, planTrip } from '@courier-delivery/rules';
import { lruMemoize } from '@reduxjs/toolkit';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/state/device';
import { selectActiveOrders } from '../../store/state/orderSelectors';
import { useCoarseNow } from '../common/useServerTime';

/** `[held, from, now, pace]`: all that the estimator needs besides an offer. */
export const useTripSoFar = () => [
  useSelector(selectActiveOrders),
  useSelector(selectPosition),
  useCoarseNow(),
  useSelector((state) => state.session.service?.pace),
];

// Several screens and cards ask at once.
const stopsAhead = lruMemoize((orders, from, now, pace) => planTrip({ orders, from, now, pace }).stops);

/** The trip's remaining stops, in the planned sequence. A tap's new stage is drawn before they change. */
export function useStopsAhead() {
  const [orders, ...rest] = useTripSoFar();
  return stopsAhead(useDeferredValue(orders), ...rest);
}

/** The active orders, by when their next stop comes. */
export const useOrdersInSequence = () => [...new Set(useStopsAhead().map((stop) => stop.order))];

export const isUnreachable = (order) => order.status === 'at_guest' && isHeldUp(order);
