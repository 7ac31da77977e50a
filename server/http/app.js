import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { accountRoutes, signInRoutes } from '../accounts/routes.js';
import { dispatchRoutes } from '../dispatch/routes.js';
import { earningsRoutes } from '../earnings/routes.js';
import { keepHouse } from '../housekeeping.js';
import { LIMITS } from '../limits.js';
import { acceptSockets, socketRoutes } from '../live/routes.js';
import { orderRoutes } from '../orders/routes.js';
import { presenceRoutes } from '../presence/routes.js';
import { repeat } from '../repeat.js';
import { reportRoutes } from '../reports/routes.js';
import { mapRoutes } from '../routing/routes.js';
import { shiftRoutes } from '../shifts/routes.js';
import { trackingRoutes } from '../tracking/routes.js';
import { forCouriers, forDispatch } from './guards.js';
import { healthRoutes } from './health.js';
import { loggingOptions, logRequests } from './logging.js';
import { describeApi } from './openapi.js';
import { addCommonHeaders, sendError, shapeReplies } from './replies.js';
import { readRequests } from './requests.js';
import { webApp } from './webApp.js';

// Tokens travel in a header, never in a cookie, so another origin gains nothing by calling.
const CORS = {
  origin: '*',
  methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  exposedHeaders: 'X-Server-Time, Retry-After',
  maxAge: 7200,
  strictPreflight: false,
};

export function buildApp(service, logStream) {
  const { settings, clock } = service;
  const app = Fastify({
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

  app.decorateRequest('session', null);
  readRequests(app);
  shapeReplies(app, clock);
  logRequests(app);
  app.register(cors, CORS);
  app.register(rateLimit, { global: false });
  app.register(compress, { threshold: 8192, encodings: ['gzip'], globalDecompression: false });
  acceptSockets(app);
  describeApi(app);

  [
    healthRoutes,
    signInRoutes,
    socketRoutes,
    trackingRoutes,
    forCouriers(
      accountRoutes,
      presenceRoutes,
      orderRoutes,
      reportRoutes,
      shiftRoutes,
      earningsRoutes,
      mapRoutes,
    ),
    forDispatch(dispatchRoutes),
  ].forEach((routes) => app.register(routes, { service }));
  app.register(webApp, { root: settings.webDir });

  let stopHousekeeping;
  app.addHook('onReady', async () => {
    const onError = (err) => app.log.warn({ err }, 'housekeeping failed');
    stopHousekeeping = repeat(() => keepHouse(service), settings.housekeepingMs, onError);
  });
  app.addHook('onClose', async () => stopHousekeeping?.());
  return app;
}
