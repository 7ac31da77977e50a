/** Numbers, money and times in a language's own way. Times are the service's, not the phone's. */
export function createFormats({ tag, timeZone, t }) {
  const oneDecimal = new Intl.NumberFormat(tag, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const clockTime = new Intl.DateTimeFormat(tag, { hour: 'numeric', minute: '2-digit', timeZone });
  const moneyFormats = {};

  /** Formats a `YYYY-MM-DD` day, which has no time zone of its own. */
  function dayFormat(options) {
    const format = new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' });
    return (day) => format.format(new Date(`${day}T12:00:00Z`));
  }

  return {
    money(amount, currency) {
      moneyFormats[currency] ??= new Intl.NumberFormat(tag, { style: 'currency', currency });
      return moneyFormats[currency].format(Number(amount));
    },
    distance(meters) {
      const rounded = Math.round(meters / 10) * 10;
      if (rounded < 1000) return t('units.meters', { value: rounded });
      return t('units.kilometers', { value: oneDecimal.format(meters / 1000) });
    },
    hours: (minutes) => t('units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }),
    time: (instant) => clockTime.format(new Date(instant)),
    longDay: dayFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    shortDay: dayFormat({ weekday: 'short', day: 'numeric', month: 'short' }),
    dayAndMonth: dayFormat({ day: 'numeric', month: 'short' }),
    weekdayInitial: dayFormat({ weekday: 'narrow' }),
    month: dayFormat({ month: 'long', year: 'numeric' }),
  };
}
