import { timingSafeEqual } from 'node:crypto';
import { unauthorized } from '../common/errors.js';
import { hashToken } from '../common/tokens.js';
import { findSession, refusalOfToken } from './sessions.js';
import { createKeyThrottle } from './throttle.js';

const bearerToken = (request) => /^bearer +(\S+) *$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** A plugin whose routes all need a check to pass, before any body is read. */
const guarded =
  (scheme, createCheck, plugins) =>
  async (app, { service }) => {
    app.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, tags: [scheme], security: [{ [scheme]: [] }] };
    });
    app.addHook('onRequest', createCheck(service, app));
    plugins.forEach((plugin) => app.register(plugin, { service }));
  };

const checkCourier = (service) => async (request) => {
  const tokenHash = hashToken(bearerToken(request));
  request.session = await findSession(service, tokenHash);
  if (!request.session) throw await refusalOfToken(service, tokenHash);
};

function checkDispatch({ settings }, app) {
  const digest = (key) => Buffer.from(hashToken(key));
  const countWrongKey = createKeyThrottle(app);
  return async (request) => {
    const key = bearerToken(request);
    if (timingSafeEqual(digest(key), digest(settings.dispatchKey))) return;
    if (key) await countWrongKey(request);
    throw unauthorized('The dispatch key is missing or wrong');
  };
}

export const forCouriers = (...plugins) => guarded('courier', checkCourier, plugins);
export const forDispatch = (...plugins) => guarded('dispatch', checkDispatch, plugins);
