import { ApiError, conflict, LIMITS, notFound, unavailable } from '../common/index.js';
import { isOutage, isUniqueViolation } from '../db/failures.js';
import { logFailure } from './logging.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (isUniqueViolation(error)) return conflict('duplicate');
  if (error.statusCode === 413)
    return new ApiError(413, 'too_large', `body: is over ${LIMITS.bodyBytes} bytes`);
  if (error.statusCode === 403 || error.statusCode === 414) return notFound('address');
  if (error.statusCode < 500) return new ApiError(error.statusCode, 'invalid', error.message);
  if (isOutage(error)) return unavailable();
  return new ApiError(500, 'internal', 'The server met an unexpected fault');
}

export function sendError(error, request, reply) {
  const { status, code, message, extra } = toApiError(error);
  if (status >= 500) logFailure(request, error, status);
  if (extra.retryAfter) reply.header('retry-after', extra.retryAfter);
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, ...extra });
}

export function addCommonHeaders(reply, clock) {
  reply.header('x-server-time', clock.now()).header('x-content-type-options', 'nosniff');
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
}

export function shapeReplies(app, clock) {
  // Reply schemas describe the API and are checked by the tests. Checking them here would slow every call.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));

  let draining = false;
  app.addHook('preClose', async () => {
    draining = true;
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    // A connection kept alive would hold the shutdown up.
    if (draining) reply.header('connection', 'close');
    addCommonHeaders(reply, clock);
    done();
  });
}
