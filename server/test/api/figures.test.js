import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  estimateRideMeters,
  FIGURE_FIELDS,
  guestPoint,
  rideMetersAmong,
  rideSeconds,
} from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { CENTRE } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { generateCity, scatter } from '../support/generatedCity.js';
import { connect } from '../support/listeners.js';
import { serverFor, times } from '../support/setup.js';

const AVAILABLE = '/orders?scope=available';
const map = generateCity(4000);

const text = ({ lat, lon }) => `${lat},${lon}`;
const routeOf = (courier, from, to) => courier.get(`/route?from=${text(from)}&to=${text(to)}`);
const figuresOf = (order) => FIGURE_FIELDS.map((field) => order[field]);

async function publish(server, [venue, guest], more) {
  const venueId = (await server.createVenue(venue)).id;
  return server.createOrder({ venueId, guestLat: guest.lat, guestLon: guest.lon, ...more });
}

test("each courier's card equals /route, in `offered`, in the list and alone", async (t) => {
  const server = await serverFor(t, { map });
  const positions = scatter(3, 1300, 1);
  const couriers = await times(3, (index) => onDuty(server, positions[index]));
  await couriers[0].bringTo(await publish(server, scatter(2, 1300, 2)), 'accepted');
  const sockets = await times(3, (index) => connect(server, couriers[index]));
  const order = await publish(server, scatter(2, 1300, 3));

  for (const [index, courier] of couriers.entries()) {
    const { order: offered } = await sockets[index].next('offered');
    const toVenue = await routeOf(courier, positions[index], order.venue);
    const toGuest = await routeOf(courier, order.venue, guestPoint(order));
    assert.deepEqual(figuresOf(offered).slice(0, 3), [toVenue.meters, toGuest.meters, false]);
    assert.deepEqual(await courier.get(AVAILABLE), [offered]);
    assert.deepEqual(figuresOf(await courier.get(`/orders/${order.id}`)), figuresOf(offered));
  }
});

test("every ride that a trip could make takes /route's time", async (t) => {
  const server = await serverFor(t, { map });
  const courier = await onDuty(server);
  const orders = await times(3, (index) => publish(server, scatter(2, 1300, 10 + index)));
  await courier.bringTo(orders[0], 'accepted');
  await courier.bringTo(orders[1], 'picked_up');

  const known = [...(await courier.get('/orders?scope=assigned')), ...(await courier.get(AVAILABLE))];
  const rideMeters = rideMetersAmong(known);
  const stops = [orders[0].venue, orders[2].venue, ...orders.map(guestPoint)];
  const isBackwards = (from, to) => orders.some((order) => to === order.venue && from.lat === order.guestLat);
  for (const from of [CENTRE, ...stops]) {
    for (const to of stops.filter((stop) => !isBackwards(from, stop))) {
      assert.equal(rideSeconds(rideMeters(from, to)), (await routeOf(courier, from, to)).seconds);
    }
  }
});

test('figures are marked as estimates with no map, off it, or from a coarse position', async (t) => {
  const [venue, guest] = scatter(2, 1000, 4);
  const outside = offset(CENTRE, 3000, 0);
  const cases = [
    [undefined, CENTRE, guest],
    [map, outside, guest],
    [map, CENTRE, outside],
    [map, { ...CENTRE, accuracy: 900 }, guest],
  ];
  for (const [streets, position, door] of cases) {
    const server = await serverFor(t, { map: streets });
    const courier = await onDuty(server, position);
    await publish(server, [venue, door]);
    const [toVenue, toGuest] = [await routeOf(courier, position, venue), await routeOf(courier, venue, door)];
    const [offer] = await courier.get(AVAILABLE);
    assert.deepEqual(figuresOf(offer).slice(0, 3), [toVenue.meters, toGuest.meters, true]);
  }
});

test('with no position, only the ride to the guest is measured', async (t) => {
  const server = await serverFor(t, { map });
  const courier = await onDuty(server, {});
  const order = await publish(server, scatter(2, 1000, 5), { courierId: courier.id });
  const [assigned] = await courier.get('/orders?scope=assigned');
  const { meters } = await routeOf(courier, order.venue, guestPoint(order));
  assert.deepEqual(figuresOf(assigned).slice(0, 3), [null, meters, false]);
});

test("an order is still taken, with estimates, when the map's thread has gone", async (t) => {
  const server = await serverFor(t, { map });
  const courier = await onDuty(server);
  const order = await server.createOrder();
  await server.service.streets.close();
  const { status, body } = await courier.take(order);
  assert.deepEqual(
    [status, body.estimated, body.toVenueMeters],
    [200, true, Math.round(estimateRideMeters(CENTRE, order.venue))],
  );
});

test("a corrected offer reaches each courier with new figures, and with nobody's reports but their own", async (t) => {
  const server = await serverFor(t, { map });
  const [reporter, other] = await times(2, () => onDuty(server));
  const order = await server.createOrder();
  await reporter.report(order);
  const sockets = [await connect(server, reporter), await connect(server, other)];
  const door = offset(CENTRE, 700, 700);
  await server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestLat: door.lat, guestLon: door.lon });

  const { meters } = await routeOf(other, order.venue, door);
  const changed = await times(2, async (index) => (await sockets[index].next('changed')).order);
  assert.deepEqual(
    changed.map(({ toGuestMeters, reports }) => [toGuestMeters, reports.length]),
    [
      [meters, 1],
      [meters, 0],
    ],
  );
});
