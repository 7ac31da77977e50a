import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { catchUp } from '../../store/live/catchUp';
import { dismissReturn } from '../../store/orders/dismiss';
import { selectOffersOutdated } from '../../store/state/offers';
import { selectChosenOffers } from '../../store/state/offerSelectors';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../../store/state/orderSelectors';
import { selectPresenceOn } from '../../store/state/session';
import { useActions } from '../common/useActions';
import { useBusy } from '../common/useBusy';
import { usePlan } from '../delivery/usePlan';

function selectWhyEmpty({ device, orders }) {
  if (device.offline) return 'offline';
  return orders.syncStatus === 'ready' ? 'noneHeld' : orders.syncStatus;
}

export const useAssignedOrders = () => useSelector(selectAssignedOrders);

export const useReturns = () => useSelector(selectReturns);
export const useMarkReturned = () => useActions(dismissReturn);
/** Whether the order is cancelled, and its goods have yet to go back. */
export const useMustGoBack = (orderId) => useReturns().some(({ id }) => id === orderId);

/** The courier's own orders. The `active` ones come in the trip's sequence. */
export function useHeldOrders() {
  const { stops } = usePlan();
  return {
    active: [...new Set(stops.map((stop) => stop.order))],
    assigned: useAssignedOrders(),
    returns: useReturns(),
    whyEmpty: useSelector(selectWhyEmpty),
  };
}

const selectActiveCount = (state) => selectActiveOrders(state).length;
const selectOwnCount = (state) =>
  selectActiveCount(state) + selectAssignedOrders(state).length + selectReturns(state).length;

/** These change with a tap on another screen, which is drawn first. */
export const useOrderCounts = () => ({
  presenceOn: useSelector(selectPresenceOn),
  active: useDeferredValue(useSelector(selectActiveCount)),
  own: useDeferredValue(useSelector(selectOwnCount)),
});

export const useOfferCount = () =>
  useSelector((state) => (selectOffersOutdated(state) ? 0 : selectChosenOffers(state).length));

export function useRefresh(reload) {
  const dispatch = useDispatch();
  const [refreshing, run] = useBusy();
  const catchUpAfresh = () => dispatch(catchUp({ afresh: true }));
  return { refreshing, refresh: () => run(reload ?? catchUpAfresh) };
}
