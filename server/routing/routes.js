import { z } from 'zod';
import { estimateRideMeters, rideSeconds } from '../../rules/index.js';
import { rateLimited } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { MINUTE } from '../common/time.js';
import { commaSeparated, lat, lon } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { record } from '../http/records.js';

const point = commaSeparated({ lat, lon });
const bbox = commaSeparated({ south: lat, west: lon, north: lat, east: lon }).refine(
  ({ south, west, north, east }) => south <= north && west <= east,
  'must be SOUTH,WEST,NORTH,EAST',
);

const Route = record('Route', {
  meters: z.int(),
  seconds: z.number(),
  line: z.array(z.strictObject({ lat: z.number(), lon: z.number() })),
  estimated: z.boolean(),
});

const Street = record('Street', {
  kind: z.enum(['major', 'minor', 'path']),
  line: z.array(z.array(z.number()).length(2)),
});

/** A call whose connection has closed by its turn is never searched. */
const askedBy = ({ session, socket }) => ({
  caller: `map ${session.courierId}`,
  isAbandoned: () => socket.destroyed,
});

async function findRoute({ streets, learned, locate }, request) {
  const [from, to] = [locate(request.query.from), request.query.to];
  const route = await streets.findRoute(from, to, askedBy(request));
  const meters = route?.meters ?? Math.round(estimateRideMeters(from, to));
  const seconds = rideSeconds(route?.rideMeters ?? meters, learned.paceOf(request.session.courierId));
  return { meters, seconds, line: route?.line ?? [from, to], estimated: !route };
}

export async function mapRoutes(app, { service }) {
  // All couriers share one routing thread.
  const limiter = app.createRateLimit({
    max: LIMITS.mapCallsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.session.courierId,
  });
  app.addHook('preHandler', async (request) => {
    const { isExceeded, ttlInSeconds } = await limiter(request);
    if (isExceeded) throw rateLimited(ttlInSeconds);
  });

  app.get(
    '/route',
    operation('A cycling route, or a straight-line estimate outside the map', {
      querystring: z.object({ from: point, to: point }),
      reply: Route,
    }),
    (request) => findRoute(service, request),
  );

  app.get(
    '/map/streets',
    operation('The streets in an area, for drawing', {
      querystring: z.object({ bbox }),
      reply: z.array(Street),
    }),
    (request) => service.streets.streetsIn(request.query.bbox, askedBy(request)),
  );
}
