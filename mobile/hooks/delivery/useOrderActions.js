import { useDispatch, useSelector } from 'react-redux';
import { toggleItem, togglePackageIntact } from '../../store/orders/pickupCheck';
import { takeOrder } from '../../store/orders/take';
import { confirmStep } from '../../store/outbox/taps';
import { selectCheck, selectGate, selectTakeObstacle } from '../../store/state/orderSelectors';

export function useTake(orderId) {
  const dispatch = useDispatch();
  return {
    phase: useSelector((state) => state.orders.taking[orderId]),
    obstacle: useSelector(selectTakeObstacle),
    take: () => dispatch(takeOrder(orderId)),
  };
}

export function useConfirmStep(orderId) {
  const dispatch = useDispatch();
  return (status) => dispatch(confirmStep(orderId, status));
}

export function usePickupCheck(orderId) {
  const dispatch = useDispatch();
  return {
    gate: useSelector((state) => selectGate(state, orderId)),
    togglePackageIntact: () => dispatch(togglePackageIntact(orderId)),
  };
}

/** For one row, so that a tick redraws only that row. */
export function useItemTick(orderId, itemId) {
  const dispatch = useDispatch();
  return {
    ticked: useSelector((state) => selectCheck(state, orderId).checkedItemIds.includes(itemId)),
    toggle: () => dispatch(toggleItem(orderId, itemId)),
  };
}
