import { z } from 'zod';
import { commentLength, MAX_COMMENT_LENGTH, REPORT_REASONS } from '../../rules/index.js';
import { id, idParams, oneOf, storable } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { Order, ProblemReport } from '../http/records.js';
import { readOrder } from '../orders/visibility.js';
import { createReport, deleteReport, editReport } from './reports.js';

const reason = oneOf(REPORT_REASONS);
const comment = storable
  .refine(
    (value) => commentLength(value) <= MAX_COMMENT_LENGTH,
    `must be at most ${MAX_COMMENT_LENGTH} characters`,
  )
  .meta({ maxLength: MAX_COMMENT_LENGTH });
const reportWithOrder = ProblemReport.extend({ order: Order.optional() });

export async function reportRoutes(app, { service }) {
  app.get(
    '/orders/:id/reports',
    operation("The courier's own reports on an order", { params: idParams, reply: z.array(ProblemReport) }),
    async ({ session, params }) => (await readOrder(service, session.courierId, params.id)).reports,
  );

  app.post(
    '/orders/:id/reports',
    operation('Report a problem. A repeated id changes nothing', {
      params: idParams,
      body: z.object({ id: id.nullish(), reason, comment: comment.nullish() }),
      reply: reportWithOrder,
    }),
    ({ session, params, body }) => createReport(service, session.courierId, params.id, body),
  );

  app.patch(
    '/reports/:id',
    operation('Edit a report. A repeated changeId changes nothing', {
      params: idParams,
      body: z.object({ changeId: id.nullish(), reason: reason.optional(), comment: comment.optional() }),
      reply: reportWithOrder,
    }),
    ({ session, params, body }) => editReport(service, session.courierId, params.id, body),
  );

  app.delete(
    '/reports/:id',
    operation('Delete a report. A repeat succeeds', {
      params: idParams,
      reply: reportWithOrder.pick({ id: true, order: true }),
    }),
    ({ session, params }) => deleteReport(service, session.courierId, params.id),
  );
}
