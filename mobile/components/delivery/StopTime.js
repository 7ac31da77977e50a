import { useCoarseNow, useTexts } from '../../hooks';
import { Text } from '../common';

/** When the plan has the courier reach a stop. */
export function StopTime({ visit }) {
  const { t, format } = useTexts();
  const now = useCoarseNow();
  return (
    <Text testID={`stop-time-${visit.number}`} variant="strong">
      {visit.isReached ? t('trip.now') : format.time(Math.max(visit.arriveAt, now))}
    </Text>
  );
}
