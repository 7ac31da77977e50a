import { useReturn, useTexts, useWhatIsNext } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Card, Page } from '../common';
import { Place } from '../orders/Place';
import { OutcomeCard } from './OutcomeCard';
import { ReturnCard } from './ReturnCard';
import { TimelineCard } from './TimelineCard';

function NextCard({ after }) {
  const { t } = useTexts();
  const next = useWhatIsNext(after);
  if (!next) return null;
  const { kind, order, name, address } = next;
  return (
    <Card label={t(kind === 'goBack' ? 'trip.stillInHand' : `orders.next.${kind}`)}>
      <Place lead={address} rest={joinParts([order.code, name])} />
    </Card>
  );
}

/** A finished order: its outcome, and what is really next. */
export function OrderEnding({ order }) {
  const { mustGoBack } = useReturn(order.id);
  return (
    <Page>
      {mustGoBack && <ReturnCard order={order} />}
      <OutcomeCard order={order} />
      <NextCard after={order} />
      <TimelineCard order={order} />
    </Page>
  );
}
