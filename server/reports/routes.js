import { z } from 'zod';
import { commentLength, MAX_COMMENT_LENGTH, REPORT_REASONS } from '../../rules/index.js';
import { findRow } from '../db/rows.js';
import { id, instant, oneOf, optional, Order, ProblemReport, route, storable } from '../http/index.js';
import { viewOrderAsCourier } from '../orders/views.js';
import { findVisibleOrder } from '../orders/visibility.js';
import { changeReport, createReport } from './reports.js';

const reason = oneOf(REPORT_REASONS);
const comment = storable
  .refine(
    (value) => commentLength(value) <= MAX_COMMENT_LENGTH,
    `must be at most ${MAX_COMMENT_LENGTH} characters`,
  )
  .meta({ maxLength: MAX_COMMENT_LENGTH });
const tap = z.object({ at: optional(instant) });
const reportWithOrder = ProblemReport.extend({ order: Order.optional() });

export async function reportRoutes(app, { service }) {
  route(app, 'GET /orders/:id/reports', "The courier's own reports on an order", {
    reply: z.array(ProblemReport),
    async handler({ session, params }) {
      const courier = await findRow(service.db, 'couriers', session.courierId);
      const order = await findVisibleOrder(service, courier, params.id);
      return (await viewOrderAsCourier(service.db, order, session.courierId)).reports;
    },
  });

  route(app, 'POST /orders/:id/reports', 'Report a problem. A repeated id changes nothing', {
    body: tap.extend({ id: id.nullish(), reason, comment: comment.nullish() }),
    reply: reportWithOrder,
    handler: ({ session, params, body }) => createReport(service, session.courierId, params.id, body),
  });

  route(app, 'PATCH /reports/:id', 'Edit a report. A repeated changeId changes nothing', {
    body: tap.extend({ changeId: id.nullish(), reason: reason.optional(), comment: comment.optional() }),
    reply: reportWithOrder,
    handler: ({ session, params, body }) => changeReport(service, session.courierId, params.id, body),
  });

  route(app, 'DELETE /reports/:id', 'Delete a report. A repeat succeeds', {
    querystring: tap,
    body: tap,
    reply: reportWithOrder.pick({ id: true, order: true }),
    async handler({ session, params: { id }, query, body }) {
      const deletion = { at: body.at ?? query.at, deleting: true };
      return { id, order: (await changeReport(service, session.courierId, id, deletion)).order };
    },
  });
}
