import pLimit from 'p-limit';
import { z } from 'zod';
import { LIMITS } from '../common/index.js';
import { DispatchOrder, Event, ProblemReport, route, Venue } from '../http/index.js';
import { assignOrder } from './assign.js';
import { watchClock } from './clockWatch.js';
import { cancelOrder, confirmForHolder, correctOrder, settleOrder } from './corrections.js';
import { eraseGuest } from './erase.js';
import * as inputs from './inputs.js';
import { listAllOrders, listAllReports, listEvents, lookUpOrder } from './lookUp.js';
import { publishOrder } from './publish.js';
import { reissueOrder } from './reissue.js';
import { createVenue, listVenues, updateVenue } from './venues.js';
import { startWebhook } from './webhook/sender.js';

function venueRoutes(app, service) {
  route(app, 'POST /dispatch/venues', 'Add a venue', {
    body: inputs.newVenue,
    reply: Venue,
    handler: ({ body }) => createVenue(service, body),
  });

  route(app, 'PATCH /dispatch/venues/:id', 'Change a venue and its unfinished orders', {
    body: inputs.venuePatch,
    reply: Venue,
    handler: ({ params, body }) => updateVenue(service, params.id, body),
  });
}

function orderRoutes(app, service) {
  // A burst of offers waits here, and not at the database in front of couriers' calls.
  const offerSlots = pLimit(LIMITS.offersPublishing);
  route(app, 'POST /dispatch/orders', 'Publish an order, once for each externalId', {
    body: inputs.newOrder,
    reply: DispatchOrder,
    handler({ body }) {
      const publish = () => publishOrder(service, body);
      return body.courierId ? publish() : offerSlots(publish);
    },
  });

  route(app, 'GET /dispatch/orders/:id', 'An order with its steps, pickup check and reports', {
    reply: DispatchOrder,
    handler: ({ params }) => lookUpOrder(service, params.id),
  });

  route(app, 'PATCH /dispatch/orders/:id', "Correct a live order's guest, times or pay", {
    body: inputs.patch,
    reply: DispatchOrder,
    handler: ({ params, body }) => correctOrder(service, params.id, body),
  });

  route(app, 'POST /dispatch/orders/:id/assign', 'Assign an order that nobody has taken', {
    body: inputs.assignee,
    reply: DispatchOrder,
    handler: ({ params, body }) => assignOrder(service, params.id, body),
  });

  route(app, 'POST /dispatch/orders/:id/cancel', 'Cancel an order that is not yet delivered', {
    reply: DispatchOrder,
    handler: ({ params }) => cancelOrder(service, params.id),
  });

  route(app, 'POST /dispatch/orders/:id/reissue', 'Replace an order with a successor', {
    body: inputs.overrides,
    reply: DispatchOrder,
    handler: ({ params, body }) => reissueOrder(service, params.id, body),
  });

  route(app, 'POST /dispatch/orders/:id/status', "Confirm the holder's next step", {
    body: inputs.step,
    reply: DispatchOrder,
    handler: ({ params, body }) => confirmForHolder(service, params.id, body),
  });

  route(app, 'POST /dispatch/orders/:id/settle', "Pay a cancelled order's holder", {
    body: inputs.settlement,
    reply: DispatchOrder,
    handler: ({ params, body }) => settleOrder(service, params.id, body),
  });

  route(app, 'DELETE /dispatch/orders/:id/guest', "Erase the guest's details from an order that is over", {
    reply: DispatchOrder,
    handler: ({ params }) => eraseGuest(service, params.id),
  });
}

function listRoutes(app, service) {
  route(app, 'GET /dispatch/venues', 'A page of venues, oldest first', {
    querystring: inputs.page,
    reply: z.array(Venue),
    handler: ({ query }) => listVenues(service, query),
  });

  route(app, 'GET /dispatch/orders', 'A page of orders, oldest first', {
    querystring: inputs.orderPage,
    reply: z.array(DispatchOrder),
    handler: ({ query }) => listAllOrders(service, query),
  });

  route(app, 'GET /dispatch/reports', 'A page of reports, oldest first', {
    querystring: inputs.page,
    reply: z.array(ProblemReport),
    handler: ({ query }) => listAllReports(service, query),
  });

  route(app, 'GET /dispatch/events', 'A page of events, oldest first', {
    querystring: inputs.eventPage,
    reply: z.array(Event),
    handler: ({ query }) => listEvents(service, query),
  });
}

export async function dispatchRoutes(app, { service }) {
  venueRoutes(app, service);
  orderRoutes(app, service);
  listRoutes(app, service);

  app.addHook('onClose', watchClock(service));
  if (service.settings.webhookUrl) app.addHook('onClose', await startWebhook(service, app.log));
}
