import { z } from 'zod';
import { id, idParams } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { DispatchOrder, ProblemReport, Venue } from '../http/records.js';
import { assignOrder } from './assign.js';
import { cancelOrder } from './cancel.js';
import { newOrder, newVenue, orderPage, page } from './inputs.js';
import { listAllOrders, listAllReports, lookUpOrder } from './lookUp.js';
import { publishOrder } from './publish.js';
import { createVenue, listVenues } from './venues.js';

export async function dispatchRoutes(app, { service }) {
  const creation = (path, summary, body, reply, create) =>
    app.post(`/dispatch/${path}`, operation(summary, { body, reply }), (request) =>
      create(service, request.body),
    );

  creation('venues', 'Add a venue', newVenue, Venue, createVenue);
  creation(
    'orders',
    'Publish an order. A repeated externalId gives the first',
    newOrder,
    DispatchOrder,
    publishOrder,
  );

  const listing = (path, querystring, entry, list) =>
    app.get(
      `/dispatch/${path}`,
      operation(`A page of ${path}, oldest first`, { querystring, reply: z.array(entry) }),
      (request) => list(service, request.query),
    );

  listing('venues', page, Venue, listVenues);
  listing('orders', orderPage, DispatchOrder, listAllOrders);
  listing('reports', page, ProblemReport, listAllReports);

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
}
