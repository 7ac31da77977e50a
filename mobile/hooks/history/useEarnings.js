import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectWaitingCount } from '../../store/outbox/slice';
import { mondayOf, plusDays } from '../../utils/days';
import { useServerRead } from '../common/useServerRead';
import { useToday } from './useToday';

export function useEarnings() {
  const { today } = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const from = plusDays(mondayOf(today), -7 * weeksBack);
  const to = plusDays(from, 6);
  // A delivery counts once its last step has left the outbox.
  const allSent = useSelector((state) => selectWaitingCount(state) === 0);
  const { data = [], status, reload } = useServerRead(`/earnings?from=${from}&to=${to}`, allSent);
  const sum = (field) => data.reduce((total, day) => total + Number(day[field]), 0);

  return {
    from,
    to,
    status,
    reload,
    days: data.filter(({ date }) => date <= today),
    week: {
      deliveries: sum('deliveries'),
      presenceMinutes: sum('presenceMinutes'),
      amount: sum('amount'),
      currency: data[0]?.currency,
    },
    earlier: () => setWeeksBack(weeksBack + 1),
    later: weeksBack > 0 ? () => setWeeksBack(weeksBack - 1) : undefined,
  };
}
