import { useDeferredValue } from 'react';
import { colors } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useWhatIsNext } from '../../hooks/delivery/useLeadOn';
import { useReturns } from '../../hooks/orders/useOrders';
import { Card } from '../common/Card';
import { Page } from '../common/Page';
import { Text } from '../common/Text';
import { OutcomeCard } from './OutcomeCard';
import { ReturnCard } from './ReturnCard';
import { TimelineCard } from './TimelineCard';

function NextCard({ after }) {
  const { t } = useTexts();
  const next = useWhatIsNext(after);
  if (!next) return null;
  const { kind, order, address } = next;
  return (
    <Card label={t(`orders.next.${kind}`)} style={{ gap: 4 }}>
      <Text variant="action">{address}</Text>
      <Text
        variant="strong"
        color={colors.mutedOnGrey}
      >{`${order.code} · ${kind === 'handover' ? order.guestLabel : order.venue.name}`}</Text>
    </Card>
  );
}

/** A finished order: its outcome, and what is really next. */
export function OrderEnding({ order }) {
  const mustGoBack = useReturns().returns.some(({ id }) => id === order.id);
  // The outcome is drawn first.
  const events = useDeferredValue(order.events, []);
  return (
    <Page>
      {mustGoBack && <ReturnCard order={order} />}
      <OutcomeCard order={order} />
      <NextCard after={order} />
      {events.length > 0 && <TimelineCard events={events} cancelled={order.status === 'cancelled'} />}
    </Page>
  );
}
