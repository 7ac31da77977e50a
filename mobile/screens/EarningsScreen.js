import { Card, HistoryPage, Pager, StateMessage, TitleBar } from '../components/common';
import { DayTotals, WeekTotals } from '../components/earnings/Totals';
import { Screen } from '../components/Screen';
import { useEarnings, useTexts } from '../hooks';

export function EarningsScreen() {
  const { t, format } = useTexts();
  const { from, to, isThisYear, isThisWeek, status, outdated, reload, days, week, earlier, later } =
    useEarnings();
  const empty = isThisWeek ? 'noEarnings' : 'noEarlierEarnings';
  const header = (
    <>
      <TitleBar title={t('tabs.earnings')} subtitle={t('earnings.subtitle')} />
      <Pager
        title={`${format.dayAndMonth(from)} – ${isThisYear ? format.dayAndMonth(to) : format.fullDate(to)}`}
        previous={{ label: t('earnings.previous'), onPress: earlier }}
        next={{ label: t('earnings.next'), onPress: later }}
      />
    </>
  );
  return (
    <Screen header={header}>
      <HistoryPage outdated={outdated} reload={reload}>
        {week.deliveries + week.presenceMinutes + week.amount === 0 ? (
          <StateMessage state={status === 'ready' ? empty : status} onRetry={reload} />
        ) : (
          <>
            <WeekTotals week={week} />
            <Card>
              {days.map((day) => (
                <DayTotals key={day.date} day={day} />
              ))}
            </Card>
          </>
        )}
      </HistoryPage>
    </Screen>
  );
}
