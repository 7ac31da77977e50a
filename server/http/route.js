import { idParams } from './fields.js';
import { Done, Refusal } from './records.js';

/**
 * Adds a route, such as `GET /orders/:id`, with the zod schemas of the request's parts and of the `reply`.
 * One with no `reply` answers `{ok: true}`.
 */
export function route(app, name, summary, { handler, reply, options, ...request }) {
  const [method, url] = name.split(' ');
  const response = { 200: reply ?? Done, default: Refusal };
  app.route({
    ...options,
    method,
    url,
    schema: { summary, ...(url.includes(':id') && { params: idParams }), ...request, response },
    handler: reply ? handler : (...call) => handler(...call).then(() => ({ ok: true })),
  });
}
