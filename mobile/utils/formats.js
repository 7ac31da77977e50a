import { isSameDay } from 'date-fns/isSameDay';

/** Some languages would write midnight as 24:00, or noon as 0:00 PM, for a plain `hour12`. */
function hourCycleFor(hour12) {
  if (hour12 === undefined) return undefined;
  return hour12 ? 'h12' : 'h23';
}

/** Numbers, money and times in a language's own way. Only shifts are in the service's `timeZone`. */
export function createFormats({ tag, timeZone, hour12, t }) {
  const oneDecimal = new Intl.NumberFormat(tag, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const upToOneDecimal = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const moneyFormats = {};
  const wholeMoneyFormats = {};

  function timeFormat(options) {
    const format = new Intl.DateTimeFormat(tag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: hourCycleFor(hour12),
      ...options,
    });
    return (instant) => format.format(new Date(instant));
  }

  /** Formats a `YYYY-MM-DD` day, which has no time zone of its own. */
  function dayFormat(options) {
    const format = new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
    return (day) => format.format(new Date(`${day}T12:00:00Z`));
  }

  function money(amount, currency) {
    moneyFormats[currency] ??= new Intl.NumberFormat(tag, { style: 'currency', currency });
    return moneyFormats[currency].format(Number(amount));
  }

  function perHour(amount, currency) {
    const wholeUnits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
    wholeMoneyFormats[currency] ??= new Intl.NumberFormat(tag, {
      style: 'currency',
      currency,
      ...wholeUnits,
    });
    return t('units.perHour', { amount: wholeMoneyFormats[currency].format(amount) });
  }

  const time = timeFormat();
  const dayAndTime = timeFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const hours = (minutes) => t('units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

  return {
    money,
    perHour,
    distance(meters) {
      const rounded = Math.round(meters / 10) * 10;
      if (rounded < 1000) return t('units.meters', { value: rounded });
      return t('units.kilometers', { value: oneDecimal.format(meters / 1000) });
    },
    hours,
    /** A span of whole minutes. From an hour on it reads in hours. */
    duration(minutes) {
      if (minutes < 60) return t('units.minutes', { minutes });
      return minutes % 60 === 0 ? t('units.wholeHours', { hours: minutes / 60 }) : hours(minutes);
    },
    // Rounded up, so that a heavy order never reads as 10 kg.
    weight: (grams) => t('units.kilograms', { value: upToOneDecimal.format(Math.ceil(grams / 100) / 10) }),
    unsent: (counts) =>
      Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([kind, count]) => t(`units.${kind}`, { count }))
        .join(t('units.and')),
    time,
    /** A time, with its day unless that is the day of `now`. */
    moment: (instant, now) => (isSameDay(instant, now) ? time(instant) : dayAndTime(instant)),
    shiftTime: timeFormat({ timeZone }),
    longDay: dayFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    shortDay: dayFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    dayAndMonth: dayFormat({ day: 'numeric', month: 'short' }),
    fullDate: dayFormat({ day: 'numeric', month: 'short', year: 'numeric' }),
    weekday: dayFormat({ weekday: 'short' }),
    weekdayInitial: dayFormat({ weekday: 'narrow' }),
    month: dayFormat({ month: 'long', year: 'numeric' }),
  };
}
