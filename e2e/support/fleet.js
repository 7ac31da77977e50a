import { offset } from '../../server/common/geo.js';
import { CENTRE, succeeding } from '../../server/test/support/client.js';
import { onDuty as courierOnDuty } from '../../server/test/support/courier.js';

/** A new courier with presence on, who can work through the API. */
export async function onDuty(server) {
  const courier = await courierOnDuty(server);

  /** Publishes an order, takes it, and brings it to `status`. */
  async function hold(status, orderOverrides) {
    const order = await server.createOrder(orderOverrides);
    await courier.bringTo(order, status);
    return order;
  }

  return { courier, call: courier.call, take: (order) => succeeding(courier.take(order)), hold };
}

/** A point so many metres north of the couriers. */
export const north = (meters) => offset(CENTRE, meters, 0);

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
