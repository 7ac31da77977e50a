import { z } from 'zod';
import { LIMITS } from '../common/index.js';
import { Courier, id, instant, PresenceSession, record, route, text, withPosition } from '../http/index.js';
import { createPacer } from '../http/pacer.js';
import { reportPosition } from '../orders/phoneNews.js';
import { endedBy } from '../presence/routes.js';
import { readMe, updateMe } from './me.js';
import { credentials } from './passwords.js';
import { signIn, signOut } from './signIn.js';
import { createSignInThrottle } from './throttle.js';

const Me = record('Me', {
  courier: Courier,
  presence: PresenceSession.nullable(),
  presenceEndedBy: endedBy,
  isDutyPhone: z.boolean(),
  service: z.strictObject({
    timeZone: z.string(),
    currency: z.string(),
    offerRadiusKm: z.number(),
    dispatchPhone: z.string().nullable(),
    pace: z.looseObject({}),
    mapCredit: z.string().nullable(),
    demoArea: z.record(z.enum(['south', 'west', 'north', 'east']), z.number()).nullable(),
  }),
});

const positionReport = withPosition({ at: instant.nullish(), nextOrderId: id.nullish() }).refine(
  ({ position, nextOrderId }) => position !== undefined || nextOrderId !== undefined,
  { path: ['lat'], error: 'is required, unless nextOrderId is given' },
);

export async function signInRoutes(app, { service }) {
  const startAttempt = createSignInThrottle(app);
  route(app, 'POST /auth/login', 'Sign in. An account that is not active gets no token', {
    body: z.object({ ...credentials, phoneId: id.nullish() }),
    reply: Me.partial().extend({ token: z.string().nullable(), courier: Courier }),
    handler: (request) =>
      signIn(service, request.body, (passwordHash) => startAttempt(request, passwordHash)),
  });
}

export async function accountRoutes(app, { service }) {
  route(app, 'POST /auth/logout', 'Sign out, as of the time of the tap', {
    body: z.object({ at: instant.nullish() }),
    handler: ({ session, body }) => signOut(service, session, body.at),
  });
  route(app, 'GET /me', 'The courier, their presence and the service', {
    reply: Me,
    handler: ({ session }) => readMe(service, session.courierId, session.phoneId),
  });
  route(app, 'PATCH /me', "Set or clear this phone's push token", {
    body: z.object({ pushToken: text(LIMITS.pushTokenLength).nullish() }),
    reply: Me,
    handler: ({ session, body }) => updateMe(service, session, body),
  });
  // Positions are most of a fleet's calls, and what a courier is waiting for must get in between them.
  const pace = createPacer();
  route(app, 'POST /me/position', "Report a position or the next stop. The duty phone's newest wins", {
    body: positionReport,
    async handler({ session, body }, reply) {
      const isAwaited = await pace(reply);
      // A phone that has given up waiting will soon send a newer one.
      if (isAwaited) await reportPosition(service, session, body);
    },
  });
}
