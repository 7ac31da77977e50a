import { z } from 'zod';
import { hashToken } from '../common/index.js';
import { instant, PresenceSession, route, withPosition } from '../http/index.js';
import { leaveDutyLate } from './leaveDuty.js';
import { startPresence, stopPresence } from './presence.js';

export async function presenceRoutes(app, { service }) {
  route(app, 'POST /presence/start', 'Turn presence on', {
    body: withPosition(),
    reply: PresenceSession,
    handler: ({ session, body }) => startPresence(service, session, body.position),
  });
  route(app, 'POST /presence/stop', "Turn presence off, or pass on an earlier session's unsent sign-out", {
    body: z.object({ signedOutAt: instant.nullish(), signedOutToken: z.string().nullish() }),
    reply: PresenceSession.nullable(),
    handler({ session, body: { signedOutAt, signedOutToken } }) {
      if (signedOutAt == null) return stopPresence(service, session.courierId);
      const tokenHash = signedOutToken && hashToken(signedOutToken);
      return leaveDutyLate(service, session.courierId, { signedOutAt, tokenHash });
    },
  });
}
