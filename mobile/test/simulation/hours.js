import assert from 'node:assert/strict';
import { isActive } from '@courier-delivery/rules';
import { hashToken, MINUTE, SECOND } from '../../../server/common/index.js';
import { signOut } from '../../store/session/signOut.js';

/** The phone knows the server's time only to within a round trip. */
const SLACK_MS = 2 * SECOND;

function noteSignOut({ witness, server }) {
  witness.signedOutAt = Math.min(witness.signedOutAt, server.clock.now());
}

/** The courier has signed out once their keychain says so, whatever happens next. */
export function watchSignOuts(world) {
  let stored = world.phone.signOuts;
  Object.defineProperty(world.phone, 'signOuts', {
    get: () => stored,
    set(signOuts) {
      stored = signOuts;
      if (signOuts.some(({ courierId }) => courierId === world.courier.id)) noteSignOut(world);
    },
  });
}

export async function endSessionsByDispatch(world) {
  await world.endSessions();
  noteSignOut(world);
}

function expire({ clock, service }, token) {
  return service.db
    .updateTable('sessions')
    .set({ expiresAt: clock.now() })
    .where('tokenHash', '=', hashToken(token))
    .execute();
}

async function cancelActiveOrders(world) {
  for (const order of world.orders) {
    const { status } = await world.onServer(order);
    if (isActive(status)) await world.cancel(order);
  }
}

/** Signs out with no network. Before it is back, dispatch may clear the orders, and the session may end. */
export async function leaveOffline(world, number) {
  const { network, phone, server } = world;
  await network.release();
  const { courierId, token } = phone.credentials ?? {};
  if (!world.app.alive || courierId !== world.courier.id) return;

  const { fateOf } = network;
  world.setNetwork('lostRequest');
  await world.run(signOut(() => true));

  world.passTime(5 * MINUTE);
  if (number % 4 > 0) await cancelActiveOrders(world);
  world.passTime(10 * MINUTE);
  if (number % 3 === 1) await endSessionsByDispatch(world);
  if (number % 3 === 2) await expire(server, token);
  world.passTime(15 * MINUTE);
  network.fateOf = fateOf;
}

/**
 * Presence ends when it is turned off, or when the duty phone is signed out. No story turns it off, and the
 * story's phone always has the duty. Resolves to whether it was signed out.
 */
export async function checkHours({ server, witness }, { id, courierId, startedAt }) {
  const day = startedAt.slice(0, 10);
  const query = new URLSearchParams({ from: day, to: day, courierId });
  const sessions = await server.dispatch('GET', `/dispatch/presence?${query}`);
  const { endedAt } = sessions.find((session) => session.id === id);

  if (witness.signedOutAt === Infinity) {
    assert.equal(endedAt, null, 'hours run on until a sign-out');
    return false;
  }
  const error = Math.abs(Date.parse(endedAt) - witness.signedOutAt);
  assert.ok(error < SLACK_MS, `hours end at the first sign-out, not at ${endedAt}`);
  return true;
}
