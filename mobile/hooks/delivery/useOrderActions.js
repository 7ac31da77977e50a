import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toggleItem, togglePackageIntact } from '../../store/orders/pickupCheck';
import { takeOrder } from '../../store/orders/take';
import { confirmStep } from '../../store/outbox/taps';
import { undoTap } from '../../store/outbox/undo';
import { selectSetback } from '../../store/state/noticeSelectors';
import {
  selectCheck,
  selectGate,
  selectTakeObstacle,
  selectUndoable,
} from '../../store/state/orderSelectors';
import { isDue } from '../../store/state/outbox';
import { useServerTime } from '../common/useServerTime';

/** `setbackKey` changes whenever dispatch makes the order worse than the courier saw it. It is null until then. */
export function useTake(orderId) {
  const dispatch = useDispatch();
  const phase = useSelector((state) => state.orders.taking[orderId]);
  const obstacle = useSelector(selectTakeObstacle);
  const worse = useSelector((state) => selectSetback(state, orderId))?.order;
  const setbackKey = worse ? [worse.payout, worse.guestLat, worse.guestLon].join() : null;
  return {
    phase,
    obstacle,
    setbackKey,
    take: () => dispatch(takeOrder(orderId)),
  };
}

export function useConfirmStep(orderId) {
  const dispatch = useDispatch();
  return (status) => dispatch(confirmStep(orderId, status));
}

export function usePickupCheck(orderId) {
  const dispatch = useDispatch();
  const gate = useSelector((state) => selectGate(state, orderId));
  return { gate, togglePackageIntact: () => dispatch(togglePackageIntact(orderId)) };
}

/** For one row, so that a tick redraws only that row. */
export function useItemTick(orderId, itemId) {
  const dispatch = useDispatch();
  const ticked = useSelector((state) => selectCheck(state, orderId).checkedItemIds.includes(itemId));
  return { ticked, toggle: () => dispatch(toggleItem(orderId, itemId)) };
}

/** The latest tap that can still be undone, or null. Undoing it leads back to its order. */
export function useUndo() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isWritingReport = useRoute().name === 'ProblemReport';
  // The bar moves the whole page, so it waits for the frame after the tap's.
  const newestFirst = useDeferredValue(useSelector(selectUndoable));
  const steps = newestFirst.filter(({ door }) => door !== 'left').reverse();
  const [step] = steps;
  const codes = useSelector((state) =>
    steps.map(({ orderId }) => state.orders.byId[orderId]?.code).join(', '),
  );
  const seconds = useServerTime((now) =>
    step && !isDue(step, now) ? Math.ceil((step.dueAt - now) / 1000) : 0,
  );
  if (seconds === 0) return null;

  async function undo() {
    const isUndone = await dispatch(undoTap(step.undoId));
    if (!isUndone || isWritingReport) return;
    const params = { orderId: step.orderId };
    navigation.navigate('Orders', { screen: 'OrderDetail', params, initial: false, pop: true });
  }
  return { step, codes, seconds, undo };
}
