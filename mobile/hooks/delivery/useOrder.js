import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOffline } from '../../store/state/device';
import { noticeShown } from '../../store/state/notices';
import { selectOrder } from '../../store/state/orderSelectors';
import { lookUpOrder } from '../../store/sync/refresh';

export const useOrder = (orderId) => useSelector((state) => selectOrder(state, orderId));

/** The order that a screen is about. If it goes, the courier is told why and is back at the list. */
export function useOpenOrder(orderId, { leaveWhenGone = true } = {}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useSelector(selectOffline);
  const order = useOrder(orderId);
  const goneReason = useSelector((state) => state.orders.gone[orderId]?.reason);
  const unaccountedFor = !order && !goneReason;

  useEffect(() => {
    if (focused && unaccountedFor) dispatch(lookUpOrder(orderId));
  }, [dispatch, focused, unaccountedFor, orderId, offline]);

  useEffect(() => {
    if (!focused || !goneReason) return;
    dispatch(noticeShown({ kind: goneReason }));
    if (leaveWhenGone) navigation.popToTop();
  }, [dispatch, navigation, focused, goneReason, leaveWhenGone]);

  return { order, offline };
}

/** Goes back to Order detail once a screen above it has nothing more to do. */
export function useLeaveWhen(done) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && done) navigation.goBack();
  }, [navigation, focused, done]);
}
