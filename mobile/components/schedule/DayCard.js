import { useTexts } from '../../hooks';
import { daysOfShift } from '../../utils/days';
import { Card, CardFooter, Chip, Hint, Row, Text } from '../common';

export function DayCard({ day, shifts = [], minutesLogged, timeZone }) {
  const { t, format } = useTexts();
  /** A night shift's other end names its day. */
  function timeOf(instant, itsDay) {
    return itsDay === day
      ? format.shiftTime(instant)
      : `${format.weekday(itsDay)} ${format.shiftTime(instant)}`;
  }
  function hoursOf(shift) {
    const days = daysOfShift(shift, timeZone);
    return `${timeOf(shift.startAt, days[0])} – ${timeOf(shift.endAt, days.at(-1))}`;
  }
  return (
    <Card label={format.longDay(day)}>
      {shifts.map((shift) => (
        <Row wrap key={shift.id}>
          <Text variant="heading">{hoursOf(shift)}</Text>
          <Chip tone="brand" icon="location" label={t('schedule.zone', { zone: shift.zoneId })} />
        </Row>
      ))}
      {shifts.length === 0 && <Text tone="neutral">{t('schedule.noShiftThatDay')}</Text>}
      <CardFooter>
        <Hint fill>{t('schedule.logged')}</Hint>
        <Text variant="heading">{format.hours(minutesLogged)}</Text>
      </CardFooter>
    </Card>
  );
}
