import { z } from 'zod';
import { STATUSES } from '../../rules/index.js';
import { id, record, route, time } from '../http/index.js';
import { addCommonHeaders } from '../http/replies.js';
import { sendGuestPage } from './guestPage.js';
import { SITUATIONS } from './situations.js';
import { findTrackedOrder, readTracking } from './tracking.js';
import { createWatches } from './watches.js';

const params = z.object({ token: id });

const Tracking = record('Tracking', {
  code: z.string(),
  status: z.enum(STATUSES),
  version: z.int(),
  venueName: z.string(),
  etaAt: time.nullable(),
  etaFrom: time.nullable(),
  etaTo: time.nullable(),
  placedAt: time,
  promisedAt: time.nullable(),
  late: z.boolean(),
  stopsBefore: z.int(),
  situation: z.enum(SITUATIONS).nullable(),
  courierLeft: z.boolean(),
  updatedAt: time,
  history: z.array(z.strictObject({ status: z.enum(STATUSES), at: time })),
});

function openEventStream(reply, clock) {
  addCommonHeaders(reply, clock);
  reply.hijack();
  reply.raw.writeHead(200, {
    ...reply.getHeaders(),
    'content-type': 'text/event-stream',
    connection: 'close',
    // Tells nginx to pass each event on at once.
    'x-accel-buffering': 'no',
  });
  return reply.raw;
}

export async function trackingRoutes(app, { service }) {
  const watches = createWatches(service);
  app.addHook('preClose', async () => watches.endAll());
  app.addHook('onRequest', async (request, reply) => {
    reply.header('referrer-policy', 'no-referrer').header('x-robots-tag', 'noindex');
  });

  route(app, 'GET /track/:token', "An order's stage and arrival time", {
    params,
    reply: Tracking,
    handler: (request) => readTracking(service, request.params.token),
  });
  route(app, 'GET /track/:token/events', 'The same at once, at each change, and every 20 seconds', {
    params,
    reply: { description: 'Server-Sent Events', content: { 'text/event-stream': { schema: Tracking } } },
    options: { exposeHeadRoute: false },
    async handler(request, reply) {
      const order = await findTrackedOrder(service, request.params.token);
      watches.add(order, () => openEventStream(reply, service.clock));
    },
  });
  app.get('/t/:token', { schema: { summary: "The guest's page, as HTML" } }, (request, reply) =>
    sendGuestPage(service, request, reply),
  );
}
