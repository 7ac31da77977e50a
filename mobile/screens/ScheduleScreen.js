import { Banner } from '../components/common/Banner';
import { HistoryPage } from '../components/common/HistoryPage';
import { Screen } from '../components/common/Screen';
import { StateMessage } from '../components/common/StateMessage';
import { TitleBar } from '../components/common/TitleBar';
import { DayCard } from '../components/schedule/DayCard';
import { MonthCalendar } from '../components/schedule/MonthCalendar';
import { useTexts } from '../hooks/common/useTexts';
import { useSchedule } from '../hooks/history/useSchedule';

export function ScheduleScreen() {
  const { t } = useTexts();
  const { day, today, selectDay, moveMonth, status, outdated, shiftsByDay, minutesLogged, reload } =
    useSchedule();
  const shiftDays = Object.keys(shiftsByDay);
  const ready = status === 'ready';
  return (
    <Screen header={<TitleBar title={t('tabs.schedule')} subtitle={t('schedule.subtitle')} />}>
      <HistoryPage outdated={outdated} reload={reload}>
        <MonthCalendar
          day={day}
          today={today}
          shiftDays={shiftDays}
          onSelectDay={selectDay}
          onMoveMonth={moveMonth}
        />
        {!ready && <StateMessage state={status} onRetry={reload} />}
        {ready && shiftDays.length === 0 && (
          <Banner
            tone="neutral"
            icon="calendar-clear"
            title={t('state.noShifts.title')}
            lines={[t('state.noShifts.hint')]}
          />
        )}
        {ready && <DayCard day={day} shifts={shiftsByDay[day]} minutesLogged={minutesLogged} />}
      </HistoryPage>
    </Screen>
  );
}
