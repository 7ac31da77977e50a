import { Refusal } from './records.js';

/** Route options from a summary, the zod schemas of the request's parts, and that of the `reply`. */
export const operation = (summary, { reply, ...request }) => ({
  schema: { summary, ...request, response: { 200: reply, default: Refusal } },
});

export const DONE = { ok: true };
