import { timingSafeEqual } from 'node:crypto';
import { unauthorized } from '../common/errors.js';
import { hashToken } from '../common/tokens.js';
import { findSession, refusalOfToken } from './sessions.js';

const bearerToken = (request) => /^bearer +(\S+) *$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** A plugin whose routes all need `check` to pass, before any body is read. */
const guarded = (scheme, check, plugins) => async (app, options) => {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: [scheme], security: [{ [scheme]: [] }] };
  });
  app.addHook('onRequest', (request) => check(options.service, request));
  plugins.forEach((plugin) => app.register(plugin, { service: options.service }));
};

async function checkCourier(service, request) {
  const tokenHash = hashToken(bearerToken(request));
  request.session = await findSession(service, tokenHash);
  if (!request.session) throw await refusalOfToken(service, tokenHash);
}

async function checkDispatch({ settings }, request) {
  const [given, expected] = [bearerToken(request), settings.dispatchKey].map((key) =>
    Buffer.from(hashToken(key)),
  );
  if (!timingSafeEqual(given, expected)) throw unauthorized('The dispatch key is missing or wrong');
}

export const forCouriers = (...plugins) => guarded('courier', checkCourier, plugins);
export const forDispatch = (...plugins) => guarded('dispatch', checkDispatch, plugins);
