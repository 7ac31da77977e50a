import { useState } from 'react';
import { useEarningsQuery } from '../../store/sync/reads';
import { mondayOf, plusDays } from '../../utils/days';
import { standingOf, useToday, useWhileOpen } from './useHistory';

const TOTALS = ['deliveries', 'presenceMinutes', 'amount', 'settled'];

export function useEarnings() {
  const { today } = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const from = plusDays(mondayOf(today), -7 * weeksBack);
  const to = plusDays(from, 6);
  const earnings = useEarningsQuery({ from, to }, useWhileOpen());
  const data = earnings.currentData ?? [];
  const sum = (field) => data.reduce((total, day) => total + Number(day[field]), 0);

  return {
    from,
    to,
    isThisYear: [from, to].every((day) => day.slice(0, 4) === today.slice(0, 4)),
    ...standingOf(earnings),
    days: data.filter(({ date }) => date <= today),
    week: { ...Object.fromEntries(TOTALS.map((field) => [field, sum(field)])), currency: data[0]?.currency },
    earlier: () => setWeeksBack(weeksBack + 1),
    later: weeksBack > 0 ? () => setWeeksBack(weeksBack - 1) : undefined,
  };
}
