import { z } from 'zod';
import { record, route, time } from '../http/index.js';
import { listShifts } from './shifts.js';

export const Shift = record('Shift', {
  id: z.string(),
  courierId: z.string(),
  startAt: time,
  endAt: time,
  zoneId: z.string(),
});

export const month = z
  .string()
  .trim()
  .regex(/^(19|2\d)\d\d-(0?[1-9]|1[0-2])$/, 'must be a month such as 2027-01');

export async function shiftRoutes(app, { service }) {
  route(app, 'GET /shifts', "The shifts that overlap a month in the service's time zone", {
    querystring: z.object({ month }),
    reply: z.array(Shift),
    handler: ({ session, query }) => listShifts(service, session.courierId, query.month),
  });
}
