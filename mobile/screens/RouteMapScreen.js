import { isOver } from '@courier-delivery/rules';
import { BackBar } from '../components/common/BackBar';
import { Screen } from '../components/common/Screen';
import { RouteGuide } from '../components/map/RouteGuide';
import { useTexts } from '../hooks/common/useTexts';
import { useLeaveWhen, useOrder } from '../hooks/delivery/useOrder';
import { useReturns } from '../hooks/orders/useOrders';

export function RouteMapScreen({ route }) {
  const { t } = useTexts();
  const order = useOrder(route.params.orderId);
  const goesBack = useReturns().returns.some(({ id }) => id === order?.id);
  const nowhereToGo = !order || (isOver(order.status) && !goesBack);
  useLeaveWhen(nowhereToGo);
  return (
    <Screen header={<BackBar title={t('map.route')} />}>
      {!nowhereToGo && <RouteGuide order={order} />}
    </Screen>
  );
}
