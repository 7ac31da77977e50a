import assert from 'node:assert/strict';
import { hasReached, STEPS } from '../../rules/index.js';
import { CENTRE } from '../../server/test/support/testServer.js';

/** A new courier with presence on, who can work through the API. */
export async function onDuty(server, overrides) {
  const courier = await server.createCourier(overrides);
  const { call } = await server.signIn(courier);

  async function post(path, body) {
    const reply = await call('POST', path, body);
    assert.ok(reply.status < 300, `${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  await post('/presence/start', CENTRE);

  const take = (order) => post(`/orders/${order.id}/take`, {});

  /** Publishes an order, takes it, and brings it to `status`. */
  async function hold(status, orderOverrides) {
    const order = await server.createOrder(orderOverrides);
    await take(order);
    const pickupCheck = { checkedItemIds: order.items.map((item) => item.id), packageIntact: true };
    for (const step of STEPS.filter((each) => hasReached(status, each))) {
      await post(`/orders/${order.id}/status`, {
        status: step,
        at: new Date(server.clock.now()),
        pickupCheck,
      });
    }
    return order;
  }

  return { courier, call, take, hold };
}

/** A point so many metres north of the couriers. */
export const north = (meters) => ({ lat: CENTRE.lat + meters / 111_195, lon: CENTRE.lon });

/** An order whose venue and guest are so many metres north of the couriers. */
export async function orderAt(
  server,
  venueMeters,
  guestMeters,
  { venue: venueOverrides, ...overrides } = {},
) {
  const venue = await server.createVenue({ ...north(venueMeters), ...venueOverrides });
  const guest = north(guestMeters);
  return server.createOrder({ venueId: venue.id, guestLat: guest.lat, guestLon: guest.lon, ...overrides });
}
