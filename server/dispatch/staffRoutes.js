import { z } from 'zod';
import { listPayroll, rangeOf } from '../earnings/earnings.js';
import { dateRange, Payroll } from '../earnings/routes.js';
import {
  Courier,
  id,
  instant,
  only,
  optional,
  patchOf,
  PresenceSession,
  record,
  route,
  time,
} from '../http/index.js';
import { correctPresence, listPresence } from '../presence/review.js';
import { endedBy } from '../presence/routes.js';
import { month, Shift } from '../shifts/routes.js';
import { createShift, deleteShift, listShifts } from '../shifts/shifts.js';
import { courierFields, newShift, page } from './inputs.js';
import { createCourier, listCouriers, signOutEverywhere, updateCourier } from './roster.js';

const DispatchCourier = record('DispatchCourier', {
  ...Courier.shape,
  presence: PresenceSession.nullable(),
  position: z.strictObject({ lat: z.number(), lon: z.number(), at: time }).nullable(),
  heldOrderIds: z.array(z.string()),
});

const DispatchPresence = record('DispatchPresence', { ...PresenceSession.shape, endedBy });

export async function staffRoutes(app, { service }) {
  route(app, 'POST /dispatch/couriers', 'Add a courier', {
    body: z.object({ ...courierFields, active: optional(z.boolean()) }),
    reply: Courier,
    handler: ({ body }) => createCourier(service, body),
  });
  route(app, 'GET /dispatch/couriers', 'A page of couriers, oldest first', {
    querystring: page,
    reply: z.array(DispatchCourier),
    handler: ({ query }) => listCouriers(service, query),
  });
  route(app, 'PATCH /dispatch/couriers/:id', 'Change a courier. Deactivating or a password signs them out', {
    body: patchOf(courierFields, DispatchCourier),
    reply: DispatchCourier,
    handler: ({ params, body }) => updateCourier(service, params.id, body),
  });
  route(app, 'DELETE /dispatch/couriers/:id/sessions', 'Sign a courier out everywhere', {
    handler: ({ params }) => signOutEverywhere(service, params.id),
  });

  route(app, 'POST /dispatch/shifts', 'Publish a shift', {
    body: newShift,
    reply: Shift,
    handler: ({ body }) => createShift(service, body),
  });
  route(app, 'GET /dispatch/shifts', "The shifts that overlap a month in the service's time zone", {
    querystring: only({ month, courierId: optional(id) }),
    reply: z.array(Shift),
    handler: ({ query }) => listShifts(service, query.courierId, query.month),
  });
  route(app, 'DELETE /dispatch/shifts/:id', 'Withdraw a shift', {
    reply: Shift,
    handler: ({ params }) => deleteShift(service, params.id),
  });

  route(
    app,
    'GET /dispatch/presence',
    'A page of the presence sessions that overlap some days, earliest first',
    {
      querystring: only({ ...dateRange, courierId: optional(id), ...page.shape }),
      reply: z.array(DispatchPresence),
      handler: ({ query }) => listPresence(service, rangeOf(service, query), query),
    },
  );
  route(app, 'PATCH /dispatch/presence/:id', 'Correct a presence session, or confirm it as it is', {
    body: patchOf({ startedAt: optional(instant), endedAt: optional(instant) }, DispatchPresence),
    reply: DispatchPresence,
    handler: ({ params, body }) => correctPresence(service, params.id, body),
  });

  route(app, 'GET /dispatch/earnings', "Each courier's deliveries, presence and pay, both ends included", {
    querystring: only(dateRange),
    reply: z.array(Payroll),
    handler: ({ query }) => listPayroll(service, query),
  });
}
