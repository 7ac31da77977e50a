import { daySpans } from '../common/calendar.js';
import { invalid } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { toDecimal } from '../common/money.js';
import { DAY, wholeMinutes } from '../common/time.js';
import { presenceBetween } from '../couriers/presencePeriods.js';
import { findRow } from '../db/rows.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Minutes are counted from the session's start, so that its days add up to its own rounded-down total. */
function minutesWithin(day, { startedAt, endedAt }, now) {
  const minutesBy = (time) => wholeMinutes(Math.min(time, endedAt ?? now) - startedAt);
  return minutesBy(day.end) - minutesBy(day.start);
}

const deliveriesBetween = (db, courierId, { start, end }) =>
  db
    .selectFrom('orders')
    .select(['endedAt', 'payout'])
    .where('courierId', '=', courierId)
    .where('endedAt', '>=', start)
    .where('endedAt', '<', end)
    .where('status', '=', 'delivered')
    .execute();

export async function listEarnings({ db, clock, settings }, courierId, { from, to }) {
  const count = (Date.parse(to) - Date.parse(from)) / DAY + 1;
  if (count < 1) throw invalid('to', 'must not be before from');
  if (count > LIMITS.earningsDays)
    throw invalid('to', `the range must be at most ${LIMITS.earningsDays} days`);

  const { timeZone, currency } = settings;
  const days = daySpans(from, count, timeZone);
  const range = { start: days[0].start, end: days.at(-1).end, now: clock.now() };
  const sessions = await presenceBetween(db, await findRow(db, 'couriers', courierId), range);
  const deliveries = await deliveriesBetween(db, courierId, range);

  return days.map((day) => {
    const delivered = deliveries.filter(({ endedAt }) => endedAt >= day.start && endedAt < day.end);
    return {
      date: day.date,
      deliveries: delivered.length,
      presenceMinutes: sum(sessions.map((session) => minutesWithin(day, session, range.now))),
      amount: toDecimal(sum(delivered.map(({ payout }) => payout)), currency),
      currency,
    };
  });
}
