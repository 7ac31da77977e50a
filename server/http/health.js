import { sql } from 'kysely';
import { DONE, operation } from './operation.js';
import { Done } from './records.js';

export async function healthRoutes(app, { service }) {
  app.get('/health', operation('Whether the server and its database answer', { reply: Done }), async () => {
    await sql`select 1`.execute(service.db);
    return DONE;
  });
}
