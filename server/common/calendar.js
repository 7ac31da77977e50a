import { TZDate } from '@date-fns/tz';

/** The first instant of a day in `timeZone`. The month counts from 1, and may overflow, as may the day. */
const startOf = (timeZone, year, month, day) => new TZDate(year, month - 1, day, timeZone).getTime();

const numbersIn = (text) => text.split('-').map(Number);

/** The `{start, end}` of a month such as `2027-01`. */
export function monthSpan(month, timeZone) {
  const [year, number] = numbersIn(month);
  return { start: startOf(timeZone, year, number, 1), end: startOf(timeZone, year, number + 1, 1) };
}

/** `count` days from the date `from`, each as `{date, start, end}`. Clock changes make some 23 or 25 hours. */
export function daySpans(from, count, timeZone) {
  const [year, month, day] = numbersIn(from);
  const starts = Array.from({ length: count + 1 }, (_, offset) =>
    startOf(timeZone, year, month, day + offset),
  );
  return starts.slice(0, -1).map((start, offset) => ({
    date: new Date(Date.UTC(year, month - 1, day + offset)).toISOString().slice(0, 10),
    start,
    end: starts[offset + 1],
  }));
}
