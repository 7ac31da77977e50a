import { setImmediate } from 'node:timers/promises';
import { sum } from 'd3-array';
import { daySpans } from '../common/calendar.js';
import { DAY, invalid, LIMITS, toDecimal, wholeMinutes } from '../common/index.js';
import { presenceBetween } from '../couriers/presencePeriods.js';
import { findRow, readWhere } from '../db/rows.js';

/** Minutes are counted from the session's start, so that its days add up to its own rounded-down total. */
function minutesWithin(span, { startedAt, endedAt }, now) {
  const minutesBy = (time) => wholeMinutes(Math.min(time, endedAt ?? now) - startedAt);
  return minutesBy(span.end) - minutesBy(span.start);
}

/** The days from `from` to `to` in the service's time zone, as `{days, start, end, now}`. */
export function rangeOf({ clock, settings }, { from, to }) {
  const count = (Date.parse(to) - Date.parse(from)) / DAY + 1;
  if (count < 1) throw invalid('to', 'must not be before from');
  if (count > LIMITS.earningsDays) {
    throw invalid('to', `the range must be at most ${LIMITS.earningsDays} days`);
  }
  const days = daySpans(from, count, settings.timeZone);
  return { days, start: days[0].start, end: days.at(-1).end, now: clock.now() };
}

/** The courier's payments in `range` as `{at, amount}`, from the orders' columns of those names. */
const selectPayments = (db, courier, range, columns) =>
  db
    .selectFrom('orders')
    .select([`${columns.at} as at`, `${columns.amount} as amount`])
    .where('courierId', '=', courier.id)
    .where(columns.at, '>=', range.start)
    .where(columns.at, '<', range.end);

const totalOf = (payments) => sum(payments, ({ amount }) => amount);

const minutesOf = (sessions, span, now) => sum(sessions, (session) => minutesWithin(span, session, now));

/** Reads a courier's work in `range`. Gives their `sessions`, and `totalsOf` any span within it. */
async function readWork({ db, settings: { currency } }, courier, range) {
  const sessions = await presenceBetween(db, courier, range);
  const deliveries = await selectPayments(db, courier, range, { at: 'endedAt', amount: 'payout' })
    .where('status', '=', 'delivered')
    .execute();
  const settlements = await selectPayments(db, courier, range, {
    at: 'settledAt',
    amount: 'settledPay',
  }).execute();

  function totalsOf(span) {
    const isWithin = ({ at }) => at >= span.start && at < span.end;
    const delivered = deliveries.filter(isWithin);
    const settled = totalOf(settlements.filter(isWithin));
    return {
      deliveries: delivered.length,
      presenceMinutes: minutesOf(sessions, span, range.now),
      amount: toDecimal(totalOf(delivered) + settled, currency),
      settled: toDecimal(settled, currency),
      currency,
    };
  }
  return { sessions, totalsOf };
}

export async function listEarnings(service, courierId, dates) {
  const range = rangeOf(service, dates);
  const { totalsOf } = await readWork(service, await findRow(service.db, 'couriers', courierId), range);
  return range.days.map((day) => ({ date: day.date, ...totalsOf(day) }));
}

/** Every courier's totals, oldest courier first, from the same sums that each of them is shown. */
export async function listPayroll(service, dates) {
  const range = rangeOf(service, dates);
  const payroll = [];
  for (const courier of await readWhere(service.db, 'couriers', {}, 'createdAt', 'id')) {
    const { sessions, totalsOf } = await readWork(service, courier, range);
    const unconfirmed = sessions.filter(({ endedBy }) => endedBy === 'limit');
    payroll.push({
      courierId: courier.id,
      login: courier.login,
      displayName: courier.displayName,
      ...totalsOf(range),
      unconfirmedMinutes: minutesOf(unconfirmed, range, range.now),
    });
    // SQLite answers without yielding, and a large fleet's month must not hold up couriers' calls.
    await setImmediate();
  }
  return payroll;
}
