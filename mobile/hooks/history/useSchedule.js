import { useState } from 'react';
import { useEarningsQuery, useShiftsQuery } from '../../store/sync/reads';
import { daysOfShift, lastOfMonth, monthOf, plusMonths } from '../../utils/days';
import { standingOf, useToday, useWhileOpen } from './useHistory';

export function useSchedule() {
  const { today, timeZone } = useToday();
  const [day, selectDay] = useState(today);
  const month = monthOf(day);
  const shifts = useShiftsQuery(month, useWhileOpen());
  const hours = useEarningsQuery({ from: `${month}-01`, to: lastOfMonth(day) }, useWhileOpen());

  const shiftsByDay = {};
  for (const shift of shifts.currentData ?? []) {
    for (const touched of daysOfShift(shift, timeZone))
      shiftsByDay[touched] = [...(shiftsByDay[touched] ?? []), shift];
  }

  return {
    today,
    timeZone,
    day,
    selectDay,
    moveMonth: (count) => selectDay(plusMonths(day, count)),
    ...standingOf(shifts, hours),
    shiftsByDay,
    minutesLogged: hours.currentData?.find(({ date }) => date === day)?.presenceMinutes ?? 0,
  };
}
