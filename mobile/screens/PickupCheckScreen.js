import { BackBar } from '../components/common';
import { PickedUpButton } from '../components/delivery/NextAction';
import { PickupList } from '../components/delivery/PickupList';
import { ProgressStrip } from '../components/delivery/ProgressCard';
import { ReportProblemButton } from '../components/reports/ReportProblemButton';
import { Screen } from '../components/Screen';
import { useDeferredOrder, useLeaveCheck, useOrder, useTexts } from '../hooks';

export function PickupCheckScreen({ route }) {
  const { t } = useTexts();
  const order = useDeferredOrder(useOrder(route.params.orderId));
  useLeaveCheck(order);
  if (!order) return null;
  return (
    <Screen
      key={order.id}
      header={
        <>
          <BackBar title={t('pickup.title')} action={<ReportProblemButton order={order} />} />
          <ProgressStrip order={order} />
        </>
      }
      footer={<PickedUpButton order={order} />}
    >
      <PickupList orderId={order.id} code={order.code} items={order.items} />
    </Screen>
  );
}
