import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { catchUp } from '../../store/live/catchUp';
import { dismissReturn } from '../../store/orders/dismiss';
import { selectOffersOutdated } from '../../store/state/offers';
import { selectChosenOffers } from '../../store/state/offerSelectors';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../../store/state/orderSelectors';
import { selectPresenceOn } from '../../store/state/session';
import { useBusy } from '../common/useBusy';
import { useOrdersInSequence } from '../delivery/usePlan';

function selectWhyEmpty({ device, orders }) {
  if (device.offline) return 'offline';
  return orders.syncStatus === 'ready' ? 'noneHeld' : orders.syncStatus;
}

export const useAssignedOrders = () => useSelector(selectAssignedOrders);

export function useReturns() {
  const dispatch = useDispatch();
  return { returns: useSelector(selectReturns), markReturned: (orderId) => dispatch(dismissReturn(orderId)) };
}

export const useHeldOrders = () => ({
  // The list is usually under Order detail, whose own redraw goes first.
  active: useDeferredValue(useOrdersInSequence()),
  assigned: useAssignedOrders(),
  returns: useSelector(selectReturns),
  whyEmpty: useSelector(selectWhyEmpty),
});

const OWN_LISTS = [selectActiveOrders, selectAssignedOrders, selectReturns];

export const useOrderCounts = () => ({
  presenceOn: useSelector(selectPresenceOn),
  active: useSelector((state) => selectActiveOrders(state).length),
  own: useSelector((state) => OWN_LISTS.flatMap((select) => select(state)).length),
});

export const useOfferCount = () =>
  useSelector((state) => (selectOffersOutdated(state) ? 0 : selectChosenOffers(state).length));

export function useRefresh(reload) {
  const dispatch = useDispatch();
  const [refreshing, run] = useBusy();
  return { refreshing, refresh: () => run(reload ?? (() => dispatch(catchUp({ afresh: true })))) };
}
