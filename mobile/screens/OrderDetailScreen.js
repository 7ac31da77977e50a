import { isOver } from '@courier-delivery/rules';
import { BackBar, StateMessage } from '../components/common';
import { NextAction } from '../components/delivery/NextAction';
import { OrderEnding } from '../components/delivery/OrderEnding';
import { RunningOrder } from '../components/delivery/RunningOrder';
import { ReportProblemButton } from '../components/reports/ReportProblemButton';
import { Screen } from '../components/Screen';
import { useDeferredOrder, useFollowNextStop, useFollowReissue, useOpenOrder, useTexts } from '../hooks';

export function OrderDetailScreen({ route }) {
  const { t } = useTexts();
  const { orderId } = route.params;
  const { order: latest, offline } = useOpenOrder(orderId);
  const order = useDeferredOrder(latest);
  useFollowNextStop(orderId);
  useFollowReissue(orderId);

  if (!order) {
    return (
      <Screen header={<BackBar title={t('tabs.orders')} />}>
        <StateMessage state={offline ? 'offline' : 'loading'} />
      </Screen>
    );
  }
  return (
    <Screen
      key={order.id}
      header={
        <BackBar
          title={order.code}
          spokenTitle={t('detail.title', { code: order.code })}
          action={<ReportProblemButton order={order} />}
        />
      }
      footer={<NextAction order={order} />}
    >
      {isOver(order.status) ? <OrderEnding order={order} /> : <RunningOrder order={order} />}
    </Screen>
  );
}
