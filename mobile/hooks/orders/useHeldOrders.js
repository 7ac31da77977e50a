import { planTrip } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/device/slice';
import { selectActiveOrders, selectAssignedOrders } from '../../store/orders/selectors';
import { useCoarseNow } from '../common/useServerTime';

/** The active orders, by when their next stop comes in the best trip. */
export function useOrdersInSequence() {
  const orders = useSelector(selectActiveOrders);
  const from = useSelector(selectPosition);
  const now = useCoarseNow();
  return [...new Set(planTrip({ from, now, orders }).stops.map((stop) => stop.order))];
}

function selectEmptyState({ device, orders }) {
  if (device.offline) return 'offline';
  return orders.syncStatus === 'ready' ? 'noneHeld' : orders.syncStatus;
}

export const useHeldOrders = () => ({
  // The list is usually under Order detail, whose own redraw goes first.
  active: useDeferredValue(useOrdersInSequence()),
  assigned: useSelector(selectAssignedOrders),
  emptyState: useSelector(selectEmptyState),
});
