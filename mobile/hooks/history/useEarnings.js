import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOwnCopies } from '../../store/state/orderSelectors';
import { refreshReads, useEarningsQuery } from '../../store/sync/reads';
import { mondayOf, plusDays } from '../../utils/days';
import { useLoadState, useToday, useWhileOpen } from './useHistory';

const TOTALS = ['deliveries', 'presenceMinutes', 'amount', 'settled'];

/** Changes whenever the server says that an order was delivered or its pay settled. */
const selectPaidVersions = (state) =>
  selectOwnCopies(state)
    .filter(({ status, settledPay }) => status === 'delivered' || settledPay)
    .map(({ id, version }) => `${id} ${version}`)
    .join();

export function useEarnings() {
  const dispatch = useDispatch();
  const { today } = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const from = plusDays(mondayOf(today), -7 * weeksBack);
  const to = plusDays(from, 6);
  const earnings = useEarningsQuery({ from, to }, useWhileOpen());
  const loadState = useLoadState(earnings);
  const paidVersions = useSelector(selectPaidVersions);
  useEffect(() => {
    if (paidVersions) dispatch(refreshReads());
  }, [dispatch, paidVersions]);

  const data = earnings.currentData ?? [];
  const sum = (field) => data.reduce((total, day) => total + Number(day[field]), 0);

  return {
    from,
    to,
    isThisYear: [from, to].every((day) => day.slice(0, 4) === today.slice(0, 4)),
    isThisWeek: weeksBack === 0,
    ...loadState,
    days: data.filter(({ date }) => date <= today),
    week: { ...Object.fromEntries(TOTALS.map((field) => [field, sum(field)])), currency: data[0]?.currency },
    earlier: () => setWeeksBack(weeksBack + 1),
    later: weeksBack > 0 ? () => setWeeksBack(weeksBack - 1) : undefined,
  };
}
