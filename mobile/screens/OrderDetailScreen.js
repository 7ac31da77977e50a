import { BackBar } from '../components/common/BackBar';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { NextAction } from '../components/delivery/NextAction';
import { OrderSheet } from '../components/delivery/OrderSheet';
import { ReportProblemButton } from '../components/reports/ReportProblemButton';
import { useTexts } from '../hooks/common/useTexts';
import { useOpenOrder } from '../hooks/delivery/useOrder';

export function OrderDetailScreen({ route }) {
  const { t } = useTexts();
  const { order, offline } = useOpenOrder(route.params.orderId);
  if (!order) {
    return (
      <Screen header={<BackBar title={t('tabs.orders')} />}>
        <EmptyState state={offline ? 'offline' : 'loading'} />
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
      <OrderSheet order={order} />
    </Screen>
  );
}
