import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deviceChanged } from '../../store/state/device';

/** Opens the order whose notification was tapped. `navigation` is null until it can be used. */
export function useTappedOrder(navigation) {
  const dispatch = useDispatch();
  const orderId = useSelector(({ device }) => device.tappedOrderId);
  useEffect(() => {
    if (!navigation || !orderId) return;
    dispatch(deviceChanged({ tappedOrderId: null }));
    navigation.navigate('Orders', { screen: 'OrderDetail', params: { orderId }, initial: false });
  }, [dispatch, navigation, orderId]);
}
