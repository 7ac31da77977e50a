import { z } from 'zod';
import { LIMITS } from '../common/limits.js';
import { reportPosition } from '../couriers/couriers.js';
import { accuracy, instant, lat, lon, text } from '../http/fields.js';
import { DONE, operation } from '../http/operation.js';
import { Courier, Done, PresenceSession, record } from '../http/records.js';
import { readMe, updateMe } from './me.js';
import { credentials } from './passwords.js';
import { signIn, signOut } from './signIn.js';
import { createSignInThrottle } from './throttle.js';

const Me = record('Me', {
  courier: Courier,
  presence: PresenceSession.nullable(),
  service: z.strictObject({
    timeZone: z.string(),
    currency: z.string(),
    offerRadiusKm: z.number(),
    dispatchPhone: z.string().nullable(),
    pace: z.looseObject({}),
    mapCredit: z.string().nullable(),
    demoArea: z
      .strictObject({ south: z.number(), west: z.number(), north: z.number(), east: z.number() })
      .nullable(),
  }),
});

export async function signInRoutes(app, { service }) {
  const attemptOf = createSignInThrottle(app);
  app.post(
    '/auth/login',
    operation('Sign in. An account that is not active gets no token', {
      body: z.object(credentials),
      reply: Me.partial({ presence: true, service: true }).extend({ token: z.string().nullable() }),
    }),
    (request) => signIn(service, request.body, attemptOf(request)),
  );
}

export async function accountRoutes(app, { service }) {
  app.post(
    '/auth/logout',
    operation('Sign out, as of the time of the tap', {
      body: z.object({ at: instant.nullish() }),
      reply: Done,
    }),
    async ({ session, body }) => {
      await signOut(service, session, body.at);
      return DONE;
    },
  );

  app.get('/me', operation('The courier, their presence and the service', { reply: Me }), ({ session }) =>
    readMe(service, session.courierId),
  );

  app.patch(
    '/me',
    operation('Set or clear the push token', {
      body: z.object({ pushToken: text(LIMITS.pushTokenLength).nullish() }),
      reply: Me,
    }),
    ({ session, body }) => updateMe(service, session, body),
  );

  app.post(
    '/me/position',
    operation('Report a position. It is kept only on duty, and the newest wins', {
      body: z.object({ lat, lon, accuracy: accuracy.nullish(), at: instant.nullish() }),
      reply: Done,
    }),
    async ({ session, body }) => {
      await reportPosition(service, session.courierId, body);
      return DONE;
    },
  );
}
