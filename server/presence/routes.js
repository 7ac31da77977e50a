import { withPosition } from '../http/fields.js';
import { operation } from '../http/operation.js';
import { PresenceSession } from '../http/records.js';
import { startPresence, stopPresence } from './presence.js';

export async function presenceRoutes(app, { service }) {
  app.post(
    '/presence/start',
    operation('Turn presence on', { body: withPosition(), reply: PresenceSession }),
    ({ session, body }) => startPresence(service, session.courierId, body.position),
  );

  app.post(
    '/presence/stop',
    operation('Turn presence off', { reply: PresenceSession.nullable() }),
    ({ session }) => stopPresence(service, session.courierId),
  );
}
