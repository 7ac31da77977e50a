import { useDeferredValue } from 'react';
import { BackBar } from '../components/common/BackBar';
import { Screen } from '../components/common/Screen';
import { PickedUpButton } from '../components/delivery/NextAction';
import { PickupList } from '../components/delivery/PickupList';
import { ProgressStrip } from '../components/delivery/ProgressCard';
import { ReportProblemButton } from '../components/reports/ReportProblemButton';
import { useTexts } from '../hooks/common/useTexts';
import { useLeaveWhen, useOrder } from '../hooks/delivery/useOrder';

export function PickupCheckScreen({ route }) {
  const { t } = useTexts();
  const order = useOrder(route.params.orderId);
  // The new stage shows here first, so that the tap is answered before the screens change.
  useLeaveWhen(useDeferredValue(order?.status !== 'at_venue'));
  if (!order) return null;
  return (
    <Screen
      header={
        <>
          <BackBar title={t('pickup.title')} action={<ReportProblemButton order={order} />} />
          <ProgressStrip order={order} />
        </>
      }
      footer={<PickedUpButton order={order} />}
    >
      <PickupList order={order} />
    </Screen>
  );
}
