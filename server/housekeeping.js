import { deleteExpiredSessions } from './accounts/sessions.js';
import { closeOverlongPresence } from './presence/presence.js';

/** What happens because time has passed. Every process may do it: a second attempt finds nothing to do. */
export async function keepHouse(service) {
  await closeOverlongPresence(service);
  await deleteExpiredSessions(service);
}
