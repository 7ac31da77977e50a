import { planTrip } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { catchUp } from '../../store/live/catchUp';
import { selectPosition } from '../../store/state/device';
import { selectChosenOffers } from '../../store/state/offerSelectors';
import { selectActiveOrders, selectAssignedOrders } from '../../store/state/orderSelectors';
import { selectPresenceOn } from '../../store/state/session';
import { useBusy } from '../common/useBusy';
import { useCoarseNow } from '../common/useServerTime';

/** The active orders, by when their next stop comes in the best trip. */
export function useOrdersInSequence() {
  const orders = useSelector(selectActiveOrders);
  const from = useSelector(selectPosition);
  const now = useCoarseNow();
  return [...new Set(planTrip({ from, now, orders }).stops.map((stop) => stop.order))];
}

function selectWhyEmpty({ device, orders }) {
  if (device.offline) return 'offline';
  return orders.syncStatus === 'ready' ? 'noneHeld' : orders.syncStatus;
}

export const useHeldOrders = () => ({
  // The list is usually under Order detail, whose own redraw goes first.
  active: useDeferredValue(useOrdersInSequence()),
  assigned: useSelector(selectAssignedOrders),
  whyEmpty: useSelector(selectWhyEmpty),
});

export const useOrderCounts = () => ({
  presenceOn: useSelector(selectPresenceOn),
  active: useSelector((state) => selectActiveOrders(state).length),
  own: useSelector((state) => selectActiveOrders(state).length + selectAssignedOrders(state).length),
});

export const useOfferCount = () =>
  useSelector((state) => (state.device.offline ? 0 : selectChosenOffers(state).length));

export function useRefresh(reload) {
  const dispatch = useDispatch();
  const [refreshing, run] = useBusy();
  return { refreshing, refresh: () => run(reload ?? (() => dispatch(catchUp({ afresh: true })))) };
}
