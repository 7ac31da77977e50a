import { z } from 'zod';
import { amount, id, idParams } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { DispatchOrder, Event, ProblemReport, Venue } from '../http/records.js';
import { listEvents } from '../orders/log.js';
import { assignOrder } from './assign.js';
import { cancelOrder } from './cancel.js';
import { confirmForHolder, correctOrder, eraseGuest, settleOrder } from './corrections.js';
import {
  eventPage,
  holdersStep,
  newOrder,
  newVenue,
  orderPage,
  orderPatch,
  overrides,
  page,
  venuePatch,
} from './inputs.js';
import { listAllOrders, listAllReports, lookUpOrder } from './lookUp.js';
import { publishOrder } from './publish.js';
import { reissueOrder } from './reissue.js';
import { createVenue, listVenues, updateVenue } from './venues.js';
import { startWebhook } from './webhook.js';

export async function dispatchRoutes(app, { service }) {
  if (service.settings.webhookUrl) app.addHook('onClose', await startWebhook(service, app.log));

  const creation = (path, summary, body, reply, create) =>
    app.post(`/dispatch/${path}`, operation(summary, { body, reply }), (request) =>
      create(service, request.body),
    );

  creation('venues', 'Add a venue', newVenue, Venue, createVenue);
  creation(
    'orders',
    'Publish an order. A true repeat of an externalId gives its newest order',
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
  listing('events', eventPage, Event, listEvents);

  app.patch(
    '/dispatch/venues/:id',
    operation('Change a venue and its unfinished orders', {
      params: idParams,
      body: venuePatch,
      reply: Venue,
    }),
    ({ params, body }) => updateVenue(service, params.id, body),
  );

  const onOrder = (method, path, summary, act, body) =>
    app[method](
      `/dispatch/orders/:id${path}`,
      operation(summary, { params: idParams, ...(body && { body }), reply: DispatchOrder }),
      (request) => act(service, request.params.id, request.body),
    );

  onOrder('get', '', 'An order with its steps, pickup check and reports', lookUpOrder);
  onOrder('patch', '', "Correct a live order's guest, readyAt or pay", correctOrder, orderPatch);
  onOrder(
    'post',
    '/assign',
    'Assign an order that nobody has accepted',
    assignOrder,
    z.object({ courierId: id }),
  );
  onOrder('post', '/cancel', 'Cancel an order that is not yet delivered', cancelOrder);
  onOrder('post', '/reissue', 'Cancel an order and publish its successor', reissueOrder, overrides);
  onOrder('post', '/status', "Confirm the holder's next step for them", confirmForHolder, holdersStep);
  onOrder(
    'post',
    '/settle',
    "Set what a cancelled order's holder is paid",
    settleOrder,
    z.object({ amount }),
  );
  onOrder('delete', '/guest', "Erase the guest's details from an order that is over", eraseGuest);
}
