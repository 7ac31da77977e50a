import { timingSafeEqual } from 'node:crypto';
import { hashToken, unauthorized } from '../common/index.js';
import { requireSession } from './sessions.js';
import { createKeyThrottle } from './throttle.js';

const bearerToken = (request) => /^bearer +(\S+) *$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Adds the `plugins`, whose routes all need `check` to pass before any body is read. */
function guard(app, scheme, { service, plugins }, check) {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: [scheme], security: [{ [scheme]: [] }] };
  });
  app.addHook('onRequest', check);
  plugins.forEach((plugin) => app.register(plugin, { service }));
}

export async function forCouriers(app, options) {
  guard(app, 'courier', options, async (request) => {
    request.session = await requireSession(options.service, hashToken(bearerToken(request)));
  });
}

export async function forDispatch(app, options) {
  const digest = (key) => Buffer.from(hashToken(key));
  const countWrongKey = createKeyThrottle(app);
  guard(app, 'dispatch', options, async (request) => {
    const key = bearerToken(request);
    if (timingSafeEqual(digest(key), digest(options.service.settings.dispatchKey))) return;
    if (key) await countWrongKey(request);
    throw unauthorized('The dispatch key is missing or wrong');
  });
}
