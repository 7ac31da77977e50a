import { isOver } from '@courier-delivery/rules';
import { useDeferredValue } from 'react';
import { BackBar, StateMessage } from '../components/common';
import { NextAction } from '../components/delivery/NextAction';
import { OrderEnding } from '../components/delivery/OrderEnding';
import { OrderSheet } from '../components/delivery/OrderSheet';
import { ReportProblemButton } from '../components/reports/ReportProblemButton';
import { Screen } from '../components/Screen';
import { useOpenOrder, useTexts } from '../hooks';

/** Delivered is answered on the sheet that is already drawn, and the outcome follows a frame later. */
function Body({ order }) {
  const wasOver = useDeferredValue(isOver(order.status));
  const ended = order.status === 'cancelled' || (wasOver && isOver(order.status));
  return ended ? <OrderEnding order={order} /> : <OrderSheet order={order} />;
}

export function OrderDetailScreen({ route }) {
  const { t } = useTexts();
  const { order, offline } = useOpenOrder(route.params.orderId);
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
      <Body order={order} />
    </Screen>
  );
}
