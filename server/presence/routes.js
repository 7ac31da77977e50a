import { PresenceSession, route, withPosition } from '../http/index.js';
import { startPresence, stopPresence } from './presence.js';

export async function presenceRoutes(app, { service }) {
  route(app, 'POST /presence/start', 'Turn presence on', {
    body: withPosition(),
    reply: PresenceSession,
    handler: ({ session, body }) => startPresence(service, session.courierId, body.position),
  });
  route(app, 'POST /presence/stop', 'Turn presence off', {
    reply: PresenceSession.nullable(),
    handler: ({ session }) => stopPresence(service, session.courierId),
  });
}
