import { z } from 'zod';
import { DispatchOrder, Event, ProblemReport, route, Venue } from '../http/index.js';
import { assignOrder } from './assign.js';
import { cancelOrder, confirmForHolder, correctOrder, eraseGuest, settleOrder } from './corrections.js';
import * as inputs from './inputs.js';
import { listAllOrders, listAllReports, listEvents, lookUpOrder } from './lookUp.js';
import { publishOrder } from './publish.js';
import { reissueOrder } from './reissue.js';
import { createVenue, listVenues, updateVenue } from './venues.js';
import { startWebhook } from './webhook.js';

/** `[call, summary, use case, body?]`. Each use case gets the order's id and the body, and gives an order. */
const ON_AN_ORDER = [
  ['GET /dispatch/orders/:id', 'An order with its steps, pickup check and reports', lookUpOrder],
  ['PATCH /dispatch/orders/:id', "Correct a live order's guest, readyAt or pay", correctOrder, inputs.patch],
  ['POST /dispatch/orders/:id/assign', 'Assign an order that nobody has taken', assignOrder, inputs.assignee],
  ['POST /dispatch/orders/:id/cancel', 'Cancel an order that is not yet delivered', cancelOrder],
  ['POST /dispatch/orders/:id/reissue', 'Replace an order with a successor', reissueOrder, inputs.overrides],
  ['POST /dispatch/orders/:id/status', "Confirm the holder's next step", confirmForHolder, inputs.step],
  ['POST /dispatch/orders/:id/settle', "Pay a cancelled order's holder", settleOrder, inputs.settlement],
  ['DELETE /dispatch/orders/:id/guest', "Erase the guest's details from an order that is over", eraseGuest],
];

const LISTS = [
  ['venues', inputs.page, Venue, listVenues],
  ['orders', inputs.orderPage, DispatchOrder, listAllOrders],
  ['reports', inputs.page, ProblemReport, listAllReports],
  ['events', inputs.eventPage, Event, listEvents],
];

export async function dispatchRoutes(app, { service }) {
  if (service.settings.webhookUrl) app.addHook('onClose', await startWebhook(service, app.log));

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

  route(app, 'POST /dispatch/orders', 'Publish an order, once for each externalId', {
    body: inputs.newOrder,
    reply: DispatchOrder,
    handler: ({ body }) => publishOrder(service, body),
  });

  for (const [call, summary, act, body] of ON_AN_ORDER) {
    const handler = (request) => act(service, request.params.id, request.body);
    route(app, call, summary, { ...(body && { body }), reply: DispatchOrder, handler });
  }
  for (const [name, querystring, entry, list] of LISTS) {
    const paging = { querystring, reply: z.array(entry), handler: ({ query }) => list(service, query) };
    route(app, `GET /dispatch/${name}`, `A page of ${name}, oldest first`, paging);
  }
}
