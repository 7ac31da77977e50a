import { z } from 'zod';
import { instant, PresenceSession, route, withPosition } from '../http/index.js';
import { passOnSignOut } from './leaveDuty.js';
import { startPresence, stopPresence } from './presence.js';

export const endedBy = z.enum(['courier', 'sign_out', 'limit', 'dispatch']).nullable();

export async function presenceRoutes(app, { service }) {
  route(app, 'POST /presence/start', 'Turn presence on', {
    body: withPosition(),
    reply: PresenceSession,
    handler: ({ session, body }) => startPresence(service, session, body.position),
  });
  route(app, 'POST /presence/stop', "Turn presence off, or pass on an earlier session's unsent sign-out", {
    body: z.object({ signedOutAt: instant.nullish(), signedOutToken: z.string().nullish() }),
    reply: PresenceSession.nullable(),
    handler: ({ session, body }) =>
      body.signedOutAt == null
        ? stopPresence(service, session.courierId)
        : passOnSignOut(service, session, body),
  });
}
