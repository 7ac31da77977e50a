import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOffline } from '../../store/state/device';
import { ownershipNoted, ownershipSeen } from '../../store/state/notices';
import {
  goodsOf,
  isReissueOf,
  selectOrder,
  selectOwnCopies,
  selectReturns,
} from '../../store/state/orderSelectors';
import { lookUpOrder } from '../../store/sync/refresh';

export const useOrder = (orderId) => useSelector((state) => selectOrder(state, orderId));

/** A tap's new stage and button are drawn first, through useNewest. The rest of the screen follows a frame later. */
export function useDeferredOrder(order) {
  const before = useDeferredValue(order);
  return before && order && before.id === order.id ? before : order;
}

/** The order as it is now, for the parts of a screen that answer a tap. */
export function useNewest(order) {
  const focused = useIsFocused();
  return useSelector((state) => (focused && selectOrder(state, order.id)) || order);
}

function selectWhyGone({ orders, session }, orderId) {
  const reason = orders.gone[orderId]?.reason;
  // With presence off the server shows no offer, though it may well be there.
  return reason === 'unavailable' && session.presence === null ? 'presenceOff' : reason;
}

/** The order that a screen is about. If it goes, the courier is told why and is back at the list. */
export function useOpenOrder(orderId, { leaveWhenGone = true } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useSelector(selectOffline);
  const order = useOrder(orderId);
  const goneReason = useSelector((state) => selectWhyGone(state, orderId));
  const isNewlyAssigned = useSelector((state) => state.notices.ownership[orderId]?.kind === 'assigned');
  // A listed offer comes without its guest's name and note.
  const needsReading = order ? order.status === 'available' && !order.guestLabel : !goneReason;
  const version = order?.version;

  useEffect(() => {
    if (focused && needsReading) dispatch(lookUpOrder(orderId));
  }, [dispatch, focused, needsReading, orderId, version, offline]);

  useEffect(() => {
    if (focused && isNewlyAssigned) dispatch(ownershipSeen(orderId));
  }, [dispatch, focused, isNewlyAssigned, orderId]);

  useEffect(() => {
    if (!focused || !goneReason) return;
    dispatch(ownershipNoted({ orderId, kind: goneReason }));
    if (leaveWhenGone) navigation.popToTop();
  }, [dispatch, navigation, focused, goneReason, leaveWhenGone, orderId]);

  return { order, offline };
}

function selectReissueId(state, orderId) {
  const order = selectOrder(state, orderId);
  // There is nothing to ride back for, and the screen has to say that the delivery wasn't counted.
  if (order?.status !== 'cancelled' || goodsOf(order) === 'handedOver') return undefined;
  const mustGoBack = selectReturns(state).some(({ id }) => id === orderId);
  return mustGoBack ? undefined : selectOwnCopies(state).find((own) => isReissueOf(own, order))?.id;
}

/** Moves the screen from a cancelled order to its reissue, if that is this courier's too. */
export function useFollowReissue(orderId) {
  const navigation = useNavigation();
  const reissueId = useSelector((state) => selectReissueId(state, orderId));
  useEffect(() => {
    if (reissueId) navigation.setParams({ orderId: reissueId });
  }, [navigation, reissueId]);
}

/** The cancelled order whose goods have to go back: this one, or one that it replaced. */
export const useGoodsToReturn = ({ code }) =>
  useSelector((state) => selectReturns(state).find((order) => order.code === code));

/** Goes back to Order detail once a screen above it has nothing more to do. */
export function useLeaveWhen(done) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && done) navigation.goBack();
  }, [navigation, focused, done]);
}
