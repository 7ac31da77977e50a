import { useState } from 'react';
import { daysOfShift, lastOfMonth, monthOf, plusMonths } from '../../utils/days';
import { useServerRead } from '../common/useServerRead';
import { useToday } from './useToday';

export function useSchedule() {
  const { today, timeZone } = useToday();
  const [day, selectDay] = useState(today);
  const month = monthOf(day);
  const shifts = useServerRead(`/shifts?month=${month}`);
  const hours = useServerRead(`/earnings?from=${month}-01&to=${lastOfMonth(day)}`);

  const shiftsByDay = {};
  for (const shift of shifts.data ?? []) {
    for (const touched of daysOfShift(shift, timeZone))
      shiftsByDay[touched] = [...(shiftsByDay[touched] ?? []), shift];
  }

  return {
    today,
    day,
    selectDay,
    moveMonth: (count) => selectDay(plusMonths(day, count)),
    status: shifts.status === 'ready' ? hours.status : shifts.status,
    shiftsByDay,
    minutesLogged: hours.data?.find(({ date }) => date === day)?.presenceMinutes ?? 0,
    reload() {
      shifts.reload();
      hours.reload();
    },
  };
}
