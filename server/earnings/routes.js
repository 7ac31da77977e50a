import { z } from 'zod';
import { operation } from '../http/operation.js';
import { decimal, record } from '../http/records.js';
import { listEarnings } from './earnings.js';

const EarningsDay = record('EarningsDay', {
  date: z.iso.date(),
  deliveries: z.int(),
  presenceMinutes: z.int(),
  amount: decimal,
  settled: decimal,
  currency: z.string(),
});

export const CourierEarnings = record('CourierEarnings', {
  courierId: z.string(),
  ...EarningsDay.omit({ date: true }).shape,
});

const NOT_A_DATE = 'must be a date such as 2027-01-04';
const date = z.iso.date(NOT_A_DATE).regex(/^(19|2)/, NOT_A_DATE);
export const dateRange = { from: date, to: date };

export async function earningsRoutes(app, { service }) {
  app.get(
    '/earnings',
    operation('Deliveries, presence and pay for each day, both ends included', {
      querystring: z.object(dateRange),
      reply: z.array(EarningsDay),
    }),
    ({ session, query }) => listEarnings(service, session.courierId, query),
  );
}
