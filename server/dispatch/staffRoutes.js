import { z } from 'zod';
import { credentials, newPassword } from '../accounts/passwords.js';
import { listPayroll } from '../earnings/earnings.js';
import { CourierEarnings, dateRange } from '../earnings/routes.js';
import { id, idParams, instant, name, only, optional, patchOf } from '../http/fields.js';
import { DONE, operation } from '../http/operation.js';
import { Courier, Done, PresenceSession, record, time } from '../http/records.js';
import { month, Shift } from '../shifts/routes.js';
import { createShift, deleteShift, listShifts } from '../shifts/shifts.js';
import { page } from './inputs.js';
import { createCourier, listCouriers, signOutEverywhere, updateCourier } from './roster.js';

const DispatchCourier = record('DispatchCourier', {
  ...Courier.shape,
  presence: PresenceSession.nullable(),
  position: z.strictObject({ lat: z.number(), lon: z.number(), at: time }).nullable(),
  heldOrderIds: z.array(z.string()),
});

const courierFields = {
  login: credentials.login,
  password: newPassword,
  displayName: name,
  zoneId: name,
  active: z.boolean(),
};
const newCourier = z.object({ ...courierFields, active: optional(z.boolean()) });

const newShift = z.object({ courierId: id, startAt: instant, endAt: instant, zoneId: name });

export async function staffRoutes(app, { service }) {
  app.post(
    '/dispatch/couriers',
    operation('Add a courier', { body: newCourier, reply: Courier }),
    ({ body }) => createCourier(service, body),
  );

  app.get(
    '/dispatch/couriers',
    operation('A page of couriers, oldest first', { querystring: page, reply: z.array(DispatchCourier) }),
    ({ query }) => listCouriers(service, query),
  );

  app.post('/dispatch/shifts', operation('Publish a shift', { body: newShift, reply: Shift }), ({ body }) =>
    createShift(service, body),
  );

  app.get(
    '/dispatch/shifts',
    operation("The shifts that overlap a month in the service's time zone", {
      querystring: only({ month, courierId: optional(id) }),
      reply: z.array(Shift),
    }),
    ({ query }) => listShifts(service, query.courierId, query.month),
  );

  app.get(
    '/dispatch/earnings',
    operation("Each courier's deliveries, presence and pay over a range, both ends included", {
      querystring: only(dateRange),
      reply: z.array(CourierEarnings),
    }),
    ({ query }) => listPayroll(service, query),
  );

  app.patch(
    '/dispatch/couriers/:id',
    operation('Change a courier. Deactivating them or setting a password signs them out', {
      params: idParams,
      body: patchOf(courierFields, DispatchCourier),
      reply: DispatchCourier,
    }),
    ({ params, body }) => updateCourier(service, params.id, body),
  );

  app.delete(
    '/dispatch/couriers/:id/sessions',
    operation('Sign a courier out everywhere', { params: idParams, reply: Done }),
    async ({ params }) => {
      await signOutEverywhere(service, params.id);
      return DONE;
    },
  );

  app.delete(
    '/dispatch/shifts/:id',
    operation('Withdraw a shift', { params: idParams, reply: Shift }),
    ({ params }) => deleteShift(service, params.id),
  );
}
