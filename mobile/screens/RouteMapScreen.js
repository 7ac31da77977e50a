import { isOver } from '@courier-delivery/rules';
import { BackBar } from '../components/common';
import { RouteGuide } from '../components/map/RouteGuide';
import { Screen } from '../components/Screen';
import { useTexts } from '../hooks/common/useTexts';
import { useLeaveWhen, useOrder } from '../hooks/delivery/useOrder';
import { useMustGoBack } from '../hooks/orders/useOrders';

export function RouteMapScreen({ route }) {
  const { t } = useTexts();
  const order = useOrder(route.params.orderId);
  const goesBack = useMustGoBack(order?.id);
  const nowhereToGo = !order || (isOver(order.status) && !goesBack);
  useLeaveWhen(nowhereToGo);
  return (
    <Screen header={<BackBar title={t('map.route')} />}>
      {!nowhereToGo && <RouteGuide order={order} />}
    </Screen>
  );
}
