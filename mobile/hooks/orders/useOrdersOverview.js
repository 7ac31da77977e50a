import { useDispatch, useSelector } from 'react-redux';
import { catchUp } from '../../store/live/deviceEvents';
import { selectChosenOffers } from '../../store/offers/selectors';
import { selectActiveOrders, selectAssignedOrders } from '../../store/orders/selectors';
import { selectPresenceOn } from '../../store/session/slice';
import { useBusy } from '../common/useBusy';

export const useOrderCounts = () => ({
  presenceOn: useSelector(selectPresenceOn),
  active: useSelector((state) => selectActiveOrders(state).length),
  held: useSelector((state) => selectActiveOrders(state).length + selectAssignedOrders(state).length),
});

export const useOfferCount = () =>
  useSelector((state) => (state.device.offline ? 0 : selectChosenOffers(state).length));

export function useRefresh() {
  const dispatch = useDispatch();
  const [refreshing, run] = useBusy();
  return { refreshing, refresh: () => run(() => dispatch(catchUp({ afresh: true }))) };
}
