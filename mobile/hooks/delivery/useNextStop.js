import {
  handoverStop,
  hasReached,
  isHeldUp,
  nextStopOf,
  pickupStop,
  shareNextStop,
} from '@courier-delivery/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { chooseNextStop } from '../../store/device/course';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../../store/state/orderSelectors';
import { selectNextOrderId } from '../../store/state/trip';
import { useTripInHand } from './usePlan';

const findOrder = (trip, orderId) => trip.orders.find(({ id }) => id === orderId);

/**
 * How an order stands in the trip:
 *
 * - `held` is the order itself, if it is in hand, and `next` is the one whose stop is next.
 * - `isNext` also holds for an order that shares that stop.
 * - `door` is here, left, returning or moved, once the courier has arrived at the guest.
 */
export function usePlaceInTrip(orderId) {
  const trip = useTripInHand();
  const held = findOrder(trip, orderId);
  const next = findOrder(trip, trip.nextOrderId);
  const arrival = trip.arrivals[orderId];
  return {
    held,
    next,
    isNext: Boolean(held && next && shareNextStop(held, next)),
    door: arrival?.door,
    isSecondTry: Boolean(arrival?.reopenedAt),
    isUnanswered: held?.status === 'at_guest' && isHeldUp(held, arrival),
  };
}

export function useChooseNextStop() {
  const dispatch = useDispatch();
  return (orderId) => dispatch(chooseNextStop(orderId));
}

/** Whether a screen that has seen its order go from `before` to `after` should move to the next stop. */
function shouldFollow(before, after) {
  const wasJustOpened = before?.orderId !== after.orderId;
  // An order that has ended stays, to show its outcome.
  if (wasJustOpened || !after.status) return false;
  if (before.status === after.status) return before.isNext && before.nextOrderId !== after.nextOrderId;
  // A take or a step leads on. An Undo doesn't.
  return before.status ? hasReached(after.status, before.status) : after.status === 'accepted';
}

/** Moves the screen to the next stop: after a take or a step, and when the stop that it shows stops being next. */
export function useFollowNextStop(orderId) {
  const navigation = useNavigation();
  const { held, next, isNext } = usePlaceInTrip(orderId);
  const status = held?.status;
  const nextOrderId = next?.id;
  const lastSeen = useRef(null);

  useEffect(() => {
    const before = lastSeen.current;
    lastSeen.current = { orderId, status, nextOrderId, isNext };
    if (!nextOrderId || nextOrderId === orderId) return;
    if (shouldFollow(before, lastSeen.current)) navigation.setParams({ orderId: nextOrderId });
  }, [navigation, orderId, status, nextOrderId, isNext]);
}

/** Leaves a pickup check that is over: for the next bag at this counter, or else for Order detail. */
export function useLeaveCheck(order) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { held, next } = usePlaceInTrip(order?.id);
  const isOver = held?.status !== 'at_venue';
  const isAnotherBagHere =
    held?.status === 'picked_up' && next?.status === 'at_venue' && next.venue.id === held.venue.id;
  const nextBagId = isAnotherBagHere ? next.id : null;

  useEffect(() => {
    if (!focused || !isOver) return;
    if (nextBagId) navigation.setParams({ orderId: nextBagId });
    else navigation.goBack();
  }, [navigation, focused, isOver, nextBagId]);
}

/** What follows an order that has ended, as a stop. Null if there is nothing left to do. */
export function useWhatIsNext(ended) {
  const inHand = useSelector(selectActiveOrders);
  const nextOrderId = useSelector(selectNextOrderId);
  const toReturn = useSelector(selectReturns).find(({ id }) => id !== ended.id);
  const [assigned] = useSelector(selectAssignedOrders);

  const next = inHand.find(({ id }) => id === nextOrderId);
  if (next) return nextStopOf(next);
  // With no next stop, whatever is still in hand is for a door that was left.
  const [unanswered] = inHand;
  if (unanswered) return { ...handoverStop(unanswered), kind: 'goBack' };
  if (toReturn) return { ...pickupStop(toReturn), kind: 'return' };
  if (assigned) return { ...pickupStop(assigned), kind: 'confirm' };
  return null;
}
