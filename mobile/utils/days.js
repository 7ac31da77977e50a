import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A day is a `YYYY-MM-DD` string, as in the API.
const toDay = (date) => formatISO(date, { representation: 'date' });

/** The day on which an instant falls in the service's time zone. */
export function dayAt(instant, timeZone) {
  // Read from text, because Hermes on iOS has no formatToParts.
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options)
    .format(new Date(instant))
    .match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export const plusDays = (day, count) => toDay(addDays(parseISO(day), count));
export const plusMonths = (day, count) => toDay(addMonths(parseISO(day), count));
export const mondayOf = (day) => toDay(startOfISOWeek(parseISO(day)));
export const monthOf = (day) => day.slice(0, 7);
export const lastOfMonth = (day) => toDay(endOfMonth(parseISO(day)));
export const daysFromTo = (first, last) =>
  eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map(toDay);

/** The days that a shift touches. One that ends at midnight doesn't touch the day that starts then. */
export const daysOfShift = ({ startAt, endAt }, timeZone) =>
  daysFromTo(dayAt(startAt, timeZone), dayAt(Date.parse(endAt) - 1, timeZone));
