import { useState } from 'react';
import { useEarningsQuery, useShiftsQuery } from '../../store/sync/reads';
import { daysOfShift, lastOfMonth, monthOf, plusMonths } from '../../utils/days';
import { useLoadState, useToday, useWhileOpen } from './useHistory';

export function useSchedule() {
  const { today, timeZone } = useToday();
  // A choice lasts until midnight, and then the calendar is back at today.
  const [choice, setChoice] = useState(null);
  const day = choice?.madeOn === today ? choice.day : today;
  const selectDay = (chosen) => setChoice({ day: chosen, madeOn: today });

  const month = monthOf(day);
  const shifts = useShiftsQuery(month, useWhileOpen());
  const hours = useEarningsQuery({ from: `${month}-01`, to: lastOfMonth(day) }, useWhileOpen());
  const loadState = useLoadState(shifts, hours);

  const shiftsByDay = {};
  for (const shift of shifts.currentData ?? []) {
    for (const touched of daysOfShift(shift, timeZone)) {
      shiftsByDay[touched] = [...(shiftsByDay[touched] ?? []), shift];
    }
  }

  return {
    today,
    timeZone,
    day,
    selectDay,
    moveMonth: (count) => selectDay(plusMonths(day, count)),
    ...loadState,
    shiftsByDay,
    minutesLogged: hours.currentData?.find(({ date }) => date === day)?.presenceMinutes ?? 0,
  };
}
