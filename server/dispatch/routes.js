import { z } from 'zod';
import { id, idParams } from '../http/fields.js';
import { DONE, operation } from '../http/operation.js';
import { Courier, DispatchOrder, Done, ProblemReport, Shift, Venue } from '../http/records.js';
import { createShift, deleteShift } from '../shifts/shifts.js';
import { assignOrder } from './assign.js';
import { cancelOrder } from './cancel.js';
import { newCourier, newOrder, newShift, newVenue, orderPage, page } from './inputs.js';
import { listAllOrders, listAllReports, lookUpOrder } from './lookUp.js';
import { publishOrder } from './publish.js';
import { createCourier, listCouriers, signOutEverywhere, updateCourier } from './roster.js';
import { createVenue, listVenues } from './venues.js';

export async function dispatchRoutes(app, { service }) {
  const creation = (path, summary, body, reply, create) =>
    app.post(`/dispatch/${path}`, operation(summary, { body, reply }), (request) =>
      create(service, request.body),
    );

  creation('couriers', 'Add a courier', newCourier, Courier, createCourier);
  creation('venues', 'Add a venue', newVenue, Venue, createVenue);
  creation(
    'orders',
    'Publish an order. A repeated externalId gives the first',
    newOrder,
    DispatchOrder,
    publishOrder,
  );
  creation('shifts', 'Publish a shift', newShift, Shift, createShift);

  const listing = (path, querystring, entry, list) =>
    app.get(
      `/dispatch/${path}`,
      operation(`A page of ${path}, oldest first`, { querystring, reply: z.array(entry) }),
      (request) => list(service, request.query),
    );

  listing('couriers', page, Courier, listCouriers);
  listing('venues', page, Venue, listVenues);
  listing('orders', orderPage, DispatchOrder, listAllOrders);
  listing('reports', page, ProblemReport, listAllReports);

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

  app.get(
    '/dispatch/orders/:id',
    operation('An order with its steps, pickup check and reports', {
      params: idParams,
      reply: DispatchOrder,
    }),
    ({ params }) => lookUpOrder(service, params.id),
  );

  app.post(
    '/dispatch/orders/:id/assign',
    operation('Assign an order that nobody has accepted', {
      params: idParams,
      body: z.object({ courierId: id }),
      reply: DispatchOrder,
    }),
    ({ params, body }) => assignOrder(service, params.id, body.courierId),
  );

  app.post(
    '/dispatch/orders/:id/cancel',
    operation('Cancel an order that is not yet delivered', { params: idParams, reply: DispatchOrder }),
    ({ params }) => cancelOrder(service, params.id),
  );

  app.delete(
    '/dispatch/shifts/:id',
    operation('Withdraw a shift', { params: idParams, reply: Shift }),
    ({ params }) => deleteShift(service, params.id),
  );
}
