import { Banner, HistoryPage, StateMessage, TitleBar } from '../components/common';
import { DayCard } from '../components/schedule/DayCard';
import { MonthCalendar } from '../components/schedule/MonthCalendar';
import { Screen } from '../components/Screen';
import { useSchedule, useTexts } from '../hooks';

export function ScheduleScreen() {
  const { t, format } = useTexts();
  const { day, today, timeZone, selectDay, moveMonth, status, outdated, shiftsByDay, minutesLogged, reload } =
    useSchedule();
  const shiftDays = Object.keys(shiftsByDay);
  const ready = status === 'ready';
  const noon = `${day}T12:00:00Z`;
  const isOtherZone = format.time(noon) !== format.shiftTime(noon);
  const subtitle = isOtherZone
    ? t('schedule.timesIn', { zone: timeZone.replaceAll('_', ' ') })
    : t('schedule.subtitle');
  return (
    <Screen header={<TitleBar title={t('tabs.schedule')} subtitle={subtitle} />}>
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
            lines={[t('state.noShifts.hint', { month: format.month(day) })]}
          />
        )}
        {ready && (
          <DayCard day={day} shifts={shiftsByDay[day]} minutesLogged={minutesLogged} timeZone={timeZone} />
        )}
      </HistoryPage>
    </Screen>
  );
}
