import { randomBytes } from 'node:crypto';
import { LIMITS } from '../common/index.js';
import { isOutage } from '../db/failures.js';
import { route } from './route.js';

/** Called on the root, so that it hears of every route's failures. */
export function reportHealth(app, service) {
  let troubled = false;
  let probing;
  app.addHook('onError', async (request, reply, error) => {
    troubled ||= isOutage(error);
  });

  // A full disk still answers reads, and may take a small write. So after a failure the probe is a large one.
  async function probe() {
    const padding = troubled ? randomBytes(LIMITS.bodyBytes / 2).toString('hex') : '';
    await service.transact(async ({ db }) => {
      await db.deleteFrom('healthProbes').execute();
      await db.insertInto('healthProbes').values({ padding }).execute();
    });
    if (padding) troubled = false;
  }

  /** Anyone may call this, so calls that overlap share one probe. */
  function handler() {
    probing ??= probe().finally(() => {
      probing = null;
    });
    return probing;
  }

  app.register(async (scope) =>
    route(scope, 'GET /health', 'Whether the database takes writes', { handler }),
  );
}
