import { isOver } from '@courier-delivery/rules';
import { BackBar } from '../components/common';
import { RouteGuide } from '../components/map/RouteGuide';
import { Screen } from '../components/Screen';
import { useFollowNextStop, useLeaveWhen, useOrder, useReturn, useTexts } from '../hooks';

export function RouteMapScreen({ route }) {
  const { t } = useTexts();
  const order = useOrder(route.params.orderId);
  const { mustGoBack } = useReturn(order?.id);
  const nowhereToGo = !order || (isOver(order.status) && !mustGoBack);
  useLeaveWhen(nowhereToGo);
  useFollowNextStop(route.params.orderId);
  return (
    <Screen header={<BackBar title={t('map.route')} />}>
      {!nowhereToGo && <RouteGuide order={order} />}
    </Screen>
  );
}
