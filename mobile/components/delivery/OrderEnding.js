import { useMustGoBack, useTexts, useWhatIsNext } from '../../hooks';
import { Card, Page } from '../common';
import { Place } from '../orders/Place';
import { OutcomeCard } from './OutcomeCard';
import { ReturnCard } from './ReturnCard';
import { TimelineCard } from './TimelineCard';

function NextCard({ after }) {
  const { t } = useTexts();
  const next = useWhatIsNext(after);
  if (!next) return null;
  const { kind, order, address } = next;
  const name = kind === 'handover' ? order.guestLabel : order.venue.name;
  return (
    <Card label={t(`orders.next.${kind}`)}>
      <Place lead={address} rest={`${order.code} · ${name}`} />
    </Card>
  );
}

/** A finished order: its outcome, and what is really next. */
export function OrderEnding({ order }) {
  const mustGoBack = useMustGoBack(order.id);
  const { events } = order;
  return (
    <Page>
      {mustGoBack && <ReturnCard order={order} />}
      <OutcomeCard order={order} />
      <NextCard after={order} />
      {events.length > 0 && <TimelineCard events={events} cancelled={order.status === 'cancelled'} />}
    </Page>
  );
}
