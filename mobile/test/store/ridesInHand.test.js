import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessOffer, colourOf } from '../../../rules/index.js';
import { offset } from '../../../server/common/geo.js';
import { CENTRE, startTestServer } from '../../../server/test/support/testServer.js';
import { takeFix } from '../../store/device/position.js';
import { keepOffersCurrent } from '../../store/live/offers.js';
import { deviceChanged, selectPosition } from '../../store/state/device.js';
import { selectActiveOrders } from '../../store/state/orderSelectors.js';
import { refreshAll } from '../../store/sync/refresh.js';
import { createDeliveryWorld } from '../support/deliveryWorld.js';

const MINUTE = 60_000;
// In the demo's town, the two banks face each other half-way between two bridges.
const SOUTH_BANK = offset(CENTRE, 590, 410);
const NORTH_BANK = offset(CENTRE, 760, 400);
const UPTOWN = offset(CENTRE, 1100, 380);

async function publish(server, venuePoint, guest) {
  const venue = await server.createVenue(venuePoint);
  const promisedAt = new Date(server.clock.now() + 60 * MINUTE);
  return server.createOrder({ venueId: venue.id, guestLat: guest.lat, guestLon: guest.lon, promisedAt });
}

test('an offer is judged with the ride that now remains to a door in hand, or else says that it is an estimate', async (t) => {
  const server = await startTestServer({ streets: true });
  t.after(() => server.close());
  const world = await createDeliveryWorld(server, []);
  await world.run(deviceChanged({ inFront: true }));
  await world.run(takeFix(UPTOWN));
  await world.run(refreshAll());
  const inHand = await publish(server, UPTOWN, NORTH_BANK);
  await world.take(inHand);
  await world.run(refreshAll());
  await world.confirm(inHand, 'at_venue', 'picked_up');
  const offer = await publish(server, offset(NORTH_BANK, 170, 0), UPTOWN);
  t.after(keepOffersCurrent(world.app));
  await world.network.settle();

  function card() {
    const trip = { held: selectActiveOrders(world.state()), from: selectPosition(world.state()) };
    return assessOffer(world.shown(offer), { ...trip, now: server.clock.now() });
  }

  world.passTime(13 * MINUTE);
  world.network.fateOf = ({ query }) => (query.scope === 'assigned' ? 'lateReply' : 'fine');
  await world.run(takeFix(SOUTH_BANK));
  assert.equal(world.shown(offer).estimated, false);
  assert.equal(card().estimated, true);

  await world.network.release();
  const pair = ({ lat, lon }) => `${lat},${lon}`;
  const { body: route } = await world.call('GET', `/route?from=${pair(SOUTH_BANK)}&to=${pair(NORTH_BANK)}`);
  const { estimated, verdict } = card();
  assert.equal(estimated, false);
  assert.ok(route.meters > 900, 'the way is round by a bridge');
  assert.equal(verdict.visits[0].rideMinutes, Math.round(route.seconds / 60));
  assert.notEqual(colourOf(verdict), 'green');
});
