import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { forCouriers, forDispatch } from '../accounts/guards.js';
import { accountRoutes, signInRoutes } from '../accounts/routes.js';
import { deleteExpiredSessions } from '../accounts/sessions.js';
import { LIMITS, rateLimited, repeat } from '../common/index.js';
import { dispatchRoutes } from '../dispatch/routes.js';
import { staffRoutes } from '../dispatch/staffRoutes.js';
import { earningsRoutes } from '../earnings/routes.js';
import { reportHealth } from '../http/health.js';
import { loggingOptions, logRequests } from '../http/logging.js';
import { describeApi } from '../http/openapi.js';
import { addCommonHeaders, sendError, shapeReplies } from '../http/replies.js';
import { readRequests } from '../http/requests.js';
import { webApp } from '../http/webApp.js';
import { acceptSockets, socketRoutes } from '../live/routes.js';
import { orderRoutes } from '../orders/routes.js';
import { closeOverlongPresence } from '../presence/presence.js';
import { presenceRoutes } from '../presence/routes.js';
import { reportRoutes } from '../reports/routes.js';
import { mapRoutes } from '../routing/routes.js';
import { shiftRoutes } from '../shifts/routes.js';
import { trackingRoutes } from '../tracking/routes.js';

// Tokens travel in a header, never in a cookie, so another origin gains nothing by calling.
const CORS = {
  origin: '*',
  methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  exposedHeaders: 'X-Server-Time, Retry-After',
  maxAge: 7200,
  strictPreflight: false,
};

/** The HTTP server, with no routes yet. It comes first, because the service writes to its log. */
export function createApp({ settings, clock, logStream }) {
  return Fastify({
    ...loggingOptions(settings.logLevel, logStream),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy,
    // A request that arrives while the server drains is still answered.
    return503OnClosing: false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors(error, request, reply) {
      // An address that can't be routed reaches no hooks.
      addCommonHeaders(reply, clock);
      reply.header('access-control-allow-origin', CORS.origin);
      reply.header('access-control-expose-headers', CORS.exposedHeaders);
      sendError(error, request, reply);
    },
  });
}

export function addRoutes(app, service) {
  const { settings, clock } = service;
  app.decorateRequest('session', null);
  readRequests(app);
  shapeReplies(app, clock);
  logRequests(app);
  app.register(cors, CORS);
  app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (request, { ttl }) => rateLimited(Math.ceil(ttl / 1000)),
  });
  app.register(compress, { threshold: 8192, encodings: ['gzip'], globalDecompression: false });
  acceptSockets(app);
  describeApi(app);
  reportHealth(app, service);

  for (const routes of [signInRoutes, socketRoutes, trackingRoutes]) app.register(routes, { service });
  const own = [accountRoutes, presenceRoutes, shiftRoutes, earningsRoutes];
  app.register(forCouriers, { service, plugins: [...own, orderRoutes, reportRoutes, mapRoutes] });
  app.register(forDispatch, { service, plugins: [dispatchRoutes, staffRoutes] });
  app.register(webApp, { root: settings.webDir });

  let stopHousekeeping;
  app.addHook('onReady', async () => {
    // Every process may do this: a second attempt finds nothing to do.
    async function keepHouse() {
      await closeOverlongPresence(service);
      await deleteExpiredSessions(service);
    }
    const onError = (err) => app.log.warn({ err }, 'housekeeping failed');
    stopHousekeeping = repeat(keepHouse, settings.housekeepingMs, onError);
  });
  app.addHook('onClose', async () => stopHousekeeping?.());
  return app;
}
