import { Card } from '../components/common/Card';
import { EmptyState } from '../components/common/EmptyState';
import { Page } from '../components/common/Page';
import { Pager } from '../components/common/Pager';
import { Screen } from '../components/common/Screen';
import { TitleBar } from '../components/common/TitleBar';
import { DayTotals } from '../components/earnings/DayTotals';
import { WeekTotals } from '../components/earnings/WeekTotals';
import { useTexts } from '../hooks/common/useTexts';
import { useEarnings } from '../hooks/history/useEarnings';

export function EarningsScreen() {
  const { t, format } = useTexts();
  const { from, to, status, reload, days, week, earlier, later } = useEarnings();
  const header = (
    <>
      <TitleBar title={t('tabs.earnings')} subtitle={t('earnings.subtitle')} />
      <Pager
        title={`${format.dayAndMonth(from)} – ${format.dayAndMonth(to)}`}
        previous={{ label: t('earnings.previous'), onPress: earlier }}
        next={{ label: t('earnings.next'), onPress: later }}
      />
    </>
  );
  return (
    <Screen header={header}>
      <Page>
        {week.deliveries + week.presenceMinutes === 0 ? (
          <EmptyState state={status === 'ready' ? 'noEarnings' : status} onRetry={reload} />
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
      </Page>
    </Screen>
  );
}
