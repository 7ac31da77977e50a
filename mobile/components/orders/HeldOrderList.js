import { Fragment } from 'react';
import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useListMoves } from '../../hooks/common/useListMoves';
import { useTexts } from '../../hooks/common/useTexts';
import { useHeldOrders, useRefresh } from '../../hooks/orders/useOrders';
import { Label, Page, PullToRefresh, StateMessage, Steady } from '../common';
import { ReturnCard } from '../delivery/ReturnCard';
import { HeldOrderCard } from './HeldOrderCard';

export function HeldOrderList({ onOpen, onSeeAvailable }) {
  const { t } = useTexts();
  const { active, assigned, returns, whyEmpty } = useHeldOrders();
  const { refresh } = useRefresh();
  const { moves, onResize } = useListMoves();
  const sections = [
    { title: t('orders.inHand'), orders: active, Row: HeldOrderCard },
    { title: t('orders.toReturn'), orders: returns, Row: ReturnCard },
    { title: t('orders.toConfirm'), orders: assigned, Row: HeldOrderCard },
  ].filter(({ orders }) => orders.length > 0);
  const rows = sections.flatMap(({ title, orders }) => [title, ...orders.map(({ id }) => id)]);

  return (
    <View style={layout.fill} onLayout={onResize('list')}>
      <Page refreshControl={<PullToRefresh />}>
        {sections.map(({ title, orders, Row }) => (
          <Fragment key={title}>
            <Label onGrey>{title}</Label>
            {orders.map((order) => (
              <Steady
                key={order.id}
                place={`${moves} ${rows.slice(0, rows.indexOf(order.id))}`}
                onLayout={onResize(order.id)}
              >
                <Row order={order} onOpen={onOpen} />
              </Steady>
            ))}
          </Fragment>
        ))}
        {sections.length === 0 && (
          <StateMessage
            state={whyEmpty}
            onRetry={refresh}
            action={
              whyEmpty === 'noneHeld'
                ? { label: t('offers.seeAvailable'), onPress: onSeeAvailable }
                : undefined
            }
          />
        )}
      </Page>
    </View>
  );
}
