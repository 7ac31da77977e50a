import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

export const WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{20,}[.@]/;

const sameHostSockets = (host = '') => (/^[\w.:-]+$/.test(host) ? `ws://${host} wss://${host}` : '');

// Nothing upgrades to HTTPS: a phone opens the demo over plain HTTP, and TLS is the proxy's job.
export const securityHeaders = (directives) => ({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      // Older Safari doesn't count this host's own socket as 'self'.
      connectSrc: ["'self'", ({ headers }) => sameHostSockets(headers.host)],
      baseUri: ["'self'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
      ...directives,
    },
  },
});

/** Serves the built web app at `/`, if it has been built. */
export async function webApp(app, { root = WEB_DIR }) {
  if (!existsSync(root)) return;
  await app.register(helmet, securityHeaders());
  await app.register(staticFiles, {
    root,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, path) {
      const hashed = HASHED_NAME.test(path.slice(root.length));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
