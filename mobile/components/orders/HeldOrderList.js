import { Fragment } from 'react';
import { colors } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useHeldOrders, useRefresh } from '../../hooks/orders/useOrders';
import { Page } from '../common/Page';
import { PullToRefresh } from '../common/PullToRefresh';
import { StateMessage } from '../common/StateMessage';
import { Text } from '../common/Text';
import { HeldOrderCard } from './HeldOrderCard';

export function HeldOrderList({ onOpen, onSeeAvailable }) {
  const { t } = useTexts();
  const { active, assigned, whyEmpty } = useHeldOrders();
  const { refresh } = useRefresh();
  const sections = [
    { title: t('orders.inHand'), orders: active },
    { title: t('orders.toConfirm'), orders: assigned },
  ].filter(({ orders }) => orders.length > 0);

  return (
    <Page refreshControl={<PullToRefresh />}>
      {sections.map(({ title, orders }) => (
        <Fragment key={title}>
          <Text role="heading" variant="label" color={colors.mutedOnGrey}>
            {title}
          </Text>
          {orders.map((order) => (
            <HeldOrderCard key={order.id} order={order} onOpen={onOpen} />
          ))}
        </Fragment>
      ))}
      {sections.length === 0 && (
        <StateMessage
          state={whyEmpty}
          onRetry={refresh}
          action={
            whyEmpty === 'noneHeld' ? { label: t('offers.seeAvailable'), onPress: onSeeAvailable } : undefined
          }
        />
      )}
    </Page>
  );
}
