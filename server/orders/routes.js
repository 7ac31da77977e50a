import { z } from 'zod';
import { STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { rateLimited } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { MINUTE } from '../common/time.js';
import { id, idParams, instant, numeric, oneOf, optional, withPosition } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { Order } from '../http/records.js';
import { listOrders } from './lists.js';
import { openOrder } from './open.js';
import { confirmStep } from './steps.js';
import { takeOrder } from './take.js';

const step = withPosition({
  id: id.nullish(),
  status: oneOf(STATUSES),
  at: instant.nullish(),
  pickupCheck: z
    .object({ checkedItemIds: z.array(id).max(LIMITS.itemLines), packageIntact: z.boolean() })
    .nullish(),
});

const venueTypes = z
  .string()
  .transform((list) => list.split(',').filter((type) => type.trim()))
  .pipe(z.array(oneOf(VENUE_TYPES)).min(1))
  .meta({ description: `Any of ${VENUE_TYPES.join(', ')}, joined by commas` });

export async function orderRoutes(app, { service }) {
  const limitLists = app.createRateLimit({
    max: service.settings.listCallsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ session, query }) => `${session.courierId} ${query.scope}`,
  });

  app.get(
    '/orders',
    operation("The nearest available orders, or the courier's assigned and active ones", {
      querystring: withPosition(
        { scope: oneOf(['available', 'assigned']), venueTypes: optional(venueTypes) },
        numeric,
      ),
      reply: z.array(Order),
    }),
    async (request) => {
      const { isExceeded, ttlInSeconds } = await limitLists(request);
      if (isExceeded) throw rateLimited(ttlInSeconds);
      return listOrders(service, request.session.courierId, request.query);
    },
  );

  app.get('/orders/:id', operation('One order', { params: idParams, reply: Order }), ({ session, params }) =>
    openOrder(service, session.courierId, params.id),
  );

  app.post(
    '/orders/:id/take',
    operation('Take an available order, or confirm an assigned one', {
      params: idParams,
      body: withPosition(),
      reply: Order,
    }),
    ({ session, params, body }) => takeOrder(service, session.courierId, params.id, body.position),
  );

  app.post(
    '/orders/:id/status',
    operation('Confirm a step. A repeated id gets its first outcome', {
      params: idParams,
      body: step,
      reply: Order,
    }),
    ({ session, params, body }) => confirmStep(service, session.courierId, params.id, body),
  );
}
