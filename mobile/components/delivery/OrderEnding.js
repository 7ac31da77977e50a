import { useGoodsToReturn, useTexts, useWhatIsNext } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Card, Page } from '../common';
import { Place } from '../orders/Place';
import { OutcomeCard } from './OutcomeCard';
import { ReturnCard } from './ReturnCard';
import { TimelineCard } from './TimelineCard';

const LABELS = { goBack: 'trip.stillInHand', bagLeft: 'trip.wayBack.bag' };

function NextCard({ after }) {
  const { t } = useTexts();
  const next = useWhatIsNext(after);
  if (!next) return null;
  const { kind, order, name, address } = next;
  return (
    <Card label={t(LABELS[kind] ?? `orders.next.${kind}`)}>
      <Place lead={address} rest={joinParts([order.code, name])} />
    </Card>
  );
}

/** A finished order: its outcome, and what is really next. */
export function OrderEnding({ order }) {
  const toReturn = useGoodsToReturn(order);
  return (
    <Page>
      {toReturn && <ReturnCard order={toReturn} />}
      <OutcomeCard order={order} />
      <NextCard after={order} />
      <TimelineCard order={order} />
    </Page>
  );
}
