import { LogController } from 'fastify';
import { SECOND } from '../common/index.js';

/**
 * Addresses hold tracking tokens and positions, and database errors quote rows. So a request is logged by
 * its route's pattern, and an error by its kind and stack alone.
 */
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url, address: request.ip }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

export const loggingOptions = (level, stream = process.stderr) => ({
  logger: { level, stream, serializers },
  logController: new LogController({ disableRequestLogging: true }),
});

let nextOutageLogAt = 0;

/** An outage fails every request in the same way, so it is logged at most once a second. */
export function logFailure(request, err, status) {
  if (status === 503) {
    if (performance.now() < nextOutageLogAt) return;
    nextOutageLogAt = performance.now() + SECOND;
  }
  request.log.error({ err, req: request }, 'request failed');
}

export function logRequests(app) {
  if (app.log.level !== 'debug') return;
  app.addHook('onResponse', (request, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    request.log.debug({ req: request, status: reply.statusCode, ms }, 'request');
    done();
  });
}
