import { hasReached } from '@courier-delivery/rules';
import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAssignedOrders, useReturns } from '../orders/useOrders';
import { useStopsAhead } from './usePlan';

/** What follows `order`, as `{kind, order}`: the trip's next stop, or else goods to return, or an assignment to confirm. */
export function useWhatIsNext(order) {
  const stop = useStopsAhead().find((each) => each.order.id !== order.id);
  const toReturn = useReturns().find(({ id }) => id !== order.id);
  const [assigned] = useAssignedOrders();
  if (stop) return stop;
  if (toReturn) return { kind: 'return', order: toReturn, address: toReturn.venue.address };
  return assigned && { kind: 'confirm', order: assigned, address: assigned.venue.address };
}

const isAtCounterOf = (order) => (stop) => stop.kind === 'pickup' && stop.order.venue.id === order.venue.id;

/** Another order that waits at the counter where this one was picked up. */
const bagLeftBehind = (order, stops) =>
  stops.filter(isAtCounterOf(order)).find((stop) => stop.order.status === 'at_venue')?.order;

/** What the courier should know before going to this order's stop, as `{kind, order}`. Null if it is the next. */
export function useWhatComesFirst(order) {
  const stops = useStopsAhead();
  const [first] = stops;
  // The plan follows a frame behind an order that has just been taken.
  if (!stops.some((stop) => stop.order.id === order.id)) return null;
  // At one counter, the order that is open goes first.
  if (!hasReached(order.status, 'picked_up')) return isAtCounterOf(order)(first) ? null : first;
  const bag = bagLeftBehind(order, stops);
  if (bag) return { kind: 'bagAtCounter', order: bag };
  return first.order.id === order.id ? null : first;
}

/** Leaves a pickup check that is over: for the next check at this counter, or for the trip's next stop. */
export function useLeaveCheck(order) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const stops = useStopsAhead();
  const done = focused && order?.status !== 'at_venue';
  const carried = order && hasReached(order.status, 'picked_up');
  const bag = carried && bagLeftBehind(order, stops);
  const orderId = carried && (bag ?? stops[0]?.order)?.id;
  const isAnotherCheck = Boolean(bag);

  useEffect(() => {
    if (!done) return;
    const detail = navigation.getState().routes.find(({ name }) => name === 'OrderDetail');
    if (orderId) navigation.dispatch({ ...CommonActions.setParams({ orderId }), source: detail.key });
    if (isAnotherCheck) navigation.setParams({ orderId });
    else navigation.goBack();
  }, [navigation, done, orderId, isAnotherCheck]);
}
