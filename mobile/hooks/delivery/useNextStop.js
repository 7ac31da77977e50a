import {
  handoverStop,
  hasReached,
  isHeldUp,
  isPickedUp,
  nextStopOf,
  pickupStop,
  shareNextStop,
} from '@courier-delivery/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { chooseNextStop } from '../../store/outbox/taps';
import { selectActiveOrders, selectAssignedOrders, selectReturns } from '../../store/state/orderSelectors';
import { selectNextOrderId } from '../../store/state/trip';
import { useTexts } from '../common/useTexts';
import { usePlan, useTripInHand } from './usePlan';

function wayBackTo({ kind, order }) {
  if (kind === 'pickup') return 'bag';
  return order.triedAt ? 'door' : 'newDoor';
}

/**
 * How an order stands in the trip:
 *
 * - `held` is the order itself, if it is in hand, and `next` is the one whose stop is next.
 * - `isNext` also holds for an order that shares that stop.
 * - `door` is here, left or returning, once the courier has arrived at the guest.
 * - `wayBack` says why they go to its stop a second time: for a `bag`, to the same `door` or to a `newDoor`.
 */
export function usePlaceInTrip(orderId) {
  const { nextOrderId } = useTripInHand();
  const { stops } = usePlan();
  const own = stops.find(({ order }) => order.id === orderId);
  const held = own?.order;
  const remaining = stops.filter(({ left }) => !left).map(({ order }) => order);
  // The next stop may be a door that the courier has ridden away from.
  const next = remaining.find(({ id }) => id === nextOrderId) ?? remaining[0];
  return {
    held,
    next,
    isNext: Boolean(held && next && !own.left && shareNextStop(held, next)),
    door: own?.left ? 'left' : held?.door,
    wayBack: own?.isReturn ? wayBackTo(own) : null,
    isUnanswered: held?.status === 'at_guest' && isHeldUp(held),
  };
}

/** The words for where an order stands. Its status alone would say "At guest" all the way back to a door. */
export function useStageName(order) {
  const { t } = useTexts();
  const { door, wayBack } = usePlaceInTrip(order.id);
  if (door === 'left') return t('status.picked_up');
  return t(wayBack ? `trip.wayBack.${wayBack}` : `status.${order.status}`);
}

/** The order to go on to from a door where nobody answers: an untried one for the same address comes first. */
export function useFollowingOrder(unanswered) {
  const others = usePlan()
    .stops.filter(({ order, left }) => !left && order.id !== unanswered.id)
    .map(({ order }) => order);
  const isUntriedHere = (order) =>
    isPickedUp(order) && order.guestAddress === unanswered.guestAddress && !isHeldUp(order);
  return others.find(isUntriedHere) ?? others.find((order) => !shareNextStop(order, unanswered));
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
  const toReturn = useSelector(selectReturns).find(({ code }) => code !== ended.code);
  // A reissue of what has just been handed over is for dispatch to settle.
  const isSettledByDispatch = ({ code }) => code === ended.code && ended.tapped.includes('delivered');
  const assigned = useSelector(selectAssignedOrders).find((order) => !isSettledByDispatch(order));

  const next = inHand.find(({ id }) => id === nextOrderId);
  if (next?.status === 'at_venue') return { ...pickupStop(next), kind: 'bagLeft' };
  if (next) return nextStopOf(next);
  // With no next stop, whatever is still in hand is for a door that was left.
  const [unanswered] = inHand;
  if (unanswered) return { ...handoverStop(unanswered), kind: 'goBack' };
  if (toReturn) return { ...pickupStop(toReturn), kind: 'return' };
  if (assigned) return { ...pickupStop(assigned), kind: 'confirm' };
  return null;
}
