import { z } from 'zod';
import { DOOR_STATES, STATUSES, VENUE_TYPES } from '../../rules/index.js';
import { LIMITS, MINUTE } from '../common/index.js';
import {
  amount,
  id,
  instant,
  lat,
  lon,
  numeric,
  oneOf,
  optional,
  Order,
  route,
  withPosition,
} from '../http/index.js';
import { createListLimit } from '../http/listLimit.js';
import { listOrders } from './lists.js';
import { openOrder } from './open.js';
import { locateCaller } from './phoneNews.js';
import { confirmStep } from './steps.js';
import { takeOrder } from './take.js';

const pin = optional(z.object({ lat, lon })).meta({ description: "The guest's pin, as the phone showed it" });

const take = withPosition({ nextOrderId: id.nullish(), payout: optional(amount), pin });

const tap = { id: id.nullish(), at: instant.nullish(), nextOrderId: id.nullish(), pin };

const doorTap = withPosition({ ...tap, door: oneOf(DOOR_STATES) });

const step = withPosition({
  ...tap,
  status: oneOf(STATUSES),
  pickupCheck: z
    .object({ checkedItemIds: z.array(id).max(LIMITS.itemLines), packageIntact: z.boolean() })
    .nullish(),
});

const typeList = z.string().transform((list) => list.split(',').filter((type) => type.trim()));
const venueTypes = optional(typeList.pipe(z.array(oneOf(VENUE_TYPES)).min(1))).meta({
  description: `Any of ${VENUE_TYPES.join(', ')}, joined by commas`,
});

export async function orderRoutes(app, { service }) {
  // A courier's own orders never wait behind anyone's offers.
  const sendList = { available: createListLimit(), assigned: createListLimit() };
  const preHandler = app.rateLimit({
    max: service.settings.listCallsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ session, query }) => `${session.courierId} ${query.scope}`,
  });

  route(app, 'GET /orders', "The nearest available orders, or the courier's assigned and active ones", {
    querystring: withPosition({ scope: oneOf(['available', 'assigned']), venueTypes }, numeric),
    reply: z.array(Order),
    options: { preHandler },
    handler: ({ session, query }, reply) =>
      sendList[query.scope](session.courierId, reply, async () => {
        const courier = await locateCaller(service, session, query.position);
        return listOrders(service, courier, query);
      }),
  });

  route(app, 'GET /orders/:id', 'One order', {
    querystring: withPosition({}, numeric),
    reply: Order,
    async handler({ session, params, query }) {
      const courier = await locateCaller(service, session, query.position);
      return openOrder(service, courier, params.id);
    },
  });

  route(app, 'POST /orders/:id/take', 'Take an available order, or confirm an assigned one', {
    body: take,
    reply: Order,
    handler: ({ session, params, body }) => takeOrder(service, session, params.id, body),
  });

  route(app, 'POST /orders/:id/status', 'Confirm a step. A repeated id gets its first outcome', {
    body: step,
    reply: Order,
    handler: ({ session, params, body }) => confirmStep(service, session, params.id, body),
  });

  route(
    app,
    'POST /orders/:id/door',
    "Arrive at the guest's door again, leave it or go back. The newest tap wins",
    {
      body: doorTap,
      reply: Order,
      handler: ({ session, params, body }) =>
        confirmStep(service, session, params.id, { ...body, status: 'at_guest' }),
    },
  );
}
