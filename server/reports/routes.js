import { z } from 'zod';
import { commentLength, MAX_COMMENT_LENGTH, REPORT_REASONS } from '../../rules/index.js';
import { id, idParams, instant, oneOf, optional, storable } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { Order, ProblemReport } from '../http/records.js';
import { viewOrderAsCourier } from '../orders/views.js';
import { findVisibleOrder } from '../orders/visibility.js';
import { createReport, deleteReport, editReport } from './reports.js';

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
  app.get(
    '/orders/:id/reports',
    operation("The courier's own reports on an order", { params: idParams, reply: z.array(ProblemReport) }),
    async ({ session, params }) => {
      const order = await findVisibleOrder(service, session.courierId, params.id);
      return (await viewOrderAsCourier(service.db, order, session.courierId)).reports;
    },
  );

  app.post(
    '/orders/:id/reports',
    operation('Report a problem. A repeated id changes nothing', {
      params: idParams,
      body: tap.extend({ id: id.nullish(), reason, comment: comment.nullish() }),
      reply: reportWithOrder,
    }),
    ({ session, params, body }) => createReport(service, session.courierId, params.id, body),
  );

  app.patch(
    '/reports/:id',
    operation('Edit a report. A repeated changeId changes nothing', {
      params: idParams,
      body: tap.extend({ changeId: id.nullish(), reason: reason.optional(), comment: comment.optional() }),
      reply: reportWithOrder,
    }),
    ({ session, params, body }) => editReport(service, session.courierId, params.id, body),
  );

  app.delete(
    '/reports/:id',
    operation('Delete a report. A repeat succeeds', {
      params: idParams,
      querystring: tap,
      body: tap,
      reply: reportWithOrder.pick({ id: true, order: true }),
    }),
    ({ session, params, query, body }) =>
      deleteReport(service, session.courierId, params.id, body.at ?? query.at),
  );
}
