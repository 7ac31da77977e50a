import { readyAt } from '@courier-delivery/rules';
import { useDeferredValue, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { catchUp } from '../../store/live/catchUp';
import { dismissReturn } from '../../store/orders/dismiss';
import { selectOffersOutdated } from '../../store/state/offers';
import { selectChosenOffers } from '../../store/state/offerSelectors';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../../store/state/orderSelectors';
import { selectPresenceOn } from '../../store/state/session';
import { useBusy } from '../common/useBusy';
import { usePlan } from '../delivery/usePlan';

const byReadyTime = (a, b) => Math.max(0, readyAt(a)) - Math.max(0, readyAt(b));

function selectWhyEmpty({ device, orders }) {
  if (device.offline) return 'offline';
  return orders.syncStatus === 'ready' ? 'noneHeld' : orders.syncStatus;
}

/** `mustGoBack` while the order is cancelled, and its goods have yet to be returned. */
export function useReturn(orderId) {
  const dispatch = useDispatch();
  const mustGoBack = useSelector((state) => selectReturns(state).some(({ id }) => id === orderId));
  return { mustGoBack, markReturned: () => dispatch(dismissReturn(orderId)) };
}

/** The courier's own orders. The `active` ones come in the trip's sequence, and the `assigned` as they are ready. */
export function useHeldOrders() {
  const { stops } = usePlan();
  const assigned = useSelector(selectAssignedOrders);
  return {
    active: [...new Set(stops.map((stop) => stop.order))],
    assigned: [...assigned].sort(byReadyTime),
    returns: useSelector(selectReturns),
    whyEmpty: useSelector(selectWhyEmpty),
  };
}

const selectActiveCount = (state) => selectActiveOrders(state).length;
const selectOwnCount = (state) =>
  selectActiveCount(state) + selectAssignedOrders(state).length + selectReturns(state).length;

const selectOfferCount = (state) => (selectOffersOutdated(state) ? 0 : selectChosenOffers(state).length);

export function useOrderCounts() {
  const presenceOn = useSelector(selectPresenceOn);
  const offers = useSelector(selectOfferCount);
  // These change with a tap on another screen, which is drawn first.
  const active = useDeferredValue(useSelector(selectActiveCount));
  const own = useDeferredValue(useSelector(selectOwnCount));
  return { presenceOn, offers, active, own };
}

/** The tab on which Orders opens. */
export function useFirstTab() {
  const store = useStore();
  const [firstTab] = useState(() => (selectOwnCount(store.getState()) > 0 ? 'assigned' : 'available'));
  return firstTab;
}

export function useRefresh(reload) {
  const dispatch = useDispatch();
  const { busy: refreshing, run } = useBusy();
  const catchUpAfresh = () => dispatch(catchUp({ afresh: true }));
  return { refreshing, refresh: () => run(reload ?? catchUpAfresh) };
}
