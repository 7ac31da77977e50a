// A road that runs north from one counter. Places are given in metres along it.
import { planTrip } from '@courier-delivery/rules';
import { north } from '../../../e2e/support/fleet.js';
import { takeFix } from '../../store/device/position.js';
import { reportNewStops } from '../../store/live/position.js';
import { undoTap } from '../../store/outbox/undo.js';
import { startPresence } from '../../store/session/presence.js';
import { selectUndoable } from '../../store/state/orderSelectors.js';
import { selectTrip } from '../../store/state/trip.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from './deliveryWorld.js';
import { server } from './sharedServer.js';

export const doorAt = (meters) => ({ guestLat: north(meters).lat, guestLon: north(meters).lon });

export const undo = (world) => world.run(undoTap(selectUndoable(world.state())[0].undoId));

/** The id of the order whose stop the screens show first. */
export const shownNext = (world) =>
  planTrip({ ...selectTrip(world.state()), now: server.clock.now() }).stops[0].order.id;

export function rideTo(world, meters, { seconds = 1, accuracy = 10 } = {}) {
  world.passTime(seconds * 1000);
  return world.run(takeFix({ ...north(meters), accuracy }));
}

/** A courier who has just left the counter with a bag for each of the doors. */
export async function carryingTo(...doors) {
  const world = await createDeliveryWorld(server, [], { onStart: reportNewStops });
  const venue = await server.createVenue(north(0));
  for (const meters of doors) {
    world.orders.push(await world.hold('picked_up', { venueId: venue.id, ...doorAt(meters) }));
  }
  // That makes this phone the duty phone.
  await world.run(startPresence());
  await rideTo(world, 0);
  await world.run(refreshAll());
  world.network.requests.length = 0;
  return world;
}

/** The next stops that have been sent since the last look, each with the kind of call that carried it. */
export function sentStops({ network }) {
  const requests = network.requests.splice(0).filter(({ payload }) => payload?.includes('nextOrderId'));
  return requests.map(({ url, payload }) => [url.split('/').at(-1), JSON.parse(payload).nextOrderId]);
}
