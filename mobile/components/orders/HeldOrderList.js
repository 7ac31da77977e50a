import { Fragment } from 'react';
import { useHeldOrders, useListMoves, useRefresh, useTexts } from '../../hooks';
import { Fill, Label, Page, PullToRefresh, StateMessage, Steady } from '../common';
import { ReturnCard } from '../delivery/ReturnCard';
import { AssignmentCard } from '../offers/AssignmentCard';
import { HeldOrderCard } from './HeldOrderCard';

export function HeldOrderList({ onOpen, onSeeAvailable }) {
  const { t } = useTexts();
  const { active, assigned, returns, whyEmpty } = useHeldOrders();
  const { refresh } = useRefresh();
  const sections = [
    { title: t('orders.inHand'), orders: active, Item: HeldOrderCard },
    { title: t('orders.toReturn'), orders: returns, Item: ReturnCard },
    { title: t('orders.toConfirm'), orders: assigned, Item: AssignmentCard },
  ].filter(({ orders }) => orders.length > 0);
  const seeAvailable = { label: t('offers.seeAvailable'), onPress: onSeeAvailable };
  const rows = sections.flatMap(({ title, orders }) => [title, ...orders.map(({ id }) => id)]);
  const { placeOf, onRowLayout, onScroll, frame } = useListMoves(rows);

  return (
    <Fill {...frame}>
      <Page refreshControl={<PullToRefresh />} onScroll={onScroll} scrollEventThrottle={50}>
        {sections.map(({ title, orders, Item }) => (
          <Fragment key={title}>
            <Label onGrey onLayout={onRowLayout(title)}>
              {title}
            </Label>
            {orders.map((order) => (
              <Steady key={order.id} place={placeOf(order.id)} onLayout={onRowLayout(order.id)}>
                <Item order={order} onOpen={onOpen} />
              </Steady>
            ))}
          </Fragment>
        ))}
        {sections.length === 0 && (
          <StateMessage state={whyEmpty} onRetry={refresh} action={whyEmpty === 'noneHeld' && seeAvailable} />
        )}
      </Page>
    </Fill>
  );
}
