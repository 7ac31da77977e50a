import { z } from 'zod';
import { credentials } from '../accounts/passwords.js';
import { id, idParams, instant, name } from '../http/fields.js';
import { DONE, operation } from '../http/operation.js';
import { Courier, Done } from '../http/records.js';
import { Shift } from '../shifts/routes.js';
import { createShift, deleteShift } from '../shifts/shifts.js';
import { page } from './inputs.js';
import { createCourier, listCouriers, signOutEverywhere, updateCourier } from './roster.js';

const newCourier = z.object({
  ...credentials,
  displayName: name,
  zoneId: name,
  active: z.boolean().optional(),
});

const newShift = z.object({ courierId: id, startAt: instant, endAt: instant, zoneId: name });

export async function staffRoutes(app, { service }) {
  app.post(
    '/dispatch/couriers',
    operation('Add a courier', { body: newCourier, reply: Courier }),
    ({ body }) => createCourier(service, body),
  );

  app.get(
    '/dispatch/couriers',
    operation('A page of couriers, oldest first', { querystring: page, reply: z.array(Courier) }),
    ({ query }) => listCouriers(service, query),
  );

  app.post('/dispatch/shifts', operation('Publish a shift', { body: newShift, reply: Shift }), ({ body }) =>
    createShift(service, body),
  );

  app.patch(
    '/dispatch/couriers/:id',
    operation('Change a courier. Deactivating them or setting a password signs them out', {
      params: idParams,
      body: newCourier.partial(),
      reply: Courier.extend({ heldOrderIds: z.array(z.string()) }),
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
