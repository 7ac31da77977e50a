import assert from 'node:assert/strict';
import { isActive } from '@courier-delivery/rules';
import { hashToken, MINUTE, SECOND } from '../../../server/common/index.js';
import { findRow } from '../../../server/db/rows.js';
import { signOut } from '../../store/session/signOut.js';

/** The phone knows the server's time only to within a round trip. */
const SLACK_MS = 2 * SECOND;

export async function endSessionsByDispatch(world) {
  await world.endSessions();
  world.witness.dutySignOuts.push({ at: world.server.clock.now(), byDispatch: true });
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
  const { network, phone, server, witness } = world;
  await network.release();
  const { courierId, token } = phone.credentials ?? {};
  if (!world.app.alive || courierId !== world.courier.id) return;
  const { dutyTokenHash } = await findRow(server.service.db, 'couriers', courierId);

  const { fateOf } = network;
  world.setNetwork('lostRequest');
  await world.run(signOut(() => true));
  const isStored = phone.signOuts.some((stored) => stored.token === token);
  if (isStored && dutyTokenHash === hashToken(token)) witness.dutySignOuts.push({ at: server.clock.now() });

  world.passTime(5 * MINUTE);
  if (number % 4 > 0) await cancelActiveOrders(world);
  world.passTime(10 * MINUTE);
  if (number % 3 === 1) await endSessionsByDispatch(world);
  if (number % 3 === 2) await expire(server, token);
  world.passTime(15 * MINUTE);
  network.fateOf = fateOf;
}

/** When the last order was over for the courier: at their own Delivered, or else when it ended. */
async function handsFreeAt(world, steps) {
  const ends = [];
  for (const order of world.orders) {
    const { endedAt } = await world.onServer(order);
    const delivery = steps.find(({ orderId, status }) => orderId === order.id && status === 'delivered');
    ends.push(endedAt ? Math.min(Date.parse(endedAt), delivery?.tappedAt ?? Infinity) : Infinity);
  }
  return Math.max(...ends);
}

/**
 * A late Delivered cuts the hours back, unless a step that was tapped after the sign-out comes with it. Then they
 * may stay as they were, ending when the server had an order as over.
 */
async function endsLeftAlone(world, steps, signOuts, endedAt) {
  const lateSteps = steps.filter(({ tappedAt, receivedAt }) => tappedAt <= endedAt && receivedAt > endedAt);
  const wentOn = lateSteps.some(({ tappedAt }) => signOuts.some((at) => tappedAt > at));
  if (!wentOn) return [];
  const orders = await Promise.all(world.orders.map(world.onServer));
  const freeAt = await handsFreeAt(world, steps);
  return orders.map((order) => Date.parse(order.endedAt)).filter((end) => end >= freeAt);
}

function signOutsSent({ requests }) {
  return requests
    .filter(({ url }) => url === '/auth/logout' || url === '/presence/stop')
    .map(({ payload }) => JSON.parse(payload))
    .map(({ at, signedOutAt }) => Date.parse(at ?? signedOutAt));
}

/**
 * Presence must neither end without a sign-out nor outlast one that the courier didn't come back from. `steps` are
 * the courier's on record. Resolves to whether there was such a sign-out.
 */
export async function checkHours(world, presenceId, steps) {
  const { dutySignOuts, signIns } = world.witness;
  const closed = await findRow(world.server.service.db, 'presenceSessions', presenceId);
  const endedAt = closed?.endedAt ?? Infinity;
  const freeAt = await handsFreeAt(world, steps);
  const endAfter = (signedOutAt) => Math.max(signedOutAt, freeAt);

  const signOuts = [...dutySignOuts.map(({ at }) => at), ...signOutsSent(world.network)];
  const possibleEnds = [...signOuts.map(endAfter), ...(await endsLeftAlone(world, steps, signOuts, endedAt))];
  assert.ok(
    !closed || possibleEnds.some((end) => Math.abs(end - endedAt) < SLACK_MS),
    'hours end only at a sign-out, or with the last order after one',
  );

  function cameBackAfter({ at, byDispatch }) {
    // After dispatch's sign-out, even older steps go out in a new session, which thereby takes the duty over.
    const wentOn = steps.some((step) => (byDispatch ? step.receivedAt : step.tappedAt) > at);
    return wentOn || signIns.some((signedInAt) => signedInAt >= at && signedInAt <= freeAt);
  }
  const departure = dutySignOuts.find((each) => !cameBackAfter(each));
  if (!departure) return false;
  assert.ok(endedAt < endAfter(departure.at) + SLACK_MS, 'hours stop once the courier has gone');
  return true;
}
