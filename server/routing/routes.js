import { z } from 'zod';
import { estimateRideMeters, rideSeconds } from '../../rules/index.js';
import { LIMITS, MINUTE } from '../common/index.js';
import { commaSeparated, lat, lon, record, route } from '../http/index.js';
import { STREET_KINDS } from './cycling.js';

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
  kind: z.enum(STREET_KINDS),
  line: z.array(z.array(z.number()).length(2)),
});

/** A call whose connection has closed by its turn is never searched. */
const askedBy = ({ session, socket }) => ({
  caller: `map ${session.courierId}`,
  isAbandoned: () => socket.destroyed,
});

export async function mapRoutes(app, { service }) {
  const keyGenerator = (request) => request.session.courierId;
  app.addHook(
    'preHandler',
    app.rateLimit({ max: LIMITS.mapCallsPerMinute, timeWindow: MINUTE, keyGenerator }),
  );

  route(app, 'GET /route', 'A cycling route, or a straight-line estimate outside the map', {
    querystring: z.object({ from: point, to: point }),
    reply: Route,
    async handler(request) {
      const [from, to] = [service.locate(request.query.from), request.query.to];
      const found = await service.streets.findRoute(from, to, askedBy(request));
      const meters = found?.meters ?? Math.round(estimateRideMeters(from, to));
      const seconds = rideSeconds(
        found?.rideMeters ?? meters,
        service.learned.paceOf(request.session.courierId),
      );
      return { meters, seconds, line: found?.line ?? [from, to], estimated: !found };
    },
  });

  route(app, 'GET /map/streets', 'The streets in an area, for drawing', {
    querystring: z.object({ bbox }),
    reply: z.array(Street),
    handler: (request) => service.streets.streetsIn(request.query.bbox, askedBy(request)),
  });
}
