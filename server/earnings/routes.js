import { z } from 'zod';
import { decimal, record, route } from '../http/index.js';
import { listEarnings } from './earnings.js';

const totals = { deliveries: z.int(), presenceMinutes: z.int(), amount: decimal, settled: decimal };
const EarningsDay = record('EarningsDay', { date: z.iso.date(), ...totals, currency: z.string() });
export const Payroll = record('Payroll', {
  courierId: z.string(),
  login: z.string(),
  displayName: z.string(),
  ...totals,
  currency: z.string(),
  unconfirmedMinutes: z.int(),
});

const NOT_A_DATE = 'must be a date such as 2027-01-04';
const date = z.iso.date(NOT_A_DATE).regex(/^(19|2)/, NOT_A_DATE);
export const dateRange = { from: date, to: date };

export async function earningsRoutes(app, { service }) {
  route(app, 'GET /earnings', 'Deliveries, presence and pay for each day, both ends included', {
    querystring: z.object(dateRange),
    reply: z.array(EarningsDay),
    handler: ({ session, query }) => listEarnings(service, session.courierId, query),
  });
}
