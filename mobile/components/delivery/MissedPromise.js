import { promisedAt } from '@courier-delivery/rules';
import { useCoarseNow, useTexts } from '../../hooks';
import { Text } from '../common';

/** Says so if the plan reaches a door later than one of its guests was promised. */
export function MissedPromise({ visit }) {
  const { t, format } = useTexts();
  const now = useCoarseNow();
  if (visit.kind !== 'handover') return null;
  const arriveAt = (order) =>
    order.firstTriedAt ? Date.parse(order.firstTriedAt) : Math.max(visit.arriveAt, now);
  const missed = visit.orders.filter((order) => arriveAt(order) > promisedAt(order));
  if (missed.length === 0) return null;
  return (
    <Text variant="caption" tone="warn">
      {t('trip.promised', { time: format.time(Math.min(...missed.map(promisedAt))) })}
    </Text>
  );
}
