import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { deviceChanged } from '../../store/state/device';

/** The navigation container's props. It opens a tapped notification's order, and notes which order is shown. */
export function useOrderNavigation() {
  const dispatch = useDispatch();
  const ref = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const orderId = useSelector(({ device }) => device.tappedOrderId);
  useEffect(() => {
    if (!ready || !orderId) return;
    dispatch(deviceChanged({ tappedOrderId: null }));
    ref.navigate('Orders', { screen: 'OrderDetail', params: { orderId }, initial: false });
  }, [dispatch, ref, ready, orderId]);
  const noteShown = () => dispatch(deviceChanged({ shownOrderId: ref.getCurrentRoute()?.params?.orderId }));
  return { ref, onReady: () => setReady(true), onStateChange: noteShown };
}
